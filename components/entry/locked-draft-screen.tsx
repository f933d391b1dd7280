import type { ReactNode } from 'react';
import { MessageScreen } from '../ui/empty-state';

export function LockedDraftScreen({ onOpenResults }: { onOpenResults(): void }): ReactNode {
  return (
    <MessageScreen
      icon="listChecks"
      title="This plan is under way"
      text="You have already added a step, so this test can no longer change. If a reading was wrong, discard the test and take a new one."
      actionLabel="Back to the steps"
      onAction={onOpenResults}
    />
  );
}
