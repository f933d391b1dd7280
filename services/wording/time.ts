import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { MINUTE_MS } from '../body-log';
import { DAY_MIN } from '../dosing/schedule';
import { spellInteger } from './amounts';
import { compactTexts } from './grammar';

type Timestamp = Date | string | number;

export function formatDuration(minutes: number): string {
  if (minutes >= 2 * DAY_MIN) return `${Math.round(minutes / DAY_MIN)} days`;
  const hours = Math.floor(minutes / 60);
  return compactTexts(
    hours > 0 && `${hours} h`,
    (minutes % 60 > 0 || hours === 0) && `${minutes % 60} min`,
  ).join(' ');
}

export const spellDuration = (minutes: number): string =>
  minutes > 60
    ? `${spellInteger(Math.round(minutes / 60))} hours`
    : `${spellInteger(minutes)} minutes`;

export const formatDate = (timestamp: Timestamp): string => format(timestamp, 'MMMM d, yyyy');
export const formatShortDate = (timestamp: Timestamp): string => format(timestamp, 'MMM d');
export const formatDateTime = (timestamp: Timestamp): string =>
  format(timestamp, "MMM d, yyyy 'at' h:mm a");

export function formatAge(timestamp: string, now: Date): string {
  const minutes = Math.floor((now.getTime() - Date.parse(timestamp)) / MINUTE_MS);
  const days = differenceInCalendarDays(now, timestamp);
  if (days > 30 || minutes < -60) return `on ${formatDate(timestamp)}`;
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < DAY_MIN || days === 0) return `${Math.floor(minutes / 60)} h ago`;
  return days === 1 ? 'yesterday' : `${days} days ago`;
}
