import AsyncStorage from '@react-native-async-storage/async-storage';
import type { NotificationPermission } from '@tokkun/mobile/src/services/reminders';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { ScenarioName } from '../scenarios';

/** What the dev panel and the browser tests can change about the world around the app. */
export interface Controls {
  /** Overrides EXPO_PUBLIC_API_URL, so that one exported bundle can meet any test server. */
  apiUrl: string | null;
  clockOffset: number;
  offline: boolean;
  diskFull: boolean;
  purchases: 'succeed' | 'fail' | 'cancel' | 'pending';
  /** Whether the store answers questions about prices and entitlement. */
  storeReachable: boolean;
  permission: NotificationPermission;
  /** What the user will answer when asked for notification permission. */
  allowNotifications: boolean;
  /** Replaces the signed-in account's data when it is next opened. */
  pendingScenario: ScenarioName | null;
  /** The same, with a database that the test runner has built. */
  pendingDatabaseUrl: string | null;
}

export const controls = createStore(
  persist(
    (): Controls => ({
      apiUrl: null,
      clockOffset: 0,
      offline: false,
      diskFull: false,
      purchases: 'succeed',
      storeReachable: true,
      permission: 'unasked',
      allowNotifications: true,
      pendingScenario: null,
      pendingDatabaseUrl: null,
    }),
    { name: 'dev.controls', storage: createJSONStorage(() => AsyncStorage) },
  ),
);

export const movableClock = { now: (): number => Date.now() + controls.getState().clockOffset };
