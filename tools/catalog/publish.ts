// Usage: DATABASE_URL=postgres://… npm run catalog:publish [-- folder]
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { BUNDLED_REVISION } from '@tokkun/content/bundled';

import { publishCatalog } from '../../apps/backend/src/catalog/publish';
import { runCommand } from '../../apps/backend/src/commands/process';
import { withDatabase } from '../../apps/backend/src/db/connection';
import { migrateDatabase } from '../../apps/backend/src/db/migrate';
import { readDatabaseUrl } from '../../apps/backend/src/settings/fields';
import { checkContent } from './checkContent';

runCommand(async () => {
  const url = readDatabaseUrl(process.env);
  const directory = process.argv[2] ?? 'content';
  const { faults, exercises, themes } = checkContent(directory);
  if (faults.length > 0) throw new Error([...faults, 'Nothing was published.'].join('\n'));

  await migrateDatabase(url);
  const catalog = { exercises, themes, revision: BUNDLED_REVISION };
  const { changed, revision } = await withDatabase(url, (db) => publishCatalog(db, catalog));
  const counts = `${exercises.length} exercises and ${themes.length} themes`;
  console.log(`Published ${counts}. Changed: ${changed.join(' and ') || 'nothing'}.`);

  const revisionFile = join(directory, 'revision.json');
  writeFileSync(revisionFile, `${JSON.stringify({ revision }, null, 2)}\n`);
  console.log(`This is revision ${revision}. Commit ${revisionFile}.`);
});
