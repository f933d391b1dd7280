import { useCallback, useState, type ReactNode } from 'react';
import { sanitizerReading } from '../../services/dosing/ranges';
import { groupEntryReadings } from '../../services/strip-scales';
import { capitalizeFirst, formatList, lowercaseFirst } from '../../services/wording/grammar';
import { READING_NAMES } from '../../services/wording/names';
import type { WaterBody } from '../../types/body';
import type { Reading, Readings } from '../../types/readings';
import { Button } from '../ui/button';
import { ListCard, ListRow } from '../ui/list';
import { Screen, ScreenHeader } from '../ui/screen';
import { Text } from '../ui/text';
import { ReadingCard, type ReadingEntry } from './reading-card';

interface Props {
  body: WaterBody;
  readings: Readings;
  /** Keep this referentially stable, so that a tap renders only the card that changed. */
  onChange(changes: Partial<Readings>): void;
  onNext(): void;
  onBack(): void;
}

export function ReadingsScreen({ body, readings, onChange, onNext, onBack }: Props): ReactNode {
  const { primary, secondary } = groupEntryReadings(body);
  const ownSanitizer = sanitizerReading(body);
  const [isExpanded, setIsExpanded] = useState(() =>
    secondary.some((reading) => readings[reading] !== null),
  );

  const handleChange = useCallback(
    (reading: Reading, entry: ReadingEntry) =>
      onChange({
        [reading]: entry === 'offScale' ? null : entry,
        ...(reading === ownSanitizer && { sanitizerOffScale: entry === 'offScale' }),
      }),
    [onChange, ownSanitizer],
  );

  const renderCard = (reading: Reading): ReactNode => (
    <ReadingCard
      key={reading}
      body={body}
      reading={reading}
      entry={
        reading === ownSanitizer && readings.sanitizerOffScale ? 'offScale' : readings[reading]
      }
      onChange={handleChange}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader title="Readings" subtitle={`Step 1 of 2 · ${body.name}`} onBack={onBack} />
      }
      footer={<Button label="Next: how it looks" onPress={onNext} />}
    >
      <Text variant="caption" color="muted">
        Tap the number from your strip’s own chart, since colors differ by brand. Use − and + for a
        shade between two pads. Skip what you didn’t test.
      </Text>
      {primary.map(renderCard)}
      <ListCard>
        <ListRow
          title="More readings"
          detail={capitalizeFirst(
            formatList(secondary.map((reading) => lowercaseFirst(READING_NAMES[reading]))),
          )}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </ListCard>
      {isExpanded && secondary.map(renderCard)}
    </Screen>
  );
}
