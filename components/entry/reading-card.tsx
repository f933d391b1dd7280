import { memo, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { sanitizerReading } from '../../services/dosing/ranges';
import { getChipValues, getEntryRange, stepReading } from '../../services/strip-scales';
import { READING_NAMES } from '../../services/wording/names';
import { formatLevel, formatRange, formatValue } from '../../services/wording/numbers';
import type { WaterBody } from '../../types/body';
import { MAX_SAFE_SANITIZER_PPM, READING_LIMITS, type Reading } from '../../types/readings';
import { IconButton } from '../ui/button';
import { Chip } from '../ui/choice-group';
import { Card, Column, Row } from '../ui/layout';
import { Stepper } from '../ui/stepper';
import { Heading, Text } from '../ui/text';
import { MIN_TARGET_SIZE, SPACING } from '../ui/theme';
import { PadChips } from './pad-chips';

const MIN_TITLE_WIDTH = 96;

/** A number, null for "not tested", or a sanitizer pad that is darker than the chart's last. */
export type ReadingEntry = number | null | 'offScale';

interface Props {
  body: WaterBody;
  reading: Reading;
  entry: ReadingEntry;
  onChange(reading: Reading, entry: ReadingEntry): void;
}

export const ReadingCard = memo(function ReadingCard(props: Props): ReactNode {
  const { body, reading, entry, onChange } = props;
  const { fontScale } = useWindowDimensions();
  const name = READING_NAMES[reading];
  const isOffScale = entry === 'offScale';
  const value = isOffScale ? null : entry;
  const placeholder = isOffScale ? `Over ${MAX_SAFE_SANITIZER_PPM}` : 'Not tested';
  const stepOrigin = isOffScale ? MAX_SAFE_SANITIZER_PPM : value;
  return (
    <Card gap="sm" style={styles.card}>
      <Row spread style={styles.header}>
        <Column style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <Heading variant="label">{name}</Heading>
          <Text variant="caption" color="muted">
            {reading === 'totalCl'
              ? 'If your strip has it'
              : `Ideal ${formatRange(reading, getEntryRange(body, reading))}`}
          </Text>
        </Column>
        <Row style={styles.controls}>
          <View style={styles.clearSlot}>
            {entry !== null && (
              <IconButton
                icon="x"
                color="muted"
                label={`Clear ${name}`}
                onPress={() => onChange(reading, null)}
              />
            )}
          </View>
          <Stepper
            label={name}
            value={value}
            limits={READING_LIMITS[reading]}
            valueText={value === null ? placeholder : formatValue(reading, value)}
            spokenValue={value === null ? placeholder : formatLevel(reading, value)}
            onStep={(direction) =>
              onChange(reading, stepReading(body, reading, stepOrigin, direction))
            }
          />
        </Row>
      </Row>
      <PadChips
        reading={reading}
        values={getChipValues(body, reading)}
        selectedValue={value}
        onChange={onChange}
      />
      {reading === sanitizerReading(body) && (
        <Chip
          role="checkbox"
          label="Darker than the last pad"
          text="Darker than the last pad"
          isChecked={isOffScale}
          onPress={() => onChange(reading, isOffScale ? null : 'offScale')}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  header: { columnGap: 0 },
  title: { flexGrow: 1, maxWidth: '100%' },
  controls: { gap: 0, marginLeft: 'auto' },
  clearSlot: { width: MIN_TARGET_SIZE },
});
