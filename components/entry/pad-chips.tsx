import { memo, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';
import { READING_NAMES } from '../../services/wording/names';
import type { Reading } from '../../types/readings';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, RADIUS, SPACING, useColors } from '../ui/theme';
import { Touchable } from '../ui/touchable';

interface ColorRamp {
  values: number[];
  colors: string[];
}

const SWATCH_RAMPS: Record<Reading, ColorRamp> = {
  freeCl: {
    values: [0, 1, 3, 5, 10],
    colors: ['#FAF7E0', '#E5DBE6', '#B99BD3', '#9566BC', '#78309A'],
  },
  totalCl: { values: [0, 1, 3, 10], colors: ['#FBF8A8', '#DDEDA0', '#A9D48F', '#4A9F68'] },
  bromine: { values: [0, 2, 6, 20], colors: ['#FBF8C4', '#DDEDA8', '#9FD0A0', '#3F9583'] },
  pH: { values: [6.2, 7.2, 7.8, 8.4], colors: ['#F4BC4E', '#EB853F', '#E15A3C', '#D63844'] },
  alkalinity: { values: [0, 40, 120, 240], colors: ['#E2C44A', '#B7B447', '#548557', '#24586B'] },
  hardness: { values: [0, 250, 1000], colors: ['#3F74B8', '#6660B0', '#8F3A8F'] },
  cya: { values: [0, 50, 150, 300], colors: ['#E59A45', '#D2713E', '#B03A62', '#8A2C80'] },
  salt: { values: [0, 5000], colors: ['#8A4B3A', '#EFDDC2'] },
  phosphatePpb: { values: [0, 300, 2500], colors: ['#EEF2E4', '#9CCBDD', '#2C62AE'] },
};

interface PadChipProps {
  reading: Reading;
  value: number;
  isSelected: boolean;
  columnCount: number;
  onChange(reading: Reading, value: number | null): void;
}

const PadChip = memo(function PadChip(props: PadChipProps): ReactNode {
  const { reading, value, isSelected, columnCount, onChange } = props;
  const colors = useColors();
  const ramp = SWATCH_RAMPS[reading];
  const text = reading === 'pH' ? value.toFixed(1) : String(value);
  return (
    <Touchable
      role="radio"
      label={`${READING_NAMES[reading]} ${text}`}
      aria-checked={isSelected}
      onPress={() => onChange(reading, value)}
      style={[
        styles.chip,
        { minWidth: `${Math.floor(1000 / columnCount) / 10}%` },
        { borderColor: isSelected ? colors.brand : 'transparent' },
      ]}
    >
      <View
        style={[
          styles.swatch,
          { backgroundColor: interpolateColor(value, ramp.values, ramp.colors) },
        ]}
      >
        {isSelected && (
          <View style={[styles.checkBadge, { backgroundColor: colors.card }]}>
            <Icon name="check" size={14} />
          </View>
        )}
      </View>
      <Text variant={isSelected ? 'label' : 'body'} style={styles.text}>
        {text}
      </Text>
    </Touchable>
  );
});

interface Props extends Pick<PadChipProps, 'reading' | 'onChange'> {
  values: number[];
  selectedValue: number | null;
}

/** Lays the chips out in the fewest rows that fit, with equal numbers in each. */
export function PadChips({ values, selectedValue, ...chipProps }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * (SPACING.lg + SPACING.md);
  const rowCount = Math.ceil(
    (values.length * MIN_TARGET_SIZE * Math.max(1, fontScale)) / availableWidth,
  );
  return (
    <View
      role="radiogroup"
      aria-label={`${READING_NAMES[chipProps.reading]} pads`}
      style={styles.grid}
    >
      {values.map((value) => (
        <PadChip
          key={value}
          value={value}
          isSelected={value === selectedValue}
          columnCount={Math.ceil(values.length / rowCount)}
          {...chipProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  chip: { gap: 2, paddingVertical: 2, borderWidth: 2, borderRadius: RADIUS.control },
  swatch: {
    height: 30,
    marginHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
  },
  checkBadge: { padding: 2, borderRadius: RADIUS.pill },
  text: { textAlign: 'center' },
});
