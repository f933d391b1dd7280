import type { Hono } from 'hono';
import { pino } from 'pino';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { createServerApp, type ServerEnv } from '../server/app';
import { hashIdentifier } from '../server/entitlements/verifier';
import { createModel, type Model } from '../server/model';
import { QUOTA_WINDOW_SECONDS, createPool, createPostgresQuotas } from '../server/quota';
import { generateTemplateReply } from './stand-ins/model';
import { DEV_TOKEN } from './stand-ins/settings';

const REQUEST_LIMIT = 1000;

type Environment = Record<string, string | undefined>;

function selectModel({ MODEL_BASE_URL, MODEL_NAME, MODEL_API_KEY }: Environment): Model {
  if (!MODEL_BASE_URL) return generateTemplateReply;
  if (!MODEL_NAME) throw new Error('MODEL_NAME must be set when MODEL_BASE_URL is set.');
  return createModel({ baseUrl: MODEL_BASE_URL, name: MODEL_NAME, apiKey: MODEL_API_KEY });
}

/** The real server app with stand-ins. `environment` can select a real model and database. */
export async function createDevBackend(environment: Environment): Promise<Hono<ServerEnv>> {
  const logger = pino({ level: 'warn' });
  const memoryQuota = new RateLimiterMemory({
    points: REQUEST_LIMIT,
    duration: QUOTA_WINDOW_SECONDS,
  });
  return createServerApp({
    verifyEntitlement: async ({ store, token }) =>
      token === DEV_TOKEN ? { key: hashIdentifier(store, token), isSandbox: true } : null,
    model: selectModel(environment),
    quotas: environment.DATABASE_URL
      ? await createPostgresQuotas(createPool(environment.DATABASE_URL, logger), {
          production: REQUEST_LIMIT,
          sandbox: REQUEST_LIMIT,
        })
      : { production: memoryQuota, sandbox: memoryQuota },
    logger,
    trustedProxyCount: 0,
    addressRequestsPerMinute: REQUEST_LIMIT,
  });
}
