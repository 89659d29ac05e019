import type { Beat } from '@tokkun/contract';
import type { StoryScene } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readWorldStory } from '../../db/catalogRepo';
import { readStory, type StoryView } from './readStory';

export interface SceneView {
  scene: StoryScene;
  script: Beat[];
  story: StoryView;
}

/** Null while the scene is locked. Unlike `readStory`, this loads the world's scripts. */
export async function readScene(account: Account, sceneId: string): Promise<SceneView | null> {
  const story = await readStory(account);
  const scene = story.scenes.find(({ id }) => id === sceneId);
  if (!scene || scene.status === 'locked') return null;

  const { prologue, chapters, interludes, finale } = await account.db.read((sql) =>
    readWorldStory(sql, story.themeId),
  );
  const scripts = {
    prologue,
    chapter: chapters[scene.index]?.script,
    interlude: interludes?.[scene.index]?.script,
    finale,
  };
  // A retired world may have no prologue or finale.
  const { premise } = account.catalog.getState().theme(story.themeId);
  return { scene, story, script: scripts[scene.kind] ?? [{ text: premise }] };
}
