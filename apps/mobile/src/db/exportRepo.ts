import type { Session } from '@tokkun/rules';

import type { Sql } from './database';
import { IN_LIST } from './rows';
import { readSessions } from './sessionReadRepo';

const OLDEST_FIRST = 'ORDER BY started_at, id';

export async function readFinishedSessionIds(sql: Sql): Promise<number[]> {
  const rows = await sql.all<{ id: number }>(
    `SELECT id FROM sessions WHERE status = 'finished' ${OLDEST_FIRST}`,
  );
  return rows.map(({ id }) => id);
}

export function readWholeSessions(sql: Sql, ids: readonly number[]): Promise<Session[]> {
  return readSessions(sql, `WHERE id ${IN_LIST} ${OLDEST_FIRST}`, JSON.stringify(ids));
}
