import { pauseTimer, resumeTimer } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { saveRest } from '../../db/sessionRepo';
import { changeActiveSession } from './activeSession';

function changeCountdown(account: Account, change: typeof pauseTimer): Promise<void> {
  return changeActiveSession(account, async (sql, { rest }) => {
    if (rest?.timedSetId) await saveRest(sql, change(rest, account.now()));
  });
}

/** Does nothing during a rest. */
export function pauseCountdown(account: Account): Promise<void> {
  return changeCountdown(account, pauseTimer);
}

export function resumeCountdown(account: Account): Promise<void> {
  return changeCountdown(account, resumeTimer);
}
