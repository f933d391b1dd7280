import { createAdviceBackend } from '../../services/advice-backend';
import { ADVICE_REQUEST, SHARED_BODY, createSharedTest } from './support/requests';
import { setUpBackend } from './support/test-backend';

const backend = setUpBackend();

async function postAsOwner(options) {
  const { sendRequest } = await backend.startInstance();
  return sendRequest(backend.upstream.buyFromApple(), options);
}

test('/advice returns the text of the model', async () => {
  expect(await (await postAsOwner()).text()).toBe('{"advice":"Mock reply."}');
});

test('/trends accepts the largest request that the app sends', async () => {
  const { url } = await backend.startInstance();
  const readings = { freeCl: 0, pH: 8, alkalinity: 40, hardness: 50, cya: 10, phosphatePpb: 900 };
  const tests = Array(120).fill(createSharedTest(1, readings, { clarity: 'hazy', foam: 'heavy' }));
  const result = await createAdviceBackend(url).getTrendSummary(
    { body: SHARED_BODY, tests },
    backend.upstream.buyFromGoogle(),
  );
  expect(result).toEqual({ text: 'Mock reply.' });
});

test.each([
  ['malformed JSON', '{', 400, /JSON/],
  ['a missing field', { body: SHARED_BODY }, 400, /^test:/],
  [
    'free text in a code',
    { ...ADVICE_REQUEST, body: { type: 'any text', sanitizer: 'uv' } },
    400,
    /^body\.type:/,
  ],
  ['over 512 KiB', { ...ADVICE_REQUEST, padding: 'x'.repeat(524_288) }, 413, /524288 bytes/],
])('a body with %s is rejected', async (_name, body, expectedStatus, expectedError) => {
  const response = await postAsOwner({ body });
  expect(response.status).toBe(expectedStatus);
  expect((await response.json()).error).toMatch(expectedError);
});

test('the prompt has the computed facts', async () => {
  await postAsOwner();
  expect(backend.upstream.prompts[0].facts.changes).toContainEqual({
    reading: 'pH',
    from: 8,
    to: 7.5,
    outcome: 'improved',
  });
});

test('the prompt forbids amounts and softened warnings', async () => {
  await postAsOwner();
  expect(backend.upstream.prompts[0].instructions).toMatch(
    /Never give an amount.*Never soften a warning/s,
  );
});

test('an unknown field does not reach the prompt', async () => {
  await postAsOwner({
    body: { ...ADVICE_REQUEST, body: { ...SHARED_BODY, name: 'Private name' } },
  });
  expect(backend.upstream.prompts[0].facts.body).toEqual(SHARED_BODY);
});

test('the database holds only a hash, a count and an expiry', async () => {
  await postAsOwner();
  const { rows } = await backend.database.client.query('SELECT * FROM advice_quota');
  expect(rows).toEqual([
    {
      key: expect.stringMatching(/^production:[0-9a-f]{64}$/),
      points: 1,
      expire: expect.any(String),
    },
  ]);
});
