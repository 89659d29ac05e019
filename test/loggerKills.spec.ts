import fc from 'fast-check';

import { App, expect, test } from './support';
import { Logger, type Card } from './support/logger';
import { SQUAT } from './support/progress';
import { VIEWPORTS } from './support/viewports';

const SET_COUNT = 3;
const NEW_TAB_INTERVAL = 25;
const INTERRUPTIONS = fc.sample(
  fc.record({
    confirmedIndex: fc.nat(SET_COUNT - 1),
    reps: fc.integer({ min: 1, max: 30 }),
    delayMs: fc.nat(40),
  }),
  { seed: 7, numRuns: 50, unbiased: true },
);

// Home is painted at each of the 50 launches, and the smallest viewport is the cheapest to paint.
test.use({ viewport: VIEWPORTS.small });

/** Both paths terminate the page and its database worker. A new tab also starts a new process. */
async function restartApp({ page }: App, inNewTab: boolean): Promise<App> {
  if (inNewTab) await page.close();
  const app = new App(inNewTab ? await page.context().newPage() : page);
  await (inNewTab ? app.install() : page.reload({ waitUntil: 'commit' }));
  await app.button('Resume').dispatchEvent('click');
  return app;
}

function readTicks(card: Card): Promise<boolean[]> {
  return card.root
    .getByRole('checkbox')
    .evaluateAll((boxes) => boxes.map((box) => box.ariaChecked === 'true'));
}

test('logger: closing the page at 50 random points loses no tick that was shown', async ({
  app,
}) => {
  test.slow();
  const logger = new Logger(app);
  await app.open('squat-60');
  await logger.startEmpty();
  let squat = await logger.add(SQUAT);
  let storedTicks = await readTicks(squat);

  for (const [round, { confirmedIndex, reps, delayMs }] of INTERRUPTIONS.entries()) {
    const confirmedSet = confirmedIndex + 1;
    await squat.type(confirmedSet, { Reps: reps });
    await squat.box(confirmedSet).dispatchEvent('click');
    await expect(squat.box(confirmedSet)).toBeChecked({ checked: !storedTicks[confirmedIndex] });

    // This tap is interrupted before, during or after its transaction.
    const interruptedIndex = (confirmedIndex + 1) % SET_COUNT;
    await squat.box(interruptedIndex + 1).dispatchEvent('click');
    await squat.app.page.waitForTimeout(delayMs);
    const expectedTicks: unknown[] = await readTicks(squat);
    if (expectedTicks[interruptedIndex] === storedTicks[interruptedIndex]) {
      // The tap was not shown, so it may or may not have been committed.
      expectedTicks[interruptedIndex] = expect.any(Boolean);
    }

    const restartedApp = await restartApp(squat.app, round % NEW_TAB_INTERVAL === 0);
    squat = new Logger(restartedApp).card(SQUAT);
    expect(await squat.field('Reps', confirmedSet).inputValue()).toBe(String(reps));
    storedTicks = await readTicks(squat);
    expect(storedTicks).toEqual(expectedTicks);
  }
});
