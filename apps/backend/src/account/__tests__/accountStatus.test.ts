import { failure } from '../../__tests__/support/client';
import { useBackend } from '../../__tests__/support/testBackend';

const backend = useBackend();
const getStatus = (userId: string) => backend.post('/account/status', { userId });

test('an account exists after its sign-in has ended', async () => {
  const { user, refreshToken } = await backend.signUp();
  await backend.post('/auth/logout', { refreshToken });
  expect((await getStatus(user.id)).body).toEqual({ exists: true });
});

test('a deleted account stays deleted when its address is registered again', async () => {
  const signIn = await backend.signUp();
  await backend.deleteAccount(signIn);
  await backend.signUp(signIn.user.email);
  expect((await getStatus(signIn.user.id)).body).toEqual({ exists: false });
});

test('an address cannot be looked up in place of an id', async () => {
  expect(await getStatus('mika@tokkun.test')).toMatchObject(failure('invalid_request'));
});
