import { z } from 'zod';

import { slugSchema, textSchema } from './vocabulary';

/** A `cool-down` is offered after a workout, as its finisher. */
export const MISSION_KINDS = ['mobility', 'cardio', 'core', 'cool-down'] as const;
export type MissionKind = (typeof MISSION_KINDS)[number];

export const missionSchema = z.object({
  id: slugSchema,
  name: textSchema,
  kind: z.enum(MISSION_KINDS),
  summary: textSchema,
  /** Each side of a one-sided exercise is a set, so its count is even. */
  steps: z
    .array(z.object({ exerciseId: slugSchema, sets: z.int().min(1), seconds: z.int().min(30) }))
    .min(1),
});
export type Mission = z.infer<typeof missionSchema>;
