import type { Stats } from 'node:fs';
import { stat } from 'node:fs/promises';

import { serveStatic } from '@hono/node-server/serve-static';
import type { Context } from 'hono';

import { clientHasVersion } from '../http/conditional';
import { ApiError } from '../http/errors';

export function noSuchVideo(): ApiError {
  return new ApiError('not_found', { message: 'There is no video for that exercise.' });
}

export function findClip(path: string): Promise<Stats> {
  return stat(path).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? noSuchVideo() : error;
  });
}

/** `serveStatic` streams the ranges. Validators and conditional requests are added here. */
export async function sendClip(c: Context, path: string, cacheSeconds: number): Promise<Response> {
  const { size, mtime } = await findClip(path);
  const version = `${size}-${mtime.getTime()}`;
  const etag = `"${version}"`;
  const lastModified = mtime.toUTCString();
  c.header('ETag', etag);
  c.header('Accept-Ranges', 'bytes');
  c.header('Cache-Control', `private, max-age=${cacheSeconds}`);

  const unchanged = c.req.header('If-None-Match')
    ? clientHasVersion(c, version)
    : c.req.header('If-Modified-Since') === lastModified;
  if (unchanged) return c.body(null, 304);

  // A player that holds part of a clip since replaced must get the whole of the new one.
  const held = c.req.header('If-Range');
  if (held && held !== etag && held !== lastModified) c.req.raw.headers.delete('Range');

  const response = await serveStatic({ path })(c, async () => {});
  if (!response) throw noSuchVideo();
  return response;
}
