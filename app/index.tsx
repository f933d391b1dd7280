import type { ReactNode } from 'react';
import { DashboardScreen } from '../components/dashboard/dashboard-screen';
import { EmptyStartScreen } from '../components/dashboard/empty-start-screen';
import { useNow } from '../components/ui/use-now';
import { findLatestSaved, hasTicks } from '../services/body-log';
import { openBodyPage, openNewBody, openSettings, openTest } from '../services/navigation';
import { useActions, useAppState } from '../stores/context';
import { getActiveBody, getAiAccess, getLog } from '../stores/state';
import { useDrainStatus } from '../stores/use-drain-status';
import type { WaterBody } from '../types/body';

function Dashboard({ body }: { body: WaterBody }): ReactNode {
  const { selectBody, finishTest } = useActions();
  const bodies = useAppState((state) => state.bodies);
  const logs = useAppState((state) => state.logs);
  const aiAccess = useAppState(getAiAccess);
  const now = useNow();
  const log = getLog({ logs }, body.id);
  const drainStatus = useDrainStatus(body, log, now);
  const openReadings = (): void => openBodyPage(body.id, 'readings');

  return (
    <DashboardScreen
      body={body}
      log={log}
      aiAccess={aiAccess}
      now={now}
      {...drainStatus}
      bodyList={{
        entries: bodies.map((entry) => ({
          body: entry,
          latestTest: findLatestSaved(getLog({ logs }, entry.id)),
        })),
        activeBodyId: body.id,
        now,
        onSelectBody: selectBody,
        onOpenHistory: (bodyId) => openBodyPage(bodyId, 'history'),
        onAddBody: openNewBody,
      }}
      onStartTest={openReadings}
      onResumeDraft={(draft) => (hasTicks(draft) ? openTest(draft) : openReadings())}
      onReplaceDraft={async (draft, state) => {
        if (await finishTest(draft, state)) openReadings();
      }}
      onOpenTest={openTest}
      onOpenPage={(page) => openBodyPage(body.id, page)}
      onOpenSettings={openSettings}
    />
  );
}

export default function HomeRoute(): ReactNode {
  const body = useAppState(getActiveBody);
  if (!body) return <EmptyStartScreen onAddBody={openNewBody} onOpenSettings={openSettings} />;
  return <Dashboard body={body} />;
}
