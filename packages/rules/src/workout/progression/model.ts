import type { LocalDate } from '../../calendar';
import type { Advice, LoggedSet, Performance, Target, Unit } from '../model';
import type { VersionInput } from './versionAdvice';

export interface ProgressionInput extends VersionInput {
  /** Null for an exercise that is not from the plan. */
  target: Target | null;
  /** Newest first. */
  history: readonly Performance[];
  /** The days of the last few workouts, whatever their exercises. Newest first. */
  recentWorkoutDays: readonly LocalDate[];
  today: LocalDate;
  unit: Unit;
  barKg: number;
}

export type PlannedInput = ProgressionInput & { target: Target };

export interface SuggestedSets {
  sets: LoggedSet[];
  advice: Advice | null;
}
