import { shiftRest, typeIntoSet, type Rest } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readActiveSession, readActiveSummary } from '../../db/sessionReadRepo';
import { deleteActiveSession, saveRest, updateSession } from '../../db/sessionRepo';
import { updateSet } from '../../db/setRepo';
import { changeActiveSession, checkedName, checkedNote, restartIfIdle } from './activeSession';

/**
 * Call when the user comes back to the session. After an hour with nothing ticked, it starts now.
 * A weight that was refused is read again, as the user may have been away changing the unit.
 */
export function resumeSession(account: Account): Promise<void> {
  return account.db.write(async (sql) => {
    const session = await readActiveSession(sql);
    if (!session) return;
    await restartIfIdle(sql, session, account.now());
    const { unit } = account.settings.getState();
    for (const set of session.exercises.flatMap(({ sets }) => sets)) {
      const text = set.rejected.weightKg;
      if (text) await updateSet(sql, typeIntoSet(set, 'weightKg', text, unit));
    }
  });
}

export function renameSession(account: Account, name: string): Promise<void> {
  return changeActiveSession(account, (sql, session) =>
    updateSession(sql, { ...session, name: checkedName(name) }),
  );
}

export function noteSession(account: Account, note: string): Promise<void> {
  return changeActiveSession(account, (sql, session) =>
    updateSession(sql, { ...session, note: checkedNote(note) }),
  );
}

/** Moves the deadline of the rest that is running, and gives what is left of it. */
export function adjustRest(account: Account, bySeconds: number): Promise<Rest | null> {
  return account.db.write(async (sql) => {
    const active = await readActiveSummary(sql);
    const rest = shiftRest(active?.rest ?? null, bySeconds, account.now());
    await saveRest(sql, rest);
    return rest;
  });
}

export function skipRest(account: Account): Promise<void> {
  return account.db.write((sql) => saveRest(sql, null));
}

export function abandonSession(account: Account): Promise<void> {
  return account.db.write(deleteActiveSession);
}
