import { z } from 'zod';

/** Every code that the API answers, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_code: 400,
  social_failed: 400,
  invalid_credentials: 401,
  /** The access token is missing, expired or unreadable: refresh, then try once more. */
  access_token_invalid: 401,
  /** The only answer on which the app asks the user to sign in again. */
  sign_in_ended: 401,
  link_invalid: 403,
  not_found: 404,
  email_taken: 409,
  body_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorSchema = z.object({
  /** An ErrorCode. Any string parses, so that an old app can read a newer server's errors. */
  code: z.string(),
  /** Fit to show to the user. */
  message: z.string(),
  requestId: z.string(),
});
export type ErrorBody = z.infer<typeof errorSchema>;
