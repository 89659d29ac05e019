import type { Route } from '@playwright/test';

import { expect, test } from './support';
import { Library } from './support/library';
import { Logger } from './support/logger';
import { openProgress, pastWorkouts, SQUAT } from './support/progress';

test('library: a clip from the real backend loops muted, and pauses when covered', async ({
  app,
  page,
}) => {
  const library = new Library(app);
  await app.open('subscribed');
  await library.open();
  await library.show(SQUAT);
  await library.expectPlaying();
  await expect(library.video).toHaveAttribute(
    'src',
    new RegExp(`^${app.apiUrl}.*barbell-back-squat`),
  );
  await expect(library.video).toHaveJSProperty('muted', true);
  await expect(library.video).toHaveJSProperty('loop', true);

  await app.tap('Freeze the video');
  await expect(library.video).toHaveJSProperty('paused', true);
  await app.tap('Play the video');
  await app.setControls({ offline: true });
  await library.expectPlaying();

  await library.row('Goblet squat').click();
  await expect(page.getByRole('heading', { name: 'Goblet squat' })).toBeVisible();
  await expect(library.video).toHaveJSProperty('paused', true);
  await app.tap('Back');
  await library.expectPlaying();
});

test('library: a refused, broken or slow video leaves the instructions and Retry', async ({
  app,
  page,
  allowErrors,
}) => {
  allowErrors();
  const library = new Library(app);
  const once = (url: RegExp, answer: (route: Route) => unknown) =>
    page.route(url, answer, { times: 1 });
  const link = /\/catalog\/videos\//;
  const clip = /\.mp4/;
  async function expectPlaceholder(message: string) {
    await expect(app.text(message)).toBeVisible();
    await expect(app.text('Watch out')).toBeVisible();
  }
  await app.open('subscribed');
  await library.open();

  await once(link, (route) =>
    route.fulfill({ status: 403, json: { code: 'forbidden', message: 'No.' } }),
  );
  await library.show(SQUAT);
  await expectPlaceholder('Video unavailable');

  await once(clip, () => 'never answered');
  await app.tap('Retry');
  await expectPlaceholder('The video is slow');

  await page.route(clip, (route) => route.fulfill({ status: 403 }));
  await app.tap('Retry');
  await expectPlaceholder('Video unavailable');

  await page.unroute(clip);
  await app.tap('Retry');
  await library.expectPlaying();
  await expect(app.button('Retry')).toBeHidden();
});

test('library: a clip that was cut off while loading plays when the connection returns', async ({
  app,
  page,
  context,
  allowErrors,
}) => {
  allowErrors();
  const library = new Library(app);
  await app.open('subscribed');
  await library.open();
  await page.route(/\.mp4/, (route) => route.abort('internetdisconnected'));
  await library.show(SQUAT);
  await expect(app.text('Video unavailable')).toBeVisible();
  await context.setOffline(true);
  await expect(app.text('You’re offline')).toBeVisible();

  await page.unroute(/\.mp4/);
  await context.setOffline(false);
  await library.expectPlaying();
});

test('acceptance 8: offline, a session is saved and the video shows its placeholder', async ({
  app,
  page,
  context,
}) => {
  const library = new Library(app);
  const logger = new Logger(app);
  const openDemo = () =>
    app
      .button(/^How to do /)
      .first()
      .click();
  await app.open('subscribed', { apiUrl: process.env.E2E_STAND_IN_URL });
  await logger.open();
  await openDemo();
  await library.expectPlaying();
  await expect(library.video).toHaveAttribute('src', /sample/);
  await app.tap('Close');

  // A phone carries its images and sounds in the bundle, so they stay available offline.
  await page.route('**/assets/**', async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await context.setOffline(true);
  await openDemo();
  await expect(app.text('You’re offline')).toBeVisible();
  await expect(app.text('Watch out')).toBeVisible();
  await expect(library.video).toHaveCount(0);
  await app.tap('Close');
  await logger.card(0).log(1);
  await logger.finish();
  await app.tap('Done');
  await openProgress(app, 'History');
  await expect(pastWorkouts(app)).toContainText(['1 set']);

  await library.open();
  await library.show('Push-up');
  await expect(app.text('You’re offline')).toBeVisible();
  await context.setOffline(false);
  await page.unrouteAll({ behavior: 'wait' });
  await library.expectPlaying();

  await page.reload();
  await openProgress(app, 'History');
  await expect(pastWorkouts(app)).toHaveCount(1);
});
