import { createInboxFile } from '../../support/inbox-event';
import {
  ADJUST_READINGS,
  BALANCED_READINGS,
  TUB_DETAILS,
  flushTasks,
  launchApp,
  launchWithTub,
  setClock,
} from '../../support/test-app';

const INBOX_FILE = createInboxFile('tub', '2027-03-09T12:00:00Z');

async function createBaseFiles() {
  setClock('2027-03-01T12:00:00Z');
  const app = await launchWithTub();
  await app.actions.logDrain('tub', new Date(), 'app');
  await app.saveTest(BALANCED_READINGS);
  setClock('2027-03-08T12:00:00Z');
  await app.saveTest(ADJUST_READINGS);
  await app.actions.saveBody('plunge', { ...TUB_DETAILS, name: 'Plunge', type: 'coldPlunge' });
  await app.actions.logDrain('plunge', new Date(), 'app');
  app.actions.editDraft('plunge', { readings: { pH: 8 } });
  await app.actions.planDraft('plunge');
  await flushTasks();
  return app.files;
}

/** Every record that a restart finds, keyed so that runs with different random ids compare. */
async function loadRecords(files) {
  const app = await launchApp(files.clone());
  const { bodies } = app.getState();
  for (const { id } of bodies) await app.actions.loadSavedTests(id, Infinity);
  const { phase, problems, settings, logs } = app.getState();
  expect({ phase, problems }).toEqual({ phase: 'ready', problems: [] });

  const records = { settings };
  for (const body of bodies) {
    const { tests, lastDrain } = logs[body.id];
    records[body.id] = body;
    records[`${body.id} last drain`] = { ...lastDrain, id: undefined };
    records[`${body.id} drain count`] = app.files.findPaths(
      new RegExp(`${body.id}/drains/.*json$`),
    ).length;
    for (const test of tests)
      records[`${body.id} ${test.id.slice(0, 18)}`] = { ...test, id: undefined };
  }
  return records;
}

/** Runs `operation` once for each crash point. The last result is from the run with no crash. */
async function collectCrashResults(baseFiles, operation) {
  const results = [];
  for (let mutationCount = 0; results.at(-1)?.hasCrashed !== false; mutationCount++) {
    const app = await launchApp(baseFiles.clone());
    app.files.mutationsUntilCrash = mutationCount;
    await operation(app);
    await flushTasks();
    results.push(app.files);
  }
  return results;
}

const getPlungeDraft = (app) => app.getState().logs.plunge.tests[0];

const OPERATIONS = {
  'adding a body': (app) => app.actions.saveBody('pool', { ...TUB_DETAILS, name: 'Piscine é' }),
  'editing a body': (app) => app.actions.saveBody('tub', { ...TUB_DETAILS, volumeLitres: 900 }),
  'deleting a body': (app) => app.actions.deleteBody('tub'),
  'starting a draft': (app) => app.actions.editDraft('tub', { readings: { pH: 7 } }),
  'editing a draft': (app) => app.actions.editDraft('plunge', { readings: { pH: 7 } }),
  'saving a test': (app) => app.actions.finishTest(getPlungeDraft(app), 'saved'),
  'discarding a test': (app) => app.actions.finishTest(getPlungeDraft(app), 'discarded'),
  'ticking a step': (app) => app.actions.tickTest(app.getLatestTest(), 1, 1),
  'changing a product': (app) =>
    app.actions.changeTestProduct(app.getLatestTest(), { product: 'liquidChlorine', figure: 10 }),
  'deleting a test': (app) => app.actions.deleteTest(app.getLatestTest()),
  'logging a drain': (app) => app.actions.logDrain('tub', new Date(), 'app'),
  'undoing a drain': (app) => app.actions.undoDrain(app.getLog().lastDrain),
  'ticking a first fill': (app) => app.actions.tickFirstFill('plunge', 1, 1),
  'changing a setting': (app) => app.actions.changeSettings({ units: 'metric' }),
  'deleting all data': (app) => app.actions.deleteAllData(),
};

test.each(Object.entries(OPERATIONS))(
  'a crash while %s leaves each record old or new',
  async (_name, operation) => {
    const baseFiles = await createBaseFiles();
    const results = await collectCrashResults(baseFiles, operation);
    const before = await loadRecords(baseFiles);
    const after = await loadRecords(results.at(-1));
    expect(after).not.toEqual(before);

    for (const files of results) {
      const records = await loadRecords(files);
      for (const key of Object.keys({ ...before, ...after, ...records })) {
        expect([before[key], after[key]]).toContainEqual(records[key]);
      }
    }
  },
);

test.each(['deleting a body', 'deleting all data'])(
  'a crash while %s deletes all of it or none',
  async (name) => {
    const baseFiles = await createBaseFiles();
    const results = await collectCrashResults(baseFiles, OPERATIONS[name]);
    const expectedStates = [await loadRecords(baseFiles), await loadRecords(results.at(-1))];
    for (const files of results) expect(expectedStates).toContainEqual(await loadRecords(files));
  },
);

test('a second crash during recovery changes no record', async () => {
  for (const files of await collectCrashResults(
    await createBaseFiles(),
    OPERATIONS['ticking a step'],
  )) {
    const expected = await loadRecords(files);
    for (const mutationCount of [0, 1, 2]) {
      const recovering = Object.assign(files.clone(), { mutationsUntilCrash: mutationCount });
      await launchApp(recovering);
      expect(await loadRecords(recovering)).toEqual(expected);
    }
  }
});

test('an inbox event is applied exactly once, wherever the app crashes', async () => {
  const results = await collectCrashResults(await createBaseFiles(), (app) => {
    app.files.entries.set(INBOX_FILE.path, INBOX_FILE.text);
    return app.actions.resume();
  });
  for (const files of results) {
    expect(await loadRecords(files)).toMatchObject({
      'tub drain count': 2,
      'tub last drain': { source: 'voice', at: '2027-03-09T12:00:00Z' },
    });
  }
});

test('a leftover temp file does not restore a deleted test', async () => {
  const app = await launchWithTub();
  const test = await app.saveTest(BALANCED_READINGS);
  const [path] = app.files.findPaths(/tests/);
  app.files.entries.set(`${path}.new`, app.files.entries.get(path));
  await app.actions.deleteTest(test);
  expect((await app.restart()).getLog().tests).toEqual([]);
});

test('an erase that fails blocks the app until a launch completes it', async () => {
  const app = await launchWithTub();
  jest.spyOn(app.files, 'remove').mockRejectedValueOnce(new Error('EIO'));
  await app.actions.deleteAllData();
  expect(app.getState().phase).toBe('failed');
  await app.actions.launch();
  expect(app.getState()).toMatchObject({ phase: 'ready', bodies: [] });
});
