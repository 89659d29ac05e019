import { NO_WORK, type Work } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readCharacter } from '../../db/characterRepo';
import { findCredit } from '../../db/creditRepo';
import type { Sql } from '../../db/database';
import { findCreditedFight } from '../../db/fightRepo';
import { changeWork } from './changeWork';
import type { CalendarEntry } from './fulfilWorkout';

/**
 * Recounts an edited session, inside the caller's transaction. With null for `work` it takes the
 * session out of the game, which must come before its row is deleted.
 */
export async function reviseSession(
  sql: Sql,
  account: Account,
  { session, work }: { session: CalendarEntry; work: Work | null },
): Promise<void> {
  const credit = await findCredit(sql, session.id);
  // An import does not count, nor does a session from before the first subscription.
  if (!credit) return;
  await changeWork(sql, account, {
    today: account.today(),
    character: await readCharacter(sql),
    fight: await findCreditedFight(sql, credit),
    scheduledDay: session.scheduledDay,
    credit,
    work: work ?? NO_WORK,
  });
}
