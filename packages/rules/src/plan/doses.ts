import type { Experience, Goal } from '@tokkun/contract';
import clamp from 'lodash/clamp';

import { VOLUME } from './volume';

export type RepRange = readonly [least: number, most: number];

/** `heavy` leads the day, `support` is any other multi-joint lift, and `small` is single-joint. */
export type LiftKind = 'heavy' | 'support' | 'small';

/** A light day has no main lifts, and more cardio and stretching. */
export type DayKind = 'lifting' | 'light';

interface GoalDose extends Record<LiftKind, { reps: RepRange; restSeconds: number }> {
  cardioMinutes: Record<DayKind, number>;
}

export const GOAL_DOSES: Record<Goal, GoalDose> = {
  strength: {
    heavy: { reps: [4, 6], restSeconds: 150 },
    support: { reps: [6, 10], restSeconds: 90 },
    small: { reps: [8, 12], restSeconds: 60 },
    cardioMinutes: { lifting: 0, light: 15 },
  },
  muscle: {
    heavy: { reps: [6, 10], restSeconds: 120 },
    support: { reps: [8, 12], restSeconds: 75 },
    small: { reps: [10, 15], restSeconds: 60 },
    cardioMinutes: { lifting: 0, light: 15 },
  },
  'fat-loss': {
    heavy: { reps: [8, 12], restSeconds: 75 },
    support: { reps: [10, 15], restSeconds: 45 },
    small: { reps: [12, 15], restSeconds: 45 },
    cardioMinutes: { lifting: 10, light: 25 },
  },
  general: {
    heavy: { reps: [8, 12], restSeconds: 90 },
    support: { reps: [8, 12], restSeconds: 60 },
    small: { reps: [10, 15], restSeconds: 45 },
    cardioMinutes: { lifting: 6, light: 20 },
  },
};

interface ExperienceDose {
  mainSets: number;
  holdSeconds: number;
}

export const EXPERIENCE_DOSES: Record<Experience, ExperienceDose> = {
  beginner: { mainSets: VOLUME.firstSets, holdSeconds: 20 },
  intermediate: { mainSets: 4, holdSeconds: 30 },
  advanced: { mainSets: 4, holdSeconds: 45 },
};

/** Every lift of a beginner, and the fewest reps for anything that cannot be loaded heavily. */
export const STANDARD_REPS: RepRange = [8, 12];
/** Pull-ups, dips and the like, where the body is a heavy load whatever the goal. */
export const HARD_BODYWEIGHT_REPS: RepRange = [5, 10];
/** The highest range for a barbell hinge, where form fails before the muscles do. */
export const BARBELL_HINGE_REPS: RepRange = [6, 8];

/** Two one-sided lifts still fit five rounds of the shortest circuit. */
export const PER_SIDE_CIRCUIT_REPS: RepRange = [8, 10];

/** This much cardio after lifting takes the place of the day's spare lift. */
export const MINUTES_OF_ONE_LIFT = 10;

/** Lower bounds on the goal's rest. */
export const MIN_REST_SECONDS = { demandingLift: 90, loadedMultiJoint: 60 } as const;
/** Upper bounds, which take precedence. In a per-side lift, one side recovers while the other works. */
export const MAX_REST_SECONDS = {
  ordinaryLift: 120,
  core: 45,
  perSideMultiJoint: 60,
  perSideOther: 30,
} as const;

export const STRETCH_SECONDS = 30;

/** For cardio that is not continuous: intervals are hard; skipping and shadow boxing are easy. */
export const ROUNDS = {
  hard: { seconds: 30, restSeconds: 60, most: 6 },
  easy: { seconds: 180, restSeconds: 30, most: 8 },
} as const;

const MAX_CIRCUIT_MINUTES = 20;
/** After a round. In a pair, each lift also recovers during the other's set. */
export const ROUND_REST_SECONDS = { circuit: 30, maxForPair: 90 } as const;

export const usesCircuits = (maxMinutes: number | null): boolean =>
  maxMinutes !== null && maxMinutes <= MAX_CIRCUIT_MINUTES;

/** One minute for each 15 of the day, up to three. */
export function getWarmUpMinutes(maxMinutes: number | null): number {
  return clamp(Math.floor((maxMinutes ?? Infinity) / 15), 1, 3);
}

/** The most of a time-limited day that cardio takes. */
const MAX_CARDIO_SHARE: Record<DayKind, number> = { lifting: 1 / 6, light: 0.45 };

export function getMaxCardioMinutes(maxMinutes: number | null, dayKind: DayKind): number {
  return Math.floor((maxMinutes ?? Infinity) * MAX_CARDIO_SHARE[dayKind]);
}
