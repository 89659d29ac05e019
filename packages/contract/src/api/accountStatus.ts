import { z } from 'zod';

/** The body of `POST /account/status`. */
export const accountStatusRequestSchema = z.object({ userId: z.uuid('The user id is not valid') });

export const accountStatusSchema = z.object({ exists: z.boolean() });
export type AccountStatus = z.infer<typeof accountStatusSchema>;
