import { exercises } from '@tokkun/content';

import {
  atVolume,
  assignWeekdays,
  changeWeekdays,
  clashesOfMove,
  findClashes,
  getWeekdays,
  moveDay,
  replaceGeneratedRoutines,
  suggestWeekdays,
  swapCandidates,
  swapInDay,
} from '..';
import { exerciseOf, planFor, profileOf, weekOf } from './plans';

const plan = planFor();
const monday = plan.days[0]!;

test('a squat can become a lunge, but no stretch, loaded lift or other muscle’s exercise', () => {
  const offered = swapCandidates(monday, exerciseOf('bodyweight-squat'), exercises, profileOf());
  const ids = offered.map(({ id }) => id);
  expect(ids[0]).toBe('sumo-squat');
  expect(ids).toContain('reverse-lunge');
  expect(ids).not.toContain('bodyweight-squat');
  expect(offered.at(-1)?.difficulty).toBe('advanced');
  for (const { category, equipment, muscles } of offered) {
    expect([category, equipment, muscles[0]]).toEqual(['strength', [], 'quads']);
  }
});

test('a replacement is counted in its own way, and a one-sided hold stays even', () => {
  const itemFor = (id: string) => {
    const day = swapInDay(monday, exerciseOf('plank'), exerciseOf(id), profileOf());
    return atVolume({ ...plan, routines: [day] }, 4).routines[0]!.items.find(
      (item) => item.exerciseId === id,
    );
  };
  expect(itemFor('crunch')).toMatchObject({ sets: 4, targetReps: 8, targetSeconds: null });
  expect(itemFor('side-plank')).toMatchObject({ sets: 6, targetReps: null, targetSeconds: 20 });
});

test('a move to a taken weekday trades places', () => {
  expect(weekOf(moveDay(plan, 0, 4))).toEqual(['0 Full body C', '2 Full body B', '4 Full body A']);
});

test('Sunday clashes with the Monday after it, and Saturday with nothing', () => {
  expect(clashesOfMove(plan, 4, 5, exerciseOf)).toEqual([]);
  expect(clashesOfMove(plan, 4, 6, exerciseOf)).toEqual([
    {
      weekdays: [6, 0],
      muscles: expect.arrayContaining(['quads', 'chest']),
      dependsOnRotation: false,
    },
  ]);
});

describe('clashes of a rotation', () => {
  const routines = Object.entries({
    push: 'push-up',
    dips: 'knee-push-up',
    legs: 'bodyweight-squat',
    calves: 'calf-raise',
  }).map(([id, exerciseId]) => ({ ...monday, id, items: [{ ...monday.items[0], exerciseId }] }));

  function findClashesOf(rotation, routineIds) {
    const days = routineIds.map((routineId, weekday) => ({ weekday, routineId }));
    return findClashes({ ...plan, routines, schedule: { days, rotation } }, exerciseOf);
  }

  test.each([
    ['neighbours', ['push', 'dips', 'legs'], [null, null]],
    ['its last routine and its first', ['push', 'legs', 'dips'], [null, null]],
    ['any routine and the fixed day before it', ['legs', 'dips'], ['push', null]],
    ['any routine and the fixed day after it', ['legs', 'dips'], [null, 'push']],
  ])('include %s', (_, rotation, routineIds) => {
    expect(findClashesOf(rotation, routineIds)).toEqual([
      { weekdays: [0, 1], muscles: expect.arrayContaining(['chest']), dependsOnRotation: true },
    ]);
  });

  test('exclude routines that never follow each other', () => {
    expect(findClashesOf(['push', 'legs', 'dips', 'calves'], [null, null])).toEqual([]);
  });
});

test('a new split keeps the trainee’s weekdays, even if they clash', () => {
  const beginner = planFor({ daysPerWeek: 4 });
  const upperLower = planFor({ daysPerWeek: 4, experience: 'intermediate' });
  const replaced = replaceGeneratedRoutines(upperLower, beginner, [0, 1, 3, 4], exerciseOf);
  expect(getWeekdays(replaced.schedule)).toEqual([0, 1, 3, 4]);
});

test('a new split keeps an own routine on its weekday', () => {
  const own = { ...monday, id: 'own-1', name: 'Mine', origin: 'own' as const };
  const days = [{ weekday: 0, routineId: own.id }, ...plan.schedule.days.slice(1)];
  const previous = { ...plan, routines: [own, ...plan.routines], schedule: { days, rotation: [] } };
  const generated = planFor({ daysPerWeek: 2 });
  const replaced = replaceGeneratedRoutines(previous, generated, [0, 3], exerciseOf);
  expect(weekOf(replaced)).toEqual(['0 Mine', '3 Full body B']);
});

test('Monday to Friday puts a beginner’s light days between the lifting days', () => {
  const assigned = assignWeekdays(planFor({ daysPerWeek: 5 }), [0, 1, 2, 3, 4], exerciseOf);
  expect(findClashes(assigned, exerciseOf)).toEqual([]);
});

test('new weekdays move only the workouts that have to move', () => {
  expect(weekOf(changeWeekdays(plan, [2, 4, 6]))).toEqual([
    '2 Full body B',
    '4 Full body C',
    '6 Full body A',
  ]);
});

test.each([
  { chosen: [], daysPerWeek: 3, expected: [0, 2, 4] },
  { chosen: [1, 3, 5], daysPerWeek: 4, expected: [0, 1, 3, 5] },
  { chosen: [0, 2, 4], daysPerWeek: 2, expected: [0, 4] },
])('weekdays $chosen become $expected', ({ chosen, daysPerWeek, expected }) => {
  expect(suggestWeekdays(chosen, profileOf({ daysPerWeek }))).toEqual(expected);
});
