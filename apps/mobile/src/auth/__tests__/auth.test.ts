import { randomUUID } from 'node:crypto';

import { createMemoryStorage } from '../../../../../dev/node/nodeAccount';
import { createScratchDatabase } from '../../../../../dev/server/databases';
import { startDevBackend } from '../../../../../dev/server/startDevBackend';
import { createApi } from '../../api/api';
import { loadAuth } from '../auth';
import { MAX_PENDING_LOGOUTS } from '../authReducer';

let database, backend;
beforeAll(async () => {
  database = await createScratchDatabase();
  backend = await startDevBackend({
    databaseUrl: database.url,
    port: 0,
    appOrigins: [],
    rateLimitMultiplier: 100,
    quiet: true,
  });
});
afterAll(async () => {
  await backend.stop();
  await database.drop();
});

const readFailureOptions = { lastEmail: '', onReadError: jest.fn() };
const newCredentials = () => ({ email: `${randomUUID()}@tokkun.test`, password: 'long enough' });

/** Signed in with a dead access token. `afterRefresh` runs once the server has answered one. */
async function phoneDueForRefresh() {
  const phone = { refreshes: 0, afterRefresh: async () => {}, storage: createMemoryStorage() };
  async function watchedFetch(url, init) {
    const response = await fetch(url, init);
    if (url.endsWith('/auth/refresh')) {
      phone.refreshes += 1;
      await phone.afterRefresh();
    }
    return response;
  }
  const api = createApi({ fetch: watchedFetch }, backend.url);
  const auth = await loadAuth(phone.storage, api, readFailureOptions);
  const reply = await api.signUp(newCredentials());
  await auth.accept({ ...reply, accessToken: 'expired' }, true);
  return Object.assign(phone, { api, auth, reply, readAccount: () => auth.withToken(api.account) });
}

test('ten calls at once share one refresh, whose token is saved', async () => {
  const phone = await phoneDueForRefresh();
  const accounts = await Promise.all(Array.from({ length: 10 }, phone.readAccount));

  expect(accounts.map(({ user }) => user.id)).toEqual(Array(10).fill(phone.reply.user.id));
  expect(phone.refreshes).toBe(1);
  const { signIn } = (
    await loadAuth(phone.storage, phone.api, readFailureOptions)
  ).state.getState();
  expect(signIn).toEqual(phone.auth.state.getState().signIn);
  expect(signIn.refreshToken).not.toBe(phone.reply.refreshToken);
});

test('the saved sign-in fits the 2,048 bytes of a secure store with the longest address', async () => {
  const phone = await phoneDueForRefresh();
  for (let count = 0; count < 2 * MAX_PENDING_LOGOUTS; count += 1) {
    await phone.auth.signOut();
    await phone.auth.accept(phone.reply, true);
  }
  await phone.auth.setFlags({ passwordRemoved: false, isEmailPromptDismissed: true });
  expect((await phone.storage.getItem('sign-in')).length + 254).toBeLessThan(2048);
});

test('a refresh whose reply is lost signs nobody out', async () => {
  const phone = await phoneDueForRefresh();
  phone.afterRefresh = () => Promise.reject(new Error('Connection lost'));
  await expect(phone.readAccount()).rejects.toThrow('Can’t reach Tokkun');

  phone.afterRefresh = async () => {};
  expect((await phone.readAccount()).user).toEqual(phone.reply.user);
});

test('a sign-in that the server has ended asks for a new one', async () => {
  const phone = await phoneDueForRefresh();
  await phone.api.logOut(phone.reply.refreshToken);

  await expect(phone.readAccount()).rejects.toMatchObject({ code: 'sign_in_ended' });
  expect(phone.auth.state.getState()).toMatchObject({
    signIn: null,
    endedFor: phone.reply.user.email,
  });
});

test('a refresh that lands after sign-out does not undo it', async () => {
  const phone = await phoneDueForRefresh();
  phone.afterRefresh = phone.auth.signOut;

  await expect(phone.readAccount()).rejects.toThrow('sign in again');
  expect(phone.auth.state.getState().signIn).toBeNull();
});

test('a call begun by one account is never repeated as the next', async () => {
  const phone = await phoneDueForRefresh();
  const next = await phone.api.signUp(newCredentials());
  phone.afterRefresh = () => phone.auth.accept(next, true);

  await expect(phone.auth.withToken(phone.api.deleteAccount)).rejects.toThrow('Another account');
  expect((await phone.readAccount()).user).toEqual(next.user);
});
