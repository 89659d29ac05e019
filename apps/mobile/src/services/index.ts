import type { Entitlement } from '@tokkun/contract';

import type { LocalServices } from '../account/account';
import type { SoundService, SpeechService } from './audio';
import type { AuthBrowser } from './authBrowser';
import type { BillingService } from './billing';
import type { FileService } from './files';
import type { ImageService } from './images';
import type { NetworkService } from './network';
import type { ReminderService, RestAlertService } from './reminders';
import type { EnumerableStore, KeyValueStore } from './storage';

export interface BillingCustomer {
  userId: string;
  /** The backend's record of this user's entitlement. */
  fetchRecord(): Promise<Entitlement>;
}

/** Everything that the app needs from the platform. An entry point hands it to `createApp`. */
export interface Services extends LocalServices {
  apiUrl: string;
  authBrowser: AuthBrowser;
  billingFor(customer: BillingCustomer): BillingService;
  files: FileService;
  images: ImageService;
  network: NetworkService;
  reminders: ReminderService;
  restAlert: RestAlertService;
  secureStorage: KeyValueStore;
  sound: SoundService;
  speech: SpeechService;
  storage: EnumerableStore;
  toast(message: string): void;
}
