import uniqueId from 'lodash/uniqueId';
import { createStore } from 'zustand/vanilla';

import { readCustomExerciseIds } from '../db/backupCatalogRepo';
import type { Database } from '../db/database';
import { openDatabase } from '../db/openDatabase';
import {
  getDatabaseName,
  loadAccountBase,
  type AccountBase,
  type LocalServices,
} from './accountBase';
import { installBundledCatalog, readCatalog, type Catalog } from './catalog';
import type { ReadableStore } from './storedValue';

export { getDatabaseName, type LocalServices } from './accountBase';

/** One user's data on this phone. Every action and query takes it as its first argument. */
export interface Account extends AccountBase {
  db: Database;
  catalog: ReadableStore<Catalog>;
  /** Changes when rows that were read earlier may refer to exercises that `catalog` has lost. */
  generation: ReadableStore<string>;
  /** `db.write` for work that changes exercises or themes: `catalog` follows the commit. */
  writeWithCatalog: Database['write'];
  /** Atomically replaces the database and the catalog with those of `source`. */
  replaceDatabase(source: Account): Promise<void>;
}

export async function openAccount(services: LocalServices, userId: string): Promise<Account> {
  const base = await loadAccountBase(services, userId);
  return openDatabase(services.sqlite, getDatabaseName(userId), (db) => loadAccount(base, db));
}

/** `db` must be at the latest schema version. */
export async function loadAccount(base: AccountBase, db: Database): Promise<Account> {
  await installBundledCatalog(db, base.services.appVersion);
  const initialCatalog = await db.read(readCatalog);
  const catalog = createStore(() => initialCatalog);
  const generation = createStore(() => uniqueId());
  return {
    ...base,
    db,
    catalog,
    generation,
    async writeWithCatalog(work) {
      const { previousIds, result, changed } = await db.write(async (sql) => ({
        previousIds: await readCustomExerciseIds(sql),
        result: await work(sql),
        changed: await readCatalog(sql),
      }));
      if (!previousIds.every(changed.hasExercise)) generation.setState(uniqueId());
      catalog.setState(changed, true);
      return result;
    },
    async replaceDatabase(source) {
      await db.copyFrom(source.db);
      generation.setState(uniqueId());
      catalog.setState(source.catalog.getState(), true);
    },
  };
}
