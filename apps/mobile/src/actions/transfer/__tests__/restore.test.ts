import { exercises } from '@tokkun/content';
import { FileError, unpaced } from '@tokkun/transfer';
import mapValues from 'lodash/mapValues';

import { createBackup, openBackup, restoreBackup } from '..';
import { openNodeAccount, type NodeAccount } from '../../../../../../dev/node/nodeAccount';
import { seedSampleAccount } from '../../../../../../tools/formats/sampleLife';
import { dumpTables, failEachStatement } from '../../../__tests__/support/faultSweep';
import { replaceCatalogPart } from '../../../db/catalogRepo';
import { readHome } from '../../../queries/game/readHome';
import type { SqlValue } from '../../../services/sqlite';
import { removeCustomExercise } from '../../library';
import {
  active,
  logSquats,
  openLifter,
  SQUAT,
  squatRecord,
  startPlanned,
} from '../../workout/__tests__/lifter';
import { createBackupWriter, parseBackup, type Block } from '../backupFile';
import { JSON_COLUMNS } from '../storedJson';
import { picked, restoreBackupText } from './files';

let source: NodeAccount;
let text: string;

beforeAll(async () => {
  source = await openNodeAccount();
  await seedSampleAccount(source);
  await removeCustomExercise(source, 'custom:1');
  ({ text } = await createBackup(source));
});

async function phoneInUse() {
  const account = await openLifter();
  await logSquats(account, '77');
  await startPlanned(account);
  return account;
}

test('the preview says what comes and what goes, the workout in progress included', async () => {
  const account = await phoneInUse();
  const { backup, inBackup, onPhone } = await openBackup(account, picked(text));
  expect(inBackup).toEqual({ workouts: 6, xp: 980, lastDay: '2026-03-06', inProgress: true });
  expect(onPhone).toEqual({ workouts: 1, xp: 58, lastDay: '2026-03-02', inProgress: true });
  expect((await squatRecord(account))?.value).toBe(77);

  account.setNow(source.now());
  await restoreBackup(account, backup);
  expect(await active(account)).toEqual(await active(source));
});

test('it needs no subscription and grants none', async () => {
  const account = await openNodeAccount({ access: 'locked', now: source.now() });
  await restoreBackupText(account, text);
  expect(account.access()).toBe('locked');
  expect((await createBackup(account)).text).toBe(text);
  expect(text).not.toMatch(/token|entitlement|expiresAt|annual/i);
});

test.each([
  ['months later', '2026-08-12T09:00', '2026-08-10'],
  ['on a phone whose clock is behind', '2026-02-25T09:00', '2026-02-23'],
])('restored %s, it has that week’s fight', async (_, now, weekStart) => {
  const account = await openNodeAccount({ now });
  await restoreBackupText(account, text);
  expect((await readHome(account)).fight).toMatchObject({ weekStart });
});

test('this phone keeps its catalog, and history keeps the exercises that it lacks', async () => {
  const account = await openNodeAccount({ now: source.now() });
  const ownCatalog = exercises
    .filter(({ id }) => id !== SQUAT)
    .map((exercise) => ({ ...exercise, name: `${exercise.name} II` }));
  await account.writeWithCatalog(async (sql) => {
    await sql.run('DELETE FROM exercises');
    await replaceCatalogPart(sql, 'exercises', ownCatalog);
  });
  await restoreBackupText(account, text);

  const catalog = account.catalog.getState();
  expect(catalog.exercises).toMatchObject(ownCatalog);
  expect(catalog.exercise(SQUAT)).toMatchObject({ name: 'Barbell back squat', retired: true });
  expect(catalog.exercise('custom:1')).toMatchObject({ name: 'Zercher carry', retired: true });
});

test('a file that was only laid out differently still restores', async () => {
  const account = await openNodeAccount({ now: source.now() });
  const indented = JSON.stringify(JSON.parse(text), null, 2).replace(/\n/g, '\r\n');
  await restoreBackupText(account, `\uFEFF${indented}`);
  expect(await squatRecord(account)).toEqual(await squatRecord(source));
});

/** Changes a table and signs the file afresh, so that the checks behind the checksum are reached. */
const forged = (table: string, change: (block: Block) => Block) => async () => {
  const backup = await parseBackup(text, unpaced);
  const writer = createBackupWriter(backup);
  backup.blocks.forEach((block) => writer.add(block.table === table ? change(block) : block));
  return writer.finish();
};
const withValue = (table: string, column: string, value: SqlValue) =>
  forged(table, ({ columns }) => ({
    table,
    columns: { ...columns, [column]: [value, ...(columns[column] ?? []).slice(1)] },
  }));
