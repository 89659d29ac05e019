import { text } from 'node:stream/consumers';

import { jwtVerify } from 'jose';
import { Events } from 'oauth2-mock-server';

import { failure, newEmail } from '../../__tests__/support/client';
import { randomToken } from '../../secrets';
import { MINUTE } from '../../time';
import { APP_ORIGIN, appleKey, locationOf, useSocialBackend } from './socialSetup';

const { backend, provider, start, browse, signIn, nextTokenCall } = useSocialBackend();

test('the public config names the providers and the legal links, and nothing else', async () => {
  expect((await backend.get('/config')).body).toEqual({
    providers: [
      { id: 'local', name: 'Local ID' },
      { id: 'google', name: 'Google' },
      { id: 'apple', name: 'Apple' },
      { id: 'down', name: 'Down' },
    ],
    termsUrl: `${backend.url}/terms`,
    privacyUrl: `${backend.url}/privacy`,
  });
});

describe('the way through the browser', () => {
  test('the provider redirects to the server, and the app gets only a ticket', async () => {
    const email = newEmail();
    const { authorization, returned, exchange } = await browse('local', { email });
    expect(Object.fromEntries(authorization.searchParams)).toMatchObject({
      redirect_uri: `${backend.url}/auth/social/local/callback`,
      code_challenge_method: 'S256',
      scope: 'openid email',
    });
    expect(returned.href).toBe(`tokkun://auth?ticket=${exchange.ticket}`);

    const tokenCall = nextTokenCall();
    const { body } = await backend.post('/auth/social', exchange);
    expect((await backend.account(body)).body.user).toMatchObject({ email, emailConfirmed: true });
    expect((await tokenCall).sent).toMatchObject({
      client_secret: 'shared-secret',
      code_verifier: expect.any(String),
    });
  });

  test("a ticket is useless without the app's verifier, and works once with it", async () => {
    const { exchange } = await browse('apple', { email: newEmail() });
    const intercepted = { ...exchange, verifier: randomToken() };
    expect(await backend.post('/auth/social', intercepted)).toMatchObject(failure('social_failed'));
    expect((await backend.post('/auth/social', exchange)).status).toBe(200);
    expect(await backend.post('/auth/social', exchange)).toMatchObject(failure('social_failed'));
  });

  test('whoever started an attempt cannot finish it without the ticket', async () => {
    const { authorization, exchange } = await browse('local', { email: newEmail() });
    const guess = { ...exchange, ticket: authorization.searchParams.get('state') };
    expect(await backend.post('/auth/social', guess)).toMatchObject(failure('social_failed'));
  });

  test('a callback is taken once, and only for the provider that was asked', async () => {
    const { callback } = await browse('local', { email: newEmail() });
    expect(locationOf(await backend.get(callback.href)).href).toBe('tokkun://auth?error=expired');
    const state = locationOf((await start('local')).reply).searchParams.get('state');
    const crossed = await backend.get(`/auth/social/google/callback?state=${state}&code=abc`);
    expect(locationOf(crossed).href).toBe('tokkun://auth?error=expired');
  });

  test('an attempt lasts ten minutes', async () => {
    const { exchange } = await browse('local', { email: newEmail() });
    backend.advanceClock(10 * MINUTE);
    expect(await backend.post('/auth/social', exchange)).toMatchObject(failure('social_failed'));
  });

  test('cancelling, and a provider that is down, both return to the app', async () => {
    const { returned } = await browse('local', { email: '', cancel: '' }, `${APP_ORIGIN}/auth`);
    expect(returned.href).toBe(`${APP_ORIGIN}/auth?error=cancelled`);
    expect(locationOf((await start('down')).reply).href).toBe('tokkun://auth?error=failed');
  });

  test.each([
    'other://auth',
    'tokkun://auth.other',
    `${APP_ORIGIN}.other.test/`,
    `${APP_ORIGIN}@other.test/`,
  ])('the return address %s is refused', async (returnTo) => {
    expect((await start('local', returnTo)).reply).toMatchObject(failure('invalid_request'));
  });

  test('an unknown provider returns to the app', async () => {
    expect(locationOf((await start('nobody')).reply).href).toBe('tokkun://auth?error=failed');
  });
});

