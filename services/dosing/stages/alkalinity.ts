import { sizeDose } from '../amounts/size-dose';
import type { Assessment } from '../assess/assessment';
import { add, doseToReach, phOf, type Water } from '../model/water';
import { largestChange } from '../products';
import { isWithin } from '../ranges';
import { LEAST_USEFUL_PPM, balanceGoal, phIsSettled, type BalanceGoal } from './balance-goal';
import type { Stage } from './stage';

/** The bicarbonate that lets the pH step after it land both readings on the goal. */
function bicarbonateFor(test: Assessment, goal: BalanceGoal, water: Water): number {
  const isLow = test.findings.alkalinity?.level === 'low';
  const missing = goal.target.alkalinity - water.alkalinity;
  if (test.phDoubt) return isLow ? missing : 0;
  if (isLow && phIsSettled(test, goal, add(water, 'bicarbonate', missing))) return missing;

  // Acid adds no carbon and soda ash half as much as bicarbonate, which fixes the split.
  const carbon = goal.target.carbon - water.carbon;
  const joint = carbon >= missing ? carbon : 2 * carbon - missing;
  if (isLow && goal.limit) return Math.max(joint, missing - largestChange('sodaAsh'));
  if (joint < LEAST_USEFUL_PPM) return 0;

  const reagent = phOf(water) > goal.pH ? 'acid' : 'sodaAsh';
  const { alkalinity } = add(water, reagent, doseToReach(water, reagent, goal.pH));
  return isLow || alkalinity < goal.clear.alkalinity.min ? joint : 0;
}

export const raiseAlkalinity: Stage = (test, treatment) => {
  const goal = balanceGoal(test, treatment);
  const finding = test.findings.alkalinity;
  if (!goal || !finding || finding.level === 'high') return {};
  // Beside a water change, bicarbonate is only the cure for a dangerous pH that cannot be dosed.
  if (treatment.freshShare > 0 && test.phDoubt !== 'phUnsteady') return {};

  const { water } = treatment;
  const dose = sizeDose(test, {
    product: 'sodiumBicarbonate',
    purpose: 'raiseAlkalinity',
    treats: ['alkalinity'],
    change: bicarbonateFor(test, goal, water),
    lands: [(change) => isWithin(water.alkalinity + change, goal.clear.alkalinity)],
  });
  return { dose };
};
