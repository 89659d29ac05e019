import type { SessionExercise } from '@tokkun/rules';
import max from 'lodash/max';

import type { Account } from '../../account/account';
import { saveRest } from '../../db/sessionRepo';
import { clearSkips, saveSkips } from '../../db/setRepo';
import { changeActiveSession, idsOf } from './activeSession';

/** Skips the unticked sets among `setIds`, and discards a countdown of one. A rest keeps running. */
export function skipSets(account: Account, setIds: readonly number[]): Promise<void> {
  return changeActiveSession(account, async (sql, { rest, ticks, skips }) => {
    // Later than every earlier tick and skip, even if the clock was set back: the order is the position.
    const times = [...ticks.map((tick) => tick.tickedAt), ...skips.map((skip) => skip.skippedAt)];
    await saveSkips(sql, setIds, Math.max(account.now(), ...times.map((time) => time + 1)));
    if (rest?.timedSetId && setIds.includes(rest.timedSetId)) await saveRest(sql, null);
  });
}

export function skipExercise(account: Account, { sets }: SessionExercise): Promise<void> {
  return skipSets(account, idsOf(sets));
}

/** Restores the sets of the latest `skipSets` call, and discards any countdown begun since. */
export function undoSkip(account: Account): Promise<void> {
  return changeActiveSession(account, async (sql, { rest, skips }) => {
    const latestTime = max(skips.map(({ skippedAt }) => skippedAt));
    const latestSkips = skips.filter(({ skippedAt }) => skippedAt === latestTime);
    const setIds = latestSkips.map(({ setId }) => setId);
    await clearSkips(sql, setIds);
    if (rest?.timedSetId) await saveRest(sql, null);
  });
}
