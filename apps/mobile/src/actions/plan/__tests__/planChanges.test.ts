import { getPlanDays, hasExercise, setsPerLift } from '@tokkun/rules';

import { changeTrainingSettings, moveWorkout, regenerate, swapPlanExercise } from '..';
import { failEachStatement } from '../../../__tests__/support/faultSweep';
import { tableScans } from '../../../__tests__/support/tableScans';
import type { Account } from '../../../account/account';
import { readPlan } from '../../../queries/plan/readPlan';
import { readCurrentTraining } from '../../../queries/settings/readCurrentTraining';
import { SubscriptionRequiredError } from '../../errors';
import {
  changeDays,
  fightOf,
  followPlan,
  march,
  openPlayer,
  streakOf,
  train,
} from '../../game/__tests__/player';
import { saveCustomExercise } from '../../library';

const setsOf = async (account: Account) => setsPerLift((await readPlan(account)).plan).most;
const namesOf = async (account: Account) =>
  (await readPlan(account)).week.map(({ routine }) => routine?.name.at(-1) ?? '-').join('');
const weekdaysWith = async (account: Account, id: string) =>
  getPlanDays((await readPlan(account)).plan)
    .filter((day) => hasExercise(day, id))
    .map(({ weekday }) => weekday);

const HARDER_PUSH_UP = { exerciseId: 'knee-push-up', replacementId: 'push-up' };
const MONDAY = { weekday: 0, routineId: 'full-body-a' };
const WEDNESDAY = { weekday: 2, routineId: 'full-body-b' };
const FRIDAY = { weekday: 4, routineId: 'full-body-c' };
const WEEK = 7 * 24 * 3_600_000;

describe('volume', () => {
  test('rises in the fifth and ninth trained weeks, and outlives a swap and Regenerate', async () => {
    const account = await openPlayer();
    const sets = [];
    for (let week = 1; week <= 13; week += 1) {
      await followPlan(account);
      if (week === 5) await swapPlanExercise(account, HARDER_PUSH_UP);
      if (week === 6) await regenerate(account);
      sets.push(await setsOf(account));
      account.setNow(account.now() + WEEK);
    }
    expect(sets.join('')).toBe('3333444455555');
  });

  test('counts a busy week once, and neither weeks away nor free workouts', async () => {
    const account = await openPlayer();
    for (let count = 0; count < 4; count += 1) await followPlan(account);
    for (let week = 0; week < 4; week += 1) {
      account.setNow(account.now() + 2 * WEEK);
      await train(account);
    }
    expect(await readPlan(account)).toMatchObject({ trainedWeeks: 1 });
    expect(await setsOf(account)).toBe(3);
  });

  test('is read with the plan in four statements that scan no history', async () => {
    const account = await openPlayer();
    const statements = await account.watch(() => readCurrentTraining(account));
    expect(statements).toHaveLength(4);
    expect(await tableScans(account, statements, ['sessions'])).toEqual([]);
  });
});

describe('a swap', () => {
  test('changes one day, or every day', async () => {
    const account = await openPlayer();
    await swapPlanExercise(account, { ...HARDER_PUSH_UP, routineId: 'full-body-c' });
    expect(await weekdaysWith(account, 'push-up')).toEqual([4]);
    await swapPlanExercise(account, HARDER_PUSH_UP);
    expect(await weekdaysWith(account, 'push-up')).toEqual([0, 4]);
    await expect(swapPlanExercise(account, HARDER_PUSH_UP)).rejects.toThrow(
      'no longer in your plan',
    );
  });

  test.each([
    ['push-up', 'same main muscle'],
    ['standing-quad-stretch', 'same kind'],
    ['barbell-back-squat', 'needs equipment'],
    ['bodyweight-squat', 'already part of this day'],
  ])('of a squat for %s is refused', async (replacementId, reason) => {
    const swap = swapPlanExercise(await openPlayer(), {
      exerciseId: 'bodyweight-squat',
      replacementId,
    });
    await expect(swap).rejects.toThrow(reason);
  });

  test('takes the user’s own exercise, which Regenerate never picks', async () => {
    const account = await openPlayer();
    const { id } = await saveCustomExercise(account, {
      name: 'Backpack squat',
      category: 'strength',
      logging: 'weight-reps',
      muscles: ['quads'],
      equipment: [],
      instructions: '',
    });
    await swapPlanExercise(account, {
      exerciseId: 'bodyweight-squat',
      replacementId: id,
      routineId: 'full-body-a',
    });
    expect(await weekdaysWith(account, id)).toEqual([0]);
    await regenerate(account);
    expect(await weekdaysWith(account, id)).toEqual([]);
  });
});

describe('a move', () => {
  test('counts once when tapped twice, and outlives Regenerate and a new goal', async () => {
    const account = await openPlayer();
    await moveWorkout(account, { day: FRIDAY, to: 5 });
    await Promise.all([1, 2].map(() => moveWorkout(account, { day: MONDAY, to: 2 })));
    await regenerate(account);
    await changeTrainingSettings(account, {
      ...(await readPlan(account)).profile,
      goal: 'strength',
    });
    expect(await namesOf(account)).toBe('B-A--C-');
  });

  test('leaves past days to the schedule that was in force', async () => {
    const account = await openPlayer();
    await followPlan(account);
    account.setNow(`${march(4)}T09:00`);
    await moveWorkout(account, { day: WEDNESDAY, to: 1 });
    expect(await streakOf(account)).toBe(1);

    account.setNow(`${march(7)}T09:00`);
    await moveWorkout(account, { day: FRIDAY, to: 5 });
    expect(await streakOf(account)).toBe(0);
  });
});

test('this week’s boss is sized by the plan from before a change, even if not yet rolled', async () => {
  const account = await openPlayer({ profile: { daysPerWeek: 6 } });
  account.setNow(`${march(9)}T00:01`);
  await changeDays(account, 2);
  expect(await fightOf(account)).toMatchObject({ maxHp: 600 });
  account.setNow(`${march(16)}T00:01`);
  expect(await fightOf(account)).toMatchObject({ maxHp: 200 });
});

test('the week marks what is done and opens on the next workout', async () => {
  const account = await openPlayer();
  await followPlan(account);
  const { week, nextDate } = await readPlan(account);
  expect(week.filter(({ status }) => status === 'done')).toMatchObject([{ date: march(2) }]);
  expect(nextDate).toBe(march(4));
});

const CORRECTIONS = Object.entries({
  swap: (account: Account) => swapPlanExercise(account, HARDER_PUSH_UP),
  move: (account: Account) => moveWorkout(account, { day: FRIDAY, to: 5 }),
  regenerate,
});

test.each(CORRECTIONS)(
  '%s needs a subscription, past or present, and is all or nothing',
  async (_, correct) => {
    const account = await openPlayer({ access: 'locked' });
    await expect(correct(account)).rejects.toThrow(SubscriptionRequiredError);
    await account.setAccess('lapsed');
    await failEachStatement(account, () => correct(account));
  },
);

test('training settings can be changed without ever subscribing', async () => {
  const account = await openPlayer({ access: 'locked' });
  await failEachStatement(account, () => changeDays(account, 2));
  expect(await namesOf(account)).toBe('A---B--');
});
