import { expect, test } from '../support';
import { openProgress, pastWorkouts } from '../support/progress';

test('tour: Progress after two months', async ({ app, page, inspect }) => {
  // `lapsed` is the cheapest scenario with months of gym history. Its last workout is on 24 June.
  await app.open('lapsed', { now: '2026-07-04T20:00-04:00' });
  await app.setNow('2026-06-25T09:00-04:00');
  await openProgress(app, 'Overview');
  await expect(app.text(/^June 2026/)).toBeVisible();
  await inspect('progress');
  await app.button('Show all muscles').scrollIntoViewIfNeeded();
  await inspect('progress-muscles');

  await app.tab('Records').click();
  const lift = app.button(/\d kg/).first();
  await expect(lift).toBeVisible();
  await inspect('progress-records');
  await lift.click();
  await expect(page.getByRole('img', { name: /^Best weight chart/ })).toBeVisible();
  await inspect('exercise-history');
  await app.tap('Back');

  await app.tab('History').click();
  const workout = pastWorkouts(app).filter({ hasText: 'kg' }).first();
  await expect(workout).toBeVisible();
  await inspect('progress-history');
  await workout.click();
  await expect(app.button('Repeat')).toBeVisible();
  await inspect('session-detail');
  await app.tap('Delete workout');
  await inspect('session-delete');
  await app.tap('Cancel');
  await app.tap('Edit');
  await expect(app.button('Save')).toBeVisible();
  await inspect('session-edit');
  await app.tap('Add exercise');
  await inspect('exercise-picker');
  await app.tap('Close');
  await app.tap('Back');
  await app.tap('Back');

  await workout.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await app.text('Mon 20 Apr').count()).toBe(1);
  }, 'history pages back to the first workout').toPass({ intervals: [100], timeout: 30_000 });
});
