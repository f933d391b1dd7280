import { useLocalSearchParams, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { NotFoundScreen } from '../../../components/app/fallback-screens';
import { BodyEditor } from '../../../components/body/body-editor';
import { ConfirmDialog } from '../../../components/ui/dialog';
import { createBlankBodyForm, toBodyForm } from '../../../services/forms/body-form';
import { NEW_BODY_ID, goBack, goHome } from '../../../services/navigation';
import { useActions, useAppState, useBody, useServices } from '../../../stores/context';

function Editor({ routeBodyId }: { routeBodyId: string }): ReactNode {
  const { saveBody, deleteBody } = useActions();
  const { locale, createId } = useServices();
  const navigation = useNavigation();
  const units = useAppState((state) => state.settings.units);
  const [storedBody] = useBody(routeBodyId);
  // Captured on mount, so that saving or deleting does not swap the screen before it closes.
  const [body] = useState(storedBody);
  const [bodyId] = useState(() => body?.id ?? createId());
  const [isDirty, setIsDirty] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isFinished, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isFinished) goHome();
  }, [isFinished]);

  if (!body && routeBodyId !== NEW_BODY_ID)
    return <NotFoundScreen subject="water body" onGoHome={goHome} />;
  return (
    <>
      <BodyEditor
        body={body}
        initialForm={body ? toBodyForm(body) : createBlankBodyForm(units)}
        locale={locale}
        onDirtyChange={setIsDirty}
        onSave={async (details) => setIsFinished(await saveBody(bodyId, details))}
        onDelete={async () => setIsFinished(await deleteBody(bodyId))}
        onBack={goBack}
      />
      {blockedAction && (
        <ConfirmDialog
          title="Leave without saving?"
          message="What you entered here will be lost."
          confirmLabel="Leave"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}

export default function EditBodyRoute(): ReactNode {
  const { bodyId } = useLocalSearchParams<{ bodyId: string }>();
  return <Editor key={bodyId} routeBodyId={bodyId} />;
}
