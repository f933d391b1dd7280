import { getValidity } from '../../../services/test-validity';
import { getSoakHeadline } from '../../../services/wording/soak';
import { chemicals } from '../../support/plans';
import {
  ADJUST_READINGS,
  BALANCED_READINGS,
  TUB_DETAILS,
  launchWithTub,
  setClock,
} from '../../support/test-app';

const CHLORAMINE_READINGS = { freeCl: 4, totalCl: 5.5 };

beforeEach(() => setClock('2027-03-01T12:00:00Z'));

const getLatestValidity = (app) =>
  getValidity(app.getLatestTest(), app.getState().bodies[0], app.getLog(), new Date());
const getHeadline = (app) => getSoakHeadline(app.getLatestTest().plan, getLatestValidity(app));

describe('drafts', () => {
  test('a draft survives a restart', async () => {
    const app = await launchWithTub();
    app.actions.editDraft('tub', { readings: { pH: 7.8 } });
    app.actions.editDraft('tub', { condition: { foam: 'light' } });
    expect((await app.restart()).getLog().tests).toMatchObject([
      { state: 'draft', readings: { pH: 7.8 }, condition: { foam: 'light' } },
    ]);
  });

  test('a planned draft does not set the status', async () => {
    const app = await launchWithTub();
    await app.saveTest(BALANCED_READINGS);
    await app.planTest({ freeCl: 12 });
    expect(app.getLatestTest().plan.status).toBe('balanced');
  });

  test.each([[{}], [{ totalCl: 3 }], [{ bromine: 4 }]])(
    'readings %j are refused on a chlorine body',
    async (readings) => {
      const app = await launchWithTub();
      expect(await app.planTest(readings)).toBe('nothingTested');
    },
  );

  test('readings are locked after a tick', async () => {
    const app = await launchWithTub();
    await app.actions.tickTest(await app.planTest(ADJUST_READINGS), 1, 1);
    app.actions.editDraft('tub', { readings: { pH: 7 } });
    expect(app.getLog().tests[0].readings.pH).toBe(8);
  });

  test('a double tap on Save stores one test', async () => {
    const app = await launchWithTub();
    const draft = await app.planTest(ADJUST_READINGS);
    await Promise.all([
      app.actions.finishTest(draft, 'saved'),
      app.actions.finishTest(draft, 'saved'),
    ]);
    expect(app.files.findPaths(/tests/)).toHaveLength(1);
  });
});

describe('ticks', () => {
  test('a tick keeps its time across a restart', async () => {
    const app = await launchWithTub();
    const test = await app.saveTest(ADJUST_READINGS);
    setClock('2027-03-01T12:05:00Z');
    await app.actions.tickTest(test, 1, 1);
    expect((await app.restart()).getLatestTest().plan.steps[0].doneAt).toEqual([
      '2027-03-01T12:05:00.000Z',
    ]);
  });

  test('an older plan is read-only', async () => {
    const app = await launchWithTub();
    const olderTest = await app.saveTest(ADJUST_READINGS);
    await app.saveTest(BALANCED_READINGS);
    await app.actions.tickTest(olderTest, 1, 1);
    expect(app.getLog().tests[1].plan.steps[0].doneAt).toEqual([]);
  });

  test('a product change keeps ticked steps and replans the rest', async () => {
    const app = await launchWithTub();
    const test = await app.saveTest(ADJUST_READINGS);
    await app.actions.tickTest(test, 1, 1);
    await app.actions.changeTestProduct(test, { product: 'liquidChlorine', figure: 10 });
    // 3.5 ppm × 1.5 × 10 mL = 52.5 mL = 1.8 fl oz.
    expect(app.getLatestTest().plan.steps).toMatchObject([
      { chemical: 'sodiumBicarbonate', doneAt: ['2027-03-01T12:00:00.000Z'] },
      { chemical: 'sodiumBisulfate' },
      { chemical: 'liquidChlorine', amount: '1.8', unit: 'floz' },
    ]);
  });

  test('the body keeps a product choice for later plans', async () => {
    const app = await launchWithTub();
    await app.actions.changeTestProduct(await app.saveTest({ freeCl: 1 }), {
      product: 'liquidChlorine',
      figure: 10,
    });
    const { plan } = await (await app.restart()).planTest({ freeCl: 1 });
    expect(chemicals(plan)).toEqual(['liquidChlorine']);
  });
});

