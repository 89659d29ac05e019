import { exercises } from '@tokkun/content';
import sumBy from 'lodash/sumBy';

import {
  atVolume,
  estimateDayMinutes,
  regeneratePlan,
  ITEM_DEFAULTS,
  setsPerLift,
  weeksToNextSet,
  type Plan,
} from '..';
import { FULL_GYM, exerciseOf, itemsOf, liftsOf, planFor, profileOf, weekOf } from './plans';

const liftIds = ({ routines }: Plan) => routines.flatMap(liftsOf).map(({ id }) => id);

test.each([
  ['beginner', 2, '0 Full body A,3 Full body B'],
  ['beginner', 4, '0 Full body A,2 Full body B,4 Full body C,5 Cardio and core'],
  ['intermediate', 4, '0 Upper body A,1 Lower body A,3 Upper body B,4 Lower body B'],
  ['advanced', 6, '0 Push A,1 Pull A,2 Legs A,3 Push B,4 Pull B,5 Legs B'],
] as const)('the split at %s level for %i days', (experience, daysPerWeek, week) => {
  expect(weekOf(planFor({ experience, daysPerWeek })).join()).toBe(week);
});

test.each([1, 7, 2.5])('there is no plan for %d days', (daysPerWeek) => {
  expect(() => planFor({ daysPerWeek })).toThrow(RangeError);
});

test.each([
  ['strength', 4, 6, 150, 0],
  ['muscle', 6, 10, 120, 0],
  ['general', 8, 12, 90, 6],
  ['fat-loss', 8, 12, 90, 10],
] as const)(
  '%s sets the reps, the rest and the cardio',
  (goal, targetReps, maxReps, restSeconds, minutes) => {
    const monday = planFor({ goal, experience: 'intermediate', equipment: FULL_GYM }).days[0]!;
    expect(liftsOf(monday)[0]).toMatchObject({
      id: 'barbell-back-squat',
      targetReps,
      maxReps,
      restSeconds,
    });
    const cardio = itemsOf(monday).filter(({ part }) => part === 'cardio');
    expect(sumBy(cardio, ({ sets, targetSeconds }) => sets * targetSeconds!)).toBe(minutes * 60);
  },
);

test('a strength goal does not ask for four reps of a band or an easy floor exercise', () => {
  const { days } = planFor({ goal: 'strength', experience: 'intermediate', equipment: ['band'] });
  expect(days.flatMap(liftsOf).filter(({ targetReps }) => (targetReps ?? 8) < 8)).toEqual([]);
});

test.each([0, 1e6, 2e6, 3e6])('a gym member does only core work on the floor (seed %i)', (seed) => {
  for (const experience of ['beginner', 'advanced'] as const) {
    const lifts = planFor({ experience, equipment: FULL_GYM, daysPerWeek: 6 }, seed).days.flatMap(
      liftsOf,
    );
    expect(
      lifts.filter(({ equipment, part }) => equipment.length === 0 && part !== 'core'),
    ).toEqual([]);
  }
});

test('whatever the seed, a strength plan in a gym squats, benches and deadlifts with the bar', () => {
  for (let seed = 1e9; seed < 1e9 + 20_000; seed += 1_000) {
    const plan = planFor(
      { goal: 'strength', experience: 'intermediate', equipment: FULL_GYM },
      seed,
    );
    expect(liftIds(plan)).toEqual(
      expect.arrayContaining([
        'barbell-back-squat',
        'barbell-bench-press',
        expect.stringMatching(/^(barbell|romanian)-deadlift$/),
      ]),
    );
  }
});

test('a beginner’s strength plan repeats its main lifts, where a muscle plan varies them', () => {
  const listSquats = (goal: 'strength' | 'muscle') =>
    liftIds(planFor({ goal, equipment: FULL_GYM })).filter(
      (id) => exerciseOf(id).pattern === 'squat',
    );
  expect(listSquats('strength')).toEqual(['goblet-squat', 'goblet-squat']);
  expect(listSquats('muscle')).toEqual(['goblet-squat', 'leg-press']);
});

test('a pull-up precedes the floor exercises', () => {
  const plan = planFor({ experience: 'advanced', equipment: ['pull-up-bar'], daysPerWeek: 4 });
  expect(liftIds(plan)[0]).toBe('pull-up');
});

test.each([
  ['barbell-deadlift', { targetReps: 6, maxReps: 8, restSeconds: 90 }],
  ['chin-up', { targetReps: 5, maxReps: 10, restSeconds: 90 }],
])('fat loss does not turn the %s into high reps with a short rest', (exerciseId, expected) => {
  const { days } = planFor({ goal: 'fat-loss', experience: 'intermediate', equipment: FULL_GYM });
  expect(days.flatMap(liftsOf).find(({ id }) => id === exerciseId)).toMatchObject(expected);
});

test('the warm-up uses a cardio machine only if the day’s cardio does not', () => {
  const getWarmUpId = (goal: 'muscle' | 'fat-loss') =>
    planFor({ goal, equipment: ['bike'] }).days[0]!.items[0]!.exerciseId;
  expect(getWarmUpId('muscle')).toBe('stationary-bike');
  expect(getWarmUpId('fat-loss')).toBe('march-in-place');
});

test.each([
  ['bodyweight-squat', 6],
  ['reverse-lunge', 8],
])('four sets of the %s are estimated at %i minutes', (exerciseId, expected) => {
  const dose = { sets: 4, targetReps: 8, maxReps: 12, targetSeconds: null, restSeconds: 55 };
  const items = [{ exerciseId, part: 'main' as const, ...ITEM_DEFAULTS, ...dose }];
  expect(estimateDayMinutes({ id: 'legs', name: 'Legs', origin: 'own', items }, exerciseOf)).toBe(
    expected,
  );
});

test('a beginner repeats a basic rather than stepping down for variety', () => {
  const pushUps = liftIds(planFor()).filter((id) => /^(knee|wall)-push-up$/.test(id));
  expect(pushUps).toEqual(['knee-push-up', 'knee-push-up']);
});

test.each([
  [0, 3, 4],
  [3, 3, 1],
  [4, 4, 4],
  [8, 5, null],
  [40, 5, null],
])('after %i trained weeks a beginner does %i sets', (trainedWeeks, sets, weeksToGo) => {
  const plan = atVolume(planFor({ goal: 'general' }), trainedWeeks);
  const others = ({ routines }: Plan) =>
    routines.flatMap(itemsOf).filter(({ category }) => category !== 'strength');
  expect(setsPerLift(plan)).toEqual({ least: sets, most: sets });
  expect(others(plan)).toEqual(others(planFor({ goal: 'general' })));
  expect(weeksToNextSet(trainedWeeks)).toBe(weeksToGo);
});

test.each([[[]], [FULL_GYM]])('every regeneration changes some lift, with %j', (equipment) => {
  const profile = profileOf({ equipment, daysPerWeek: 2 });
  let plan = planFor(profile);
  for (let seed = 1_780_000_000_000; seed < 1_780_000_010_000; seed += 1_000) {
    const next = regeneratePlan({ profile, exercises, now: seed, seed }, plan);
    expect(liftIds(next)).not.toEqual(liftIds(plan));
    plan = next;
  }
});
