import { atOnce, bearer, failure, newEmail } from '../../__tests__/support/client';
import { findAccountById } from '../../account/accounts';
import { grantEntitlement } from '../../account/entitlements';
import { DAY, later } from '../../time';
import { hasPasswordNotice } from '../passwordNotices';
import { useSocialBackend } from './socialSetup';

const { backend, browse, signIn } = useSocialBackend();
const UNVERIFIED = { email_verified: false };

async function resetPassword(email: string) {
  const code = await backend.requestResetCode(email, 0);
  return backend.post('/auth/password/reset', { email, code, password: 'a new password' });
}

test('a known identity keeps its account when its address changes or is withheld', async () => {
  const email = newEmail();
  const { user } = (await signIn('apple', email)).body;
  expect((await signIn('apple', email, { email: newEmail() })).body.user).toEqual(user);
  expect((await signIn('apple', email, { email: undefined })).body.user).toEqual(user);
});

test('simultaneous first sign-ins of one identity make one account', async () => {
  const email = newEmail();
  const attempts = await atOnce(5, () => browse('local', { email }));
  const replies = await Promise.all(
    attempts.map(({ exchange }) => backend.post('/auth/social', exchange)),
  );
  expect(new Set(replies.map(({ body }) => body.user.id)).size).toBe(1);
});

test('a confirmed account gains the identity and keeps its password and sign-ins', async () => {
  const owner = await backend.signUp();
  const { id, email } = owner.user;
  await backend.post(
    '/account/email/confirm',
    { code: await backend.mailedCode(email, 1) },
    bearer(owner),
  );
  expect((await signIn('local', email.toUpperCase())).body).toMatchObject({
    user: { id },
    passwordRemoved: false,
  });
  expect((await backend.logIn(email)).status).toBe(200);
  expect((await backend.account(owner)).status).toBe(200);
});

test('an address that the provider has not verified opens no existing account', async () => {
  const { user } = await backend.signUp();
  expect(await signIn('local', user.email, UNVERIFIED)).toMatchObject(failure('email_taken'));
  expect((await backend.logIn(user.email)).status).toBe(200);
});

describe('a removed password', () => {
  /** Returns once the mail is sent, with the reply of the sign-in that removed the password. */
  async function removePassword() {
    const { email } = (await backend.signUp()).user;
    await backend.mailedCode(email, 1);
    const { body } = await signIn('local', email);
    await backend.mailedCode(email, 2);
    return body;
  }

  test('is reported by that sign-in', async () => {
    expect((await removePassword()).passwordRemoved).toBe(true);
  });

  test('is reported again by the next sign-in, in case the first reply was lost', async () => {
    const { email } = (await removePassword()).user;
    expect((await signIn('local', email)).body.passwordRemoved).toBe(true);
  });

  test('is not reported after three days', async () => {
    const { user } = await removePassword();
    const { db, now } = backend.services;
    const account = await findAccountById(db, user.id);
    expect(await hasPasswordNotice(db, account, later(now(), 3 * DAY))).toBe(false);
  });

  test('is not reported once a new one is set', async () => {
    const { email } = (await removePassword()).user;
    const code = await backend.requestResetCode(email, 2);
    await backend.post('/auth/password/reset', { email, code, password: 'a new password' });
    expect((await signIn('local', email)).body.passwordRemoved).toBe(false);
  });

  test('is explained in a mail that names the provider', async () => {
    const { email } = (await removePassword()).user;
    expect(backend.inbox.read(email)[0]).toMatchObject({
      subject: 'Your Tokkun password was removed',
      text: expect.stringContaining('with Local ID'),
    });
  });

  test('is not reported for an account that had none', async () => {
    const email = newEmail();
    await signIn('local', email, UNVERIFIED);
    expect((await signIn('apple', email)).body.passwordRemoved).toBe(false);
  });
});

describe("someone who made an account with another person's address", () => {
  test('loses their password and sign-in when the owner arrives through a provider', async () => {
    const stranger = await backend.signUp();
    const owner = (await signIn('local', stranger.user.email)).body;
    expect((await backend.account(owner)).body.user.emailConfirmed).toBe(true);
    expect(await backend.logIn(stranger.user.email)).toMatchObject(failure('invalid_credentials'));
    expect(await backend.account(stranger)).toMatchObject(failure('sign_in_ended'));
    expect(await backend.refresh(stranger)).toMatchObject(failure('sign_in_ended'));
  });

  test.each([
    ['arrives through a provider', (email: string) => signIn('apple', email)],
    ['resets the password', resetPassword],
  ])('loses their identity when the owner %s', async (_, arrive) => {
    const email = newEmail();
    const stranger = (await signIn('local', email, UNVERIFIED)).body;
    expect((await arrive(email)).status).toBe(200);
    expect(await backend.account(stranger)).toMatchObject(failure('sign_in_ended'));
    expect(await signIn('local', email, UNVERIFIED)).toMatchObject(failure('email_taken'));
  });
});

test("a reset adds a password to a provider's account and keeps the identity", async () => {
  const email = newEmail();
  const { user } = (await signIn('local', email)).body;
  expect(await backend.logIn(email)).toMatchObject(failure('invalid_credentials'));
  await resetPassword(email);
  expect((await backend.logIn(email, 'a new password')).body.user).toEqual(user);
  expect((await signIn('local', email, { email: undefined })).body.user).toEqual(user);
});

test("deleting an account removes every row of the user's and ends access at once", async () => {
  const bystander = await backend.signUp();
  const email = newEmail();
  const leaver = (await signIn('local', email)).body;
  await backend.requestResetCode(email, 0);
  await grantEntitlement(backend.services.db, leaver.user.id, {
    plan: 'annual',
    expiresAt: new Date('2099-01-01'),
  });
  const rowsOfLeaver = async () => (await backend.dumpDatabase()).split(leaver.user.id).length - 1;
  expect(await rowsOfLeaver()).toBe(5);

  expect((await backend.deleteAccount(leaver)).status).toBe(204);
  expect(await rowsOfLeaver()).toBe(0);
  expect(await backend.dumpDatabase()).not.toContain(email);
  expect(await backend.account(leaver)).toMatchObject(failure('sign_in_ended'));
  expect(await backend.refresh(leaver)).toMatchObject(failure('sign_in_ended'));
  expect((await backend.account(bystander)).status).toBe(200);
  expect((await backend.signUp(email)).entitlement.plan).toBeNull();
});
