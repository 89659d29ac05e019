import { atOnce, newEmail } from '../../__tests__/support/client';
import { useBackend } from '../../__tests__/support/testBackend';

const backend = useBackend(() => ({ RATE_LIMIT_MULTIPLIER: '1' }));

const postForm = (path: string, fields: Record<string, string>) =>
  backend.send(path, { method: 'POST', body: new URLSearchParams(fields) });
const requestCode = (email: string) => postForm('/account/delete', { email });
const confirmDeletion = (email: string, code: string) =>
  postForm('/account/delete/confirm', { email, code });

async function startDeletion() {
  const { user } = await backend.signUp();
  await backend.mailedCode(user.email, 1);
  await requestCode(user.email);
  return { ...user, code: await backend.mailedCode(user.email, 2) };
}

beforeEach(() => backend.query('DELETE FROM rate_limits'));

test('the mailed code deletes every row of the account', async () => {
  const { id, email, code } = await startDeletion();
  expect((await confirmDeletion(` ${email.toUpperCase()}`, code)).body).toContain(
    'Your account is deleted',
  );
  const dump = await backend.dumpDatabase();
  expect(dump).not.toContain(id);
  expect(dump).not.toContain(email);
});

test("another account's code deletes nothing", async () => {
  const { email } = await startDeletion();
  const { code } = await startDeletion();
  expect(await confirmDeletion(email, code)).toMatchObject({
    status: 400,
    body: expect.stringContaining('That code is wrong'),
  });
  expect((await backend.logIn(email)).status).toBe(200);
});

test('a password reset code deletes nothing', async () => {
  const { email } = await startDeletion();
  await confirmDeletion(email, await backend.requestResetCode(email, 2));
  expect((await backend.logIn(email)).status).toBe(200);
});

test('an unknown address gets the same page, and no mail', async () => {
  const { email } = (await backend.signUp()).user;
  const unknownEmail = newEmail();
  const expectedPage = (await requestCode(email)).body.replace(email, unknownEmail);
  expect((await requestCode(unknownEmail)).body).toBe(expectedPage);
  await backend.services.background.flush();
  expect(backend.inbox.read(unknownEmail)).toEqual([]);
});

test('an invalid address is shown again as text, with its error', async () => {
  const { status, body } = await requestCode('"><b>mika');
  expect(status).toBe(400);
  expect(body).toContain('value="&quot;&gt;&lt;b&gt;mika"');
  expect(body).toContain('Enter an e-mail address');
});

test.each([
  ['address', 5, () => requestCode('mika@tokkun.test')],
  ['client', 60, () => confirmDeletion(newEmail(), '123456')],
])('the rate limit per %s is shown on the page', async (_, allowance, submitForm) => {
  await atOnce(allowance, submitForm);
  const { status, headers, body } = await submitForm();
  expect(status).toBe(429);
  expect(headers.get('Content-Type')).toContain('text/html');
  expect(body).toContain('Too many attempts');
});
