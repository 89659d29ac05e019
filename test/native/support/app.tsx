import { renderAsync, screen } from '@testing-library/react-native';
import { createApp } from '@tokkun/mobile/src/App';
import type { Services } from '@tokkun/mobile/src/services';
import { SECOND } from '@tokkun/rules';
import { Profiler } from 'react';
import { DeviceEventEmitter, Platform, type AppStateStatus } from 'react-native';
import Toast from 'react-native-simple-toast';

import { controls, type Controls } from '../../../dev/app/controls';
import { expireSubscription } from '../../../dev/app/standIns/billing';
import { cutscenes } from './cutscenes';
import { Region } from './region';
import { clock, dispatchEvent, recordCommit, waitUntilIdle } from './scheduler';
import { emitAppState, playedSounds, scheduledNotifications, spokenTexts } from './system';

/** The whole screen, and the phone around it. */
export class App extends Region {
  /** The topmost sheet. */
  readonly sheet = this.within('dialog');
  /** Set this before `start` to see the attack and the opening of a week. */
  playsCutscenes = false;

  constructor(
    readonly services: Services,
    readonly user: { id: string; email: string },
    readonly databaseDirectory: string,
  ) {
    super(() => screen.UNSAFE_root);
  }

  async start() {
    cutscenes.areSkipped = !this.playsCutscenes;
    const Root = createApp(this.services);
    await renderAsync(
      <Profiler id="app" onRender={recordCommit}>
        <Root />
      </Profiler>,
    );
    await waitUntilIdle();
  }

  /** Unmounts the app, which closes its database. */
  async stop() {
    cutscenes.areSkipped = false;
    await screen.unmountAsync();
    await waitUntilIdle();
  }

  async restart() {
    await this.stop();
    await this.start();
  }

  /** The innermost focused route. */
  getRouteName(): string {
    const focusedScreens = screen.UNSAFE_root.findAll(
      ({ props }) => props.route && props.navigation?.isFocused(),
    );
    return focusedScreens.at(-1)?.props.route.name;
  }

  async openSettings() {
    await this.selectTab('Profile');
    await this.press(this.getAll('button', /^Settings/)[0]);
  }

  pressAndroidBack() {
    if (Platform.OS !== 'android') throw new Error('Use pressAndroidBack in *.android.test.ts');
    return dispatchEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));
  }

  /** Presses the system's Back on Android, and the header's on iOS. */
  goBack() {
    return Platform.OS === 'android' ? this.pressAndroidBack() : this.press('Back');
  }

  setAppState(state: AppStateStatus) {
    return dispatchEvent(() => emitAppState(state));
  }

  async returnToForeground() {
    await this.setAppState('background');
    await this.setAppState('active');
  }

  /** Takes an instant, or ISO text that is New York time unless it names an offset. */
  setNow(time: number | string) {
    clock.set(new Date(time).getTime());
    // The app polls its clock each second.
    return this.advanceTimers(SECOND);
  }

  advanceClock(milliseconds: number) {
    return this.setNow(clock.now() + milliseconds);
  }

  /** Runs timeouts and animations, without moving the app's clock. */
  advanceTimers(milliseconds: number) {
    return dispatchEvent(() => jest.advanceTimersByTime(milliseconds));
  }

  setControls(change: Partial<Controls>) {
    return dispatchEvent(() => controls.setState(change));
  }

  /** Also goes online, because only the store can report a lapse. */
  async expireSubscription() {
    await expireSubscription();
    await this.setControls({ offline: false });
    await this.returnToForeground();
  }

  /** Oldest first. */
  getToasts(): string[] {
    return jest.mocked(Toast.showWithGravity).mock.calls.map(([message]) => message);
  }

  /** Sound names, oldest first. */
  getPlayedSounds() {
    return [...playedSounds];
  }

  /** Oldest first. */
  getSpokenTexts() {
    return [...spokenTexts];
  }

  /** The pending expo-notifications requests whose identifier starts with `prefix`. */
  getNotifications(prefix = '') {
    return [...scheduledNotifications.values()].filter(({ identifier }) =>
      identifier!.startsWith(prefix),
    );
  }
}
