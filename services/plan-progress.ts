import type { DoseStep } from '../types/dose-step';
import type { Plan } from '../types/plan';
import type { PlannedTest } from '../types/records';
import { MINUTE_MS } from './body-log';
import { getRemainingMixingMin } from './dosing/assess/assessment';
import { DAY_MIN, MIXING_MIN, isSlow, needsDayAfter, neverWaits } from './dosing/schedule';

export const isDone = (step: DoseStep): boolean => step.doneAt.length >= step.times;

export const getRemainingSteps = (plan: Plan): DoseStep[] =>
  plan.steps.filter((step) => !isDone(step));

export const isFullChange = (step: DoseStep): boolean =>
  step.chemical === 'freshWater' && step.working?.change === 1;

function getCountdownMin(startedAt: string, durationMin: number, now: Date): number {
  const elapsedMin = Math.max(0, now.getTime() - Date.parse(startedAt)) / MINUTE_MS;
  return Math.max(0, Math.ceil(durationMin - elapsedMin));
}

/** The minutes of `waitMin` that remain, counted from the last tick of `step`. */
export function getRemainingWaitMin(step: DoseStep, now: Date, waitMin = step.waitMin): number {
  const lastTick = step.doneAt.at(-1);
  // Aeration is ticked when it is over.
  if (lastTick === undefined || step.chemical === 'air') return 0;
  return getCountdownMin(lastTick, waitMin, now);
}

function getRequiredGapMin(plan: Plan, previous: DoseStep, step: DoseStep): number {
  if (previous === step) return step.waitMin;
  if (previous.group === step.group) return 0;
  if (needsDayAfter(plan.basis, step, previous)) return DAY_MIN;
  return neverWaits(step) ? Math.min(previous.waitMin, MIXING_MIN) : previous.waitMin;
}

/** A plan, with the test that it belongs to. A first-fill plan has no test. */
export type PlanSource = PlannedTest | { plan: Plan };

/** The minutes until the doses that preceded the test have mixed. */
function getInheritedWaitMin(source: PlanSource, now: Date): number {
  if (!('takenAt' in source)) return 0;
  return getCountdownMin(source.takenAt, getRemainingMixingMin(source.recentDoses), now);
}

function getMinutesUntilDue(source: PlanSource, step: DoseStep, now: Date): number {
  const { plan } = source;
  const waitsMin = plan.steps.map((previous) =>
    getRemainingWaitMin(previous, now, getRequiredGapMin(plan, previous, step)),
  );
  return Math.max(getInheritedWaitMin(source, now), ...waitsMin);
}

/** The earlier slow step that `step` does not wait for, if any. */
export const findBypassedStep = (plan: Plan, step: DoseStep): DoseStep | undefined =>
  neverWaits(step)
    ? plan.steps.find(
        (other) =>
          other.order < step.order && (isSlow(other) || other.startAfterMin > step.startAfterMin),
      )
    : undefined;

const startsWithAeration = ({ aerateToPh, effects }: DoseStep): boolean =>
  aerateToPh !== null &&
  !effects.some(({ reading, from }) => reading === 'pH' && from >= aerateToPh);

export interface NextStep {
  step: DoseStep;
  inMin: number;
}

/** The next step according to the ticks. Sanitizer takes priority while a slow step is running. */
export function getNextStep(source: PlanSource, now: Date): NextStep | null {
  const remaining = getRemainingSteps(source.plan).map((step) => ({
    step,
    inMin: getMinutesUntilDue(source, step, now),
  }));
  const [first] = remaining;
  if (!first) return null;
  const isInProgress = first.step.doneAt.length > 0 || startsWithAeration(first.step);
  const isBlocking = first.inMin > MIXING_MIN || (isSlow(first.step) && isInProgress);
  return (isBlocking && remaining.find(({ step }) => neverWaits(step))) || first;
}

/** Returns a copy of `plan` with `count` portions of step `order` ticked. */
export const setPortionsDone = (plan: Plan, order: number, count: number, now: Date): Plan => ({
  ...plan,
  steps: plan.steps.map((step) => {
    if (step.order !== order) return step;
    const length = Math.min(count, step.times);
    return {
      ...step,
      doneAt: Array.from({ length }, (_, index) => step.doneAt[index] ?? now.toISOString()),
    };
  }),
});

export type TickConcern = { kind: 'early'; remainingMin: number } | { kind: 'lateUntick' };

/** Why setting `step` to `portionsDone` needs confirmation, or null if it needs none. */
export function getTickConcern(
  source: PlanSource,
  step: DoseStep,
  portionsDone: number,
  now: Date,
): TickConcern | null {
  const removedTick = step.doneAt[portionsDone];
  if (removedTick)
    return now.getTime() - Date.parse(removedTick) > MINUTE_MS ? { kind: 'lateUntick' } : null;
  const remainingMin = step.chemical === 'air' ? 0 : getMinutesUntilDue(source, step, now);
  return remainingMin > 0 ? { kind: 'early', remainingMin } : null;
}
