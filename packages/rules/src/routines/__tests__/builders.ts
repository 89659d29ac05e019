import { EMPTY_SET, ITEM_DEFAULTS, addDays, type PlanItem } from '../..';
import { exerciseOf } from '../../plan/__tests__/plans';

export const SQUAT = 'barbell-back-squat';
export const BENCH = 'barbell-bench-press';
export const ROW = 'barbell-row';

export function buildItem(exerciseId: string, changes: Partial<PlanItem> = {}): PlanItem {
  const dose = { sets: 3, targetReps: 8, maxReps: 12, targetSeconds: null, restSeconds: 90 };
  return { ...ITEM_DEFAULTS, ...dose, exerciseId, part: 'main', ...changes };
}

export const buildSets = (weightKg: number, ...repCounts: number[]) =>
  repCounts.map((reps) => ({ weightKg, reps }));

export function buildEntry(exerciseId: string, sets = buildSets(50, 10, 10, 10), changes = {}) {
  return {
    exerciseId,
    logging: exerciseOf(exerciseId).logging,
    superset: null,
    target: null,
    restSeconds: 0,
    sets: sets.map((values) => ({ ...EMPTY_SET, done: true, ...values })),
    ...changes,
  };
}

/** `dayOffset` counts from Monday 2 March 2026. */
export function buildWorkout(dayOffset: number, name: string, exercises: object[]) {
  const day = addDays('2026-03-02', dayOffset);
  return { kind: 'imported', name, day, startedAt: Date.parse(day), exercises };
}
