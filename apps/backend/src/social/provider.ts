import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';
import { calculatePKCECodeChallenge } from 'openid-client';
import { z } from 'zod';

import { ApiError } from '../http/errors';
import type { ProviderSettings } from '../settings/providerSettings';
import { dialectOf } from './dialects';
import { PROVIDER_TIMEOUT, type ProviderEndpoints } from './discovery';
import { verifyIdToken } from './idToken';

/** What ties the provider's answer to one attempt. */
interface AttemptSecrets {
  nonce: string;
  providerVerifier: string;
}

export interface ProviderIdentity {
  providerId: string;
  subject: string;
  email: string | undefined;
  emailVouched: boolean;
  /** The token to revoke when the account is deleted, where the provider requires that. */
  grant: string | undefined;
}

export interface Provider {
  name: string;
  authorizationUrl(state: string, secrets: AttemptSecrets): Promise<string>;
  exchange(code: string, secrets: AttemptSecrets): Promise<ProviderIdentity>;
  revoke(grant: string): Promise<void>;
}

type ProviderMetadata = ProviderEndpoints & { signingKeys: JWTVerifyGetKey };

const tokensSchema = z.object({ id_token: z.string(), refresh_token: z.string().optional() });

export function createProvider(settings: ProviderSettings, publicUrl: string): Provider {
  const { id, name, clientId } = settings;
  const dialect = dialectOf(settings);
  const redirectUri = `${publicUrl}/auth/social/${id}/callback`;
  let cachedMetadata: ProviderMetadata | undefined;

  function unreachable(cause: unknown): never {
    const message = `${name} could not be reached. Please try again shortly.`;
    throw new ApiError('unavailable', { message, cause });
  }

  /** Looked up on first use, so that a provider's outage cannot stop the server from starting. */
  async function getMetadata(): Promise<ProviderMetadata> {
    if (cachedMetadata) return cachedMetadata;
    const endpoints = await dialect.getEndpoints().catch(unreachable);
    const signingKeys = createRemoteJWKSet(new URL(endpoints.jwks_uri), {
      timeoutDuration: PROVIDER_TIMEOUT,
    });
    cachedMetadata = { ...endpoints, signingKeys };
    return cachedMetadata;
  }

  // openid-client's own grant accepts one spelling of the issuer, and Google uses two.
  async function post(endpoint: string, fields: Record<string, string>): Promise<string> {
    const credentials = { client_id: clientId, client_secret: await dialect.clientSecret() };
    const response = await fetch(endpoint, {
      method: 'POST',
      body: new URLSearchParams({ ...fields, ...credentials }),
      redirect: 'error',
      signal: AbortSignal.timeout(PROVIDER_TIMEOUT),
    }).catch(unreachable);
    const body = await response.text();
    if (!response.ok) throw new Error(`${endpoint} answered ${response.status}`);
    return body;
  }

  return {
    name,

    async authorizationUrl(state, { nonce, providerVerifier }) {
      const url = new URL((await getMetadata()).authorization_endpoint);
      const parameters = {
        response_type: 'code',
        client_id: clientId,
        redirect_uri: redirectUri,
        state,
        nonce,
        ...dialect.authorizationParameters,
        ...(dialect.usesPkce && {
          code_challenge: await calculatePKCECodeChallenge(providerVerifier),
          code_challenge_method: 'S256',
        }),
      };
      for (const [key, value] of Object.entries(parameters)) url.searchParams.set(key, value);
      return url.href;
    },

    async exchange(code, { nonce, providerVerifier }) {
      const { token_endpoint, signingKeys } = await getMetadata();
      const answer = await post(token_endpoint, {
        grant_type: 'authorization_code',
        code,
        redirect_uri: redirectUri,
        ...(dialect.usesPkce && { code_verifier: providerVerifier }),
      });
      const tokens = tokensSchema.parse(JSON.parse(answer));
      const { issuers } = dialect;
      const claims = await verifyIdToken(tokens.id_token, {
        signingKeys,
        issuers,
        clientId,
        nonce,
      });
      return {
        providerId: id,
        subject: claims.sub,
        email: claims.email,
        emailVouched: dialect.vouchesForEmail(claims),
        grant: dialect.revokesOnDeletion ? tokens.refresh_token : undefined,
      };
    },

    async revoke(grant) {
      const endpoint = (await getMetadata()).revocation_endpoint;
      if (!endpoint) throw new Error(`${name} publishes no revocation endpoint`);
      await post(endpoint, { token: grant, token_type_hint: 'refresh_token' });
    },
  };
}
