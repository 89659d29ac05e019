import { expect, newEmail, test, type App } from './support';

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

test('Welcome stays put for bad input, a refusal, no network and a captive portal', async ({
  app,
  page,
  allowErrors,
}) => {
  allowErrors();
  await app.install();
  await app.field('E-mail').fill('mei');
  await app.field('Password').fill('short');
  await app.tap('Sign up');
  await expect(page.getByRole('alert')).toHaveText([
    /Enter an e-mail address/,
    /8 characters or more/,
  ]);

  await app.signIn();
  await expect(page.getByRole('alert')).toHaveText(/password/i);

  await page.route('**/auth/login', (route) => route.abort());
  await app.tap('Sign in');
  await expect(app.text('Can’t reach Tokkun')).toBeVisible();

  await page.route('**/auth/login', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Hotel</h1>' }),
  );
  await app.tap('Sign in');
  await expect(app.text('On public Wi-Fi')).toBeVisible();
  await expect(app.field('E-mail')).toHaveValue(app.email);
});

test('a backend that hangs gets a spinner, then is given up after 15 seconds', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await page.route('**/auth/signup', () => {});
  await app.install();
  await app.signUp();
  await expect(page.getByLabel('Working')).toBeVisible();

  await page.clock.fastForward(15_000);
  await expect(app.text('taking too long')).toBeVisible();
  await expect(page.getByLabel('Working')).toBeHidden();
  await expect(app.field('E-mail')).toHaveValue(app.email);
});

test('a cached sign-in opens Home while the backend hangs', async ({ app, page }) => {
  await app.open('subscribed');
  await page.route(`${app.apiUrl}/**`, () => {});
  await page.reload();
  await expect(app.button(/^Start/).first()).toBeVisible({ timeout: 14_000 });
});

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

test('a second account on the phone sees nothing of the first, which comes back to all of it', async ({
  app,
  page,
}) => {
  await app.open('xp-990');
  await app.openSettings();
  await page.getByRole('switch').click();
  await expect.poll(() => app.scheduled()).toMatchObject({ reminders: { time: '18:00' } });
  await app.tap('Back');
  await signOut(app);
  expect((await app.scheduled()).reminders).toBeNull();

  const firstEmail = app.email;
  app.email = newEmail();
  await app.signUp();
  await app.onboard();
  await app.tap('Close');
  await expect(app.tab('Plan, locked')).toBeVisible();
  await expect(app.text(/^0 XP/)).toBeVisible();
  expect((await app.scheduled()).reminders).toBeNull();
  await signOut(app);

  app.email = ` ${firstEmail.toUpperCase()} `;
  await app.signIn();
  await expect(app.text('990 XP')).toBeVisible();
  await expect(app.tab('Plan')).toBeVisible();
  await expect.poll(() => app.scheduled()).toMatchObject({ reminders: { time: '18:00' } });
});

test('a dead token asks for sign-in and wipes nothing', async ({ app, page, allowErrors }) => {
  allowErrors();
  await app.open('xp-990');
  const { refreshToken } = await page.evaluate(() => JSON.parse(localStorage['sign-in']).signIn);
  await page.request.post(`${app.apiUrl}/auth/logout`, { data: { refreshToken } });
  await app.returnToForeground();

  await expect(app.text('Please sign in again')).toBeVisible();
  await app.signIn();
  await expect(app.text('990 XP')).toBeVisible();
});

test('deleting the account wipes the phone only once the server confirms', async ({
  app,
  page,
  allowErrors,
}) => {
  allowErrors();
  await app.open('xp-990');
  const savedSignIn = await page.evaluate(() => localStorage['sign-in']);
  await app.openSettings();
  await app.tap('Delete account');
  await expect(app.text('the store keeps billing')).toBeVisible();
  await page.route('**/account', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Hotel</h1>' }),
  );
  await app.tap('Delete for good');
  await expect(app.text('On public Wi-Fi')).toBeVisible();
  await page.unrouteAll();
  await page.reload();
  await expect(app.text('990 XP')).toBeVisible();

  await app.openSettings();
  await app.tap('Delete account');
  await app.tap('Delete for good');
  await app.signIn();
  await expect(page.getByRole('alert')).toHaveText(/password/i);
  expect(
    await page.evaluate(() =>
      Object.keys(localStorage).filter((key) => /^(settings|entitlement)/.test(key)),
    ),
  ).toEqual([]);

  // Putting the old token back, offline, shows whatever is left of the account's file.
  await app.setControls({ offline: true });
  await page.evaluate((saved) => localStorage.setItem('sign-in', saved), savedSignIn);
  await page.reload();
  await expect(app.text('Choose your world')).toBeVisible();
});

test('each step of onboarding must be answered, and Back keeps the answers', async ({
  app,
  page,
}) => {
  await app.open(null);
  await expect(page.getByRole('radio')).toHaveCount(9);
  for (const choice of ['Thousand Tides', 'Fat loss', 'Advanced']) {
    await expect(app.button('Next')).toBeDisabled();
    await app.choose(choice);
    await app.tap('Next');
  }
  await app.choose('4 days');
  await expect(app.button('Finish')).toBeDisabled();
  await app.tap('Back');
  await expect(page.getByRole('radio', { name: 'Advanced' })).toBeChecked();
  await app.tap('Next');
  await page.getByRole('checkbox', { name: 'Full gym' }).click();
  await expect(page.getByRole('checkbox', { name: 'Barbell' })).toBeChecked();
  await app.tap('Finish');

  await expect(app.text('Enter Thousand Tides')).toBeVisible();
  await expect(app.text('Your 4-day fat loss plan')).toBeVisible();
});
