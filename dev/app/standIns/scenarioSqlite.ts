import { deviceServices } from '@tokkun/mobile/device';
import { openAccount, type Account } from '@tokkun/mobile/src/account/account';
import { readWorldId } from '@tokkun/mobile/src/actions/startUp';
import type { SqliteFiles } from '@tokkun/mobile/src/services/sqlite';
import { HOUR } from '@tokkun/rules';
import moment from 'moment';

import { sampleAccounts } from '../../sampleAccounts';
import { scenarios, type ScenarioName } from '../../scenarios';
import { watchSqlite } from '../../watchSqlite';
import { controls, movableClock } from '../controls';
import { entitlementOf, saveReceipt } from './billing';

const { sqlite } = deviceServices;
const DAY = 24 * HOUR;

/** Real SQLite, in which a sample account or a chosen scenario is played before the app looks. */
export const scenarioSqlite: SqliteFiles = watchSqlite(
  {
    ...sqlite,
    async open(name) {
      await prepare(name);
      return sqlite.open(name);
    },
  },
  (statement) => {
    if (controls.getState().diskFull && /\b(INSERT|UPDATE|DELETE|REPLACE)\b/.test(statement)) {
      throw new Error('database or disk is full');
    }
  },
);

async function prepare(name: string): Promise<void> {
  const userId = name.replace(/^tokkun-|\.db$/g, '');
  const { pendingScenario } = controls.getState();
  const scenario = pendingScenario ?? sampleAccounts.find(({ id }) => id === userId)?.scenario;
  if (!scenario || scenario === 'new') return;
  if (pendingScenario) {
    // Only a file that exists can be removed.
    await (await sqlite.open(name)).close();
    await sqlite.remove(name);
  }

  let now = movableClock.now();
  const account = await openAccount({ ...deviceServices, clock: { now: () => now } }, userId);
  try {
    if (await readWorldId(account)) return;
    await play(account, scenario, (time) => (now = moment(time).valueOf()));
    controls.setState({ pendingScenario: null });
  } finally {
    await account.db.close();
  }
}

async function play(
  account: Account,
  scenario: ScenarioName,
  setNow: (time: number | string) => void,
): Promise<void> {
  async function subscribeUntil(expiresAt: number): Promise<void> {
    await saveReceipt(account.userId, { plan: 'annual', expiresAt });
    const entitlement = await entitlementOf(account.userId);
    await account.entitlement.update(() => entitlement);
  }

  // Hundreds of transactions follow, and none of them needs to survive a power cut.
  await account.db.read((sql) =>
    sql.script('PRAGMA synchronous = OFF; PRAGMA journal_mode = MEMORY'),
  );
  await subscribeUntil(movableClock.now() + 180 * DAY);
  await scenarios[scenario].play(account, setNow);
  if (scenario === 'lapsed') await subscribeUntil(movableClock.now() - 9 * DAY);
}
