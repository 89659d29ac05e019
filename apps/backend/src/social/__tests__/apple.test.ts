import { Events } from 'oauth2-mock-server';

import { atOnce, failure, newEmail } from '../../__tests__/support/client';
import { deriveKeys } from '../../secrets';
import { MINUTE } from '../../time';
import { dialectOf } from '../dialects';
import { revokeDueGrants } from '../revocations';
import { locationOf, useSocialBackend } from './socialSetup';

const { backend, provider, start, signIn } = useSocialBackend();

describe.each(['https://appleid.apple.com', 'https://account.apple.com'])(
  'the issuer %s',
  (issuer) => {
    test("is accepted in Apple's ID token", async () => {
      expect((await signIn('apple', newEmail(), { iss: issuer })).status).toBe(200);
    });

    test("is refused in another provider's ID token", async () => {
      expect(await signIn('local', newEmail(), { iss: issuer })).toMatchObject(
        failure('social_failed'),
      );
    });

    test('selects the pinned endpoints as a setting, with no request', async () => {
      const fetchSpy = jest
        .spyOn(globalThis, 'fetch')
        .mockRejectedValue(new Error('Unexpected request'));
      const client = {
        id: 'apple',
        name: 'Apple',
        clientId: 'tokkun',
        teamId: 'T',
        keyId: 'K',
        privateKey: '',
      };
      const endpoints = await dialectOf({ ...client, kind: 'apple', issuer })
        .getEndpoints()
        .finally(() => fetchSpy.mockRestore());
      expect(endpoints).toEqual({
        authorization_endpoint: 'https://appleid.apple.com/auth/authorize',
        token_endpoint: 'https://appleid.apple.com/auth/token',
        revocation_endpoint: 'https://appleid.apple.com/auth/revoke',
        jwks_uri: 'https://appleid.apple.com/auth/keys',
      });
    });
  },
);

test('any other issuer is refused', async () => {
  expect(await signIn('apple', newEmail(), { iss: 'https://apple.test' })).toMatchObject(
    failure('social_failed'),
  );
});

test('a sign-in starts at the pinned path, not the discovered one', async () => {
  expect(locationOf((await start('apple')).reply).pathname).toBe('/auth/authorize');
});

describe('a revocation that Apple refuses', () => {
  const getRevocationStatus = jest.fn();
  const readQueue = () => backend.query('TABLE pending_revocations');

  async function retryAfter(minutes: number, services = backend.services) {
    backend.advanceClock(minutes * MINUTE);
    await revokeDueGrants(services);
  }

  beforeAll(() => {
    provider.service.on(
      Events.BeforeRevoke,
      (response) => (response.statusCode = getRevocationStatus()),
    );
  });
  beforeEach(async () => {
    await backend.query('DELETE FROM pending_revocations');
    getRevocationStatus.mockReset().mockReturnValue(503);
    const { body } = await signIn('apple', newEmail());
    expect((await backend.deleteAccount(body)).status).toBe(204);
    await backend.services.background.flush();
  });

  test('is retried until it succeeds', async () => {
    await retryAfter(15);
    expect(await readQueue()).toHaveLength(1);

    getRevocationStatus.mockReturnValue(200);
    await retryAfter(15);
    expect(getRevocationStatus).toHaveBeenCalledTimes(3);
    expect(await readQueue()).toEqual([]);
  });

  test('is not retried within 15 minutes', async () => {
    await retryAfter(14);
    expect(getRevocationStatus).toHaveBeenCalledTimes(1);
  });

  test('is retried by only one of several concurrent jobs', async () => {
    backend.advanceClock(15 * MINUTE);
    await atOnce(4, () => revokeDueGrants(backend.services));
    expect(getRevocationStatus).toHaveBeenCalledTimes(2);
  });

  test('is dropped once a new SECRET_KEY makes its grant unreadable', async () => {
    await retryAfter(15, { ...backend.services, keys: await deriveKeys('another secret') });
    expect(await readQueue()).toEqual([]);
  });
});
