import type { ReactNode } from 'react';
import type { Series } from '../../services/trends';
import { TREND_WEEKS } from '../../types/advice';
import type { AiAccess } from '../../types/services';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { LoadingText } from '../ui/notice';
import { Screen, ScreenHeader } from '../ui/screen';
import { TrendChart } from './trend-chart';

interface Props {
  bodyName: string;
  access: AiAccess;
  /** Null while the tests are loading. */
  seriesList: Series[] | null;
  summaryPanel: ReactNode;
  now: Date;
  onOpenSettings(): void;
  onBack(): void;
}

export function TrendsScreen(props: Props): ReactNode {
  const { bodyName, access, seriesList, summaryPanel, now, onOpenSettings, onBack } = props;
  const header = (
    <ScreenHeader
      title="Trends"
      subtitle={`Last ${TREND_WEEKS} weeks · ${bodyName}`}
      onBack={onBack}
    />
  );

  if (access === 'hidden') {
    return (
      <Screen header={header} footer={<Button label="Open Settings" onPress={onOpenSettings} />}>
        <EmptyState
          icon="chartLine"
          title="Trends are off"
          text="Turn on AI advice and trends in Settings to see them."
        />
      </Screen>
    );
  }
  if (access === 'locked') {
    return (
      <Screen header={header} footer={<Button label="See Pro" onPress={onOpenSettings} />}>
        <EmptyState
          icon="lock"
          title="Trends are part of Pro"
          text={`See each reading over ${TREND_WEEKS} weeks, with an AI summary of where your water drifts.`}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {seriesList === null && <LoadingText text="Gathering your tests…" />}
      {seriesList?.length === 0 && (
        <EmptyState
          icon="chartLine"
          title="Nothing to chart yet"
          text="Save a test or two, and each reading gets its chart here."
        />
      )}
      {seriesList && seriesList.length > 0 && summaryPanel}
      {seriesList?.map((series) => (
        <TrendChart key={series.reading} series={series} now={now} />
      ))}
    </Screen>
  );
}
