import { createItem } from '@tokkun/rules';

import { mergeExercise, removeCustomExercise, saveCustomExercise } from '..';
import type { NodeAccount } from '../../../../../../dev/node/nodeAccount';
import { failEachStatement } from '../../../__tests__/support/faultSweep';
import { readAllPreferences, savePreference } from '../../../db/exercisePreferenceRepo';
import { readHome } from '../../../queries/game/readHome';
import { readCurrentTraining } from '../../../queries/settings/readCurrentTraining';
import { saveRoutine } from '../../routines';
import { undoImport } from '../../transfer';
import { importText, preview } from '../../transfer/__tests__/files';
import * as workout from '../../workout';
import {
  BENCH,
  exerciseAt,
  finished,
  openLifter,
  SQUAT,
  squatRecord,
} from '../../workout/__tests__/lifter';

const CUSTOM = 'custom:1';
const FIRST_ROW = '2026-02-01 18:00:00,Garage squat,110,3,0';
const LATER_ROW = '2026-02-08 18:00:00,Garage squat,115,3,0';
const toCsv = (...rows: string[]) => ['Date,Exercise Name,Weight,Reps,Seconds', ...rows].join('\n');

let account: NodeAccount;
beforeEach(async () => {
  account = await openLifter();
  await importText(account, toCsv(FIRST_ROW));
});

const getExercise = (id: string) => account.catalog.getState().exercise(id);
const listCustomNames = () =>
  account.catalog.getState().exercises.flatMap(({ custom, name }) => (custom ? name : []));

async function saveOwnRoutine(...exerciseIds: string[]) {
  const { profile } = await readCurrentTraining(account);
  const items = exerciseIds.map((id) => ({
    ...createItem(getExercise(id), profile),
    sets: 7,
    note: id,
  }));
  await saveRoutine(account, { id: null, name: 'Garage', items });
}

async function readOwnItems() {
  const { plan } = await readCurrentTraining(account);
  return plan.routines.find(({ name }) => name === 'Garage')!.items;
}

