import path from 'node:path';

import { slugSchema } from '@tokkun/contract';

import { requireAccount } from '../auth/caller';
import { ApiError } from '../http/errors';
import type { Api } from '../http/shell';
import type { Services } from '../services';
import { findClip, noSuchVideo, sendClip } from './clips';
import * as endpoints from './endpoints';
import { linkSecondsLeft, signLink } from './links';

export function addMediaRoutes(api: Api, services: Services): void {
  const { keys, settings, now } = services;

  api.openapi(endpoints.videoLink, async (c) => {
    await requireAccount(services, c);
    const videoId = slugSchema.safeParse(c.req.valid('param').videoId).data;
    if (!videoId) throw noSuchVideo();
    const file = `${videoId}.mp4`;
    await findClip(path.join(settings.MEDIA_DIR, file));
    const query = new URLSearchParams(signLink(keys, file, now()));
    return c.json({ url: `${settings.PUBLIC_URL}/media/${file}?${query}` }, 200);
  });

  api.openapi(endpoints.stream, (c) => {
    // Only names made from a slug are ever signed, so a valid link cannot leave the folder.
    const { file } = c.req.valid('param');
    const secondsLeft = linkSecondsLeft(keys, file, c.req.valid('query'), now());
    if (secondsLeft === 0) throw new ApiError('link_invalid');
    return sendClip(c, path.join(settings.MEDIA_DIR, file), secondsLeft);
  });
}
