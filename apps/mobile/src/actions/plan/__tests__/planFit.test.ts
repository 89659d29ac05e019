import { estimateDayMinutes, hasExercise } from '@tokkun/rules';

import { changeTrainingSettings, regenerate, swapPlanExercise } from '..';
import { HOME_BEGINNER } from '../../../../../../dev/scenarios/onboarding';
import { failEachStatement } from '../../../__tests__/support/faultSweep';
import { readHome } from '../../../queries/game/readHome';
import { readPlaces } from '../../../queries/plan/readPlaces';
import { readPlan } from '../../../queries/plan/readPlan';
import { readLogger } from '../../../queries/workout/readLogger';
import { readSessionAbilities } from '../../../queries/workout/readSessionAbilities';
import { followPlan, openPlayer } from '../../game/__tests__/player';
import {
  abandonSession,
  finishSession,
  setExerciseRest,
  startSession,
  tickSet,
} from '../../workout';
import { removePlace, savePlace } from '../places';

const WEEK = 7 * 24 * 3_600_000;
const HOTEL = { name: 'Hotel', equipment: ['dumbbell'] };

const swap = (account, exerciseId, replacementId) =>
  swapPlanExercise(account, { exerciseId, replacementId });
const changeProfile = (account, change) =>
  changeTrainingSettings(account, { ...HOME_BEGINNER, ...change });
const isPlanned = async (account, id) =>
  (await readPlan(account)).plan.routines.some((routine) => hasExercise(routine, id));

async function startMonday(account, changes = {}) {
  await startSession(account, { kind: 'planned', routineId: 'full-body-a', changes });
  return (await readLogger(account))!.exercises;
}

describe('an earned harder version', () => {
  let account;
  beforeEach(async () => {
    account = await openPlayer();
    await swap(account, 'knee-push-up', 'push-up');
  });

  test('outlives adding a jump rope', async () => {
    await changeProfile(account, { equipment: ['jump-rope'] });
    expect(await isPlanned(account, 'push-up')).toBe(true);
    expect(await isPlanned(account, 'knee-push-up')).toBe(false);
  });

  test('outlives every Regenerate', async () => {
    await swap(account, 'plank', 'hollow-hold');
    for (let count = 0; count < 5; count += 1) {
      account.setNow(account.now() + 61_001);
      await regenerate(account);
      expect(await isPlanned(account, 'push-up')).toBe(true);
      expect(await isPlanned(account, 'hollow-hold')).toBe(true);
    }
  });

  test('gives way to a limit', async () => {
    await changeProfile(account, { limits: ['floor'] });
    expect(await isPlanned(account, 'push-up')).toBe(false);
  });

  test('returns when the limit is lifted', async () => {
    await changeProfile(account, { limits: ['floor'] });
    await changeProfile(account, { limits: [] });
    expect(await isPlanned(account, 'push-up')).toBe(true);
  });

  test('is forgotten once the user swaps back', async () => {
    await swap(account, 'push-up', 'knee-push-up');
    await regenerate(account);
    expect(await isPlanned(account, 'push-up')).toBe(false);
  });
});

describe('with sore knees', () => {
  const openWithSoreKnees = () => openPlayer({ profile: { limits: ['knees'] } });

  test('a swap to a lunge is refused', async () => {
    await expect(swap(await openWithSoreKnees(), 'half-squat', 'reverse-lunge')).rejects.toThrow(
      'go easy on',
    );
  });

  test('a mission starts with its substitutes', async () => {
    const account = await openWithSoreKnees();
    await startSession(account, { kind: 'mission', missionId: 'over-the-hill' });
    const ids = (await readLogger(account))!.exercises.map(({ exerciseId }) => exerciseId);
    expect(ids).toHaveLength(12);
    expect(ids).not.toContain('squat-and-reach');
  });

  test('a mission of kneeling holds cannot be started', async () => {
    const source = { kind: 'mission', missionId: 'core-basics' } as const;
    await expect(startSession(await openWithSoreKnees(), source)).rejects.toThrow(
      'no longer on offer',
    );
  });
});

