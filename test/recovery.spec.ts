import { App, expect, test } from './support';

test('a database that will not open shows the recovery screen and erases nothing', async ({
  app,
  page,
  context,
  allowErrors,
}) => {
  allowErrors(/Access Handle/i);
  await app.open('xp-990');
  // The first tab holds the file, so a second cannot open it.
  const second = new App(await context.newPage());
  await second.page.goto(page.url());
  await expect(second.text('Nothing has been erased')).toBeVisible();
  await second.tap('Erase and start again');
  await second.tap('Cancel');

  await page.close();
  await expect(async () => {
    await second.page.reload();
    await expect(second.text('990 XP')).toBeVisible();
  }).toPass();
});
