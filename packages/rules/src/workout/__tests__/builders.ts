import type { Equipment } from '@tokkun/contract';

import { EMPTY_SET, barWeightKg, type LoggedExercise, type SessionSet, type Unit } from '..';

let lastId = 0;

export function aSet(values: Partial<SessionSet> = {}): SessionSet {
  return { ...EMPTY_SET, id: (lastId += 1), rejected: {}, ...values };
}

export function lifted(weightKg: number | null, reps: number, more: Partial<SessionSet> = {}) {
  return aSet({ weightKg, reps, done: true, ...more });
}

export function anEntry(sets: SessionSet[], more: Partial<LoggedExercise> = {}): LoggedExercise {
  const squat = { exerciseId: 'squat', stat: 'strength', logging: 'weight-reps' } as const;
  return { ...squat, note: '', superset: null, sets, ...more };
}

export function loadingOf(equipment: Equipment, unit: Unit = 'kg') {
  return { equipment: [equipment], unit, barKg: barWeightKg({ unit, barKg: null }) };
}
