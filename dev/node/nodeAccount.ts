import {
  getDatabaseName,
  openAccount,
  type Account,
  type LocalServices,
} from '@tokkun/mobile/src/account/account';
import { copyDatabaseToFile } from '@tokkun/mobile/src/db/databaseFile';
import type { KeyValueStore } from '@tokkun/mobile/src/services/storage';
import type { Access, Instant } from '@tokkun/rules';
import once from 'lodash/once';
import moment from 'moment';

import { watchSqlite } from '../watchSqlite';
import { createNodeSqlite } from './nodeSqlite';

/** A real account on real SQLite, for tests, tools and benchmarks. */
export interface NodeAccount extends Account {
  services: LocalServices;
  /** Takes an instant, or ISO text that is local time unless it names an offset. */
  setNow(time: Instant | string): void;
  setAccess(access: Access): Promise<void>;
  /** Runs `work`, calling `before` ahead of each statement, and gives the statements run. */
  watch(work: () => Promise<unknown>, before?: (index: number) => void): Promise<string[]>;
}

interface NodeAccountOptions {
  now?: Instant | string;
  access?: Access;
  directory?: string;
  userId?: string;
}

const A_MONDAY_MORNING = '2026-03-02T09:00';

export function createMemoryStorage(): KeyValueStore {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** Copying a migrated database is many times faster than migrating and installing the catalog. */
const openTemplateAccount = once((services: LocalServices) =>
  openAccount({ ...services, sqlite: createNodeSqlite() }, 'template'),
);

export async function openNodeAccount(options: NodeAccountOptions = {}): Promise<NodeAccount> {
  let now = moment(options.now ?? A_MONDAY_MORNING).valueOf();
  let onStatement: ((statement: string) => void) | undefined;
  const services: LocalServices = {
    appVersion: '1.0.0',
    clock: { now: () => now },
    sqlite: watchSqlite(createNodeSqlite(options.directory), (statement) =>
      onStatement?.(statement),
    ),
    storage: createMemoryStorage(),
  };
  const { userId = 'trainee' } = options;
  if (!options.directory) {
    const template = await openTemplateAccount(services);
    await copyDatabaseToFile(template.db, services.sqlite, getDatabaseName(userId));
  }
  const account: NodeAccount = {
    ...(await openAccount(services, userId)),
    services,
    setNow(time) {
      now = moment(time).valueOf();
    },
    setAccess: (access) =>
      account.entitlement.update(() => ({
        active: access === 'active',
        plan: access === 'locked' ? null : 'annual',
        expiresAt: null,
        checkedAt: new Date(now).toISOString(),
      })),
    async watch(work, before) {
      const statements: string[] = [];
      onStatement = (statement) => {
        statements.push(statement);
        before?.(statements.length - 1);
      };
      await work().finally(() => (onStatement = undefined));
      return statements;
    },
  };
  await account.setAccess(options.access ?? 'active');
  return account;
}
