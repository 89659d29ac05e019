import { MAX_FILE_BYTES, unpaced } from '@tokkun/transfer';

import { createBackup, saveBackup } from '..';
import { logSquats, openLifter } from '../../workout/__tests__/lifter';
import { parseBackup } from '../backupFile';
import { importText, importWithChoices, preview } from './files';

test('a saved backup is recorded', async () => {
  const account = await openLifter();
  expect(await saveBackup(account, { save: async () => true }, unpaced)).toBe(true);
  expect(account.settings.getState().lastBackupAt).toBe(account.now());
});

test('a cancelled backup is not recorded', async () => {
  const account = await openLifter();
  expect(await saveBackup(account, { save: async () => false }, unpaced)).toBe(false);
  expect(account.settings.getState().lastBackupAt).toBeNull();
});

test('a backup that fails to save is not recorded', async () => {
  const account = await openLifter();
  const files = { save: () => Promise.reject(new Error('ENOSPC')) };
  await expect(saveBackup(account, files, unpaced)).rejects.toThrow('ENOSPC');
  expect(account.settings.getState().lastBackupAt).toBeNull();
});

test('a backup holds an exercise that only the undo of a correction needs', async () => {
  const account = await openLifter();
  const squats = 'Date,Exercise,Weight,Reps\n2026-02-27 18:00,Squat (Barbell),100,5';
  await importText(account, `${squats}\n2026-02-27 18:00,Barbell shrug,60,10`);
  await importWithChoices(account, await preview(account, squats), {
    takenSessionIds: new Set([1]),
  });
  const { blocks } = await parseBackup((await createBackup(account)).text, unpaced);
  const getColumns = (name) => blocks.find(({ table }) => table === name).columns;
  expect(getColumns('session_exercises').exercise_id).not.toContain('barbell-shrug');
  expect(getColumns('exercises').id).toContain('barbell-shrug');
});

test('the size limit counts bytes, as Restore does', async () => {
  const account = await openLifter();
  await logSquats(account, '60');
  const note = '重'.repeat(MAX_FILE_BYTES / 3);
  await account.db.write((sql) => sql.run('UPDATE sessions SET note = ?', note));
  await expect(createBackup(account)).rejects.toThrow('over the 50 MB limit');
});
