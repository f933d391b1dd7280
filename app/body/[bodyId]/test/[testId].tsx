import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { AdvicePanel } from '../../../../components/advice/advice-panel';
import { NotFoundScreen } from '../../../../components/app/fallback-screens';
import { ResultsScreen } from '../../../../components/plan/results-screen';
import { LoadingText } from '../../../../components/ui/notice';
import { Screen, ScreenHeader } from '../../../../components/ui/screen';
import { useNow } from '../../../../components/ui/use-now';
import { hasTicks, isPlanned } from '../../../../services/body-log';
import { goBack, goHome, openSettings } from '../../../../services/navigation';
import { getValidity } from '../../../../services/test-validity';
import { useActions, useBody, useServices } from '../../../../stores/context';
import { useTestAdvice } from '../../../../stores/use-advice';
import type { PlannedTest } from '../../../../types/records';

function TestAdvice({ test, isCurrent }: { test: PlannedTest; isCurrent: boolean }): ReactNode {
  return (
    <AdvicePanel title="AI advice" onOpenPro={openSettings} {...useTestAdvice(test, isCurrent)} />
  );
}

export default function ResultsRoute(): ReactNode {
  const { bodyId, testId } = useLocalSearchParams<{ bodyId: string; testId: string }>();
  const [body, log] = useBody(bodyId);
  const { loadTest, finishTest, tickTest, changeTestProduct } = useActions();
  const { locale } = useServices();
  const now = useNow();
  const test = log.tests.find(({ id }) => id === testId);
  const isCached = test !== undefined;
  const [searchedTestId, setSearchedTestId] = useState<string | null>(null);
  // Keeps a just-discarded test on screen until the navigation completes.
  const [isFinishing, setIsFinishing] = useState(false);

  useEffect(() => {
    if (!isCached) void loadTest(bodyId, testId).then(() => setSearchedTestId(testId));
  }, [bodyId, testId, isCached, loadTest]);

  if (!body) return <NotFoundScreen subject="water body" onGoHome={goHome} />;
  if (!test && searchedTestId !== testId) {
    return (
      <Screen header={<ScreenHeader title="Results" onBack={goBack} />}>
        <LoadingText text="Finding the test…" />
      </Screen>
    );
  }
  if (!test || !isPlanned(test) || (test.state === 'discarded' && !isFinishing)) {
    return <NotFoundScreen subject="test" onGoHome={goHome} />;
  }

  const validity = getValidity(test, body, log, now);
  return (
    <ResultsScreen
      body={body}
      test={test}
      validity={validity}
      locale={locale}
      now={now}
      advicePanel={<TestAdvice test={test} isCurrent={validity === 'current'} />}
      onTick={(order, portionsDone) => void tickTest(test, order, portionsDone)}
      onChangeProduct={(choice) => changeTestProduct(test, choice)}
      onFinish={async (state) => {
        setIsFinishing(true);
        if (await finishTest(test, state)) goHome();
      }}
      onBack={test.state === 'draft' && hasTicks(test) ? goHome : goBack}
    />
  );
}
