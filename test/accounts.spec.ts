import { expect, test, type App } from './support';

async function mailedCode(app: App, count: number) {
  const inbox = async () =>
    (await app.page.request.get(`${app.apiUrl}/dev/inbox?to=${app.email}`)).json();
  await expect.poll(inbox).toHaveLength(count);
  return (await inbox())[0].code;
}

async function signOut(app: App) {
  await app.openSettings();
  await app.tap('Sign out');
  await app.tap('Sign out', app.page.getByRole('dialog'));
  await expect(app.button('Sign up')).toBeVisible();
}

test('mailed codes confirm the address and reset the password', async ({ app, allowErrors }) => {
  allowErrors();
  await app.open('subscribed');
  await app.openSettings();
  await app.tap(/Confirm your e-mail/);
  await app.field('Code').fill(await mailedCode(app, 1));
  await app.tap('Confirm');
  await expect(app.text(/^Confirmed$/)).toBeVisible();
  await app.tap('Back');
  await signOut(app);

  await app.signIn('not the password');
  await app.tap('Forgot your password?');
  await app.tap('Send code');
  await app.field('Code').fill(await mailedCode(app, 2));
  await app.field('New password').fill('a brand new password');
  await app.tap('Save and sign in');
  await signOut(app);
  await app.signIn('a brand new password');
  await expect(app.tab('Home')).toBeVisible();
});

test('social sign-in makes an account through the provider’s page', async ({ app, page }) => {
  await app.install();
  const [provider] = await Promise.all([
    page.waitForEvent('popup'),
    app.tap('Continue with Local ID'),
  ]);
  await provider.getByLabel('E-mail').fill(app.email);
  await provider.getByRole('button', { name: 'Continue' }).click({ noWaitAfter: true });

  await app.onboard();
  await app.tap('Close');
  await app.openSettings();
  await expect(app.text(app.email)).toBeVisible();
});
