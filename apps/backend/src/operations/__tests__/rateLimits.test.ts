import countBy from 'lodash/countBy';

import { atOnce, failure, newEmail, type Client } from '../../__tests__/support/client';
import { useBackend } from '../../__tests__/support/testBackend';

const OWNER_ADDRESS = '198.51.100.1';
const STRANGER_ADDRESS = '192.0.2.1';

const direct = useBackend(() => ({ RATE_LIMIT_MULTIPLIER: '1' }));
const proxied = useBackend(() => ({
  DATABASE_URL: direct.services.settings.DATABASE_URL,
  RATE_LIMIT_MULTIPLIER: '1',
  TRUSTED_PROXIES: '1',
}));
const either = (index: number) => (index % 2 ? direct : proxied);

const statusCounts = async (count: number, act: (index: number) => Promise<{ status: number }>) =>
  countBy(await atOnce(count, act), 'status');
const knock = (instance: Client, forwardedFor: string) =>
  instance.post('/auth/social', {}, { 'X-Forwarded-For': forwardedFor });

beforeEach(() => direct.query('DELETE FROM rate_limits'));

test('instances share ten password tries per address, until the window ends', async () => {
  const { email } = (await direct.signUp()).user;
  expect(await statusCounts(12, (index) => either(index).logIn(email, 'wrong password'))).toEqual({
    401: 10,
    429: 2,
  });
  const refused = await direct.logIn(email);
  expect(refused).toMatchObject(failure('rate_limited'));
  expect(refused.body.message).toBe('Too many attempts. Try again in 15 minutes.');
  expect(refused.headers.get('Retry-After')).toMatch(/^\d{3}$/);
  expect((await direct.logIn(newEmail())).status).toBe(401);

  await direct.query('UPDATE rate_limits SET expire = 1');
  expect((await direct.logIn(email)).status).toBe(200);
});

test('a right password clears the count of wrong ones', async () => {
  const { email } = (await direct.signUp()).user;
  await atOnce(9, () => direct.logIn(email, 'wrong password'));
  await direct.logIn(email);
  expect((await direct.logIn(email)).status).toBe(200);
});

describe('mails to one address', () => {
  const requestMail = (email: string, clientAddress: string) =>
    proxied.post('/auth/password/forgot', { email }, { 'X-Forwarded-For': clientAddress });

  test('are limited to five an hour for one client, across instances', async () => {
    const body = { email: newEmail() };
    expect(
      await statusCounts(6, (index) => either(index).post('/auth/password/forgot', body)),
    ).toEqual({ 204: 5, 429: 1 });
  });

  test('are limited to twenty an hour across all clients', async () => {
    const email = newEmail();
    expect(await statusCounts(21, (index) => requestMail(email, `192.0.2.${index}`))).toEqual({
      204: 20,
      429: 1,
    });
  });

  test("cost the shared allowance nothing once a client's own is spent", async () => {
    const email = newEmail();
    await atOnce(25, () => requestMail(email, STRANGER_ADDRESS));
    expect((await requestMail(email, OWNER_ADDRESS)).status).toBe(204);
  });
});

describe('wrong reset codes', () => {
  let email: string;
  beforeEach(async () => {
    email = (await proxied.signUp()).user.email;
    await proxied.mailedCode(email, 1);
  });

  const submitCode = (code: string, clientAddress: string) =>
    proxied.post(
      '/auth/password/reset',
      { email, code, password: 'a new password' },
      { 'X-Forwarded-For': clientAddress },
    );

  async function requestCode(clientAddress: string) {
    const mailCount = proxied.inbox.read(email).length;
    const headers = { 'X-Forwarded-For': clientAddress };
    expect((await proxied.post('/auth/password/forgot', { email }, headers)).status).toBe(204);
    return proxied.mailedCode(email, mailCount + 1);
  }

  async function guessNewCode(clientAddress: string, guessCount = 5) {
    const wrongCode = (await requestCode(clientAddress)) === '000000' ? '000001' : '000000';
    return statusCounts(guessCount, () => submitCode(wrongCode, clientAddress));
  }

  test('cost nothing while no code is requested', async () => {
    expect(await statusCounts(55, () => submitCode('123456', OWNER_ADDRESS))).toEqual({ 400: 55 });
    expect((await submitCode(await requestCode(OWNER_ADDRESS), OWNER_ADDRESS)).status).toBe(200);
  });

  test('from a stranger who has used up their mails do not block the owner', async () => {
    for (let index = 0; index < 4; index++) await requestCode(STRANGER_ADDRESS);
    await guessNewCode(STRANGER_ADDRESS);
    expect((await submitCode(await requestCode(OWNER_ADDRESS), OWNER_ADDRESS)).status).toBe(200);
  });

  test("block their client after ten, and leave the owner's code valid", async () => {
    await guessNewCode(STRANGER_ADDRESS);
    await guessNewCode(STRANGER_ADDRESS);
    expect(await guessNewCode(STRANGER_ADDRESS, 45)).toEqual({ 429: 45 });
    expect((await submitCode(proxied.inbox.read(email)[0]!.code!, OWNER_ADDRESS)).status).toBe(200);
  });

  test('are limited to fifty a day across all clients', async () => {
    for (let index = 0; index < 10; index++) {
      expect(await guessNewCode(`192.0.2.${index}`)).toEqual({ 400: 5 });
    }
    expect(await guessNewCode('192.0.2.10')).toEqual({ 429: 5 });
  });
});

test('a forwarding header is ignored unless a proxy is trusted', async () => {
  expect(await statusCounts(61, (index) => knock(direct, `192.0.2.${index}`))).toEqual({
    400: 60,
    429: 1,
  });
});

test("behind a trusted proxy, only the proxy's own entry counts", async () => {
  expect(
    await statusCounts(61, (index) => knock(proxied, `192.0.2.${index}, 198.51.100.1`)),
  ).toEqual({ 400: 60, 429: 1 });
  expect((await knock(proxied, '198.51.100.2')).status).toBe(400);
});

test.each([
  ['198.51.100.1', '198.51.100.1'],
  ['[2001:db8::1]', '2001:db8::1'],
  ['[::ffff:198.51.100.1]', '198.51.100.1'],
])('the port that a proxy appends to %s is ignored', async (host, bareAddress) => {
  expect(await statusCounts(60, (index) => knock(proxied, `${host}:${4000 + index}`))).toEqual({
    400: 60,
  });
  expect((await knock(proxied, bareAddress)).status).toBe(429);
  expect((await knock(proxied, '198.51.100.2:4000')).status).toBe(400);
});

test('an IPv6 network counts as one client', async () => {
  expect(await statusCounts(61, (index) => knock(proxied, `2001:db8::${index}`))).toEqual({
    400: 60,
    429: 1,
  });
  expect((await knock(proxied, '2001:db8:0:1::1')).status).toBe(400);
});

test('a limited client stays signed in', async () => {
  const signIn = await direct.signUp();
  await atOnce(60, () => knock(direct, ''));
  expect(await direct.logIn(signIn.user.email)).toMatchObject(failure('rate_limited'));
  expect((await direct.refresh(signIn)).status).toBe(200);
});
