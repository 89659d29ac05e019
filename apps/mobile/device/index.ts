import AsyncStorage from '@react-native-async-storage/async-storage';

import { expo } from '../app.json';
import type { Services } from '../src/services';
import { deviceSound, deviceSpeech } from './audio';
import { deviceAuthBrowser } from './authBrowser';
import { deviceFiles } from './files';
import { deviceImages } from './images';
import { deviceNetwork } from './network';
import { deviceReminders, deviceRestAlert } from './notifications';
import { recordedBillingFor } from './recordedBilling';
import { deviceSecureStorage } from './secureStorage';
import { deviceSqlite } from './sqlite';

/** The toast is left out because merely importing it fails outside a native build. */
export const deviceServices: Omit<Services, 'apiUrl' | 'toast'> = {
  appVersion: expo.version,
  authBrowser: deviceAuthBrowser,
  billingFor: recordedBillingFor,
  clock: Date,
  files: deviceFiles,
  images: deviceImages,
  network: deviceNetwork,
  reminders: deviceReminders,
  restAlert: deviceRestAlert,
  secureStorage: deviceSecureStorage,
  sound: deviceSound,
  speech: deviceSpeech,
  sqlite: deviceSqlite,
  storage: AsyncStorage,
};
