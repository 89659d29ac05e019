import { z } from 'zod';

export const RANKS = ['E', 'D', 'C', 'B', 'A', 'S'] as const;
export type Rank = (typeof RANKS)[number];

/** The order settles ties, so it is part of the rules. */
export const STATS = ['strength', 'agility', 'endurance', 'vitality', 'willpower'] as const;
export type Stat = (typeof STATS)[number];

export const EXPERIENCES = ['beginner', 'intermediate', 'advanced'] as const;
export type Experience = (typeof EXPERIENCES)[number];

export const GOALS = ['strength', 'muscle', 'fat-loss', 'general'] as const;
export type Goal = (typeof GOALS)[number];

export const QUEST_TYPES = ['sessions', 'reps', 'streak', 'minutes'] as const;
export type QuestType = (typeof QUEST_TYPES)[number];

export const slugSchema = z
  .string()
  .max(80)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use lower-case words joined by hyphens');

export const textSchema = z.string().trim().min(1);
