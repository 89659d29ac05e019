import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { createBackup } from '@tokkun/mobile/src/actions/transfer';
import { getBackupFormat } from '@tokkun/mobile/src/actions/transfer/backupFile';
import { migrations } from '@tokkun/mobile/src/db/migrations';

import { openNodeAccount } from '../../dev/node/nodeAccount';
import { seedSampleAccount } from './sampleLife';

const FIXTURES = join(__dirname, '../../apps/mobile/src/__tests__/formats');

/** The app installs its own catalog in a file that has none, so the fixture can do without. */
const DROP_CATALOG = `
  DELETE FROM catalog_version;
  DELETE FROM themes;
  DELETE FROM exercises WHERE id NOT IN (
    SELECT exercise_id FROM session_exercises UNION SELECT exercise_id FROM routine_items)`;

/** A fixture that exists may be of a released format, so it is never replaced. */
function save(name: string, contents: string | Buffer): void {
  const path = join(FIXTURES, `${name}.gz`);
  if (existsSync(path)) return console.log(`Kept ${name}.gz`);
  writeFileSync(path, gzipSync(contents));
  console.log(`Wrote ${name}.gz`);
}

async function freezeFormats(): Promise<void> {
  const account = await openNodeAccount({ now: '2026-03-02T09:00' });
  await seedSampleAccount(account);
  save(`backup-${getBackupFormat()}.json`, (await createBackup(account)).text);

  const folder = mkdtempSync(join(tmpdir(), 'tokkun-'));
  const copy = join(folder, 'copy.db');
  await account.db.read(async (sql) => {
    await sql.script(DROP_CATALOG);
    await sql.run('VACUUM INTO ?', copy);
  });
  save(`database-${migrations.length}.db`, readFileSync(copy));
  rmSync(folder, { recursive: true });
}

void freezeFormats();
