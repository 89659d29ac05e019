import isEqual from 'lodash/isEqual';

import type { Account } from '../../account/account';
import { findCharacter, saveCharacter } from '../../db/characterRepo';
import { finishIfIdle } from '../workout/finishSession';
import type { SessionResult } from '../workout/sessionResult';
import { advanceGameToToday } from './periods';

interface RollResult {
  /** That of a session which was left running, and has now finished itself. */
  idleResult: SessionResult | null;
  hasChanged: boolean;
}

/**
 * For launch, the foreground, midnight, a change of access and a restore. An idle session is
 * finished first, because the new periods depend on what it won and fulfilled.
 */
export function rollPeriods(account: Account): Promise<RollResult> {
  return account.db.write(async (sql) => {
    const idleResult = await finishIfIdle(sql, account);
    const before = await findCharacter(sql);
    if (!before) return { idleResult, hasChanged: false };
    const { character, opened } = await advanceGameToToday(sql, account, before);
    const hasCharacterChanged = !isEqual(character, before);
    if (hasCharacterChanged) await saveCharacter(sql, character);
    return { idleResult, hasChanged: idleResult !== null || opened || hasCharacterChanged };
  });
}
