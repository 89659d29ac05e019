import { createRoute } from '@hono/zod-openapi';
import {
  slugSchema,
  socialExchangeSchema,
  socialReplySchema,
  socialStartSchema,
} from '@tokkun/contract';
import { z } from 'zod';

import { failures, json, jsonRequest } from '../http/describe';

const params = z.object({ provider: slugSchema });

const providerAnswerSchema = z.object({
  state: z.string().regex(/^[!-~]{1,1024}$/, 'The state is not valid'),
  code: z
    .string()
    .regex(/^[ -~]{1,4096}$/, "The provider's code is not valid")
    .optional(),
  error: z.string().optional(),
});
export type ProviderAnswer = z.infer<typeof providerAnswerSchema>;

export const start = createRoute({
  method: 'get',
  path: '/auth/social/{provider}/start',
  summary: 'Begin a social sign-in in an auth browser',
  request: { params, query: socialStartSchema },
  responses: {
    303: { description: 'To the provider, or to the app with `error` in the query' },
    ...failures('invalid_request'),
  },
});

const callback = {
  path: '/auth/social/{provider}/callback' as const,
  summary: "Receive the provider's answer",
  responses: {
    303: { description: 'To the app, with `ticket` or `error` in the query' },
    ...failures('social_failed'),
  },
};

export const queryCallback = createRoute({
  ...callback,
  method: 'get',
  request: { params, query: providerAnswerSchema },
});

export const formCallback = createRoute({
  ...callback,
  method: 'post',
  request: {
    params,
    body: {
      required: true,
      content: { 'application/x-www-form-urlencoded': { schema: providerAnswerSchema } },
    },
  },
});

export const exchange = createRoute({
  method: 'post',
  path: '/auth/social',
  summary: "Finish a social sign-in by exchanging the provider's code",
  request: jsonRequest(socialExchangeSchema),
  responses: {
    200: json(socialReplySchema, 'An auth reply, and whether a password was removed'),
    ...failures('social_failed', 'email_taken', 'unavailable'),
  },
});
