import { HOUR, SECOND } from '@tokkun/rules';

import {
  addExercises,
  addSet,
  addWarmUps,
  finishSession,
  joinSuperset,
  startCountdown,
  swapSessionExercise,
} from '../../../actions/workout';
import { SQUAT, active, openLifter, startPlanned } from '../../../actions/workout/__tests__/lifter';
import { findLiveRecord } from '../loggerState';
import { openLogger } from '../loggerStore';

async function open() {
  const account = await openLifter();
  const ids = await startPlanned(account);
  const failures: unknown[] = [];
  const logger = (await openLogger(account, (error) => failures.push(error)))!;
  const sets = () => logger.getState().session.exercises.flatMap((exercise) => exercise.sets);
  return { account, logger, failures, sets, ...ids };
}

test('a tick or an added set leaves every other set as the same object', async () => {
  const { logger, sets, squat, bench } = await open();
  const before = sets();
  await logger.tick(squat.setIds[1]);
  await logger.edit(addSet, bench.id);
  expect(sets().filter((set) => !before.includes(set))).toMatchObject([
    { done: true },
    { done: false },
  ]);
});

test('changes made faster than they are stored keep their order', async () => {
  const { account, logger, sets, squat } = await open();
  const [setId] = squat.setIds;
  for (const text of ['600', '6', '65']) void logger.type({ setId, field: 'weightKg', text });
  await logger.tick(setId);
  expect(sets()[0]).toMatchObject({ weightKg: 65, done: true });
  expect(logger.getState().session.exercises).toEqual((await active(account)).exercises);
});

test('onStored runs after a tick is committed and before the state holds it', async () => {
  const { account, logger, sets, squat } = await open();
  const observed = {};
  await logger.tick(squat.setIds[0], async () => {
    const [storedSet] = (await active(account)).exercises[0].sets;
    Object.assign(observed, { isStored: storedSet.done, isInState: sets()[0].done });
  });
  expect(observed).toEqual({ isStored: true, isInState: false });
});

test('a tick that cannot be stored is reported and not shown', async () => {
  const { account, logger, failures, sets, squat } = await open();
  await account.watch(
    () => logger.tick(squat.setIds[0]),
    (index) => {
      if (index === 3) throw new Error('disk is full');
    },
  );
  expect(failures).toHaveLength(1);
  expect(sets()[0]!.done).toBe(false);
  expect(logger.getState().session.rest).toBeNull();
});

test.each([
  [0, 30],
  [2, 30],
  [22, 22],
  [500, 30],
])('ticking %d s into a 30 s countdown logs %d s', async (elapsed, seconds) => {
  const { account, logger, sets, plank } = await open();
  await logger.edit(startCountdown, plank.setIds[1]);
  account.setNow(account.now() + elapsed * SECOND);
  await logger.tick(plank.setIds[1]);
  expect(sets().at(-1)).toMatchObject({ seconds, done: true });
});

test('the next set takes turns in a superset, then moves on', async () => {
  const { logger, squat, bench, plank } = await open();
  await logger.edit(joinSuperset, { sessionExerciseId: squat.id, partnerId: bench.id });
  const order = [];
  for (
    let setId: number | undefined = squat.setIds[0];
    setId;
    setId = logger.getState().spotlight?.setId
  ) {
    order.push(setId);
    await logger.tick(setId);
  }
  expect(order).toEqual([
    ...[0, 1, 2].flatMap((round) => [squat.setIds[round], bench.setIds[round]]),
    ...plank.setIds,
  ]);
});

test('a superset keeps its rounds when its first exercise is swapped after one round', async () => {
  const { logger, squat, bench } = await open();
  await logger.edit(joinSuperset, { sessionExerciseId: squat.id, partnerId: bench.id });
  await logger.tick(squat.setIds[0]);
  await logger.tick(bench.setIds[0]);
  await logger.edit(swapSessionExercise, { sessionExerciseId: squat.id, exerciseId: 'leg-press' });
  const legPressSets = logger.getState().session.exercises[1]!.sets;

  await logger.tick(legPressSets[0]!.id);
  expect(logger.getState()).toMatchObject({
    session: { rest: null },
    spotlight: { setId: bench.setIds[1] },
  });
  await logger.tick(bench.setIds[1]);
  expect(logger.getState()).toMatchObject({
    session: { rest: { seconds: 120 } },
    spotlight: { setId: legPressSets[1]!.id },
  });
});

test('an exercise that is in the workout twice marks a tied record once', async () => {
  const { logger, squat } = await open();
  await logger.edit(addExercises, [SQUAT]);
  const repeatedSetId = logger.getState().session.exercises[3]!.sets[0]!.id;
  await logger.type({ setId: repeatedSetId, field: 'reps', text: '8' });
  await logger.tick(squat.setIds[0]);
  await logger.tick(repeatedSetId);

  const { session } = logger.getState();
  expect(findLiveRecord(session, session.exercises[0]!, squat.setIds[0])).toBe('weight');
  expect(findLiveRecord(session, session.exercises[3]!, repeatedSetId)).toBeUndefined();
});

