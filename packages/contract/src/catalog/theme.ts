import { z } from 'zod';

import { castMemberSchema, reactionSchema, SITUATIONS } from './cast';
import { scriptSchema } from './script';
import { QUEST_TYPES, RANKS, STATS, slugSchema, textSchema } from './vocabulary';

export const CLASS_TITLES = [
  'Hunter',
  'Warrior',
  'Hero',
  'Ninja',
  'Pirate',
  'Sorcerer',
  'Soldier',
] as const;
export const CHAPTER_COUNT = 15;
export const INTERLUDE_COUNT = 45;
export const TECHNIQUES_PER_STAT = 3;

/** Each is written as it would stand in the middle of a sentence. `battles` names the third tab. */
export const TERMS = [
  'workout',
  'workouts',
  'quest',
  'quests',
  'boss',
  'bosses',
  'mission',
  'missions',
  'story',
  'chapter',
  'streak',
  'restDay',
  'battles',
] as const;
export type Term = (typeof TERMS)[number];

const lineListSchema = z.array(textSchema).min(3);
const linesSchema = z.object({
  rankUp: lineListSchema,
  victory: lineListSchema,
  escape: lineListSchema,
  reminder: lineListSchema,
});
export type Moment = keyof z.infer<typeof linesSchema>;

/** `sessions` exclude missions; `minutes` are of timed work; `weeks` are those with any session. */
export const OBJECTIVE_TYPES = ['sessions', 'sets', 'reps', 'minutes', 'weeks'] as const;
export type ObjectiveType = (typeof OBJECTIVE_TYPES)[number];

const colorSchema = z.string().regex(/^#[0-9A-F]{6}$/, 'Use #RRGGBB in capitals');
const svgPathSchema = z
  .string()
  .regex(/^[Mm][\d\s.,+\-eMmLlHhVvCcSsQqTtAaZz]+$/, 'Use SVG path data');

export const chapterSchema = z.object({
  title: textSchema,
  script: scriptSchema,
  /** Derived from `script`. Paragraphs are separated by an empty line. */
  text: textSchema,
  objective: z.object({
    type: z.enum(OBJECTIVE_TYPES),
    /** Counted from the start of the story. */
    target: z.int().positive(),
    /** What the work means in the story; the app shows the figure beside it. */
    label: textSchema,
  }),
  reward: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('title'), name: textSchema }),
    z.object({ kind: z.literal('stat'), stat: z.enum(STATS), amount: z.int().min(1).max(3) }),
  ]),
});
export type Chapter = z.infer<typeof chapterSchema>;

export const interludeSchema = z.object({
  title: textSchema,
  /** The number of the chapter whose scene this one follows. */
  afterChapter: z.int().min(1).max(CHAPTER_COUNT),
  script: scriptSchema,
});
export type Interlude = z.infer<typeof interludeSchema>;

const techniqueSchema = z.object({ name: textSchema.max(26), description: textSchema });
export type Technique = z.infer<typeof techniqueSchema>;

export const bossTemplateSchema = z.object({
  id: slugSchema,
  name: textSchema,
  lore: textSchema,
  taunt: textSchema,
  /** Said below half of its HP. */
  rage: textSchema,
  lastWords: textSchema,
  title: textSchema,
});
export type BossTemplate = z.infer<typeof bossTemplateSchema>;

export const themeSchema = z.object({
  id: slugSchema,
  name: textSchema,
  classTitle: z.enum(CLASS_TITLES),
  premise: textSchema,
  rankNames: z.record(z.enum(RANKS), textSchema),
  terms: z.record(z.enum(TERMS), textSchema),
  lines: linesSchema,
  quests: z.record(
    z.enum(QUEST_TYPES),
    z.array(z.object({ name: textSchema, line: textSchema })).min(3),
  ),
  palette: z.object({
    accent: colorSchema,
    glow: colorSchema,
    /** Top and middle of the gradient that fades into the page. */
    backdrop: z.tuple([colorSchema, colorSchema]),
  }),
  emblem: slugSchema,
  scenery: z.object({
    /** Filled silhouettes standing on the bottom edge of a 400 × 100 box. */
    farHorizon: svgPathSchema,
    nearHorizon: svgPathSchema,
    /** Stroked around the drawing, in a 200 × 200 box. */
    seal: svgPathSchema,
    /** Filled and scattered through the air, in a 10 × 10 box. */
    particle: svgPathSchema,
  }),
  backdrops: z.array(z.object({ id: slugSchema, description: textSchema })).min(4),
  /** The attack that the hero starts with. */
  basicTechnique: techniqueSchema,
  /** In the order in which each stat unlocks them. */
  techniques: z.record(z.enum(STATS), z.array(techniqueSchema).length(TECHNIQUES_PER_STAT)),
  cast: z.array(castMemberSchema).min(4),
  reactions: z.record(z.enum(SITUATIONS), z.array(reactionSchema).min(2)),
  prologue: scriptSchema,
  chapters: z.array(chapterSchema).length(CHAPTER_COUNT),
  interludes: z.array(interludeSchema).length(INTERLUDE_COUNT),
  finale: scriptSchema,
  bossPool: z.record(z.enum(RANKS), z.array(bossTemplateSchema).min(2)),
  /** The emblem and the bosses by name, each in a 512 × 512 box. */
  drawings: z.record(slugSchema, svgPathSchema),
});
export type Theme = z.infer<typeof themeSchema>;

export const themeListSchema = z.array(themeSchema).min(1);
