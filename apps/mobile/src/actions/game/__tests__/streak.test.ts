import { readHome } from '../../../queries/game/readHome';
import { moveWorkout, regenerate } from '../../plan';
import { deleteSession, finishSession } from '../../workout';
import {
  beginSquats,
  changeDays,
  firstWeekMarks,
  followPlan,
  march,
  openPlayer,
  streakOf,
  train,
  trainOn,
  openAppAt,
} from './player';

test.each([
  ['rest days neither add nor break', [2, 4, 6], 3],
  ['a session on a rest day adds one', [2, 3], 2],
  ['two sessions in a day add one', [2, 2], 1],
  ['training after a missed day starts again', [2, 5], 1],
])('%s', async (_, dates, days) => {
  const account = await openPlayer();
  expect((await trainOn(account, dates)).at(-1).streak.days).toBe(days);
  expect(await streakOf(account)).toBe(days);
});

test('today is not missed until it is over', async () => {
  const account = await openPlayer();
  await train(account);
  await openAppAt(account, `${march(4)}T23:59:59`);
  expect(await streakOf(account)).toBe(1);
  expect(await firstWeekMarks(account)).toBe('trained rest planned rest planned rest rest');
  await openAppAt(account, march(5));
  expect(await streakOf(account)).toBe(0);
  expect(await firstWeekMarks(account)).toBe('trained rest missed rest planned rest rest');
});

test("Wednesday 23:00 to 01:00 is Wednesday's streak day, and counts for Thursday's quests", async () => {
  const account = await openPlayer();
  await train(account);
  await openAppAt(account, `${march(4)}T23:00`);
  await beginSquats(account);
  await openAppAt(account, `${march(5)}T01:00`);
  const { game } = await finishSession(account);
  expect(game.streak).toEqual({ days: 2, extended: true });
  expect(game.questsCompleted[0]).toMatchObject({ type: 'sessions', periodStart: march(5) });
  expect(await firstWeekMarks(account)).toBe('trained rest trained rest planned rest rest');
});

test('a past day is judged by the schedule in force on it', async () => {
  const account = await openPlayer();
  await trainOn(account, [2, 4, 6]);
  await changeDays(account, 6);
  expect(await streakOf(account)).toBe(3);
  await openAppAt(account, march(8));
  expect(await firstWeekMarks(account)).toBe('trained rest trained rest trained missed rest');
});

test('a rest day is not missed because a new schedule planned it that evening', async () => {
  const account = await openPlayer();
  await train(account);
  await openAppAt(account, `${march(3)}T23:00`);
  await changeDays(account, 6);
  expect((await readHome(account)).today.kind).toBe('workout');
  await trainOn(account, [4]);
  expect(await streakOf(account)).toBe(2);
});

test('days before the first subscription are not missed', async () => {
  const account = await openPlayer({ access: 'locked' });
  await openAppAt(account, march(4));
  await account.setAccess('active');
  await openAppAt(account, march(5));
  await openAppAt(account, march(7));
  expect(await firstWeekMarks(account)).toBe('blank blank blank rest missed rest rest');
});

test('deleting a session shortens the streak on a rest day, and cuts it on a planned one', async () => {
  const account = await openPlayer();
  const [, tuesday, wednesday, again] = await trainOn(account, [2, 3, 4, 4, 6, 9]);
  const streaks = [];
  for (const { sessionId } of [again, tuesday, wednesday]) {
    await deleteSession(account, sessionId);
    streaks.push(await streakOf(account));
  }
  expect(streaks).toEqual([5, 4, 2]);
});

test('a plan made under a clock that ran ahead still has days to miss', async () => {
  const account = await openPlayer({ now: '2030-01-07' });
  await trainOn(account, [2, 5]);
  expect(await streakOf(account)).toBe(1);
  expect(await firstWeekMarks(account)).toBe('trained rest missed trained planned rest rest');
});

test('a schedule saved while the clock was in 2030 applies once the clock is corrected', async () => {
  const account = await openPlayer();
  await followPlan(account);
  const wednesdayWorkout = (await readHome(account)).today.workout;
  await openAppAt(account, '2030-01-07');
  await moveWorkout(account, { day: { weekday: 2, routineId: wednesdayWorkout.id }, to: 3 });
  await openAppAt(account, march(3));
  await openAppAt(account, march(5));
  await trainOn(account, [5]);
  expect(await streakOf(account)).toBe(2);
  expect(await firstWeekMarks(account)).toBe('trained rest rest trained planned rest rest');
});

test('regenerating the plan while the clock is set back keeps the schedule history', async () => {
  const account = await openPlayer();
  await trainOn(account, [2, 4, 6]);
  await changeDays(account, 6);
  await openAppAt(account, '2020-01-06');
  await regenerate(account);
  await openAppAt(account, march(7));
  expect(await streakOf(account)).toBe(3);
  expect(await firstWeekMarks(account)).toBe('trained rest trained rest trained planned rest');
});

test('a session logged while the clock is set back marks no day before the subscription as missed', async () => {
  const account = await openPlayer({ now: march(5) });
  await openAppAt(account, '2020-01-06');
  await train(account);
  await openAppAt(account, march(7));
  expect(await firstWeekMarks(account)).toBe('blank blank blank rest missed rest rest');
});