describe('a merge', () => {
  test('moves the sets and records in one transaction', async () => {
    await failEachStatement(account, () => mergeExercise(account, CUSTOM, SQUAT));
    expect((await finished(account, 1)).exercises).toMatchObject([{ exerciseId: SQUAT }]);
    expect((await squatRecord(account))?.value).toBe(110);
    expect(listCustomNames()).toEqual([]);
  });

  test('keeps the better record of a workout that has both exercises', async () => {
    await importText(account, toCsv(LATER_ROW, '2026-02-08 18:00:00,Squat (Barbell),120,1,0'));
    await mergeExercise(account, CUSTOM, SQUAT);
    expect((await squatRecord(account))?.value).toBe(120);
  });

  test('leaves no row that refers to the merged exercise', async () => {
    await saveOwnRoutine(CUSTOM);
    await mergeExercise(account, CUSTOM, SQUAT);
    await expect(
      account.db.write((sql) => sql.run('DELETE FROM exercises WHERE id = ?', CUSTOM)),
    ).resolves.toBeUndefined();
  });

  test('keeps the position, sets and note in a routine', async () => {
    await saveOwnRoutine(CUSTOM, BENCH);
    await mergeExercise(account, CUSTOM, SQUAT);
    expect(await readOwnItems()).toMatchObject([
      { exerciseId: SQUAT, sets: 7, note: CUSTOM },
      { exerciseId: BENCH },
    ]);
  });

  test('leaves the target once in a routine that has both', async () => {
    await saveOwnRoutine(CUSTOM, BENCH, SQUAT);
    await mergeExercise(account, CUSTOM, SQUAT);
    expect(await readOwnItems()).toMatchObject([{ exerciseId: BENCH }, { exerciseId: SQUAT }]);
  });

  test('into a timed exercise keeps the logged reps, and gives the routine a time', async () => {
    await saveOwnRoutine(CUSTOM);
    await mergeExercise(account, CUSTOM, 'wall-sit');
    expect((await finished(account, 1)).exercises).toMatchObject([
      { exerciseId: 'wall-sit', logging: 'weight-reps', sets: [{ weightKg: 110, reps: 3 }] },
    ]);
    expect(await readOwnItems()).toMatchObject([
      { targetReps: null, targetSeconds: expect.any(Number) },
    ]);
  });

  test('fills in only the preferences that the target lacks', async () => {
    await account.db.write(async (sql) => {
      await savePreference(sql, CUSTOM, { note: 'Pins at 7', restSeconds: 200 });
      await savePreference(sql, SQUAT, { restSeconds: 150 });
    });
    await mergeExercise(account, CUSTOM, SQUAT);
    expect([...(await account.db.read(readAllPreferences)).values()]).toEqual([
      { exerciseId: SQUAT, note: 'Pins at 7', restSeconds: 150 },
    ]);
  });

  test('reaches the workout in progress', async () => {
    await workout.startSession(account, { kind: 'empty' });
    await workout.addExercises(account, [CUSTOM]);
    await mergeExercise(account, CUSTOM, SQUAT);
    expect((await exerciseAt(account, 0)).exerciseId).toBe(SQUAT);
  });

  test('changes no XP or stat', async () => {
    await workout.startSession(account, { kind: 'empty' });
    await workout.addExercises(account, [CUSTOM]);
    await workout.tickSet(account, (await exerciseAt(account, 0)).sets[0]!.id);
    await workout.finishSession(account);
    const expectedHome = await readHome(account);
    await mergeExercise(account, CUSTOM, 'cable-crunch');
    expect(await readHome(account)).toEqual(expectedHome);
  });

  test('works on an exercise that was removed from the library', async () => {
    await removeCustomExercise(account, CUSTOM);
    await mergeExercise(account, CUSTOM, SQUAT);
    expect((await squatRecord(account))?.value).toBe(110);
  });

  test.each([
    [CUSTOM, CUSTOM, 'Choose another exercise'],
    [BENCH, SQUAT, 'Only your own exercises'],
  ])('of %s into %s is refused', async (sourceId, targetId, message) => {
    await expect(mergeExercise(account, sourceId, targetId)).rejects.toThrow(message);
  });

  test('does not prevent undoing the import', async () => {
    await mergeExercise(account, CUSTOM, SQUAT);
    await undoImport(account, 1);
    expect(await squatRecord(account)).toBeUndefined();
  });
});

describe('a later import', () => {
  test('follows a merge', async () => {
    await mergeExercise(account, CUSTOM, SQUAT);
    expect(await importText(account, toCsv(FIRST_ROW, LATER_ROW))).toBe(1);
    expect((await squatRecord(account))?.value).toBe(115);
    expect(listCustomNames()).toEqual([]);
  });

  test('follows a rename', async () => {
    await saveCustomExercise(account, { ...getExercise(CUSTOM), name: 'Shed squat' }, CUSTOM);
    await importText(account, toCsv(LATER_ROW));
    expect((await finished(account, 2)).exercises).toMatchObject([{ exerciseId: CUSTOM }]);
  });

  test('follows a rename and two merges', async () => {
    await saveCustomExercise(account, { ...getExercise(CUSTOM), name: 'Shed squat' }, CUSTOM);
    const other = await saveCustomExercise(account, { ...getExercise(CUSTOM), name: 'Barn squat' });
    await mergeExercise(account, CUSTOM, other.id);
    await mergeExercise(account, other.id, SQUAT);
    await importText(account, toCsv(LATER_ROW));
    expect((await squatRecord(account))?.value).toBe(115);
  });

  test('offers the target for a name that the user matched to the merged exercise', async () => {
    await importText(account, toCsv('2026-02-03,Old rack,90,5,0'), [['old rack', CUSTOM]]);
    await mergeExercise(account, CUSTOM, SQUAT);
    const { pastMatches } = await preview(account, toCsv('2026-02-10,Old rack,95,5,0'));
    expect([...pastMatches]).toEqual([['old rack', SQUAT]]);
  });

  test('leaves out a workout that was deleted before the merge', async () => {
    await importText(account, toCsv(LATER_ROW));
    await workout.deleteSession(account, 2);
    await mergeExercise(account, CUSTOM, SQUAT);
    expect(await importText(account, toCsv(FIRST_ROW, LATER_ROW))).toBe(0);
  });
});
