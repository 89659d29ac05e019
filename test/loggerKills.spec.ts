import fc from 'fast-check';

import { App, expect, test } from './support';
import { Logger } from './support/logger';

const CLOSINGS = fc.sample(
  fc.record({
    awaited: fc.integer({ min: 1, max: 3 }),
    reps: fc.integer({ min: 1, max: 30 }),
    closeAfterMs: fc.nat(40),
  }),
  { seed: 7, numRuns: 50, unbiased: true },
);

/** Either way ends the page and its database worker at once. A new tab starts far more slowly. */
async function reopen({ page }: App, inNewTab: boolean) {
  if (inNewTab) await page.close();
  const app = new App(inNewTab ? await page.context().newPage() : page);
  await (inNewTab ? app.install() : page.reload());
  return app;
}

test('logger: closing the page at 50 random points loses no tick that was shown', async ({
  app,
}) => {
  test.slow();
  let logger = new Logger(app);
  await app.open('squat-60');
  await logger.startEmpty();
  let squat = await logger.add('Barbell back squat');

  for (const [round, { awaited, reps, closeAfterMs }] of CLOSINGS.entries()) {
    console.log(round, Date.now() % 1e6);
    const hurried = (awaited % 3) + 1;
    const ticks = () =>
      squat.root
        .getByRole('checkbox')
        .evaluateAll((boxes) => boxes.map((box) => box.ariaChecked === 'true'));
    const before = await ticks();
    await squat.type(awaited, { Reps: reps });
    await squat.box(awaited).dispatchEvent('click');
    await expect(squat.box(awaited)).toBeChecked({ checked: !before[awaited - 1] });

    // This tap is cut off somewhere between the screen and the disk.
    await squat.box(hurried).dispatchEvent('click');
    await logger.app.page.waitForTimeout(closeAfterMs);
    const shown = await ticks();
    logger = new Logger(await reopen(logger.app, round % 10 === 0));
    await logger.resume();
    squat = logger.card('Barbell back squat');
    await expect(squat.field('Reps', awaited)).toHaveValue(String(reps));
    const undecided = (index: number) => index === hurried - 1 && shown[index] === before[index];
    expect(await ticks()).toEqual(
      shown.map((ticked, index) => (undecided(index) ? expect.any(Boolean) : ticked)),
    );
  }
});
