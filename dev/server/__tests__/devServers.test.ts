import { exercises, themes } from '@tokkun/content';
import { authReplySchema, serverConfigSchema } from '@tokkun/contract';

import {
  bearer,
  createClient,
  failure,
  type Client,
} from '../../../apps/backend/src/__tests__/support/client';
import { sampleAccounts } from '../../sampleAccounts';
import { startStandInApi } from '../../stand-in-api';
import { createScratchDatabase, type ScratchDatabase } from '../databases';
import type { RunningServer } from '../site';
import { startDevBackend } from '../startDevBackend';

const options = { port: 0, appOrigins: [], quiet: true };
let database: ScratchDatabase;

const startBackend = () => startDevBackend({ ...options, databaseUrl: database.url });
const startStandIn = () => startStandInApi(options);

beforeAll(async () => {
  // Dropped at once, so that the dev backend has to create it.
  database = await createScratchDatabase();
  await database.drop();
});
afterAll(() => database.drop());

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

  test('gives each address its own user id, the same at each sign-in', async () => {
    const { user } = await api.signUp();
    expect((await api.logIn(user.email)).body.user.id).toBe(user.id);
    expect((await api.signUp()).user.id).not.toBe(user.id);
  });

  test('ends a sign-in that another server made', async () => {
    expect(await api.refresh({ refreshToken: 'family.secret' })).toMatchObject(
      failure('sign_in_ended'),
    );
  });

  test('keeps accounts and sign-ins over a restart', async () => {
    const signIn = await api.signUp();
    await server.stop();
    await connect();
    expect((await api.refresh(signIn)).body.user.id).toBe(signIn.user.id);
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
