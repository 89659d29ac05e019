import { z } from 'zod';

import { CHAPTER_COUNT, chapterSchema, interludeSchema, themeSchema, type Theme } from './theme';

// A phone stores each published theme in two parts, so that only a story screen loads the story.

const chapterOutlineSchema = chapterSchema.omit({ script: true, text: true });
export type ChapterOutline = z.infer<typeof chapterOutlineSchema>;

export const worldSchema = themeSchema.omit({ prologue: true, finale: true }).extend({
  chapters: z.array(chapterOutlineSchema).length(CHAPTER_COUNT),
  interludes: z.array(interludeSchema.omit({ script: true })).optional(),
});
/** A theme without its scripts. */
export type World = z.infer<typeof worldSchema>;

export const worldStorySchema = themeSchema.pick({
  prologue: true,
  chapters: true,
  interludes: true,
  finale: true,
});
export type WorldStory = z.infer<typeof worldStorySchema>;

/** `{ ...world, ...story }` is the theme again. */
export function splitTheme(theme: Theme): { world: World; story: WorldStory } {
  const { prologue, chapters, interludes, finale, ...rest } = theme;
  return {
    world: {
      ...rest,
      chapters: chapters.map(({ script, text, ...outline }) => outline),
      interludes: interludes?.map(({ script, ...outline }) => outline),
    },
    story: { prologue, chapters, interludes, finale },
  };
}
