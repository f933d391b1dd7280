import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import {
  SALT_SYSTEMS,
  getSaltPreset,
  needsSaltSystem,
  type SaltSystem,
} from '../../services/forms/body-form';
import { compactTexts } from '../../services/wording/grammar';
import { SANITIZER_NAMES } from '../../services/wording/names';
import { formatRange } from '../../services/wording/numbers';
import { SANITIZERS, type Sanitizer } from '../../types/body';
import { ChoiceField } from '../ui/form';
import { Card } from '../ui/layout';
import { AlertText } from '../ui/notice';
import { SwitchRow } from '../ui/switch-row';
import type { BodyFormControl } from './body-form-control';

function getSaltSystemName(system: SaltSystem): string {
  const { salt, hardness } = getSaltPreset(system);
  if (!salt) return 'My manual’s own figures';
  return compactTexts(
    formatRange('salt', salt),
    hardness && `hardness ${hardness.min}–${hardness.max}`,
  ).join(', ');
}

interface Props {
  control: BodyFormControl;
  /** Undefined for a new body. */
  savedSanitizer?: Sanitizer;
}

export function SanitizerFields({ control, savedSanitizer }: Props): ReactNode {
  const [type, sanitizer] = useWatch({ control, name: ['type', 'sanitizer'] });
  const changesBromine =
    savedSanitizer !== undefined && (savedSanitizer === 'bromine') !== (sanitizer === 'bromine');
  return (
    <Card gap="lg">
      <ChoiceField
        control={control}
        name="sanitizer"
        label="Sanitizer"
        options={SANITIZERS}
        getOptionName={(option) => SANITIZER_NAMES[option]}
      />
      {changesBromine && (
        <AlertText
          color="adjust"
          text="If you are switching between bromine and chlorine, start with fresh water and a new floater or feeder. The two can catch fire if they touch."
        />
      )}
      {needsSaltSystem({ type, sanitizer }) && (
        <ChoiceField
          control={control}
          name="saltSystem"
          dependents={['salt']}
          label="Salt level in your manual"
          hint="Systems differ widely, and only draining undoes too much salt."
          options={SALT_SYSTEMS}
          getOptionName={getSaltSystemName}
        />
      )}
      <Controller
        control={control}
        name="ozoneOrUv"
        render={({ field: { value, onChange } }) => (
          <SwitchRow
            label="Ozone or UV add-on"
            hint="Turn this on if one runs alongside your sanitizer."
            value={value}
            onChange={onChange}
          />
        )}
      />
    </Card>
  );
}
