import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { NotFoundScreen } from '../../../components/app/fallback-screens';
import { ConditionScreen } from '../../../components/entry/condition-screen';
import { LockedDraftScreen } from '../../../components/entry/locked-draft-screen';
import { findDraft, hasTicks } from '../../../services/body-log';
import { goBack, goHome, openTest } from '../../../services/navigation';
import { useActions, useBody } from '../../../stores/context';
import { NORMAL_CONDITION } from '../../../types/condition';

export default function ConditionRoute(): ReactNode {
  const { bodyId } = useLocalSearchParams<{ bodyId: string }>();
  const [body, log] = useBody(bodyId);
  const isFocused = useIsFocused();
  const { editDraft, planDraft } = useActions();
  const [isRefused, setIsRefused] = useState(false);

  if (!body) return <NotFoundScreen subject="water body" onGoHome={goHome} />;
  const draft = findDraft(log);
  if (isFocused && draft && hasTicks(draft))
    return <LockedDraftScreen onOpenResults={() => openTest(draft)} />;
  return (
    <ConditionScreen
      body={body}
      condition={draft?.condition ?? NORMAL_CONDITION}
      isRefused={isRefused}
      onChange={(condition) => {
        setIsRefused(false);
        editDraft(bodyId, { condition });
      }}
      onNext={async () => {
        const result = await planDraft(bodyId);
        setIsRefused(result === 'nothingTested');
        if (typeof result === 'object') openTest(result);
      }}
      onBack={goBack}
    />
  );
}
