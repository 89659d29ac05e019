import { z } from 'zod';

import { EXPERIENCES, STATS, slugSchema, textSchema } from './vocabulary';

export const CATEGORIES = ['strength', 'cardio', 'stretch'] as const;
export type Category = (typeof CATEGORIES)[number];

export const MUSCLES = [
  'chest',
  'shoulders',
  'rear-delts',
  'biceps',
  'triceps',
  'forearms',
  'lats',
  'upper-back',
  'traps',
  'lower-back',
  'abs',
  'obliques',
  'glutes',
  'quads',
  'hamstrings',
  'adductors',
  'abductors',
  'hip-flexors',
  'calves',
  'shins',
  'neck',
] as const;
export type Muscle = (typeof MUSCLES)[number];

export const EQUIPMENT = [
  'dumbbell',
  'bench',
  'band',
  'pull-up-bar',
  'kettlebell',
  'barbell',
  'rack',
  'ez-bar',
  'cable',
  'machine',
  'dip-bars',
  'box',
  'ab-wheel',
  'medicine-ball',
  'jump-rope',
  'treadmill',
  'bike',
  'rower',
] as const;
export type Equipment = (typeof EQUIPMENT)[number];

export const PATTERN_GROUPS = {
  multiJoint: [
    'squat',
    'lunge',
    'hinge',
    'bridge',
    'horizontal-push',
    'vertical-push',
    'horizontal-pull',
    'vertical-pull',
    'power',
    'carry',
  ],
  singleJoint: [
    'chest-fly',
    'shoulder-raise',
    'rear-fly',
    'pullover',
    'shrug',
    'shoulder-rotation',
    'elbow-flexion',
    'elbow-extension',
    'grip',
    'knee-extension',
    'knee-flexion',
    'hip-extension',
    'hip-abduction',
    'hip-adduction',
    'ankle',
  ],
  core: ['core-brace', 'core-flexion', 'core-rotation', 'core-side', 'back-extension'],
  cardio: ['warm-up', 'steady-cardio', 'interval-cardio'],
  stretch: ['dynamic-stretch', 'static-stretch'],
} as const;
export const PATTERNS = Object.values(PATTERN_GROUPS).flat();
export type Pattern = (typeof PATTERNS)[number];

/** The weight is the load, an optional added load, or the help given, in the first three. */
export const LOGGING_KINDS = [
  'weight-reps',
  'bodyweight-reps',
  'assisted-reps',
  'time',
  'weight-time',
  'time-distance',
] as const;
export type LoggingKind = (typeof LOGGING_KINDS)[number];

/** The planner takes staples first, then variations, and leaves specialities to the library. */
export const PLAN_ROLES = ['staple', 'variation', 'speciality'] as const;

/** `back` is the lower back. */
export const JOINTS = ['knees', 'back', 'shoulders', 'wrists'] as const;
export type Joint = (typeof JOINTS)[number];

export const exerciseSchema = z.object({
  id: slugSchema,
  name: textSchema,
  aliases: z.array(textSchema),
  category: z.enum(CATEGORIES),
  /** The primary muscle comes first. */
  muscles: z.array(z.enum(MUSCLES)).min(1),
  /** Everything needed at once; empty for bodyweight. */
  equipment: z.array(z.enum(EQUIPMENT)),
  stat: z.enum(STATS),
  videoId: slugSchema,
  instructions: textSchema,
  /** The guided player's coaching line. Custom exercises and older stored entries have none. */
  cue: textSchema.optional(),
  pattern: z.enum(PATTERNS),
  difficulty: z.enum(EXPERIENCES),
  logging: z.enum(LOGGING_KINDS),
  role: z.enum(PLAN_ROLES),
  /** Done on one side and then on the other. */
  perSide: z.boolean(),
  /** Has jumps or running. */
  highImpact: z.boolean(),
  /** Done lying, sitting, kneeling or with the hands on the floor. A bench does not count. */
  onFloor: z.boolean(),
  /** The joints that it loads hard, rests weight on, or takes to the end of their range. */
  stresses: z.array(z.enum(JOINTS)),
  easier: slugSchema.nullable(),
  harder: slugSchema.nullable(),
});
export type Exercise = z.infer<typeof exerciseSchema>;

export const exerciseListSchema = z.array(exerciseSchema).min(1);
