import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Range } from '../../types/readings';
import { IconButton } from './button';
import { Row } from './layout';
import { Text } from './text';
import { MIN_TARGET_SIZE, useColors } from './theme';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 80;

export type StepDirection = -1 | 1;

interface RepeatButtonProps {
  icon: 'minus' | 'plus';
  label: string;
  disabled: boolean;
  onStep(): void;
}

function RepeatButton({ onStep, ...props }: RepeatButtonProps): ReactNode {
  const [isHeld, setIsHeld] = useState(false);
  // A button that becomes disabled mid-press may never receive `onPressOut`.
  if (isHeld && props.disabled) setIsHeld(false);

  const repeatStep = useEffectEvent(onStep);
  useEffect(() => {
    if (!isHeld) return undefined;
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <IconButton
      color="brand"
      style={{ backgroundColor: useColors().background }}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onStep}
      onLongPress={() => {
        onStep();
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
      {...props}
    />
  );
}

interface StepperProps {
  label: string;
  value: number | null;
  limits: Range;
  /** The visible value, or the placeholder if `value` is null. */
  valueText: string;
  /** The value for screen readers, with its unit. */
  spokenValue?: string;
  onStep(direction: StepDirection): void;
}

export function Stepper(props: StepperProps): ReactNode {
  const { label, value, limits, valueText, spokenValue = valueText, onStep } = props;
  const canDecrease = value === null || value > limits.min;
  const canIncrease = value === null || value < limits.max;
  return (
    <Row style={styles.stepper}>
      <RepeatButton
        icon="minus"
        label={`Decrease ${label}`}
        disabled={!canDecrease}
        onStep={() => onStep(-1)}
      />
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={spokenValue}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          if (actionName === 'increment' && canIncrease) onStep(1);
          if (actionName === 'decrement' && canDecrease) onStep(-1);
        }}
        style={styles.value}
      >
        <Text
          variant={value === null ? 'caption' : 'title'}
          color={value === null ? 'muted' : 'text'}
          style={styles.valueText}
        >
          {valueText}
        </Text>
      </View>
      <RepeatButton
        icon="plus"
        label={`Increase ${label}`}
        disabled={!canIncrease}
        onStep={() => onStep(1)}
      />
    </Row>
  );
}

interface CountFieldProps {
  label: string;
  value: number;
  limits: Range;
  onChange(value: number): void;
}

export function CountField({ onChange, ...props }: CountFieldProps): ReactNode {
  return (
    <Row spread>
      <Text variant="label">{props.label}</Text>
      <Stepper
        valueText={String(props.value)}
        onStep={(direction) => onChange(props.value + direction)}
        {...props}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: 0 },
  value: {
    minWidth: 66,
    paddingHorizontal: 2,
    minHeight: MIN_TARGET_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
  },
  valueText: { textAlign: 'center' },
});
