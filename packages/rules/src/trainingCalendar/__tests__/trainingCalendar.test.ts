import { buildAgenda, findDayToMakeUp, listMoveTargets, resolveFulfilment } from '..';
import { createCalendar, createSchedule, march } from './builders';

const ROTATION = { schedules: [createSchedule([], ['A', 'B'])] };
const SAME_ROUTINE = { schedules: [createSchedule(['A', 'A', 'A'])] };

/** Does each `[date, routineId, makeUpDate]` in turn. */
function train(workouts, facts = {}) {
  return workouts.reduce((before, [date, routineId, makeUpDate]) => {
    const calendar = { ...before, today: march(date) };
    const session = { routineId, day: march(date), makeUpFor: makeUpDate && march(makeUpDate) };
    const { scheduledDay, overrides } = resolveFulfilment(calendar, session);
    return {
      ...calendar,
      overrides: [...overrides, ...calendar.overrides],
      sessions: [...calendar.sessions, { ...session, scheduledDay }],
    };
  }, createCalendar(facts));
}

function describeAgenda(calendar, lastDate = 9) {
  const routines = ['A', 'B', 'C', 'X'].map((id) => ({ id }));
  const plan = { routines, schedule: calendar.schedules.at(-1) };
  const lastRotationId = calendar.sessions.at(-1)?.routineId ?? null;
  return buildAgenda(calendar, { plan, lastRotationId }, [march(2), march(lastDate)])
    .filter(({ routine }) => routine)
    .map(({ routine, status }) => `${routine.id} ${status}`)
    .join(', ');
}

// prettier-ignore
test.each([
  ['on its day', [[2, 'A']], 'A done, B due, C due, A due'],
  ['early, past another open day', [[2, 'A'], [3, 'C']], 'A done, B due, C done, A due'],
  ['on another workout’s day', [[2, 'C']], 'C done, B due, A due, A due'],
  ['after today’s own', [[2, 'A'], [2, 'B']], 'A done, B done, C due, A due'],
  ['for a second time', [[2, 'A'], [4, 'A']], 'A done, B due, C due, A due'],
  ['though it is unscheduled', [[2, 'X']], 'A due, B due, C due, A due'],
  ['after it was missed', [[3, 'A']], 'A made-up, B due, C due, A due'],
  ['before next Monday', [[7, 'A']], 'A missed, B missed, C missed, A done'],
  ['as a make-up before next Monday', [[7, 'A', 2]], 'A made-up, B missed, C missed, A due'],
])('a routine done %s', (_, workouts, expected) => {
  expect(describeAgenda(train(workouts))).toBe(expected);
});

test('only the very next planned day of next week can be done early', () => {
  const { sessions } = train([
    [4, 'B'],
    [7, 'A'],
    [8, 'B'],
  ]);
  expect(sessions.map(({ scheduledDay }) => scheduledDay)).toEqual([march(4), march(9), null]);
});

test('a routine on several weekdays fulfils the next open one', () => {
  const workouts = [2, 3].map((date) => [date, 'A']);
  expect(describeAgenda(train(workouts, SAME_ROUTINE))).toBe('A done, A done, A due, A due');
});

describe('a rotation', () => {
  test('runs on across weeks', () => {
    expect(describeAgenda(createCalendar(ROTATION))).toBe('A due, B due, A due, B due');
  });

  test('does not advance on a missed day', () => {
    const calendar = { ...train([[2, 'A']], ROTATION), today: march(5) };
    expect(describeAgenda(calendar)).toBe('A done, B missed, B due, A due');
  });

  test('goes on from a routine done out of order', () => {
    expect(describeAgenda(train([[2, 'B']], ROTATION))).toBe('B done, A due, B due, A due');
  });
});

describe('a pause', () => {
  const pause = { firstDay: march(2), lastDay: march(4), isResumed: false };

  test('includes its last day', () => {
    const calendar = createCalendar({ pauses: [pause], today: march(7) });
    expect(describeAgenda(calendar)).toBe('A paused, B paused, C missed, A due');
  });

  test.each([
    [4, 'A paused, B due'],
    [5, 'A paused, B excused'],
  ])('that was resumed on the 4th shows, on the %ith, %s', (date, expected) => {
    const pauses = [{ ...pause, isResumed: true }];
    expect(describeAgenda(createCalendar({ pauses, today: march(date) }), 4)).toBe(expected);
  });
});

test('a workout can move to a later rest day, or to a day that was done early', () => {
  const pauses = [{ firstDay: march(8), lastDay: null, isResumed: false }];
  const calendar = { ...train([[3, 'C']], { pauses }), today: march(4) };
  expect(listMoveTargets(calendar, march(4))).toEqual([5, 6, 7].map(march));
});

test.each([
  ['is the latest missed day', [], march(4)],
  ['is not offered once the plan is followed again', [[6, 'C']], null],
])('the make-up %s', (_, workouts, expected) => {
  expect(findDayToMakeUp({ ...train(workouts), today: march(6) })).toBe(expected);
});
