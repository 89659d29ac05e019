import { csvHeader, csvLines, inBatches, unpaced, type Pace } from '@tokkun/transfer';

import type { Account } from '../../account/account';
import { readFinishedSessionIds, readLoggedSessions } from '../../db/exportRepo';
import type { OutgoingFile } from '../../services/files';
import { UserError } from '../errors';

const WORKOUTS_PER_STEP = 200;

/** Every set of every finished workout, oldest first. */
export async function exportCsv(account: Account, pace: Pace = unpaced): Promise<OutgoingFile> {
  const parts = [csvHeader()];
  await account.db.read(async (sql) => {
    const ids = await readFinishedSessionIds(sql);
    if (ids.length === 0) throw new UserError('There are no sets to export yet.');
    const catalog = account.catalog.getState();
    let written = 0;
    await inBatches(ids, WORKOUTS_PER_STEP, pace, async (batch) => {
      const workouts = (await readLoggedSessions(sql, batch)).map(({ exercises, ...head }) => ({
        ...head,
        entries: exercises.map((entry) => ({
          ...entry,
          exercise: catalog.exercise(entry.exerciseId),
        })),
      }));
      parts.push(csvLines(workouts, written + 1));
      written += workouts.length;
    });
  });
  return { name: `tokkun-sets-${account.today()}.csv`, mimeType: 'text/csv', text: parts.join('') };
}
