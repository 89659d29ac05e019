import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createScratchDatabase } from '../../../../../dev/server/databases';
import { openDatabase } from '../../db/connection';
import journal from '../../db/migrations/meta/_journal.json';
import { createCatalogCache } from '../cache';
import { publishCatalog } from '../publish';

const [firstMigration, ...laterMigrations] = journal.entries.map(({ tag }) =>
  readFileSync(join(__dirname, `../../db/migrations/${tag}.sql`), 'utf8'),
);
const identity = Buffer.from(
  JSON.stringify([{ id: 'squat', name: 'Plié', logging: 'weight-reps' }]),
);

let scratch;
let db;
beforeAll(async () => {
  scratch = await createScratchDatabase();
  db = openDatabase(scratch.url);
  await db.$client.query(firstMigration);
  await db.$client.query("INSERT INTO catalog_documents VALUES ('exercises', 'v', $1, '', '')", [
    identity,
  ]);
  for (const migration of laterMigrations) await db.$client.query(migration);
});
afterAll(async () => {
  await db.$client.end();
  await scratch.drop();
});

test('a list published before revisions is still served, as revision 0', async () => {
  expect(await createCatalogCache(db).get('exercises')).toMatchObject({ identity, revision: 0 });
});

test('an exercise published before revisions keeps its logging kind', async () => {
  const catalog = { revision: 1, exercises: [{ id: 'squat', logging: 'time' }], themes: [] };
  await expect(publishCatalog(db, catalog)).rejects.toThrow('logging cannot change');
});
