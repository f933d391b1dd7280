import { Decimal } from 'decimal.js';
import type { BodySpec } from '../../types/body';
import type { IdealRange } from '../../types/plan';
import { RANGED_READINGS, type Range, type RangedReading } from '../../types/readings';

export type Ranges = Record<RangedReading, IdealRange>;
type RangeSpec = Pick<BodySpec, 'type' | 'sanitizer' | 'ozoneOrUv' | 'ranges'>;

/** Hot tubs and swim spas have air jets, which raise pH within hours. Other water takes days. */
export const hasJets = ({ type }: Pick<BodySpec, 'type'>): boolean =>
  type === 'hotTub' || type === 'swimSpa';

export const sanitizerReading = (body: Pick<BodySpec, 'sanitizer'>): 'freeCl' | 'bromine' =>
  body.sanitizer === 'bromine' ? 'bromine' : 'freeCl';

export const isChlorinePool = (body: RangeSpec): boolean =>
  body.type === 'pool' && body.sanitizer !== 'bromine';

/** The readings that count toward this body's status. */
export function countedReadings({ sanitizer }: Pick<BodySpec, 'sanitizer'>): RangedReading[] {
  const ignored: RangedReading[] = sanitizer === 'bromine' ? ['freeCl', 'cya'] : ['bromine'];
  if (sanitizer !== 'salt') ignored.push('salt');
  return RANGED_READINGS.filter((reading) => !ignored.includes(reading));
}

export function idealRanges(body: RangeSpec): Ranges {
  const isPool = body.type === 'pool';
  const isAssisted = body.ozoneOrUv || ['mineral', 'ozone', 'uv'].includes(body.sanitizer);
  return {
    freeCl: hasJets(body) && !isAssisted ? { min: 3, max: 5 } : { min: 1, max: 3 },
    bromine: { min: 3, max: 5 },
    pH: { min: 7.2, max: 7.8 },
    alkalinity: { min: 80, max: 120 },
    hardness: isPool ? { min: 200, max: 400 } : { min: 150, max: 250 },
    cya: isPool ? { min: 30, max: 50 } : { min: 0, max: 40, maxExcluded: true },
    salt: { min: 2500, max: 3500 },
    phosphatePpb: { min: 0, max: 125 },
    ...body.ranges,
  };
}

/** The free chlorine that keeps algae down at this much stabilizer. */
export const chlorineToMatch = (cya: number): number => Decimal.mul(cya, 0.075).toNumber();

/** Above these, swimmers wait. */
export const COMFORT_LIMIT_PPM = { freeCl: 5, bromine: 8 };

/** Too much stabilizer weakens a pool's chlorine, so the range moves up with it. */
export function sanitizerRange(body: RangeSpec, cya: number | null): IdealRange {
  const ranges = idealRanges(body);
  const usual = ranges[sanitizerReading(body)];
  if (!isChlorinePool(body) || cya === null || cya <= ranges.cya.max) return usual;
  const floor = Math.min(chlorineToMatch(cya), COMFORT_LIMIT_PPM.freeCl);
  if (floor <= usual.min) return usual;
  return { min: floor, max: Math.max(usual.max, COMFORT_LIMIT_PPM.freeCl) };
}

/** The value at `share` of a range. Rounding removes float error, so it compares as a decimal. */
export const interpolateRange = ({ min, max }: Range, share: number): number =>
  Math.round((min + (max - min) * share) * 1e9) / 1e9;

export const middleOf = (range: Range): number => interpolateRange(range, 0.5);

export const isAbove = (value: number, range: IdealRange): boolean =>
  range.maxExcluded ? value >= range.max : value > range.max;

export const isWithin = (value: number, range: IdealRange): boolean =>
  value >= range.min && !isAbove(value, range);

/** The range with a share of its width taken off each end. */
export function inset({ min, max }: Range, share: number): Range {
  const margin = (max - min) * share;
  return { min: min + margin, max: max - margin };
}
