import { findTrainingDay, getPlanDays, getWeekdays } from '@tokkun/rules';

import { changeSchedule, deleteRoutine } from '..';
import { logSession } from '../../../../../../dev/scenarios/sessions';
import { readHome } from '../../../queries/game/readHome';
import { changeDays, followPlan, march, openPlayer, openAppAt } from '../../game/__tests__/player';
import { moveWorkout, regenerate, rescheduleWorkout } from '../../plan';
import { createRoutine, readCurrentPlan } from './ownRoutines';

const buildDays = (weekdays: number[], routineId = null) =>
  weekdays.map((weekday) => ({ weekday, routineId }));

/** Push, pull and legs on Monday, Tuesday, Thursday and Friday. */
async function openRotation() {
  const account = await openPlayer();
  const rotation = [];
  for (const name of ['Push', 'Pull', 'Legs']) rotation.push(await createRoutine(account, name));
  await changeSchedule(account, { days: buildDays([0, 1, 3, 4]), rotation });
  return { account, rotation };
}

async function readOfferedName(account, date: number) {
  await openAppAt(account, `${march(date)}T18:00`);
  return (await readHome(account)).today.workout.name;
}

describe('a rotation', () => {
  test('runs on across weeks', async () => {
    const { account } = await openRotation();
    const names = [];
    for (const date of [2, 3, 5, 6, 9]) {
      names.push(await readOfferedName(account, date));
      await followPlan(account);
    }
    expect(names).toEqual(['Push', 'Pull', 'Legs', 'Push', 'Pull']);
  });

  test('waits through a missed day and an unscheduled routine', async () => {
    const { account } = await openRotation();
    await followPlan(account);
    await openAppAt(account, `${march(4)}T18:00`);
    await logSession(account, { source: { kind: 'planned', routineId: 'full-body-a' } });
    expect(await readOfferedName(account, 5)).toBe('Pull');
  });

  test('outlives another number of days', async () => {
    const { account, rotation } = await openRotation();
    await changeDays(account, 5);
    const { schedule } = await readCurrentPlan(account);
    expect(schedule).toEqual({ days: buildDays(getWeekdays(schedule)), rotation });
    expect(schedule.days).toHaveLength(5);
  });

  test('keeps its order when one of its days moves', async () => {
    const { account, rotation } = await openRotation();
    const day = findTrainingDay((await readCurrentPlan(account)).schedule, rotation[1], 1);
    await moveWorkout(account, { day, to: 2 });
    const { schedule } = await readCurrentPlan(account);
    expect(schedule).toEqual({ days: buildDays([0, 2, 3, 4]), rotation });
  });

  test('keeps a move for this week when another of its days changes', async () => {
    const { account, rotation } = await openRotation();
    await rescheduleWorkout(account, { from: march(2), to: march(4) });
    await changeSchedule(account, { days: buildDays([0, 1, 3, 5]), rotation });
    await openAppAt(account, `${march(4)}T18:00`);
    expect((await readHome(account)).today.kind).toBe('workout');
  });

  test('closes up when a routine is deleted', async () => {
    const { account, rotation } = await openRotation();
    await followPlan(account);
    await deleteRoutine(account, rotation[1]);
    expect(await readOfferedName(account, 3)).toBe('Legs');
  });
});

test('Regenerate keeps the split that a run was added to', async () => {
  const account = await openPlayer({ profile: { experience: 'intermediate' } });
  const { days } = (await readCurrentPlan(account)).schedule;
  const runDays = buildDays([5], await createRoutine(account, 'Run'));
  await changeSchedule(account, { days: [...days, ...runDays], rotation: [] });
  await regenerate(account);
  const names = getPlanDays(await readCurrentPlan(account)).map(({ name }) => name);
  expect(names).toEqual(['Full body A', 'Full body B', 'Full body C', 'Run']);
});

test.each([
  [buildDays([0], 'full-body-a'), 'at least 2'],
  [buildDays([0, 1, 2, 3, 4, 5, 6], 'full-body-a'), 'at most 6'],
  [buildDays([0, 3]), 'Add a routine to the rotation'],
  [buildDays([0, 3], 'own:deleted'), 'no longer in your plan'],
])('refuses schedule %#', async (days, expectedMessage) => {
  await expect(changeSchedule(await openPlayer(), { days, rotation: [] })).rejects.toThrow(
    expectedMessage,
  );
});

test('deleting a routine frees its weekday, until only two are left', async () => {
  const account = await openPlayer();
  await deleteRoutine(account, 'full-body-b');
  expect(getWeekdays((await readCurrentPlan(account)).schedule)).toEqual([0, 4]);
  await expect(deleteRoutine(account, 'full-body-a')).rejects.toThrow('at least 2');
});
