import { expect, test } from '../support';
import { Logger } from '../support/logger';

test('tour: a gym workout with every tool', async ({ app, page, inspect }) => {
  const logger = new Logger(app);
  await app.open('squat-60');
  await logger.startEmpty();
  await inspect('logger-empty');

  const squat = await logger.add('Barbell back squat');
  const walk = await logger.add('Incline treadmill walk');
  await squat.log(1);
  await squat.log(2, { Weight: 62.5 });
  await squat.type(3, { Weight: 600 });
  await expect(squat.box(3)).toBeDisabled();
  await inspect('logger');

  await squat.type(3, { Weight: 102.5 });
  await squat.openSetMenu(2);
  await inspect('logger-set-menu');
  await app.choose('8.5');
  await squat.openSetMenu(3);
  await page.getByRole('switch', { name: 'To failure' }).click();
  await inspect('logger-tagged-set');
  await app.tap('Barbell back squat options');
  await inspect('logger-exercise-menu');
  await app.tap('Plate calculator');
  await inspect('logger-plates');
  await app.tap('Close');
  await squat.menu(/^Rest time/);
  await inspect('logger-rest-time');
  await app.choose('2:00');
  await squat.menu('Add note');
  await app.field('Note').fill('Safety pins at 7');
  await inspect('logger-note');
  await app.tap('Done');
  await squat.menu('Add warm-up sets');
  await squat.menu('Superset with…');
  await app.tap('Incline treadmill walk');
  await inspect('logger-superset');

  await app.tap('Remove last set', squat.root);
  await walk.type(1, { Time: '20:00', Distance: 1.8 });
  await app.tap('Start countdown, set 1');
  await inspect('logger-countdown');
  await app.setNow('2026-06-01T09:15-04:00');
  await app.tap('Finish');
  await inspect('logger-stopped-countdown');
  await app.tap(/^Log \d+:/);
  await expect(app.button('Keep training')).toBeVisible();
  await inspect('logger-finish');
  await app.tap('Keep training');
  await app.tap('Abandon workout');
  await inspect('logger-abandon');
});

test("tour: a beginner's workout at home, and the harder version next time", async ({
  app,
  inspect,
}) => {
  const logger = new Logger(app);
  await app.open('subscribed');
  await logger.open();
  await inspect('logger-planned');
  await app
    .button(/^Reorder /)
    .first()
    .click();
  await inspect('logger-reorder');
  await app.tap('Done');
  await logger.cards.nth(2).scrollIntoViewIfNeeded();
  const name = await logger.cards
    .filter({ hasText: '3 × 8–12' })
    .first()
    .getByRole('heading')
    .innerText();
  for (const set of [1, 2, 3]) await logger.card(name).log(set, { Reps: 12 });
  await logger.finish();
  await logger.leaveResults();

  await expect(app.text('1-day duty streak')).toBeVisible();
  await app.setNow('2026-06-08T09:00-04:00');
  await expect(app.text('1-day duty streak')).toBeHidden();
  await app.tab('Plan').click();
  await app.text('Next: 12 reps').scrollIntoViewIfNeeded();
  await inspect('plan-next-target');
  await app.tab('Home').click();
  await logger.open();
  const offer = app.button(/^Try /, logger.card(name).root);
  await offer.scrollIntoViewIfNeeded();
  const harder = (await offer.innerText()).replace('Try ', '');
  await inspect('logger-advice');
  await offer.click();
  await inspect('logger-harder-version');
  await app.tap('Use it from now on');
  await expect(logger.card(harder).field('Reps', 3)).toHaveValue('8');
  await app.tap('Abandon workout');
  await app.tap('Abandon');
  await logger.open();
  await expect(logger.card(harder).root).toBeVisible();
});

test('tour: the training reminder offer and the sound settings', async ({ app, inspect }) => {
  await app.open('quest-complete');
  await app.setNow('2026-06-02T09:00-04:00');
  await expect(app.text('Night off (rest day) today')).toBeVisible();
  await expect(app.button(/^Get a training reminder/)).toBeVisible();
  await inspect('home-reminder-offer');
  await app.tap(/^Get a training reminder/);
  await inspect('reminder-offer');
  await app.tap('Remind me at 18:00');
  await app.openSettings();
  await inspect('settings-sound');
});
