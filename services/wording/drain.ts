import type { BodyType, WaterBody } from '../../types/body';
import {
  MAX_POOL_HARDNESS_PPM,
  getIntervalDays,
  getIntervalLimits,
  type DrainSchedule,
} from '../drain-schedule';
import { formatCount } from './grammar';
import { formatLevel } from './numbers';
import { formatDate } from './time';

export function describeDrainSchedule(schedule: DrainSchedule): { title: string; detail: string } {
  switch (schedule.kind) {
    case 'asNeeded':
      return { title: 'Drain as needed', detail: 'A test will say when to replace some water' };
    case 'partialChange':
      return {
        title: 'Partial water change due',
        detail: `Hardness is ${formatLevel('hardness', schedule.hardness)}, above ${MAX_POOL_HARDNESS_PPM}`,
      };
    case 'neverLogged':
      return { title: 'Log your last drain', detail: 'That sets the next due date' };
    case 'due': {
      const { daysLeft, dueOn } = schedule;
      const days = formatCount(Math.abs(daysLeft), 'day');
      const title =
        daysLeft > 0
          ? `Drain in ${days}`
          : daysLeft < 0
            ? `Drain is ${days} overdue`
            : 'Drain today';
      return { title, detail: `Due ${formatDate(dueOn)}` };
    }
  }
}

export function describeInterval(body: WaterBody): string {
  const { min, max } = getIntervalLimits(body);
  return `Water lasts a day for every three US gallons, shared among each day’s bathers. Kept between ${min} and ${max} days, that is every ${getIntervalDays(body)} days for you.`;
}

export const describeReminder = ({ name }: WaterBody): { title: string; text: string } => ({
  title: `Time to drain ${name}`,
  text: 'The water is due for a change today.',
});

export const FULL_REFILL_ONLY_TEXT =
  'Log only a complete refill. If you replaced just part of the water, take a new test instead.';

const DISCHARGE_TIP =
  'Let the sanitizer fall to zero first, and send the water to a sewer, not a storm drain.';
const SPA_TIPS = [
  'Run a pipe purge product through the jets the day before.',
  DISCHARGE_TIP,
  'Switch the power off at the breaker. A heater that runs dry burns out.',
  'Wipe the shell and clean the filter while it is empty.',
  'Refill through the filter well, to keep air out of the pump.',
];

export const DRAIN_TIPS: Record<BodyType, string[]> = {
  hotTub: SPA_TIPS,
  swimSpa: [...SPA_TIPS, 'Use a submersible pump, and don’t leave it empty in hot sun or frost.'],
  pool: [
    'Never drain a pool fully by yourself. That can ruin a liner, or let groundwater float the shell out of the ground.',
    'Replace a third at most, refill, and test again.',
    'Switch the pump and heater off before the water falls below the skimmer.',
    'Don’t drain after heavy rain, and ask your town where pool water may go.',
  ],
  coldPlunge: [
    'Unplug the chiller and pump first.',
    DISCHARGE_TIP,
    'Wipe the tub, flush the hoses and rinse or replace the filter.',
    'Refill above the inlet before you plug it back in.',
  ],
};
