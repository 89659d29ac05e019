import { atOnce } from '../../__tests__/support/client';
import { deleteExpiredRows } from '../../operations/cleanUp';
import { DAY, MINUTE } from '../../time';
import { sendDuePasswordNotices } from '../passwordNotices';
import { useSocialBackend } from './socialSetup';

const { backend, signIn } = useSocialBackend();
let email: string;
let owner;

async function countNoticesAfter(delay: number) {
  backend.advanceClock(delay);
  await atOnce(3, () => sendDuePasswordNotices(backend.services));
  return backend.inbox.read(email).filter(({ subject }) => subject.includes('removed')).length;
}

describe('a notice of a removed password that SMTP refused', () => {
  beforeEach(async () => {
    email = (await backend.signUp()).user.email;
    await backend.mailedCode(email, 1);
    backend.setSmtpFault('unavailable');
    owner = (await signIn('local', email)).body;
    await backend.services.background.flush();
    backend.setSmtpFault(null);
  });

  test('is retried after 15 minutes', async () => {
    expect(await countNoticesAfter(14 * MINUTE)).toBe(0);
    expect(await countNoticesAfter(MINUTE)).toBe(1);
  });

  test('is not sent again once it is accepted', async () => {
    await countNoticesAfter(15 * MINUTE);
    expect(await countNoticesAfter(15 * MINUTE)).toBe(1);
  });

  test('is deleted with its account', async () => {
    await backend.deleteAccount(owner);
    expect(await countNoticesAfter(15 * MINUTE)).toBe(0);
  });

  test('expires after three days', async () => {
    const { db, now } = backend.services;
    await deleteExpiredRows(db, new Date(now().getTime() + 3 * DAY));
    expect(await countNoticesAfter(15 * MINUTE)).toBe(0);
  });
});
