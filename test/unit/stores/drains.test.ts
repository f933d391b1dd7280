import { getDrainSchedule } from '../../../services/drain-schedule';
import { getOpenFirstFill } from '../../../services/first-fill';
import { chemicals } from '../../support/plans';
import {
  BALANCED_READINGS,
  TUB_DETAILS,
  flushTasks,
  launchWithTub,
  setClock,
} from '../../support/test-app';

beforeEach(() => setClock('2027-03-01T12:00'));

async function launchWithDrain(details) {
  const app = await launchWithTub(details);
  await app.actions.logDrain('tub', new Date(), 'app');
  await flushTasks();
  return app;
}

const getFirstFill = (app) =>
  getOpenFirstFill(app.getState().bodies[0], app.getLog(), 'us', new Date());

describe('logging', () => {
  test('a double tap logs one drain', async () => {
    const app = await launchWithDrain();
    await app.actions.logDrain('tub', new Date(Date.now() + 200), 'app');
    expect(app.files.findPaths(/drains/)).toHaveLength(1);
  });

  test('undo restores the previous drain', async () => {
    const app = await launchWithDrain();
    await app.actions.logDrain('tub', new Date('2027-04-01T12:00'), 'app');
    await app.actions.undoDrain(app.getLog().lastDrain);
    expect(new Date(app.getLog().lastDrain.at)).toEqual(new Date('2027-03-01T12:00'));
  });

  test('a pool uses the latest hardness even if newer tests omit it', async () => {
    const firstRun = await launchWithTub({ type: 'pool', volumeLitres: 60_000 });
    await firstRun.saveTest({ hardness: 700 });
    await firstRun.saveTest({ pH: 7.5 });
    const app = await firstRun.restart();
    await app.actions.loadLatestHardness('tub');
    expect(getDrainSchedule(app.getState().bodies[0], app.getLog(), new Date())).toEqual({
      kind: 'partialChange',
      hardness: 700,
    });
  });
});

describe('first fill', () => {
  test('follows the fill source', async () => {
    const app = await launchWithDrain({ fillSource: 'softened' });
    expect(chemicals(getFirstFill(app))).toEqual(['calciumChloride', 'dichlor']);
  });

  test('keeps its ticks across a restart', async () => {
    const app = await launchWithDrain();
    await app.actions.tickFirstFill('tub', 1, 1);
    expect(getFirstFill(await app.restart()).steps[0].doneAt).toHaveLength(1);
  });

  test('closes once the new water is tested', async () => {
    const app = await launchWithDrain();
    await app.saveTest(BALANCED_READINGS);
    expect(getFirstFill(app)).toBeNull();
  });

  test('is not offered for a drain that was a month ago', async () => {
    const app = await launchWithTub();
    await app.actions.logDrain('tub', new Date('2027-02-01T12:00'), 'app');
    expect(getFirstFill(app)).toBeNull();
  });
});

describe('reminders', () => {
  // 1500 / 3.785 / 3 / 2 bathers a day = 66 days after March 1.
  test('a drain schedules one reminder on the due date', async () => {
    const app = await launchWithDrain();
    expect(app.reminders.scheduled).toMatchObject([
      { id: 'drain-tub', at: new Date('2027-05-06T09:00') },
    ]);
  });

  test('a change in bathers moves the reminder', async () => {
    const app = await launchWithDrain();
    await app.actions.saveBody('tub', { ...TUB_DETAILS, bathers: 4 });
    await flushTasks();
    expect(app.reminders.scheduled).toMatchObject([{ at: new Date('2027-04-03T09:00') }]);
  });

  test.each([
    ['turning reminders off', (app) => app.actions.changeSettings({ remindersOn: false })],
    ['undoing the only drain', (app) => app.actions.undoDrain(app.getLog().lastDrain)],
    ['deleting the body', (app) => app.actions.deleteBody('tub')],
    ['deleting all data', (app) => app.actions.deleteAllData()],
  ])('%s cancels the reminder', async (_name, runAction) => {
    const app = await launchWithDrain();
    await runAction(app);
    await flushTasks();
    expect(app.reminders.scheduled).toEqual([]);
  });

  test('a past due date is not scheduled', async () => {
    const app = await launchWithDrain();
    setClock('2027-05-06T09:01');
    await app.actions.resume();
    await flushTasks();
    expect(app.reminders.scheduled).toEqual([]);
  });

  test('a pool drain does not ask for notification permission', async () => {
    const app = await launchWithDrain({ type: 'pool' });
    expect(app.reminders.requestPermission).not.toHaveBeenCalled();
  });
});

describe('deletion', () => {
  test('deleting a body removes its tests and drains', async () => {
    const app = await launchWithDrain();
    await app.saveTest(BALANCED_READINGS);
    await app.actions.deleteBody('tub');
    expect(app.files.findPaths(/tub/)).toEqual([]);
  });

  test('deleting all data leaves no file', async () => {
    const app = await launchWithDrain();
    await app.saveTest(BALANCED_READINGS);
    app.files.entries.set('voice/inbox/malformed.json', '{');
    await app.actions.deleteAllData();
    await flushTasks();
    expect(app.files.entries.size).toBe(0);
  });
});
