import { partOf, unpaced, type Pace } from '@tokkun/transfer';
import max from 'lodash/max';

import type { Account } from '../../account/account';
import { readHoldings, readTableShapes, type Holdings } from '../../db/backupRepo';
import type { PickedFile } from '../../services/files';
import { damaged, parseBackup, type Backup } from './backupFile';
import { checkBackup, columnOf } from './checkBackup';
import { readPickedFile } from './readPickedFile';

export interface RestorePreview {
  backup: Backup;
  inBackup: Holdings;
  onPhone: Holdings;
}

function holdingsOf(backup: Backup): Holdings {
  const statuses = columnOf<string>(backup, 'sessions', 'status');
  const days = columnOf<string>(backup, 'sessions', 'day').filter(
    (_, row) => statuses[row] === 'finished',
  );
  const [xp] = columnOf<number>(backup, 'character', 'xp_total');
  if (xp === undefined) throw damaged('it holds no character');
  return {
    xp,
    workouts: days.length,
    lastDay: max(days) ?? null,
    inProgress: statuses.includes('active'),
  };
}

/** Reads and checks a backup, and changes nothing. A FileError says why one is refused. */
export async function openBackup(
  account: Account,
  file: PickedFile,
  pace: Pace = unpaced,
): Promise<RestorePreview> {
  const backup = await parseBackup(await readPickedFile(file), partOf(pace, 0.3, 0.8));
  await checkBackup(backup, await account.db.read(readTableShapes), partOf(pace, 0.8, 1));
  return { backup, inBackup: holdingsOf(backup), onPhone: await account.db.read(readHoldings) };
}
