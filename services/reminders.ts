import { setHours } from 'date-fns/setHours';
import type { WaterBody } from '../types/body';
import type { BodyLog } from '../types/records';
import type { Reminder } from '../types/services';
import { getDrainSchedule } from './drain-schedule';
import { describeReminder } from './wording/drain';

const REMINDER_HOUR = 9;

/** The iOS limit on pending local notifications. */
const MAX_REMINDERS = 64;

export const getReminderId = (bodyId: string): string => `drain-${bodyId}`;

/** One reminder for each body with a due date after `now`, sorted by date. */
export function getUpcomingReminders(
  entries: { body: WaterBody; log: BodyLog }[],
  now: Date,
): Reminder[] {
  return entries
    .flatMap(({ body, log }): Reminder[] => {
      const schedule = getDrainSchedule(body, log, now);
      if (schedule.kind !== 'due') return [];
      const at = setHours(schedule.dueOn, REMINDER_HOUR);
      return at > now
        ? [{ id: getReminderId(body.id), bodyId: body.id, at, ...describeReminder(body) }]
        : [];
    })
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MAX_REMINDERS);
}
