import type { Database } from '../database/database';
import { EMPTY_LOG, isSaved, findLatestSaved } from '../services/body-log';
import { HARDNESS_LOOKBACK_MS } from '../services/drain-schedule';
import { TREND_SPAN_MS } from '../services/trends';
import type { BodyLog, WaterTest } from '../types/records';
import type { Core } from './core';
import { getLog } from './state';

/** Returns true if no test older than `test` is needed. */
type StopCondition = (test: WaterTest) => boolean;

export const matchSavedBefore =
  (momentMs: number): StopCondition =>
  (test) =>
    isSaved(test) && Date.parse(test.takenAt) < momentMs;

async function readOlderTests(
  database: Database,
  bodyId: string,
  log: BodyLog,
  shouldStop: StopCondition,
): Promise<Omit<BodyLog, 'lastDrain'>> {
  const tests: WaterTest[] = [];
  for await (const test of database.tests.iterateNewestFirst(bodyId, log.tests.at(-1)?.id)) {
    tests.push(test);
    if (shouldStop(test)) return { tests, hasOlderTests: true };
  }
  return { tests, hasOlderTests: false };
}

export const readLastDrain = async (
  database: Database,
  bodyId: string,
): Promise<BodyLog['lastDrain']> =>
  (await database.drains.iterateNewestFirst(bodyId).next()).value ?? null;

/** Reads the minimum for a dashboard: tests back to the latest saved one, and the last drain. */
export async function readLog(database: Database, bodyId: string): Promise<BodyLog> {
  const [newest, lastDrain] = await Promise.all([
    readOlderTests(database, bodyId, EMPTY_LOG, isSaved),
    readLastDrain(database, bodyId),
  ]);
  return { ...newest, lastDrain };
}

/** Loads older tests until one satisfies `shouldStop`. Call it from a queued task. */
export async function extendLog(
  core: Core,
  bodyId: string,
  shouldStop: StopCondition,
): Promise<void> {
  const log = getLog(core.store.getState(), bodyId);
  if (!log.hasOlderTests || log.tests.some(shouldStop)) return;
  const older = await readOlderTests(core.database, bodyId, log, shouldStop);
  core.updateLog(bodyId, ({ tests }) => ({ ...older, tests: [...tests, ...older.tests] }));
}

/** Each method resolves to false if a directory listing failed. */
export interface HistoryActions {
  loadSavedTests(bodyId: string, count: number): Promise<boolean>;
  loadTest(bodyId: string, testId: string): Promise<boolean>;
  loadTrend(bodyId: string): Promise<boolean>;
  loadLatestHardness(bodyId: string): Promise<boolean>;
}

export function createHistoryActions(core: Core): HistoryActions {
  const loadUntil = (bodyId: string, shouldStop: StopCondition): Promise<boolean> =>
    core
      .enqueue(() => extendLog(core, bodyId, shouldStop))
      .then(
        () => true,
        () => false,
      );

  return {
    loadSavedTests(bodyId, count) {
      let savedCount = 0;
      return loadUntil(bodyId, (test) => isSaved(test) && ++savedCount >= count);
    },
    loadTest: (bodyId, testId) => loadUntil(bodyId, (test) => test.id <= testId),
    loadTrend: (bodyId) => loadUntil(bodyId, matchSavedBefore(Date.now() - TREND_SPAN_MS)),
    loadLatestHardness(bodyId) {
      const latest = findLatestSaved(getLog(core.store.getState(), bodyId));
      const isTooOld = matchSavedBefore(
        latest ? Date.parse(latest.takenAt) - HARDNESS_LOOKBACK_MS : 0,
      );
      return loadUntil(
        bodyId,
        (test) => isTooOld(test) || (isSaved(test) && test.readings.hardness !== null),
      );
    },
  };
}
