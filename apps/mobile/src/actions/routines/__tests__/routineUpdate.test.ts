import { updateRoutineFromWorkout } from '..';
import { readRoutineUpdate } from '../../../queries/routines/readRoutineUpdate';
import { openPlayer } from '../../game/__tests__/player';
import * as workout from '../../workout';
import { buildItem, createRoutine, readRoutine, startRoutine } from './ownRoutines';

let account;
let routineId;

beforeEach(async () => {
  account = await openPlayer();
  routineId = await createRoutine(account, 'Mine', [buildItem('push-up'), buildItem('crunch')]);
});

/** Ticks the first set of `entry`, and nothing else. */
async function finishAndReadUpdate(entry) {
  await workout.tickSet(account, entry.sets[0].id);
  return readRoutineUpdate(account, (await workout.finishSession(account)).performedRoutine);
}

test('sets and exercises that were left unticked are no change', async () => {
  const [pushUp] = await startRoutine(account, routineId);
  expect(await finishAndReadUpdate(pushUp)).toBeNull();
});

test('a generated day that was followed offers nothing', async () => {
  const [warmUp] = await startRoutine(account, 'full-body-a');
  expect(await finishAndReadUpdate(warmUp)).toBeNull();
});

test('a workout that was shortened for the day offers nothing', async () => {
  const [warmUp] = await startRoutine(account, 'full-body-a', { isShort: true });
  expect(await finishAndReadUpdate(warmUp)).toBeNull();
});

test('an added set and a swap reach the routine only when accepted', async () => {
  const original = await readRoutine(account, routineId);
  const [pushUp, crunch] = await startRoutine(account, routineId);
  await workout.addSet(account, pushUp.id);
  await workout.swapSessionExercise(account, {
    sessionExerciseId: crunch.id,
    exerciseId: 'sit-up',
  });
  const { routine, items } = await finishAndReadUpdate(pushUp);
  expect(routine).toEqual(original);

  await updateRoutineFromWorkout(account, { ...routine, items });
  expect((await readRoutine(account, routineId)).items).toEqual([
    buildItem('push-up', { sets: 3 }),
    buildItem('sit-up'),
  ]);
});
