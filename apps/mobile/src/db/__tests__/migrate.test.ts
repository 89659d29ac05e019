import { createNodeSqlite } from '../../../../../dev/node/nodeSqlite';
import { createDatabase } from '../database';
import { readSchemaVersion, runMigrations } from '../migrate';

const CREATE_TABLES = `
  CREATE TABLE parents (id INTEGER PRIMARY KEY);
  CREATE TABLE children (parent_id INTEGER REFERENCES parents (id) ON DELETE CASCADE);
  INSERT INTO parents VALUES (1);
  INSERT INTO children VALUES (1), (1)`;

const REBUILD_PARENTS = `
  CREATE TABLE new_parents (id INTEGER PRIMARY KEY, name TEXT);
  INSERT INTO new_parents (id) SELECT id FROM parents;
  DROP TABLE parents;
  ALTER TABLE new_parents RENAME TO parents`;

let db;
const selectAll = (table) => db.read((sql) => sql.all(`SELECT * FROM ${table}`));

beforeEach(async () => {
  db = createDatabase(await createNodeSqlite().open('test'));
  await runMigrations(db, [CREATE_TABLES]);
});

test('rebuilding a table keeps its child rows', async () => {
  await runMigrations(db, [CREATE_TABLES, REBUILD_PARENTS]);
  expect(await selectAll('children')).toHaveLength(2);
});

test('deletes cascade again after a rebuild', async () => {
  await runMigrations(db, [CREATE_TABLES, REBUILD_PARENTS]);
  await db.write((sql) => sql.run('DELETE FROM parents'));
  expect(await selectAll('children')).toEqual([]);
});

test('a TypeScript step runs once, in order', async () => {
  const step = jest.fn((sql) => sql.run('UPDATE parents SET name = ?', 'first'));
  await runMigrations(db, [CREATE_TABLES, REBUILD_PARENTS, step]);
  await runMigrations(db, [CREATE_TABLES, REBUILD_PARENTS, step]);
  expect(step).toHaveBeenCalledTimes(1);
  expect(await selectAll('parents')).toEqual([{ id: 1, name: 'first' }]);
});

test.each([
  ['orphans a row', 'DELETE FROM parents', 'foreign key of children'],
  ['has a failing statement', 'DELETE FROM children; SELECT * FROM missing', 'no such table'],
  ['throws', () => Promise.reject(new Error('step failed')), 'step failed'],
])('a migration that %s rolls back the whole upgrade', async (_, migration, message) => {
  const upgrade = runMigrations(db, [CREATE_TABLES, REBUILD_PARENTS, migration]);
  await expect(upgrade).rejects.toThrow(message);
  expect(await db.read(readSchemaVersion)).toBe(1);
  expect(await selectAll('parents')).toEqual([{ id: 1 }]);
  expect(await selectAll('children')).toHaveLength(2);
});
