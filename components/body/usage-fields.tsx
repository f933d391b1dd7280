import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { FILL_SOURCE_NAMES } from '../../services/wording/names';
import { BODY_LIMITS, FILL_SOURCES } from '../../types/body';
import { ChoiceField } from '../ui/form';
import { Card } from '../ui/layout';
import { CountField } from '../ui/stepper';
import type { BodyFormControl } from './body-form-control';

const COUNT_FIELDS = [
  ['bathers', 'Typical bathers'],
  ['usesPerWeek', 'Uses per week'],
] as const;

export function UsageFields({ control }: { control: BodyFormControl }): ReactNode {
  return (
    <Card gap="lg">
      <ChoiceField
        control={control}
        name="fillSource"
        label="Fill water"
        isPaired
        options={FILL_SOURCES}
        getOptionName={(option) => FILL_SOURCE_NAMES[option]}
      />
      {COUNT_FIELDS.map(([name, label]) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field: { value, onChange } }) => (
            <CountField
              label={label}
              limits={BODY_LIMITS[name]}
              value={value}
              onChange={onChange}
            />
          )}
        />
      ))}
    </Card>
  );
}
