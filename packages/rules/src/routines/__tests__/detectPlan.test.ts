import range from 'lodash/range';

import { detectPlan } from '..';
import { findRoutine } from '../..';
import { exerciseOf } from '../../plan/__tests__/plans';
import { BENCH, ROW, SQUAT, buildEntry, buildWorkout } from './builders';

const EXERCISE_IDS = {
  A: [BENCH, 'barbell-overhead-press', 'triceps-pushdown'],
  B: [ROW, 'lat-pulldown', 'barbell-curl'],
  C: [SQUAT, 'romanian-deadlift', 'leg-extension'],
};

/** Each week is seven characters from Monday: a key of `EXERCISE_IDS`, or "-" for rest. */
function buildHistory(weeks: string[], getName = (key: string) => key) {
  const workouts = [...weeks.join('')].flatMap((key, dayOffset) =>
    key === '-'
      ? []
      : buildWorkout(
          dayOffset,
          getName(key, dayOffset),
          EXERCISE_IDS[key].map((id) => buildEntry(id)),
        ),
  );
  return workouts.reverse();
}

function summarizePlan(workouts: object[]) {
  const plan = detectPlan(workouts, exerciseOf);
  const getName = (id) => findRoutine(plan, id)?.name ?? '*';
  return {
    names: plan.routines.map(({ name }) => name),
    week: plan.schedule.days.map((day) => day.weekday + getName(day.routineId)).join(' '),
    rotation: plan.schedule.rotation.map(getName),
  };
}

const FIXED_WEEKS = ['A-B-C--', 'A--BC--', 'A-B-C--', 'A-B----'];

test('fixes routines to the weekdays that were mostly kept', () => {
  expect(summarizePlan(buildHistory(FIXED_WEEKS))).toMatchObject({
    week: '0A 2B 4C',
    rotation: [],
  });
});

test('rotates three routines on four days, from the one that is next', () => {
  expect(summarizePlan(buildHistory(['AB-CA--', 'BC-AB--', 'CA-BC--', 'AB-CA--']))).toMatchObject({
    week: '0* 1* 3* 4*',
    rotation: ['B', 'C', 'A'],
  });
});

test.each(['Workout', 'Evening Workout', 'Morning workout ☀️', 'Entrenamiento de tarde'])(
  'names routines by their muscles when every workout is "%s"',
  (name) => {
    expect(summarizePlan(buildHistory(FIXED_WEEKS, () => name)).week).toBe('0Push 2Pull 4Legs');
  },
);

test('ignores a running count in the names', () => {
  const workouts = buildHistory(FIXED_WEEKS, (key, dayOffset) => `Day ${dayOffset + 10}: ${key}`);
  expect(summarizePlan(workouts).names).toEqual(['A', 'B', 'C']);
});

test('leaves out a routine that was given up', () => {
  const weeks = ['C--C---', ...range(4).map(() => 'A--B---')];
  expect(summarizePlan(buildHistory(weeks)).names).toEqual(['A', 'B']);
});

test('does not take its exercises from a workout that was cut short', () => {
  const workouts = [
    buildWorkout(14, 'A', [buildEntry(BENCH)]),
    ...buildHistory(['A--A---', 'A--A---']),
  ];
  const [routine] = detectPlan(workouts, exerciseOf).routines;
  expect(routine.items.map(({ exerciseId }) => exerciseId)).toEqual(EXERCISE_IDS.A);
});

test.each([
  ['A------', 2],
  ['ABCABCA', 6],
])('weeks of "%s" give %i training days', (week, expectedCount) => {
  const { schedule } = detectPlan(buildHistory([week, week, week]), exerciseOf);
  expect(schedule.days).toHaveLength(expectedCount);
});

test.each([[[]], [['A-B-C--']]])('finds nothing in %j, where no workout recurs', (weeks) => {
  expect(detectPlan(buildHistory(weeks), exerciseOf)).toBeNull();
});
