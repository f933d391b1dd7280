import { toSharedTest } from '../services/advice-backend';
import { isSaved } from '../services/body-log';
import { downsampleTests } from '../services/trends';
import type { Entitlement } from '../types/advice';
import type { Basis } from '../types/plan';
import type { PlannedTest, WaterTest } from '../types/records';
import type { AdviceResult } from '../types/services';
import type { Core } from './core';
import { extendLog } from './history-loading';
import { getAiAccess, getLog, type AppState } from './state';

export const getTrendKey = (tests: PlannedTest[]): string =>
  `${tests[0]?.id} ${tests.at(-1)?.id} ${tests.length}`;

export interface AdviceActions {
  requestAdvice(test: PlannedTest): Promise<void>;
  requestTrendSummary(body: Basis, tests: PlannedTest[]): Promise<void>;
}

export function createAdviceActions(core: Core): AdviceActions {
  const { store, services } = core;
  const setAdviceState = (key: string, answer: AppState['advice'][string]): void =>
    store.setState(({ advice }) => ({ advice: { ...advice, [key]: answer } }));

  /** Gates every backend call. Resolves to undefined without access, or if `key` is cached. */
  async function callBackend(
    key: string,
    sendRequest: (entitlement: Entitlement) => Promise<AdviceResult | undefined>,
  ): Promise<AdviceResult | undefined> {
    const state = store.getState();
    const cached = state.advice[key];
    if (getAiAccess(state) !== 'open' || cached === 'loading' || (cached && 'text' in cached))
      return undefined;
    setAdviceState(key, 'loading');
    try {
      const entitlement = await services.billing.getEntitlement();
      return entitlement ? await sendRequest(entitlement) : { failure: 'refused' };
    } catch {
      return { failure: 'offline' };
    }
  }

  return {
    async requestAdvice(test) {
      const getTests = (): WaterTest[] => getLog(store.getState(), test.bodyId).tests;
      // The owner can edit or discard a draft while its request is in flight.
      const findUnchangedTest = (): WaterTest | undefined =>
        getTests().find(
          ({ id, readings, state }) =>
            id === test.id && readings === test.readings && state !== 'discarded',
        );
      const isPrevious = (other: WaterTest): other is PlannedTest =>
        isSaved(other) && other.id < test.id;
      if (findUnchangedTest()?.aiAdvice !== null) return;

      const result = await callBackend(test.id, async (entitlement) => {
        await core.enqueue(() => extendLog(core, test.bodyId, isPrevious));
        if (!findUnchangedTest()) return undefined;
        const previous = getTests().find(isPrevious);
        const { type, sanitizer } = test.plan.basis;
        const request = {
          body: { type, sanitizer },
          test: toSharedTest(test),
          previous: previous ? toSharedTest(previous) : null,
        };
        return services.advice.getAdvice(request, entitlement);
      });
      if (!result || !findUnchangedTest()) return;
      setAdviceState(test.id, result);
      if ('failure' in result) return;
      await core.runMutation(async () => {
        const current = findUnchangedTest();
        if (current) await core.saveTest({ ...current, aiAdvice: result.text });
      });
    },

    async requestTrendSummary({ type, sanitizer }, tests) {
      const request = {
        body: { type, sanitizer },
        tests: downsampleTests(tests).map(toSharedTest),
      };
      const result = await callBackend(getTrendKey(tests), (entitlement) =>
        services.advice.getTrendSummary(request, entitlement),
      );
      if (result) setAdviceState(getTrendKey(tests), result);
    },
  };
}
