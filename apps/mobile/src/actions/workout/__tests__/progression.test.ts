import { HOUR, addDays } from '@tokkun/rules';

import * as workout from '..';
import type { NodeAccount } from '../../../../../../dev/node/nodeAccount';
import { importText } from '../../transfer/__tests__/files';
import { SQUAT, active, editOf, exerciseAt, logSquats, openLifter, startPlanned } from './lifter';

const FRONT_SQUAT = 'barbell-front-squat';

async function logSet(
  account: NodeAccount,
  setId: number,
  field: 'weightKg' | 'seconds',
  text: string,
) {
  await workout.typeSetValue(account, { setId, field, text });
  await workout.tickSet(account, setId);
}

async function logPlanks(account: NodeAccount, seconds: string) {
  account.setNow(account.now() + HOUR);
  const { plank } = await startPlanned(account);
  for (const setId of plank.setIds) await logSet(account, setId, 'seconds', seconds);
  return (await workout.finishSession(account))!;
}

async function readNextSquats(account: NodeAccount) {
  await startPlanned(account);
  return (await exerciseAt(account, 0)).sets.map((set) => `${set.weightKg}×${set.reps}`);
}

async function startWithOneSquatSet() {
  const account = await openLifter();
  const { squat } = await startPlanned(account);
  await logSet(account, squat.setIds[0], 'weightKg', '80');
  return { account, squat };
}

test('swapping away and back continues the exercise at its weight', async () => {
  const { account, squat } = await startWithOneSquatSet();
  await workout.addSet(account, squat.id);
  await workout.swapSessionExercise(account, {
    sessionExerciseId: squat.id,
    exerciseId: FRONT_SQUAT,
  });
  const { id } = await exerciseAt(account, 1);
  await workout.swapSessionExercise(account, { sessionExerciseId: id, exerciseId: SQUAT });

  const { exercises } = await active(account);
  expect(exercises).toHaveLength(3);
  expect(exercises[0]!.sets.map((set) => set.weightKg)).toEqual([80, 80, 80, 80]);
});

test('two cards of one exercise are one performance the next time', async () => {
  const { account } = await startWithOneSquatSet();
  await workout.addExercises(account, [SQUAT]);
  await workout.tickSet(account, (await exerciseAt(account, 3)).sets[0]!.id);
  await workout.finishSession(account);

  await startPlanned(account);
  expect((await exerciseAt(account, 0)).previous.map((set) => set.weightKg)).toEqual([80, 80]);
});

test('a hold is judged against what was asked, also after an edit', async () => {
  const account = await openLifter();
  await logPlanks(account, '40');
  const { sessionId } = await logPlanks(account, '41');
  await workout.editSession(account, await editOf(account, sessionId, { seconds: 42 }));

  await startPlanned(account);
  expect((await exerciseAt(account, 2)).advice).toEqual({ kind: 'reach-time', seconds: 45 });
});

test('a light set in a free workout leaves the planned weight alone', async () => {
  const account = await openLifter();
  await logSquats(account, '80', '9');
  account.setNow(account.now() + HOUR);
  await workout.startSession(account, { kind: 'empty' });
  await workout.addExercises(account, [SQUAT]);
  await logSet(account, (await exerciseAt(account, 0)).sets[0]!.id, 'weightKg', '20');
  await workout.finishSession(account);

  expect(await readNextSquats(account)).toEqual(['80×10', '80×10', '80×10']);
});

test('three weeks without a workout ease the weight', async () => {
  const account = await openLifter();
  await logSquats(account, '100', '9');
  account.setNow(account.now() + 21 * 24 * HOUR);

  expect(await readNextSquats(account)).toEqual(['90×8', '90×8', '90×8']);
});

test.each([
  ['drop set', ['1,100,12', '2,100,12', 'F,100,12', 'D,80,6'], ['102.5×8', '102.5×8', '102.5×8']],
  ['ramp', ['1,40,12', '2,60,12', '3,80,10', '4,100,8', '5,100,8'], ['80×11', '100×9', '100×9']],
])('an imported %s gives the right prefill', async (_, sets, expected) => {
  const account = await openLifter();
  const rows = sets.map(
    (set) => `${addDays(account.today(), -3)} 18:00:00,Legs,Squat (Barbell),${set}`,
  );
  await importText(
    account,
    ['Date,Workout Name,Exercise Name,Set Order,Weight,Reps', ...rows].join('\n'),
  );

  expect(await readNextSquats(account)).toEqual(expected);
});
