import type { DoseStep } from '../types/dose-step';
import type { RecentDose } from '../types/plan';
import type { BodyLog, PlannedTest, WaterTest } from '../types/records';
import { LINGERS_HOURS } from './dosing/assess/assessment';
import { MIXING_MIN } from './dosing/schedule';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The longest time for which a dose affects later plans. */
export const DOSE_LOOKBACK_MS = Math.max(...Object.values(LINGERS_HOURS)) * HOUR_MS;

export const EMPTY_LOG: BodyLog = { tests: [], hasOlderTests: false, lastDrain: null };

export const isPlanned = (test: WaterTest): test is PlannedTest => test.plan !== null;

export const isSaved = (test: WaterTest): test is PlannedTest =>
  test.state === 'saved' && isPlanned(test);

export const findLatestSaved = (log: BodyLog): PlannedTest | undefined => log.tests.find(isSaved);

export const findDraft = (log: BodyLog): WaterTest | undefined =>
  log.tests.find((test) => test.state === 'draft');

export const hasTicks = ({ plan }: Pick<WaterTest, 'plan'>): boolean =>
  plan?.steps.some((step) => step.doneAt.length > 0) ?? false;

export interface DoseEvent {
  /** The test or drain whose plan holds the step. */
  recordId: string;
  step: DoseStep;
  forAlgae: boolean;
  atMs: number;
}

/** Every portion ticked since the last drain, regardless of its test's `state`. */
export function listDoseEvents({ tests, lastDrain }: BodyLog): DoseEvent[] {
  const drainedMs = lastDrain ? Date.parse(lastDrain.at) : -Infinity;
  const records = lastDrain ? [...tests, { id: lastDrain.id, plan: lastDrain.firstFill }] : tests;
  return records
    .flatMap(({ id, plan }) =>
      (plan?.steps ?? []).flatMap((step) =>
        step.doneAt.map((at) => ({
          recordId: id,
          step,
          forAlgae: step.purpose === 'shock' && Boolean(plan?.flags.includes('algae')),
          atMs: Date.parse(at),
        })),
      ),
    )
    .filter(({ atMs }) => atMs >= drainedMs);
}

export const getRecentDoses = (log: BodyLog, testedMs: number): RecentDose[] =>
  listDoseEvents(log)
    .filter(({ atMs }) => testedMs - atMs <= DOSE_LOOKBACK_MS)
    .map(({ step, forAlgae, atMs }) => ({
      chemical: step.chemical,
      hoursAgo: Math.max(0, testedMs - atMs) / HOUR_MS,
      shock: step.purpose === 'shock',
      forAlgae,
      mixingMin: step.chemical === 'air' ? 0 : Math.min(step.waitMin, MIXING_MIN),
    }));
