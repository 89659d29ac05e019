import { missions } from '@tokkun/content';
import { SECOND, fieldText, restSecondsLeft } from '@tokkun/rules';

import * as workout from '..';
import type { NodeAccount } from '../../../../../../dev/node/nodeAccount';
import { readActiveSummary } from '../../../db/sessionReadRepo';
import { SubscriptionRequiredError } from '../../errors';
import { BENCH, SQUAT, active, exerciseAt, logSquats, openLifter, startPlanned } from './lifter';

let account: NodeAccount;
beforeEach(async () => void (account = await openLifter()));

const order = async () => (await active(account)).exercises.map(({ exerciseId }) => exerciseId);
const weights = async () => (await exerciseAt(account, 0)).sets.map((set) => set.weightKg);
const typeWeight = (setId: number, text: string, followerIds: number[] = []) =>
  workout.typeSetValue(account, { setId, field: 'weightKg', text, followerIds });

describe('starting', () => {
  test('a second Start resumes the first session', async () => {
    await startPlanned(account);
    expect(await workout.startSession(account, { kind: 'empty' })).toEqual({
      kind: 'planned',
      resumed: true,
    });
    expect(await account.db.read(readActiveSummary)).toMatchObject({
      name: 'Full body',
      tickedSets: 0,
      totalSets: 8,
    });
  });

  test.each(['locked', 'lapsed'] as const)('a %s account cannot start', async (access) => {
    await account.setAccess(access);
    await expect(startPlanned(account)).rejects.toThrow(SubscriptionRequiredError);
  });

  test('last time is shown, and topping it adds weight', async () => {
    await logSquats(account, '60', '12');
    await startPlanned(account);
    expect(await exerciseAt(account, 0)).toMatchObject({
      advice: { kind: 'heavier', byKg: 2.5 },
      records: { weight: 60, reps: 12 },
      previous: Array(3).fill({ weightKg: 60, reps: 12 }),
      sets: Array(3).fill({ weightKg: 62.5, reps: 8, done: false }),
    });
  });

  test('repeating a workout brings its sets back unticked', async () => {
    const { sessionId } = await logSquats(account, '40');
    await logSquats(account, '60');
    await workout.startSession(account, { kind: 'repeat', sessionId });
    expect(await active(account)).toMatchObject({ kind: 'free', ticks: [] });
    expect(await weights()).toEqual([40, 40, 40]);
  });

  test("a mission's sets are not shown as last time's", async () => {
    await workout.startSession(account, { kind: 'mission', missionId: missions[0]!.id });
    const { exerciseId, sets } = await exerciseAt(account, 0);
    expect(await workout.tickSet(account, sets[0]!.id)).toMatchObject({ rest: null });
    await workout.finishSession(account);
    await workout.startSession(account, { kind: 'empty' });
    await workout.addExercises(account, [exerciseId]);
    expect((await exerciseAt(account, 0)).previous).toEqual([]);
  });

  test('resuming on a later day moves the start only while nothing is ticked', async () => {
    const { squat } = await startPlanned(account);
    account.setNow('2026-03-09T18:00');
    await workout.resumeSession(account);
    await workout.tickSet(account, squat.setIds[0]);
    account.setNow('2026-03-10T18:00');
    await workout.resumeSession(account);
    expect(await active(account)).toMatchObject({ day: '2026-03-09', startTime: '18:00:00' });
  });
});

