import {
  ADJUST_READINGS,
  BALANCED_READINGS,
  TUB_DETAILS,
  launchWithTub,
} from '../../support/test-app';

const UNREADABLE_CONTENTS = [
  ['truncated JSON', '{"version":1,"rec', 'damaged'],
  ['an empty file', '', 'damaged'],
  ['a schema violation', '{"version":1,"record":{"id":7}}', 'damaged'],
  ['a newer format', '{"version":2,"data":[]}', 'newer'],
];

describe.each(UNREADABLE_CONTENTS)('a test file with %s', (_name, content, cause) => {
  async function launchWithUnreadableTest() {
    const app = await launchWithTub();
    await app.saveTest(BALANCED_READINGS);
    await app.saveTest(ADJUST_READINGS);
    const path = app.files.findPaths(/tests/).at(-1);
    app.files.entries.set(path, content);
    return { app: await app.restart(), path };
  }

  test('is reported', async () => {
    const { app, path } = await launchWithUnreadableTest();
    expect(app.getState().problems).toEqual([{ path, record: 'test', cause }]);
  });

  test('is left untouched', async () => {
    const { app, path } = await launchWithUnreadableTest();
    await app.saveTest(ADJUST_READINGS);
    expect(app.files.entries.get(path)).toBe(content);
  });

  test('does not hide the test before it', async () => {
    const { app } = await launchWithUnreadableTest();
    expect(app.getLatestTest().plan.status).toBe('balanced');
  });
});

test('a damaged body file keeps its history on disk', async () => {
  const app = await launchWithTub();
  await app.saveTest(BALANCED_READINGS);
  app.files.entries.set('bodies/tub.json', '{');
  expect((await app.restart()).files.findPaths(/^history\/tub/)).toHaveLength(1);
});

test('a damaged body file does not hide the other bodies', async () => {
  const app = await launchWithTub();
  await app.actions.saveBody('other', TUB_DETAILS);
  app.files.entries.set('bodies/tub.json', '{');
  expect((await app.restart()).getState().bodies).toMatchObject([{ id: 'other' }]);
});

test('settings are saved beside a newer settings file', async () => {
  const firstRun = await launchWithTub();
  firstRun.files.entries.set('settings/1.json', '{"version":2}');
  const secondRun = await firstRun.restart();
  await secondRun.actions.changeSettings({ units: 'metric' });
  const thirdRun = await secondRun.restart();
  expect(thirdRun.getState().settings.units).toBe('metric');
  expect(thirdRun.files.entries.get('settings/1.json')).toBe('{"version":2}');
});
