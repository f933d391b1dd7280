import { phOf } from '../model/water';
import { PLAIN_DOSE } from '../treatment';
import { balanceGoal } from './balance-goal';
import type { Stage } from './stage';

/** Air raises pH and leaves alkalinity alone, so it finishes what soda ash or acid cannot. */
export const restorePh: Stage = (test, treatment) => {
  const goal = balanceGoal(test, treatment);
  if (!goal || test.phDoubt || goal.limit === 'afterShock') return {};

  const followsRounds = treatment.steps.some((step) => step.aerateToPh !== null);
  if (phOf(treatment.water) >= (followsRounds ? goal.finalPh - 0.05 : goal.clear.pH.min)) return {};

  const aerateToPh = Math.round(goal.finalPh * 10) / 10;
  return {
    dose: { ...PLAIN_DOSE, chemical: 'air', purpose: 'aerate', treats: ['pH'], aerateToPh },
  };
};
