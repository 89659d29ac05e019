// Usage: DATABASE_URL=postgres://… npm run catalog:publish [-- folder]
import { publishCatalog } from '../../apps/backend/src/catalog/publish';
import { runCommand } from '../../apps/backend/src/commands/process';
import { withDatabase } from '../../apps/backend/src/db/connection';
import { migrateDatabase } from '../../apps/backend/src/db/migrate';
import { readDatabaseUrl } from '../../apps/backend/src/settings/fields';
import { checkContent } from './checkContent';

runCommand(async () => {
  const url = readDatabaseUrl(process.env);
  const { faults, exercises, themes } = checkContent(process.argv[2] ?? 'content');
  if (faults.length > 0) throw new Error([...faults, 'Nothing was published.'].join('\n'));

  await migrateDatabase(url);
  const changed = await withDatabase(url, (db) => publishCatalog(db, { exercises, themes }));
  const counts = `${exercises.length} exercises and ${themes.length} themes`;
  console.log(`Published ${counts}. Changed: ${changed.join(' and ') || 'nothing'}.`);
});
