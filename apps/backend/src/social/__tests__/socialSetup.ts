import { generateKeyPairSync } from 'node:crypto';

import { Events, type MutableToken } from 'oauth2-mock-server';

import { startLocalProvider, type LocalProvider } from '../../../../../dev/server/localProvider';
import { useBackend } from '../../__tests__/support/testBackend';
import { randomToken, sha256 } from '../../secrets';

export const APP_ORIGIN = 'https://app.tokkun.test';
export const appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });

export const locationOf = ({ headers }: { headers: Headers }) => new URL(headers.get('Location')!);

function providerSettings(issuer: string) {
  const client = { issuer, clientId: 'tokkun' };
  const privateKey = appleKey.privateKey.export({ type: 'pkcs8', format: 'pem' });
  return [
    { ...client, id: 'local', name: 'Local ID', kind: 'standard', clientSecret: 'shared-secret' },
    { ...client, id: 'google', name: 'Google', kind: 'google', clientSecret: 'shared-secret' },
    {
      ...client,
      id: 'apple',
      name: 'Apple',
      kind: 'apple',
      teamId: 'TEAM',
      keyId: 'KEY',
      privateKey,
    },
    {
      ...client,
      id: 'down',
      name: 'Down',
      kind: 'standard',
      clientSecret: 'x',
      issuer: `${issuer}/gone`,
    },
  ];
}

/** A backend whose providers are all played by the local one, and the steps of a sign-in. */
export function useSocialBackend() {
  const provider = {} as LocalProvider;
  beforeAll(async () => {
    Object.assign(provider, await startLocalProvider('127.0.0.1'));
  });
  const backend = useBackend(() => ({
    OIDC_PROVIDERS: JSON.stringify(providerSettings(provider.url)),
    CORS_ORIGINS: APP_ORIGIN,
  }));
  afterAll(() => provider.stop());

  async function start(providerId: string, returnTo = 'tokkun://auth') {
    const verifier = randomToken();
    const query = new URLSearchParams({ challenge: sha256(verifier), returnTo });
    return { verifier, reply: await backend.get(`/auth/social/${providerId}/start?${query}`) };
  }

  /** Plays the auth browser, from the app's first address to its return. */
  async function browse(providerId: string, form: Record<string, string>, returnTo?: string) {
    const { verifier, reply } = await start(providerId, returnTo);
    const authorization = locationOf(reply);
    const callback = locationOf(await backend.get(`${authorization}&${new URLSearchParams(form)}`));
    const returned = locationOf(
      authorization.searchParams.get('response_mode') === 'form_post'
        ? await backend.send(callback.pathname, { method: 'POST', body: callback.searchParams })
        : await backend.get(callback.href),
    );
    const exchange = { ticket: returned.searchParams.get('ticket'), verifier };
    return { authorization, callback, returned, exchange };
  }

  /** A whole sign-in, with the given claims laid over the provider's own. */
  async function signIn(providerId: string, email: string, claims: object = {}) {
    const { exchange } = await browse(providerId, { email });
    const alter = ({ payload }: MutableToken) => Object.assign(payload, claims);
    provider.service.on(Events.BeforeTokenSigning, alter);
    const reply = await backend.post('/auth/social', exchange);
    provider.service.off(Events.BeforeTokenSigning, alter);
    return reply;
  }

  /** What the provider's token endpoint is next sent, and what it answers. */
  const nextTokenCall = () =>
    new Promise<Record<'sent' | 'answered', Record<string, string>>>((resolve) =>
      provider.service.once(Events.BeforeResponse, (response, request) =>
        resolve({ sent: request.body, answered: response.body }),
      ),
    );

  return { backend, provider, start, browse, signIn, nextTokenCall };
}