describe('the ID token', () => {
  test.each([
    ['another issuer', { iss: 'https://other.test' }],
    ['another audience', { aud: 'other-app' }],
    ['another authorised party', { aud: ['tokkun', 'other-app'], azp: 'other-app' }],
    ['a past expiry', { exp: 1_000 }],
    ['no expiry', { exp: undefined }],
    ['another nonce', { nonce: 'other' }],
    ['no nonce', { nonce: undefined }],
    ['no subject', { sub: undefined }],
    ['no address', { email: undefined }],
  ])('is refused with %s', async (_, claims) => {
    expect(await signIn('local', newEmail(), claims)).toMatchObject(failure('social_failed'));
  });

  test('is refused with a signature that is not its own', async () => {
    provider.service.once(Events.BeforeResponse, ({ body }) => {
      body.id_token = body.id_token.replace(/[^.]+$/, body.access_token.split('.')[2]);
    });
    expect(await signIn('local', newEmail())).toMatchObject(failure('social_failed'));
  });

  test('never comes if the provider refuses the code', async () => {
    provider.service.once(Events.BeforeResponse, (response) =>
      Object.assign(response, { statusCode: 400, body: { error: 'invalid_grant' } }),
    );
    expect(await signIn('local', newEmail())).toMatchObject(failure('social_failed'));
  });
});

describe('Google', () => {
  test('may leave the scheme off its issuer, and no other provider may', async () => {
    const claims = { iss: new URL(provider.url).host };
    expect((await signIn('google', newEmail())).status).toBe(200);
    expect((await signIn('google', newEmail(), claims)).status).toBe(200);
    expect(await signIn('local', newEmail(), claims)).toMatchObject(failure('social_failed'));
  });

  test.each([
    ['gmail.com', {}, true],
    ['dojo.test', { hd: 'dojo.test' }, true],
    ['dojo.test', {}, false],
  ])('vouches for an address at %s with %j: %s', async (domain, claims, emailConfirmed) => {
    expect((await signIn('google', newEmail(domain), claims)).body.user).toMatchObject({
      emailConfirmed,
    });
  });
});

describe('Apple', () => {
  test('posts its answer, gets no PKCE, and is sent an ES256 client secret', async () => {
    const email = newEmail('privaterelay.appleid.com');
    const { authorization, exchange } = await browse('apple', { email });
    expect(authorization.searchParams.get('response_mode')).toBe('form_post');
    expect(authorization.searchParams.has('code_challenge')).toBe(false);

    const tokenCall = nextTokenCall();
    expect((await backend.post('/auth/social', exchange)).body.user.email).toBe(email);
    const { sent } = await tokenCall;
    expect(sent).not.toHaveProperty('code_verifier');
    expect(await jwtVerify(sent.client_secret!, appleKey.publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY' },
      payload: { iss: 'TEAM', sub: 'tokkun', aud: provider.url },
    });
  });

  test.each([
    ['true', true],
    ['false', false],
  ])('email_verified "%s" means %s', async (email_verified, emailConfirmed) => {
    expect((await signIn('apple', newEmail(), { email_verified })).body.user).toMatchObject({
      emailConfirmed,
    });
  });

  test('has its own word for cancelling', async () => {
    const state = locationOf((await start('apple')).reply).searchParams.get('state')!;
    const body = new URLSearchParams({ state, error: 'user_cancelled_authorize' });
    const reply = await backend.send('/auth/social/apple/callback', { method: 'POST', body });
    expect(locationOf(reply).href).toBe('tokkun://auth?error=cancelled');
  });

  test('has its grant stored encrypted, and revoked when the account is deleted', async () => {
    const tokenCall = nextTokenCall();
    const { body } = await signIn('apple', newEmail());
    const grant = (await tokenCall).answered.refresh_token;
    expect(await backend.dumpDatabase()).not.toContain(grant);

    const revocation = new Promise<string>((resolve) =>
      provider.service.once(Events.BeforeRevoke, (_, request) => resolve(text(request))),
    );
    await backend.deleteAccount(body);
    expect(new URLSearchParams(await revocation).get('token')).toBe(grant);
  });
});
