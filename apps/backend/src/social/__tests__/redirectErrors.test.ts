import { failure } from '../../__tests__/support/client';
import { deleteExpiredRows } from '../../operations/cleanUp';
import { MINUTE } from '../../time';
import { createState } from '../returnUrl';
import { locationOf, useSocialBackend } from './socialSetup';

const { backend, start } = useSocialBackend();

const openAttempt = async () => locationOf((await start('local')).reply).searchParams.get('state')!;

function sendCallback(method: string, state: string) {
  const body = new URLSearchParams({ state, code: 'abc' });
  return method === 'POST'
    ? backend.send('/auth/social/local/callback', { method, body })
    : backend.get(`/auth/social/local/callback?${body}`);
}

const exhaustRateLimit = () => backend.query('UPDATE rate_limits SET points = 1000000');

afterEach(() => backend.query('DELETE FROM rate_limits'));

test.each(['GET', 'POST'])('a %s callback after clean-up returns as expired', async (method) => {
  const state = await openAttempt();
  backend.advanceClock(11 * MINUTE);
  await deleteExpiredRows(backend.services.db, backend.services.now());
  expect(locationOf(await sendCallback(method, state)).href).toBe('tokkun://auth?error=expired');
});

test.each(['GET', 'POST'])('a rate-limited %s callback returns to the app', async (method) => {
  const state = await openAttempt();
  await exhaustRateLimit();
  const reply = await sendCallback(method, state);
  expect(locationOf(reply).href).toBe('tokkun://auth?error=rate_limited');
});

test('a rate-limited start returns to the app', async () => {
  await openAttempt();
  await exhaustRateLimit();
  const { reply } = await start('local');
  expect(reply.status).toBe(303);
  expect(locationOf(reply).href).toBe('tokkun://auth?error=rate_limited');
});

test('a state with a return URL that is not allowed redirects nowhere', async () => {
  const reply = await sendCallback('GET', createState('other://auth'));
  expect(reply).toMatchObject(failure('social_failed'));
});
