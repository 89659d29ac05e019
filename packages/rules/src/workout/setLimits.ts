import type { LoggingKind } from '@tokkun/contract';

import { formatDistance, formatWeight } from './format';
import type { DraftSet, SetField, SetValues, Unit } from './model';

/** The largest value of each field; the smallest is 0. */
export const SET_LIMITS: Record<SetField, number> = {
  weightKg: 500,
  reps: 200,
  seconds: 7200,
  distanceMeters: 1_000_000,
};
export const SET_FIELDS = Object.keys(SET_LIMITS) as SetField[];
export const TEXT_LIMITS = { name: 120, note: 5000 } as const;

/** A row's fields from left to right. The last must be filled in; the other is optional. */
export const LOGGED_FIELDS: Record<LoggingKind, readonly SetField[]> = {
  'weight-reps': ['weightKg', 'reps'],
  'bodyweight-reps': ['weightKg', 'reps'],
  'assisted-reps': ['weightKg', 'reps'],
  time: ['seconds'],
  'weight-time': ['weightKg', 'seconds'],
  'time-distance': ['distanceMeters', 'seconds'],
};

export const logsTime = (logging: LoggingKind): boolean =>
  LOGGED_FIELDS[logging].includes('seconds');

export const isValidEffort = (effort: number): boolean => effort >= 1 && effort <= 10;

export function isWithinLimit(field: SetField, value: number): boolean {
  const mustBeWhole = field === 'reps' || field === 'seconds';
  return value >= 0 && value <= SET_LIMITS[field] && (!mustBeWhole || Number.isInteger(value));
}

export function limitMessage(field: SetField, unit: Unit): string {
  switch (field) {
    case 'weightKg':
      return `Enter 0 to ${formatWeight(SET_LIMITS.weightKg, unit)}`;
    case 'reps':
      return `Enter 0 to ${SET_LIMITS.reps} whole reps`;
    case 'seconds':
      return `Enter 0 to ${SET_LIMITS.seconds.toLocaleString('en-US')} seconds, as 90 or 1:30`;
    case 'distanceMeters':
      return `Enter 0 to ${formatDistance(SET_LIMITS.distanceMeters, unit)}`;
  }
}

export interface SetFault {
  field: SetField;
  message: string;
}

/** The first reason why a set cannot be ticked, or null when it can. */
export function findSetFault(
  set: SetValues & Partial<Pick<DraftSet, 'rejected'>>,
  logging: LoggingKind,
  unit: Unit,
): SetFault | null {
  const invalid = SET_FIELDS.find(
    (field) => set.rejected?.[field] !== undefined || !isWithinLimit(field, set[field] ?? 0),
  );
  if (invalid) return { field: invalid, message: limitMessage(invalid, unit) };
  const missing: SetFault = logsTime(logging)
    ? { field: 'seconds', message: 'Enter the time first' }
    : { field: 'reps', message: 'Enter the reps first' };
  return set[missing.field] === null ? missing : null;
}

/** `findSetFault` for a past workout, where a run or a carry may have a distance and no time. */
export const findPastSetFault: typeof findSetFault = (set, logging, unit) =>
  findSetFault(set.distanceMeters ? { ...set, seconds: set.seconds ?? 0 } : set, logging, unit);
