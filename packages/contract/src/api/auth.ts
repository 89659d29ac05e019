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
  .max(128, 'Use 128 characters or fewer');

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(512) });

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type User = z.infer<typeof userSchema>;

export const authReplySchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
  entitlement: entitlementSchema,
});
export type AuthReply = z.infer<typeof authReplySchema>;
