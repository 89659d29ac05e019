import { damageOf, mondayOf, sessionXp, sundayOf, type LocalDate } from '@tokkun/rules';

import type { Sql } from './database';
import { selectRow, updateRows, upsertRows } from './rows';
import { sessionCreditsTable, sessionsTable, type Credit } from './tables';

export type { Credit };

export const getFightWeek = ({ finishedOn }: Credit): LocalDate | null =>
  finishedOn && mondayOf(finishedOn);

export async function findCredit(sql: Sql, sessionId: number): Promise<Credit | null> {
  const row = await selectRow(sql, sessionCreditsTable, 'WHERE session_id = ?', sessionId);
  return row?.credit ?? null;
}

export function saveCredit(sql: Sql, credit: Credit): Promise<void> {
  const xp = sessionXp(credit.work).total;
  const fightWeek = getFightWeek(credit);
  const row = { credit, fightWeek, xp, damage: fightWeek ? damageOf(xp) : 0 };
  return upsertRows(sql, sessionCreditsTable, [row]);
}

export function deleteCredit(sql: Sql, sessionId: number): Promise<void> {
  return sql.run('DELETE FROM session_credits WHERE session_id = ?', sessionId);
}

export async function readWithdrawnCreditDate(
  sql: Sql,
  sessionId: number,
): Promise<LocalDate | null> {
  const row = await selectRow(sql, sessionsTable, 'WHERE id = ?', sessionId);
  return row?.withdrawnCreditOn ?? null;
}

export function saveWithdrawnCreditDate(
  sql: Sql,
  sessionId: number,
  withdrawnCreditOn: LocalDate | null,
): Promise<void> {
  return updateRows(sql, sessionsTable, { withdrawnCreditOn }, 'id = ?', sessionId);
}

/** What all the other sessions give to the things that this one counts for. */
export interface OtherCredits {
  fightDamage: number;
  sessionsThatDay: number;
  storySessionsThatWeek: number;
}

export function readOtherCredits(sql: Sql, credit: Credit): Promise<OtherCredits> {
  const others = 'FROM session_credits WHERE session_id <> ?1';
  return sql.one(
    `SELECT
       (SELECT coalesce(sum(damage), 0) ${others} AND fight_week = ?2) AS fightDamage,
       (SELECT count(*) ${others} AND day = ?3) AS sessionsThatDay,
       (SELECT count(*) ${others} AND day BETWEEN ?4 AND ?5 AND story_number = ?6)
         AS storySessionsThatWeek`,
    credit.sessionId,
    getFightWeek(credit),
    credit.day,
    mondayOf(credit.day),
    sundayOf(credit.day),
    credit.storyNumber,
  );
}
