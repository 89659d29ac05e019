import { MAX_FILE_BYTES, unpaced } from '@tokkun/transfer';

import { createBackup, saveBackup } from '..';
import { logSquats, openLifter } from '../../workout/__tests__/lifter';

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

test('the size limit counts bytes, as Restore does', async () => {
  const account = await openLifter();
  await logSquats(account, '60');
  const note = '重'.repeat(MAX_FILE_BYTES / 3);
  await account.db.write((sql) => sql.run('UPDATE sessions SET note = ?', note));
  await expect(createBackup(account)).rejects.toThrow('over the 50 MB limit');
});
