import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { BodySpec } from '../types/body';
import { NORMAL_CONDITION } from '../types/condition';
import type { DoseStep, UnitSystem } from '../types/dose-step';
import type { Plan } from '../types/plan';
import { BLANK_READINGS } from '../types/readings';
import type { BodyLog } from '../types/records';
import { DAY_MS, hasTicks, isSaved } from './body-log';
import { planTreatment } from './dosing/plan-treatment';
import { neverWaits } from './dosing/schedule';
import { isDone, isFullChange } from './plan-progress';
import { matchesBody } from './test-validity';

export function planFirstFill(
  body: BodySpec,
  units: UnitSystem,
  previousSteps: DoseStep[],
): Plan | null {
  const blank = { readings: BLANK_READINGS, condition: NORMAL_CONDITION, recentDoses: [] };
  const plan = planTreatment({ ...blank, body, units, firstFill: true, previousSteps });
  return 'refused' in plan ? null : plan;
}

/** An owner may follow a plan's full water change and its sanitizer, and only then log the drain. */
function findCompletedSanitizerSteps(log: BodyLog, drainedMs: number): DoseStep[] {
  const steps = log.tests.find(hasTicks)?.plan?.steps ?? [];
  const changedAt = steps.find(isFullChange)?.doneAt[0];
  const isSameFill = changedAt !== undefined && drainedMs - Date.parse(changedAt) < DAY_MS;
  return isSameFill ? steps.filter((step) => neverWaits(step) && isDone(step)) : [];
}

/** The first-fill plan, or null once the water is tested or the fill baseline is out of date. */
export function getOpenFirstFill(
  body: BodySpec,
  log: BodyLog,
  units: UnitSystem,
  now: Date,
): Plan | null {
  const drain = log.lastDrain;
  if (!drain) return null;
  const drainedMs = Date.parse(drain.at);
  const wasTested = log.tests.some(
    (test) => Date.parse(test.takenAt) >= drainedMs && (isSaved(test) || hasTicks(test)),
  );
  if (wasTested) return null;
  if (drain.firstFill) return matchesBody(drain.firstFill, body) ? drain.firstFill : null;
  if (differenceInCalendarDays(now, drainedMs) > 1) return null;
  return planFirstFill(body, units, findCompletedSanitizerSteps(log, drainedMs));
}
