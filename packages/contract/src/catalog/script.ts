import { z } from 'zod';

import { slugSchema, textSchema } from './vocabulary';

export const EXPRESSIONS = ['calm', 'happy', 'fierce', 'sad', 'surprised'] as const;
export type Expression = (typeof EXPRESSIONS)[number];

/** The `speaker` that stands for the user's own hero. */
export const HERO_SPEAKER = 'hero';

/** One tap of a scene. With neither `speaker` nor `voice`, it is narration. */
export const beatSchema = z.object({
  /** Holds until a later beat names another. A script's first beat must have one. */
  backdrop: slugSchema.optional(),
  /** A cast member's id, a boss's id, or `HERO_SPEAKER`. */
  speaker: slugSchema.optional(),
  /** A boss has none. */
  expression: z.enum(EXPRESSIONS).optional(),
  /** The name shown for someone with no portrait, or for a `speaker` not yet introduced. */
  voice: textSchema.optional(),
  /** Speech is written without quotation marks. */
  text: textSchema,
});
export type Beat = z.infer<typeof beatSchema>;

export const scriptSchema = z.array(beatSchema).min(1);

/** One paragraph for each beat. `speakerNames` maps each `speaker` to the name that is shown. */
export function formatScript(script: Beat[], speakerNames: ReadonlyMap<string, string>): string {
  return script
    .map(({ speaker, voice, text }) => {
      const name = voice ?? (speaker && speakerNames.get(speaker));
      return name ? `${name}: “${text}”` : text;
    })
    .join('\n\n');
}
