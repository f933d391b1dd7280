import { ADJUST_READINGS, launchWithTub } from '../../support/test-app';

test('a failed save is reported and keeps the draft', async () => {
  const app = await launchWithTub();
  app.files.isFull = true;
  const draft = await app.planTest(ADJUST_READINGS);
  expect(await app.actions.finishTest(draft, 'saved')).toBe(false);
  expect(app.getState().saveFailed).toBe(true);
  expect(app.getLog().tests).toMatchObject([{ state: 'draft', readings: ADJUST_READINGS }]);
});

test('the kept draft saves once space is free', async () => {
  const app = await launchWithTub();
  app.files.isFull = true;
  const draft = await app.planTest(ADJUST_READINGS);
  await app.actions.finishTest(draft, 'saved');
  app.files.isFull = false;
  await app.actions.finishTest(draft, 'saved');
  expect((await app.restart()).getLatestTest().readings).toMatchObject(ADJUST_READINGS);
});

test('a tick that failed to save is not shown', async () => {
  const app = await launchWithTub();
  const test = await app.saveTest(ADJUST_READINGS);
  app.files.isFull = true;
  await app.actions.tickTest(test, 1, 1);
  expect(app.getLatestTest().plan.steps[0].doneAt).toEqual([]);
});

test('the failure stays reported until a write succeeds', async () => {
  const app = await launchWithTub();
  app.files.isFull = true;
  await app.actions.changeSettings({ units: 'metric' });
  await app.actions.resume();
  await app.actions.prepareDraft('tub');
  expect(app.getState().saveFailed).toBe(true);
});

test('deleting all data works', async () => {
  const app = await launchWithTub();
  app.files.isFull = true;
  await app.actions.deleteAllData();
  expect((await app.restart()).files.entries.size).toBe(0);
});
