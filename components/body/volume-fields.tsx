import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { TYPICAL_LITRES, parseBodyVolume } from '../../services/forms/typed-volume';
import { describeTypicalVolume, describeVolume } from '../../services/wording/body';
import { capitalizeFirst } from '../../services/wording/grammar';
import { VOLUME_UNIT_WORDS } from '../../services/wording/numbers';
import { VOLUME_UNITS } from '../../types/body';
import type { Locale } from '../../types/services';
import { ChoiceField, TextField } from '../ui/form';
import { Card } from '../ui/layout';
import type { BodyFormControl } from './body-form-control';

export function VolumeFields({
  control,
  locale,
}: {
  control: BodyFormControl;
  locale: Locale;
}): ReactNode {
  const [typedVolume, unit, type] = useWatch({ control, name: ['volume', 'displayUnit', 'type'] });
  const litres = parseBodyVolume(typedVolume, unit, locale);
  const hint =
    'value' in litres
      ? `That is ${describeVolume(litres.value, unit)}.`
      : `Every dose depends on this, so check your manual. ${describeTypicalVolume(type, TYPICAL_LITRES[type], unit)}`;
  return (
    <Card gap="lg">
      <TextField control={control} name="volume" label="Volume" hint={hint} inputMode="decimal" />
      <ChoiceField
        control={control}
        name="displayUnit"
        dependents={['volume']}
        label="Unit"
        options={VOLUME_UNITS}
        getOptionName={(option) => capitalizeFirst(VOLUME_UNIT_WORDS[option].long)}
      />
    </Card>
  );
}
