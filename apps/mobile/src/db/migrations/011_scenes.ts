import range from 'lodash/range';

import type { Sql } from '../database';

const STORY_COLUMNS = `
  ALTER TABLE character ADD COLUMN seen_scene_ids TEXT NOT NULL DEFAULT '[]'
    CHECK (json_type(seen_scene_ids) = 'array');
`;

// The catalog is replaced after migrations run, so these describe the one that will arrive.
const CHAPTER_TARGETS = [1, 3, 6, 10, 15, 21, 27, 33, 38, 46, 58, 67, 76, 88, 100];
const MAX_INTERLUDES_PER_CHAPTER = 5;

/**
 * The scenes of chapters that the user has already trained past are stored as seen, so that they
 * can be played but are not announced as new.
 */
export async function addScenes(sql: Sql): Promise<void> {
  await sql.script(STORY_COLUMNS);
  const story = await sql.get<{ sessions: number; chaptersDone: number }>(
    'SELECT story_sessions AS sessions, chapters_done AS chaptersDone FROM character',
  );
  if (!story) return;

  const seenSceneIds = CHAPTER_TARGETS.flatMap((target, index) => {
    const number = index + 1;
    const interludeIds = range(MAX_INTERLUDES_PER_CHAPTER).map(
      (offset) => `interlude-${number}-${offset + 1}`,
    );
    if (number <= story.chaptersDone) return [`chapter-${number}`, ...interludeIds];
    return story.sessions >= target ? interludeIds : [];
  });
  await sql.run('UPDATE character SET seen_scene_ids = ?', JSON.stringify(seenSceneIds));
}
