import type { BossTemplate } from '@tokkun/contract';
import type { Fight, LocalDate } from '@tokkun/rules';

import type { SqlValue } from '../services/sqlite';
import type { Sql } from './database';
import { upsertRows } from './upsertRows';

const PAGE_SIZE = 20;

type FightRow = Omit<Fight, 'boss' | 'claimed'> & BossTemplate & { claimed: number };

/** Newest first. */
async function selectFights(
  sql: Sql,
  condition: string,
  value: SqlValue,
  limit: number,
): Promise<Fight[]> {
  const rows = await sql.all<FightRow>(
    `SELECT week_start AS weekStart, rank, turn, theme_id AS themeId, max_hp AS maxHp, hp, claimed,
       boss_id AS id, name, lore, taunt, title, drawing
     FROM fights WHERE ${condition} ORDER BY week_start DESC LIMIT ?`,
    value,
    limit,
  );
  return rows.map(({ id, name, lore, taunt, title, drawing, claimed, ...fight }) => ({
    ...fight,
    boss: { id, name, lore, taunt, title, drawing },
    claimed: !!claimed,
  }));
}

export async function findFight(sql: Sql, weekStart: LocalDate): Promise<Fight | null> {
  const [fight] = await selectFights(sql, 'week_start = ?', weekStart, 1);
  return fight ?? null;
}

/** Ignores fights dated after today. */
export async function findLatestFight(sql: Sql, today: LocalDate): Promise<Fight | null> {
  const [fight] = await selectFights(sql, 'week_start <= ?', today, 1);
  return fight ?? null;
}

export function readFightsBefore(sql: Sql, week: LocalDate): Promise<Fight[]> {
  return selectFights(sql, 'week_start < ?', week, PAGE_SIZE);
}

export function readUnclaimedBefore(sql: Sql, week: LocalDate): Promise<Fight[]> {
  return selectFights(sql, 'hp = 0 AND claimed = 0 AND week_start < ?', week, PAGE_SIZE);
}

export function saveFight(sql: Sql, fight: Fight): Promise<void> {
  return upsertRows(sql, 'fights', [fight], {
    week_start: ({ weekStart }) => weekStart,
    rank: ({ rank }) => rank,
    turn: ({ turn }) => turn,
    theme_id: ({ themeId }) => themeId,
    boss_id: ({ boss }) => boss.id,
    name: ({ boss }) => boss.name,
    lore: ({ boss }) => boss.lore,
    taunt: ({ boss }) => boss.taunt,
    title: ({ boss }) => boss.title,
    drawing: ({ boss }) => boss.drawing,
    max_hp: ({ maxHp }) => maxHp,
    hp: ({ hp }) => hp,
    claimed: ({ claimed }) => claimed,
  });
}
