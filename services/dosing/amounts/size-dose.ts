import type { Measure, Purpose } from '../../../types/dose-step';
import type { PlanRequest } from '../../../types/plan';
import type { Product } from '../../../types/products';
import type { RangedReading } from '../../../types/readings';
import { POWDER_DENSITY, getDoseFactor, figureOf, hasStrength, largestChange } from '../products';
import { PLAIN_DOSE, type Dose } from '../treatment';
import { roundToMeasures, getSecondMeasure } from './rounding';
import { getQuantity } from './units';

export const MOST_PORTIONS = 5;

/** How far rounding may move a dose that has no range to land in. */
const TOLERANCE = 0.15;

/** Changes are in the reading's own unit, or in label doses for a product that moves no reading. */
export interface Need {
  product: Product;
  purpose: Purpose;
  treats: RangedReading[];
  change: number;
  /** Hard limits, which rounding never passes. */
  maxChange?: number;
  maxPortionChange?: number;
  maxTimes?: number;
  /** Tests of the change that a rounded amount really makes, the most wanted first. */
  lands?: ((change: number) => boolean)[];
  estimate?: boolean;
}

/**
 * The one place where a change becomes equal portions that can be measured out.
 * Gives nothing when even the smallest amount would pass a limit.
 */
export function sizeDose(
  { body, units }: Pick<PlanRequest, 'body' | 'units'>,
  need: Need,
): Dose | undefined {
  const { product, maxChange = Infinity, maxTimes = MOST_PORTIONS, lands = [] } = need;
  const portionLimit = Math.min(largestChange(product), need.maxPortionChange ?? Infinity);
  const change = Math.min(need.change, maxChange, portionLimit * maxTimes);
  if (!(change > 0)) return undefined;
  const times = Math.min(maxTimes, Math.max(1, Math.ceil(change / portionLimit)));

  const figure = figureOf(body, product);
  const factor = getDoseFactor(product, figure);
  const perChange = factor.times(body.volumeLitres).dividedBy(1000);
  const portion = perChange.times(change).dividedBy(times);

  const density = POWDER_DENSITY[product];
  const measures = roundToMeasures(portion, density, units);
  // A quarter teaspoon is coarse in small water, so grams or millilitres stand by.
  if (measures[0]?.unit === 'tsp') measures.push(...roundToMeasures(portion, density, 'metric'));

  const quantityPerChange = perChange.toNumber();
  const getChange = (measure: Measure): number =>
    (getQuantity(measure, density) * times) / quantityPerChange;
  const limit = Math.min(maxChange, portionLimit * times) + 1e-9;
  const allowed = measures
    .map((measure) => ({ measure, made: getChange(measure) }))
    .filter(({ made }) => made <= limit);
  const isClose = (made: number): boolean => Math.abs(made - change) <= change * TOLERANCE;

  let chosen: (typeof allowed)[number] | undefined;
  for (const test of [...lands, isClose]) chosen ??= allowed.find(({ made }) => test(made));
  chosen ??= allowed.find(({ measure }) => measure.unit !== 'tsp');
  if (!chosen) return undefined;

  return {
    ...PLAIN_DOSE,
    ...chosen.measure,
    chemical: product,
    purpose: need.purpose,
    treats: need.treats,
    secondMeasure: getSecondMeasure(chosen.measure, density),
    times,
    working: { change: Number(change.toPrecision(4)), factor: Number(factor.toPrecision(4)) },
    strengthPercent: hasStrength(product) ? figure : null,
    fallsShort: change < need.change * 0.99,
    estimate: need.estimate ?? false,
  };
}
