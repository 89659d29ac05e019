import { existsSync, mkdtempSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Entitlement } from '@tokkun/contract';
import { getDatabaseName } from '@tokkun/mobile/src/account/account';
import type { Settings } from '@tokkun/mobile/src/account/settings';
import type { Instant } from '@tokkun/rules';

import { scenarios, type ScenarioName } from '../scenarios';
import { getSubscriptionExpiry } from '../scenarios/subscription';
import { openNodeAccount } from './nodeAccount';

interface ScenarioOptions {
  now: Instant;
  userId: string;
  /** Shared by the workers of one test run, and deleted after it. */
  cacheDirectory: string;
}

interface Manifest {
  databasePath: string;
  settings: Settings;
}

interface PreparedScenario {
  /** A closed database, not in WAL mode, for the caller to copy. */
  databasePath: string;
  /** The account's AsyncStorage values, by key. */
  storedItems: Record<string, unknown>;
}

/** Plays a scenario through the real actions at its first use in a run, and then reuses the file. */
export async function prepareScenario(
  name: ScenarioName,
  { now, userId, cacheDirectory }: ScenarioOptions,
): Promise<PreparedScenario> {
  const manifestPath = join(cacheDirectory, `${name}-${now}.json`);
  if (!existsSync(manifestPath)) {
    const directory = mkdtempSync(join(cacheDirectory, `${name}-`));
    const draftPath = join(directory, 'manifest.json');
    writeFileSync(draftPath, JSON.stringify(await buildScenario(name, now, directory)));
    // The rename is atomic, so another worker never reads a partial build.
    renameSync(draftPath, manifestPath);
  }
  const { databasePath, settings }: Manifest = JSON.parse(readFileSync(manifestPath, 'utf8'));

  const expiresAt = getSubscriptionExpiry(name, now);
  const entitlement: Entitlement = {
    active: now < expiresAt,
    plan: 'annual',
    expiresAt: new Date(expiresAt).toISOString(),
    checkedAt: new Date(now).toISOString(),
  };
  return {
    databasePath,
    storedItems: {
      [`settings.${userId}`]: settings,
      [`entitlement.${userId}`]: entitlement,
      [`dev.receipt.${userId}`]: { plan: entitlement.plan, expiresAt },
    },
  };
}

async function buildScenario(
  name: ScenarioName,
  now: Instant,
  directory: string,
): Promise<Manifest> {
  const account = await openNodeAccount({ now, directory });
  await account.db.read((sql) =>
    sql.script('PRAGMA synchronous = OFF; PRAGMA journal_mode = MEMORY'),
  );
  await scenarios[name].play(account, account.setNow);
  await account.db.close();
  return {
    databasePath: join(directory, getDatabaseName(account.userId)),
    settings: account.settings.getState(),
  };
}
