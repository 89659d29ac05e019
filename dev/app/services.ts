import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceServices } from '@tokkun/mobile/device';
import type { Services } from '@tokkun/mobile/src/services';
import { Platform } from 'react-native';

import { movableClock } from './controls';
import { localBillingFor } from './standIns/billing';
import { browserFiles } from './standIns/browserFiles';
import { browserImages } from './standIns/browserImages';
import { browserSound } from './standIns/browserSound';
import { switchableNetwork } from './standIns/network';
import { memoryReminders, memoryRestAlert } from './standIns/notifications';
import { scenarioSqlite } from './standIns/scenarioSqlite';
import { snackbarToast } from './standIns/SnackbarToast';

const browserStandIns: Partial<Services> = {
  files: browserFiles,
  images: browserImages,
  reminders: memoryReminders,
  restAlert: memoryRestAlert,
  secureStorage: AsyncStorage,
  sound: browserSound,
};

export const devServices: Services = {
  ...deviceServices,
  ...(Platform.OS === 'web' && browserStandIns),
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8787',
  billingFor: localBillingFor,
  clock: movableClock,
  network: switchableNetwork,
  sqlite: scenarioSqlite,
  toast: snackbarToast,
};
