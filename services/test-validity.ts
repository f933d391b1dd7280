import type { Basis, Plan } from '../types/plan';
import { RANGED_READINGS } from '../types/readings';
import type { BodyLog, PlannedTest } from '../types/records';
import { DAY_MS, HOUR_MS, findLatestSaved, hasTicks, listDoseEvents } from './body-log';
import { basisOf } from './dosing/plan-treatment';
import { isDone } from './plan-progress';

/** Whether a test still describes the water, and if not, the cause. */
export type Validity =
  'current' | 'aged' | 'dosedSince' | 'bodyChanged' | 'drainedSince' | 'superseded';

const serializeBasis = (basis: Basis): string =>
  JSON.stringify({ ...basisOf(basis), ranges: RANGED_READINGS.map((name) => basis.ranges[name]) });

export const matchesBody = (plan: Plan, body: Basis): boolean =>
  serializeBasis(plan.basis) === serializeBasis(body);

export function getValidity(test: PlannedTest, body: Basis, log: BodyLog, now: Date): Validity {
  const takenMs = Date.parse(test.takenAt);
  if (test.state !== 'draft' && findLatestSaved(log)?.id !== test.id) return 'superseded';
  if (log.lastDrain && Date.parse(log.lastDrain.at) > takenMs) return 'drainedSince';
  if (!matchesBody(test.plan, body)) return 'bodyChanged';
  if (listDoseEvents(log).some((dose) => dose.recordId !== test.id && dose.atMs > takenMs))
    return 'dosedSince';
  // A `takenAt` over an hour in the future implies a wrong clock, so the age is unknown.
  const ageMs = now.getTime() - takenMs;
  return ageMs > DAY_MS || ageMs < -HOUR_MS ? 'aged' : 'current';
}

/** A plan can run for days, so age alone does not close it. */
export const isOpen = (validity: Validity): boolean =>
  validity === 'current' || validity === 'aged';

/** A plan with no tick for this long counts as abandoned. */
const ABANDONED_PLAN_TIMEOUT_MS = 2 * DAY_MS;

/** Whether the app should prompt for the steps. An aged plan needs a recent tick. */
export function isActionable({ plan }: PlannedTest, validity: Validity, now: Date): boolean {
  if (validity !== 'aged') return validity === 'current';
  const ticks = plan.steps.flatMap(({ doneAt }) => doneAt);
  return ticks.some((at) => now.getTime() - Date.parse(at) < ABANDONED_PLAN_TIMEOUT_MS);
}

/** Whether the plan is actionable, started and unfinished. */
export const isRunning = (test: PlannedTest, validity: Validity, now: Date): boolean =>
  isActionable(test, validity, now) && hasTicks(test) && !test.plan.steps.every(isDone);
