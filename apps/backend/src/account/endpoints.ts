import { createRoute } from '@hono/zod-openapi';
import {
  accountReplySchema,
  accountStatusRequestSchema,
  accountStatusSchema,
  confirmEmailSchema,
} from '@tokkun/contract';

import { NEEDS_ACCESS_TOKEN, failures, json, jsonRequest } from '../http/describe';

const accountReply = json(accountReplySchema, 'The user and their entitlement record');

export const show = createRoute({
  method: 'get',
  path: '/account',
  summary: 'Read the account',
  security: NEEDS_ACCESS_TOKEN,
  responses: { 200: accountReply, ...failures('access_token_invalid', 'sign_in_ended') },
});

/** Needs no token, because a deletion ends every sign-in. The id is random, and POST keeps it out of logs. */
export const status = createRoute({
  method: 'post',
  path: '/account/status',
  summary: 'Check whether an account still exists',
  request: jsonRequest(accountStatusRequestSchema),
  responses: {
    200: json(accountStatusSchema, 'Whether the account exists'),
    ...failures('invalid_request'),
  },
});

export const remove = createRoute({
  method: 'delete',
  path: '/account',
  summary: 'Delete the account and everything stored about it',
  security: NEEDS_ACCESS_TOKEN,
  responses: {
    204: { description: 'Deleted, now or earlier' },
    ...failures('access_token_invalid', 'sign_in_ended'),
  },
});

export const resendConfirmation = createRoute({
  method: 'post',
  path: '/account/email/resend',
  summary: 'Mail a new confirmation code',
  security: NEEDS_ACCESS_TOKEN,
  responses: {
    204: { description: 'Sent, unless the address is already confirmed' },
    ...failures('rate_limited', 'unavailable'),
  },
});

export const confirmEmail = createRoute({
  method: 'post',
  path: '/account/email/confirm',
  summary: 'Confirm the address with a mailed code',
  security: NEEDS_ACCESS_TOKEN,
  request: jsonRequest(confirmEmailSchema),
  responses: { 200: accountReply, ...failures('invalid_code', 'rate_limited') },
});