describe('with 15 minutes', () => {
  test('the session has the plan’s circuit', async () => {
    const exercises = await startMonday(await openPlayer({ profile: { maxMinutes: 15 } }));
    expect(exercises.filter(({ superset }) => superset !== null)).toMatchObject(
      Array(4).fill({ restSeconds: 30 }),
    );
  });

  test('an exercise that made way for added sets can be swapped back in', async () => {
    const account = await openPlayer({
      profile: { maxMinutes: 15, experience: 'intermediate', daysPerWeek: 4 },
    });
    const readUpperIds = async () =>
      (await readPlan(account)).plan.routines[0]!.items.map(({ exerciseId }) => exerciseId);
    expect(await readUpperIds()).toContain('shadow-boxing');
    for (let week = 0; week < 8; week += 1) {
      await followPlan(account);
      account.setNow(account.now() + WEEK);
    }
    expect(await readUpperIds()).not.toContain('shadow-boxing');
    await swap(account, 'march-in-place', 'shadow-boxing');
    expect(await readUpperIds()).toContain('shadow-boxing');
  });
});

describe('a change for today', () => {
  const openGymMember = () => openPlayer({ profile: { equipment: ['machine', 'cable'] } });

  test('counts as the planned workout, and leaves the plan alone', async () => {
    const account = await openGymMember();
    const before = await readPlan(account);
    const [first] = await startMonday(account, { minutes: 10, equipment: [] });
    await tickSet(account, first!.sets[0]!.id);
    await finishSession(account);
    const { plan, profile, week } = await readPlan(account);
    expect({ plan, profile }).toEqual({ plan: before.plan, profile: before.profile });
    expect(week[0]!.status).toBe('done');
  });

  test('gives swaps the equipment of that place', async () => {
    const account = await openGymMember();
    await startMonday(account, { equipment: HOTEL.equipment });
    expect((await readSessionAbilities(account)).equipment).toEqual(['dumbbell']);
  });

  test('of minutes ignores a long saved rest', async () => {
    const account = await openPlayer();
    const findSquat = (exercises) =>
      exercises.find(({ exerciseId }) => exerciseId === 'bodyweight-squat');
    await setExerciseRest(account, {
      sessionExerciseId: findSquat(await startMonday(account)).id,
      restSeconds: 180,
    });
    await abandonSession(account);
    expect(findSquat(await startMonday(account, { minutes: 10 })).restSeconds).toBe(30);
  });
});

test('a day’s minutes include a rest saved in the logger', async () => {
  const account = await openPlayer();
  const { exercise } = account.catalog.getState();
  const readMinutes = async () =>
    estimateDayMinutes((await readHome(account)).today.workout, exercise);
  const minutesBefore = await readMinutes();
  const exercises = await startMonday(account);
  const { id, restSeconds } = exercises.find(({ exerciseId }) => exerciseId === 'bodyweight-squat');
  await setExerciseRest(account, { sessionExerciseId: id, restSeconds: restSeconds + 120 });
  expect(await readMinutes()).toBe(minutesBefore + 6);
});

describe('a place', () => {
  let account;
  beforeEach(async () => {
    account = await openPlayer();
    await savePlace(account, HOTEL);
  });

  test('is edited under its own name', async () => {
    await savePlace(account, { name: ' Hotel ', equipment: ['band'] }, 1);
    expect(await readPlaces(account)).toEqual([{ id: 1, name: 'Hotel', equipment: ['band'] }]);
  });

  test('is deleted', async () => {
    await removePlace(account, 1);
    expect(await readPlaces(account)).toEqual([]);
  });

  test.each([
    ['  ', 'Enter a name'],
    ['hotel', 'already have'],
    ['x'.repeat(41), '40 characters'],
  ])('cannot be named "%s"', async (name, message) => {
    await expect(savePlace(account, { name, equipment: [] })).rejects.toThrow(message);
  });

  test('is saved whole or not at all', () =>
    failEachStatement(account, () => savePlace(account, { name: 'Park', equipment: [] })));
});
