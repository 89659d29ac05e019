import { deviceServices } from '@tokkun/mobile/device';
import { openAccount, type Account } from '@tokkun/mobile/src/account/account';
import { readWorldId } from '@tokkun/mobile/src/actions/startUp';
import type { SqliteFiles } from '@tokkun/mobile/src/services/sqlite';
import moment from 'moment';
import { Platform } from 'react-native';

import { sampleAccounts } from '../../sampleAccounts';
import { scenarios, type ScenarioName } from '../../scenarios';
import { getSubscriptionExpiry } from '../../scenarios/subscription';
import { controls, movableClock } from '../controls';
import { installDatabase } from '../installDatabase';
import { entitlementOf, saveReceipt } from './billing';
import { withDiskFullControl } from './diskFull';
import { snackbarToast } from './SnackbarToast';

const { sqlite } = deviceServices;
const SECOND_TAB_HINT = 'If Tokkun is open in another tab, close that tab and reload this page.';

/** Real SQLite, in which a sample account or a chosen scenario is played before the app looks. */
export const scenarioSqlite: SqliteFiles = withDiskFullControl({
  ...sqlite,
  async open(name) {
    await installPendingDatabase(name);
    await prepare(name);
    try {
      return await sqlite.open(name);
    } catch (error) {
      if (Platform.OS === 'web') snackbarToast(SECOND_TAB_HINT);
      throw error;
    }
  },
});

async function installPendingDatabase(name: string): Promise<void> {
  const { pendingDatabaseUrl } = controls.getState();
  if (!pendingDatabaseUrl) return;
  const response = await fetch(pendingDatabaseUrl);
  await installDatabase(name, await response.blob());
  controls.setState({ pendingDatabaseUrl: null });
}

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
  await subscribeUntil(getSubscriptionExpiry('subscribed', movableClock.now()));
  await scenarios[scenario].play(account, setNow);
  await subscribeUntil(getSubscriptionExpiry(scenario, movableClock.now()));
}
