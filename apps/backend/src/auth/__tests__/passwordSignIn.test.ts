import { authReplySchema } from '@tokkun/contract';
import countBy from 'lodash/countBy';

import { PASSWORD, atOnce, failure, newEmail } from '../../__tests__/support/client';
import { useBackend } from '../../__tests__/support/testBackend';

const backend = useBackend();

test('signing up answers tokens, an unconfirmed user and no entitlement', async () => {
  const email = newEmail();
  const { status, body, headers } = await backend.post('/auth/signup', {
    email,
    password: PASSWORD,
  });
  expect(status).toBe(201);
  expect(headers.get('Cache-Control')).toBe('no-store');
  expect(body).toEqual(authReplySchema.parse(body));
  expect(body).toMatchObject({
    user: { email, emailConfirmed: false },
    entitlement: { active: false, plan: null, expiresAt: null },
  });
  expect((await backend.account(body)).body.user).toEqual(body.user);
});

test('addresses are trimmed and case-blind', async () => {
  const { user } = await backend.signUp('  Mika@Tokkun.TEST ');
  expect(user.email).toBe('mika@tokkun.test');
  expect((await backend.logIn('MIKA@tokkun.test  ')).body.user).toEqual(user);
  const again = await backend.post('/auth/signup', {
    email: 'mikA@tokkun.test',
    password: PASSWORD,
  });
  expect(again).toMatchObject(failure('email_taken'));
});

test.each([
  [7, 400],
  [8, 201],
  [128, 201],
  [129, 400],
])('a password of %i characters gets %i', async (length, status) => {
  const credentials = { email: newEmail(), password: 'x'.repeat(length) };
  expect(await backend.post('/auth/signup', credentials)).toMatchObject({ status });
});

test('every character of a password counts, however its accents are encoded', async () => {
  const email = newEmail();
  const padding = 'x'.repeat(100);
  await backend.post('/auth/signup', { email, password: `${padding}caf\u00e9` });
  expect((await backend.logIn(email, `${padding}cafe\u0301`)).status).toBe(200);
  expect((await backend.logIn(email, `${padding}cafe`)).status).toBe(401);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { user } = await backend.signUp();
  const wrong = await backend.logIn(user.email, 'not the password');
  const unknown = await backend.logIn(newEmail());
  expect(wrong).toMatchObject(failure('invalid_credentials'));
  expect(unknown).toMatchObject({
    status: 401,
    body: { ...wrong.body, requestId: expect.any(String) },
  });
});

test('a short wrong password is just wrong', async () => {
  const { user } = await backend.signUp();
  expect(await backend.logIn(user.email, 'abc')).toMatchObject(failure('invalid_credentials'));
});

test('a login whose account is deleted while its password is checked gets 401', async () => {
  const signIn = await backend.signUp();
  const { signIns } = backend.services;
  const { insert } = signIns;
  jest.spyOn(signIns, 'insert').mockImplementationOnce(async (row) => {
    await backend.deleteAccount(signIn);
    return insert(row);
  });
  expect(await backend.logIn(signIn.user.email)).toMatchObject(failure('sign_in_ended'));
});

test.each([
  'tom&jerry@example.com',
  "o'neil+a=b/c@tokkun.test",
  'mika@bücher.test',
  'mika@例え.テスト',
])('%s can sign up, receive mail and sign in', async (email) => {
  await backend.signUp(email);
  expect(await backend.requestResetCode(email)).toMatch(/^\d{6}$/);
  expect((await backend.logIn(email)).body.user.email).toBe(email);
});

test.each(['xn--bcher-kva.test', 'BÜCHER.test', 'bu\u0308cher.test'])(
  'the domain %s is the same as bücher.test',
  async (domain) => {
    const { user } = await backend.signUp(newEmail('bücher.test'));
    expect((await backend.logIn(user.email.replace('bücher.test', domain))).body.user).toEqual(
      user,
    );
  },
);

test.each([
  'mika@tokkun',
  'mika@tokkun..test',
  'mi ka@tokkun.test',
  'a,b@tokkun.test',
  '<a>@tokkun.test',
  'mika@tok\u3000kun.test',
  'mika@a／b.test',
])('the address %s is refused', async (email) => {
  const { body } = await backend.post('/auth/signup', { email, password: PASSWORD });
  expect(body.message).toBe('Enter an e-mail address, like name@example.com');
});

test('twenty sign-ups at once make one account', async () => {
  const credentials = { email: newEmail(), password: PASSWORD };
  const replies = await atOnce(20, () => backend.post('/auth/signup', credentials));
  expect(countBy(replies, 'status')).toEqual({ 201: 1, 409: 19 });
});

test('passwords and refresh tokens are stored only as hashes', async () => {
  const { refreshToken } = await backend.signUp();
  const dump = await backend.dumpDatabase();
  expect(dump).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
  for (const secret of [PASSWORD, ...refreshToken.split('.')]) expect(dump).not.toContain(secret);
});
