import { createPrivateKey } from 'node:crypto';

import { SignJWT } from 'jose';

import type { ProviderSettings } from '../settings/providerSettings';
import { discoverEndpoints, type ProviderEndpoints } from './discovery';
import type { Claims } from './idToken';

const APPLE_ORIGIN = 'https://appleid.apple.com';
const APPLE_ISSUERS = [APPLE_ORIGIN, 'https://account.apple.com'];

/** The points on which providers differ. */
export interface Dialect {
  authorizationParameters: Record<string, string>;
  usesPkce: boolean;
  issuers: string[];
  revokesOnDeletion: boolean;
  getEndpoints(): Promise<ProviderEndpoints>;
  clientSecret(): Promise<string>;
  vouchesForEmail(claims: Claims): boolean;
}

type AppleSettings = Extract<ProviderSettings, { kind: 'apple' }>;
type SharedSecretSettings = Exclude<ProviderSettings, AppleSettings>;

function standard(settings: SharedSecretSettings): Dialect {
  const { issuer, clientSecret } = settings;
  return {
    authorizationParameters: { scope: 'openid email' },
    usesPkce: true,
    issuers: [issuer],
    revokesOnDeletion: false,
    getEndpoints: () => discoverEndpoints(settings),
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
  const configuredOrigin = new URL(issuer).origin;
  const origin = APPLE_ISSUERS.includes(configuredOrigin) ? APPLE_ORIGIN : configuredOrigin;
  return {
    // Apple insists on a posted form whenever a scope is asked for.
    authorizationParameters: { scope: 'email', response_mode: 'form_post' },
    usesPkce: false,
    issuers: [origin, ...APPLE_ISSUERS],
    revokesOnDeletion: true,
    // Pinned, because Apple's discovery document has named a different issuer from its tokens.
    getEndpoints: async () => ({
      authorization_endpoint: `${origin}/auth/authorize`,
      token_endpoint: `${origin}/auth/token`,
      revocation_endpoint: `${origin}/auth/revoke`,
      jwks_uri: `${origin}/auth/keys`,
    }),
    clientSecret: () =>
      new SignJWT({ iss: teamId, sub: clientId, aud: origin })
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
