import type { BodySpec } from '../types/body';
import type { IdealRange } from '../types/plan';
import { READING_LIMITS, type Reading } from '../types/readings';
import { idealRanges, middleOf } from './dosing/ranges';

interface StripScale {
  /** The values printed on common test strips. */
  pads: number[];
  /** The stepper's increment. */
  increment: number;
}

const CHLORINE_SCALE: StripScale = { pads: [0, 0.5, 1, 3, 5, 10], increment: 0.1 };

const STRIP_SCALES: Record<Reading, StripScale> = {
  freeCl: CHLORINE_SCALE,
  totalCl: CHLORINE_SCALE,
  bromine: { pads: [0, 1, 2, 6, 10, 20], increment: 0.1 },
  pH: { pads: [6.2, 6.8, 7.2, 7.8, 8, 8.4], increment: 0.1 },
  alkalinity: { pads: [0, 40, 80, 120, 180, 240], increment: 5 },
  hardness: { pads: [0, 50, 100, 250, 500, 1000], increment: 5 },
  cya: { pads: [0, 30, 50, 100, 150, 300], increment: 1 },
  salt: { pads: [0, 1000, 2000, 3000, 4000, 5000], increment: 50 },
  phosphatePpb: { pads: [0, 100, 200, 300, 500, 1000, 2500], increment: 25 },
};

/** Total chlorine has no range of its own. In clean water it equals free chlorine. */
export const getEntryRange = (body: BodySpec, reading: Reading): IdealRange =>
  idealRanges(body)[reading === 'totalCl' ? 'freeCl' : reading];

function snapToScale(reading: Reading, value: number): number {
  const { increment } = STRIP_SCALES[reading];
  const { min, max } = READING_LIMITS[reading];
  const snapped = Number((Math.round(value / increment) * increment).toFixed(1));
  return Math.min(max, Math.max(min, snapped));
}

/** Less phosphate is always better, so its ideal value is 0 and not mid-range. */
const getIdealValue = (body: BodySpec, reading: Reading): number =>
  reading === 'phosphatePpb' ? 0 : snapToScale(reading, middleOf(getEntryRange(body, reading)));

/** The pads plus the ideal value. Most pads are on a range edge, which would never give Balanced. */
export const getChipValues = (body: BodySpec, reading: Reading): number[] =>
  [...new Set([...STRIP_SCALES[reading].pads, getIdealValue(body, reading)])].sort((a, b) => a - b);

/** Moves `value` by one increment. A null `value` starts at the ideal value. */
export function stepReading(
  body: BodySpec,
  reading: Reading,
  value: number | null,
  direction: -1 | 1,
): number {
  if (value === null) return getIdealValue(body, reading);
  return snapToScale(reading, value + direction * STRIP_SCALES[reading].increment);
}

/** The readings that are always shown, and those under "More readings". */
export function groupEntryReadings({ sanitizer }: BodySpec): {
  primary: Reading[];
  secondary: Reading[];
} {
  if (sanitizer === 'bromine') {
    return {
      primary: ['bromine', 'pH', 'alkalinity', 'hardness'],
      secondary: ['phosphatePpb', 'freeCl', 'totalCl'],
    };
  }
  const salt: Reading[] = sanitizer === 'salt' ? ['salt'] : [];
  return {
    primary: ['freeCl', 'pH', 'alkalinity', 'hardness', 'cya', ...salt, 'totalCl'],
    secondary: ['phosphatePpb', 'bromine'],
  };
}
