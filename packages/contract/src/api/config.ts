import { z } from 'zod';

export const socialProviderSchema = z.object({ id: z.string(), name: z.string() });
export type SocialProvider = z.infer<typeof socialProviderSchema>;

export const serverConfigSchema = z.object({
  providers: z.array(socialProviderSchema),
  termsUrl: z.url(),
  privacyUrl: z.url(),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;
