import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import path from 'node:path';
import { createDevBackend } from './backend';
import { runExpo } from './expo-cli';
import { listenOnLoopback, type LoopbackServer } from './listen';

const OUTPUT_DIRECTORY = path.join(__dirname, 'dist');

/** Exports the dev entry as a minified web build, and serves it with the dev backend. */
export async function startPreview(): Promise<LoopbackServer> {
  await runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY, __dirname]);
  return listenOnLoopback(
    new Hono()
      .route('/', await createDevBackend({}))
      .use(serveStatic({ root: OUTPUT_DIRECTORY }))
      .get('*', serveStatic({ root: OUTPUT_DIRECTORY, path: 'index.html' })),
  );
}
