import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporarySchema } from '../../dev/temporary-schema';
import { createSigningChain, generateKeyPair } from './support/apple-chain';

const NODE_ARGS = ['--import', 'tsx', 'server/main.ts'];
const keyDirectory = mkdtempSync(path.join(tmpdir(), 'evenwater-'));
afterAll(() => rmSync(keyDirectory, { recursive: true }));

function writeKeyFile(name, content) {
  writeFileSync(path.join(keyDirectory, name), content);
  return path.join(keyDirectory, name);
}

test('without settings the server exits and names each required one', () => {
  const { status, stderr } = spawnSync(process.execPath, NODE_ARGS, {
    env: { MODEL_NAME: ' ' },
    encoding: 'utf8',
  });
  expect(status).toBe(1);
  expect(stderr.match(/\w+(?= is not set)/g)).toEqual([
    'DATABASE_URL',
    'MODEL_BASE_URL',
    'MODEL_NAME',
    'APPLE_APP_ID',
    'APPLE_ISSUER_ID',
    'APPLE_KEY_ID',
    'APPLE_PRIVATE_KEY_FILE',
    'APPLE_ROOT_CERTIFICATE_FILE',
    'GOOGLE_SERVICE_ACCOUNT_FILE',
    'TRUSTED_PROXY_COUNT',
  ]);
});

test('with the required settings the server answers its health check', async () => {
  const database = await createTemporarySchema();
  const { privateKey } = generateKeyPair();
  const server = spawn(process.execPath, NODE_ARGS, {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      HOST: '127.0.0.1',
      PORT: '0',
      DATABASE_URL: database.url,
      MODEL_BASE_URL: 'http://127.0.0.1:0',
      MODEL_NAME: 'unused',
      APPLE_APP_ID: '1',
      APPLE_ISSUER_ID: 'issuer',
      APPLE_KEY_ID: 'key',
      APPLE_PRIVATE_KEY_FILE: writeKeyFile('apple.p8', privateKey),
      APPLE_ROOT_CERTIFICATE_FILE: writeKeyFile('root.cer', createSigningChain().rootCertificate),
      GOOGLE_SERVICE_ACCOUNT_FILE: writeKeyFile(
        'google.json',
        JSON.stringify({ client_email: 'test@example.com', private_key: privateKey }),
      ),
      TRUSTED_PROXY_COUNT: '0',
    },
  });
  try {
    const [firstLine] = await once(server.stdout, 'data');
    const response = await fetch(`http://127.0.0.1:${JSON.parse(firstLine).port}/health`);
    expect(await response.text()).toBe('{"status":"ok"}');
  } finally {
    server.kill();
    await once(server, 'exit');
    await database.drop();
  }
});
