import { createRoute } from '@hono/zod-openapi';
import { serverConfigSchema } from '@tokkun/contract';
import { z } from 'zod';

import { failures, json } from '../http/describe';

const statusSchema = z.object({ status: z.literal('ok') });

export const health = createRoute({
  method: 'get',
  path: '/health',
  summary: 'Liveness',
  responses: { 200: json(statusSchema, 'The process is running') },
});

export const ready = createRoute({
  method: 'get',
  path: '/ready',
  summary: 'Readiness',
  responses: { 200: json(statusSchema, 'PostgreSQL answers'), ...failures('unavailable') },
});

export const config = createRoute({
  method: 'get',
  path: '/config',
  summary: 'Sign-in providers and legal links',
  responses: { 200: json(serverConfigSchema, 'What the app needs to know of this server') },
});
