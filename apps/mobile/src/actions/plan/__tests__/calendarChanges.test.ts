import {
  changeTrainingSettings,
  moveWorkout,
  pauseTraining,
  regenerate,
  rescheduleWorkout,
  resumeTraining,
  swapPlanExercise,
} from '..';
import { readHome } from '../../../queries/game/readHome';
import { readPlan } from '../../../queries/plan/readPlan';
import { readReminders } from '../../../queries/settings/readReminders';
import {
  changeDays,
  describeWeek,
  doRoutine,
  fightOf,
  firstWeekMarks,
  march,
  openPlayer,
  streakOf,
  openAppAt,
} from '../../game/__tests__/player';

let account;
let monday;
beforeEach(async () => {
  account = await openPlayer();
  monday = await doRoutine(account, 2, 'A');
  await openAppAt(account, `${march(4)}T23:00`);
});

const move = (from, to) => rescheduleWorkout(account, { from: march(from), to: march(to) });
const pause = (first, last = null) =>
  pauseTraining(account, { firstDay: march(first), lastDay: last && march(last) });
const readReminderDates = async (count) =>
  (await readReminders(account)).slice(0, count).map(({ date }) => date);

describe('Not today', () => {
  test('leaves a rest day behind', async () => {
    await move(4, 5);
    await doRoutine(account, 5, 'B');
    expect(await firstWeekMarks(account)).toBe('trained rest rest trained planned rest rest');
    expect(await streakOf(account)).toBe(2);
  });

  test('makes the new day one that can be missed', async () => {
    await move(4, 5);
    await openAppAt(account, march(6));
    expect(await describeWeek(account)).toBe('2 A done, 5 B missed, 6 C due');
  });

  test('lasts for this week only', async () => {
    await move(4, 5);
    await openAppAt(account, march(9));
    expect(await describeWeek(account)).toBe('9 A due, 11 B due, 13 C due');
  });

  test('can use a day whose workout was done early', async () => {
    await move(4, 5);
    await doRoutine(account, 4, 'C');
    await move(5, 6);
    expect(await describeWeek(account)).toBe('2 A done, 5 C done, 6 B due');
  });

  test('outlives Regenerate and a change to another weekday', async () => {
    await move(4, 5);
    await regenerate(account);
    await moveWorkout(account, { day: { weekday: 4, routineId: 'full-body-c' }, to: 5 });
    expect(await describeWeek(account)).toBe('2 A done, 5 B due, 7 C due');
  });

  test('gives way when that workout moves for every week', async () => {
    await move(4, 5);
    await moveWorkout(account, { day: { weekday: 2, routineId: 'full-body-b' }, to: 6 });
    expect(await describeWeek(account)).toBe('2 A done, 6 C due, 8 B due');
  });

  test.each([
    ['to a past day', 4, 3],
    ['to a taken day', 4, 6],
    ['into next week', 4, 10],
    ['of a workout that is done', 2, 5],
  ])('refuses a move %s', async (_, from, to) => {
    await expect(move(from, to)).rejects.toThrow('can no longer move');
  });

  test('is refused once the day has ended', async () => {
    account.setNow(march(5));
    await expect(move(4, 5)).rejects.toThrow('can no longer move');
  });
});

describe('a pause', () => {
  test('keeps the streak while bosses come and go', async () => {
    await pause(4);
    await openAppAt(account, march(18));
    expect(await readHome(account)).toMatchObject({
      streak: 1,
      today: { kind: 'paused' },
      isComeback: false,
    });
    expect(await fightOf(account)).toMatchObject({ weekStart: march(16), hp: 300 });
  });

  test('covers only its own dates', async () => {
    await pause(5, 6);
    await openAppAt(account, march(8));
    expect(await firstWeekMarks(account)).toBe('trained rest missed paused paused rest rest');
  });

  test('offers the day’s workout when it is resumed', async () => {
    await pause(4);
    await openAppAt(account, march(6));
    await resumeTraining(account);
    expect(await describeWeek(account)).toBe('2 A done, 4 B paused, 6 C due');
  });

  test('can be cancelled before it starts', async () => {
    await pause(6);
    await resumeTraining(account);
    expect(await describeWeek(account)).toBe('2 A done, 4 B due, 6 C due');
  });

  test.each([
    [3, null, 'today or later'],
    [6, 5, 'cannot end before'],
  ])('from the %i to the %s is refused', async (first, last, message) => {
    await expect(pause(first, last)).rejects.toThrow(message);
  });
});

describe('a shorter workout', () => {
  test.each([
    [11, false],
    [12, true],
  ])('is offered on %i March after training on the 2nd: %s', async (date, expected) => {
    await openAppAt(account, march(date));
    expect((await readHome(account)).offersShortWorkout).toBe(expected);
  });

  test('has fewer sets, and fulfils the day', async () => {
    const { setCount } = await doRoutine(account, 16, 'A', { isShort: true });
    expect(setCount).toBeLessThan(monday.setCount);
    expect(await describeWeek(account)).toContain('16 A done');
  });
});

describe('reminders', () => {
  test('skip a workout that is done', async () => {
    for (const letter of 'BC') await doRoutine(account, 4, letter);
    expect(await readReminderDates(1)).toEqual([march(9)]);
  });

  test('follow a workout that is moved', async () => {
    await move(4, 7);
    expect(await readReminderDates(3)).toEqual([6, 7, 9].map(march));
  });

  test('start again after a pause', async () => {
    await pause(4, 16);
    expect(await readReminderDates(1)).toEqual([march(18)]);
  });

  test('cover nine weeks of six days, within iOS’s limit', async () => {
    await changeDays(account, 6);
    const dates = await readReminderDates();
    expect(dates.length).toBeLessThan(64);
    expect(dates).toContain('2026-05-06');
  });
});

describe('chosen weekdays', () => {
  const chooseWeekdays = async (weekdays, changes = {}) =>
    changeTrainingSettings(account, { ...(await readPlan(account)).profile, ...changes }, weekdays);

  test('keep the routines as they are', async () => {
    await swapPlanExercise(account, { exerciseId: 'knee-push-up', replacementId: 'push-up' });
    const { routines } = (await readPlan(account)).plan;
    await chooseWeekdays([1, 3, 5]);
    expect((await readPlan(account)).plan.routines).toEqual(routines);
  });

  test.each([{ goal: 'strength' }, { experience: 'advanced', daysPerWeek: 4 }])(
    'stay after a change to %j',
    async (changes) => {
      await chooseWeekdays([1, 2, 6]);
      await chooseWeekdays(undefined, changes);
      const { days } = (await readPlan(account)).plan.schedule;
      expect(days.map(({ weekday }) => weekday)).toEqual(expect.arrayContaining([1, 2, 6]));
    },
  );
});
