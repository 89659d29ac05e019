import { jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import { canonicalEmailSchema } from '../account/emailAddress';

const claimsSchema = z.object({
  sub: z.string().regex(/^[ -~]{1,255}$/),
  nonce: z.string(),
  azp: z.string().optional(),
  email: canonicalEmailSchema.optional().catch(undefined),
  /** Apple sends the boolean as a string. */
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
  /** Google names the Workspace domain here. */
  hd: z.string().optional(),
});
export type Claims = z.infer<typeof claimsSchema>;

interface Expected {
  signingKeys: JWTVerifyGetKey;
  issuers: string[];
  clientId: string;
  nonce: string;
}

export async function verifyIdToken(idToken: string, expected: Expected): Promise<Claims> {
  const { payload } = await jwtVerify(idToken, expected.signingKeys, {
    issuer: expected.issuers,
    audience: expected.clientId,
    requiredClaims: ['exp', 'iat'],
    clockTolerance: '30 seconds',
  });
  const claims = claimsSchema.parse(payload);
  if (claims.nonce !== expected.nonce) throw new Error('The ID token is for another attempt');
  if (claims.azp && claims.azp !== expected.clientId) {
    throw new Error('The ID token was issued to another client');
  }
  return claims;
}
