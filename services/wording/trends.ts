import { isWithin } from '../dosing/ranges';
import type { Series } from '../trends';
import { formatCount } from './grammar';
import { appendUnit, formatFinding, formatValue } from './numbers';
import { formatShortDate } from './time';

/** The text alternative of a chart. */
export function describeSeries({ reading, range, points }: Series): string {
  const describePoint = ({ finding, atMs }: Series['points'][number]): string =>
    `${appendUnit(reading, formatFinding(finding).toLowerCase())} on ${formatShortDate(atMs)}`;
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return 'No readings.';
  if (first === last) return `One reading: ${describePoint(first)}.`;

  const values = points.map(({ finding }) => finding.value);
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const inRangeCount = values.filter((value) => isWithin(value, range)).length;
  return [
    `From ${describePoint(first)} to ${describePoint(last)}.`,
    `Lowest ${formatValue(reading, lowest)}, highest ${formatValue(reading, highest)}.`,
    `In range in ${inRangeCount} of ${formatCount(points.length, 'test')}.`,
  ].join(' ');
}
