import { authReplySchema, type AuthReply } from '@tokkun/contract';

import { atOnce, failure } from '../../__tests__/support/client';
import { useBackend } from '../../__tests__/support/testBackend';
import { DAY, MINUTE } from '../../time';

const backend = useBackend();

const successorOf = async (signIn: AuthReply) =>
  authReplySchema.parse((await backend.refresh(signIn)).body);

async function expectEnded(signIn: AuthReply) {
  expect(await backend.account(signIn)).toMatchObject(failure('sign_in_ended'));
  expect(await backend.refresh(signIn)).toMatchObject(failure('sign_in_ended'));
}

test('a refresh answers new tokens for the same user, in one statement', async () => {
  const first = await backend.signUp();
  await backend.mailedCode(first.user.email, 1);
  const statements = jest.spyOn(backend.services.db.$client, 'query');
  const second = await successorOf(first);
  expect(statements).toHaveBeenCalledTimes(1);
  statements.mockRestore();
  expect(second.refreshToken).not.toBe(first.refreshToken);
  expect(second.user).toEqual(first.user);
  expect((await backend.account(second)).status).toBe(200);
});

test('lost replies sign nobody out', async () => {
  const held = await backend.signUp();
  await successorOf(held);
  await successorOf(held);
  const received = await successorOf(held);
  expect((await backend.refresh(received)).status).toBe(200);
});

test('a retry revokes the unused successor, and presenting that ends the sign-in', async () => {
  const first = await backend.signUp();
  const revoked = await successorOf(first);
  const replacement = await successorOf(first);
  expect(await backend.refresh(revoked)).toMatchObject(failure('sign_in_ended'));
  for (const signIn of [revoked, replacement, first]) await expectEnded(signIn);
});

test('presenting an older token ends that sign-in and no other', async () => {
  const first = await backend.signUp();
  const otherPhone = (await backend.logIn(first.user.email)).body;
  const third = await successorOf(await successorOf(first));
  expect(await backend.refresh(first)).toMatchObject(failure('sign_in_ended'));
  await expectEnded(third);
  expect((await backend.refresh(otherPhone)).status).toBe(200);
});

test('simultaneous refreshes with one token count as retries', async () => {
  const held = await backend.signUp();
  await atOnce(10, () => successorOf(held));
  expect((await backend.refresh(await successorOf(held))).status).toBe(200);
});

test('a token that was never issued is a dead sign-in', async () => {
  expect(await backend.refresh({ refreshToken: 'made.up' })).toMatchObject(
    failure('sign_in_ended'),
  );
});

test('logout ends access at once, can be repeated, and spares other phones', async () => {
  const signIn = await backend.signUp();
  const otherPhone = (await backend.logIn(signIn.user.email)).body;
  const logOut = () => backend.post('/auth/logout', { refreshToken: signIn.refreshToken });
  expect((await logOut()).status).toBe(204);
  await expectEnded(signIn);
  expect((await logOut()).status).toBe(204);
  expect((await backend.account(otherPhone)).status).toBe(200);
});

test('an access token cannot delete the account after logout', async () => {
  const signIn = await backend.signUp();
  await backend.post('/auth/logout', { refreshToken: signIn.refreshToken });
  expect(await backend.deleteAccount(signIn)).toMatchObject(failure('sign_in_ended'));
  expect((await backend.logIn(signIn.user.email)).status).toBe(200);
});

test('a repeated deletion succeeds and spares a new account with the same address', async () => {
  const deletedSignIn = await backend.signUp();
  await backend.deleteAccount(deletedSignIn);
  const newSignIn = await backend.signUp(deletedSignIn.user.email);
  expect((await backend.deleteAccount(deletedSignIn)).status).toBe(204);
  expect((await backend.account(newSignIn)).status).toBe(200);
});

test('a missing, altered or unsigned access token asks for a refresh, not a sign-in', async () => {
  const signIn = await backend.signUp();
  const [header, payload] = signIn.accessToken.split('.');
  const otherSignature = (await backend.signUp()).accessToken.split('.')[2];
  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${payload}.`;
  for (const accessToken of [
    '',
    signIn.refreshToken,
    unsigned,
    `${header}.${payload}.${otherSignature}`,
  ]) {
    expect(await backend.account({ accessToken })).toMatchObject(failure('access_token_invalid'));
  }
});

test('an access token lasts 15 minutes', async () => {
  const signIn = await backend.signUp();
  backend.advanceClock(14 * MINUTE);
  expect((await backend.account(signIn)).status).toBe(200);
  backend.advanceClock(MINUTE);
  expect(await backend.account(signIn)).toMatchObject(failure('access_token_invalid'));
  expect((await backend.account(await successorOf(signIn))).status).toBe(200);
});

test('a sign-in lasts until 180 days after its last refresh', async () => {
  let signIn = await backend.signUp();
  for (const days of [179, 179]) {
    backend.advanceClock(days * DAY);
    signIn = await successorOf(signIn);
  }
  backend.advanceClock(180 * DAY);
  expect(await backend.refresh(signIn)).toMatchObject(failure('sign_in_ended'));
});
