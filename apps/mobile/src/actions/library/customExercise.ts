import {
  exerciseSchema,
  MUSCLES,
  type Exercise,
  type LoggingKind,
  type Muscle,
} from '@tokkun/contract';
import { LOGGED_FIELDS } from '@tokkun/rules';
import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import { z } from 'zod';

export const MAX_EXERCISE_NAME = 100;
const MAX_INSTRUCTIONS = 2_000;
const CORE_MUSCLES: readonly (Muscle | undefined)[] = ['abs', 'obliques', 'lower-back'];

/** The stored shape. An imported exercise may come with no muscles. */
export const customExerciseSchema = exerciseSchema.extend({
  id: z.string().regex(/^custom:\d+$/),
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name')
    .max(MAX_EXERCISE_NAME, `Use ${MAX_EXERCISE_NAME} characters at most`),
  muscles: z.array(z.enum(MUSCLES)),
  videoId: z.literal(''),
  instructions: z.string().trim().max(MAX_INSTRUCTIONS, 'Use 2,000 characters at most'),
});

/** What the user, or an imported file, says about an exercise. */
export const exerciseDraftSchema = customExerciseSchema.pick({
  name: true,
  category: true,
  logging: true,
  muscles: true,
  equipment: true,
  instructions: true,
});
export type ExerciseDraft = z.infer<typeof exerciseDraftSchema>;

/** No catalog slug holds a colon, so an update can never take a custom exercise's place. */
export const customExerciseId = (number: number): string => `custom:${number}`;

/** Whether a set's values mean the same under both kinds of logging. */
export function isCompatibleLogging(first: LoggingKind, second: LoggingKind): boolean {
  return (
    isEqual(LOGGED_FIELDS[first], LOGGED_FIELDS[second]) &&
    (first === 'assisted-reps') === (second === 'assisted-reps')
  );
}

export function buildCustomExercise(id: string, draft: ExerciseDraft): Exercise {
  return customExerciseSchema.parse({
    ...draft,
    ...classify(draft),
    id,
    muscles: uniq(draft.muscles),
    aliases: [],
    videoId: '',
    difficulty: 'beginner',
    // The user can swap it into the plan, but the planner never chooses it for them.
    role: 'speciality',
    perSide: false,
    // Only the user knows what it stresses, so no limit excludes it.
    highImpact: false,
    onFloor: false,
    stresses: [],
    easier: null,
    harder: null,
  } satisfies Exercise);
}

function classify({
  category,
  logging,
  muscles,
}: ExerciseDraft): Pick<Exercise, 'stat' | 'pattern'> {
  if (category === 'cardio') return { stat: 'endurance', pattern: 'steady-cardio' };
  if (category === 'stretch') return { stat: 'vitality', pattern: 'static-stretch' };
  return CORE_MUSCLES.includes(muscles[0]) || logging === 'time' || logging === 'weight-time'
    ? { stat: 'willpower', pattern: 'core-brace' }
    : { stat: 'strength', pattern: 'horizontal-push' };
}
