import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { countedReadings } from '../../services/dosing/ranges';
import { getDefaultRanges, needsSaltSystem } from '../../services/forms/body-form';
import { READING_NAMES } from '../../services/wording/names';
import { formatRange } from '../../services/wording/numbers';
import { FadeInView } from '../ui/fade-in';
import { TextField } from '../ui/form';
import { Card, Column, Row } from '../ui/layout';
import { ListCard, ListRow } from '../ui/list';
import { AlertText } from '../ui/notice';
import { Heading, Text } from '../ui/text';
import type { BodyFormControl } from './body-form-control';

const BOUNDS = [
  ['min', 'Lowest'],
  ['max', 'Highest'],
] as const;

export function RangeFields({ control }: { control: BodyFormControl }): ReactNode {
  const [type, sanitizer, ozoneOrUv, saltSystem] = useWatch({
    control,
    name: ['type', 'sanitizer', 'ozoneOrUv', 'saltSystem'],
  });
  const { errors } = useFormState({ control });
  const [isExpanded, setIsExpanded] = useState(false);

  const readings = countedReadings({ sanitizer });
  const defaultRanges = getDefaultRanges({ type, sanitizer, ozoneOrUv, saltSystem });
  const isSaltRequired = needsSaltSystem({ type, sanitizer }) && saltSystem === 'own';
  const optionalReadings = readings.filter((reading) => !(reading === 'salt' && isSaltRequired));
  if (!isExpanded && optionalReadings.some((reading) => errors[reading])) setIsExpanded(true);

  const renderRange = (reading: (typeof readings)[number]): ReactNode => (
    <Card key={reading}>
      <Column>
        <Heading variant="label">{READING_NAMES[reading]}</Heading>
        <Text variant="caption" color="muted">
          {optionalReadings.includes(reading)
            ? `Leave blank for ${formatRange(reading, defaultRanges[reading])}`
            : 'From your manual, in ppm'}
        </Text>
      </Column>
      <Row gap="md" align="flex-start">
        {BOUNDS.map(([bound, label]) => (
          <Column key={bound} fill>
            <TextField
              control={control}
              name={`${reading}.${bound}`}
              dependents={[reading]}
              label={label}
              accessibilityLabel={`${label} ${READING_NAMES[reading]}`}
              inputMode="decimal"
            />
          </Column>
        ))}
      </Row>
      <AlertText text={errors[reading]?.message} />
    </Card>
  );

  return (
    <>
      {isSaltRequired && renderRange('salt')}
      <ListCard>
        <ListRow
          title="Your own ranges"
          detail="Only if your manual gives different ones"
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </ListCard>
      {isExpanded && <FadeInView>{optionalReadings.map(renderRange)}</FadeInView>}
    </>
  );
}
