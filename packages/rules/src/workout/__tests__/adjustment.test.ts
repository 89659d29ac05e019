import { exercises } from '@tokkun/content';
import { EQUIPMENT } from '@tokkun/contract';

import { EMPTY_SET, adjustValue, findAdjustment, stepValue } from '..';

const getLoading = (equipment) => ({ equipment, unit: 'kg' as const, barKg: 20 });

/** The changed value by field, or the id of the other version. */
function applyFeedback(feedback, exerciseId, values, overrides = {}) {
  const exercise = exercises.find(({ id }) => id === exerciseId)!;
  const set = { ...EMPTY_SET, ...values };
  const loading = getLoading(exercise.equipment);
  const adjustment = findAdjustment(feedback, {
    exercise,
    set,
    loading,
    ownedEquipment: exercise.equipment.length > 0 ? EQUIPMENT : [],
    limits: [],
    catalog: exercises,
    inSession: [],
    ...overrides,
  });
  if (adjustment.kind === 'version') return adjustment.advice['exerciseId'];
  return { [adjustment.field]: adjustValue(set[adjustment.field], adjustment, loading) };
}

test.each([
  ['too-hard', 'barbell-back-squat', { weightKg: 100, reps: 8 }, { weightKg: 90 }],
  ['too-easy', 'barbell-back-squat', { weightKg: 60, reps: 8 }, { weightKg: 65 }],
  ['too-hard', 'barbell-back-squat', { weightKg: 22.5, reps: 8 }, { weightKg: 20 }],
  ['too-hard', 'barbell-back-squat', { weightKg: 20, reps: 8 }, 'goblet-squat'],
  ['too-easy', 'dumbbell-curl', { weightKg: 6, reps: 8 }, { weightKg: 7 }],
  ['too-hard', 'assisted-pull-up', { weightKg: 30, reps: 8 }, { weightKg: 32.5 }],
  ['too-easy', 'assisted-pull-up', { weightKg: 30, reps: 8 }, { weightKg: 27.5 }],
  ['too-hard', 'push-up', { weightKg: 2.5, reps: 8 }, { weightKg: null }],
  ['too-hard', 'knee-push-up', { reps: 8 }, 'wall-push-up'],
  ['too-easy', 'knee-push-up', { reps: 8 }, 'push-up'],
  ['too-easy', 'push-up', { reps: 8 }, { reps: 10 }],
  ['too-hard', 'wall-push-up', { reps: 8 }, { reps: 6 }],
  ['too-hard', 'wall-push-up', { reps: 1 }, { reps: 1 }],
  ['too-easy', 'band-curl', { reps: 12 }, { reps: 15 }],
  ['too-hard', 'knee-plank', { seconds: 30 }, { seconds: 20 }],
])('%s on %s at %j gives %j', (feedback, exerciseId, values, expected) => {
  expect(applyFeedback(feedback, exerciseId, values)).toEqual(expected);
});

test('a harder version that breaks a limit is not offered', () => {
  const overrides = { limits: ['floor'] };
  expect(applyFeedback('too-easy', 'wall-push-up', { reps: 8 }, overrides)).toEqual({ reps: 10 });
});

test.each([
  ['reps', null, 1, 10],
  ['reps', 1, -1, 1],
  ['reps', 200, 1, 200],
  ['seconds', 60, -1, 55],
  ['seconds', 60, 1, 75],
  ['seconds', 23, 1, 25],
  ['seconds', 1200, -1, 1140],
  ['weightKg', null, 1, 1],
  ['weightKg', 1, -1, null],
] as const)('a stepper takes %s from %s by %d to %s', (field, value, direction, expected) => {
  expect(stepValue(field, value, direction, getLoading(['dumbbell']))).toBe(expected);
});
