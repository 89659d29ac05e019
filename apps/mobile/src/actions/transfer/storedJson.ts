import { heroLookSchema } from '@tokkun/art';
import {
  EQUIPMENT,
  exerciseSchema,
  LOGGING_KINDS,
  STATS,
  worldSchema,
  worldStorySchema,
} from '@tokkun/contract';
import {
  LIMITS,
  PLAN_PARTS,
  SET_FIELDS,
  type Advice,
  type Evidence,
  type Target,
} from '@tokkun/rules';
import type { Fingerprint } from '@tokkun/transfer';
import { z, type ZodType } from 'zod';

import type { CorrectionRow } from '../../db/tables';
import { customExerciseSchema } from '../library';

const count = z.int().nonnegative();
const equipmentSchema = z.array(z.enum(EQUIPMENT));

const targetSchema: ZodType<Target> = z.object({
  part: z.enum(PLAN_PARTS),
  sets: count,
  targetReps: count.nullable(),
  maxReps: count.nullable(),
  targetSeconds: count.nullable(),
  targetMeters: z.number().positive().nullish(),
});

const setValuesSchema = z.object({
  reps: count.nullable(),
  weightKg: z.number().nullable(),
  seconds: count.nullable(),
  distanceMeters: z.number().nullable(),
});

const evidenceSchema: ZodType<Evidence> = setValuesSchema
  .omit({ distanceMeters: true })
  .extend({ setCount: count });

/** What each kind of advice holds besides its kind and evidence. */
const ADVICE_FIELDS: Record<Advice['kind'], z.ZodRawShape> = {
  'first-weight': {},
  'first-bar': {},
  'first-band': {},
  'first-help': {},
  'add-reps': {},
  'new-range': {},
  'add-weight': {},
  'stronger-band': {},
  'lighter-band': {},
  'swap-exercise': {},
  'confirm-top': {},
  'reach-top': { reps: count },
  'one-more-rep': { reps: count },
  'reach-time': { seconds: count },
  heavier: { byKg: z.number() },
  'less-help': { byKg: z.number() },
  longer: { bySeconds: z.number() },
  eased: { after: z.enum(['misses', 'break']) },
  'harder-version': { exerciseId: z.string() },
  'easier-version': { exerciseId: z.string() },
};

const fingerprintSchema: ZodType<Fingerprint> = z.object({
  start: z.string(),
  counts: z.tuple([count, count, count]),
  summedKg: z.number(),
  exerciseIds: z.array(z.string()),
  details: z
    .object({ weightsKg: z.array(z.number()), meters: z.number(), checksum: count })
    .nullable(),
});

const revisionSchema: ZodType<CorrectionRow['previous']> = z.object({
  head: z.object({
    startedAt: z.int(),
    endedAt: z.int().nullable(),
    day: z.iso.date(),
    startTime: z.string(),
    note: z.string(),
  }),
  exercises: z.array(
    z.object({
      exerciseId: z.string(),
      stat: z.enum(STATS),
      logging: z.enum(LOGGING_KINDS),
      note: z.string(),
      superset: z.int().nullable(),
      sets: z.array(setValuesSchema.partial()),
    }),
  ),
  versions: z.array(fingerprintSchema),
});

/** What each JSON column of the latest schema must hold. SQLite checks only the outermost type. */
export const JSON_COLUMNS: Record<string, ZodType> = {
  'exercises.data': z.union([exerciseSchema, customExerciseSchema]),
  'themes.data': worldSchema,
  'themes.story': worldStorySchema,
  'character.seen_scene_ids': z.array(z.string()),
  'training.equipment': equipmentSchema,
  'training.limits': z.array(z.enum(LIMITS)),
  'training.earned_exercise_ids': z.array(z.string()),
  'places.equipment': equipmentSchema,
  'schedules.days': z.array(z.object({ weekday: count.max(6), routineId: z.string().nullable() })),
  'schedules.rotation': z.array(z.string()),
  'hero.look': heroLookSchema,
  'hero.gear_ids': z.array(z.string()),
  'imports.created_exercise_ids': z.array(z.string()),
  'imports.matches': z.array(z.tuple([z.string(), z.string()])),
  'sessions.equipment': equipmentSchema,
  'workout_fingerprints.versions': z.array(fingerprintSchema),
  'import_corrections.previous': revisionSchema,
  'session_exercises.target': targetSchema,
  'session_exercises.advice': z.union(
    Object.entries(ADVICE_FIELDS).map(([kind, fields]) =>
      z.object({ kind: z.literal(kind), evidence: evidenceSchema.optional(), ...fields }),
    ),
  ),
  'session_exercises.asked_sets': z.array(setValuesSchema),
  'sets.rejected': z.partialRecord(z.enum(SET_FIELDS), z.string()),
};
