import type { Range } from '../../../types/readings';
import type { Assessment } from '../assess/assessment';
import { isOutOfRange } from '../assess/findings';
import { phOf, saturationIndex, waterAt, type Water } from '../model/water';
import { inset, isWithin, middleOf, interpolateRange } from '../ranges';
import type { Treatment } from '../treatment';
import { sanitizerNeed } from './sanitizer-need';

export const SCALING_INDEX = 0.3;

/** Less than this is not worth a trip to the shelf, and no strip would show it. */
export const LEAST_USEFUL_PPM = 5;

/** How far off a pH pad is commonly read. */
const PH_MISREAD = 0.2;

/** Where the joint plan for pH and alkalinity is headed. */
export interface BalanceGoal {
  /** The pH and the water that the chemicals aim for. */
  pH: number;
  target: Water;
  /** Where aeration, if there is any, ends. */
  finalPh: number;
  aimsLow: boolean;
  /** Well clear of the edges: by default pH 7.3–7.7 and alkalinity 85–115. */
  clear: Record<'pH' | 'alkalinity', Range>;
  /** What keeps this plan from finishing the job. */
  limit: 'afterShock' | 'afterWaterChange' | null;
}

/** An assumed hardness is no reason to change a dose. */
const wouldScale = (test: Assessment, water: Water): boolean =>
  test.findings.hardness !== undefined && saturationIndex(water) > SCALING_INDEX;

/**
 * At a low pH, one shade on the pad is over a third of the soda ash. True where a dose for the
 * target would carry water that was read one shade low more than a shade past the top of its range.
 */
function couldOvershoot({ water, readings, ranges }: Assessment, target: Water): boolean {
  if (readings.pH === null) return false;
  const misread = water.carbon - waterAt(water, readings.pH + PH_MISREAD).carbon;
  return phOf({ ...target, carbon: target.carbon - misread }) > ranges.pH.max + PH_MISREAD;
}

/** Null when neither reading is to be treated. */
export function balanceGoal(test: Assessment, treatment: Treatment): BalanceGoal | null {
  const { findings, ranges } = test;
  const { water, freshShare } = treatment;
  const isNeeded =
    freshShare > 0
      ? freshShare < 1 && findings.pH?.status === 'urgent'
      : isOutOfRange(findings.pH) || isOutOfRange(findings.alkalinity);
  if (!isNeeded) return null;

  const hardness = findings.hardness?.level === 'low' ? middleOf(ranges.hardness) : water.hardness;
  const targetAt = (alkalinityShare: number, pH: number): Water =>
    waterAt(
      { ...water, hardness, alkalinity: interpolateRange(ranges.alkalinity, alkalinityShare) },
      pH,
    );
  const aimsLow = wouldScale(test, targetAt(0.5, middleOf(ranges.pH)));
  const share = aimsLow ? 0.25 : 0.5;
  const finalPh = interpolateRange(ranges.pH, share);
  // Air cannot overshoot, so there the chemicals stop just inside the range and air does the rest.
  const pH = couldOvershoot(test, targetAt(share, finalPh))
    ? interpolateRange(ranges.pH, 0.08)
    : finalPh;
  const hasShock = sanitizerNeed(test, treatment).purpose === 'shock';
  return {
    pH,
    target: targetAt(share, pH),
    finalPh,
    aimsLow,
    clear: { pH: inset(ranges.pH, 1 / 6), alkalinity: inset(ranges.alkalinity, 1 / 8) },
    limit: hasShock ? 'afterShock' : freshShare > 0 ? 'afterWaterChange' : null,
  };
}

/** Whether this water's pH can do without a product of its own. */
export function phIsSettled(test: Assessment, goal: BalanceGoal, water: Water): boolean {
  const pH = phOf(water);
  if (!isWithin(pH, goal.clear.pH)) return false;
  // An owner who read a low pH is not sent for acid over a small risk of scale.
  if (test.findings.pH?.level === 'low') return true;
  return pH < goal.finalPh + 0.1 || !wouldScale(test, { ...water, hardness: goal.target.hardness });
}

/** A margin, as a share of each range's width, keeps rounding off the very edge. */
export const isBalanced = ({ ranges }: Assessment, water: Water, margin = 0): boolean =>
  isWithin(water.alkalinity, inset(ranges.alkalinity, margin)) &&
  isWithin(phOf(water), inset(ranges.pH, margin));
