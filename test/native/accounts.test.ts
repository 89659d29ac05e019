/** @api backend */
import { readdirSync } from 'node:fs';
import { Platform } from 'react-native';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { SECOND } from '@tokkun/rules';
import { AppleAuthenticationButton } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';

import { allowErrors, createEmail, launchApp, launchSignedOut, type App } from './support';
import { completeOnboarding, enableReminders, signIn, signOut, signUp } from './support/account';
import { readXpOnHome } from './support/game';
import { postToApi, readMailedCode } from './support/network';
import { dispatchEvent } from './support/scheduler';

const getFetchMock = (app: App) => jest.mocked(app.services.network.fetch);
const respondAsCaptivePortal = async () => new Response('<h1>Hotel</h1>');
const hangUntilAborted = (_url, { signal }) =>
  new Promise((_, reject) => signal.addEventListener('abort', reject));

describe('Welcome', () => {
  let app: App;
  beforeEach(async () => (app = await launchSignedOut()));

  test('shows an error beside each invalid field', async () => {
    await signUp(app, 'mei', 'short');
    expect(app.getNames('alert')).toEqual([
      expect.stringContaining('Enter an e-mail address'),
      expect.stringContaining('8 characters or more'),
    ]);
  });

  test.each(['not the password', 'abc'])('reports the password "%s" as wrong', async (password) => {
    await signIn(app, app.user.email, password);
    expect(app.getToasts()).toEqual(['Wrong e-mail or password.']);
  });

  test.each([
    ['no network', () => Promise.reject(new Error('Offline')), 'Can’t reach Tokkun'],
    ['a captive portal', respondAsCaptivePortal, 'On public Wi-Fi'],
  ])('explains %s, and keeps the typed address', async (_, fetch, expectedMessage) => {
    getFetchMock(app).mockImplementation(fetch);
    await signIn(app);
    expect(app.getToasts()).toEqual([expect.stringContaining(expectedMessage)]);
    expect(app.getValue('E-mail')).toBe(app.user.email);
  });

  test('takes a reset code that was requested earlier', async () => {
    await app.selectTab('I have an account');
    await app.typeText('E-mail', app.user.email);
    await app.press('Forgot your password?');
    await app.press('Send code');
    await app.goBack();

    await app.press('Forgot your password?');
    await app.press('I already have a code');
    await app.typeText('Code', await readMailedCode(app.user.email, 'Reset'));
    await app.typeText('New password', 'a brand new password');
    await app.press('Save and sign in');
    expect(app.getText()).toContain('Welcome back');
  });

  test('shows the legal links once a server that was down at first launch is back', async () => {
    await app.services.storage.removeItem('server-config');
    getFetchMock(app).mockRejectedValueOnce(new Error('Connection refused'));
    await app.restart();
    expect(app.has('button', 'Privacy')).toBe(false);
    await app.advanceTimers(5 * SECOND);
    expect(app.has('button', 'Privacy')).toBe(true);
  });

  describe('with Apple and Google', () => {
    const getOpenedUrl = () => jest.mocked(openAuthSessionAsync).mock.lastCall[0];

    beforeEach(async () => {
      const { storage } = app.services;
      const config = JSON.parse(await storage.getItem('server-config'));
      const providers = [
        { id: 'apple', name: 'Apple' },
        { id: 'google', name: 'Google' },
      ];
      await app.setControls({ offline: true });
      await storage.setItem('server-config', JSON.stringify({ ...config, providers }));
      await app.restart();
    });

    test("opens Apple's page, from the system's button on iOS", async () => {
      if (Platform.OS === 'android') await app.press('Continue with Apple');
      else await dispatchEvent(screen.UNSAFE_getByType(AppleAuthenticationButton).props.onPress);
      expect(getOpenedUrl()).toContain('/auth/social/apple/start');
    });

    test("opens Google's page", async () => {
      await app.press('Continue with Google');
      expect(getOpenedUrl()).toContain('/auth/social/google/start');
    });
  });

  test('shows a spinner for a backend that hangs, and times out after 15 seconds', async () => {
    getFetchMock(app).mockImplementation(hangUntilAborted);
    await signIn(app);
    expect(screen.getByLabelText('Working')).toBeOnTheScreen();

    await app.advanceTimers(15 * SECOND);
    expect(app.getToasts()).toEqual([expect.stringContaining('taking too long')]);
    expect(screen.queryByLabelText('Working')).toBeNull();
    expect(app.getValue('E-mail')).toBe(app.user.email);
  });
});

