import { z } from 'zod';

export const videoLinkSchema = z.object({ url: z.url() });
export type VideoLink = z.infer<typeof videoLinkSchema>;
