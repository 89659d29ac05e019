import type { NodeAccount } from '../../../../../dev/node/nodeAccount';

const GROWING =
  /^SCAN (sessions|session_exercises|entry|own|partner|sets|other|exercise_summaries|summary|session_credits|credit)\b|AUTOMATIC/;

/** The steps of these statements that would take longer as history grows. */
export async function scansIn(account: NodeAccount, statements: string[]) {
  const scans = [];
  for (const statement of statements) {
    const marks = statement.match(/\?\d*/g) ?? [];
    const params = Array(marks[0] === '?' ? marks.length : new Set(marks).size).fill(null);
    const steps = await account.db.read((sql) =>
      sql.all<{ detail: string }>(`EXPLAIN QUERY PLAN ${statement}`, ...params),
    );
    scans.push(
      ...steps
        .filter(({ detail }) => GROWING.test(detail))
        .map(({ detail }) => ({ detail, statement })),
    );
  }
  return scans;
}