describe('sets', () => {
  test('bad text is kept, unticks the set and blocks its tick', async () => {
    const [setId] = (await startPlanned(account)).squat.setIds;
    await workout.tickSet(account, setId);
    await typeWeight(setId, '600');
    await expect(workout.tickSet(account, setId)).rejects.toThrow('Enter 0 to 500 kg');
    expect((await exerciseAt(account, 0)).sets[0]).toMatchObject({
      done: false,
      rejected: { weightKg: '600' },
    });
  });

  test('600 that was refused as kilograms is taken once the unit is pounds', async () => {
    const [setId] = (await startPlanned(account)).squat.setIds;
    await typeWeight(setId, '600');
    await account.settings.update((settings) => ({ ...settings, unit: 'lb' }));
    await workout.resumeSession(account);
    expect((await workout.tickSet(account, setId))?.set.weightKg).toBeCloseTo(272.16);
  });

  test('135 lb comes back from storage as 135', async () => {
    await account.settings.update((settings) => ({ ...settings, unit: 'lb' }));
    await logSquats(account, '135');
    await startPlanned(account);
    const [set] = (await exerciseAt(account, 0)).sets;
    expect(set!.weightKg).toBe(135 * 0.45359237);
    expect(fieldText(set!, 'weightKg', 'lb')).toBe('135');
  });

  test('a follower takes a valid value, unless it is ticked', async () => {
    const [first, second, third] = (await startPlanned(account)).squat.setIds;
    await workout.tickSet(account, second);
    await typeWeight(first, '60', [second, third]);
    await typeWeight(first, '600', [second, third]);
    expect(
      (await exerciseAt(account, 0)).sets.map((set) => fieldText(set, 'weightKg', 'kg')),
    ).toEqual(['600', '20', '60']);
  });

  test('a tick is refused if the cached session has since been abandoned', async () => {
    const [setId] = (await startPlanned(account)).squat.setIds;
    const cachedSession = await active(account);
    await workout.abandonSession(account);
    expect(await workout.tickSet(account, setId, cachedSession)).toBeNull();
  });

  test('a tick stores a rest deadline once, which can be moved or skipped', async () => {
    const [setId] = (await startPlanned(account)).squat.setIds;
    const left = async () => restSecondsLeft((await active(account)).rest, account.now());
    await workout.tickSet(account, setId);
    account.setNow(account.now() + 60 * SECOND);
    expect(await workout.tickSet(account, setId)).toBeNull();
    expect(await left()).toBe(30);
    await workout.adjustRest(account, 15);
    expect(await left()).toBe(45);
    await workout.skipRest(account);
    expect(await left()).toBe(0);
  });

  test('a removed set comes back in its place, still ticked', async () => {
    const { squat } = await startPlanned(account);
    await typeWeight(squat.setIds[1], '50');
    await workout.tickSet(account, squat.setIds[1]);
    const removed = await workout.removeFromSession(account, { kind: 'set', id: squat.setIds[1] });
    await workout.addSet(account, squat.id);
    expect(await weights()).toEqual([20, 20, 20]);
    await workout.restoreToSession(account, removed!);
    expect(await weights()).toEqual([20, 50, 20, 20]);
    expect((await exerciseAt(account, 0)).sets[1]!.done).toBe(true);
  });

  test('generated warm-ups replace the unticked ones', async () => {
    const { squat } = await startPlanned(account);
    await expect(workout.addWarmUps(account, squat.id)).rejects.toThrow('light enough');
    for (const weight of ['60', '100']) {
      await typeWeight(squat.setIds[0], weight, squat.setIds);
      await workout.addWarmUps(account, squat.id);
    }
    expect(await weights()).toEqual([20, 40, 60, 80, 100, 100, 100]);
  });

  test('adding warm-ups after two are ticked adds only the missing ones', async () => {
    const { squat } = await startPlanned(account);
    await typeWeight(squat.setIds[0], '100', squat.setIds);
    await workout.addWarmUps(account, squat.id);
    const { sets } = await exerciseAt(account, 0);
    for (const { id } of sets.slice(0, 2)) await workout.tickSet(account, id);
    await workout.addWarmUps(account, squat.id);
    expect(await weights()).toEqual([20, 40, 60, 80, 100, 100, 100]);
  });

  test('ticked warm-ups are prefilled in the next planned workout', async () => {
    const { squat } = await startPlanned(account);
    await typeWeight(squat.setIds[0], '100', squat.setIds);
    await workout.addWarmUps(account, squat.id);
    for (const { id } of (await exerciseAt(account, 0)).sets) await workout.tickSet(account, id);
    await workout.finishSession(account);
    await startPlanned(account);
    expect(await weights()).toEqual([20, 40, 60, 80, 100, 100, 100]);
  });
});

