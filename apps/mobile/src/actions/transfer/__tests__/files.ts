import type { Answers } from '@tokkun/transfer';

import {
  importWorkouts,
  openBackup,
  openImport,
  previewImport,
  restoreBackup,
  type ImportChoices,
  type ImportPreview,
} from '..';
import type { Account } from '../../../account/account';
import type { RestoreTarget } from '../scratchAccount';

export const picked = (text: string) => new File([text], 'picked.csv');

export const preview = async (account: Account, text: string, answers: Answers = { unit: 'kg' }) =>
  previewImport(account, await openImport(picked(text)), answers);

export const importText = async (account: Account, text: string, matches?: [string, string][]) =>
  importWorkouts(account, await preview(account, text), matches && new Map(matches));

export const importWithChoices = (
  account: Account,
  previewed: ImportPreview,
  choices: Partial<ImportChoices>,
) => importWorkouts(account, { ...previewed, choices: { ...previewed.choices, ...choices } });

export async function restoreBackupText(target: RestoreTarget, text: string) {
  const { backup } = await openBackup(target, picked(text));
  return restoreBackup(target, backup).finally(backup.scratch.db.close);
}
