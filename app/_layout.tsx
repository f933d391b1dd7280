import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { AppFrame, type Banner } from '../components/app/app-frame';
import { LaunchErrorScreen, RenderErrorScreen } from '../components/app/fallback-screens';
import { useColors } from '../components/ui/theme';
import { goHome, openBodyPage } from '../services/navigation';
import { SAVE_FAILED_TEXT, describeFileProblems } from '../services/wording/storage';
import { useActions, useAppState, useServices } from '../stores/context';

/** Puts the dashboard under a deep-linked screen, so that Back always has a destination. */
export const unstable_settings = { anchor: 'index' };

/** Catches errors in the navigator itself. `retry` mounts it again. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <RenderErrorScreen onGoHome={() => void retry()} />;
}

/** Catches errors in one screen, while the navigator stays mounted. */
function ScreenErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <RenderErrorScreen
      onGoHome={() => {
        goHome();
        void retry();
      }}
    />
  );
}

function useStorageBanner(): Banner | null {
  const { dismissSaveFailure, dismissProblems } = useActions();
  const saveFailed = useAppState((state) => state.saveFailed);
  const problems = useAppState((state) => state.problems);
  const seenPaths = useAppState((state) => state.settings.seenProblems);
  if (saveFailed) return { text: SAVE_FAILED_TEXT, onDismiss: dismissSaveFailure };
  const unseen = problems.filter(({ path }) => !seenPaths.includes(path));
  return unseen.length > 0
    ? { text: describeFileProblems(unseen), onDismiss: dismissProblems }
    : null;
}

export default function RootLayout(): ReactNode {
  const { launch, selectBody } = useActions();
  const { reminders } = useServices();
  const hasLaunchFailed = useAppState((state) => state.phase === 'failed');
  const banner = useStorageBanner();
  const screenOptions = {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'default',
    contentStyle: { backgroundColor: useColors().background },
  } as const;

  useEffect(() => {
    if (hasLaunchFailed) return undefined;
    return reminders.onOpen((bodyId) => {
      selectBody(bodyId);
      openBodyPage(bodyId, 'drain');
    });
  }, [hasLaunchFailed, reminders, selectBody]);

  return (
    <AppFrame banner={banner}>
      <StatusBar style="auto" />
      {hasLaunchFailed ? (
        <LaunchErrorScreen onRetry={() => void launch()} />
      ) : (
        <Stack screenOptions={screenOptions} unstable_screenErrorBoundary={ScreenErrorBoundary} />
      )}
    </AppFrame>
  );
}
