import { CHAPTER_COUNT } from '@tokkun/contract';
import { chapterKey, type Character } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { readCharacter } from '../../db/characterRepo';
import { readPaidKeys } from '../../db/rewardRepo';

export interface FinaleView extends Pick<Character, 'story' | 'rank' | 'xpTotal'> {
  /** The next in the picker's order, preferring one whose story was never finished. */
  nextWorldId: string | null;
}

/** Null until the last chapter is done. */
export function readFinale(account: Account): Promise<FinaleView | null> {
  return account.db.read(async (sql) => {
    const { story, rank, xpTotal, themeId } = await readCharacter(sql);
    if (story.chaptersDone < CHAPTER_COUNT) return null;

    const worldIds = account.catalog.getState().themes.map(({ id }) => id);
    const laterIds = worldIds.slice(worldIds.indexOf(themeId) + 1);
    const candidateIds = [...laterIds, ...worldIds].filter((id) => id !== themeId);
    const getLastChapterKey = (id: string): string => chapterKey(id, CHAPTER_COUNT);
    const paidKeys = await readPaidKeys(sql, 'story', worldIds.map(getLastChapterKey));
    const unfinishedId = candidateIds.find((id) => !paidKeys.includes(getLastChapterKey(id)));
    return { story, rank, xpTotal, nextWorldId: unfinishedId ?? candidateIds[0] ?? null };
  });
}
