import type { AuthReply } from '@tokkun/contract';
import countBy from 'lodash/countBy';

import { atOnce, bearer, eventually, failure, newEmail } from '../../__tests__/support/client';
import { useBackend } from '../../__tests__/support/testBackend';
import { findAccountByEmail } from '../../account/accounts';
import { MINUTE } from '../../time';
import { startSignIn } from '../signIns';

const backend = useBackend();
const NEW_PASSWORD = 'ten kilometres a day';

const reset = (email: string, code: string, password = NEW_PASSWORD) =>
  backend.post('/auth/password/reset', { email, code, password });
const confirm = (signIn: AuthReply, code: string) =>
  backend.post('/account/email/confirm', { code }, bearer(signIn));
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

async function forgetPassword() {
  const signIn = await backend.signUp();
  const { email } = signIn.user;
  return { signIn, email, code: await backend.requestResetCode(email) };
}

describe('confirming an address', () => {
  test('the code mailed at sign-up confirms it, once', async () => {
    const signIn = await backend.signUp();
    const code = await backend.mailedCode(signIn.user.email, 1);
    expect(await confirm(signIn, otherThan(code))).toMatchObject(failure('invalid_code'));
    expect((await confirm(signIn, code)).body.user.emailConfirmed).toBe(true);
    expect((await backend.account(signIn)).body.user.emailConfirmed).toBe(true);
    expect(await confirm(signIn, code)).toMatchObject(failure('invalid_code'));
  });

  test('sending again replaces the code', async () => {
    const signIn = await backend.signUp();
    const first = await backend.mailedCode(signIn.user.email, 1);
    expect((await backend.post('/account/email/resend', undefined, bearer(signIn))).status).toBe(
      204,
    );
    const second = await backend.mailedCode(signIn.user.email, 2);
    expect(await confirm(signIn, first)).toMatchObject(failure('invalid_code'));
    expect((await confirm(signIn, second)).status).toBe(200);
  });

  test('a code serves one account and one purpose', async () => {
    const { user } = await backend.signUp();
    const code = await backend.mailedCode(user.email, 1);
    expect(await confirm(await backend.signUp(), code)).toMatchObject(failure('invalid_code'));
    expect(await reset(user.email, code)).toMatchObject(failure('invalid_code'));
  });
});

describe('a forgotten password', () => {
  test('a reset signs in, confirms the address and ends every earlier sign-in', async () => {
    const { signIn, email, code } = await forgetPassword();
    const { body } = await reset(email, code);
    expect((await backend.account(body)).body.user).toEqual({
      ...signIn.user,
      emailConfirmed: true,
    });
    expect(await backend.account(signIn)).toMatchObject(failure('sign_in_ended'));
    expect(await backend.refresh(signIn)).toMatchObject(failure('sign_in_ended'));
    expect(await backend.logIn(email)).toMatchObject(failure('invalid_credentials'));
    expect((await backend.logIn(email, NEW_PASSWORD)).status).toBe(200);
  });

  test('a login that checked the old password just before the reset gets no access', async () => {
    const { email, code } = await forgetPassword();
    const checked = await findAccountByEmail(backend.services.db, email);
    await reset(email, code);
    const late = await startSignIn(backend.services, checked!);
    expect(await backend.account(late)).toMatchObject(failure('sign_in_ended'));
    expect(await backend.refresh(late)).toMatchObject(failure('sign_in_ended'));
  });

  test('an unknown address gets the usual answers and no mail', async () => {
    const email = newEmail();
    expect((await backend.post('/auth/password/forgot', { email })).status).toBe(204);
    expect(await reset(email, '123456')).toMatchObject(failure('invalid_code'));
    await forgetPassword();
    expect(backend.inbox.read(email)).toEqual([]);
  });

  test('a code works once, even when sent many times at once', async () => {
    const { email, code } = await forgetPassword();
    expect(countBy(await atOnce(5, () => reset(email, code)), 'status')).toEqual({
      200: 1,
      400: 4,
    });
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries the right code gets %i', async (tries, status) => {
    const { email, code } = await forgetPassword();
    await atOnce(tries, () => reset(email, otherThan(code)));
    expect(await reset(email, code)).toMatchObject({ status });
  });

  test.each([
    [14, 200],
    [15, 400],
  ])('after %i minutes the right code gets %i', async (minutes, status) => {
    const { email, code } = await forgetPassword();
    backend.advanceClock(minutes * MINUTE);
    expect(await reset(email, code)).toMatchObject({ status });
  });

  test('a password that is too short does not use up the code', async () => {
    const { email, code } = await forgetPassword();
    expect((await reset(email, code, 'short')).body.message).toBe('Use 8 characters or more');
    expect((await reset(email, code)).status).toBe(200);
  });
});

test('neither the database nor the log holds a code, a password or a token', async () => {
  const { email, code } = await forgetPassword();
  const { body } = await reset(email, code);
  await backend.account(body);
  const log = backend.logLines.join('');
  expect(log).toContain('/auth/password/reset');
  expect(log).not.toContain(email);
  for (const text of [log, await backend.dumpDatabase()]) {
    expect(text).not.toMatch(new RegExp(`[">\\s]${code}\\b`));
    for (const secret of [NEW_PASSWORD, body.accessToken, body.refreshToken]) {
      expect(text).not.toContain(secret);
    }
  }
});

describe('with a mail server that cannot give the TLS asked of it', () => {
  const cutOff = useBackend(() => {
    const { DATABASE_URL, SMTP_URL } = backend.services.settings;
    return { DATABASE_URL, SMTP_URL: `${SMTP_URL}?requireTLS=true` };
  });

  test('sign-up still works, and sending again reports the failure', async () => {
    const signIn = await cutOff.signUp();
    await eventually(() => expect(cutOff.logLines.join('')).toContain('mail confirmation code'));
    const resent = await cutOff.post('/account/email/resend', undefined, bearer(signIn));
    expect(resent).toMatchObject(failure('unavailable'));
    expect(backend.inbox.read(signIn.user.email)).toEqual([]);
  });
});
