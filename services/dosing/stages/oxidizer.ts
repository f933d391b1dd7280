import type { Symptom } from '../../../types/condition';
import { MAX_SAFE_SANITIZER_PPM } from '../../../types/readings';
import { sizeDose } from '../amounts/size-dose';
import { isLingering } from '../assess/assessment';
import { BROMINE_PER_MPS_GRAM, figureOf } from '../products';
import type { Stage } from './stage';

const SIGNS_OF_WASTE: Symptom[] = ['chemicalSmell', 'mustySmell', 'heavyFoam', 'cloudy', 'milky'];

/** With enough sanitizer already there, waste is burned off instead of adding more. */
export const oxidize: Stage = (test) => {
  const { sanitizer } = test;
  const hasWaste =
    test.hasChloramines || test.symptoms.some((sign) => SIGNS_OF_WASTE.includes(sign));
  const isOverruled =
    test.conflicts.length > 0 || test.hasAlgae || test.hasMetal || test.sanitizerVeryHigh;
  if (!hasWaste || isOverruled || sanitizer?.level === 'low') return {};
  if (!sanitizer) return { notes: [{ code: 'testSanitizerFirst' }] };
  if (isLingering(test, 'mps')) return { notes: [{ code: 'oxidizerAlreadyIn' }] };

  const makesBromine = sanitizer.reading === 'bromine';
  if (makesBromine && sanitizer.level === 'high') {
    return { notes: [{ code: 'oxidizerWouldRaiseBromine' }] };
  }
  const brominePerDose = figureOf(test.body, 'mps') * BROMINE_PER_MPS_GRAM;
  const maxChange = makesBromine
    ? (MAX_SAFE_SANITIZER_PPM - sanitizer.value) / brominePerDose
    : Infinity;
  const change = Math.min(1, maxChange);
  return {
    dose: sizeDose(test, { product: 'mps', purpose: 'oxidize', treats: [], change, maxChange }),
    notes: makesBromine ? [{ code: 'oxidizerMakesBromine' }] : [],
  };
};
