import type { AdviceRequest, SharedTest, TrendsRequest } from '../types/advice';
import { NORMAL_CONDITION, type Condition } from '../types/condition';
import type { Finding, Soak, Status } from '../types/plan';
import { RANGED_READINGS, type RangedReading } from '../types/readings';

const DAY_MS = 24 * 60 * 60_000;

interface ReadingChange {
  reading: RangedReading;
  from: number;
  to: number;
  outcome: 'improved' | 'worsened' | 'unchanged' | 'stillInRange';
}

interface ReadingDrift {
  reading: RangedReading;
  testCount: number;
  lowCount: number;
  highCount: number;
  /** The least-squares slope. Null if the readings span less than a day. */
  changePerWeek: number | null;
}

interface TestSummary extends Pick<SharedTest, 'findings' | 'flags'> {
  status: Status;
  canGetIn: Soak;
  symptoms: string[];
  stepsDone: string[];
  stepsPartlyDone: string[];
  stepsNotDone: string[];
}

export interface AdviceFacts {
  body: AdviceRequest['body'];
  current: TestSummary;
  previous: (TestSummary & { daysAgo: number }) | null;
  changes: ReadingChange[];
  clearedSymptoms: string[];
  drift: ReadingDrift[];
}

export interface TrendFacts {
  body: TrendsRequest['body'];
  testCount: number;
  spanDays: number;
  latest: TestSummary;
  statusCounts: Record<string, number>;
  symptomCounts: Record<string, number>;
  stepsDoneCounts: Record<string, number>;
  drift: ReadingDrift[];
}

const roundToHundredths = (value: number): number => Number(value.toFixed(2));
const getTimeInDays = ({ takenAt }: SharedTest): number => Date.parse(takenAt) / DAY_MS;
const getMean = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;
const getSpan = (values: number[]): number => Math.max(...values) - Math.min(...values);

function countOccurrences(values: string[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}

function summarizeTest({
  status,
  soak,
  flags,
  findings,
  condition,
  steps,
}: SharedTest): TestSummary {
  const listSteps = (matches: (step: SharedTest['steps'][number]) => boolean): string[] =>
    steps.filter(matches).map(({ purpose }) => purpose);
  return {
    status,
    canGetIn: soak,
    flags,
    findings,
    symptoms: Object.entries(condition)
      .filter(([area, choice]) => choice !== NORMAL_CONDITION[area as keyof Condition])
      .map(([area, choice]) => `${area}: ${choice}`),
    stepsDone: listSteps(({ times, timesDone }) => timesDone >= times),
    stepsPartlyDone: listSteps(({ times, timesDone }) => timesDone > 0 && timesDone < times),
    stepsNotDone: listSteps(({ timesDone }) => timesDone === 0),
  };
}

const isOutOfRange = ({ level }: Finding): boolean => level === 'low' || level === 'high';

function getDistanceFromRange({ value, range, offScale }: Finding): number {
  return offScale ? Infinity : roundToHundredths(Math.max(0, range.min - value, value - range.max));
}

function getOutcome(before: Finding, after: Finding): ReadingChange['outcome'] {
  if (!isOutOfRange(after)) return isOutOfRange(before) ? 'improved' : 'stillInRange';
  if (!isOutOfRange(before)) return 'worsened';
  if (getDistanceFromRange(after) === getDistanceFromRange(before)) return 'unchanged';
  return getDistanceFromRange(after) < getDistanceFromRange(before) ? 'improved' : 'worsened';
}

const listChanges = (previous: SharedTest, test: SharedTest): ReadingChange[] =>
  test.findings.flatMap((after) =>
    previous.findings
      .filter(({ reading }) => reading === after.reading)
      .map((before) => ({
        reading: after.reading,
        from: before.value,
        to: after.value,
        outcome: getOutcome(before, after),
      })),
  );

function getWeeklySlope(points: { day: number; value: number }[]): number | null {
  const days = points.map(({ day }) => day);
  if (getSpan(days) < 1) return null;
  const meanDay = getMean(days);
  const covariance = getMean(points.map(({ day, value }) => (day - meanDay) * value));
  const variance = getMean(days.map((day) => (day - meanDay) ** 2));
  return roundToHundredths((7 * covariance) / variance);
}

const listDrift = (tests: SharedTest[]): ReadingDrift[] =>
  RANGED_READINGS.flatMap((reading) => {
    const points = tests.flatMap((test) =>
      test.findings
        .filter((finding) => finding.reading === reading)
        .map((finding) => ({ ...finding, day: getTimeInDays(test) })),
    );
    if (points.length === 0) return [];
    const { low = 0, high = 0 } = countOccurrences(points.map(({ level }) => level));
    return {
      reading,
      testCount: points.length,
      lowCount: low,
      highCount: high,
      changePerWeek: getWeeklySlope(points),
    };
  });

export function computeAdviceFacts({ body, test, previous }: AdviceRequest): AdviceFacts {
  const current = summarizeTest(test);
  if (!previous)
    return { body, current, previous: null, changes: [], clearedSymptoms: [], drift: [] };
  const previousSummary = summarizeTest(previous);
  return {
    body,
    current,
    previous: {
      ...previousSummary,
      daysAgo: roundToHundredths(getTimeInDays(test) - getTimeInDays(previous)),
    },
    changes: listChanges(previous, test),
    clearedSymptoms: previousSummary.symptoms.filter(
      (symptom) => !current.symptoms.includes(symptom),
    ),
    drift: listDrift([previous, test]),
  };
}

export function computeTrendFacts({ body, tests }: TrendsRequest): TrendFacts {
  const summaries = tests.map(summarizeTest);
  const latest = tests.reduce((a, b) => (getTimeInDays(b) >= getTimeInDays(a) ? b : a));
  return {
    body,
    testCount: tests.length,
    spanDays: Math.round(getSpan(tests.map(getTimeInDays))),
    latest: summarizeTest(latest),
    statusCounts: countOccurrences(summaries.map(({ status }) => status)),
    symptomCounts: countOccurrences(summaries.flatMap(({ symptoms }) => symptoms)),
    stepsDoneCounts: countOccurrences(summaries.flatMap(({ stepsDone }) => stepsDone)),
    drift: listDrift(tests),
  };
}
