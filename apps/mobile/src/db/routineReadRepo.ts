import type { Routine } from '@tokkun/rules';
import groupBy from 'lodash/groupBy';

import type { Sql } from './database';
import { selectRows } from './rows';
import { routineItemsTable, routinesTable } from './tables';

export async function readRoutines(sql: Sql): Promise<Routine[]> {
  const routineRows = await selectRows(sql, routinesTable, 'ORDER BY position');
  const itemRows = await selectRows(sql, routineItemsTable, 'ORDER BY routine_id, position');
  const itemRowsByRoutine = groupBy(itemRows, 'routineId');
  return routineRows.map(({ routine }) => ({
    ...routine,
    items: (itemRowsByRoutine[routine.id] ?? []).map(({ item }) => item),
  }));
}
