import type { Exercise } from '@tokkun/contract';

import { suggestSets } from '..';
import type { LoggedSet, Performance, ProgressionInput, Target, TargetRange } from '..';
import { addDays } from '../../calendar';
import { aSet, lifted } from './builders';

export const today = '2026-03-20';
export const target: Target = {
  part: 'main',
  sets: 3,
  targetReps: 8,
  maxReps: 12,
  targetSeconds: null,
};
export const hold: Target = {
  part: 'core',
  sets: 3,
  targetReps: null,
  maxReps: null,
  targetSeconds: 30,
};
export const heavy: Target = { ...target, targetReps: 4, maxReps: 6 };

export function anExercise(id: string, more: Partial<Exercise>) {
  const plain = { category: 'strength', logging: 'bodyweight-reps', easier: null, harder: null };
  return { id, equipment: [], ...plain, ...more } as Exercise;
}
export const squat = anExercise('squat', { logging: 'weight-reps', equipment: ['barbell'] });
export const assisted = anExercise('assisted', {
  logging: 'assisted-reps',
  equipment: ['machine'],
});
export const plank = anExercise('plank', { logging: 'time' });
export const pushUp = anExercise('push-up', { harder: 'decline', easier: 'knee' });
const catalog = [
  anExercise('knee', {}),
  anExercise('decline', { equipment: ['bench'], stresses: ['shoulders'], harder: 'archer' }),
  anExercise('archer', { stresses: [] }),
];

export function createLiftPerformance(
  daysAgo: number,
  weightKg: number | null,
  reps: number[],
  range: TargetRange | null = target,
) {
  return aPerformance(
    daysAgo,
    reps.map((count) => lifted(weightKg, count)),
    range,
  );
}

export function aPerformance(
  daysAgo: number,
  sets: LoggedSet[],
  range: TargetRange | null = target,
): Performance {
  return { day: addDays(today, -daysAgo), target: range, askedSets: null, sets };
}

export function createHoldPerformance(
  daysAgo: number,
  durations: number[],
  askedSeconds?: number,
  range = hold,
) {
  const sets = durations.map((seconds) => aSet({ seconds, done: true }));
  const askedSets = askedSeconds ? sets.map(() => aSet({ seconds: askedSeconds })) : null;
  return { ...aPerformance(daysAgo, sets, range), askedSets };
}

export function getSuggestion(
  exercise: Exercise,
  history: Performance[],
  more: Partial<ProgressionInput> = {},
) {
  const setting = {
    target,
    today,
    unit: 'kg',
    barKg: 20,
    ownedEquipment: [],
    limits: [],
    catalog,
  } as const;
  const recentWorkoutDays = history.map(({ day }) => day);
  const { sets, advice } = suggestSets({
    exercise,
    history,
    recentWorkoutDays,
    inSession: [],
    ...setting,
    ...more,
  });
  return { sets, advice, rows: sets.map((set) => `${set.weightKg}×${set.reps ?? set.seconds}`) };
}
