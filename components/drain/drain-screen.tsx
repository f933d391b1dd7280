import { useState, type ReactNode } from 'react';
import { isDrainDue, type DrainSchedule } from '../../services/drain-schedule';
import { DRAIN_TIPS, describeDrainSchedule, describeInterval } from '../../services/wording/drain';
import { lowercaseFirst } from '../../services/wording/grammar';
import { FILL_SOURCE_NAMES } from '../../services/wording/names';
import { formatVolume } from '../../services/wording/numbers';
import { formatDate } from '../../services/wording/time';
import type { WaterBody } from '../../types/body';
import type { Plan } from '../../types/plan';
import type { DrainEvent } from '../../types/records';
import type { Locale } from '../../types/services';
import { GuidanceCard } from '../plan/guidance-card';
import { StepList, type StepActions } from '../plan/step-list';
import { Button, TextButton } from '../ui/button';
import { ConfirmDialog } from '../ui/dialog';
import { Card, Column, Row } from '../ui/layout';
import { ValueRow } from '../ui/list';
import { IconText, Notice } from '../ui/notice';
import { Screen, ScreenHeader } from '../ui/screen';
import { Heading, Text } from '../ui/text';
import { LogDrainDialog } from './log-drain-dialog';

interface Props extends StepActions {
  body: WaterBody;
  schedule: DrainSchedule;
  lastDrain: DrainEvent | null;
  firstFill: Plan | null;
  locale: Locale;
  now: Date;
  onLog(at: Date): void;
  onUndo(drain: DrainEvent): void;
  onBack(): void;
}

export function DrainScreen(props: Props): ReactNode {
  const { schedule, lastDrain, firstFill, onLog, onUndo, onBack, ...stepListProps } = props;
  const { body, now } = props;
  const [dialog, setDialog] = useState<'log' | 'undo' | null>(null);
  const { title, detail } = describeDrainSchedule(schedule);
  return (
    <Screen
      header={<ScreenHeader title="Drain" subtitle={body.name} onBack={onBack} />}
      footer={
        <Button
          variant={firstFill ? 'secondary' : 'primary'}
          label="Log drain & refill"
          onPress={() => setDialog('log')}
        />
      }
    >
      <Card tone={isDrainDue(schedule) ? 'adjust' : 'brand'} gap="xs">
        <Column gap="xs" accessible>
          <Text variant="title">{title}</Text>
          <Text>{detail}</Text>
        </Column>
        {lastDrain && (
          <Row spread>
            <Text variant="caption" color="muted">
              Last drained {formatDate(lastDrain.at)}
              {lastDrain.source === 'voice' && ', logged by voice'}
            </Text>
            <TextButton label="Undo" onPress={() => setDialog('undo')} />
          </Row>
        )}
      </Card>

      {firstFill && (
        <>
          <Notice
            tone="fair"
            icon="info"
            title="First fill: approximate doses"
            text={`These are for a typical fill (${lowercaseFirst(FILL_SOURCE_NAMES[body.fillSource])}). For exact ones, test the new water instead. Either way, test before anyone gets in.`}
          />
          <StepList source={{ plan: firstFill }} isEditable isActionable {...stepListProps} />
          <GuidanceCard plan={firstFill} />
        </>
      )}

      {body.type !== 'pool' && (
        <Card gap="sm">
          <Heading>How the date is worked out</Heading>
          <ValueRow name="Volume" value={formatVolume(body.volumeLitres, body.displayUnit)} />
          <ValueRow name="Typical bathers" value={String(body.bathers)} />
          <ValueRow name="Uses per week" value={String(body.usesPerWeek)} />
          <Text variant="caption" color="muted">
            {describeInterval(body)}
          </Text>
        </Card>
      )}
      <Card>
        <Heading>Before you drain</Heading>
        {DRAIN_TIPS[body.type].map((tip) => (
          <IconText key={tip} icon="lightbulb" text={tip} />
        ))}
      </Card>

      {dialog === 'log' && (
        <LogDrainDialog
          lastDrain={lastDrain}
          now={now}
          onLog={onLog}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'undo' && lastDrain && (
        <ConfirmDialog
          title="Undo this drain?"
          message={`The drain of ${formatDate(lastDrain.at)} will be removed from the log.`}
          confirmLabel="Undo drain"
          isDestructive
          onConfirm={() => onUndo(lastDrain)}
          onClose={() => setDialog(null)}
        />
      )}
    </Screen>
  );
}
