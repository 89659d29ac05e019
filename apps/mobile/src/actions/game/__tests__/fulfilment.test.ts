import { readBoss } from '../../../queries/game/readBoss';
import { readHome } from '../../../queries/game/readHome';
import { updatePlan } from '../../plan/updatePlan';
import { deleteSession } from '../../workout';
import {
  describeWeek,
  doRoutine,
  fightOf,
  firstWeekMarks,
  march,
  openPlayer,
  questsOf,
  streakOf,
  trainOn,
  openAppAt,
} from './player';

let account;
beforeEach(async () => {
  account = await openPlayer();
  await doRoutine(account, 2, 'A');
});

describe('Friday’s workout done on Thursday', () => {
  let thursday;
  beforeEach(async () => {
    await doRoutine(account, 4, 'B');
    thursday = await doRoutine(account, 5, 'C');
  });

  test('is done, and Friday is a rest day', async () => {
    await openAppAt(account, march(6));
    expect(await describeWeek(account)).toBe('2 A done, 4 B done, 6 C done');
    expect((await readHome(account)).today).toMatchObject({
      kind: 'rest',
      workout: { date: march(9), isExtra: false },
    });
  });

  test('gives Friday the quests of a rest day', async () => {
    await openAppAt(account, march(6));
    expect((await questsOf(account, 'daily')).map(({ type }) => type)).not.toContain('reps');
  });

  test('keeps the streak', async () => {
    await openAppAt(account, march(7));
    expect(await streakOf(account)).toBe(3);
    expect(await firstWeekMarks(account)).toBe('trained rest trained trained rest rest rest');
  });

  test('is counted once by the week plan', async () => {
    const { sessions } = (await readBoss(account)).weekPlan;
    expect(sessions.map(({ kind }) => kind)).not.toContain('workout');
  });

  test('leaves Friday missed if it is deleted, though Thursday has another session', async () => {
    await trainOn(account, [5, 7]);
    await deleteSession(account, thursday.sessionId);
    expect(await readHome(account)).toMatchObject({ streak: 1, bestStreak: 3 });
  });
});

test('Friday’s workout done on Wednesday trades places with Wednesday’s, for this week', async () => {
  await doRoutine(account, 4, 'C');
  expect(await describeWeek(account)).toBe('2 A done, 4 C done, 6 B due');
  await openAppAt(account, march(9));
  expect(await describeWeek(account)).toBe('9 A due, 11 B due, 13 C due');
});

test('Monday’s workout done on Sunday fulfils Monday, and counts for Sunday’s week', async () => {
  expect((await doRoutine(account, 8, 'A')).game.fight.weekStart).toBe(march(2));
  await openAppAt(account, march(10));
  expect(await describeWeek(account)).toBe('9 A done, 11 B due, 13 C due');
  expect(await fightOf(account)).toMatchObject({ hp: 300 });
  expect((await questsOf(account, 'weekly')).map(({ progress }) => progress)).toEqual([0, 0, 0]);
});

describe('a missed Wednesday', () => {
  test('resets the streak, and is offered as a make-up', async () => {
    await openAppAt(account, march(5));
    expect(await readHome(account)).toMatchObject({
      streak: 0,
      bestStreak: 1,
      today: { makeUp: { date: march(4), name: 'Full body B' } },
    });
  });

  test('shows as made up afterwards, with a new streak', async () => {
    await doRoutine(account, 5, 'B', { makeUpFor: march(4) });
    expect(await firstWeekMarks(account)).toBe('trained rest made-up trained planned rest rest');
    expect(await readHome(account)).toMatchObject({ streak: 1, today: { makeUp: null } });
  });
});

test('a stored rotation advances only when a workout is done', async () => {
  await updatePlan(account, ({ profile, plan }) => {
    const days = plan.schedule.days.map((day) => ({ ...day, routineId: null }));
    return {
      profile,
      plan: { ...plan, schedule: { days, rotation: ['full-body-a', 'full-body-c'] } },
    };
  });
  expect(await describeWeek(account)).toBe('2 A done, 4 C due, 6 A due');
  await openAppAt(account, march(5));
  expect(await describeWeek(account)).toBe('2 A done, 4 C missed, 6 C due');
});