const emptied = (table: string) =>
  forged(table, ({ columns }) => ({ table, columns: mapValues(columns, () => []) }));

describe('a bad file names its cause and changes nothing', () => {
  let account: NodeAccount;
  let before: unknown;
  beforeAll(async () => {
    account = await phoneInUse();
    account.setNow(source.now());
    before = await dumpTables(account);
  });

  test.each<[string, () => string | Promise<string>, RegExp]>([
    ['empty', () => '', /empty/],
    ['cut short', () => text.slice(0, -200), /cut off/],
    ['truncated in its first line', () => text.slice(0, 20), /cut off/],
    ['garbled', () => text.replace('"blocks":[', '"blocks":'), /garbled/],
    ['another app’s', () => '{"app":"other","format":1}', /not a Tokkun backup/],
    ['a CSV', () => 'Date,Exercise', /not a Tokkun backup/],
    ['newer', () => text.replace(/"format":\d+/, '"format":99'), /newer version/],
    ['edited XP', () => text.replace('[980]', '[9800]'), /changed after/],
    ['an edited setting', () => text.replace('"lb"', '"kg"'), /changed after/],
    ['a strange table', forged('sets', (block) => ({ ...block, table: 'sets;--' })), /tables/],
    ['a strange column', withValue('character', 'level', 1), /table of character/],
    ['text for a number', withValue('sets', 'reps', 'ten'), /table of sets/],
    ['a weight past the limit', withValue('sets', 'weight_kg', 600), /table of sets/],
    ['a repeated id', withValue('sessions', 'id', 2), /table of sessions/],
    ['an impossible day', withValue('sessions', 'day', '2026-13-01'), /table of sessions/],
    ['broken JSON', withValue('training', 'equipment', '['), /table of training/],
    ['JSON of another shape', withValue('schedules', 'weekdays', '["Mon"]'), /table of schedules/],
    ['an exercise with no name', withValue('exercises', 'data', '{}'), /table of exercises/],
    ['an unknown exercise', withValue('routine_items', 'exercise_id', 'nothing'), /refers to/],
    [
      'advice to do an unknown exercise',
      withValue('session_exercises', 'advice', '{"kind":"harder-version","exerciseId":"nothing"}'),
      /table of session exercises/,
    ],
    ['no sessions', emptied('sessions'), /refers to/],
    ['no character', emptied('character'), /no character/],
    ['no profile', emptied('training'), /cannot be opened/],
  ])('%s', async (_, makeFile, cause) => {
    const restoring = restoreBackupText(account, await makeFile());
    await expect(restoring).rejects.toThrow(cause);
    await expect(restoring).rejects.toBeInstanceOf(FileError);
    expect(await dumpTables(account)).toEqual(before);
    expect(account.settings.getState().unit).toBe('kg');
  });

  test('one past 50 MB is not even read', async () => {
    const file = { name: 'film.mp4', size: 51 * 2 ** 20, text: jest.fn() };
    await expect(openBackup(account, file)).rejects.toThrow(/over 50 MB/);
    expect(file.text).not.toHaveBeenCalled();
  });
});

test('the sample account has a row in every table', async () => {
  const tables = await dumpTables(source);
  expect(Object.keys(tables).filter((name) => tables[name].length === 0)).toEqual([]);
});

test('every column that holds JSON has a schema', async () => {
  const holdingJson = Object.entries(await dumpTables(source)).flatMap(([table, rows]) =>
    rows
      .flatMap((row) => Object.entries(row as object))
      .filter(([, value]) => /^[[{]/.test(value))
      .map(([column]) => `${table}.${column}`),
  );
  expect(new Set(holdingJson)).toEqual(new Set(Object.keys(JSON_COLUMNS)));
});

test('a fault at any statement leaves the data, the catalog and the settings as they were', async () => {
  const account = await phoneInUse();
  account.setNow('2026-04-01T09:00');
  const { backup } = await openBackup(account, picked(text));
  await failEachStatement(account, () => {
    expect(account.settings.getState().unit).toBe('kg');
    expect(account.catalog.getState().hasExercise('custom:1')).toBe(false);
    expect(account.restorePoint.getState()).toBeNull();
    return restoreBackup(account, backup);
  });
  expect(account.settings.getState().unit).toBe('lb');
});

test('settings that cannot be saved are reported, and the training stays restored', async () => {
  const account = await openNodeAccount({ now: source.now() });
  account.services.storage.setItem = () => Promise.reject(new Error('disk is full'));
  expect(await restoreBackupText(account, text)).toEqual({ settingsApplied: false });
  expect(await squatRecord(account)).toEqual(await squatRecord(source));
});
