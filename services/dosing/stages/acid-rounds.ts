import { sizeDose, type Need } from '../amounts/size-dose';
import type { Assessment } from '../assess/assessment';
import { doseToReach, phOf, waterAt, type Water } from '../model/water';
import { acidOf, largestChange } from '../products';
import { isWithin } from '../ranges';
import type { Dose } from '../treatment';
import type { BalanceGoal } from './balance-goal';
import { PH_FLOOR } from './stage';

const ROUND_PH = 7.6;

/** Acid takes pH down far faster than alkalinity. Aeration brings back the pH alone. */
export function acidRounds(
  test: Assessment,
  goal: BalanceGoal,
  water: Water,
  maxTimes: number,
): Dose | undefined {
  const product = acidOf(test.body);
  const phIsHigh = test.findings.pH?.level === 'high';
  const need: Need = {
    product,
    purpose: 'lowerAlkalinity',
    treats: phIsHigh ? ['alkalinity', 'pH'] : ['alkalinity'],
    change: water.alkalinity - goal.target.alkalinity,
    maxTimes,
    lands: [(change) => isWithin(water.alkalinity - change, test.ranges.alkalinity)],
  };

  const withoutAir = doseToReach(water, 'acid', Math.max(goal.clear.pH.min, PH_FLOOR));
  if (withoutAir >= largestChange(product) * maxTimes) return sizeDose(test, need);

  // The last round starts with the least alkalinity, so it sets the size of them all.
  const beforeLast = water.alkalinity - largestChange(product) * (maxTimes - 1);
  const alkalinity = Math.max(beforeLast, goal.target.alkalinity);
  const maxPortionChange = doseToReach(
    waterAt({ ...water, alkalinity }, ROUND_PH),
    'acid',
    PH_FLOOR,
  );
  const dose = sizeDose(test, { ...need, maxPortionChange });
  if (!dose || (dose.times === 1 && phOf(water) >= ROUND_PH)) return dose;
  return { ...dose, aerateToPh: ROUND_PH };
}
