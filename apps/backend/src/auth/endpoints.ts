import { createRoute } from '@hono/zod-openapi';
import {
  authReplySchema,
  credentialsSchema,
  forgotPasswordSchema,
  loginSchema,
  refreshRequestSchema,
  resetPasswordSchema,
} from '@tokkun/contract';

import { canonicalEmailSchema } from '../account/emailAddress';
import { failures, json, jsonRequest } from '../http/describe';

const canonicalEmail = { email: canonicalEmailSchema };

export const signedIn = json(authReplySchema, 'Tokens, the user and their entitlement record');

export const signUp = createRoute({
  method: 'post',
  path: '/auth/signup',
  summary: 'Make an account and mail a confirmation code',
  request: jsonRequest(credentialsSchema.extend(canonicalEmail)),
  responses: { 201: signedIn, ...failures('email_taken', 'rate_limited') },
});

export const logIn = createRoute({
  method: 'post',
  path: '/auth/login',
  summary: 'Sign in with a password',
  request: jsonRequest(loginSchema.extend(canonicalEmail)),
  responses: { 200: signedIn, ...failures('invalid_credentials', 'rate_limited') },
});

export const refresh = createRoute({
  method: 'post',
  path: '/auth/refresh',
  summary: 'Exchange a refresh token for new tokens',
  request: jsonRequest(refreshRequestSchema),
  responses: { 200: signedIn, ...failures('sign_in_ended') },
});

export const logOut = createRoute({
  method: 'post',
  path: '/auth/logout',
  summary: 'End a sign-in',
  request: jsonRequest(refreshRequestSchema),
  responses: { 204: { description: 'Ended, now or earlier' }, ...failures('invalid_request') },
});

export const forgotPassword = createRoute({
  method: 'post',
  path: '/auth/password/forgot',
  summary: 'Mail a password reset code',
  request: jsonRequest(forgotPasswordSchema.extend(canonicalEmail)),
  responses: {
    204: {
      description: 'Accepted. If the address has an account, the server tries to mail a code',
    },
    ...failures('rate_limited'),
  },
});

export const resetPassword = createRoute({
  method: 'post',
  path: '/auth/password/reset',
  summary: 'Set a new password with a mailed code, ending every other sign-in',
  request: jsonRequest(resetPasswordSchema.extend(canonicalEmail)),
  responses: { 200: signedIn, ...failures('invalid_code', 'rate_limited') },
});
