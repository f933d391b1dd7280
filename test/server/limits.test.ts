import { setUpBackend } from './support/test-backend';

const backend = setUpBackend();

describe('daily quota', () => {
  test('two instances under 200 concurrent calls admit exactly the quota', async () => {
    const options = { dailyLimits: { production: 40, sandbox: 1 } };
    const instances = await Promise.all([
      backend.startInstance(options),
      backend.startInstance(options),
    ]);
    const entitlement = backend.upstream.buyFromApple();
    const responses = await Promise.all(
      Array.from({ length: 200 }, (_, index) => instances[index % 2].sendRequest(entitlement)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([
      ...Array(40).fill(200),
      ...Array(160).fill(429),
    ]);
    expect(backend.upstream.requestCounts.model).toBe(40);
  });

  test('a sandbox purchase has the smaller quota', async () => {
    const { collectStatuses } = await backend.startInstance();
    expect(
      await collectStatuses(2, backend.upstream.buyFromApple({ environment: 'Sandbox' })),
    ).toEqual([200, 429]);
  });

  test('an exhausted quota gives the time until it resets', async () => {
    const { sendRequest, collectStatuses } = await backend.startInstance();
    const entitlement = backend.upstream.buyFromApple();
    await collectStatuses(3, entitlement);
    const { headers } = await sendRequest(entitlement);
    expect(Math.round(headers.get('Retry-After') / 3600)).toBe(24);
  });

  test('two tokens of one purchase share a quota', async () => {
    const { sendRequest, collectStatuses } = await backend.startInstance();
    await collectStatuses(3, backend.upstream.buyFromApple({ originalTransactionId: '7' }));
    expect(
      (await sendRequest(backend.upstream.buyFromApple({ originalTransactionId: '7' }))).status,
    ).toBe(429);
  });

  test('each purchase has its own quota', async () => {
    const { sendRequest, collectStatuses } = await backend.startInstance();
    await collectStatuses(3, backend.upstream.buyFromGoogle());
    expect((await sendRequest(backend.upstream.buyFromGoogle())).status).toBe(200);
  });

  test('failed calls cost no quota', async () => {
    const { collectStatuses } = await backend.startInstance();
    const entitlement = backend.upstream.buyFromGoogle();
    await collectStatuses(2, entitlement, { body: {} });
    backend.upstream.faults.model = 401;
    await collectStatuses(2, entitlement);
    delete backend.upstream.faults.model;
    expect(await collectStatuses(4, entitlement)).toEqual([200, 200, 200, 429]);
  });
});

describe('address limit', () => {
  const UNKNOWN_ENTITLEMENT = { store: 'google', token: 'unknown' };

  test('applies before the store is asked', async () => {
    const { collectStatuses } = await backend.startInstance({ addressRequestsPerMinute: 2 });
    expect(await collectStatuses(3, UNKNOWN_ENTITLEMENT)).toEqual([403, 403, 429]);
    expect(backend.upstream.requestCounts.google).toBe(2);
  });

  test.each([
    ['ignores X-Forwarded-For without a proxy', 0, ['192.0.2.1', '192.0.2.2'], 429],
    ['separates clients behind a proxy', 1, ['192.0.2.1', '192.0.2.2'], 403],
    [
      'ignores hops that the client added',
      1,
      ['192.0.2.8, 192.0.2.1', '192.0.2.9, 192.0.2.1'],
      429,
    ],
    ['groups an IPv6 /64', 1, ['2001:db8::1', '2001:db8::2'], 429],
  ])('%s', async (_name, trustedProxyCount, [first, second], expectedStatus) => {
    const { sendRequest } = await backend.startInstance({
      addressRequestsPerMinute: 1,
      trustedProxyCount,
    });
    await sendRequest({}, { headers: { 'X-Forwarded-For': first } });
    expect((await sendRequest({}, { headers: { 'X-Forwarded-For': second } })).status).toBe(
      expectedStatus,
    );
  });
});
