import type { ReactNode } from 'react';
import { formatAge } from '../../services/wording/time';
import type { WaterTest } from '../../types/records';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Text } from '../ui/text';
import { useDialog } from '../ui/use-dialog';

export interface NewTestActions {
  onStartTest(): void;
  onResumeDraft(draft: WaterTest): void;
  /** Gives `draft` its final `state`, then starts a new test. */
  onReplaceDraft(draft: WaterTest, state: 'saved' | 'discarded'): void;
}

interface Props extends NewTestActions {
  draft?: WaterTest;
  runningTest?: WaterTest;
  now: Date;
  onOpenTest(test: WaterTest): void;
}

export function NewTestButton({
  draft,
  runningTest,
  now,
  onOpenTest,
  onStartTest,
  onResumeDraft,
  onReplaceDraft,
}: Props): ReactNode {
  const dialog = useDialog();
  return (
    <>
      <Button label="New test" onPress={draft || runningTest ? dialog.open : onStartTest} />
      {!draft && runningTest && dialog.isOpen && (
        <Dialog title="You are partway through a plan" onClose={dialog.close}>
          <Text>
            Saving a new test replaces its remaining steps, so enter every reading again. A pH check
            between portions needs no new test.
          </Text>
          <Button
            label="Continue the plan"
            onPress={dialog.closeBefore(() => onOpenTest(runningTest))}
          />
          <Button
            variant="secondary"
            label="Start a new test"
            onPress={dialog.closeBefore(onStartTest)}
          />
        </Dialog>
      )}
      {draft && dialog.isOpen && (
        <Dialog title="You have an unsaved test" onClose={dialog.close}>
          <Text>You started it {formatAge(draft.takenAt, now)}.</Text>
          <Button
            label="Continue that test"
            onPress={dialog.closeBefore(() => onResumeDraft(draft))}
          />
          {draft.plan && (
            <Button
              variant="secondary"
              label="Save it and start a new one"
              onPress={dialog.closeBefore(() => onReplaceDraft(draft, 'saved'))}
            />
          )}
          <Button
            variant="destructive"
            label="Discard it and start over"
            onPress={dialog.closeBefore(() => onReplaceDraft(draft, 'discarded'))}
          />
        </Dialog>
      )}
    </>
  );
}
