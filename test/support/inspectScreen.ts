import { expect, type Page, type ViewportSize } from '@playwright/test';

import { RAW_VALUE } from './rawValue';
import { VIEWPORTS } from './viewports';

export async function inspectScreen(page: Page, name: string, photograph: boolean) {
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  expect.soft(await page.locator('body').innerText(), `${name}: raw values`).not.toMatch(RAW_VALUE);
  expect.soft(await seriousViolations(page), `${name}: accessibility`).toEqual([]);

  const initialSize = page.viewportSize()!;
  for (const size of photograph
    ? [VIEWPORTS.medium, VIEWPORTS.large, VIEWPORTS.small]
    : [VIEWPORTS.small]) {
    await resize(page, size);
    expect.soft(await textOffScreen(page), `${name}: clipped at ${size.width}`).toEqual([]);
    expect.soft(await findSplitWords(page), `${name}: split at ${size.width}`).toEqual([]);
    if (photograph) await page.screenshot({ path: `screenshots/${size.width}/${name}.png` });
  }
  if (initialSize.width !== VIEWPORTS.small.width) await resize(page, initialSize);
}

async function resize(page: Page, size: ViewportSize) {
  await page.setViewportSize(size);
  // Scenes and charts measure themselves, then draw.
  await page.evaluate(async () => {
    for (let frame = 0; frame < 5; frame += 1) await new Promise(requestAnimationFrame);
  });
}

async function seriousViolations(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  return page.evaluate(async () => {
    const { violations } = await globalThis.axe.run({
      resultTypes: ['violations'],
      preload: false,
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
      );
  });
}

function textOffScreen(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto]')]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        return (
          width > 0 &&
          !element.closest('[aria-hidden=true]') &&
          (left < -1 || right > innerWidth + 1)
        );
      })
      .map((element) => element.textContent),
  );
}

/** Returns the words that wrap onto a second line because their container is too narrow. */
function findSplitWords(page: Page) {
  return page.evaluate(() => {
    const splitWords: string[] = [];
    const range = document.createRange();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      for (const match of node.textContent!.matchAll(/\p{L}{4,}/gu)) {
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const lineTops = new Set([...range.getClientRects()].map((rect) => rect.top));
        if (lineTops.size > 1) splitWords.push(match[0]);
      }
    }
    return splitWords;
  });
}
