import { expect, test } from '../support';

test('tour: from Welcome to locked Home', async ({ app, page, inspect }) => {
  await page.route('**/config', async (route) => {
    const response = await route.fetch();
    const providers = [
      { id: 'apple', name: 'Apple' },
      { id: 'google', name: 'Google' },
    ];
    await route.fulfill({ response, json: { ...(await response.json()), providers } });
  });
  await app.install();
  await expect(app.button(/^Continue with/).first()).toBeVisible();
  await inspect('welcome');
  await app.tab('I have an account').click();
  await app.tap('Sign in');
  await inspect('welcome-errors');
  await app.field('E-mail').fill(app.email);
  await app.tap('Forgot your password?');
  await inspect('reset-password-start');
  await app.tap('Send code');
  await expect(app.field('Code')).toBeVisible();
  await inspect('reset-password');
  await app.tap('Back');

  await app.tab('New here').click();
  await app.signUp();
  for (const [step, choice] of Object.entries({
    world: 'Riftfall',
    goal: 'Muscle',
    experience: 'Beginner',
  })) {
    await app.choose(choice);
    await inspect(`onboarding-${step}`);
    await app.tap('Next');
  }
  await app.choose('3 days');
  await page.getByRole('checkbox', { name: 'Dumbbells' }).click();
  await inspect('onboarding-week');
  await app.tap(/^Go easy on/);
  await inspect('onboarding-go-easy');
  await app.tap('Done');
  await app.tap('Finish');

  await expect(app.button('Subscribe')).toBeVisible();
  await inspect('paywall');
  await app.tap('Close');
  await app.openSettings();
  await inspect('settings-locked');
});

test('tour: Settings', async ({ app, page, inspect }) => {
  await app.open('subscribed');
  await app.openSettings();
  await page.getByRole('switch', { name: 'Remind me to train' }).click();
  await expect(app.text('18:00')).toBeVisible();
  await inspect('settings');
  for (const [name, row] of Object.entries({
    time: /^Reminder time/,
    email: /Confirm your e-mail/,
    delete: 'Delete account',
  })) {
    await app.tap(row);
    await inspect(`settings-${name}`);
    await app.tap('Close');
  }
  await app.tap(/^Credits/);
  await inspect('credits');
});

test('tour: the grace period, and an account deleted elsewhere', async ({
  app,
  page,
  inspect,
  allowErrors,
}) => {
  allowErrors();
  await app.open('subscribed', { offline: true });
  const { signIn } = JSON.parse(await page.evaluate(() => localStorage['sign-in']));
  await page.evaluate((key) => {
    const expiresAt = '2026-05-31T16:00:00Z';
    localStorage[key] = JSON.stringify({ ...JSON.parse(localStorage[key]), expiresAt });
  }, `entitlement.${signIn.user.id}`);
  await page.reload();
  await expect(app.text('Go online to keep training')).toBeVisible();
  await inspect('home-grace');

  const headers = { Authorization: `Bearer ${signIn.accessToken}` };
  await page.request.delete(`${app.apiUrl}/account`, { headers });
  await app.expireSubscription();
  await app.setControls({ offline: false });
  await expect(app.button('Back up')).toBeVisible();
  expect(await app.text('That did not work').count()).toBe(0);
  await inspect('welcome-deleted');
});
