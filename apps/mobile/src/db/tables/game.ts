import { STATS } from '@tokkun/contract';
import type { Character, Fight, LocalDate, Quest, Reward, StatPoints, Work } from '@tokkun/rules';

import { defineTable } from '../defineTable';
import {
  booleanColumn,
  column,
  columnGroup,
  jsonColumn,
  nullableGroup,
  type Field,
  type Fields,
} from '../fields';

/** One column for each stat, such as `strength_points`. */
function createStatColumns(suffix: 'points' | 'bonus'): Field<StatPoints> {
  const fields = STATS.map((stat) => [stat, column<number>(`${stat}_${suffix}`)]);
  return columnGroup(Object.fromEntries(fields) as Fields<StatPoints>);
}

interface CharacterRow {
  id: 1;
  character: Character;
  equippedTitleId: number | null;
}

export const characterTable = defineTable<CharacterRow, 'equippedTitleId'>('character', {
  id: column('id'),
  character: columnGroup({
    themeId: column('theme_id'),
    xpTotal: column('xp_total'),
    rank: column('rank'),
    statPoints: createStatColumns('points'),
    statBonuses: createStatColumns('bonus'),
    story: columnGroup({
      number: column('story_number'),
      sessions: column('story_sessions'),
      sets: column('story_sets'),
      reps: column('story_reps'),
      seconds: column('story_seconds'),
      weeks: column('story_weeks'),
      chaptersDone: column('chapters_done'),
      seenSceneIds: jsonColumn('seen_scene_ids'),
    }),
    subscribedOn: column('subscribed_on'),
    rolledOn: column('rolled_on'),
    rolledUtcOffset: column('rolled_utc_offset'),
  }),
  equippedTitleId: column('equipped_title_id'),
});

interface RewardRow {
  id: number;
  day: LocalDate;
  reward: Reward;
}

export const rewardsTable = defineTable<RewardRow, 'id'>('rewards', {
  id: column('id'),
  day: column('day'),
  reward: columnGroup({
    source: column('source'),
    key: column('key'),
    themeId: column('theme_id'),
    xp: column('xp'),
    statBonuses: createStatColumns('bonus'),
    title: nullableGroup({ name: column('title'), number: column('title_number') }),
  }),
});

export const fightsTable = defineTable<Fight>('fights', {
  weekStart: column('week_start'),
  rank: column('rank'),
  turn: column('turn'),
  themeId: column('theme_id'),
  boss: columnGroup({
    id: column('boss_id'),
    name: column('name'),
    lore: column('lore'),
    taunt: column('taunt'),
    title: column('title'),
  }),
  maxHp: column('max_hp'),
  hp: column('hp'),
  isIntroduced: booleanColumn('is_introduced'),
  wonInTime: booleanColumn('won_in_time'),
  claimed: booleanColumn('claimed'),
});

export const questsTable = defineTable<Omit<Quest, 'claimed'>>('quests', {
  periodStart: column('period_start'),
  scope: column('scope'),
  type: column('type'),
  target: column('target'),
  rewardXp: column('reward_xp'),
});

/** What a finished session gave the game. Only its `day` and `work` can be edited. */
export interface Credit {
  sessionId: number;
  day: LocalDate;
  /** The date whose fight and quests it counts for. Null if it was logged after its week. */
  finishedOn: LocalDate | null;
  storyNumber: number | null;
  work: Work;
}

interface SessionCreditRow {
  credit: Credit;
  fightWeek: LocalDate | null;
  xp: number;
  damage: number;
}

export const sessionCreditsTable = defineTable<SessionCreditRow>('session_credits', {
  credit: columnGroup({
    sessionId: column('session_id'),
    day: column('day'),
    finishedOn: column('finished_on'),
    storyNumber: column('story_number'),
    work: columnGroup({
      sets: column('sets'),
      reps: column('reps'),
      seconds: column('seconds'),
      statPoints: createStatColumns('points'),
    }),
  }),
  fightWeek: column('fight_week'),
  xp: column('xp'),
  damage: column('damage'),
});

export const metBossesTable = defineTable<{ bossId: string }>('met_bosses', {
  bossId: column('boss_id'),
});
