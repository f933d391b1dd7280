import { auth } from '@googleapis/androidpublisher';
import { serve } from '@hono/node-server';
import { pino } from 'pino';
import { createServerApp } from './app';
import { parseConfig, type Config } from './config';
import { APPLE_API_URLS, createAppleVerifier } from './entitlements/apple';
import { createGoogleVerifier } from './entitlements/google';
import { createEntitlementVerifier, type EntitlementVerifier } from './entitlements/verifier';
import { createModel } from './model';
import { createPool, createPostgresQuotas } from './quota';

const createStoreVerifiers = (config: Config): EntitlementVerifier =>
  createEntitlementVerifier({
    apple: createAppleVerifier({
      bundleId: config.APP_ID,
      appAppleId: config.APPLE_APP_ID,
      issuerId: config.APPLE_ISSUER_ID,
      keyId: config.APPLE_KEY_ID,
      privateKey: config.APPLE_PRIVATE_KEY_FILE,
      rootCertificate: config.APPLE_ROOT_CERTIFICATE_FILE,
      apiUrls: APPLE_API_URLS,
    }),
    google: createGoogleVerifier({
      packageName: config.APP_ID,
      // `GoogleAuth` would probe a cloud metadata address.
      auth: new auth.JWT({
        email: config.GOOGLE_SERVICE_ACCOUNT_FILE.client_email,
        key: config.GOOGLE_SERVICE_ACCOUNT_FILE.private_key,
        scopes: ['https://www.googleapis.com/auth/androidpublisher'],
      }),
    }),
  });

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = pino();
  const pool = createPool(config.DATABASE_URL, logger);
  const dailyLimits = { production: config.DAILY_QUOTA, sandbox: config.SANDBOX_DAILY_QUOTA };
  const quotas = await createPostgresQuotas(pool, dailyLimits).catch(
    (error: NodeJS.ErrnoException) => {
      throw new Error(`Cannot use the database at DATABASE_URL: ${error.message || error.code}`);
    },
  );
  const app = createServerApp({
    verifyEntitlement: createStoreVerifiers(config),
    model: createModel({
      baseUrl: config.MODEL_BASE_URL,
      name: config.MODEL_NAME,
      apiKey: config.MODEL_API_KEY,
    }),
    quotas,
    logger,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
    addressRequestsPerMinute: config.ADDRESS_REQUESTS_PER_MINUTE,
  });

  const server = serve({ fetch: app.fetch, hostname: config.HOST, port: config.PORT }, ({ port }) =>
    logger.info({ port }, 'Listening'),
  );
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => server.close(() => void pool.end()));
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
