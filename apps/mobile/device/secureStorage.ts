import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { KeyValueStore } from '../src/services/storage';

// A renewed token can arrive while the phone is locked, and must not be copied to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS Keychain survives an uninstall. AsyncStorage does not, so a marker there detects one. */
async function deleteItemOfPreviousInstall(key: string): Promise<void> {
  const markerKey = `secure-store-initialized.${key}`;
  if (await AsyncStorage.getItem(markerKey)) return;
  await SecureStore.deleteItemAsync(key, options);
  await AsyncStorage.setItem(markerKey, 'true');
}

export const deviceSecureStorage: KeyValueStore = {
  async getItem(key) {
    await deleteItemOfPreviousInstall(key);
    return SecureStore.getItemAsync(key, options);
  },
  async setItem(key, value) {
    await deleteItemOfPreviousInstall(key);
    await SecureStore.setItemAsync(key, value, options);
  },
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
