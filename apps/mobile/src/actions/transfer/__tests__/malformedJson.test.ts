import { createBackup } from '..';
import { readWorldStory } from '../../../db/catalogRepo';
import { isCorruptionError } from '../../../db/errors';
import { readHome } from '../../../queries/game/readHome';
import { openPlayer } from '../../game/__tests__/player';
import { restoreBackupText } from './files';

const readStory = (account) => account.db.read((sql) => readWorldStory(sql, 'riftfall'));

describe.each([
  ['themes', 'data', readHome],
  ['themes', 'story', readStory],
  ['exercises', 'data', readHome],
  ['training', 'equipment', readHome],
])('malformed JSON in %s.%s, which SQLite does not report', (table, column, read) => {
  let account;
  let backupText;
  beforeEach(async () => {
    account = await openPlayer();
    backupText = (await createBackup(account)).text;
    await account.writeWithCatalog((sql) =>
      sql.script(`PRAGMA ignore_check_constraints = ON;
        UPDATE ${table} SET ${column} = substr(${column}, 2)`),
    );
  });

  test('is reported as corruption when it is read', async () => {
    await expect(read(account)).rejects.toThrow();
    expect(isCorruptionError(await Promise.race([account.db.corruption, null]))).toBe(true);
  });

  test('is replaced by Restore', async () => {
    await restoreBackupText(account, backupText);
    await expect(read(account)).resolves.toBeDefined();
  });
});
