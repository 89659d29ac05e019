import { CHAPTER_COUNT, type ObjectiveType, type World } from '@tokkun/contract';
import findLast from 'lodash/findLast';
import findLastIndex from 'lodash/findLastIndex';

import { memoizeWeakly } from '../memoizeWeakly';
import { numberChapters, storyCount, type NumberedChapter, type Story } from './story';

export const PROLOGUE_ID = 'prologue';
export const FINALE_ID = 'finale';
export const getChapterSceneId = (chapterNumber: number): string => `chapter-${chapterNumber}`;

interface SceneOutline {
  /** Stored in `Story.seenSceneIds`. */
  id: string;
  kind: 'prologue' | 'chapter' | 'interlude' | 'finale';
  /** In the theme's list of that kind. */
  index: number;
  title: string;
  /** The chapter during which it plays: 0 for the prologue, and one past the last for the finale. */
  chapterNumber: number;
  /** The count that unlocks it. Null if it is unlocked from the start. */
  requirement: { type: ObjectiveType; target: number } | null;
}

export interface StoryScene extends SceneOutline {
  status: 'locked' | 'new' | 'seen';
}

/** A chapter's interludes divide the work that it adds to the story into equal parts. */
function listInterludes(world: World, { number, objective }: NumberedChapter): SceneOutline[] {
  const { type, target } = objective;
  const earlierChapters = world.chapters.slice(0, number - 1);
  const start =
    findLast(earlierChapters, (chapter) => chapter.objective.type === type)?.objective.target ?? 0;
  const interludes = (world.interludes ?? []).flatMap(({ title, afterChapter }, index) =>
    afterChapter === number ? { title, index } : [],
  );
  return interludes.map((interlude, offset) => ({
    ...interlude,
    id: `interlude-${number}-${offset + 1}`,
    kind: 'interlude',
    chapterNumber: number,
    requirement: {
      type,
      target: start + Math.ceil(((offset + 1) * (target - start)) / (interludes.length + 1)),
    },
  }));
}

const listOutlines = memoizeWeakly((world: World): SceneOutline[] => {
  const getPosition = (
    chapterNumber: number,
  ): Pick<SceneOutline, 'chapterNumber' | 'requirement'> => ({
    chapterNumber,
    requirement: world.chapters[chapterNumber - 2]?.objective ?? null,
  });
  return [
    { id: PROLOGUE_ID, kind: 'prologue', index: 0, title: world.name, ...getPosition(0) },
    ...numberChapters(world.chapters).flatMap((chapter, index): SceneOutline[] => [
      {
        id: getChapterSceneId(chapter.number),
        kind: 'chapter',
        index,
        title: chapter.title,
        ...getPosition(chapter.number),
      },
      ...listInterludes(world, chapter),
    ]),
    {
      id: FINALE_ID,
      kind: 'finale',
      index: 0,
      title: world.name,
      ...getPosition(CHAPTER_COUNT + 1),
    },
  ];
});

/** An interlude that has been seen stays unlocked when a session is deleted. */
function isUnlocked({ id, kind, chapterNumber, requirement }: SceneOutline, story: Story): boolean {
  if (chapterNumber !== story.chaptersDone + 1) return chapterNumber <= story.chaptersDone;
  if (kind !== 'interlude' || !requirement) return true;
  return (
    storyCount(story, requirement.type) >= requirement.target || story.seenSceneIds.includes(id)
  );
}

/** No locked scene comes before an unlocked one. */
function countUnlockedScenes(world: World, story: Story): number {
  return findLastIndex(listOutlines(world), (outline) => isUnlocked(outline, story)) + 1;
}

/** The prologue is a trailer, so it never waits to be seen. */
function isSeen({ id, kind }: SceneOutline, story: Story): boolean {
  return kind === 'prologue' || story.seenSceneIds.includes(id);
}

/** Every scene in story order. */
export function listScenes(world: World, story: Story): StoryScene[] {
  const unlockedCount = countUnlockedScenes(world, story);
  return listOutlines(world).map((outline, index) => {
    if (index >= unlockedCount) return { ...outline, status: 'locked' };
    return { ...outline, status: isSeen(outline, story) ? 'seen' : 'new' };
  });
}

/** The earliest unlocked scene that has not been seen. */
export function findNewScene(world: World, story: Story): StoryScene | null {
  const unlockedOutlines = listOutlines(world).slice(0, countUnlockedScenes(world, story));
  const newOutline = unlockedOutlines.find((outline) => !isSeen(outline, story));
  return newOutline ? { ...newOutline, status: 'new' } : null;
}

/** The first scene that is locked in `before` and unlocked in `after`. */
export function findUnlockedSceneId(world: World, before: Story, after: Story): string | null {
  const [outline] = listOutlines(world).slice(
    countUnlockedScenes(world, before),
    countUnlockedScenes(world, after),
  );
  return outline?.id ?? null;
}
