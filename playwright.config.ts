import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/node/chromium';
import { VIEWPORTS } from './test/support/viewports';

// Test pages are too short-lived to gain from V8's optimizing compilers, which cost CPU time.
const DISABLE_OPTIMIZERS = '--js-flags=--no-opt --no-maglev --liftoff-only';
const { executablePath, args } = getChromiumLaunchOptions();

// Scenarios are built in Node.js, which must be in the browser's time zone.
process.env.TZ = 'America/New_York';

export default defineConfig({
  testDir: 'test',
  testMatch: '*.spec.ts',
  globalSetup: './test/support/startServers.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: Number(process.env.E2E_WORKERS ?? 2),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath, args: [...args, DISABLE_OPTIMIZERS] },
    viewport: VIEWPORTS.medium,
    timezoneId: process.env.TZ,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'journeys', testIgnore: 'tour/*' },
    {
      name: 'layout',
      testDir: 'test/tour',
      grepInvert: /@screenshots/,
      use: { viewport: VIEWPORTS.small },
    },
    { name: 'screenshots', testDir: 'test/tour', timeout: 300_000 },
  ],
});
