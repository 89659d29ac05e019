import { z } from 'zod';

import { entitlementSchema } from './entitlement';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That e-mail address is too long')
  .pipe(z.email('Enter an e-mail address, like name@example.com'));

export const passwordSchema = z
  .string()
  .min(8, 'Use 8 characters or more')
  .max(128, 'Use 128 characters or fewer')
  .refine((password) => !password.includes('\0'), 'Use only characters that can be typed');

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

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
