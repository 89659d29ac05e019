import type { Experience, Goal } from '@tokkun/contract';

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

export const WARM_UP_MINUTES = 3;
export const STRETCH_SECONDS = 30;

/** For cardio that is not continuous: intervals are hard; skipping and shadow boxing are easy. */
export const ROUNDS = {
  hard: { seconds: 30, restSeconds: 60, most: 6 },
  easy: { seconds: 180, restSeconds: 30, most: 8 },
} as const;
