import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createBackup, openBackup, restoreBackup } from '..';
import { openNodeAccount } from '../../../../../../dev/node/nodeAccount';
import { seedSampleAccount } from '../../../../../../tools/formats/sampleLife';
import { createTemporaryDirectory } from '../../../__tests__/support/temporaryDirectory';
import { getDatabaseName, loadAccountBase } from '../../../account/accountBase';
import { isDatabaseIntact } from '../../../db/databaseFile';
import { isCorruptionError } from '../../../db/errors';
import { startUp } from '../../startUp';
import { picked, restoreBackupText } from './files';

const PAGE_SIZE = 4096;
const SWEEP_TIMEOUT_MS = 180_000;

let source;
let path;
let intactBytes;
let pages;
let backupText;
let backup;

const launch = async () => (await startUp(source.services, source.userId)).account;
const loadRecoveryTarget = async () => ({
  ...(await loadAccountBase(source.services, source.userId)),
  db: null,
});

function zeroPage({ pageNumber }) {
  const end = pageNumber * PAGE_SIZE;
  writeFileSync(path, Buffer.from(intactBytes).fill(0, end - PAGE_SIZE, end));
}

beforeAll(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const directory = createTemporaryDirectory();
  source = await openNodeAccount({ directory });
  await seedSampleAccount(source);
  // The other worlds would only multiply the pages of one table.
  await source.db.read((sql) =>
    sql.script('DELETE FROM themes WHERE id NOT IN (SELECT theme_id FROM character); VACUUM'),
  );
  backupText = (await createBackup(source)).text;
  ({ backup } = await openBackup(source, picked(backupText)));
  pages = await source.db.read((sql) => sql.all('SELECT name, pageno AS pageNumber FROM dbstat'));
  await source.db.close();
  path = join(directory, getDatabaseName(source.userId));
  intactBytes = readFileSync(path);
});

test(
  'with any one page zeroed, Restore gives back an intact account',
  async () => {
    expect(pages.length).toBeGreaterThan(57);
    for (const page of pages) {
      zeroPage(page);
      const target = await launch().catch(loadRecoveryTarget);
      await restoreBackup(target, backup);
      await target.db?.close();

      const account = await launch();
      const isIntact = await isDatabaseIntact(account.db);
      const hasAllRows = (await createBackup(account)).text === backupText;
      await account.db.close();
      expect({ page, isIntact, hasAllRows }).toEqual({ page, isIntact: true, hasAllRows: true });
    }
  },
  SWEEP_TIMEOUT_MS,
);

test(
  'with any one page zeroed, a backup is either correct or leads to recovery',
  async () => {
    const outcomes = new Set();
    for (const page of pages) {
      zeroPage(page);
      const account = await launch().catch(() => null);
      if (!account) continue;
      const outcome = await createBackup(account).then(
        ({ text }) => (text === backupText ? 'correct' : `wrong: ${page.name}`),
        async () => {
          const reported = await Promise.race([account.db.corruption, null]);
          return isCorruptionError(reported) ? 'recovery' : `unreported: ${page.name}`;
        },
      );
      outcomes.add(outcome);
      await account.db.close();
    }
    expect(outcomes).toEqual(new Set(['correct', 'recovery']));
  },
  SWEEP_TIMEOUT_MS,
);

test('restoring over intact data that will not open keeps it for Undo', async () => {
  writeFileSync(path, intactBytes);
  const target = await loadRecoveryTarget();
  await target.restorePoint.update(() => null);
  await restoreBackupText(target, backupText);
  expect(target.restorePoint.getState()).toMatchObject({ replacedBy: 'restore' });
});

test.each([
  ['intact', false, () => writeFileSync(path, intactBytes)],
  ['corrupt', true, () => zeroPage({ pageNumber: 1 })],
])('the preview over a closed, %s file has isPhoneCorrupt %s', async (_, expected, writeFile) => {
  writeFile();
  const preview = await openBackup(await loadRecoveryTarget(), picked(backupText));
  await preview.backup.scratch.db.close();
  expect(preview.isPhoneCorrupt).toBe(expected);
});
