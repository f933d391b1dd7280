import type { Plan } from '../../types/plan';
import { getRemainingSteps, type NextStep } from '../plan-progress';
import { compactTexts, formatCount, lowercaseFirst } from './grammar';
import { getStepTitle } from './steps';
import { formatDuration } from './time';

/** The step count and total duration, such as "3 steps, about 1 h 20 min." */
export function summarizePlan({ steps, flags }: Plan): string {
  if (steps.length === 0) return 'Nothing to add now.';
  const totalMin = Math.max(...steps.map((step) => step.startAfterMin + step.times * step.waitMin));
  // Aeration and refilling have no fixed duration, so the total is a lower bound.
  const isLowerBound = steps.some(
    (step) => step.aerateToPh !== null || step.chemical === 'freshWater',
  );
  return compactTexts(
    `${formatCount(steps.length, 'step')}, ${isLowerBound ? 'at least' : 'about'} ${formatDuration(totalMin)}.`,
    flags.includes('retest') && 'Then test again.',
  ).join(' ');
}

export function describeNextStep({ step, inMin }: NextStep, plan: Plan): string {
  const timing = inMin > 0 ? `in ${formatDuration(inMin)}` : 'now';
  return `Next: ${lowercaseFirst(getStepTitle(step, plan.basis))} ${timing}`;
}

export const describeStepOrder = ({ step }: NextStep, plan: Plan): string =>
  step === getRemainingSteps(plan)[0]
    ? 'Go in order.'
    : `Step ${step.order} can’t wait for the slow ones, so do it next. Then go on in order.`;
