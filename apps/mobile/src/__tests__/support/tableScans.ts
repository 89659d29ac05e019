import type { NodeAccount } from '../../../../../dev/node/nodeAccount';

/** The steps in these statements' query plans that read all of a table (or alias) in `names`. */
export async function tableScans(account: NodeAccount, statements: string[], names: string[]) {
  const wholeTable = new RegExp(`^SCAN (${names.join('|')})\\b|AUTOMATIC`);
  const scans = [];
  for (const statement of statements) {
    const marks = statement.match(/\?\d*/g) ?? [];
    const params = Array(marks[0] === '?' ? marks.length : new Set(marks).size).fill(1);
    const steps = await account.db.read((sql) =>
      sql.all<{ detail: string }>(`EXPLAIN QUERY PLAN ${statement}`, ...params),
    );
    for (const { detail } of steps) if (wholeTable.test(detail)) scans.push({ detail, statement });
  }
  return scans;
}
