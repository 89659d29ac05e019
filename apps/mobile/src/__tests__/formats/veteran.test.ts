import { themes } from '@tokkun/content';
import { listScenes } from '@tokkun/rules';

import { openNodeAccount } from '../../../../../dev/node/nodeAccount';
import { createBackup } from '../../actions/transfer';
import { importText, restoreBackupText } from '../../actions/transfer/__tests__/files';
import { openLifter } from '../../actions/workout/__tests__/lifter';
import { readScene } from '../../queries/game/readScene';
import { readStory } from '../../queries/game/readStory';
import { addMigration } from '../support/addMigration';
import { openDatabaseFixture, readFixture, restoreBackupFixture } from './fixtures';
import { readFacts } from './readFacts';
import { expectReleasedRows } from './releasedRows';

// Version 1.0.0 wrote these fixtures and read their facts. They hold its whole catalog and half a
// year of training, with missed days, a changed schedule, an import and a world that is now retired.
const NOW = '2026-06-03T12:00';
const DATABASE = 'veteran-database-4.db.gz';
const releasedFacts = JSON.parse(readFixture('veteran-facts.json.gz').toString());

const openDatabase = () => openDatabaseFixture(DATABASE, NOW);
const restoreBackup = () => restoreBackupFixture('veteran-backup-1.json.gz', NOW);

describe.each([
  ['database 4', openDatabase],
  ['backup 1', restoreBackup],
])('%s', (_, open) => {
  let account;
  let facts;
  beforeAll(async () => {
    account = await open();
    facts = await readFacts(account);
  });

  test('keeps every row', () => expectReleasedRows(account, readFixture(DATABASE)));

  test.each(Object.keys(releasedFacts))('shows the same %s', (name) => {
    expect(facts[name]).toEqual(releasedFacts[name]);
  });

  test('plays the retired world’s chapters as scenes', async () => {
    const { script } = await readScene(account, 'chapter-10');
    expect(script.length).toBeGreaterThan(3);
  });

  test('announces no scene of a finished chapter as new', async () => {
    const scenes = listScenes(themes[0], await readStory(account));
    const newScenes = scenes.filter(({ status }) => status === 'new');
    expect(newScenes.map(({ id }) => id)).toEqual(['chapter-10']);
  });
});

describe('the released CSV export', () => {
  const csv = readFixture('veteran-export.csv.gz').toString();

  test('imports whole into a new account', async () => {
    expect(await importText(await openLifter(), csv)).toBe(releasedFacts.workouts.length);
  });

  test('adds nothing to the account that wrote it', async () => {
    expect(await importText(await openDatabase(), csv)).toBe(0);
  });
});

describe('after a migration that adds a table and a column', () => {
  const readAddedData = (account) =>
    account.db.read((sql) =>
      sql.all('SELECT *, (SELECT min("group") FROM sets) AS minGroup FROM test_favourites'),
    );

  beforeEach(() =>
    addMigration(async (sql) => {
      await sql.script(`
        CREATE TABLE test_favourites (exercise_id TEXT PRIMARY KEY REFERENCES exercises (id)) STRICT;
        ALTER TABLE sets ADD COLUMN "group" INTEGER NOT NULL DEFAULT 0`);
      await sql.run('UPDATE sets SET "group" = ?', 7);
      await sql.run('INSERT INTO test_favourites SELECT id FROM exercises WHERE custom');
    }),
  );

  test('backup 1 restores, upgraded by that migration', async () => {
    const account = await restoreBackup();
    expect(await readFacts(account)).toEqual(releasedFacts);
    expect(await readAddedData(account)).toEqual([{ exercise_id: 'custom:1', minGroup: 7 }]);
  });

  test('a new backup holds both, and the catalog exercise that the table refers to', async () => {
    const source = await openDatabase();
    await source.db.write((sql) => sql.run("UPDATE test_favourites SET exercise_id = 'clean'"));
    const account = await openNodeAccount({ now: NOW });
    await restoreBackupText(account, (await createBackup(source)).text);
    expect(await readAddedData(account)).toEqual([{ exercise_id: 'clean', minGroup: 7 }]);
  });
});

test.each([
  'DELETE FROM sets WHERE id = (SELECT min(id) FROM sets)',
  'UPDATE sets SET weight_kg = round(weight_kg, 2)',
  'UPDATE rewards SET xp = xp + 1 WHERE id = 1',
])('the row check catches the migration: %s', async (migration) => {
  addMigration(migration);
  const account = await openDatabase();
  await expect(expectReleasedRows(account, readFixture(DATABASE))).rejects.toThrow('toEqual');
});
