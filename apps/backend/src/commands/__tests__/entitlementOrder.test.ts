import { PASSWORD, newEmail } from '../../__tests__/support/client';
import { useBackend } from '../../__tests__/support/testBackend';
import { DAY } from '../../time';
import { applyEntitlementOrder, parseEntitlementOrder } from '../entitlementOrder';

const backend = useBackend();

const run = async (...args: string[]) =>
  applyEntitlementOrder(backend.services.db, parseEntitlementOrder(args), backend.services.now());

test('a grant shows in every reply that carries the entitlement', async () => {
  const signIn = await backend.signUp();
  const { email } = signIn.user;
  expect(await run('show', email)).toBe(`${email}: never subscribed`);
  const expiresAt = '2099-06-30T23:59:59.000Z';
  expect(await run('grant', email.toUpperCase(), '--plan', 'annual', '--until', '2099-06-30')).toBe(
    `${email}: annual, active until ${expiresAt}`,
  );
  for (const reply of [backend.account(signIn), backend.refresh(signIn), backend.logIn(email)]) {
    expect((await reply).body.entitlement).toMatchObject({
      active: true,
      plan: 'annual',
      expiresAt,
    });
  }
});

test('a grant lasts a month unless told otherwise, then lapses by itself', async () => {
  const { email } = (await backend.signUp()).user;
  await run('grant', email);
  backend.advanceClock(30 * DAY);
  expect((await backend.logIn(email)).body.entitlement.active).toBe(true);
  backend.advanceClock(DAY);
  expect((await backend.logIn(email)).body.entitlement).toMatchObject({
    active: false,
    plan: 'monthly',
  });
});

test('revoking leaves a lapsed record, or none if there never was one', async () => {
  const signIn = await backend.signUp();
  const { email } = signIn.user;
  expect(await run('revoke', email)).toContain('never subscribed');
  await run('grant', email);
  expect(await run('revoke', email)).toContain('monthly, lapsed at');
  expect((await backend.account(signIn)).body.entitlement).toMatchObject({
    active: false,
    plan: 'monthly',
  });
});

test("a client's word grants nothing", async () => {
  const entitlement = { active: true, plan: 'annual', expiresAt: '2099-01-01T00:00:00Z' };
  const { body } = await backend.post('/auth/signup', {
    email: newEmail(),
    password: PASSWORD,
    entitlement,
  });
  expect(body.entitlement).toMatchObject({ active: false, plan: null });
});

test('a grant that would end in the past is refused', async () => {
  const { email } = (await backend.signUp()).user;
  await expect(run('grant', email, '--until', '2001-01-01')).rejects.toThrow('in the past');
});

test.each([
  [[], 'Usage:'],
  [['extend', 'a@tokkun.test'], 'Say grant, revoke or show'],
  [['grant'], 'Name the account'],
  [['grant', 'a@tokkun.test', 'b@tokkun.test'], 'one account at a time'],
  [['grant', 'a@tokkun.test', '--plan', 'weekly'], 'monthly or annual'],
  [['grant', 'a@tokkun.test', '--until', '2099-02-30'], '--until is a date'],
  [['grant', 'nobody@tokkun.test'], 'No account has the address nobody@tokkun.test'],
])('%j is refused with "%s"', async (args, message) => {
  await expect(run(...args)).rejects.toThrow(message);
});
