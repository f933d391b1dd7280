import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isDone } from '../../services/plan-progress';
import type { DoseStep } from '../../types/dose-step';
import { Chip } from '../ui/choice-group';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { MIN_TARGET_SIZE, RADIUS, useColors } from '../ui/theme';
import { Touchable } from '../ui/touchable';

export interface TickProps {
  step: DoseStep;
  isEditable: boolean;
  onTick(portionsDone: number): void;
}

/** The step's number. For a step with one portion it is also the checkbox. */
export function StepMarker({
  step,
  title,
  isEditable,
  onTick,
}: TickProps & { title: string }): ReactNode {
  const colorName = isEditable ? 'brand' : 'muted';
  const color = useColors()[colorName];
  const circle = (
    <View
      style={[styles.circle, { borderColor: color }, isDone(step) && { backgroundColor: color }]}
    >
      {isDone(step) ? (
        <Icon name="check" color="onBrand" size={18} />
      ) : (
        <Text variant="label" color={colorName} maxFontSizeMultiplier={1.4}>
          {step.order}
        </Text>
      )}
    </View>
  );
  if (step.times > 1) return <View style={styles.marker}>{circle}</View>;
  return (
    <Touchable
      role="checkbox"
      label={`Step ${step.order} done: ${title}`}
      aria-checked={isDone(step)}
      disabled={!isEditable}
      onPress={() => onTick(isDone(step) ? 0 : 1)}
      style={styles.marker}
    >
      {circle}
    </Touchable>
  );
}

/** Portions are ticked in order: only the next one and the last ticked one can be toggled. */
export function PortionTicks({ step, isEditable, onTick }: TickProps): ReactNode {
  const doneCount = step.doneAt.length;
  return (
    <Row wrap>
      {Array.from({ length: step.times }, (_, index) => {
        const portion = index + 1;
        const isChecked = portion <= doneCount;
        return (
          <Chip
            key={portion}
            role="checkbox"
            label={`Portion ${portion} of step ${step.order} done`}
            text={`Portion ${portion}`}
            isChecked={isChecked}
            disabled={!isEditable || (portion !== doneCount && portion !== doneCount + 1)}
            onPress={() => onTick(isChecked ? index : portion)}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  circle: {
    minWidth: 34,
    minHeight: 34,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
