import { DOSE_LOOKBACK_MS, isPlanned, isSaved, listDoseEvents } from '../services/body-log';
import { planTreatment } from '../services/dosing/plan-treatment';
import { setPortionsDone } from '../services/plan-progress';
import { isOpen, getValidity } from '../services/test-validity';
import type { WaterBody } from '../types/body';
import type { Plan } from '../types/plan';
import type { ProductChoice } from '../types/products';
import type { BodyLog, PlannedTest, WaterTest } from '../types/records';
import { saveProductChoice } from './body-actions';
import type { Core } from './core';
import { extendLog } from './history-loading';
import { findBody, getLog } from './state';

export type TestKey = Pick<WaterTest, 'id' | 'bodyId'>;

export interface TestActions {
  finishTest(key: TestKey, state: 'saved' | 'discarded'): Promise<boolean>;
  deleteTest(key: TestKey): Promise<boolean>;
  tickTest(key: TestKey, order: number, portionsDone: number): Promise<boolean>;
  changeTestProduct(key: TestKey, choice: ProductChoice): Promise<boolean>;
}

export function createTestActions(core: Core): TestActions {
  /** Reads the test inside the queued task, so a double tap sees the first tap's result. */
  const mutateTest = (
    { id, bodyId }: TestKey,
    task: (test: WaterTest, body: WaterBody, log: BodyLog) => Promise<void>,
  ): Promise<boolean> =>
    core.runMutation(async () => {
      const state = core.store.getState();
      const [body, log] = [findBody(state, bodyId), getLog(state, bodyId)];
      const test = log.tests.find((candidate) => candidate.id === id);
      if (body && test) await task(test, body, log);
    });

  const mutateOpenPlan = (
    key: TestKey,
    revisePlan: (test: PlannedTest, body: WaterBody) => Plan | Promise<Plan>,
  ): Promise<boolean> =>
    mutateTest(key, async (test, body, log) => {
      if (!isPlanned(test) || !isOpen(getValidity(test, body, log, new Date()))) return;
      await core.saveTest({ ...test, plan: await revisePlan(test, body) });
    });

  return {
    finishTest: (key, state) =>
      mutateTest(key, async (test) => {
        if (test.state === 'draft') await core.saveTest({ ...test, state });
      }),

    deleteTest: (key) =>
      mutateTest(key, async (test, _body, log) => {
        // Recent doses affect later plans, so their test is marked discarded instead of removed.
        const hasRecentDoses = listDoseEvents(log).some(
          ({ recordId, atMs }) => recordId === test.id && Date.now() - atMs <= DOSE_LOOKBACK_MS,
        );
        if (hasRecentDoses) await core.saveTest({ ...test, state: 'discarded', aiAdvice: null });
        else {
          await core.database.tests.remove(test);
          core.updateLog(test.bodyId, ({ tests }) => ({
            tests: tests.filter(({ id }) => id !== test.id),
          }));
        }
        await extendLog(core, test.bodyId, isSaved);
      }),

    tickTest: (key, order, portionsDone) =>
      mutateOpenPlan(key, ({ plan }) => setPortionsDone(plan, order, portionsDone, new Date())),

    changeTestProduct: (key, choice) =>
      mutateOpenPlan(key, async (test, oldBody) => {
        const body = await saveProductChoice(core, oldBody, choice);
        const { units } = core.store.getState().settings;
        const plan = planTreatment({
          ...test,
          body,
          units,
          firstFill: false,
          previousSteps: test.plan.steps,
        });
        return 'refused' in plan ? test.plan : plan;
      }),
  };
}
