import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { hasTicks } from '../../services/body-log';
import { isActionable, isOpen, type Validity } from '../../services/test-validity';
import { compactTexts, formatList, lowercaseFirst } from '../../services/wording/grammar';
import { READING_NAMES, STATUS_NAMES } from '../../services/wording/names';
import { summarizePlan } from '../../services/wording/plan-summary';
import { describeSoakReasons, getSoakHeadline } from '../../services/wording/soak';
import { formatDateTime } from '../../services/wording/time';
import { getWarnings } from '../../services/wording/warnings';
import type { WaterBody } from '../../types/body';
import type { PlannedTest } from '../../types/records';
import type { Locale } from '../../types/services';
import { Button } from '../ui/button';
import { ConfirmDialog } from '../ui/dialog';
import { Row } from '../ui/layout';
import { IconText, Notice } from '../ui/notice';
import { Screen, ScreenHeader } from '../ui/screen';
import { Text } from '../ui/text';
import { useAnnouncement } from '../ui/use-announcement';
import { useDialog } from '../ui/use-dialog';
import { FindingsCard } from './findings-card';
import { GuidanceCard } from './guidance-card';
import { StatusCard } from './status-card';
import { StepList, type StepActions } from './step-list';

interface DraftActionsProps {
  test: PlannedTest;
  onFinish(state: 'saved' | 'discarded'): void;
}

function DraftActions({ test, onFinish }: DraftActionsProps): ReactNode {
  const discardDialog = useDialog();
  return (
    <Row wrap>
      <Button
        variant="secondary"
        label="Discard"
        style={styles.discardButton}
        onPress={() => (hasTicks(test) ? discardDialog.open() : onFinish('discarded'))}
      />
      <Button label="Save" style={styles.saveButton} onPress={() => onFinish('saved')} />
      {discardDialog.isOpen && (
        <ConfirmDialog
          title="Discard this test?"
          message="You will lose its remaining steps. What you have already added stays in the water, and your next plan allows for it."
          confirmLabel="Discard test"
          isDestructive
          onConfirm={() => onFinish('discarded')}
          onClose={discardDialog.close}
        />
      )}
    </Row>
  );
}

interface Props extends StepActions, DraftActionsProps {
  body: WaterBody;
  validity: Validity;
  locale: Locale;
  now: Date;
  advicePanel: ReactNode;
  onBack(): void;
}

export function ResultsScreen(props: Props): ReactNode {
  const { test, validity, advicePanel, onBack, onFinish, ...stepListProps } = props;
  const { plan } = test;
  const isPlanActionable = isActionable(test, validity, props.now);
  const warnings = getWarnings(plan);
  const untestedNames = plan.notTested.map((reading) => lowercaseFirst(READING_NAMES[reading]));
  useAnnouncement(
    compactTexts(
      STATUS_NAMES[plan.status],
      getSoakHeadline(plan, validity),
      ...warnings.map(({ title }) => title),
    ).join('. '),
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title="Results"
          subtitle={`${props.body.name} · ${formatDateTime(test.takenAt)}`}
          onBack={onBack}
        />
      }
      footer={test.state === 'draft' && <DraftActions test={test} onFinish={onFinish} />}
    >
      <StatusCard test={test} validity={validity} now={props.now}>
        {describeSoakReasons(plan).map((reason) => (
          <Text key={reason}>{reason}</Text>
        ))}
        {validity !== 'superseded' && (
          <IconText
            icon="listChecks"
            color="text"
            text={isPlanActionable ? summarizePlan(plan) : 'Test again before you add anything.'}
          />
        )}
      </StatusCard>
      {warnings.map((warning) => (
        <Notice key={warning.title} tone="adjust" icon="triangleAlert" {...warning} />
      ))}
      <StepList
        source={test}
        isActionable={isPlanActionable}
        isEditable={isOpen(validity)}
        {...stepListProps}
      />
      <GuidanceCard plan={plan} />
      {advicePanel}
      <FindingsCard findings={plan.findings} expected={plan.expected} />
      {untestedNames.length > 0 && (
        <IconText
          icon="circleDashed"
          color="muted"
          text={`Not tested: ${formatList(untestedNames)}.`}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  discardButton: { flexGrow: 1 },
  saveButton: { flexGrow: 6 },
});
