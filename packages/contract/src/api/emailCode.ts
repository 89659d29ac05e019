import { z } from 'zod';

import { emailSchema, passwordSchema } from './auth';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_MINUTES = 15;

export const emailCodeSchema = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`), `Enter the ${EMAIL_CODE_LENGTH}-digit code`);

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({
  email: emailSchema,
  code: emailCodeSchema,
  password: passwordSchema,
});
export type PasswordReset = z.infer<typeof resetPasswordSchema>;

export const confirmEmailSchema = z.object({ code: emailCodeSchema });
