import { z } from 'zod';

import { entitlementSchema } from './entitlement';

// RFC 5322's unquoted local part, and a domain in any script. The server applies the IDNA rules.
const ATOM = "[\\w!#$%&'*+/=?^`{|}~-]+";
const LETTERS = 'a-z\\u00a1-\\uffff';
const LABEL = `[${LETTERS}\\d][${LETTERS}\\d-]*`;
const EMAIL_PATTERN = new RegExp(
  `^${ATOM}(\\.${ATOM})*@(${LABEL}\\.)+([${LETTERS}]{2,}|xn--${LABEL})$`,
);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That e-mail address is too long')
  .pipe(
    z.email({ pattern: EMAIL_PATTERN, error: 'Enter an e-mail address, like name@example.com' }),
  );

const passwordTextSchema = z
  .string()
  .max(128, 'Use 128 characters or fewer')
  .refine((password) => !password.includes('\0'), 'Use only characters that can be typed');

export const passwordSchema = passwordTextSchema.min(8, 'Use 8 characters or more');

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

/** The minimum length applies only to a new password. At sign-in, a short one is just wrong. */
export const loginSchema = credentialsSchema.extend({
  password: passwordTextSchema.min(1, 'Enter your password'),
});

/** A secret that the server made. The app only stores it and sends it back. */
export const opaqueTokenSchema = z.string().regex(/^[!-~]{1,512}$/, 'That token is not valid');

export const refreshRequestSchema = z.object({ refreshToken: opaqueTokenSchema });

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type User = z.infer<typeof userSchema>;

export const accountReplySchema = z.object({ user: userSchema, entitlement: entitlementSchema });
export type AccountReply = z.infer<typeof accountReplySchema>;

export const authReplySchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  ...accountReplySchema.shape,
});
export type AuthReply = z.infer<typeof authReplySchema>;
