import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { findDraft, findLatestSaved } from '../../services/body-log';
import { isDrainDue, type DrainSchedule } from '../../services/drain-schedule';
import { getNextStep } from '../../services/plan-progress';
import { getValidity, isRunning } from '../../services/test-validity';
import { describeDrainSchedule } from '../../services/wording/drain';
import { describeNextStep } from '../../services/wording/plan-summary';
import { formatAge } from '../../services/wording/time';
import type { WaterBody } from '../../types/body';
import type { Plan } from '../../types/plan';
import type { BodyLog, WaterTest } from '../../types/records';
import type { AiAccess } from '../../types/services';
import { BodyList, type BodyListProps } from '../body/body-list';
import { FindingsCard } from '../plan/findings-card';
import { ListCard, ListRow } from '../ui/list';
import { Notice } from '../ui/notice';
import { Screen } from '../ui/screen';
import { Heading } from '../ui/text';
import { SPACING, useColors } from '../ui/theme';
import { DashboardHeader } from './dashboard-header';
import { LatestTestCard } from './latest-test-card';
import { NewTestButton, type NewTestActions } from './new-test-button';

const SIDEBAR_MIN_WINDOW = { width: 900, height: 500 };

function BodySidebar(props: BodyListProps): ReactNode {
  return (
    <ScrollView
      style={[styles.sidebar, { borderColor: useColors().line }]}
      contentContainerStyle={styles.sidebarContent}
    >
      <Heading>Water bodies</Heading>
      <BodyList {...props} />
    </ScrollView>
  );
}

interface Props extends NewTestActions {
  body: WaterBody;
  log: BodyLog;
  schedule: DrainSchedule;
  firstFill: Plan | null;
  aiAccess: AiAccess;
  bodyList: BodyListProps;
  now: Date;
  onOpenTest(test: WaterTest): void;
  onOpenPage(page: 'drain' | 'history' | 'trends' | 'edit'): void;
  onOpenSettings(): void;
}

export function DashboardScreen(props: Props): ReactNode {
  const {
    body,
    log,
    schedule,
    firstFill,
    aiAccess,
    bodyList,
    now,
    onOpenTest,
    onOpenPage,
    onOpenSettings,
    ...newTestActions
  } = props;
  const { width, height } = useWindowDimensions();
  const hasSidebar =
    width > height && width >= SIDEBAR_MIN_WINDOW.width && height >= SIDEBAR_MIN_WINDOW.height;
  const latestTest = findLatestSaved(log);
  const validity = latestTest && getValidity(latestTest, body, log, now);
  const draft = findDraft(log);
  const firstFillStep = firstFill && getNextStep({ plan: firstFill }, now);

  return (
    <Screen
      sidebar={hasSidebar && <BodySidebar {...bodyList} />}
      footer={
        <NewTestButton
          draft={draft}
          runningTest={validity && isRunning(latestTest, validity, now) ? latestTest : undefined}
          onOpenTest={onOpenTest}
          now={now}
          {...newTestActions}
        />
      }
    >
      <DashboardHeader
        body={body}
        bodyList={hasSidebar ? undefined : bodyList}
        onOpenSettings={onOpenSettings}
      />
      {draft && (
        <ListCard>
          <ListRow
            icon="flaskConical"
            color="brand"
            title="Finish your unsaved test"
            detail={`Started ${formatAge(draft.takenAt, now)}`}
            onPress={() => newTestActions.onResumeDraft(draft)}
          />
        </ListCard>
      )}
      {firstFill && firstFillStep && (
        <ListCard>
          <ListRow
            icon="listChecks"
            color="brand"
            title="Dose the new water"
            detail={describeNextStep(firstFillStep, firstFill)}
            onPress={() => onOpenPage('drain')}
          />
        </ListCard>
      )}
      {latestTest && validity ? (
        <LatestTestCard
          test={latestTest}
          validity={validity}
          now={now}
          onOpen={() => onOpenTest(latestTest)}
        />
      ) : (
        <Notice
          tone="brand"
          icon="droplet"
          title="No test yet"
          text="Dip a strip, then tap New test to learn whether you can get in and what to add."
        />
      )}
      {latestTest && validity !== 'drainedSince' && (
        <FindingsCard findings={latestTest.plan.findings} />
      )}
      <ListCard>
        <ListRow
          icon={isDrainDue(schedule) ? 'triangleAlert' : 'droplet'}
          color={isDrainDue(schedule) ? 'adjust' : undefined}
          onPress={() => onOpenPage('drain')}
          {...describeDrainSchedule(schedule)}
        />
        <ListRow icon="history" title="Test history" onPress={() => onOpenPage('history')} />
        {aiAccess !== 'hidden' && (
          <ListRow
            icon={aiAccess === 'locked' ? 'lock' : 'chartLine'}
            title="Trends"
            detail={aiAccess === 'locked' ? 'Part of Evenwater Pro' : undefined}
            onPress={() => onOpenPage('trends')}
          />
        )}
        <ListRow icon="pencil" title="Edit water body" onPress={() => onOpenPage('edit')} />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 340, flexGrow: 0, flexShrink: 0, borderRightWidth: 1 },
  sidebarContent: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xl },
});
