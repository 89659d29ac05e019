import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { openNodeAccount } from '../../../../../dev/node/nodeAccount';
import { getDatabaseName } from '../../account/account';
import { restoreBackupText } from '../../actions/transfer/__tests__/files';
import { createTemporaryDirectory } from '../support/temporaryDirectory';

export const listFixtures = (prefix: string) =>
  readdirSync(__dirname).filter((name) => name.startsWith(prefix));

export const readFixture = (name: string) => gunzipSync(readFileSync(join(__dirname, name)));

export function openDatabaseFixture(name: string, now: string) {
  const directory = createTemporaryDirectory();
  writeFileSync(join(directory, getDatabaseName('sample')), readFixture(name));
  return openNodeAccount({ now, directory, userId: 'sample' });
}

export async function restoreBackupFixture(name: string, now: string) {
  const account = await openNodeAccount({ now });
  await restoreBackupText(account, readFixture(name).toString());
  return account;
}
