import { expect, test } from '../support';

test('tour: from Welcome to locked Home', async ({ app, page, inspect }) => {
  await app.install();
  await expect(app.button(/^Continue with/).first()).toBeVisible();
  await inspect('welcome');
  await app.tab('I have an account').click();
  await app.tap('Sign in');
  await inspect('welcome-errors');
  await app.field('E-mail').fill(app.email);
  await app.tap('Forgot your password?');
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
  await page.getByRole('switch').click();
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
