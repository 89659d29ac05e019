import type { Equipment, Exercise, Experience, Goal } from '@tokkun/contract';

import type { Instant, Weekday } from '../calendar';

export const DAYS_PER_WEEK = [2, 3, 4, 5, 6] as const;

export interface Profile {
  goal: Goal;
  experience: Experience;
  equipment: Equipment[];
  /** Not stored: it is the number of days in the plan's schedule. */
  daysPerWeek: number;
}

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
  restSeconds: number;
}

export interface Routine {
  /** Sessions keep it after the routine is deleted, so another routine must never reuse it. */
  id: string;
  name: string;
  /** Regenerate replaces only generated routines, and only their sets grow. */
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
}

/** A routine together with one weekday that it is fixed to. */
export interface PlanDay extends Routine {
  weekday: Weekday;
}

export type ExerciseLookup = (id: string) => Exercise;
