import { serve, type ServerType } from '@hono/node-server';

export interface LoopbackServer {
  url: string;
  server: ServerType;
}

/** Serves `app` on a free port of 127.0.0.1. */
export function listenOnLoopback(
  app: Pick<Parameters<typeof serve>[0], 'fetch'>,
): Promise<LoopbackServer> {
  return new Promise((resolve) => {
    const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 }, ({ port }) =>
      resolve({ url: `http://127.0.0.1:${port}`, server }),
    );
  });
}
