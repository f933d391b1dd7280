import type { Purpose } from '../../../types/dose-step';
import type { RateProduct } from '../../../types/products';
import { sizeDose } from '../amounts/size-dose';
import type { Stage } from './stage';

const labelDose =
  (
    product: RateProduct,
    purpose: Purpose,
    isNeeded: (...input: Parameters<Stage>) => boolean,
  ): Stage =>
  (test, treatment) =>
    isNeeded(test, treatment)
      ? { dose: sizeDose(test, { product, purpose, treats: [], change: 1 }) }
      : {};

export const bindMinerals = labelDose(
  'sequestrant',
  'bindMinerals',
  ({ hasMetal, condition, firstFill, body }) =>
    hasMetal || condition.deposits === 'scale' || (firstFill && body.fillSource === 'well'),
);

export const bankBromide = labelDose(
  'sodiumBromide',
  'bankBromide',
  ({ firstFill, body }) => firstFill && body.sanitizer === 'bromine',
);

export const clarify = labelDose(
  'clarifier',
  'clarify',
  ({ condition, hasMetal }) => condition.clarity !== 'clear' && !hasMetal,
);

/** A shock destroys enzymes. */
export const digestOils = labelDose(
  'enzyme',
  'digestOils',
  ({ condition }, { steps }) =>
    condition.foam !== 'none' && !steps.some((step) => step.purpose === 'shock'),
);
