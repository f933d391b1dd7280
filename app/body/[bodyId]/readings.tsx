import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, type ReactNode } from 'react';
import { NotFoundScreen } from '../../../components/app/fallback-screens';
import { LockedDraftScreen } from '../../../components/entry/locked-draft-screen';
import { ReadingsScreen } from '../../../components/entry/readings-screen';
import { findDraft, hasTicks } from '../../../services/body-log';
import { goBack, goHome, openBodyPage, openTest } from '../../../services/navigation';
import { useActions, useBody } from '../../../stores/context';
import { BLANK_READINGS, type Readings } from '../../../types/readings';

export default function ReadingsRoute(): ReactNode {
  const { bodyId } = useLocalSearchParams<{ bodyId: string }>();
  const [body, log] = useBody(bodyId);
  const isFocused = useIsFocused();
  const { editDraft, prepareDraft } = useActions();
  useEffect(() => void prepareDraft(bodyId), [bodyId, prepareDraft]);
  const handleChange = useCallback(
    (readings: Partial<Readings>) => editDraft(bodyId, { readings }),
    [bodyId, editDraft],
  );

  if (!body) return <NotFoundScreen subject="water body" onGoHome={goHome} />;
  const draft = findDraft(log);
  if (isFocused && draft && hasTicks(draft))
    return <LockedDraftScreen onOpenResults={() => openTest(draft)} />;
  return (
    <ReadingsScreen
      body={body}
      readings={draft?.readings ?? BLANK_READINGS}
      onChange={handleChange}
      onNext={() => openBodyPage(bodyId, 'condition')}
      onBack={goBack}
    />
  );
}
