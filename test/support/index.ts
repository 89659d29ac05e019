import { join } from 'node:path';

import { test as base, expect, type BrowserContext } from '@playwright/test';

import { App } from './app';
import { inspectScreen } from './inspectScreen';

export { expect };
export * from './app';

interface Fixtures {
  app: App;
  /** Declares console errors that the test causes on purpose; by default, failed requests. */
  allowErrors(pattern?: RegExp): void;
  /** Checks the screen as it stands; under `npm run screenshots`, also photographs it. */
  inspect(name: string): Promise<void>;
}

async function clearAppStorage(context: BrowserContext) {
  const devTools = await context.newCDPSession(context.pages()[0]);
  await devTools.send('Storage.clearDataForOrigin', {
    origin: process.env.E2E_APP_URL!,
    storageTypes: 'local_storage,file_systems',
  });
  await devTools.detach();
}

export const test = base.extend<Fixtures>({
  // Each worker reuses one profile directory, which keeps the bundle's compiled code between tests.
  context: async ({ playwright }, use, testInfo) => {
    const profileDirectory = join(
      process.env.E2E_TEMP_DIRECTORY!,
      `profile-${testInfo.workerIndex}`,
    );
    const context = await playwright.chromium.launchPersistentContext(profileDirectory);
    await clearAppStorage(context);
    await use(context);
    await context.close();
  },
  page: ({ context }, use) => use(context.pages()[0]),
  app: async ({ page }, use) => {
    const app = new App(page);
    await page.addLocatorHandler(app.newWeekButton, async (button) => {
      await button.click();
      await app.tap('Start the week');
    });
    await use(app);
  },
  inspect: ({ page }, use, info) =>
    use((name) => inspectScreen(page, name, info.project.name === 'screenshots')),
  allowErrors: [
    async ({ context }, use) => {
      const allowed: RegExp[] = [];
      const errors: string[] = [];
      context.on(
        'console',
        (message) =>
          message.type() === 'error' &&
          errors.push(`${message.text()} (${message.location().url})`),
      );
      context.on('weberror', (failure) =>
        errors.push(failure.error().stack ?? failure.error().message),
      );
      await use((pattern = /Failed to load resource/) => void allowed.push(pattern));
      expect(
        errors.filter((error) => !allowed.some((pattern) => pattern.test(error))),
        'console errors',
      ).toEqual([]);
    },
    { auto: true },
  ],
});
