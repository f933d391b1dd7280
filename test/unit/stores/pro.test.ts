import { getTrendTests } from '../../../services/trends';
import {
  ADJUST_READINGS,
  BALANCED_READINGS,
  flushTasks,
  launchWithTub,
  setClock,
} from '../../support/test-app';

beforeEach(() => setClock('2027-03-01T12:00:00Z'));

async function launchWithPro() {
  const app = await launchWithTub({ name: 'Private name' });
  await app.actions.buyPro();
  await app.actions.changeSettings({ aiConsent: true });
  return app;
}

/** Makes the next call of `mock` pending. Returns the function that resolves it. */
function deferNextResult(mock) {
  let resolveResult;
  mock.mockReturnValueOnce(new Promise((resolve) => (resolveResult = resolve)));
  return resolveResult;
}

describe('ownership', () => {
  test('an unreachable store keeps Pro after a restart', async () => {
    const app = await (await launchWithPro()).restart();
    expect(app.getState().settings.proOwned).toBe(true);
  });

  test('a refund removes Pro', async () => {
    const app = await launchWithPro();
    app.billing.getStatus.mockResolvedValue({ proOwned: false });
    await app.actions.refreshPro();
    expect(app.getState().settings.proOwned).toBe(false);
  });

  test.each(['pending', 'cancelled', 'failed', 'unreachable'])(
    'a %s purchase grants nothing',
    async (result) => {
      const app = await launchWithTub();
      app.billing.purchase.mockResolvedValue(result);
      await app.actions.buyPro();
      expect(app.getState().settings.proOwned).toBe(false);
    },
  );

  test('a stale status response does not undo a purchase', async () => {
    const app = await launchWithTub();
    const resolveStatus = deferNextResult(app.billing.getStatus);
    const refresh = app.actions.refreshPro();
    await app.actions.buyPro();
    resolveStatus({ proOwned: false });
    await refresh;
    expect(app.getState().settings.proOwned).toBe(true);
  });
});

describe('advice', () => {
  test('is stored and not requested again after a restart', async () => {
    const firstRun = await launchWithPro();
    await firstRun.actions.requestAdvice(await firstRun.saveTest(ADJUST_READINGS));
    const app = await firstRun.restart();
    await app.actions.requestAdvice(app.getLatestTest());
    expect(app.getLatestTest().aiAdvice).toBe('Fixed advice.');
    expect(app.advice.getAdvice).not.toHaveBeenCalled();
  });

  test('concurrent requests share one call', async () => {
    const app = await launchWithPro();
    const test = await app.planTest(ADJUST_READINGS);
    await Promise.all([app.actions.requestAdvice(test), app.actions.requestAdvice(test)]);
    expect(app.advice.getAdvice).toHaveBeenCalledTimes(1);
  });

  test.each([[{ aiConsent: false }], [{ aiEnabled: false }]])(
    'nothing is sent with %j',
    async (settings) => {
      const app = await launchWithPro();
      await app.actions.changeSettings(settings);
      await app.actions.requestAdvice(await app.planTest(ADJUST_READINGS));
      expect(app.advice.getAdvice).not.toHaveBeenCalled();
    },
  );

  test('the previous test skips a discarded one', async () => {
    const app = await launchWithPro();
    await app.saveTest(BALANCED_READINGS);
    await app.actions.finishTest(await app.planTest({ freeCl: 12 }), 'discarded');
    await app.actions.requestAdvice(await app.planTest(ADJUST_READINGS));
    expect(app.advice.getAdvice.mock.lastCall[0].previous.readings).toMatchObject(
      BALANCED_READINGS,
    );
  });

  test('the request omits the body name', async () => {
    const app = await launchWithPro();
    await app.actions.requestAdvice(await app.planTest(ADJUST_READINGS));
    expect(JSON.stringify(app.advice.getAdvice.mock.lastCall)).not.toContain('Private name');
  });

  test('a reply for readings that were since edited is dropped', async () => {
    const app = await launchWithPro();
    const resolveAdvice = deferNextResult(app.advice.getAdvice);
    const request = app.actions.requestAdvice(await app.planTest(BALANCED_READINGS));
    await flushTasks();
    await app.planTest({ freeCl: 12 });
    resolveAdvice({ text: 'All is well.' });
    await request;
    expect(app.getLog().tests[0].aiAdvice).toBeNull();
  });

  test('a trend request has only the saved tests of the last eight weeks', async () => {
    const app = await launchWithPro();
    await app.saveTest({ pH: 7.1 });
    setClock('2027-04-27T12:00:00Z');
    await app.saveTest({ pH: 7.2 });
    await app.actions.finishTest(await app.planTest({ pH: 7.3 }), 'discarded');
    await app.saveTest({ pH: 7.4 });
    await app.actions.requestTrendSummary(
      app.getState().bodies[0],
      getTrendTests(app.getLog(), new Date()),
    );
    const [request] = app.advice.getTrendSummary.mock.lastCall;
    expect(request.tests.map(({ readings }) => readings.pH)).toEqual([7.2, 7.4]);
  });
});
