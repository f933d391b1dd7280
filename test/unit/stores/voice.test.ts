import { readFileSync } from 'node:fs';
import { NO_BODY_REPLY } from '../../../services/wording/voice';
import { createInboxFile } from '../../support/inbox-event';
import {
  ADJUST_READINGS,
  BALANCED_READINGS,
  TUB_DETAILS,
  flushTasks,
  launchWithTub,
  setClock,
} from '../../support/test-app';

beforeEach(() => setClock('2027-03-01T12:00'));

async function readSnapshotBody(app) {
  await flushTasks();
  return JSON.parse(app.files.entries.get('voice/snapshot.json')).bodies[0];
}

const readReplies = async (app) => (await readSnapshotBody(app)).replies;

async function deliverInboxFile(app, { path, text }) {
  app.files.entries.set(path, text);
  await app.actions.resume();
}

describe('replies', () => {
  test('balance gives the date, the status and the top issue', async () => {
    const app = await launchWithTub();
    await app.saveTest({ ...BALANCED_READINGS, pH: 8 });
    expect((await readReplies(app)).balance).toBe(
      'Spa was tested on March 1, 2027.\nIts status was Adjust.\nTop issue: pH is high.',
    );
  });

  test('needs starts with the stay-out warning', async () => {
    const app = await launchWithTub();
    await app.saveTest({ freeCl: 0 });
    expect((await readReplies(app)).needs).toMatch(/^Stay out of the water\./);
  });

  // 4 ppm × 1.5 × 1.786 g = 10.7 g = 2.17 tsp, which rounds to 2¼.
  test('needs spells out the amount and the wait', async () => {
    const app = await launchWithTub();
    await app.saveTest({ freeCl: 0.5 });
    expect((await readReplies(app)).needs).toContain(
      'First, add two and a quarter teaspoons of chlorine granules, and wait twenty minutes.',
    );
  });

  test('needs gives three steps and counts the rest', async () => {
    const app = await launchWithTub();
    await app.saveTest({ ...ADJUST_READINGS, phosphatePpb: 300 }, { clarity: 'hazy' });
    expect((await readReplies(app)).needs).toMatch(
      /First, .*alkalinity.*\nNext, .*pH decreaser.*\nThen, .*chlorine.*\nTwo more steps remain/,
    );
  });

  test('needs does not make sanitizer wait for a slow step', async () => {
    const app = await launchWithTub({ sanitizer: 'salt' });
    await app.saveTest({ freeCl: 0, salt: 2000 });
    expect((await readReplies(app)).needs).toMatch(/salt.*\nWithout waiting for that.*chlorine/);
  });

  test('needs skips a ticked step', async () => {
    const app = await launchWithTub();
    await app.actions.tickTest(await app.saveTest(ADJUST_READINGS), 1, 1);
    expect((await readReplies(app)).needs).toMatch(/First, .*pH decreaser/);
  });

  test('needs gives the end of a wait that is still running', async () => {
    const app = await launchWithTub();
    await app.actions.tickTest(await app.saveTest(ADJUST_READINGS), 1, 1);
    expect((await readReplies(app)).needs).toContain('Add nothing before Mar 1, 2027 at 12:30 PM.');
  });

  test('needs asks for a retest once a started plan is abandoned', async () => {
    const app = await launchWithTub();
    await app.actions.tickTest(await app.saveTest(ADJUST_READINGS), 1, 1);
    setClock('2027-03-03T13:00');
    expect((await readReplies(await app.restart())).needs).toContain('so test again first');
  });

  test('a body without a test says so', async () => {
    expect((await readReplies(await launchWithTub())).balance).toMatch(/^Spa has no test yet/);
  });

  test('a body drained since its test says so', async () => {
    const app = await launchWithTub();
    await app.saveTest(ADJUST_READINGS);
    await app.actions.logDrain('tub', new Date('2027-03-01T13:00'), 'app');
    expect((await readReplies(app)).needs).toMatch(/^Spa has not been tested since it was drained/);
  });

  test('an out-of-date plan gives no doses', async () => {
    const app = await launchWithTub();
    await app.saveTest(ADJUST_READINGS);
    await app.actions.saveBody('tub', { ...TUB_DETAILS, volumeLitres: 900 });
    expect((await readReplies(app)).needs).toMatch(
      /2027\.\nThis plan is out of date.*Test it again\.$/,
    );
  });

  test('the Swift fallback reply equals NO_BODY_REPLY', () => {
    expect(readFileSync('modules/intents/WaterIntents.swift', 'utf8')).toContain(
      `"${NO_BODY_REPLY}"`,
    );
  });
});

describe('snapshot', () => {
  test('a rename updates the snapshot, then the shortcut parameters', async () => {
    const app = await launchWithTub();
    const namesAtRefresh = [];
    app.voice.refreshBodyNames.mockImplementation(async () => {
      namesAtRefresh.push(JSON.parse(app.files.entries.get('voice/snapshot.json')).bodies[0].name);
    });
    await app.actions.saveBody('tub', { ...TUB_DETAILS, name: 'Deck tub' });
    await flushTasks();
    expect(namesAtRefresh).toEqual(['Deck tub']);
  });

  test('reminderId names the scheduled reminder', async () => {
    const app = await launchWithTub();
    await app.actions.logDrain('tub', new Date(), 'app');
    expect((await readSnapshotBody(app)).reminderId).toBe(app.reminders.scheduled[0].id);
  });
});

describe('inbox', () => {
  const EVENT_FILE = createInboxFile('tub', '2027-02-27T08:30:00Z');

  test('an event becomes a voice drain with its own time', async () => {
    const app = await launchWithTub();
    await deliverInboxFile(app, EVENT_FILE);
    expect(app.getLog().lastDrain).toMatchObject({ source: 'voice', at: '2027-02-27T08:30:00Z' });
  });

  test('an older event does not move the last drain back', async () => {
    const app = await launchWithTub();
    await app.actions.logDrain('tub', new Date(), 'app');
    await deliverInboxFile(app, EVENT_FILE);
    expect(app.getLog().lastDrain.source).toBe('app');
  });

  test('an event for a deleted body is dropped', async () => {
    const app = await launchWithTub();
    await deliverInboxFile(app, createInboxFile('deleted', '2027-02-27T08:30:00Z'));
    expect(app.files.findPaths(/inbox|drains/)).toEqual([]);
  });

  test('a malformed event does not block the next one', async () => {
    const app = await launchWithTub();
    app.files.entries.set('voice/inbox/0.json', '{"version":1,"at":"yesterday"}');
    await deliverInboxFile(app, EVENT_FILE);
    expect(app.files.findPaths(/drains/)).toHaveLength(1);
  });
});
