import type { Page } from '@playwright/test';
import { MINUTE } from '@tokkun/rules';

import { expect, test } from './support';
import { VIEWPORTS } from './support/viewports';

/** Counts the real input events, so that no helper can tap or type unnoticed. */
async function countInputEvents(page: Page) {
  const counts = await page.evaluateHandle(() => {
    const eventCounts = { pointerdown: 0, keydown: 0, scroll: 0 };
    for (const type of Object.keys(eventCounts)) {
      addEventListener(type, () => (eventCounts[type] += 1), { capture: true });
    }
    return eventCounts;
  });
  return () => counts.jsonValue();
}

/** Fast-forwards the app's clock until the progress bar's label is no longer `progressLabel`. */
function playTimedSet(page: Page, progressLabel: string) {
  return page.waitForFunction(
    (label) => {
      if (!document.querySelector(`[aria-label="${label}"]`)) return true;
      // The clock waits while the tick is saved, so that none of the following rest is used up.
      const isSaving = document.querySelector('[role=timer]')?.textContent?.startsWith('0:00');
      if (!isSaving) {
        globalThis.tokkunDev.controls.setState(({ clockOffset }) => ({
          clockOffset: clockOffset + 5000,
        }));
      }
      return false;
    },
    progressLabel,
    { polling: 150 },
  );
}

test('a beginner finishes a first workout offline, with one tap for each set of reps', async ({
  app,
  page,
}) => {
  test.slow();
  await page.setViewportSize(VIEWPORTS.small);
  await app.open('subscribed');
  await app.setControls({ offline: true });
  await app.tap('Start');
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await app.tap('Guide me');

  const progress = page.getByRole('progressbar', { name: /sets done$/ });
  const mainButton = app.button(/^(Set done|Start now|Pause|Skip rest)$/).last();
  const getMainLabel = () => mainButton.getAttribute('aria-label');
  const setCount = Number((await progress.getAttribute('aria-label'))!.split(' ')[2]);
  const readInputCounts = await countInputEvents(page);
  let repSetCount = 0;
  let sidedSetCount = 0;

  for (let doneCount = 0; doneCount < setCount; doneCount += 1) {
    const progressLabel = `${doneCount} of ${setCount} sets done`;
    await expect(progress).toHaveAccessibleName(progressLabel);
    if ((await getMainLabel()) === 'Skip rest') {
      await expect(app.text(/^Up next/)).toBeInViewport({ ratio: 1 });
      await expect(app.text(/^Set up: \w/)).toBeInViewport({ ratio: 1 });
      await expect(mainButton).toBeInViewport({ ratio: 1 });
      await app.advanceClock(2 * MINUTE);
      await expect(app.button('Skip rest')).toBeHidden();
    }

    const side = app.text(/^(Left|Right) side$/);
    for (const element of [
      page.getByRole('heading'),
      app.text(/^Next: |last set$/),
      mainButton,
      ...(await side.all()),
    ]) {
      await expect(element).toBeInViewport({ ratio: 1 });
    }
    sidedSetCount += await side.count();

    if ((await getMainLabel()) === 'Set done') {
      repSetCount += 1;
      for (const setUp of await app.text(/^Set up: \w/).all()) {
        await expect(setUp).toBeInViewport({ ratio: 1 });
      }
      await mainButton.click();
    } else {
      await playTimedSet(page, progressLabel);
    }
  }

  await expect(progress).toBeHidden();
  expect(await readInputCounts()).toEqual({ pointerdown: repSetCount, keydown: 0, scroll: 0 });
  expect({ setCount, repSetCount, sidedSetCount }).toEqual({
    setCount: 28,
    repSetCount: 15,
    sidedSetCount: 4,
  });
  await app.tap('Done');
  await expect(app.text('Done for today')).toBeVisible();
});
