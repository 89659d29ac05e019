import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdtempSync } from 'node:fs';
import { join } from 'node:path';

import { deviceServices } from '@tokkun/mobile/device';
import { deviceToast } from '@tokkun/mobile/device/toast';
import { getDatabaseName } from '@tokkun/mobile/src/account/account';
import type { Services } from '@tokkun/mobile/src/services';

import { controls, type Controls } from '../../../dev/app/controls';
import { localBillingFor } from '../../../dev/app/standIns/billing';
import { withDiskFullControl } from '../../../dev/app/standIns/diskFull';
import { prepareScenario } from '../../../dev/node/prepareScenario';
import type { ScenarioName } from '../../../dev/scenarios';
import { App } from './app';
import { API_URL, createNetwork, postToApi } from './network';
import { clock } from './scheduler';
import { createTrackedSqlite } from './sqlite';

export const PASSWORD = 'correct horse battery';
const MONDAY_MORNING = '2026-06-01T09:00';

interface LaunchOptions extends Partial<Controls> {
  /** ISO text that is New York time unless it names an offset. */
  now?: string;
  services?: Partial<Services>;
}

export const createEmail = () => `${randomUUID().slice(0, 13)}@tokkun.test`;

/** A phone with a new account signed in and the scenario's data stored. The app is not started. */
export async function installApp(scenario: ScenarioName | null, options: LaunchOptions = {}) {
  const { now = MONDAY_MORNING, services: serviceOverrides, ...controlOverrides } = options;
  const tempDirectory = process.env.NATIVE_TEMP_DIRECTORY!;
  const databaseDirectory = mkdtempSync(join(tempDirectory, 'phone-'));
  clock.set(Date.parse(now));
  // Offline by default, which saves a catalog download at each launch.
  controls.setState({ offline: true, ...controlOverrides });
  const services: Services = {
    ...deviceServices,
    apiUrl: API_URL,
    billingFor: localBillingFor,
    clock,
    network: createNetwork(),
    sqlite: withDiskFullControl(createTrackedSqlite(databaseDirectory)),
    toast: deviceToast,
    ...serviceOverrides,
  };

  const response = await postToApi('/auth/signup', { email: createEmail(), password: PASSWORD });
  const signIn = {
    ...JSON.parse(await response.text()),
    isNewAccount: true,
    isEmailPromptDismissed: true,
  };
  await services.secureStorage.setItem('sign-in', JSON.stringify({ signIn, endedFor: null }));

  if (scenario) {
    const userId = signIn.user.id;
    const { databasePath, storedItems } = await prepareScenario(scenario, {
      now: clock.now(),
      userId,
      cacheDirectory: tempDirectory,
    });
    copyFileSync(databasePath, join(databaseDirectory, getDatabaseName(userId)));
    for (const [key, value] of Object.entries(storedItems)) {
      await services.storage.setItem(key, JSON.stringify(value));
    }
  }
  return new App(services, signIn.user, databaseDirectory);
}

/** Starts the app on Home in a scenario, or with null at onboarding. */
export async function launchApp(scenario: ScenarioName | null, options?: LaunchOptions) {
  const app = await installApp(scenario, options);
  await app.start();
  return app;
}

/** Starts the app on Welcome, online. The server knows `app.user`, and the phone does not. */
export async function launchSignedOut(options?: LaunchOptions) {
  const app = await installApp(null, { offline: false, ...options });
  await app.services.secureStorage.removeItem('sign-in');
  await app.start();
  return app;
}
