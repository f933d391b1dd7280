import { Pool } from 'pg';
import type { Logger } from 'pino';
import {
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { summarizeError } from './errors';

export const QUOTA_WINDOW_SECONDS = 24 * 60 * 60;
const DATABASE_TIMEOUT_MS = 3000;

export interface Quotas {
  production: RateLimiterAbstract;
  sandbox: RateLimiterAbstract;
}

/** Consumes one point. Resolves to null if allowed, or to the seconds until `key` resets. */
export async function consumePoint(
  limiter: RateLimiterAbstract,
  key: string,
): Promise<number | null> {
  try {
    await limiter.consume(key);
    return null;
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) return Math.ceil(rejection.msBeforeNext / 1000);
    throw rejection;
  }
}

export function createPool(connectionString: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
    // Below `query_timeout`, so that an abandoned statement is cancelled and consumes no quota.
    statement_timeout: DATABASE_TIMEOUT_MS - 500,
  });
  // Without a listener, a dropped idle connection terminates the process.
  pool.on('error', (error) =>
    logger.warn(summarizeError(error), 'Idle database connection failed'),
  );
  return pool;
}

/** Creates the `advice_quota` table if it is missing. */
export async function createPostgresQuotas(
  pool: Pool,
  dailyLimits: Record<keyof Quotas, number>,
): Promise<Quotas> {
  const createLimiter = (keyPrefix: keyof Quotas): Promise<RateLimiterAbstract> =>
    new Promise((resolve, reject) => {
      const limiter: RateLimiterPostgres = new RateLimiterPostgres(
        {
          storeClient: pool,
          storeType: 'pool',
          tableName: 'advice_quota',
          keyPrefix,
          points: dailyLimits[keyPrefix],
          duration: QUOTA_WINDOW_SECONDS,
        },
        (error) => (error ? reject(error) : resolve(limiter)),
      );
    });
  return { production: await createLimiter('production'), sandbox: await createLimiter('sandbox') };
}
