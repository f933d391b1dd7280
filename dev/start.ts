import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { createDevBackend } from './backend';
import { spawnExpo } from './expo-cli';
import { listenOnLoopback } from './listen';

const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

async function startDevServers(): Promise<void> {
  const backend = new Hono()
    .use(cors({ origin: (origin) => (LOCAL_ORIGIN.test(origin) ? origin : null) }))
    .route('/', await createDevBackend(process.env));
  const { url } = await listenOnLoopback(backend);

  const expo = spawnExpo(['start', __dirname, '--web', '--localhost', ...process.argv.slice(2)], {
    EXPO_PUBLIC_DEV_BACKEND_URL: url,
  });
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
}

void startDevServers();
