import { deviceServices } from '@tokkun/mobile/device';

import type { ScenarioName } from '../../../dev/scenarios';
import type { App } from './app';
import { installApp } from './launch';
import { API_URL, createNetwork, readMailedCode } from './network';

// For test files with the `@api backend` pragma.

/** Installs the release entry's services. Only SQLite, which is native code, is replaced. */
export async function installReleaseApp(scenario: ScenarioName | null) {
  const { billingFor, clock, network } = deviceServices;
  globalThis.fetch = createNetwork().fetch;
  const app = await installApp(scenario, {
    offline: false,
    services: { billingFor, clock, network },
  });
  // The first render blocks the event loop, which would time out the backend's SMTP connection.
  await readMailedCode(app.user.email, 'Confirm');
  return app;
}

export async function runEntitlementCommand(...args: string[]) {
  await (await globalThis.getApiServer()).runEntitlementCommand(...args);
}

export async function readSavedSignIn(app: App) {
  return JSON.parse(await app.services.secureStorage.getItem('sign-in')).signIn;
}

async function getRedirectTarget(url: string): Promise<string> {
  return (await globalThis.fetchFromApi(url, { redirect: 'manual' })).headers.get('Location');
}

/** Acts as the auth browser, and returns the link back to the app. */
export async function signInAtProvider(startUrl: string, email: string) {
  const authorizationUrl = await getRedirectTarget(startUrl.slice(API_URL.length));
  return getRedirectTarget(await getRedirectTarget(`${authorizationUrl}&email=${email}`));
}
