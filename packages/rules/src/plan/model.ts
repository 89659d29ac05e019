import type { Equipment, Exercise, Experience, Goal } from '@tokkun/contract';

import type { Instant, LocalDate, Weekday } from '../calendar';

export const DAYS_PER_WEEK = [2, 3, 4, 5, 6] as const;

export interface Profile {
  goal: Goal;
  experience: Experience;
  equipment: Equipment[];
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

export interface PlanDay {
  weekday: Weekday;
  name: string;
  items: PlanItem[];
}

export interface Plan {
  id: string;
  createdAt: Instant;
  days: PlanDay[];
}

/** The training weekdays in force from a date until the next schedule. */
export interface Schedule {
  since: LocalDate;
  weekdays: Weekday[];
}

export type ExerciseLookup = (id: string) => Exercise;
