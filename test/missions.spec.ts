import type { Page } from '@playwright/test';
import { HOUR, QUESTS } from '@tokkun/rules';

import { expect, test } from './support';
import { Game } from './support/game';

const TUESDAY = '2026-06-02T09:00-04:00';

function setVisibility(page: Page, value: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);
}

test('a mission plays itself to Results, and completes a rest day’s quests', async ({ app }) => {
  const game = new Game(app);
  await app.open('subscribed', { now: TUESDAY });
  await game.startMission(/^Morning wake-up/);
  for (let done = 0; done < 20; done += 1) {
    await expect(app.text(`${done} of 20 sets done`)).toBeVisible();
    await game.playSet();
  }
  await expect(game.group('XP earned: +100')).toBeVisible();
  await expect(game.group('Damage: 50')).toBeVisible();
  await app.tap('Done');

  await expect(game.heading('Done for today')).toBeVisible();
  await expect(app.button('Start')).toBeVisible();
  await expect(app.button(/^Claim \d+ XP/)).toHaveCount(3);
  await app
    .button(/^Claim \d+ XP/)
    .first()
    .click();
  await game.expectXpOnHome(100 + QUESTS.xp.restDay);
});

test('the player ticks only what was seen, and survives a reload', async ({ app, page }) => {
  const game = new Game(app);
  await app.open('subscribed');
  await game.startMission(/^Morning wake-up/);
  await app.advanceClock(HOUR);
  await expect(game.timer).toContainText('Go');

  await setVisibility(page, 'hidden');
  await expect(game.timer).toContainText('Paused');
  const held = await game.timer.innerText();
  await app.advanceClock(HOUR);
  await setVisibility(page, 'visible');
  expect(await game.timer.innerText()).toBe(held);
  for (let skipped = 0; skipped < 4; skipped += 1) await app.tap('Skip');
  await app.tap('Undo skip');
  await expect(app.text(/^Left side/)).toBeVisible();
  await expect(app.text(/^Next: .*, right side/)).toBeVisible();
  await expect(app.text('0 of 20 sets done')).toBeVisible();

  await app.setControls({ diskFull: true });
  await app.tap('Resume');
  await game.playSet();
  await expect(app.text('That was not saved')).toBeVisible();
  await app.setControls({ diskFull: false });
  await app.tap('Resume');
  await expect(app.text('1 of 20 sets done')).toBeVisible();

  await page.reload();
  await app.tap('Resume');
  await expect(app.text(/^Right side/)).toBeVisible();
  await app.tap('Finish');
  await app.tap('Finish', page.getByRole('dialog'));
  await expect(game.group('XP earned: +52')).toBeVisible();
});

test('a running mission is resumed rather than replaced, until abandoned', async ({
  app,
  page,
}) => {
  const game = new Game(app);
  await app.open('subscribed');
  await game.startMission(/^Morning wake-up/);
  await expect(app.button('Finish')).toBeDisabled();
  await app.tap('Back');

  await game.open('boss');
  await app.tap('Light stakeouts');
  await app.tap(/^Desk reset/);
  await app.tap('Start');
  await expect(app.text('This stakeout is still running')).toBeVisible();
  await expect(game.heading('Morning wake-up')).toBeVisible();
  await app.tap('Abandon');
  await app.tap('Abandon', page.getByRole('dialog'));
  await expect(game.heading('Light stakeouts')).toBeVisible();
  await app.tap('Back');
  await game.expectXpOnHome(0);
  await expect(app.button('Start')).toBeVisible();
});
