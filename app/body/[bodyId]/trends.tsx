import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { AdvicePanel } from '../../../components/advice/advice-panel';
import { TrendsScreen } from '../../../components/advice/trends-screen';
import { NotFoundScreen } from '../../../components/app/fallback-screens';
import { IconText } from '../../../components/ui/notice';
import { useNow } from '../../../components/ui/use-now';
import { goBack, goHome, openSettings } from '../../../services/navigation';
import { buildSeries, getTrendTests } from '../../../services/trends';
import { useActions, useAppState, useBody } from '../../../stores/context';
import { getAiAccess } from '../../../stores/state';
import { useTrendSummary } from '../../../stores/use-advice';
import type { WaterBody } from '../../../types/body';
import type { PlannedTest } from '../../../types/records';

function TrendSummary({ body, tests }: { body: WaterBody; tests: PlannedTest[] }): ReactNode {
  return (
    <AdvicePanel title="AI summary" onOpenPro={openSettings} {...useTrendSummary(body, tests)} />
  );
}

export default function TrendsRoute(): ReactNode {
  const { bodyId } = useLocalSearchParams<{ bodyId: string }>();
  const [body, log] = useBody(bodyId);
  const { loadTrend } = useActions();
  const access = useAppState(getAiAccess);
  const now = useNow();
  const [loadedBodyId, setLoadedBodyId] = useState<string | null>(null);
  useEffect(() => void loadTrend(bodyId).then(() => setLoadedBodyId(bodyId)), [bodyId, loadTrend]);

  if (!body) return <NotFoundScreen subject="water body" onGoHome={goHome} />;
  const tests = getTrendTests(log, now);
  return (
    <TrendsScreen
      bodyName={body.name}
      access={access}
      seriesList={loadedBodyId === bodyId ? buildSeries(body, tests) : null}
      summaryPanel={
        tests.length > 1 ? (
          <TrendSummary body={body} tests={tests} />
        ) : (
          <IconText icon="sparkles" color="muted" text="Save one more test for an AI summary." />
        )
      }
      now={now}
      onOpenSettings={openSettings}
      onBack={goBack}
    />
  );
}
