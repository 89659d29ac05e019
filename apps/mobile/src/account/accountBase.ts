import { entitlementSchema } from '@tokkun/contract';
import { accessAt, localDateOf, type Access, type Instant, type LocalDate } from '@tokkun/rules';
import { z } from 'zod';

import { deleteDatabase } from '../db/openDatabase';
import type { Clock } from '../services/clock';
import type { SqliteFiles } from '../services/sqlite';
import type { KeyValueStore } from '../services/storage';
import {
  getRestorePointFileName,
  RESTORE_POINT_SLOTS,
  restorePointSchema,
  type RestorePoint,
} from './restorePoint';
import { defaultSettings, settingsSchema, type Settings } from './settings';
import { loadStoredValue, type StoredValue } from './storedValue';

const cachedEntitlementSchema = entitlementSchema.extend({
  /** It is inactive because its grace period ran out, and no check has confirmed the lapse. */
  hasGraceEnded: z.boolean().optional(),
});
type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;

export interface LocalServices {
  appVersion: string;
  clock: Clock;
  sqlite: SqliteFiles;
  storage: KeyValueStore;
}

/** The part of an account that is usable even when its database will not open. */
export interface AccountBase {
  userId: string;
  services: LocalServices;
  settings: StoredValue<Settings>;
  entitlement: StoredValue<CachedEntitlement | null>;
  restorePoint: StoredValue<RestorePoint | null>;
  now(): Instant;
  today(): LocalDate;
  access(): Access;
}

export const getDatabaseName = (userId: string): string => `tokkun-${userId}.db`;

function getStorageKeys(
  userId: string,
): Record<'settings' | 'entitlement' | 'restorePoint', string> {
  return {
    settings: `settings.${userId}`,
    entitlement: `entitlement.${userId}`,
    restorePoint: `restore-point.${userId}`,
  };
}

/** The ids of the users to whom any of `storageKeys` belongs. */
export function findUserIds(storageKeys: readonly string[]): string[] {
  const prefixes = Object.values(getStorageKeys(''));
  const userIds = storageKeys.flatMap((key) =>
    prefixes.filter((prefix) => key.startsWith(prefix)).map((prefix) => key.slice(prefix.length)),
  );
  return [...new Set(userIds)];
}

export async function loadAccountBase(
  services: LocalServices,
  userId: string,
): Promise<AccountBase> {
  const { clock, storage } = services;
  const keys = getStorageKeys(userId);
  const [settings, entitlement, restorePoint] = await Promise.all([
    loadStoredValue(storage, keys.settings, settingsSchema.catch(defaultSettings)),
    loadStoredValue(storage, keys.entitlement, cachedEntitlementSchema.nullable().catch(null)),
    loadStoredValue(storage, keys.restorePoint, restorePointSchema.nullable().catch(null)),
  ]);
  return {
    userId,
    services,
    settings,
    entitlement,
    restorePoint,
    now: () => clock.now(),
    today: () => localDateOf(clock.now()),
    access: () => accessAt(entitlement.getState(), clock.now()),
  };
}

/** Erases a closed account's database and every copy of it. */
export async function eraseTrainingData(
  { sqlite, storage }: LocalServices,
  userId: string,
): Promise<void> {
  await deleteDatabase(sqlite, getDatabaseName(userId));
  for (const slot of RESTORE_POINT_SLOTS)
    await sqlite.remove(getRestorePointFileName(userId, slot));
  await storage.removeItem(getStorageKeys(userId).restorePoint);
}

/** Erases everything that a closed account keeps on this phone. */
export async function eraseAccountData(services: LocalServices, userId: string): Promise<void> {
  await eraseTrainingData(services, userId);
  for (const key of Object.values(getStorageKeys(userId))) await services.storage.removeItem(key);
}
