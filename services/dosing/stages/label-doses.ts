import type { Purpose } from '../../../types/dose-step';
import type { RateProduct } from '../../../types/products';
import { sizeDose } from '../amounts/size-dose';
import { isLingering } from '../assess/assessment';
import type { Stage } from './stage';

function createLabelDoseStage(
  product: RateProduct,
  purpose: Purpose,
  isNeeded: (...input: Parameters<Stage>) => boolean,
): Stage {
  return (test, treatment) => {
    if (!isNeeded(test, treatment)) return {};
    if (isLingering(test, product)) return { notes: [{ code: 'labelDoseAlreadyIn' }] };
    return { dose: sizeDose(test, { product, purpose, treats: [], change: 1 }) };
  };
}

export const bindMinerals = createLabelDoseStage(
  'sequestrant',
  'bindMinerals',
  ({ hasMetal, condition, firstFill, body }) =>
    hasMetal || condition.deposits === 'scale' || (firstFill && body.fillSource === 'well'),
);

export const bankBromide = createLabelDoseStage(
  'sodiumBromide',
  'bankBromide',
  ({ firstFill, body }) => firstFill && body.sanitizer === 'bromine',
);

export const clarify = createLabelDoseStage(
  'clarifier',
  'clarify',
  ({ condition, hasMetal }) => condition.clarity !== 'clear' && !hasMetal,
);

/** A shock destroys enzymes. */
export const digestOils = createLabelDoseStage(
  'enzyme',
  'digestOils',
  ({ condition }, { steps }) =>
    condition.foam !== 'none' && !steps.some((step) => step.purpose === 'shock'),
);
