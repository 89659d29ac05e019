import { createPrivateKey } from 'node:crypto';

import { SignJWT } from 'jose';

import type { ProviderSettings } from '../settings/providerSettings';
import type { Claims } from './idToken';

/** The points on which providers differ. */
export interface Dialect {
  authorizationParameters: Record<string, string>;
  usesPkce: boolean;
  issuers: string[];
  revokesOnDeletion: boolean;
  clientSecret(): Promise<string>;
  vouchesForEmail(claims: Claims): boolean;
}

type AppleSettings = Extract<ProviderSettings, { kind: 'apple' }>;
type SharedSecretSettings = Exclude<ProviderSettings, AppleSettings>;

function standard({ issuer, clientSecret }: SharedSecretSettings): Dialect {
  return {
    authorizationParameters: { scope: 'openid email' },
    usesPkce: true,
    issuers: [issuer],
    revokesOnDeletion: false,
    clientSecret: async () => clientSecret,
    vouchesForEmail: (claims) => claims.email_verified,
  };
}

function google(settings: SharedSecretSettings): Dialect {
  return {
    ...standard(settings),
    authorizationParameters: { scope: 'openid email', prompt: 'select_account' },
    // Google's tokens name their issuer with or without the scheme.
    issuers: [settings.issuer, new URL(settings.issuer).host],
    // An address that Google does not host may have changed hands since Google checked it.
    vouchesForEmail: ({ email = '', email_verified, hd }) =>
      email_verified && (email.endsWith('@gmail.com') || hd !== undefined),
  };
}

function apple({ issuer, clientId, teamId, keyId, privateKey }: AppleSettings): Dialect {
  return {
    // Apple insists on a posted form whenever a scope is asked for.
    authorizationParameters: { scope: 'email', response_mode: 'form_post' },
    usesPkce: false,
    issuers: [issuer],
    revokesOnDeletion: true,
    clientSecret: () =>
      new SignJWT({ iss: teamId, sub: clientId, aud: issuer })
        .setProtectedHeader({ alg: 'ES256', kid: keyId })
        .setIssuedAt()
        .setExpirationTime('5 minutes')
        .sign(createPrivateKey(privateKey)),
    vouchesForEmail: (claims) => claims.email_verified,
  };
}

export function dialectOf(settings: ProviderSettings): Dialect {
  if (settings.kind === 'apple') return apple(settings);
  return settings.kind === 'google' ? google(settings) : standard(settings);
}
