import AsyncStorage from '@react-native-async-storage/async-storage';
import type { NotificationRequestInput } from 'expo-notifications';
import { AppState, DeviceEventEmitter, Dimensions, Linking, View } from 'react-native';
import type { AppStateStatus } from 'react-native';

import { controls } from '../../../dev/app/controls';

export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** By identifier. */
export const scheduledNotifications = new Map<string, NotificationRequestInput>();
export const playedSounds: string[] = [];
export const spokenTexts: string[] = [];

export function emitAppState(state: AppStateStatus) {
  AppState.currentState = state;
  DeviceEventEmitter.emit('appState.change', state);
}

/** Returns the mocked operating system to the state of a new phone. */
export async function resetSystem() {
  scheduledNotifications.clear();
  playedSounds.length = 0;
  spokenTexts.length = 0;
  await controls.setState(controls.getInitialState());
  await AsyncStorage.clear();

  Dimensions.set({ window: WINDOW, screen: WINDOW });
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) =>
      DeviceEventEmitter.addListener(`appState.${type}`, listener),
    );
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  // A dropdown opens only once its button has been measured.
  jest
    .mocked(View.prototype.measure)
    .mockImplementation((callback) => callback(0, 0, WINDOW.width, 44, 0, 0));
}
