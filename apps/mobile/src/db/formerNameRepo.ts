import { nameKeyOf } from '@tokkun/transfer';

import type { Sql } from './database';
import { selectRows, upsertRows } from './rows';
import { formerNamesTable } from './tables';

/** Exercise ids by the key of a former name. */
export async function readFormerNames(sql: Sql): Promise<Map<string, string>> {
  const rows = await selectRows(sql, formerNamesTable);
  return new Map(rows.map(({ nameKey, exerciseId }) => [nameKey, exerciseId]));
}

export function saveFormerName(sql: Sql, name: string, exerciseId: string): Promise<void> {
  return upsertRows(sql, formerNamesTable, [{ nameKey: nameKeyOf(name), exerciseId }]);
}