describe('a countdown', () => {
  test('keeps running when another set is ticked', async () => {
    const { account, logger, plank } = await open();
    await logger.edit(startCountdown, plank.setIds[1]);
    await logger.tick(plank.setIds[0]);
    expect(logger.getState().session.rest).toMatchObject({ timedSetId: plank.setIds[1] });
    expect((await active(account)).rest).toEqual(logger.getState().session.rest);
  });

  test('stops when its exercise is removed', async () => {
    const { logger, plank } = await open();
    await logger.edit(startCountdown, plank.setIds[0]);
    await logger.remove({ kind: 'exercise', id: plank.id });
    expect(logger.getState().session.rest).toBeNull();
  });

  test('that expired while the app was closed ends the workout at its deadline', async () => {
    const { account, logger, plank } = await open();
    await logger.edit(startCountdown, plank.setIds[0]);
    account.setNow(account.now() + 20 * HOUR);
    await logger.tick(plank.setIds[0]);
    expect(await finishSession(account)).toMatchObject({ durationSeconds: 30 });
  });
});

describe('stopping a countdown', () => {
  async function startPlank(elapsedSeconds) {
    const context = await open();
    await context.logger.edit(startCountdown, context.plank.setIds[1]);
    context.account.setNow(context.account.now() + elapsedSeconds * SECOND);
    return context;
  }

  test.each([
    ['log', true, { seconds: 22, done: true }],
    ['discard', true, { seconds: 30, done: false }],
    ['resume', false, { seconds: 30, done: false }],
  ])('at 22 s and choosing %s 5 s later', async (choice, expectedResult, expectedSet) => {
    const { account, logger, sets } = await startPlank(22);
    const result = logger.stopCountdown();
    await new Promise(setImmediate);
    account.setNow(account.now() + 5 * SECOND);
    logger.getState().countdownOffer.resolve(choice);
    expect(await result).toBe(expectedResult);
    expect(sets().at(-1)).toMatchObject(expectedSet);
  });

  test('that has only just started asks nothing', async () => {
    const { logger } = await startPlank(1);
    expect(await logger.stopCountdown()).toBe(true);
    expect(logger.getState().session.rest).toBeNull();
  });
});

describe('unticking a set', () => {
  test('stops the rest', async () => {
    const { logger, squat } = await open();
    await logger.tick(squat.setIds[0]);
    await logger.untick(squat.setIds[0]);
    expect(logger.getState().session).toMatchObject({ rest: null, ticks: [] });
  });

  test('leaves a countdown running', async () => {
    const { logger, squat, plank } = await open();
    await logger.tick(squat.setIds[0]);
    await logger.edit(startCountdown, plank.setIds[0]);
    await logger.untick(squat.setIds[0]);
    expect(logger.getState().session.rest).toMatchObject({ timedSetId: plank.setIds[0] });
  });
});

describe('undo', () => {
  test('restores several removed sets in their original order', async () => {
    const { logger, sets, squat } = await open();
    await logger.tick(squat.setIds[1]);
    const expectedSets = sets();
    await logger.remove({ kind: 'set', id: squat.setIds[0] });
    await logger.remove({ kind: 'set', id: squat.setIds[1] });
    await logger.undoRemoval();
    await logger.undoRemoval();
    expect(sets()).toEqual(expectedSets);
  });

  test('restores a working set below warm-ups that were added since', async () => {
    const { logger, sets, squat } = await open();
    await logger.type({ setId: squat.setIds[1], field: 'weightKg', text: '100' });
    await logger.remove({ kind: 'set', id: squat.setIds[0] });
    await logger.edit(addWarmUps, squat.id);
    await logger.undoRemoval();
    expect(sets().slice(4, 7)).toMatchObject(squat.setIds.map((id) => ({ id })));
  });

  test('of a set is withdrawn when its exercise is removed', async () => {
    const { logger, squat } = await open();
    await logger.remove({ kind: 'set', id: squat.setIds[0] });
    await logger.remove({ kind: 'exercise', id: squat.id });
    expect(logger.getState().removals).toMatchObject([{ kind: 'exercise' }]);
  });

  test('restores a removed exercise in its place, with its ticks and target', async () => {
    const { logger, squat } = await open();
    await logger.tick(squat.setIds[0]);
    const expectedExercises = logger.getState().session.exercises;
    await logger.remove({ kind: 'exercise', id: squat.id });
    await logger.undoRemoval();
    expect(logger.getState().session.exercises).toEqual(expectedExercises);
  });
});
