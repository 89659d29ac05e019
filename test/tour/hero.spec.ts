import { expect, test } from '../support';
import { VIEWPORTS } from '../support/viewports';

// Home must show the boss without scrolling at this size.
test.use({ viewport: VIEWPORTS.medium });

test('tour: the hero, six months in', async ({ app, page, inspect }) => {
  await app.open('six-months');
  await expect(app.button('Start')).toBeInViewport({ ratio: 1 });
  await expect(app.button(/^Rift lord/i)).toBeInViewport({ ratio: 1 });
  await inspect('hero-home');

  await app.tab('Profile').click();
  await app.tap(/^Edit hero/);
  await inspect('hero-editor');
  await app.tab('Gear').click();
  await page.getByRole('checkbox', { name: 'Training headband' }).click();
  await inspect('hero-gear');
  await app.tap('Rename Ren');
  await inspect('hero-name');
  await app.tap('Use this name');
  await app.tap('Done');
  await app.tap(/^Techniques/);
  await inspect('hero-techniques');
  await app.tap('Back');
  await app.tap(/^Titles/);
  await inspect('hero-trophies');
});
