import type { ReactNode } from 'react';
import { sanitizerReading } from '../../services/dosing/ranges';
import { CONDITION_WORDS } from '../../services/wording/condition';
import { capitalizeFirst, lowercaseFirst } from '../../services/wording/grammar';
import { READING_NAMES } from '../../services/wording/names';
import type { WaterBody } from '../../types/body';
import { CONDITION_CHOICES, type Condition } from '../../types/condition';
import { Button } from '../ui/button';
import { ChoiceGroup } from '../ui/choice-group';
import { Card } from '../ui/layout';
import { AlertText } from '../ui/notice';
import { Screen, ScreenHeader } from '../ui/screen';
import { Text } from '../ui/text';

const AREAS = Object.keys(CONDITION_CHOICES) as (keyof Condition)[];

interface Props {
  body: WaterBody;
  condition: Condition;
  /** The engine refused the test, because it has no usable reading and no symptom. */
  isRefused: boolean;
  onChange(changes: Partial<Condition>): void;
  onNext(): void;
  onBack(): void;
}

export function ConditionScreen({
  body,
  condition,
  isRefused,
  onChange,
  onNext,
  onBack,
}: Props): ReactNode {
  const sanitizerName = lowercaseFirst(READING_NAMES[sanitizerReading(body)]);
  return (
    <Screen
      header={
        <ScreenHeader
          title="How it looks"
          subtitle={`Step 2 of 2 · ${body.name}`}
          onBack={onBack}
        />
      }
      footer={
        <>
          {isRefused && (
            <AlertText
              text={`There is nothing to go on yet. Go back and enter a reading, such as ${sanitizerName} or pH.`}
            />
          )}
          <Button label="See results" onPress={onNext} />
        </>
      }
    >
      <Text variant="caption" color="muted">
        Normal water is already selected. Change only what looks or smells wrong.
      </Text>
      {AREAS.map((area) => (
        <Card key={area}>
          <ChoiceGroup<string>
            label={CONDITION_WORDS[area].name}
            hint={CONDITION_WORDS[area].hint}
            options={CONDITION_CHOICES[area]}
            getOptionName={capitalizeFirst}
            value={condition[area]}
            onChange={(choice) => onChange({ [area]: choice })}
          />
        </Card>
      ))}
    </Screen>
  );
}
