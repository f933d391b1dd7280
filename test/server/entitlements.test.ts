import { DEV_TOKEN } from '../../dev/stand-ins/settings';
import { createSigningChain } from './support/apple-chain';
import { setUpBackend } from './support/test-backend';
import { APPLE_CHAIN, createAppleTransaction } from './support/upstream-mock';

const backend = setUpBackend();

const signWith = (chain, changes) => ({
  store: 'apple',
  token: chain.signTransaction(createAppleTransaction(changes)),
});

function swapPayload(upstream) {
  const [header, , signature] = upstream.buyFromApple().token.split('.');
  return {
    store: 'apple',
    token: [header, upstream.buyFromApple().token.split('.')[1], signature].join('.'),
  };
}

test.each([
  ['an App Store purchase', 200, (upstream) => upstream.buyFromApple()],
  ['a sandbox purchase', 200, (upstream) => upstream.buyFromApple({ environment: 'Sandbox' })],
  [
    'a family-shared purchase',
    200,
    (upstream) => upstream.buyFromApple({ inAppOwnershipType: 'FAMILY_SHARED' }),
  ],
  ['a Play purchase', 200, (upstream) => upstream.buyFromGoogle()],
  ['no token', 403, () => ({})],
  ['the dev token', 403, () => ({ store: 'apple', token: DEV_TOKEN })],
  ['an unknown store', 403, (upstream) => ({ ...upstream.buyFromApple(), store: 'other' })],
  ['a token from another root certificate', 403, () => signWith(createSigningChain())],
  [
    'a token that claims the Xcode environment',
    403,
    () => signWith(APPLE_CHAIN, { environment: 'Xcode' }),
  ],
  ['a token with a swapped payload', 403, swapPayload],
  ['a transaction unknown to Apple', 403, () => signWith(APPLE_CHAIN)],
  ['a token of another app', 403, (upstream) => upstream.buyFromApple({ bundleId: 'app.other' })],
  [
    'an App Store token for another product',
    403,
    (upstream) => upstream.buyFromApple({ productId: 'other' }),
  ],
  ['a revoked token', 403, (upstream) => upstream.buyFromApple({ revocationDate: 1 })],
  [
    'a token saved before its refund',
    403,
    (upstream) => upstream.buyFromApple({}, { revocationDate: 1 }),
  ],
  ['an unknown Play token', 403, () => ({ store: 'google', token: 'unknown' })],
  [
    'a pending Play purchase',
    403,
    (upstream) => upstream.buyFromGoogle({ purchaseState: 'PENDING' }),
  ],
  [
    'a refunded Play purchase',
    403,
    (upstream) => upstream.buyFromGoogle({ purchaseState: 'CANCELLED' }),
  ],
  [
    'a Play token for another product',
    403,
    (upstream) => upstream.buyFromGoogle({ productId: 'other' }),
  ],
])('%s gets %d', async (_name, expectedStatus, createEntitlement) => {
  const { sendRequest } = await backend.startInstance();
  expect((await sendRequest(createEntitlement(backend.upstream))).status).toBe(expectedStatus);
});

test('/trends also requires a token', async () => {
  const { sendRequest } = await backend.startInstance();
  expect((await sendRequest({}, { path: '/trends' })).status).toBe(403);
});

test.each([
  [404, 403],
  [410, 403],
  [401, 503],
  [403, 503],
])('Google status %d gives %d', async (googleStatus, expectedStatus) => {
  const { sendRequest } = await backend.startInstance();
  backend.upstream.faults.google = googleStatus;
  expect((await sendRequest(backend.upstream.buyFromGoogle())).status).toBe(expectedStatus);
});

test('a verified token is cached', async () => {
  const { collectStatuses } = await backend.startInstance();
  await collectStatuses(3, backend.upstream.buyFromApple());
  expect(backend.upstream.requestCounts.apple).toBe(1);
});
