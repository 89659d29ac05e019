import { execFile } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { availableParallelism } from 'node:os';
import { promisify } from 'node:util';

import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type MiddlewareHandler } from 'hono';

const DEV_APP = 'dev/app';
export const EXPORT_DIRECTORY = `${DEV_APP}/dist`;

/** Bundles the dev entry for a browser, in production mode. */
export async function exportDevApp({ minify = true } = {}): Promise<void> {
  const args = ['export', '--platform', 'web', '--max-workers', String(availableParallelism())];
  if (!minify) args.push('--no-minify');
  await promisify(execFile)('npx', ['expo', ...args], {
    cwd: DEV_APP,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** For files that have a content hash in their name. */
const cacheForever: MiddlewareHandler = (c, next) => {
  c.header('Cache-Control', 'max-age=31536000, immutable');
  return next();
};

/** Serves the exported app, and at the same origin any files in `dataDirectory`. */
export async function serveDevApp(dataDirectory?: string): Promise<{ url: string; stop(): void }> {
  const root = EXPORT_DIRECTORY;
  const app = new Hono()
    .use('/_expo/*', cacheForever)
    .use('/assets/*', cacheForever)
    .use(serveStatic({ root }));
  if (dataDirectory) app.use(serveStatic({ root: dataDirectory }));
  app.use(serveStatic({ root, path: 'index.html' }));
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    stop: () => server.close(),
  };
}
