import { useEffect, useEffectEvent } from 'react';
import type { WaterBody } from '../types/body';
import type { PlannedTest } from '../types/records';
import type { AiAccess } from '../types/services';
import { getTrendKey } from './advice-actions';
import { useActions, useAppState } from './context';
import { getAiAccess, type AppState } from './state';

interface AdviceController {
  access: AiAccess;
  result: AppState['advice'][string];
  onRequest(): void;
  onConsent(): void;
  onTurnOff(): void;
}

function useAdvice(
  key: string,
  shouldAutoRequest: boolean,
  onRequest: () => void,
): AdviceController {
  const { changeSettings } = useActions();
  const access = useAppState(getAiAccess);
  const result = useAppState((state) => state.advice[key]);

  const sendRequest = useEffectEvent(onRequest);
  const isRequestDue = shouldAutoRequest && access === 'open' && result === undefined;
  useEffect(() => {
    if (isRequestDue) sendRequest();
  }, [key, isRequestDue]);

  return {
    access,
    result,
    onRequest,
    onConsent: () => void changeSettings({ aiConsent: true }),
    onTurnOff: () => void changeSettings({ aiEnabled: false }),
  };
}

/** Only a current test requests advice automatically, so browsing the history costs no quota. */
export function useTestAdvice(test: PlannedTest, isCurrent: boolean): AdviceController {
  const { requestAdvice } = useActions();
  const controller = useAdvice(test.id, isCurrent, () => void requestAdvice(test));
  return test.aiAdvice === null ? controller : { ...controller, result: { text: test.aiAdvice } };
}

export function useTrendSummary(body: WaterBody, tests: PlannedTest[]): AdviceController {
  const { requestTrendSummary } = useActions();
  return useAdvice(getTrendKey(tests), true, () => void requestTrendSummary(body, tests));
}
