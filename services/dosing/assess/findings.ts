import type { BodySpec } from '../../../types/body';
import type { Finding, IdealRange, Status } from '../../../types/plan';
import {
  MAX_SAFE_SANITIZER_PPM,
  SAFE_PH,
  type RangedReading,
  type Readings,
} from '../../../types/readings';
import {
  countedReadings,
  idealRanges,
  isAbove,
  isWithin,
  interpolateRange,
  sanitizerRange,
  sanitizerReading,
} from '../ranges';

const STATUS_OF_LEVEL: Record<Finding['level'], Status> = {
  low: 'adjust',
  nearLow: 'fair',
  ideal: 'balanced',
  nearHigh: 'fair',
  high: 'adjust',
};

function levelIn(value: number, range: IdealRange): Finding['level'] {
  if (value < range.min) return 'low';
  if (isAbove(value, range)) return 'high';
  if (range.min === range.max) return 'ideal';
  if (range.min > 0 && value <= interpolateRange(range, 0.1)) return 'nearLow';
  return value >= interpolateRange(range, 0.9) ? 'nearHigh' : 'ideal';
}

export const isOutOfRange = (finding: Finding | undefined): boolean =>
  finding?.level === 'low' || finding?.level === 'high';

export type Findings = Partial<Record<RangedReading, Finding>>;

/** Each reading that was tested and counts for this body, against its range. */
export function findingsOf(body: BodySpec, readings: Readings): Findings {
  const ranges = idealRanges(body);
  const findings: Findings = {};
  for (const reading of countedReadings(body)) {
    const isSanitizer = reading === sanitizerReading(body);
    const offScale = isSanitizer && readings.sanitizerOffScale;
    const value = offScale
      ? Math.max(readings[reading] ?? 0, MAX_SAFE_SANITIZER_PPM)
      : readings[reading];
    if (value === null) continue;

    const range = isSanitizer ? sanitizerRange(body, readings.cya) : ranges[reading];
    const level = offScale ? 'high' : levelIn(value, range);
    const isDangerous = isSanitizer
      ? offScale || value > MAX_SAFE_SANITIZER_PPM || (value === 0 && body.usesPerWeek > 0)
      : reading === 'pH' && !isWithin(value, SAFE_PH);
    const status = isDangerous ? 'urgent' : STATUS_OF_LEVEL[level];
    findings[reading] = { reading, value, offScale, range, level, status };
  }
  return findings;
}
