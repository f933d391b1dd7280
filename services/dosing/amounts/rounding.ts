import { Decimal } from 'decimal.js';
import type { Measure, Unit, UnitSystem } from '../../../types/dose-step';
import { quantityOf, sizeOf } from './units';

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
const MOST_CUPS = 16;

/** The nearest amount that can be measured out, then its neighbour on the other side. Never zero. */
function neighboursOn(ladder: Ladder, quantity: Decimal, density: number | undefined): Measure[] {
  for (const [unit, step, below] of ladder) {
    const exact = quantity.dividedBy(sizeOf(unit, density));
    const nearest = exact.toNearest(step);
    if (nearest.gte(below)) continue;
    return [nearest, nearest.plus(nearest.lt(exact) ? step : -step)]
      .filter((amount) => amount.gt(0) && amount.lt(below))
      .map((amount) => ({ amount: step === 0.1 ? amount.toFixed(1) : amount.toFixed(), unit }));
  }
  return [];
}

export const neighbours = (
  quantity: Decimal,
  density: number | undefined,
  units: UnitSystem,
): Measure[] => neighboursOn(LADDERS[units][density ? 'powder' : 'liquid'], quantity, density);

/** Spoons or cups where they come within a tenth of the amount, and else the other unit system. */
export function secondMeasure(first: Measure, density: number | undefined): Measure | null {
  const quantity = quantityOf(first, density);
  const isMetric = ['g', 'kg', 'ml', 'l'].includes(first.unit);
  const [kitchen] = first.unit === 'tsp' ? [] : neighboursOn(KITCHEN_LADDER, quantity, density);
  const [converted] = neighbours(quantity, density, isMetric ? 'us' : 'metric');
  const isUsable = (measure: Measure | undefined): boolean =>
    measure !== undefined &&
    !(measure.unit === 'cup' && Number(measure.amount) > MOST_CUPS) &&
    quantityOf(measure, density).minus(quantity).abs().lte(quantity.times(0.1));
  return [kitchen, converted].find(isUsable) ?? null;
}
