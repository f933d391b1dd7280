import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isProduct } from '../../services/dosing/products';
import { isDone, type NextStep } from '../../services/plan-progress';
import { formatMeasure, spellMeasure } from '../../services/wording/amounts';
import { formatValue } from '../../services/wording/numbers';
import { getStepDetails } from '../../services/wording/step-details';
import {
  describeProduct,
  describeTiming,
  describeWait,
  formatEffect,
  getMeasure,
  getStepInstructions,
  getStepTitle,
} from '../../services/wording/steps';
import type { DoseStep } from '../../types/dose-step';
import type { Plan } from '../../types/plan';
import type { Product } from '../../types/products';
import { Button } from '../ui/button';
import { FadeInView } from '../ui/fade-in';
import { Icon } from '../ui/icon';
import { Card, Column, Divider, Row } from '../ui/layout';
import { IconText } from '../ui/notice';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { PortionTicks, StepMarker, type TickProps } from './step-ticks';

function StepAmount({ step, isEditable }: { step: DoseStep; isEditable: boolean }): ReactNode {
  const measure = getMeasure(step);
  const { secondMeasure, times } = step;
  return (
    <Column gap="xs">
      <Row wrap align="baseline" style={styles.amountRow}>
        <Text
          variant="display"
          color={isEditable && !isDone(step) ? 'text' : 'muted'}
          accessibilityLabel={measure ? spellMeasure(measure) : undefined}
        >
          {measure ? formatMeasure(measure) : `Until pH ${formatValue('pH', step.aerateToPh ?? 0)}`}
        </Text>
        {secondMeasure && (
          <Text color="muted" accessibilityLabel={`about ${spellMeasure(secondMeasure)}`}>
            about {formatMeasure(secondMeasure)}
          </Text>
        )}
      </Row>
      {times > 1 && <Text variant="label">Add this much {times} times, one portion at a time</Text>}
      <Text>{describeProduct(step)}</Text>
      {step.effects.length > 0 && (
        <Text variant="caption" color="muted">
          {step.effects.map(formatEffect).join(' · ')}
        </Text>
      )}
    </Column>
  );
}

interface Props extends TickProps {
  plan: Plan;
  nextStep: NextStep | null;
  now: Date;
  onChangeProduct(product: Product): void;
}

export function StepCard({ plan, nextStep, now, onChangeProduct, ...tickProps }: Props): ReactNode {
  const { step, isEditable } = tickProps;
  const { chemical } = step;
  const [isExpanded, setIsExpanded] = useState(false);
  const title = getStepTitle(step, plan.basis);
  const timing = describeTiming(step, plan, nextStep, now);
  return (
    <Card role="listitem" gap="sm">
      <Row gap="xs" align="flex-start">
        <StepMarker title={title} {...tickProps} />
        <Touchable
          label={`${timing}. ${title}. Details`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.header}
        >
          <Column fill>
            <Text variant="caption" color="muted">
              {timing}
            </Text>
            <Text variant="heading">{title}</Text>
          </Column>
          <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} color="muted" />
        </Touchable>
      </Row>
      <StepAmount step={step} isEditable={isEditable} />
      {!isDone(step) &&
        getStepInstructions(step, plan).map((text) => (
          <IconText key={text} icon="info" text={text} />
        ))}
      {step.times > 1 && <PortionTicks {...tickProps} />}
      {isExpanded && (
        <FadeInView>
          <Divider />
          {getStepDetails(step, plan.basis).map(({ heading, text }) => (
            <Column key={heading} accessible>
              <Text variant="label">{heading}</Text>
              <Text color="muted">{text}</Text>
            </Column>
          ))}
          {isEditable && !isDone(step) && isProduct(chemical) && (
            <Button
              variant="secondary"
              label="Use another product"
              onPress={() => onChangeProduct(chemical)}
            />
          )}
        </FadeInView>
      )}
      <Divider />
      <IconText icon="clock" color="brand" text={describeWait(step, plan.basis, now)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  amountRow: { rowGap: 0 },
});
