import type { z } from 'zod/v3';
import {
  STORE_HEADER,
  adviceReplySchema,
  trendsReplySchema,
  type Entitlement,
  type SharedTest,
} from '../types/advice';
import type { PlannedTest } from '../types/records';
import type { AdviceBackend, AdviceFailure, AdviceResult } from '../types/services';

const TIMEOUT_MS = 15_000;
const FAILURES: Record<number, AdviceFailure> = { 403: 'refused', 429: 'quota' };

/** The allowlist of test fields that are sent to the backend. */
export const toSharedTest = ({ takenAt, readings, condition, plan }: PlannedTest): SharedTest => ({
  takenAt,
  readings,
  condition,
  status: plan.status,
  soak: plan.soak,
  flags: plan.flags,
  findings: plan.findings,
  steps: plan.steps.map(({ purpose, chemical, times, doneAt }) => ({
    purpose,
    chemical,
    times,
    timesDone: doneAt.length,
  })),
});

export function createAdviceBackend(baseUrl: string): AdviceBackend {
  async function postJson(
    path: string,
    request: object,
    { store, token }: Entitlement,
    reply: z.ZodType<string, z.ZodTypeDef, unknown>,
  ): Promise<AdviceResult> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
    try {
      const response = await fetch(`${baseUrl.replace(/\/$/, '')}/${path}`, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          Authorization: `Bearer ${token}`,
          [STORE_HEADER]: store,
        },
        body: JSON.stringify(request),
        signal: controller.signal,
      });
      const text = response.ok ? reply.safeParse(await response.json()).data : undefined;
      return text ? { text } : { failure: FAILURES[response.status] ?? 'unavailable' };
    } catch {
      return { failure: 'offline' };
    } finally {
      clearTimeout(timer);
    }
  }

  const advice = adviceReplySchema.transform((reply) => reply.advice);
  const summary = trendsReplySchema.transform((reply) => reply.summary);
  return {
    getAdvice: (request, entitlement) => postJson('advice', request, entitlement, advice),
    getTrendSummary: (request, entitlement) => postJson('trends', request, entitlement, summary),
  };
}
