import { BackHandler } from 'react-native';

import { launchApp, type App } from './support';
import { logPushUps } from './support/game';

const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
let app: App;

beforeEach(async () => (app = await launchApp('subscribed')));

test('Back returns from another tab to Home, and then leaves the app', async () => {
  await app.selectTab('Progress');
  await app.pressAndroidBack();
  expect(app.getRouteName()).toBe('Home');
  expect(exitApp).not.toHaveBeenCalled();

  await app.pressAndroidBack();
  expect(exitApp).toHaveBeenCalled();
});

test('Back closes stacked sheets one at a time, and keeps the screen', async () => {
  await app.press('Start');
  await app.press('Add exercise');
  const [pickerTitle] = app.getNames('dialog');
  await app.press('Create exercise');
  expect(app.getNames('dialog')).toEqual(['New exercise']);

  await app.pressAndroidBack();
  expect(app.getNames('dialog')).toEqual([pickerTitle]);
  await app.pressAndroidBack();
  expect(app.getNames('dialog')).toEqual([]);
  expect(app.getRouteName()).toBe('Logger');
});

test('Back cancels a confirmation', async () => {
  await app.press('Start');
  await app.press('Abandon workout');
  await app.pressAndroidBack();
  await app.pressAndroidBack();
  expect(app.has('button', 'Resume')).toBe(true);
});

test('Back from Results skips the finished workout’s logger', async () => {
  await logPushUps(app, 1, 10);
  await app.pressAndroidBack();
  expect(app.getRouteName()).toBe('Home');
});
