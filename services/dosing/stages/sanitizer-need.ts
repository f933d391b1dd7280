import { MAX_SAFE_SANITIZER_PPM, type Range } from '../../../types/readings';
import type { HoldReason } from '../../../types/reasons';
import { isLingering, type Assessment } from '../assess/assessment';
import { isChlorinePool, interpolateRange, sanitizerRange, sanitizerReading } from '../ranges';
import type { Treatment } from '../treatment';

const SHOCK_PPM = 10;
const LARGEST_SHOCK_PPM = 30;
const SHOCK_PER_CYA = 0.4;

interface Goal {
  purpose: 'sanitize' | 'shock';
  target: number;
  /** Where a rounded dose should leave the level, and what it must not pass. */
  landing: Range;
  ceiling: number;
}
export type SanitizerNeed = Goal | { purpose: 'none'; hold?: HoldReason };

const shockTo = (target: number): Goal => ({
  purpose: 'shock',
  target,
  landing: { min: target * 0.95, max: target * 1.05 },
  ceiling: LARGEST_SHOCK_PPM,
});

/** Whether the water gets sanitizer, a shock or neither. The first rule that fits wins. */
export function sanitizerNeed(test: Assessment, treatment: Treatment): SanitizerNeed {
  const { body, readings } = test;
  const level = treatment.sanitizer;
  const isRefilled = treatment.freshShare === 1;
  const cya = readings.cya === null ? null : treatment.water.cya;
  const none = (hold?: HoldReason): SanitizerNeed => ({ purpose: 'none', hold });

  if (test.conflicts.length > 0) return none('conflict');
  if (test.mayBeBleached && !isRefilled) return none('maybeBleached');

  if (test.hasAlgae) {
    const byStabilizer = isChlorinePool(body) ? (cya ?? 0) * SHOCK_PER_CYA : 0;
    const shock = shockTo(Math.min(LARGEST_SHOCK_PPM, Math.max(SHOCK_PPM, byStabilizer)));
    // An off-scale pad gives no number to top up from.
    const canTopUp =
      !test.sanitizerVeryHigh ||
      (body.type === 'pool' && !readings.sanitizerOffScale && level !== null);
    if (canTopUp && (level ?? 0) < shock.landing.min) return shock;
    return none('neededForAlgae');
  }
  if (test.sanitizerVeryHigh) return none('fallsByItself');
  if (level === null) return none();

  const usual = test.ranges[sanitizerReading(body)];
  const range = sanitizerRange(body, cya);
  if (level >= range.min) return none('fallsByItself');

  // Oxidizer shows on the pad as chloramines, so that reading alone earns no shock.
  const chloraminesRemain = test.hasChloramines && !isRefilled && !isLingering(test, 'mps');
  if (chloraminesRemain && !test.hasMetal && test.sanitizer?.level === 'low')
    return shockTo(SHOCK_PPM);

  const target = Math.max(range.min, interpolateRange(usual, 0.75));
  const landing = { min: range.min, max: Math.max(range.max, range.min * 1.15) };
  return { purpose: 'sanitize', target, landing, ceiling: MAX_SAFE_SANITIZER_PPM };
}
