import type { ReactNode } from 'react';
import { MessageScreen } from '../ui/empty-state';

export function NotFoundScreen({
  subject,
  onGoHome,
}: {
  subject: 'water body' | 'test' | 'page';
  onGoHome(): void;
}): ReactNode {
  return (
    <MessageScreen
      icon="searchX"
      title={`That ${subject} isn’t here`}
      text={
        subject === 'page'
          ? 'The link may be mistyped or out of date.'
          : 'It may have been deleted, or the link is out of date.'
      }
      actionLabel="Back to the dashboard"
      onAction={onGoHome}
    />
  );
}

export function RenderErrorScreen({ onGoHome }: { onGoHome(): void }): ReactNode {
  return (
    <MessageScreen
      icon="triangleAlert"
      title="Something went wrong"
      text="This screen could not be shown. Your saved tests are safe."
      actionLabel="Back to the dashboard"
      onAction={onGoHome}
    />
  );
}

export function LaunchErrorScreen({ onRetry }: { onRetry(): void }): ReactNode {
  return (
    <MessageScreen
      icon="triangleAlert"
      title="Your data could not be opened"
      text="Check that your storage is not full, then try again."
      actionLabel="Try again"
      onAction={onRetry}
    />
  );
}
