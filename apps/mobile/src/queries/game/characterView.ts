import { STATS, type World } from '@tokkun/contract';
import {
  rankProgress,
  statLevel,
  titleText,
  type Character,
  type RankProgress,
  type StatLevel,
} from '@tokkun/rules';

import type { Sql } from '../../db/database';
import { findEquippedTitle } from '../../db/titleRepo';
import { readHeroView, type HeroView } from './readHero';

export interface CharacterView extends RankProgress {
  hero: HeroView;
  classTitle: string;
  rankName: string;
  /** The equipped one. */
  title: string | null;
  stats: StatLevel[];
}

export async function readCharacterView(
  sql: Sql,
  character: Character,
  theme: World,
): Promise<CharacterView> {
  const title = await findEquippedTitle(sql);
  return {
    ...rankProgress(character),
    hero: await readHeroView(sql, character.rank),
    classTitle: theme.classTitle,
    rankName: theme.rankNames[character.rank],
    title: title && titleText(title),
    stats: STATS.map((stat) => statLevel(character, stat)),
  };
}
