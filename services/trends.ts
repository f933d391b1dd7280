import { MAX_TREND_TESTS, TREND_WEEKS } from '../types/advice';
import type { Basis, Finding, IdealRange } from '../types/plan';
import type { RangedReading } from '../types/readings';
import type { BodyLog, PlannedTest } from '../types/records';
import { DAY_MS, isSaved } from './body-log';
import { countedReadings, idealRanges } from './dosing/ranges';

export const TREND_SPAN_MS = TREND_WEEKS * 7 * DAY_MS;

export interface Series {
  reading: RangedReading;
  range: IdealRange;
  points: { atMs: number; finding: Finding }[];
}

/** The saved tests of the last eight weeks, oldest first. */
export const getTrendTests = (log: BodyLog, now: Date): PlannedTest[] =>
  log.tests
    .filter(isSaved)
    .filter((test) => now.getTime() - Date.parse(test.takenAt) <= TREND_SPAN_MS)
    .reverse();

/** Samples at most `MAX_TREND_TESTS` evenly spaced tests, always including the newest. */
export function downsampleTests(tests: PlannedTest[]): PlannedTest[] {
  const stride = Math.ceil(tests.length / MAX_TREND_TESTS);
  return tests.filter((_, index) => (tests.length - 1 - index) % stride === 0);
}

export function buildSeries(body: Basis, tests: PlannedTest[]): Series[] {
  const ranges = idealRanges(body);
  return countedReadings(body)
    .map((reading) => ({
      reading,
      range: ranges[reading],
      points: tests.flatMap(({ takenAt, plan }) =>
        plan.findings
          .filter((finding) => finding.reading === reading)
          .map((finding) => ({ atMs: Date.parse(takenAt), finding })),
      ),
    }))
    .filter(({ points }) => points.length > 0);
}
