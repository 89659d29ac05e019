import type { AuthReply } from '@tokkun/contract';

import { bearer, failure } from '../../__tests__/support/client';
import { useBackend } from '../../__tests__/support/testBackend';

const backend = useBackend(() => ({ RATE_LIMIT_MULTIPLIER: '1' }));
let signIn: AuthReply;
let email: string;
let confirmationCode: string;

const resendConfirmation = () => backend.post('/account/email/resend', undefined, bearer(signIn));

const readMailCounters = () =>
  backend.query("SELECT * FROM rate_limits WHERE key LIKE '%mail:%' AND points <> 0 ORDER BY key");

async function requestReset() {
  await backend.post('/auth/password/forgot', { email });
  await backend.services.background.flush();
}

beforeEach(async () => {
  backend.setSmtpFault(null);
  await backend.query('DELETE FROM rate_limits');
  signIn = await backend.signUp();
  email = signIn.user.email;
  confirmationCode = await backend.mailedCode(email, 1);
  backend.logLines.length = 0;
});

describe.each([
  ['confirmation', resendConfirmation],
  ['reset', requestReset],
])('a %s mail', (_, requestMail) => {
  test('costs no allowance while SMTP is down', async () => {
    const expectedCounters = await readMailCounters();
    backend.setSmtpFault('unavailable');
    for (let attempt = 0; attempt < 6; attempt++) await requestMail();
    expect(backend.inbox.read(email)).toHaveLength(1);
    expect(await readMailCounters()).toEqual(expectedCounters);

    backend.setSmtpFault(null);
    await requestMail();
    expect(backend.inbox.read(email)).toHaveLength(2);
  });

  test('that SMTP rejects is logged without its recipient', async () => {
    backend.setSmtpFault('unknown-recipient');
    await requestMail();
    const log = backend.logLines.join('');
    expect(log).toContain('SMTP RCPT TO failed: EENVELOPE, reply code 550');
    expect(log).not.toContain(email.split('@')[0]);
  });
});

test('an unknown address costs no allowance either while SMTP is down', async () => {
  const expectedCounters = await readMailCounters();
  backend.setSmtpFault('unavailable');
  email = 'unknown@example.com';
  await requestReset();
  expect(await readMailCounters()).toEqual(expectedCounters);
});

test('a failed resend leaves the last confirmation code valid', async () => {
  backend.setSmtpFault('unavailable');
  expect(await resendConfirmation()).toMatchObject(failure('unavailable'));
  const reply = await backend.post(
    '/account/email/confirm',
    { code: confirmationCode },
    bearer(signIn),
  );
  expect(reply.status).toBe(200);
});

test('a failed resend leaves the last reset code valid', async () => {
  const code = await backend.requestResetCode(email);
  backend.setSmtpFault('unavailable');
  await requestReset();
  const reply = await backend.post('/auth/password/reset', {
    email,
    code,
    password: 'a new password',
  });
  expect(reply.status).toBe(200);
});

test('an address in any other error is redacted from the log', () => {
  backend.services.logger.error({ err: new Error(`No route to <${email}> today`) }, 'failed');
  const log = backend.logLines.join('');
  expect(log).toContain('No route to [address] today');
  expect(log).not.toContain(email);
});
