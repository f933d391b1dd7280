import { auth } from '@googleapis/androidpublisher';
import { pino } from 'pino';
import { listenOnLoopback } from '../../../dev/listen';
import { createServerApp } from '../../../server/app';
import { createAppleVerifier } from '../../../server/entitlements/apple';
import { createGoogleVerifier } from '../../../server/entitlements/google';
import { createEntitlementVerifier } from '../../../server/entitlements/verifier';
import { createModel } from '../../../server/model';
import { createPool, createPostgresQuotas } from '../../../server/quota';
import { createTemporarySchema } from '../../../dev/temporary-schema';
import { generateKeyPair } from './apple-chain';
import { ADVICE_REQUEST } from './requests';
import { APPLE_CHAIN, startUpstreamMock } from './upstream-mock';

function createVerifier(upstreamUrl) {
  // A preset access token, so that the client requests none from Google.
  const googleAuth = new auth.OAuth2();
  googleAuth.setCredentials({ access_token: 'test-access-token' });
  return createEntitlementVerifier({
    apple: createAppleVerifier({
      bundleId: 'app.evenwater',
      appAppleId: 1,
      issuerId: 'issuer',
      keyId: 'key',
      privateKey: generateKeyPair().privateKey,
      rootCertificate: APPLE_CHAIN.rootCertificate,
      apiUrls: {
        Production: `${upstreamUrl}/apple/Production`,
        Sandbox: `${upstreamUrl}/apple/Sandbox`,
      },
    }),
    google: createGoogleVerifier({
      packageName: 'app.evenwater',
      auth: googleAuth,
      rootUrl: upstreamUrl,
    }),
  });
}

/** Registers hooks that give each test a new schema and upstream mock. */
export function setUpBackend() {
  const cleanups = [];
  const closeAfterTest = (server) => cleanups.push(() => server.close().closeAllConnections());

  const backend = {
    async startInstance({ dailyLimits = { production: 3, sandbox: 1 }, ...options } = {}) {
      const logger = pino({}, { write: (line) => backend.logLines.push(line) });
      const pool = createPool(backend.database.url, logger);
      cleanups.push(() => pool.ending || pool.end());
      const { url, server } = await listenOnLoopback(
        createServerApp({
          verifyEntitlement: createVerifier(backend.upstream.url),
          model: createModel({ baseUrl: `${backend.upstream.url}/model`, name: 'mock' }),
          quotas: await createPostgresQuotas(pool, dailyLimits),
          logger,
          trustedProxyCount: 0,
          addressRequestsPerMinute: 1000,
          ...options,
        }),
      );
      closeAfterTest(server);

      const sendRequest = (
        { store, token },
        { path = '/advice', body = ADVICE_REQUEST, headers } = {},
      ) =>
        fetch(url + path, {
          method: 'POST',
          headers: {
            'Content-Type': 'application/json',
            ...(token && { Authorization: `Bearer ${token}`, 'X-Store': store }),
            ...headers,
          },
          body: typeof body === 'string' ? body : JSON.stringify(body),
        });

      /** Sends `count` requests in sequence and returns their statuses. */
      async function collectStatuses(count, ...args) {
        const statuses = [];
        while (statuses.length < count) statuses.push((await sendRequest(...args)).status);
        return statuses;
      }
      return { url, pool, sendRequest, collectStatuses };
    },
  };

  beforeEach(async () => {
    Object.assign(backend, {
      logLines: [],
      database: await createTemporarySchema(),
      upstream: await startUpstreamMock(),
    });
    cleanups.push(backend.database.drop);
    closeAfterTest(backend.upstream.server);
  });
  afterEach(async () => {
    while (cleanups.length > 0) await cleanups.pop()();
  });
  return backend;
}
