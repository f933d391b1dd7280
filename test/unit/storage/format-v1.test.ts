import { readFileSync, readdirSync } from 'node:fs';
import { MemoryFiles } from '../../support/memory-files';
import { launchApp } from '../../support/test-app';

/** Files as release 1.0.0 stored them. Never edit them: every later release must open them. */
const SAMPLE_DIRECTORY = 'test/fixtures/format-v1';

const sampleEntries = readdirSync(SAMPLE_DIRECTORY, { recursive: true })
  .filter((path) => path.endsWith('.json'))
  .map((path) => [path.replaceAll('\\', '/'), readFileSync(`${SAMPLE_DIRECTORY}/${path}`, 'utf8')]);

async function loadSample() {
  const app = await launchApp(new MemoryFiles(sampleEntries));
  for (const { id } of app.getState().bodies) await app.actions.loadSavedTests(id, Infinity);
  return app.getState();
}

test('the sample opens with no problem', async () => {
  expect(await loadSample()).toMatchObject({
    problems: [],
    bodies: [{ name: 'Café tub' }, { name: 'Pool' }],
  });
});

test.each(sampleEntries.filter(([path]) => !path.startsWith('voice/')))(
  '%s loads with every field',
  async (_path, text) => {
    const { settings, bodies, logs } = await loadSample();
    const history = Object.values(logs).flatMap(({ tests, lastDrain }) => [...tests, lastDrain]);
    const { record } = JSON.parse(text);
    expect([settings, ...bodies, ...history].find(({ id }) => id === record.id)).toMatchObject(
      record,
    );
  },
);

test('the pending inbox event is applied', async () => {
  expect((await loadSample()).logs.pool.lastDrain).toMatchObject({
    source: 'voice',
    at: '2027-01-08T09:00:00Z',
  });
});
