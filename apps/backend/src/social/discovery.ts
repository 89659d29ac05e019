import { allowInsecureRequests, discovery } from 'openid-client';
import { z } from 'zod';

import type { ProviderSettings } from '../settings/providerSettings';
import { SECOND } from '../time';

/** Short enough that three calls in a row end before the app gives up. */
export const PROVIDER_TIMEOUT = 4 * SECOND;

const metadataSchema = z.object({
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  revocation_endpoint: z.url().optional(),
  jwks_uri: z.url(),
});

export type ProviderEndpoints = z.infer<typeof metadataSchema>;

export async function discoverEndpoints({
  issuer,
  clientId,
}: ProviderSettings): Promise<ProviderEndpoints> {
  const configuration = await discovery(new URL(issuer), clientId, undefined, undefined, {
    timeout: PROVIDER_TIMEOUT / SECOND,
    // The settings admit plain HTTP on localhost only.
    execute: issuer.startsWith('http:') ? [allowInsecureRequests] : [],
  });
  return metadataSchema.parse(configuration.serverMetadata());
}
