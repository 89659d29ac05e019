import { z } from 'zod';

import { authReplySchema, opaqueTokenSchema } from './auth';

/** The query of `GET /auth/social/{provider}/start`, which the app opens in an auth browser. */
export const socialStartSchema = z.object({
  /** The SHA-256 of the app's verifier, in lower-case hex. */
  challenge: z.string().regex(/^[0-9a-f]{64}$/, 'The challenge must be a SHA-256 digest in hex'),
  returnTo: z.string().regex(/^[!-~]{1,512}$/, 'The return address is not valid'),
});
export type SocialStart = z.infer<typeof socialStartSchema>;

const socialErrorSchema = z.enum(['cancelled', 'expired', 'rate_limited', 'failed']);
export type SocialError = z.infer<typeof socialErrorSchema>;

/** The query with which the browser comes back to `returnTo`. */
export const socialReturnSchema = z.union([
  z.object({ ticket: opaqueTokenSchema }),
  z.object({ error: socialErrorSchema }),
]);
export type SocialReturn = z.infer<typeof socialReturnSchema>;

/** The body of `POST /auth/social`. */
export const socialExchangeSchema = z.object({
  ticket: opaqueTokenSchema,
  /** Random, new for each attempt, and never shown to the browser. */
  verifier: z.string().regex(/^[\w.~-]{43,128}$/, 'The verifier must have 43 to 128 characters'),
});
export type SocialExchange = z.infer<typeof socialExchangeSchema>;

export const socialReplySchema = authReplySchema.extend({
  /** This sign-in reclaimed an unconfirmed account, and removed its password. */
  passwordRemoved: z.boolean().default(false),
});
export type SocialReply = z.infer<typeof socialReplySchema>;
