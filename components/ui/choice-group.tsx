import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { AlertText } from './notice';
import { Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends TouchableProps {
  role: 'radio' | 'checkbox';
  text: string;
  isChecked: boolean;
}

export function Chip({ text, isChecked, style, ...props }: ChipProps): ReactNode {
  const colors = useColors();
  const stateStyle = isChecked
    ? [styles.checkedChip, { backgroundColor: colors.brandSurface, borderColor: colors.brand }]
    : { borderColor: colors.line };
  return (
    <Touchable aria-checked={isChecked} style={[styles.chip, stateStyle, style]} {...props}>
      {isChecked && <Icon name="check" color="brand" size={CHECK_SIZE} />}
      <Text>{text}</Text>
    </Touchable>
  );
}

interface ChoiceGroupProps<T> {
  label: string;
  options: readonly T[];
  getOptionName(option: T): string;
  value: T | null;
  onChange(value: T): void;
  hint?: string;
  error?: string;
  /** Lays the options out two to a row. */
  isPaired?: boolean;
}

export function ChoiceGroup<T extends string | number>(props: ChoiceGroupProps<T>): ReactNode {
  const { label, options, getOptionName, value, onChange, hint, error } = props;
  return (
    <Column gap="sm">
      <Text variant="label">{label}</Text>
      <Row wrap role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={`${getOptionName(option)}, ${label}`}
            text={getOptionName(option)}
            isChecked={option === value}
            onPress={() => onChange(option)}
            style={props.isPaired && styles.pairedChip}
          />
        ))}
      </Row>
      {hint && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
      <AlertText text={error} />
    </Column>
  );
}

const CHECK_SIZE = 14;
const CHECK_GAP = 2;

const styles = StyleSheet.create({
  options: { gap: 6 },
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: CHECK_GAP,
    // Reserves the check mark's width, so that selecting a chip does not reflow the row.
    paddingHorizontal: SPACING.xs + (CHECK_SIZE + CHECK_GAP) / 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
  pairedChip: { minWidth: '48%' },
  checkedChip: { paddingHorizontal: SPACING.xs },
});
