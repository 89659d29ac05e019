import { ERROR_STATUS } from '@tokkun/contract';

import { createMemoryStorage } from '../../../../../dev/node/nodeAccount';
import { loadBackend } from '../../auth/backend';
import { checkAccountStatuses, deleteAccount } from '../deleteAccount';

const user = { id: 'mei', email: 'mei@tokkun.test' };
const fetch = jest.fn();
beforeEach(() => fetch.mockReset());

const createErrorResponse = (code) =>
  Response.json({ code, message: code, requestId: '1' }, { status: ERROR_STATUS[code] });

async function loadBackendWith(storedItems: Record<string, unknown>) {
  const storage = { ...createMemoryStorage(), getAllKeys: async () => Object.keys(storedItems) };
  for (const [key, value] of Object.entries(storedItems)) {
    await storage.setItem(key, JSON.stringify(value));
  }
  return loadBackend({
    apiUrl: '',
    network: { fetch },
    secureStorage: createMemoryStorage(),
    storage,
  });
}

describe('a deletion', () => {
  let backend;
  const getStatus = () => backend.localAccounts.state.getState()[0].status;
  const deleteOnline = () => deleteAccount(backend, user, { isOnline: true });

  beforeEach(async () => {
    backend = await loadBackendWith({ 'local-accounts': [{ ...user, status: 'active' }] });
    await backend.auth.accept({ user, accessToken: 'access', refreshToken: 'refresh' }, false);
  });

  test.each([
    ['a lost response', () => Promise.reject(new Error('Connection lost'))],
    ["a proxy's error page", async () => new Response('Gateway timeout', { status: 504 })],
    ['a server fault', async () => createErrorResponse('internal_error')],
    ['a database outage', async () => createErrorResponse('unavailable')],
  ])('is unconfirmed after %s', async (_, respond) => {
    fetch.mockImplementation(respond);
    expect(await deleteOnline()).toBe('unconfirmed');
    expect(getStatus()).toBe('deletion-sent');
  });

  test('fails offline, with no request', async () => {
    await expect(deleteAccount(backend, user, { isOnline: false })).rejects.toThrow('offline');
    expect(fetch).not.toHaveBeenCalled();
    expect(getStatus()).toBe('active');
  });

  test('fails when the server refuses it', async () => {
    fetch.mockResolvedValue(createErrorResponse('sign_in_ended'));
    await expect(deleteOnline()).rejects.toMatchObject({ code: 'sign_in_ended' });
    expect(getStatus()).toBe('active');
  });

  test('fails when its access token cannot be renewed', async () => {
    fetch.mockResolvedValueOnce(createErrorResponse('access_token_invalid'));
    fetch.mockRejectedValueOnce(new Error('Connection lost'));
    await expect(deleteOnline()).rejects.toThrow('Can’t reach Tokkun');
    expect(getStatus()).toBe('active');
  });
});

describe('an account that was signed out in version 1.0.0', () => {
  test.each(['settings.ren', 'entitlement.ren'])('is found to be deleted from %s', async (key) => {
    const backend = await loadBackendWith({ [key]: {}, 'server-config': null });
    fetch.mockResolvedValue(Response.json({ exists: false }));
    await checkAccountStatuses(backend);
    expect(backend.localAccounts.state.getState()).toEqual([
      { id: 'ren', email: null, status: 'deleted' },
    ]);
  });

  test('is listed once, before the accounts that have signed in since', async () => {
    const listedAccount = { ...user, status: 'deletion-sent' };
    const backend = await loadBackendWith({
      'local-accounts': [listedAccount],
      'settings.mei': {},
      'settings.ren': {},
      'entitlement.ren': {},
    });
    expect(backend.localAccounts.state.getState()).toEqual([
      { id: 'ren', email: null, status: 'active' },
      listedAccount,
    ]);
  });
});
