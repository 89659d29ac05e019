import type { Equipment, Exercise, Experience, Goal } from '@tokkun/contract';

import type { Instant, Weekday } from '../calendar';
import type { Limit } from './limits';

export const DAYS_PER_WEEK = [2, 3, 4, 5, 6] as const;
export const MAX_MINUTES_OPTIONS = [15, 20, 30, 45, 60] as const;

export interface Profile {
  goal: Goal;
  experience: Experience;
  equipment: Equipment[];
  /** Not stored: it is the number of days in the plan's schedule. */
  daysPerWeek: number;
  /** The longest that a generated day may take. Null for no limit. */
  maxMinutes: number | null;
  limits: Limit[];
}

/** What decides whether a trainee can do an exercise. */
export type Abilities = Pick<Profile, 'experience' | 'equipment' | 'limits'>;

export const PLAN_PARTS = ['warm-up', 'main', 'accessory', 'core', 'cardio', 'stretch'] as const;
export type PlanPart = (typeof PLAN_PARTS)[number];

export interface PlanItem {
  exerciseId: string;
  part: PlanPart;
  sets: number;
  /** The bottom of the rep range. */
  targetReps: number | null;
  /** The top of the rep range. */
  maxReps: number | null;
  targetSeconds: number | null;
  /** For a run or a ride that goes by distance. It then has neither reps nor seconds. */
  targetMeters: number | null;
  /** In a superset, the rest after a round. */
  restSeconds: number;
  /** Adjacent items with the same number are done in rounds, one set of each. */
  superset: number | null;
  /** The volume step from which it is left out, so that a generated day keeps to `maxMinutes`. */
  droppedAtStep: number | null;
  /** The user chose the set count, so it never grows. */
  hasFixedSets: boolean;
  /** Null where the exercise's own note, from the logger, applies. */
  note: string | null;
}

export const ITEM_DEFAULTS = {
  targetMeters: null,
  superset: null,
  droppedAtStep: null,
  hasFixedSets: false,
  note: null,
} satisfies Partial<PlanItem>;

export interface Routine {
  /** Sessions keep it after the routine is deleted, so another routine must never reuse it. */
  id: string;
  name: string;
  /** Regenerate replaces only generated routines. An edit makes a routine `own`. */
  origin: 'generated' | 'own';
  items: PlanItem[];
}

export interface TrainingDay {
  weekday: Weekday;
  /** Null if the day takes the next routine of the rotation. */
  routineId: string | null;
}

/** The usual week. A routine that it does not name is unscheduled. */
export interface Schedule {
  /** Sorted by weekday. */
  days: TrainingDay[];
  /** Routine ids, in the order in which they are done. */
  rotation: string[];
}

export interface Plan {
  id: string;
  createdAt: Instant;
  routines: Routine[];
  schedule: Schedule;
  /** Harder versions that the trainee has moved up to. A rebuilt plan starts from them. */
  earnedExerciseIds: string[];
}

/** A routine together with one weekday that it is fixed to. */
export interface PlanDay extends Routine {
  weekday: Weekday;
}

export type ExerciseLookup = (id: string) => Exercise;

export interface ExerciseCatalog {
  /** What can be chosen today. */
  readonly exercises: readonly Exercise[];
  /** Finds retired exercises too. */
  exercise: ExerciseLookup;
}
