import { titleText } from '@tokkun/rules';

import type { Account } from '../../account/account';
import { findEquippedTitle, readTitlesBefore, type EarnedTitle } from '../../db/titleRepo';

/** Its name includes its numeral, and its id is what `equipTitle` takes. */
export interface TitleView extends EarnedTitle {
  worldName: string;
  /** The boss that it was won from, if any. */
  bossId: string | null;
  equipped: boolean;
}

/** A page of the titles earned before `last`, newest first. */
export function readTitles(account: Account, last: TitleView | null): Promise<TitleView[]> {
  return account.db.read(async (sql) => {
    const equipped = await findEquippedTitle(sql);
    const titles = await readTitlesBefore(sql, last?.id ?? null);
    return titles.map((title) => {
      const world = account.catalog.getState().theme(title.themeId);
      const bosses = title.source === 'boss' ? Object.values(world.bossPool).flat() : [];
      return {
        ...title,
        name: titleText(title),
        worldName: world.name,
        bossId: bosses.find((boss) => boss.title === title.name)?.id ?? null,
        equipped: title.id === equipped?.id,
      };
    });
  });
}
