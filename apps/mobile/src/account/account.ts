import { entitlementSchema, type Entitlement } from '@tokkun/contract';
import { accessAt, localDateOf, type Access, type Instant, type LocalDate } from '@tokkun/rules';
import { createStore } from 'zustand/vanilla';

import type { Database } from '../db/database';
import { openDatabase } from '../db/openDatabase';
import type { Clock } from '../services/clock';
import type { SqliteFiles } from '../services/sqlite';
import type { KeyValueStore } from '../services/storage';
import { installBundledCatalog, readCatalog, type Catalog } from './catalog';
import { defaultSettings, settingsSchema, type Settings } from './settings';
import { loadStoredValue, type ReadableStore, type StoredValue } from './storedValue';

/** One user's data on this phone. Every action and query takes it as its first argument. */
export interface Account {
  userId: string;
  db: Database;
  catalog: ReadableStore<Catalog>;
  settings: StoredValue<Settings>;
  entitlement: StoredValue<Entitlement | null>;
  /** `db.write` for work that changes exercises or themes: `catalog` follows the commit. */
  writeWithCatalog: Database['write'];
  now(): Instant;
  today(): LocalDate;
  access(): Access;
}

export interface LocalServices {
  appVersion: string;
  clock: Clock;
  sqlite: SqliteFiles;
  storage: KeyValueStore;
}

export const databaseNameOf = (userId: string): string => `tokkun-${userId}.db`;
const settingsKeyOf = (userId: string): string => `settings.${userId}`;
const entitlementKeyOf = (userId: string): string => `entitlement.${userId}`;

export async function openAccount(services: LocalServices, userId: string): Promise<Account> {
  const { appVersion, clock, sqlite, storage } = services;
  const [settings, entitlement] = await Promise.all([
    loadStoredValue(storage, settingsKeyOf(userId), settingsSchema.catch(defaultSettings)),
    loadStoredValue(storage, entitlementKeyOf(userId), entitlementSchema.nullable().catch(null)),
  ]);
  const db = await openDatabase(sqlite, databaseNameOf(userId));
  try {
    await installBundledCatalog(db, appVersion);
    const firstCatalog = await db.read(readCatalog);
    const catalog = createStore(() => firstCatalog);
    return {
      userId,
      db,
      catalog,
      settings,
      entitlement,
      async writeWithCatalog(work) {
        const { result, changed } = await db.write(async (sql) => ({
          result: await work(sql),
          changed: await readCatalog(sql),
        }));
        catalog.setState(changed, true);
        return result;
      },
      now: () => clock.now(),
      today: () => localDateOf(clock.now()),
      access: () => accessAt(entitlement.getState(), clock.now()),
    };
  } catch (error) {
    await db.close();
    throw error;
  }
}

/** Erases everything that a closed account keeps on this phone. */
export async function eraseAccountData(
  { sqlite, storage }: LocalServices,
  userId: string,
): Promise<void> {
  await sqlite.remove(databaseNameOf(userId));
  await storage.removeItem(settingsKeyOf(userId));
  await storage.removeItem(entitlementKeyOf(userId));
}
