import { readdirSync } from 'node:fs';

import { createNodeSqlite } from '../../../../../dev/node/nodeSqlite';
import { addMigration } from '../../__tests__/support/addMigration';
import { createTemporaryDirectory } from '../../__tests__/support/temporaryDirectory';
import { withDatabaseFile } from '../databaseFile';
import { readSchemaVersion } from '../migrate';
import { migrations } from '../migrations';
import { openDatabase } from '../openDatabase';

const originalState = { version: migrations.length, text: 'original' };
let directory;
let files;

const launch = (load) => openDatabase(files, 'data.db', load);
const failToLoad = () => Promise.reject(new Error('load failed'));
const readFileState = () =>
  withDatabaseFile(files, 'data.db', (db) =>
    db.read(async (sql) => ({
      version: await readSchemaVersion(sql),
      ...(await sql.one('SELECT text FROM notes')),
    })),
  );

/** Stops after the migrations have committed, as a killed app would. */
const launchAndInterrupt = () =>
  new Promise((resolve) => void launch((db) => new Promise(() => resolve(db.close()))));

beforeEach(async () => {
  directory = createTemporaryDirectory();
  files = createNodeSqlite(directory);
  const db = await launch(async (opened) => opened);
  await db.write((sql) => sql.script("CREATE TABLE notes AS SELECT 'original' AS text"));
  await db.close();
  addMigration("UPDATE notes SET text = 'upgraded'");
});

test('an upgrade that opens leaves no copy', async () => {
  await (await launch(async (db) => db)).close();
  expect(await readFileState()).toEqual({ version: migrations.length, text: 'upgraded' });
  expect(readdirSync(directory)).toEqual(['data.db']);
});

test('an upgrade that does not open is reverted', async () => {
  await expect(launch(failToLoad)).rejects.toThrow('load failed');
  expect(await readFileState()).toEqual(originalState);
  expect(readdirSync(directory)).toEqual(['data.db']);
});

test('an interrupted upgrade is reverted if the next launch does not open', async () => {
  await launchAndInterrupt();
  await expect(launch(failToLoad)).rejects.toThrow('load failed');
  expect(await readFileState()).toEqual(originalState);
});

test('a failure after the upgrade has opened reverts nothing', async () => {
  await launchAndInterrupt();
  await (await launch(async (db) => db)).close();
  await expect(launch(failToLoad)).rejects.toThrow('load failed');
  expect(await readFileState()).toMatchObject({ text: 'upgraded' });
});
