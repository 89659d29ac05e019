import type { ErrorCode } from '@tokkun/contract';
import { HTTPException } from 'hono/http-exception';
import type { ZodError } from 'zod';

import { isDeletedUserError, isOutage } from '../db/failures';

const MESSAGES: Record<ErrorCode, string> = {
  invalid_request: 'The server could not read that request.',
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  social_failed: 'That sign-in did not go through. Please try again.',
  invalid_credentials: 'Wrong e-mail or password.',
  access_token_invalid: 'Your sign-in needs renewing. Please try again.',
  sign_in_ended: 'You have been signed out. Please sign in again.',
  link_invalid: 'That video link is no longer valid.',
  not_found: 'That could not be found.',
  email_taken: 'That e-mail already has an account. Sign in, or reset your password.',
  body_too_large: 'That request is too large.',
  unsupported_media_type: 'The server could not read that kind of request.',
  rate_limited: 'Too many attempts. Try again later.',
  internal_error: 'Something went wrong on our side. Please try again.',
  unavailable: 'Tokkun is unavailable just now. Please try again shortly.',
};

interface Details {
  /** Shown to the user in place of the code's usual message. */
  message?: string;
  /** Logged, and never sent. */
  cause?: unknown;
  headers?: Record<string, string>;
}

export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly headers: Record<string, string>;

  constructor(code: ErrorCode, { message = MESSAGES[code], cause, headers = {} }: Details = {}) {
    super(message, { cause });
    this.code = code;
    this.headers = headers;
  }
}

export function invalidRequest({ issues: [issue] }: ZodError): ApiError {
  // The contract words every fault that a user can cause. A wrong type is a client's mistake.
  const message =
    issue?.code === 'invalid_type'
      ? `The request's ${issue.path.join('.') || 'body'} is missing or of the wrong type.`
      : issue?.message;
  return new ApiError('invalid_request', { message });
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError(error.status === 415 ? 'unsupported_media_type' : 'invalid_request');
  }
  if (isDeletedUserError(error)) {
    return new ApiError('sign_in_ended', { message: 'This account has been deleted.' });
  }
  return new ApiError(isOutage(error) ? 'unavailable' : 'internal_error', { cause: error });
}
