import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { exercises, themes } from '@tokkun/content';
import { authReplySchema, serverConfigSchema } from '@tokkun/contract';

import {
  PASSWORD,
  bearer,
  createClient,
  eventually,
  failure,
  type Client,
} from '../../../apps/backend/src/__tests__/support/client';
import { sampleAccounts } from '../../sampleAccounts';
import { startStandInApi } from '../../stand-in-api';
import { createScratchDatabase, type ScratchDatabase } from '../databases';
import type { RunningServer } from '../site';
import { startDevBackend } from '../startDevBackend';

const folder = mkdtempSync(path.join(tmpdir(), 'tokkun-dev-'));
const options = { port: 0, appOrigins: [], quiet: true };
let database: ScratchDatabase;

const startBackend = () => startDevBackend({ ...options, databaseUrl: database.url });
const startStandIn = () =>
  startStandInApi({ ...options, accountsFile: path.join(folder, 'accounts.json') });

beforeAll(async () => {
  // Dropped at once, so that the dev backend has to create it.
  database = await createScratchDatabase();
  await database.drop();
});
afterAll(async () => {
  await database.drop();
  rmSync(folder, { recursive: true });
});

// One set of tests for both keeps the stand-in true to the backend.
describe.each([
  ['the dev backend', startBackend],
  ['the stand-in API', startStandIn],
])('%s', (_, start) => {
  let server: RunningServer;
  let api: Client;

  async function connect() {
    server = await start();
    api = createClient(server.url);
  }
  beforeAll(connect);
  afterAll(() => server.stop());

  const mailedCode = (email: string, subject: string) =>
    eventually(async () => {
      const [newest] = (await api.get(`/dev/inbox?to=${email}`)).body;
      expect(newest.subject).toContain(subject);
      return newest.code;
    });

  test.each(sampleAccounts)('signs $email in', async ({ id, email, password, scenario }) => {
    expect(authReplySchema.parse((await api.logIn(email, password)).body)).toMatchObject({
      user: { id },
      entitlement: { active: scenario === 'six-months' },
    });
  });

  test('serves the bundled catalog with ETags, and legal pages', async () => {
    for (const [name, list] of Object.entries({ exercises, themes })) {
      const { body, headers } = await api.get(`/catalog/${name}`);
      expect(body).toEqual(list);
      expect(
        (await api.get(`/catalog/${name}`, { 'If-None-Match': headers.get('ETag')! })).status,
      ).toBe(304);
    }
    const { termsUrl, privacyUrl } = serverConfigSchema.parse((await api.get('/config')).body);
    for (const url of [termsUrl, privacyUrl]) expect((await api.get(url)).status).toBe(200);
  });

  test('takes an account from sign-up to deletion', async () => {
    const first = await api.signUp();
    const { email } = first.user;
    expect(await api.post('/auth/signup', { email, password: PASSWORD })).toMatchObject(
      failure('email_taken'),
    );
    const confirmation = { code: await mailedCode(email, 'Confirm') };
    expect(
      (await api.post('/account/email/confirm', confirmation, bearer(first))).body.user
        .emailConfirmed,
    ).toBe(true);

    await api.post('/auth/password/forgot', { email });
    const reset = { email, code: await mailedCode(email, 'Reset'), password: 'a new password' };
    const second = (await api.post('/auth/password/reset', reset)).body;
    expect(await api.post('/auth/password/reset', reset)).toMatchObject(failure('invalid_code'));
    expect(await api.account(first)).toMatchObject(failure('sign_in_ended'));

    await api.post('/auth/logout', { refreshToken: second.refreshToken });
    expect(await api.refresh(second)).toMatchObject(failure('sign_in_ended'));
    expect((await api.deleteAccount((await api.logIn(email, reset.password)).body)).status).toBe(
      204,
    );
    expect(await api.logIn(email, reset.password)).toMatchObject(failure('invalid_credentials'));
  });

  test('keeps accounts and sign-ins over a restart', async () => {
    const signIn = await api.signUp();
    await server.stop();
    await connect();
    expect((await api.refresh(signIn)).body.user).toEqual(signIn.user);
  });
});

test('the stand-in streams one sample clip for every exercise', async () => {
  const server = await startStandIn();
  try {
    const api = createClient(server.url);
    const headers = bearer(await api.signUp());
    const linkTo = (videoId: string) => api.get(`/catalog/videos/${videoId}`, headers);
    const { url } = (await linkTo(exercises[0]!.videoId)).body;
    expect((await linkTo(exercises[1]!.videoId)).body.url).toBe(url);
    expect(await api.get(url, { Range: 'bytes=4-7' })).toMatchObject({ status: 206, body: 'ftyp' });
    expect(await linkTo('unknown')).toMatchObject(failure('not_found'));
  } finally {
    await server.stop();
  }
});