describe('recent doses', () => {
  test.each([
    ['saved', (actions, test) => actions.finishTest(test, 'saved')],
    ['discarded', (actions, test) => actions.finishTest(test, 'discarded')],
    [
      'deleted',
      (actions, test) => actions.finishTest(test, 'saved').then(() => actions.deleteTest(test)),
    ],
  ])('oxidizer ticked in a %s test is not repeated', async (_name, finishTest) => {
    const app = await launchWithTub();
    const test = await app.planTest(CHLORAMINE_READINGS);
    await app.actions.tickTest(test, 1, 1);
    await finishTest(app.actions, test);
    setClock('2027-03-02T12:00:00Z');
    const { plan } = await (await app.restart()).planTest(CHLORAMINE_READINGS);
    expect(chemicals(plan)).toEqual([]);
  });

  test('oxidizer ticked before a drain is not counted', async () => {
    const app = await launchWithTub();
    await app.actions.tickTest(await app.saveTest(CHLORAMINE_READINGS), 1, 1);
    setClock('2027-03-02T12:00:00Z');
    await app.actions.logDrain('tub', new Date(), 'app');
    expect(chemicals((await app.planTest(CHLORAMINE_READINGS)).plan)).toEqual(['mps']);
  });
});

describe('validity', () => {
  test.each([[{ volumeLitres: 2000 }], [{ sanitizer: 'bromine' }]])(
    'changing %j puts the plan out of date',
    async (changes) => {
      const app = await launchWithTub();
      await app.saveTest(ADJUST_READINGS);
      await app.actions.saveBody('tub', { ...TUB_DETAILS, ...changes });
      expect(getLatestValidity(app)).toBe('bodyChanged');
    },
  );

  test('renaming the body keeps the plan current', async () => {
    const app = await launchWithTub();
    await app.saveTest(ADJUST_READINGS);
    await app.actions.saveBody('tub', { ...TUB_DETAILS, name: 'Deck tub' });
    expect(getLatestValidity(app)).toBe('current');
  });

  test.each([
    ['2027-03-02T12:00:00Z', 'OK to get in'],
    ['2027-03-02T12:01:00Z', 'Test again before you get in'],
    ['2027-02-01T12:00:00Z', 'Test again before you get in'],
  ])('at %s a balanced test says "%s"', async (time, expected) => {
    const app = await launchWithTub();
    await app.saveTest(BALANCED_READINGS);
    setClock(time);
    expect(getHeadline(app)).toBe(expected);
  });

  test('a test from before the last drain asks for a new one', async () => {
    const app = await launchWithTub();
    await app.saveTest(BALANCED_READINGS);
    await app.actions.logDrain('tub', new Date('2027-03-01T13:00:00Z'), 'app');
    expect(getHeadline(app)).toBe('Test the new water before you get in');
  });

  test('a dose ticked in a later draft withdraws "OK to get in"', async () => {
    const app = await launchWithTub();
    await app.saveTest(BALANCED_READINGS);
    setClock('2027-03-01T13:00:00Z');
    await app.actions.tickTest(await app.planTest(ADJUST_READINGS), 1, 1);
    expect(getHeadline(app)).toBe('Stay out until you test again');
  });
});

describe('history', () => {
  test('deleting the latest test loads the one before it', async () => {
    const firstRun = await launchWithTub();
    await firstRun.saveTest(BALANCED_READINGS);
    setClock('2028-01-01T12:00:00Z');
    await firstRun.saveTest(ADJUST_READINGS);
    const app = await firstRun.restart();
    await app.actions.deleteTest(app.getLatestTest());
    expect(app.getLatestTest().plan.status).toBe('balanced');
  });

  test('a test taken after the clock is set back is still the latest', async () => {
    const app = await launchWithTub();
    await app.saveTest(BALANCED_READINGS);
    setClock('2026-03-01T12:00:00Z');
    await app.saveTest({ freeCl: 12 });
    expect((await app.restart()).getLatestTest().plan.status).toBe('urgent');
  });

  test('the number of files read at launch does not grow with the history', async () => {
    const app = await launchWithTub();
    await app.saveTest(BALANCED_READINGS);
    const baselineReadCount = (await app.restart()).files.readCount;
    for (let index = 0; index < 50; index++) await app.saveTest(BALANCED_READINGS);
    expect((await app.restart()).files.readCount).toBe(baselineReadCount);
  });
});
