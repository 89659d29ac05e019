import { EMPTY_GOAL, HOUR, isLift } from '@tokkun/rules';

import { saveRoutine } from '..';
import { failEachStatement } from '../../../__tests__/support/faultSweep';
import { readRoutineEditor } from '../../../queries/routines/readRoutineEditor';
import { SubscriptionRequiredError } from '../../errors';
import { followPlan, openPlayer } from '../../game/__tests__/player';
import { removeCustomExercise, saveCustomExercise } from '../../library';
import { regenerate } from '../../plan';
import { createBackup } from '../../transfer';
import { restoreBackupText } from '../../transfer/__tests__/files';
import * as workout from '../../workout';
import {
  buildItem,
  createRoutine,
  readCurrentPlan,
  readDraft,
  readRoutine,
  startRoutine,
} from './ownRoutines';

const SQUAT = 'barbell-back-squat';
const RUN = buildItem('outdoor-run', {
  ...EMPTY_GOAL,
  part: 'cardio',
  sets: 1,
  targetMeters: 5000,
});
let account;

beforeEach(async () => {
  account = await openPlayer();
});

async function trainWeeks(weekCount: number) {
  for (let week = 0; week < weekCount; week += 1) {
    await followPlan(account);
    account.setNow(account.now() + 7 * 24 * HOUR);
  }
}

const readLiftSets = async (routineId: string) =>
  (await readRoutine(account, routineId)).items.filter(isLift).map(({ sets }) => sets);

test('the logger gets the sets, rest, superset and note', async () => {
  const id = await createRoutine(account, 'Mine', [
    buildItem(SQUAT, { superset: 1, note: 'Paused' }),
    buildItem('push-up', { superset: 1, sets: 1, restSeconds: 45 }),
  ]);
  expect(await startRoutine(account, id)).toMatchObject([
    { superset: 1, note: 'Paused', sets: [{ reps: 5 }, { reps: 5 }] },
    { superset: 1, note: '', restSeconds: 45, sets: [{ reps: 5 }] },
  ]);
});

test('a run by distance prefills the distance, and leaves the time to be logged', async () => {
  const [run] = await startRoutine(account, await createRoutine(account, 'Run', [RUN]));
  expect(run.sets).toMatchObject([{ distanceMeters: 5000, seconds: null }]);
});

test('the weight rises once every set is topped', async () => {
  const id = await createRoutine(account, 'Mine', [buildItem(SQUAT)]);
  const [squat] = await startRoutine(account, id);
  for (const { id: setId } of squat.sets) {
    await workout.typeSetValue(account, { setId, field: 'weightKg', text: '100' });
    await workout.tickSet(account, setId);
  }
  await workout.finishSession(account);
  account.setNow(account.now() + 48 * HOUR);
  const [nextSquat] = await startRoutine(account, id);
  expect(nextSquat.sets.map(({ weightKg }) => weightKg)).toEqual([102.5, 102.5]);
});

test('in an edited generated day, only the set counts that were left alone keep growing', async () => {
  await trainWeeks(4);
  const draft = await readDraft(account, 'full-body-a');
  const [first, second] = draft.items.filter(isLift);
  await saveRoutine(account, {
    ...draft,
    items: [{ ...first, sets: 2, hasFixedSets: true }, second],
  });
  expect(await readLiftSets(draft.id)).toEqual([2, 4]);
  await trainWeeks(4);
  expect(await readLiftSets(draft.id)).toEqual([2, 5]);
});

test('a duplicate never grows', async () => {
  const { draft } = await readRoutineEditor(account, { kind: 'copy', routineId: 'full-body-a' });
  const id = await createRoutine(account, draft.name, draft.items);
  await trainWeeks(4);
  expect(Math.max(...(await readLiftSets(id)))).toBe(3);
});

test('Regenerate keeps an edited generated day', async () => {
  await saveRoutine(account, { ...(await readDraft(account, 'full-body-a')), name: 'Mine' });
  const expected = await readRoutine(account, 'full-body-a');
  await regenerate(account);
  expect(await readRoutine(account, 'full-body-a')).toEqual(expected);
});

