import { zValidator } from '@hono/zod-validator';
import { Hono, type Context, type MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { HTTPException } from 'hono/http-exception';
import type { Logger } from 'pino';
import { RateLimiterMemory, type RateLimiterAbstract } from 'rate-limiter-flexible';
import { z } from 'zod/v3';
import {
  APP_STORES,
  STORE_HEADER,
  adviceRequestSchema,
  trendsRequestSchema,
} from '../types/advice';
import { getClientAddressKey } from './client-address';
import type { EntitlementVerifier, Purchase } from './entitlements/verifier';
import { summarizeError } from './errors';
import { computeAdviceFacts, computeTrendFacts } from './facts';
import type { Model, ModelRequest } from './model';
import { consumePoint, type Quotas } from './quota';

/** Covers the token check and the model together. The app gives up at 15 s. */
const DEADLINE_MS = 12_000;
const MAX_BODY_BYTES = 512 * 1024;

export interface ServerOptions {
  verifyEntitlement: EntitlementVerifier;
  model: Model;
  quotas: Quotas;
  logger: Logger;
  trustedProxyCount: number;
  addressRequestsPerMinute: number;
}

export interface ServerEnv {
  Variables: { deadline: AbortSignal; purchase: Purchase };
}

const entitlementSchema = z.object({ store: z.enum(APP_STORES), token: z.string() });

async function enforceLimit(
  context: Context,
  limiter: RateLimiterAbstract,
  key: string,
  message: string,
): Promise<void> {
  const retryAfterSeconds = await consumePoint(limiter, key);
  if (retryAfterSeconds === null) return;
  context.header('Retry-After', String(retryAfterSeconds));
  throw new HTTPException(429, { message });
}

function rejectInvalidBody(
  result: { success: true } | { success: false; error: z.ZodError },
): void {
  if (result.success) return;
  const [issue] = result.error.issues;
  throw new HTTPException(400, {
    message: `${issue?.path.join('.') || 'body'}: ${issue?.message}`,
  });
}

const limitBodySize = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError: (context) => context.json({ error: `The body exceeds ${MAX_BODY_BYTES} bytes.` }, 413),
});

export function createServerApp(options: ServerOptions): Hono<ServerEnv> {
  const { verifyEntitlement, model, quotas, logger } = options;
  // In memory, so that no address is stored and a flood does not reach the database.
  const addressLimiter = new RateLimiterMemory({
    points: options.addressRequestsPerMinute,
    duration: 60,
  });

  const authorizeRequest: MiddlewareHandler<ServerEnv> = async (context, next) => {
    context.set('deadline', AbortSignal.timeout(DEADLINE_MS));
    const addressKey = getClientAddressKey(context, options.trustedProxyCount);
    await enforceLimit(context, addressLimiter, addressKey, 'Too many requests from this address.');

    const entitlement = entitlementSchema.safeParse({
      store: context.req.header(STORE_HEADER),
      token: /^Bearer (\w[\w.-]*)$/i.exec(context.req.header('Authorization') ?? '')?.[1],
    }).data;
    const purchase = entitlement && (await verifyEntitlement(entitlement));
    if (!purchase)
      throw new HTTPException(403, { message: 'The entitlement token is missing or invalid.' });
    context.set('purchase', purchase);
    await next();
  };

  async function generateReply(
    context: Context<ServerEnv>,
    request: ModelRequest,
  ): Promise<string> {
    const { key, isSandbox } = context.get('purchase');
    const quota = isSandbox ? quotas.sandbox : quotas.production;
    const refundPoint = async (error: unknown): Promise<never> => {
      await quota
        .reward(key)
        .catch((cause) => logger.warn(summarizeError(cause), 'Quota refund failed'));
      throw error;
    };
    // A rejected `consume` still counts its point. A database error counts none.
    await enforceLimit(context, quota, key, 'The daily quota is exhausted.').catch((error) =>
      error instanceof HTTPException ? refundPoint(error) : Promise.reject(error),
    );
    return model(request, context.get('deadline')).catch(refundPoint);
  }

  const logRequest: MiddlewareHandler = async (context, next) => {
    const startMs = performance.now();
    await next();
    const durationMs = Math.round(performance.now() - startMs);
    logger.info(
      { path: context.req.path, status: context.res.status, durationMs },
      'Request handled',
    );
  };

  return new Hono<ServerEnv>()
    .get('/health', async (context) => {
      await quotas.production.get('health');
      return context.json({ status: 'ok' });
    })
    .on('POST', ['/advice', '/trends'], logRequest, authorizeRequest, limitBodySize)
    .post(
      '/advice',
      zValidator('json', adviceRequestSchema, rejectInvalidBody),
      async (context) => {
        const facts = computeAdviceFacts(context.req.valid('json'));
        return context.json({ advice: await generateReply(context, { task: 'advice', facts }) });
      },
    )
    .post(
      '/trends',
      zValidator('json', trendsRequestSchema, rejectInvalidBody),
      async (context) => {
        const facts = computeTrendFacts(context.req.valid('json'));
        return context.json({ summary: await generateReply(context, { task: 'trends', facts }) });
      },
    )
    .onError((error, context) => {
      if (error instanceof HTTPException)
        return context.json({ error: error.message }, error.status);
      logger.error(summarizeError(error), 'Dependency failed');
      return context.json({ error: 'A store, the model or the database is unavailable.' }, 503);
    });
}
