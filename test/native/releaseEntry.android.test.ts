/** @api backend */
import { readdirSync } from 'node:fs';

import { SECOND } from '@tokkun/rules';
import { getLinkingURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { DeviceEventEmitter } from 'react-native';

import { controls } from '../../dev/app/controls';
import { createEmail, PASSWORD, type App } from './support';
import { completeOnboarding, signOut, signUp } from './support/account';
import {
  installReleaseApp,
  readSavedSignIn,
  runEntitlementCommand,
  signInAtProvider,
} from './support/backend';
import { pickFile, saveFile } from './support/files';
import { readXpOnHome } from './support/game';
import { API_URL, postToApi, readMailedCode, requestApi } from './support/network';
import { dispatchEvent, trackRequest } from './support/scheduler';

const DELETED_TOAST = 'Your account is deleted, and its training is erased.';

let app: App;

const grantSubscription = () =>
  runEntitlementCommand('grant', app.user.email, '--plan', 'annual', '--until', '2099-12-31');

describe("an operator's grant", () => {
  beforeEach(async () => {
    app = await installReleaseApp(null);
    await app.start();
    await completeOnboarding(app);
  });

  test('unlocks the app from a Paywall that sells nothing', async () => {
    expect(app.getText()).toContain('Store purchases are not available');
    await grantSubscription();
    await app.press('Restore');
    await app.openSettings();
    expect(app.getText()).toContain('Annual subscription');
  });

  test('arrives by itself, and lasts until it is revoked', async () => {
    await grantSubscription();
    await app.returnToForeground();
    await app.setControls({ offline: true });
    await app.restart();
    expect(app.has('tab', 'Plan')).toBe(true);

    await runEntitlementCommand('revoke', app.user.email);
    await app.setControls({ offline: false });
    expect(app.getText()).toContain('Your subscription has ended');
  });
});

describe('a subscriber', () => {
  let savedSignIn;
  const requestAccount = (method: string) =>
    requestApi('/account', {
      method,
      headers: { Authorization: `Bearer ${savedSignIn.accessToken}` },
    });
  const countDeletionRequests = () =>
    jest.mocked(fetch).mock.calls.filter(([, init]) => init.method === 'DELETE').length;

  async function openDeletionSheet() {
    await app.openSettings();
    await app.press('Delete account');
  }

  beforeEach(async () => {
    app = await installReleaseApp('xp-990');
    savedSignIn = await readSavedSignIn(app);
    await grantSubscription();
    await app.start();
  });

  test('whose deletion loses its response is erased once online, with no second request', async () => {
    await openDeletionSheet();
    jest.mocked(fetch).mockImplementationOnce(async (url, init) => {
      await trackRequest(requestApi(url.slice(API_URL.length), init));
      controls.setState({ offline: true });
      throw new Error('Connection lost');
    });
    await app.press('Delete for good');
    expect(app.sheet.getText()).toContain('erased once you are online');
    await app.restart();
    expect(await readXpOnHome(app)).toBe(990);

    await app.setControls({ offline: false });
    expect(app.getToasts().at(-1)).toBe(DELETED_TOAST);
    expect(readdirSync(app.databaseDirectory)).toEqual([]);
    expect(app.getText()).not.toContain('sign in again');
    expect(countDeletionRequests()).toBe(1);
  });

  test('whose deletion never arrived is not erased by a later one from elsewhere', async () => {
    await openDeletionSheet();
    await app.setControls({ offline: true });
    await app.press('Delete for good');
    expect(app.getToasts()).toEqual(['You are offline, so nothing was deleted.']);
    await app.setControls({ offline: false });
    await app.advanceTimers(30 * SECOND);
    expect((await requestAccount('GET')).status).toBe(200);

    await requestAccount('DELETE');
    await app.returnToForeground();
    expect(app.has('button', 'Back up')).toBe(true);
  });

  test('who is deleted elsewhere can take their training to a new account', async () => {
    await requestAccount('DELETE');
    await app.returnToForeground();
    expect(app.getText()).toContain(`${app.user.email} was deleted`);
    const backup = await saveFile(app, 'Back up');

    await signUp(app, app.user.email);
    await completeOnboarding(app);
    await app.press('Close');
    await app.openSettings();
    await pickFile(app, /^Restore a backup/, backup);
    await app.sheet.press(/^Re(place|store)/);
    await app.restart();
    expect(await readXpOnHome(app)).toBe(990);
  });

  test('who is deleted after signing out can erase their training', async () => {
    await signOut(app);
    savedSignIn = await (
      await postToApi('/auth/login', { email: app.user.email, password: PASSWORD })
    ).json();
    await requestAccount('DELETE');
    await app.restart();
    await app.press('Erase');
    await app.press('Erase for good');
    expect(readdirSync(app.databaseDirectory)).toEqual([]);
    expect(app.getText()).not.toContain(app.user.email);
  });

  test('who signs out offline is signed out of the server once online', async () => {
    await app.setControls({ offline: true });
    await signOut(app);
    await app.restart();
    expect((await requestAccount('GET')).status).toBe(200);
    await app.setControls({ offline: false });
    expect((await requestAccount('GET')).status).toBe(401);
  });
});

describe("Home's invitation to confirm the address, with no subscription", () => {
  let code: string;

  beforeEach(async () => {
    app = await installReleaseApp('subscribed');
    code = await readMailedCode(app.user.email, 'Confirm');
    const signIn = { ...(await readSavedSignIn(app)), isEmailPromptDismissed: false };
    await app.services.secureStorage.setItem('sign-in', JSON.stringify({ signIn }));
    await app.start();
    expect(app.getText()).toMatch(/Unlock your training|subscription has ended/);
    await app.press(/Confirm your e-mail/);
  });

  test('goes once the mailed code is entered', async () => {
    await app.typeText('Code', code);
    await app.press('Confirm');
    expect(app.getToasts()).toEqual(['Your e-mail is confirmed.']);
    expect(app.getText()).not.toContain('Confirm your e-mail');
  });

  test('stays dismissed after a restart', async () => {
    await app.press('Later, in Settings');
    await app.restart();
    expect(app.getText()).not.toContain('Confirm your e-mail');
  });
});

describe('social sign-in', () => {
  const emitLink = (url: string) => dispatchEvent(() => DeviceEventEmitter.emit('url', { url }));

  /** The auth session ends as dismissed, as when Android foregrounds the app. */
  async function signInAfterDismissal() {
    await app.press('Continue with Local ID');
    return signInAtProvider(jest.mocked(openAuthSessionAsync).mock.lastCall[0], createEmail());
  }

  beforeEach(async () => {
    app = await installReleaseApp(null);
    await app.services.secureStorage.removeItem('sign-in');
    await app.start();
  });

  test('completes from the link after the app was foregrounded', async () => {
    await emitLink(await signInAfterDismissal());
    expect(app.getText()).toContain('Signed in as');
  });

  test('completes from the link after the app was killed', async () => {
    jest.mocked(getLinkingURL).mockReturnValueOnce(await signInAfterDismissal());
    await app.restart();
    expect(app.getText()).toContain('Signed in as');
  });

  test("completes after Android has replayed an earlier attempt's link", async () => {
    const earlierLink = await signInAfterDismissal();
    const link = await signInAfterDismissal();
    await emitLink(earlierLink);
    await emitLink(link);
    expect(app.getText()).toContain('Signed in as');
  });

  test.each([
    ['expired', 'Signing in with Local ID took too long. Try again.'],
    ['rate_limited', 'Too many attempts. Try again in a minute.'],
  ])('explains the error %s once, though its link arrives twice', async (error, expectedToast) => {
    await app.press('Continue with Local ID');
    await emitLink(`tokkun://auth?error=${error}`);
    await emitLink(`tokkun://auth?error=${error}`);
    expect(app.getToasts()).toEqual([expectedToast]);
  });

  test("says once that it removed an unconfirmed account's password", async () => {
    jest.mocked(openAuthSessionAsync).mockImplementationOnce(async (startUrl) => ({
      type: 'success',
      url: await trackRequest(signInAtProvider(startUrl, app.user.email)),
    }));
    await app.press('Continue with Local ID');
    expect(app.sheet.getText()).toContain('Your password was removed');
    await app.press('Got it');
    await app.restart();
    expect(app.has('dialog')).toBe(false);
  });
});
