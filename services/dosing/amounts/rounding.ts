import type { Decimal } from 'decimal.js';
import type { Measure, Unit, UnitSystem } from '../../../types/dose-step';
import { isWithin } from '../ranges';
import { getQuantity, getUnitSize } from './units';

/** A unit serves amounts below `below`, in multiples of `step`. */
type Scale = [unit: Unit, step: number, below: number];
type Ladder = [...Scale[], Scale];

const LADDERS: Record<UnitSystem, Record<'powder' | 'liquid', Ladder>> = {
  us: {
    powder: [
      ['tsp', 0.25, 9],
      ['oz', 0.1, 16.05],
      ['lb', 0.1, Infinity],
    ],
    liquid: [
      ['tsp', 0.25, 9],
      ['floz', 0.1, 128.05],
      ['gal', 0.1, Infinity],
    ],
  },
  metric: {
    powder: [
      ['g', 0.1, 10],
      ['g', 1, 1000],
      ['kg', 0.1, Infinity],
    ],
    liquid: [
      ['ml', 0.1, 10],
      ['ml', 1, 1000],
      ['l', 0.1, Infinity],
    ],
  },
};

const KITCHEN_LADDER: Ladder = [
  ['tsp', 0.25, 6],
  ['tbsp', 0.5, 16],
  ['cup', 0.25, Infinity],
];
const MAX_CUPS = 16;

/** A second measure errs low rather than high, because an underdose is safe. */
const SECOND_MEASURE_RATIO = { min: 0.8, max: 1.1 };

/**
 * The nearest measurable amount, then the one on the other side of `quantity`. Never zero.
 * A Decimal `quantity` rounds ties exactly. A number is faster, for amounts shown as "about".
 */
function roundOnLadder(
  ladder: Ladder,
  quantity: Decimal | number,
  density: number | undefined,
): Measure[] {
  const floatQuantity = Number(quantity);
  for (const [unit, step, below] of ladder) {
    const unitSize = getUnitSize(unit, density);
    if (floatQuantity >= below * unitSize) continue;
    const stepSize = unitSize * step;
    const exactCount =
      typeof quantity === 'number' ? quantity / stepSize : quantity.dividedBy(stepSize).toNumber();
    const nearestCount = Math.round(exactCount);
    if (nearestCount * step >= below) continue;
    return [nearestCount, nearestCount + (nearestCount < exactCount ? 1 : -1)]
      .map((count) => count * step)
      .filter((amount) => amount > 0 && amount < below)
      .map((amount) => ({ amount: step === 0.1 ? amount.toFixed(1) : String(amount), unit }));
  }
  return [];
}

export const roundToMeasures = (
  quantity: Decimal | number,
  density: number | undefined,
  units: UnitSystem,
): Measure[] => roundOnLadder(LADDERS[units][density ? 'powder' : 'liquid'], quantity, density);

/** `first` in spoons or cups if that is close to it, and otherwise in the other unit system. */
export function getSecondMeasure(first: Measure, density: number | undefined): Measure | null {
  const quantity = getQuantity(first, density);
  const isMetric = ['g', 'kg', 'ml', 'l'].includes(first.unit);
  const [kitchen] = first.unit === 'tsp' ? [] : roundOnLadder(KITCHEN_LADDER, quantity, density);

  const isUsable = (measure: Measure | undefined): measure is Measure =>
    measure !== undefined &&
    !(measure.unit === 'cup' && Number(measure.amount) > MAX_CUPS) &&
    isWithin(getQuantity(measure, density) / quantity, SECOND_MEASURE_RATIO);
  if (isUsable(kitchen)) return kitchen;
  const [converted] = roundToMeasures(quantity, density, isMetric ? 'us' : 'metric');
  return isUsable(converted) ? converted : null;
}
