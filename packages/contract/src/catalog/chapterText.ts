import { formatScript, HERO_SPEAKER } from './script';
import type { Chapter, Theme } from './theme';
import type { World } from './world';

/** A theme as it is written: a chapter has a script, and no text. */
export type ThemeSource = Omit<Theme, 'chapters'> & { chapters: Omit<Chapter, 'text'>[] };

export function getSpeakerNames(
  { cast = [], bossPool }: Pick<World, 'cast' | 'bossPool'>,
  heroName: string,
): Map<string, string> {
  const speakers = [
    ...Object.values(bossPool).flat(),
    ...cast,
    { id: HERO_SPEAKER, name: heroName },
  ];
  return new Map(speakers.map(({ id, name }) => [id, name]));
}

export function addChapterTexts(source: ThemeSource): Theme {
  const speakerNames = getSpeakerNames(source, 'You');
  const chapters = source.chapters.map((chapter) => ({
    ...chapter,
    text: formatScript(chapter.script, speakerNames),
  }));
  return { ...source, chapters };
}
