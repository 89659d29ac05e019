import type { Rank } from '@tokkun/contract';

export const SESSION_XP = {
  base: 50,
  perSet: 2,
  repsPerPoint: 10,
  secondsPerPoint: 60,
  cap: 400,
} as const;

export const RANK_XP: Record<Rank, number> = {
  E: 0,
  D: 1_000,
  C: 3_500,
  B: 8_000,
  A: 16_000,
  S: 30_000,
};

export const STAT_GROWTH = { start: 1, pointsPerLevel: 10 } as const;

export const BOSS = {
  /** 100 times the rank's multiplier, kept whole because 3 × 100 × 1.2 is not, in floating point. */
  hpPerTrainingDay: { E: 100, D: 120, C: 140, B: 160, A: 180, S: 200 },
  xpPerDamage: 2,
  rewardXp: 300,
  statsRaised: 2,
  statBonus: 1,
} as const;

/** The most sessions that the week plan lists for one day, including those already done. */
export const DAILY_SESSION_LIMIT = {
  standard: 2,
  frequent: 3,
  frequentFromDaysPerWeek: 5,
} as const;

export const QUESTS = {
  perPeriod: 3,
  /** Of the planned reps and minutes, so that a swap or a set cut short costs no quest. */
  shareOfPlan: 0.8,
  repStep: 5,
  /** What a period with no planned workout asks for. Any light mission is longer. */
  restMinutes: 5,
  /** A plan allows all four types, and these take turns to sit a period out. */
  leftOut: { daily: ['streak'], weekly: ['minutes', 'sessions', 'reps'] },
  /** What each quest pays. A weekly one pays for the workouts that the plan has left. */
  xp: { trainingDay: 10, restDay: 16, weeklyPerWorkout: 8, weeklyAtLeast: 20 },
  /**
   * In the week after a victory, each weekly quest pays at least the boss's HP divided by this.
   * It keeps quests at 20% of all XP or more for a trainee who adds missions to win every fight.
   */
  defeatedHpPerXp: 7.5,
} as const;

export const COME_BACK_AFTER_DAYS = 7;
export const SHORT_WORKOUT_AFTER_DAYS = 10;
