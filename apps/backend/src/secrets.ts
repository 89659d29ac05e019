import { createHmac, hash, hkdfSync, randomBytes, subtle, type webcrypto } from 'node:crypto';

export interface Keys {
  accessTokens: webcrypto.CryptoKey;
  emailCodes: Uint8Array;
  providerGrants: Uint8Array;
  rateLimits: Uint8Array;
  videoLinks: Uint8Array;
}

/** One key per purpose, so that nothing signed for one is accepted for another. */
export async function deriveKeys(secret: string): Promise<Keys> {
  const derive = (purpose: keyof Keys): Uint8Array =>
    new Uint8Array(hkdfSync('sha256', secret, 'tokkun', purpose, 32));
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  return {
    accessTokens: await subtle.importKey('raw', derive('accessTokens'), algorithm, false, [
      'sign',
      'verify',
    ]),
    emailCodes: derive('emailCodes'),
    providerGrants: derive('providerGrants'),
    rateLimits: derive('rateLimits'),
    videoLinks: derive('videoLinks'),
  };
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

export function sha256(data: string | Buffer): string {
  return hash('sha256', data);
}

/** For signatures, and for values so guessable that a plain hash would give them away. */
export function keyedHash(key: Uint8Array, text: string): string {
  return createHmac('sha256', key).update(text).digest('base64url');
}
