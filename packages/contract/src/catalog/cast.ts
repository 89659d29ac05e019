import { z } from 'zod';

import { EXPRESSIONS } from './script';
import { slugSchema, textSchema } from './vocabulary';

export const castMemberSchema = z.object({
  id: slugSchema,
  name: textSchema,
  role: z.enum(['mentor', 'rival', 'supporting']),
  /** What the portrait shows, for a screen reader. */
  description: textSchema,
});

/** What the mentor or the rival can react to: the first six on Home, and the rest on Results. */
export const SITUATIONS = [
  'trainingDay',
  'restDay',
  'trainedToday',
  'missedDay',
  'longAbsence',
  'paused',
  'firstWorkout',
  'record',
  'comeback',
  'afterMissedDay',
  'fullWeek',
  'workout',
] as const;
export type Situation = (typeof SITUATIONS)[number];

export const reactionSchema = z.object({
  speaker: slugSchema,
  expression: z.enum(EXPRESSIONS),
  text: textSchema,
});
export type Reaction = z.infer<typeof reactionSchema>;
