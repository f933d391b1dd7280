import type { ReactNode } from 'react';
import type { TickConcern } from '../../services/plan-progress';
import { formatDuration } from '../../services/wording/time';
import { ConfirmDialog } from '../ui/dialog';

interface Props {
  concern: TickConcern;
  onConfirm(): void;
  onClose(): void;
}

export function TickDialog({ concern, ...callbacks }: Props): ReactNode {
  return concern.kind === 'early' ? (
    <ConfirmDialog
      title={`Wait ${formatDuration(concern.remainingMin)} first`}
      message="The last product is still mixing in. Adding this one too soon can overshoot, cloud the water or make fumes."
      confirmLabel="It is already in"
      cancelLabel="I’ll wait"
      isDestructive
      {...callbacks}
    />
  ) : (
    <ConfirmDialog
      title="Was it not added?"
      message="If you untick it, the plan will ask you to add it again."
      confirmLabel="Untick it"
      cancelLabel="Keep it ticked"
      isDestructive
      {...callbacks}
    />
  );
}
