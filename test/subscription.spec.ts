import { expect, test } from './support';

test('the Paywall tells failure, cancellation and nothing to restore apart', async ({
  app,
  page,
}) => {
  await app.open(null, { purchases: 'fail' });
  await app.onboard();
  await expect(page.getByRole('radio')).toHaveText([
    /Annual.*\$49\.99 a year/,
    /Monthly.*\$7\.99 a month/,
  ]);
  const [terms] = await Promise.all([page.context().waitForEvent('page'), app.tap('Terms')]);
  await expect(terms).toHaveURL(/terms/);
  await terms.close();

  await app.tap('Subscribe');
  await expect(app.text('did not go through')).toBeVisible();
  await app.setControls({ purchases: 'cancel' });
  await app.tap('Subscribe');
  await expect(app.text('Purchase cancelled')).toBeVisible();
  await app.tap('Restore');
  await expect(app.text('no subscription to restore')).toBeVisible();

  await app.setControls({ purchases: 'succeed' });
  await app.choose('Monthly');
  await expect(app.text('$7.99 a month. Renews until you cancel')).toBeVisible();
  await app.tap('Subscribe');
  await app.openSettings();
  await expect(app.text('Paid until 1 July 2026')).toBeVisible();

  // The store's page is outside the test's reach, so only its address is checked.
  await page.evaluate(
    () => void (window.open = (url) => ((document.body.dataset.opened = String(url)), null)),
  );
  await app.tap(/^Manage subscription/);
  await expect(page.locator('body')).toHaveAttribute('data-opened', /account\/subscriptions$/);
});

test('Restore brings back a subscription that the phone has forgotten', async ({ app, page }) => {
  await app.open('subscribed', { storeReachable: false });
  await page.evaluate(() =>
    localStorage.removeItem(
      Object.keys(localStorage).find((key) => key.startsWith('entitlement'))!,
    ),
  );
  await page.reload();
  await app.tab('Plan, locked').click();
  await expect(app.text('prices could not be loaded')).toBeVisible();
  await app.tap('Restore');
  await expect(app.text('could not be checked')).toBeVisible();

  await app.setControls({ storeReachable: true });
  await app.tap('Restore');
  await expect(app.tab('Plan')).toBeVisible();
});

test('offline, a subscription is honoured for three days past its expiry', async ({ app }) => {
  await app.open(null, { now: '2026-06-01T12:00-04:00' });
  await app.onboard();
  await app.choose('Monthly');
  await app.tap('Subscribe');
  await app.openSettings();
  await app.setControls({ offline: true });

  await app.setNow('2026-07-04T12:05-04:00');
  await expect(app.button(/^Renew/)).toBeVisible();
  await app.setNow('2026-07-04T11:55-04:00');
  await expect(app.text('Monthly subscription')).toBeVisible();

  // Back online, the store confirms the lapse, and the grace ends at once.
  await app.setControls({ offline: false });
  await expect(app.button(/^Renew/)).toBeVisible();
});
