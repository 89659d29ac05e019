import { z } from 'zod';

import {
  bossTemplateSchema,
  CHAPTER_COUNT,
  chapterSchema,
  interludeSchema,
  themeSchema,
  type Theme,
} from './theme';
import { RANKS } from './vocabulary';

// A phone stores each published theme in two parts, so that only a story screen loads the story.
// A retired theme stays as it was stored, so the fields that version 1.0 lacked are optional here.

const chapterOutlineSchema = chapterSchema.omit({ script: true, text: true });
export type ChapterOutline = z.infer<typeof chapterOutlineSchema>;

export const worldSchema = themeSchema
  .omit({ prologue: true, finale: true })
  .partial({ backdrops: true, basicTechnique: true, techniques: true, cast: true, reactions: true })
  .extend({
    bossPool: z.record(
      z.enum(RANKS),
      z.array(bossTemplateSchema.partial({ rage: true, lastWords: true })).min(2),
    ),
    chapters: z.array(chapterOutlineSchema).length(CHAPTER_COUNT),
    interludes: z.array(interludeSchema.omit({ script: true })).optional(),
  });
/** A theme without its scripts. */
export type World = z.infer<typeof worldSchema>;

export const worldStorySchema = themeSchema
  .pick({
    prologue: true,
    chapters: true,
    interludes: true,
    finale: true,
  })
  .partial({ prologue: true, interludes: true, finale: true });
export type WorldStory = z.infer<typeof worldStorySchema>;

/** `{ ...world, ...story }` is the theme again. */
export function splitTheme(theme: Theme): { world: World; story: WorldStory } {
  const { prologue, chapters, interludes, finale, ...rest } = theme;
  return {
    world: {
      ...rest,
      chapters: chapters.map(({ script, text, ...outline }) => outline),
      interludes: interludes.map(({ script, ...outline }) => outline),
    },
    story: { prologue, chapters, interludes, finale },
  };
}
