import type { Purpose } from '../../../types/dose-step';
import { SAFE_PH } from '../../../types/readings';
import { MOST_PORTIONS, sizeDose, type Need } from '../amounts/size-dose';
import type { Assessment } from '../assess/assessment';
import { add, bisect, doseToReach, phOf, type Water } from '../model/water';
import { acidOf, largestChange } from '../products';
import { hasJets, isWithin } from '../ranges';
import { acidRounds } from './acid-rounds';
import {
  LEAST_USEFUL_PPM,
  balanceGoal,
  isBalanced,
  phIsSettled,
  type BalanceGoal,
} from './balance-goal';
import { PH_FLOOR, type Outcome, type Stage } from './stage';

type PhReagent = 'acid' | 'sodaAsh';

/**
 * One product moves both readings. Where reaching the goal's pH leaves alkalinity above its own
 * goal, this settles for a lower pH, at which both have the same share of their room left.
 */
function evenDose(test: Assessment, goal: BalanceGoal, water: Water, reagent: PhReagent): number {
  const { pH: phRange, alkalinity: alkalinityRange } = test.ranges;
  const { alkalinity } = goal.target;
  const pH = bisect(phRange.min - 0.05, goal.pH, (candidate) => {
    const left = add(water, reagent, doseToReach(water, reagent, candidate)).alkalinity;
    const alkalinityStray = (left - alkalinity) / (alkalinityRange.max - alkalinity);
    return alkalinityStray > (goal.pH - candidate) / (goal.pH - phRange.min);
  });
  return Math.max(0, doseToReach(water, reagent, pH));
}

function landings(test: Assessment, water: Water, reagent: PhReagent): Need['lands'] {
  return [
    (change) => isBalanced(test, add(water, reagent, change), 0.04),
    (change) => isBalanced(test, add(water, reagent, change)),
  ];
}

function acidNeed(test: Assessment, goal: BalanceGoal, water: Water): Need {
  const even = evenDose(test, goal, water, 'acid');
  const fixesBoth = isBalanced(test, add(water, 'acid', even));
  const lowersAlkalinity = fixesBoth && !goal.limit && test.findings.alkalinity?.level === 'high';
  const forAlkalinity = lowersAlkalinity && test.findings.pH?.level !== 'high';
  return {
    product: acidOf(test.body),
    purpose: forAlkalinity ? 'lowerAlkalinity' : 'lowerPh',
    treats: forAlkalinity ? ['alkalinity', 'pH'] : lowersAlkalinity ? ['pH', 'alkalinity'] : ['pH'],
    change: fixesBoth ? even : doseToReach(water, 'acid', goal.pH),
    maxChange: doseToReach(water, 'acid', PH_FLOOR),
    lands: landings(test, water, 'acid'),
  };
}

/** Aeration takes days without jets: too long to leave water that eats its heater. */
const needsRescue = (test: Assessment): boolean =>
  !hasJets(test.body) && (test.readings.pH ?? Infinity) < SAFE_PH.min;

/**
 * Soda ash toward pH 7.0, though alkalinity leaves its range. Beyond the first portion it stops
 * at the alkalinity that two further plans of acid can take back.
 */
function rescueDose(test: Assessment, water: Water): number {
  const removable = 2 * MOST_PORTIONS * largestChange(acidOf(test.body)) * 0.9;
  const room = test.ranges.alkalinity.max + removable - water.alkalinity;
  return Math.min(doseToReach(water, 'sodaAsh', 7), Math.max(room, largestChange('sodaAsh')));
}

/** As much soda ash as keeps alkalinity in range. */
function sodaAshInRange(test: Assessment, goal: BalanceGoal, water: Water): number {
  const even = evenDose(test, goal, water, 'sodaAsh');
  if (isBalanced(test, add(water, 'sodaAsh', even))) return even;
  const partial = Math.min(even, goal.clear.alkalinity.max - water.alkalinity);
  return partial >= LEAST_USEFUL_PPM ? partial : 0;
}

function sodaAshNeed(test: Assessment, goal: BalanceGoal, water: Water): Need {
  const rescue = needsRescue(test) ? rescueDose(test, water) : 0;
  const change = Math.max(sodaAshInRange(test, goal, water), rescue);
  const room = test.ranges.alkalinity.max - water.alkalinity;
  const ceiling = change > room ? Infinity : room;
  return {
    product: 'sodaAsh',
    purpose: 'raisePh',
    treats: ['pH'],
    change,
    // Acid water often has far less alkalinity than a blank assumes, and would shoot past pH 9.
    maxChange: test.findings.alkalinity ? ceiling : largestChange('sodaAsh'),
    lands: landings(test, water, 'sodaAsh'),
  };
}

function choose(test: Assessment, goal: BalanceGoal, water: Water, maxTimes: number): Outcome {
  const { findings, ranges } = test;
  const pH = phOf(water);
  const sized = (need: Need): Outcome => ({
    dose: sizeDose(test, { ...need, maxTimes, estimate: !findings.alkalinity }),
  });

  if (needsRescue(test) && pH < goal.clear.pH.min) {
    return { ...sized(sodaAshNeed(test, goal, water)), holds: { alkalinity: 'afterPhRises' } };
  }
  if (findings.alkalinity?.level === 'high') {
    if (goal.limit && isWithin(pH, ranges.pH)) return {};
    if (!goal.limit) {
      const need = acidNeed(test, goal, water);
      const isEnough = need.treats.includes('alkalinity');
      return isEnough ? sized(need) : { dose: acidRounds(test, goal, water, maxTimes) };
    }
  }
  if (phIsSettled(test, goal, water)) return {};
  if (pH < goal.pH) return sized(sodaAshNeed(test, goal, water));
  return { ...sized(acidNeed(test, goal, water)), holds: { pH: 'phFloor' } };
}

export const PH_PURPOSES: Purpose[] = ['lowerPh', 'lowerAlkalinity', 'raisePh'];

/** Acid or soda ash, never both. */
export const adjustPh: Stage = (test, treatment) => {
  const goal = balanceGoal(test, treatment);
  if (!goal) return {};
  if (test.phDoubt) return { holds: { pH: test.phDoubt, alkalinity: test.phDoubt } };

  const started = treatment.steps.filter((step) => PH_PURPOSES.includes(step.purpose));
  const poured = started.reduce((sum, step) => sum + step.times, 0);
  // A shock makes the pH pad read false, so there is no way to check a second portion.
  const maxTimes = (goal.limit === 'afterShock' ? 1 : MOST_PORTIONS) - poured;
  const { dose, holds }: Outcome = started.some((step) => step.aerateToPh !== null)
    ? { dose: acidRounds(test, goal, treatment.water, maxTimes) }
    : choose(test, goal, treatment.water, maxTimes);
  return {
    dose,
    holds: goal.limit ? { pH: goal.limit, alkalinity: goal.limit } : holds,
    notes: goal.aimsLow && !goal.limit ? [{ code: 'aimedLow' }] : [],
  };
};
