import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import type { BodySpec } from '../types/body';
import type { Range } from '../types/readings';
import type { BodyLog, DrainEvent } from '../types/records';
import { DAY_MS, MINUTE_MS, isSaved } from './body-log';

export const MAX_POOL_HARDNESS_PPM = 600;

export type DrainSchedule =
  | { kind: 'asNeeded' }
  | { kind: 'partialChange'; hardness: number }
  | { kind: 'neverLogged' }
  | { kind: 'due'; dueOn: Date; daysLeft: number };

type BatherLoad = Pick<BodySpec, 'type' | 'volumeLitres' | 'bathers' | 'usesPerWeek'>;

export const getIntervalLimits = ({ type }: BatherLoad): Range =>
  type === 'coldPlunge' ? { min: 7, max: 30 } : { min: 30, max: 120 };

/** A third of the US gallons, over the bathers in an average day. */
export function getIntervalDays(body: BatherLoad): number {
  const { min, max } = getIntervalLimits(body);
  const days = body.volumeLitres / 3.785 / 3 / ((body.bathers * body.usesPerWeek) / 7);
  return Math.min(max, Math.max(min, Math.round(days)));
}

/** Many strips have no hardness pad, so a reading this much older than the latest test still counts. */
export const HARDNESS_LOOKBACK_MS = 90 * DAY_MS;

/** The newest hardness reading of the water that is in the body now. */
function findLatestHardness({ tests, lastDrain }: BodyLog): number | null {
  const [latest, ...earlier] = tests.filter(isSaved);
  if (!latest) return null;
  const drainedMs = lastDrain ? Date.parse(lastDrain.at) : 0;
  const sinceMs = Math.max(drainedMs, Date.parse(latest.takenAt) - HARDNESS_LOOKBACK_MS);
  const test = [latest, ...earlier].find(({ readings }) => readings.hardness !== null);
  return test && Date.parse(test.takenAt) >= sinceMs ? test.readings.hardness : null;
}

/** The time to record for a drain `daysAgo` calendar days before `now`. Past days use noon. */
export const getDrainTime = (daysAgo: number, now: Date): Date =>
  daysAgo === 0 ? now : setHours(startOfDay(addDays(now, -daysAgo)), 12);

/** A second drain within this interval is a repeated request, not another refill. */
const REPEAT_WINDOW_MS = 10 * MINUTE_MS;

export const isJustLogged = (drain: DrainEvent | null, at: Date): boolean =>
  drain !== null && Math.abs(at.getTime() - Date.parse(drain.at)) < REPEAT_WINDOW_MS;

export const isDrainDue = (schedule: DrainSchedule): boolean =>
  schedule.kind === 'partialChange' || (schedule.kind === 'due' && schedule.daysLeft <= 0);

export function getDrainSchedule(body: BatherLoad, log: BodyLog, now: Date): DrainSchedule {
  if (body.type === 'pool') {
    const hardness = findLatestHardness(log) ?? 0;
    return hardness > MAX_POOL_HARDNESS_PPM
      ? { kind: 'partialChange', hardness }
      : { kind: 'asNeeded' };
  }
  if (!log.lastDrain) return { kind: 'neverLogged' };
  const dueOn = startOfDay(addDays(log.lastDrain.at, getIntervalDays(body)));
  return { kind: 'due', dueOn, daysLeft: differenceInCalendarDays(dueOn, now) };
}