test('an edited rest overrides the logger’s saved one in that routine alone', async () => {
  const [heavyId, lightId] = [
    await createRoutine(account, 'Heavy'),
    await createRoutine(account, 'Light'),
  ];
  const [entry] = await startRoutine(account, heavyId);
  await workout.setExerciseRest(account, { sessionExerciseId: entry.id, restSeconds: 45 });
  const draft = await readDraft(account, heavyId);
  expect(draft.items).toMatchObject([{ restSeconds: 45 }]);

  await saveRoutine(account, { ...draft, items: [{ ...draft.items[0], restSeconds: 180 }] });
  expect((await readDraft(account, heavyId)).items).toMatchObject([{ restSeconds: 180 }]);
  expect((await readDraft(account, lightId)).items).toMatchObject([{ restSeconds: 45 }]);
});

test('a routine’s note that is edited in the logger stays in that routine', async () => {
  const notedId = await createRoutine(account, 'Noted', [buildItem('push-up', { note: 'Slow' })]);
  const [entry] = await startRoutine(account, notedId);
  await workout.noteExercise(account, { sessionExerciseId: entry.id, note: 'Slower' });
  await workout.abandonSession(account);
  expect((await readRoutine(account, notedId)).items).toMatchObject([{ note: 'Slower' }]);
  expect(await startRoutine(account, await createRoutine(account, 'Plain'))).toMatchObject([
    { note: '' },
  ]);
});

test.each([
  [{ name: '  ' }, 'Enter a name'],
  [{ name: 'mine ' }, 'already have a routine with this name'],
  [{ id: 'own:deleted' }, 'no longer in your plan'],
  [{ items: [] }, 'at least one exercise'],
  [{ items: [RUN, RUN] }, 'each exercise once'],
  [{ items: [buildItem(SQUAT, { sets: 21 })] }, 'Barbell back squat'],
  [{ items: [buildItem(SQUAT, { maxReps: 4 })] }, 'Barbell back squat'],
  [{ items: [buildItem('plank')] }, 'Plank'],
])('refuses draft %#', async (changes, expectedMessage) => {
  await createRoutine(account, 'Mine');
  const draft = { id: null, name: 'Other', items: [RUN], ...changes };
  await expect(saveRoutine(account, draft)).rejects.toThrow(expectedMessage);
});

test('needs a subscription, now or in the past', async () => {
  const lockedAccount = await openPlayer({ access: 'locked' });
  await expect(createRoutine(lockedAccount, 'Mine')).rejects.toThrow(SubscriptionRequiredError);
});

test('saves all or nothing', async () => {
  await failEachStatement(account, () =>
    saveRoutine(account, { id: null, name: 'Run', items: [RUN] }),
  );
});

test('a backup holds own routines and their workouts', async () => {
  const routineId = await createRoutine(account, 'Mine', [
    RUN,
    buildItem(SQUAT, { note: 'Paused' }),
  ]);
  await startRoutine(account, routineId);
  const newAccount = await openPlayer();
  await restoreBackupText(newAccount, (await createBackup(account)).text);
  expect(await readCurrentPlan(newAccount)).toEqual(await readCurrentPlan(account));
});

test('a removed custom exercise leaves each routine that has another exercise', async () => {
  const { id } = await saveCustomExercise(account, {
    name: 'Sandbag lift',
    category: 'strength',
    logging: 'weight-reps',
    muscles: ['quads'],
    equipment: [],
    instructions: '',
  });
  const mixedId = await createRoutine(account, 'Mixed', [buildItem(id), buildItem(SQUAT)]);
  const soloId = await createRoutine(account, 'Solo', [buildItem(id)]);
  await removeCustomExercise(account, id);
  expect((await readRoutine(account, mixedId)).items).toMatchObject([{ exerciseId: SQUAT }]);
  expect((await readRoutine(account, soloId)).items).toMatchObject([{ exerciseId: id }]);
});
