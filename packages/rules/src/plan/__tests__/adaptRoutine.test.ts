import fc from 'fast-check';
import difference from 'lodash/difference';
import uniqBy from 'lodash/uniqBy';

import {
  LIMITS,
  MAX_MINUTES_OPTIONS,
  SESSION_MINUTES_OPTIONS,
  adaptRoutine,
  atVolume,
  estimateSeconds,
  isLift,
} from '..';
import {
  EVERY_KIND_OF_TRAINEE,
  FULL_GYM,
  breaksLimits,
  catalog,
  exerciseOf,
  planFor,
  profileOf,
} from './plans';

function adaptFirstRoutine(profileChange, changes, trainedWeeks = 0) {
  const [routine] = atVolume(planFor(profileChange), trainedWeeks).routines;
  return adaptRoutine(routine!, changes, profileOf(profileChange), catalog);
}

test('without equipment, each lift becomes the same movement with as many sets', () => {
  const { items } = adaptFirstRoutine({ equipment: FULL_GYM }, { equipment: [] }, 4);
  expect(items.filter(isLift).map(({ exerciseId, sets }) => `${sets} ${exerciseId}`)).toEqual([
    '4 bodyweight-squat',
    '4 knee-push-up',
    '4 prone-w-raise',
    '4 bodyweight-good-morning',
    '4 prone-y-raise',
    '4 plank',
  ]);
});

test('a long rest is shortened before its lift is left out', () => {
  const [routine] = planFor().routines;
  const items = [{ ...routine.items.find(isLift), restSeconds: 600 }];
  const adapted = adaptRoutine({ ...routine, items }, { minutes: 10 }, profileOf(), catalog);
  expect(adapted.items).toMatchObject([{ sets: 3, restSeconds: 150 }]);
});

test('a place with dumbbells loads a bodyweight plan', () => {
  const { items } = adaptFirstRoutine({}, { equipment: ['dumbbell'] });
  expect(items.find(isLift)?.exerciseId).toBe('goblet-squat');
});

test('a place with more equipment leaves an own routine alone', () => {
  const routine = { ...planFor().routines[0]!, origin: 'own' as const };
  expect(adaptRoutine(routine, { equipment: FULL_GYM }, profileOf(), catalog)).toEqual(routine);
});

test('a routine that already fits is unchanged', () => {
  const profile = { maxMinutes: 15 };
  expect(adaptFirstRoutine(profile, { minutes: 20, equipment: [] })).toEqual(
    planFor(profile).routines[0],
  );
});

test('ten minutes make a beginner’s day two rounds of a circuit', () => {
  const lifts = adaptFirstRoutine({}, { minutes: 10 }).items.filter(isLift);
  expect(lifts).toMatchObject(Array(4).fill({ sets: 2, superset: 1, restSeconds: 30 }));
});

test('ten minutes never put a heavy squat into a circuit', () => {
  const { items } = adaptFirstRoutine(
    { goal: 'strength', experience: 'advanced', equipment: FULL_GYM },
    { minutes: 10 },
  );
  expect(
    items.find(({ exerciseId }) => exerciseId === 'barbell-back-squat')?.restSeconds,
  ).toBeGreaterThanOrEqual(90);
});

test('any routine fits any minutes and equipment, within the trainee’s limits', () => {
  const anyEquipment = fc.oneof(fc.subarray(FULL_GYM, { maxLength: 2 }), fc.subarray(FULL_GYM));
  const anyRestrictions = fc.record({
    equipment: anyEquipment,
    limits: fc.subarray([...LIMITS]),
    maxMinutes: fc.constantFrom(null, ...MAX_MINUTES_OPTIONS),
  });
  const anyChanges = fc.record({
    equipment: anyEquipment,
    minutes: fc.constantFrom(...SESSION_MINUTES_OPTIONS),
  });
  const property = fc.property(
    fc.constantFrom(...EVERY_KIND_OF_TRAINEE),
    anyRestrictions,
    anyChanges,
    fc.nat(8),
    (trainee, restrictions, changes, trainedWeeks) => {
      const profile = { ...trainee, ...restrictions };
      for (const routine of atVolume(planFor(profile), trainedWeeks).routines) {
        const { items } = adaptRoutine(routine, changes, profile, catalog);
        const exercises = items.map(({ exerciseId }) => exerciseOf(exerciseId));
        expect(estimateSeconds(items, exerciseOf)).toBeLessThanOrEqual(changes.minutes * 60);
        expect(items.some((item) => isLift(item) || item.part === 'cardio')).toBe(true);
        expect(uniqBy(items, 'exerciseId')).toHaveLength(items.length);
        expect(
          difference(
            exercises.flatMap(({ equipment }) => equipment),
            changes.equipment,
          ),
        ).toEqual([]);
        expect(exercises.filter((exercise) => breaksLimits(exercise, profile.limits))).toEqual([]);
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 60, endOnFailure: true });
});
