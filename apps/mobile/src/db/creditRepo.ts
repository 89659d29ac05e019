import { damageOf, mondayOf, sessionXp, sundayOf, type LocalDate, type Work } from '@tokkun/rules';

import type { Sql } from './database';
import { statColumns, statsAsJson } from './statColumns';
import { upsertRows } from './upsertRows';

/** What a finished session gave the game. All but its work is frozen at Finish. */
export interface Credit {
  sessionId: number;
  day: LocalDate;
  finishedOn: LocalDate;
  storyNumber: number | null;
  work: Work;
}

export async function findCredit(sql: Sql, sessionId: number): Promise<Credit | null> {
  const row = await sql.get<Omit<Credit, 'work'> & { work: string }>(
    `SELECT session_id AS sessionId, day, finished_on AS finishedOn, story_number AS storyNumber,
       json_object('sets', sets, 'reps', reps, 'seconds', seconds,
         'statPoints', ${statsAsJson('points')}) AS work
     FROM session_credits WHERE session_id = ?`,
    sessionId,
  );
  return row && { ...row, work: JSON.parse(row.work) };
}

export function saveCredit(sql: Sql, credit: Credit): Promise<void> {
  const xp = sessionXp(credit.work).total;
  return upsertRows(sql, 'session_credits', [credit], {
    session_id: ({ sessionId }) => sessionId,
    day: ({ day }) => day,
    finished_on: ({ finishedOn }) => finishedOn,
    fight_week: ({ finishedOn }) => mondayOf(finishedOn),
    story_number: ({ storyNumber }) => storyNumber,
    sets: ({ work }) => work.sets,
    reps: ({ work }) => work.reps,
    seconds: ({ work }) => work.seconds,
    ...statColumns<Credit>('points', ({ work }) => work.statPoints),
    xp: () => xp,
    damage: () => damageOf(xp),
  });
}

export function deleteCredit(sql: Sql, sessionId: number): Promise<void> {
  return sql.run('DELETE FROM session_credits WHERE session_id = ?', sessionId);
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
    mondayOf(credit.finishedOn),
    credit.day,
    mondayOf(credit.day),
    sundayOf(credit.day),
    credit.storyNumber,
  );
}
