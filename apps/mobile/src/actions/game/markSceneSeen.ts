import { listScenes } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readCharacter, saveCharacter } from '../../db/characterRepo';

/** Does nothing unless the scene is unlocked and new. */
export function markSceneSeen(account: Account, sceneId: string): Promise<void> {
  return account.db.write(async (sql) => {
    const character = await readCharacter(sql);
    const { story, themeId } = character;
    const scenes = listScenes(account.catalog.getState().theme(themeId), story);
    if (!scenes.some(({ id, status }) => id === sceneId && status === 'new')) return;
    const seenSceneIds = [...story.seenSceneIds, sceneId];
    await saveCharacter(sql, { ...character, story: { ...story, seenSceneIds } });
  });
}
