import type { Product } from '../../../types/products';
import { sizeDose } from '../amounts/size-dose';
import { allowsDichlor, chlorineOf } from '../products';
import { isAbove, isWithin, sanitizerReading } from '../ranges';
import { follow, type Dose } from '../treatment';
import { sanitizerNeed } from './sanitizer-need';
import type { Stage } from './stage';

export const sanitize: Stage = (test, treatment) => {
  const { body } = test;
  const reading = sanitizerReading(body);
  const need = sanitizerNeed(test, treatment);
  if (need.purpose === 'none') return { holds: { [reading]: need.hold } };

  const level = treatment.sanitizer ?? 0;
  const doseOf = (product: Product): Dose | undefined =>
    sizeDose(test, {
      product,
      purpose: need.purpose,
      treats: [reading],
      change: need.target - level,
      maxChange: need.ceiling - level,
      lands: [(change) => isWithin(level + change, need.landing)],
      estimate: treatment.sanitizer === null,
    });

  const dose = doseOf(reading === 'bromine' ? 'brominatingGranules' : chlorineOf(body));
  if (dose?.chemical !== 'dichlor') return { dose };

  const overloadsCya = isAbove(follow(body, treatment, dose).water.cya, test.ranges.cya);
  const mustBeUnstabilized = !allowsDichlor(body, test.hasAlgae);
  if (mustBeUnstabilized || (overloadsCya && body.products.chlorine !== 'dichlor')) {
    return { dose: doseOf('liquidChlorine'), notes: [{ code: 'liquidInsteadOfDichlor' }] };
  }
  return { dose, notes: overloadsCya ? [{ code: 'dichlorRaisesStabilizer' }] : [] };
};
