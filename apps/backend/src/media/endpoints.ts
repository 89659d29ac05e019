import { createRoute } from '@hono/zod-openapi';
import { videoLinkSchema } from '@tokkun/contract';
import { z } from 'zod';

import { NEEDS_ACCESS_TOKEN, failures, json } from '../http/describe';

export const videoLink = createRoute({
  method: 'get',
  path: '/catalog/videos/{videoId}',
  summary: "Get a link to an exercise's clip",
  security: NEEDS_ACCESS_TOKEN,
  request: { params: z.object({ videoId: z.string() }) },
  responses: {
    200: json(videoLinkSchema, 'A signed link, good for one to two hours'),
    ...failures('not_found'),
  },
});

export const stream = createRoute({
  method: 'get',
  path: '/media/{file}',
  summary: 'Stream a clip through a signed link',
  request: {
    params: z.object({ file: z.string() }),
    query: z.object({ expires: z.string().default(''), signature: z.string().default('') }),
  },
  responses: {
    200: { description: 'The whole clip, as video/mp4' },
    206: { description: 'The bytes named in Range' },
    304: { description: 'The cached copy is still current' },
    416: { description: 'Range lies outside the clip' },
    ...failures('link_invalid', 'not_found'),
  },
});
