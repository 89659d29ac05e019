import { QUEST_TYPES } from '@tokkun/contract';

import { newQuests, questStanding } from '..';
import { createCalendar } from '../../trainingCalendar/__tests__/builders';

const MONDAY = '2026-03-02';
const calendar = createCalendar();
const workout = { sets: 25, reps: 132, seconds: 600 };
const targets = (quests) => Object.fromEntries(quests.map(({ type, target }) => [type, target]));
const sessionOn = (day, finishedOn = day) => ({ ...workout, seconds: 90, day, finishedOn });
const weekly = (type, target) => ({ scope: 'weekly', periodStart: MONDAY, type, target });

test('a training day asks for a little less than its workout', () => {
  expect(targets(newQuests('daily', MONDAY, [workout]))).toEqual({
    sessions: 1,
    reps: 105,
    minutes: 8,
  });
});

test('a period with no workout left asks for one mission, and so for no reps', () => {
  for (const scope of ['daily', 'weekly']) {
    expect(targets(newQuests(scope, '2026-03-07', []))).toEqual({
      sessions: 1,
      streak: 1,
      minutes: 5,
    });
  }
});

test.each([{ reps: 0 }, { seconds: 0 }])('a workout with %j still gives three quests', (lack) => {
  const quests = newQuests('daily', MONDAY, [{ ...workout, ...lack }]);
  expect(quests.map((quest) => questStanding(quest, [], calendar).status)).toEqual([
    'open',
    'open',
    'open',
  ]);
});

test('any two weeks running show all four types', () => {
  const quests = [MONDAY, '2026-03-09'].flatMap((day) => newQuests('weekly', day, [workout]));
  expect(quests).toHaveLength(6);
  expect(new Set(quests.map(({ type }) => type))).toEqual(new Set(QUEST_TYPES));
});

test('minutes are totalled across sessions before rounding down', () => {
  const sessions = [sessionOn(MONDAY), sessionOn('2026-03-04')];
  expect(questStanding(weekly('minutes', 10), sessions, calendar).progress).toBe(3);
});

test('a session counts for the period in which it was finished', () => {
  const progress = (session) => questStanding(weekly('sessions', 3), [session], calendar).progress;
  expect(progress(sessionOn('2026-03-01', MONDAY))).toBe(1);
  expect(progress(sessionOn('2026-03-08', '2026-03-09'))).toBe(0);
});

test('after a missed day, a streak quest starts again and can still be met', () => {
  const standing = (...dates) =>
    questStanding(
      weekly('streak', 3),
      dates.map((date) => sessionOn(`2026-03-0${date}`)),
      calendar,
    );
  expect(standing(2, 2, 4)).toEqual({ progress: 2, status: 'open' });
  expect(standing(2, 5, 6)).toEqual({ progress: 2, status: 'open' });
  expect(standing(2, 5, 6, 7)).toEqual({ progress: 3, status: 'complete' });
});
