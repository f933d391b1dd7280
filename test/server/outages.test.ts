import { createAdviceBackend } from '../../services/advice-backend';
import { ADVICE_REQUEST } from './support/requests';
import { setUpBackend } from './support/test-backend';

const backend = setUpBackend();

const buyFor = (service) =>
  service === 'google' ? backend.upstream.buyFromGoogle() : backend.upstream.buyFromApple();

describe.each(['apple', 'google', 'model'])('upstream %s', (service) => {
  test('an error gives 503', async () => {
    const { sendRequest } = await backend.startInstance();
    backend.upstream.faults[service] = 500;
    expect((await sendRequest(buyFor(service))).status).toBe(503);
  });

  // The app's client reports its own 15 s timeout as 'offline', and a 503 as 'unavailable'.
  test('a hang gives 503 before the app times out', async () => {
    const { url } = await backend.startInstance();
    backend.upstream.faults[service] = 'hang';
    expect(await createAdviceBackend(url).getAdvice(ADVICE_REQUEST, buyFor(service))).toEqual({
      failure: 'unavailable',
    });
  });

  test('an error logs no token and no reading', async () => {
    const { sendRequest } = await backend.startInstance();
    const entitlement = buyFor(service);
    backend.upstream.faults[service] = 401;
    await sendRequest(entitlement);
    const log = backend.logLines.join('');
    expect(log).toContain('401');
    expect(log).not.toContain(entitlement.token.slice(-20));
    expect(log).not.toContain('alkalinity');
  });
});

describe('database', () => {
  test('an unavailable database gives 503 and no model call', async () => {
    const { sendRequest, pool } = await backend.startInstance();
    await pool.end();
    expect((await sendRequest(buyFor('apple'))).status).toBe(503);
    expect(backend.upstream.requestCounts.model).toBe(0);
  });

  test('a blocked statement gives 503 and costs no quota', async () => {
    const { sendRequest, collectStatuses } = await backend.startInstance();
    const entitlement = buyFor('apple');
    await backend.database.client.query('BEGIN; LOCK TABLE advice_quota');
    const { status } = await sendRequest(entitlement);
    await backend.database.client.query('COMMIT');
    expect([status, ...(await collectStatuses(3, entitlement))]).toEqual([503, 200, 200, 200]);
  });

  test('the server reconnects after its connections are dropped', async () => {
    const { sendRequest, pool } = await backend.startInstance();
    const { client, schema } = backend.database;
    const dropped = new Promise((resolve) => pool.once('remove', resolve));
    await client.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE application_name = $1',
      [schema],
    );
    await dropped;
    expect((await sendRequest(buyFor('apple'))).status).toBe(200);
  });

  test('/health follows the database', async () => {
    const { url, pool } = await backend.startInstance();
    expect((await fetch(`${url}/health`)).status).toBe(200);
    await pool.end();
    expect((await fetch(`${url}/health`)).status).toBe(503);
  });
});