describe('a signed-in account', () => {
  let app: App;
  beforeEach(async () => (app = await launchApp('xp-990', { offline: false })));

  async function deleteAccount() {
    await app.openSettings();
    await app.press('Delete account');
    expect(app.getText()).toContain('the store keeps billing');
    await app.press('Delete for good');
  }

  test('cannot dismiss the sheet while its deletion is pending', async () => {
    getFetchMock(app).mockReturnValue(new Promise(() => {}));
    await deleteAccount();
    expect(app.sheet.get('button', 'Cancel')).toBeDisabled();
    expect(app.sheet.get('button', 'Close')).toBeDisabled();
    if (Platform.OS === 'android') await app.pressAndroidBack();
    else await dispatchEvent(app.get('dialog').props.onAccessibilityEscape);
    expect(app.sheet.has('button', 'Delete for good')).toBe(true);
  });

  test('opens Home while the backend hangs', async () => {
    getFetchMock(app).mockReturnValue(new Promise(() => {}));
    await app.restart();
    expect(app.has('button', 'Start')).toBe(true);
  });

  test('is invisible to a second account, and whole when it returns', async () => {
    await enableReminders(app);
    const expectedReminders = app.getNotifications();
    expect(expectedReminders).not.toEqual([]);
    await signOut(app);
    expect(app.getNotifications()).toEqual([]);

    await signUp(app, createEmail());
    await completeOnboarding(app);
    await app.press('Close');
    expect(app.has('tab', 'Plan, locked')).toBe(true);
    expect(await readXpOnHome(app)).toBe(0);
    expect(app.getNotifications()).toEqual([]);
    await signOut(app);

    await signIn(app, ` ${app.user.email.toUpperCase()} `);
    expect(await readXpOnHome(app)).toBe(990);
    expect(app.has('tab', 'Plan')).toBe(true);
    expect(app.getNotifications()).toEqual(expectedReminders);
  });

  test('is asked to sign in again when its token is revoked, and loses nothing', async () => {
    const { refreshToken } = JSON.parse(await app.services.secureStorage.getItem('sign-in')).signIn;
    allowErrors(/sign_in_ended/);
    await postToApi('/auth/logout', { refreshToken });
    await app.returnToForeground();

    expect(app.getText()).toContain('Please sign in again');
    await signIn(app);
    expect(await readXpOnHome(app)).toBe(990);
  });

  test('is asked to sign in again when the secure store throws, and loses nothing', async () => {
    allowErrors(/Could not decrypt/);
    jest
      .spyOn(app.services.secureStorage, 'getItem')
      .mockRejectedValueOnce(new Error('Could not decrypt'));
    await app.restart();

    expect(app.getText()).toContain('Please sign in again');
    expect(app.getValue('E-mail')).toBe(app.user.email);
    await signIn(app);
    expect(await readXpOnHome(app)).toBe(990);
  });

  test('keeps its data when the server does not confirm a deletion', async () => {
    getFetchMock(app).mockImplementationOnce(respondAsCaptivePortal);
    await deleteAccount();
    expect(app.sheet.getText()).toContain('Your account was not deleted');
    await app.restart();
    expect(await readXpOnHome(app)).toBe(990);
  });

  test('is erased from the phone once the server confirms a deletion', async () => {
    await deleteAccount();
    await signIn(app);
    expect(app.getToasts()).toEqual([
      expect.stringContaining('account is deleted'),
      expect.stringMatching(/password/i),
    ]);
    const storedKeys = await AsyncStorage.getAllKeys();
    expect(storedKeys.filter((key) => /^(settings|entitlement)/.test(key))).toEqual([]);
    expect(readdirSync(app.databaseDirectory)).toEqual([]);
  });
});

describe('onboarding', () => {
  test('shows the address, and signs out', async () => {
    const app = await launchApp(null);
    expect(app.getText()).toContain(`Signed in as ${app.user.email}`);
    await app.press('Sign out');
    expect(app.has('button', 'Sign up')).toBe(true);
  });

  test('requires an answer at each step, and Back keeps the answers', async () => {
    const app = await launchApp(null);
    expect(app.getAll('radio', /, /)).toHaveLength(9);
    for (const choice of [/Thousand Tides/, /^Fat loss/, /^Advanced/]) {
      expect(app.get('button', 'Next')).toBeDisabled();
      await app.selectRadio(choice);
      await app.press('Next');
    }
    await app.selectRadio('4 days');
    expect(app.get('button', 'Finish')).toBeDisabled();
    await app.goBack();
    expect(app.get('radio', /^Advanced/)).toBeChecked();
    await app.press('Next');
    await app.toggleCheckbox('Full gym');
    expect(app.get('checkbox', 'Barbell')).toBeChecked();
    await app.press('Finish');

    expect(app.getText()).toContain('Enter Thousand Tides');
    expect(app.getText()).toContain('First workout: Upper body A');
  });
});
