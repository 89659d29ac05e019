import { EncryptJWT, jwtDecrypt } from 'jose';

import type { Keys } from '../secrets';

export function sealGrant(keys: Keys, grant: string): Promise<string> {
  return new EncryptJWT({ grant })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keys.providerGrants);
}

export async function openGrant(keys: Keys, sealed: string): Promise<string> {
  return (await jwtDecrypt<{ grant: string }>(sealed, keys.providerGrants)).payload.grant;
}
