import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createNodeSqlite } from '../../../../../dev/node/nodeSqlite';
import { NewerDatabaseError } from '../migrate';
import { openDatabase } from '../openDatabase';

const folder = mkdtempSync(join(tmpdir(), 'tokkun-'));
const files = createNodeSqlite(folder);
afterAll(() => rmSync(folder, { recursive: true }));

const open = (sqlite, name) => openDatabase(sqlite, name, async (db) => db);

async function describeFile(name) {
  const connection = await files.open(name);
  const [{ user_version: version }] = await connection.query('PRAGMA user_version', []);
  const schema = await connection.query('SELECT sql FROM sqlite_schema ORDER BY name', []);
  await connection.close();
  return { version, schema };
}

test('overlapping transactions take turns, and a failed one leaves the others alone', async () => {
  const db = await open(createNodeSqlite(), 'queue');
  await db.write((sql) => sql.script('CREATE TABLE counter (n); INSERT INTO counter VALUES (0)'));
  const add = (fails) =>
    db.write(async (sql) => {
      const { n } = await sql.one('SELECT n FROM counter');
      await sql.run('UPDATE counter SET n = ?', n + 1);
      if (fails) throw new Error('Refused');
    });

  await Promise.allSettled([add(), add(true), add(), add()]);
  expect(await db.read((sql) => sql.one('SELECT n FROM counter'))).toEqual({ n: 3 });
});

test('foreign keys are enforced', async () => {
  const db = await open(createNodeSqlite(), 'keys');
  expect(await db.read((sql) => sql.one('PRAGMA foreign_keys'))).toEqual({ foreign_keys: 1 });
});

test('a database from a newer version is refused and left as it was', async () => {
  const db = await open(files, 'newer');
  await db.write((sql) => sql.script('PRAGMA user_version = 999'));
  await db.close();
  const before = await describeFile('newer');

  await expect(open(files, 'newer')).rejects.toThrow(NewerDatabaseError);
  expect(await describeFile('newer')).toEqual(before);
});
