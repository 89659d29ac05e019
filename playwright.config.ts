import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/node/chromium';

// Test pages are too short-lived to gain from V8's optimizing compilers, which cost CPU time.
const DISABLE_OPTIMIZERS = '--js-flags=--no-opt --no-maglev --liftoff-only';
const { executablePath, args } = getChromiumLaunchOptions();

export default defineConfig({
  testDir: 'test',
  globalSetup: './test/support/startServers.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: Number(process.env.E2E_WORKERS ?? 2),
  retries: Number(process.env.E2E_RETRIES ?? 0),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath, args: [...args, DISABLE_OPTIMIZERS] },
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [{ name: 'phone' }, { name: 'screenshots', testDir: 'test/tour', timeout: 300_000 }],
});
