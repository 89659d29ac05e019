import type { Mission } from '@tokkun/contract';

import type { LocalDate } from '../../calendar';
import type { ExerciseLookup, Profile } from '../../plan/model';
import type { AgendaDay, TrainingCalendar } from '../../trainingCalendar';
import type { SessionKind } from '../../workout/model';
import type { Fight } from '../boss';

/** A finished session that counts for this week's fight. */
export interface FightSession {
  day: LocalDate;
  kind: SessionKind;
  damage: number;
}

export interface WeekPlanInput {
  fight: Pick<Fight, 'hp' | 'maxHp'>;
  sessions: readonly FightSession[];
  calendar: TrainingCalendar;
  /** Must cover today to Sunday. */
  agenda: readonly AgendaDay[];
  profile: Pick<Profile, 'daysPerWeek' | 'maxMinutes'>;
  /** Already adapted to the trainee's limits. */
  missions: readonly Mission[];
  getExercise: ExerciseLookup;
}

export interface ListedSession {
  /** Finishers and missions are the optional extras. */
  kind: 'workout' | 'finisher' | 'mission';
  /** The routine's id for a workout, and the mission's otherwise. */
  id: string;
  name: string;
  date: LocalDate;
  minutes: number;
  /** A workout's is that of its lowest targets. */
  damage: number;
}

export interface WeekPlan {
  /**
   * `workouts` win alone, or need `extras`. A fight that cannot be won within the daily limit is
   * `out-of-reach`, or `paused` if training is paused today.
   */
  outlook: 'won' | 'workouts' | 'extras' | 'out-of-reach' | 'paused';
  /** What is left to do by Sunday, in order. */
  sessions: ListedSession[];
  damageDealt: number;
  /** The boss's maximum HP or, if that is out of reach, the total that `sessions` lead to. */
  damageGoal: number;
}
