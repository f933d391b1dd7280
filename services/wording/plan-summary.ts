import type { Plan } from '../../types/plan';
import { hasTicks } from '../body-log';
import { findBypassedStep, getRemainingSteps, type NextStep } from '../plan-progress';
import { compactTexts, formatCount, lowercaseFirst } from './grammar';
import { getStepTitle } from './steps';
import { formatDuration } from './time';

function describeDuration({ steps }: Plan): string {
  const totalMin = Math.max(...steps.map((step) => step.startAfterMin + step.times * step.waitMin));
  const duration = formatDuration(totalMin);
  if (steps.some((step) => step.chemical === 'freshWater'))
    return `about ${duration} plus the time to drain and refill`;
  // Aeration has no fixed duration, so the total is a lower bound.
  return `${steps.some((step) => step.aerateToPh !== null) ? 'at least' : 'about'} ${duration}`;
}

/** The size of a plan that is not started, such as "3 steps, about 1 h 20 min.", or its progress. */
export function summarizePlan(plan: Plan): string {
  const { steps, flags } = plan;
  const remainingCount = getRemainingSteps(plan).length;
  if (steps.length === 0) return 'Nothing to add now.';
  if (remainingCount === 0)
    return 'All steps are done. Test again after the last wait to see the result.';
  const isStarted = hasTicks({ plan });
  return compactTexts(
    `${formatCount(remainingCount, 'step')}${isStarted ? ' left' : `, ${describeDuration(plan)}`}.`,
    flags.includes('retest') && 'Then test again.',
  ).join(' ');
}

export function describeNextStep({ step, inMin }: NextStep, plan: Plan): string {
  const timing = inMin > 0 ? `in ${formatDuration(inMin)}` : 'now';
  return `Next: ${lowercaseFirst(getStepTitle(step, plan.basis))} ${timing}`;
}

export function describeStepOrder(next: NextStep, plan: Plan): string {
  const [first, ...later] = getRemainingSteps(plan);
  if (next.step !== first)
    return `Step ${next.step.order} can’t wait for the slow ones, so do it next. Then go on in order.`;
  const priorityStep = later.find((step) => findBypassedStep(plan, step));
  return priorityStep
    ? `Go in order, except that step ${priorityStep.order} goes in early.`
    : 'Go in order.';
}