describe('exercises', () => {
  test('a swap keeps its place and the ticked sets, and leaves the plan alone', async () => {
    const { squat, bench } = await startPlanned(account);
    await workout.tickSet(account, squat.setIds[0]);
    await workout.swapSessionExercise(account, {
      sessionExerciseId: squat.id,
      exerciseId: 'leg-press',
    });
    await workout.swapSessionExercise(account, {
      sessionExerciseId: bench.id,
      exerciseId: 'push-up',
    });
    expect(await order()).toEqual([SQUAT, 'leg-press', 'push-up', 'plank']);
    expect((await active(account)).exercises.map(({ sets }) => sets.length)).toEqual([1, 2, 3, 2]);
    await workout.abandonSession(account);
    await startPlanned(account);
    expect(await order()).toEqual([SQUAT, BENCH, 'plank']);
  });

  test('a swap to another category gets a target of its own', async () => {
    const sessionExerciseId = (await startPlanned(account)).plank.id;
    await workout.swapSessionExercise(account, { sessionExerciseId, exerciseId: 'brisk-walk' });
    expect((await exerciseAt(account, 2)).target).toMatchObject({ sets: 1, targetSeconds: 900 });
  });

  test('a swap from reps to a hold keeps its part and set count, with a time', async () => {
    const sessionExerciseId = (await startPlanned(account)).squat.id;
    await workout.swapSessionExercise(account, { sessionExerciseId, exerciseId: 'wall-sit' });
    expect(await exerciseAt(account, 0)).toMatchObject({
      exerciseId: 'wall-sit',
      target: { part: 'main', sets: 3, targetReps: null, targetSeconds: 20 },
      sets: [{ seconds: 20 }, { seconds: 20 }, { seconds: 20 }],
    });
  });

  describe('an added one-sided hold has an even number of sets', () => {
    async function addSidePlank() {
      await workout.addExercises(account, ['side-plank']);
      return (await active(account)).exercises.at(-1).sets;
    }

    async function logOneSide() {
      const [{ id: setId }] = await addSidePlank();
      await workout.typeSetValue(account, { setId, field: 'seconds', text: '20' });
      await workout.tickSet(account, setId);
    }

    beforeEach(() => startPlanned(account));

    test('the first time', async () => {
      expect(await addSidePlank()).toHaveLength(4);
    });

    test('when it is added again', async () => {
      await logOneSide();
      expect(await addSidePlank()).toHaveLength(2);
    });

    test('after an odd number last time', async () => {
      await logOneSide();
      await workout.finishSession(account);
      account.setNow(account.now() + 1);
      await startPlanned(account);
      expect(await addSidePlank()).toHaveLength(2);
    });
  });

  test.each([
    ['bench', 2, ['plank', SQUAT, BENCH]],
    ['squat', 2, ['plank', SQUAT, BENCH]],
    ['plank', 1, ['plank', SQUAT, BENCH]],
    ['bench', 0, [BENCH, SQUAT, 'plank']],
  ])('moving %s to index %d keeps a superset together', async (name, toIndex, expected) => {
    const entries = await startPlanned(account);
    await workout.joinSuperset(account, {
      sessionExerciseId: entries.squat.id,
      partnerId: entries.bench.id,
    });
    await workout.moveExercise(account, { sessionExerciseId: entries[name].id, toIndex });
    expect(await order()).toEqual(expected);
  });

  test('leaving the middle of a superset keeps the others together', async () => {
    const { squat, bench, plank } = await startPlanned(account);
    for (const { id: partnerId } of [bench, plank]) {
      await workout.joinSuperset(account, { sessionExerciseId: squat.id, partnerId });
    }
    await workout.leaveSuperset(account, bench.id);
    expect(await order()).toEqual([SQUAT, 'plank', BENCH]);
  });

  test('Add set on a one-sided hold adds a set for each side', async () => {
    await startPlanned(account);
    await workout.addExercises(account, ['side-plank']);
    const { id, sets } = await exerciseAt(account, 3);
    await workout.addSet(account, id);
    expect((await exerciseAt(account, 3)).sets).toHaveLength(sets.length + 2);
  });

  test('a swap to a one-sided hold leaves a set for each side', async () => {
    const { id: sessionExerciseId, setIds } = (await startPlanned(account)).plank;
    await workout.tickSet(account, setIds[0]);
    await workout.swapSessionExercise(account, { sessionExerciseId, exerciseId: 'side-plank' });
    expect((await exerciseAt(account, 3)).sets).toHaveLength(2);
  });

  test('adding, moving and removing', async () => {
    const { squat, bench } = await startPlanned(account);
    await workout.removeFromSession(account, { kind: 'exercise', id: bench.id });
    await workout.addExercises(account, ['pull-up', 'crunch']);
    await workout.moveExercise(account, { sessionExerciseId: squat.id, toIndex: 2 });
    expect(await order()).toEqual(['plank', 'pull-up', SQUAT, 'crunch']);
  });

  test('a superset comes together, and rests after the round', async () => {
    const { squat, plank } = await startPlanned(account);
    await workout.joinSuperset(account, { sessionExerciseId: squat.id, partnerId: plank.id });
    expect(await order()).toEqual([SQUAT, 'plank', BENCH]);
    const rests = [];
    for (const setId of [0, 1, 2].flatMap((round) => [squat.setIds[round], plank.setIds[round]])) {
      if (setId) rests.push((await workout.tickSet(account, setId))?.rest?.seconds);
    }
    expect(rests).toEqual([undefined, 30, undefined, 30, 90]);
  });

  test('a note and a rest time are remembered', async () => {
    const sessionExerciseId = (await startPlanned(account)).squat.id;
    await workout.noteExercise(account, { sessionExerciseId, note: 'Pins at 7' });
    await workout.setExerciseRest(account, { sessionExerciseId, restSeconds: 180 });
    await workout.abandonSession(account);
    await startPlanned(account);
    expect(await exerciseAt(account, 0)).toMatchObject({ note: 'Pins at 7', restSeconds: 180 });
  });
});

test("a lift's records are listed before those of the plan's warm-up", async () => {
  const { squat, bench } = await startPlanned(account);
  await account.db.write((sql) =>
    sql.run(
      "UPDATE session_exercises SET target = json_set(target, '$.part', 'warm-up') WHERE id = ?",
      squat.id,
    ),
  );
  await workout.tickSet(account, squat.setIds[0]);
  await workout.tickSet(account, bench.setIds[0]);
  const result = await workout.finishSession(account);
  expect(result?.records.map(({ exerciseId }) => exerciseId)).toEqual([BENCH, BENCH, SQUAT, SQUAT]);
});
