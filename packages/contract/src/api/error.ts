import { z } from 'zod';

export const errorSchema = z.object({
  code: z.string(),
  /** Fit to show to the user. */
  message: z.string(),
  requestId: z.string(),
});
export type ErrorBody = z.infer<typeof errorSchema>;
