import type { NodeAccount } from '../../../../../dev/node/nodeAccount';

/** Every row of every table. */
export function dumpTables(account: NodeAccount) {
  return account.db.read(async (sql) => {
    const tables = await sql.all<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
    );
    const dump: Record<string, unknown[]> = {};
    for (const { name } of tables) dump[name] = await sql.all(`SELECT * FROM ${name}`);
    return dump;
  });
}

/**
 * Fails the first statement of `action`, then the second, and so on. Each failure must reach the
 * caller and leave the data as it was. The last run meets no fault and must change something; its
 * statements are returned.
 */
export async function failEachStatement(account: NodeAccount, action: () => Promise<unknown>) {
  const before = await dumpTables(account);
  for (let failAt = 0; ; failAt += 1) {
    let injected = false;
    const [outcome] = await Promise.allSettled([
      account.watch(action, (index) => {
        if (index !== failAt) return;
        injected = true;
        throw new Error('database or disk is full');
      }),
    ]);
    const after = await dumpTables(account);
    if (injected) {
      expect({ failAt, status: outcome.status }).toEqual({ failAt, status: 'rejected' });
      expect(after).toEqual(before);
      continue;
    }
    if (outcome.status === 'rejected') throw outcome.reason;
    expect(after).not.toEqual(before);
    return outcome.value;
  }
}
