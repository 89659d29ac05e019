import type { Equipment } from '@tokkun/contract';
import type { Place } from '@tokkun/rules';

import type { Sql } from './database';
import { deleteRowsById, selectRow, selectRows, upsertRows } from './rows';
import { placesTable, sessionsTable } from './tables';

export const selectPlaces = (sql: Sql): Promise<Place[]> =>
  selectRows(sql, placesTable, 'ORDER BY id');

/** Inserts a place that has no `id`. */
export const upsertPlace = (sql: Sql, place: Omit<Place, 'id'> & Partial<Place>): Promise<void> =>
  upsertRows(sql, placesTable, [place]);

export const deletePlace = (sql: Sql, id: number): Promise<void> =>
  deleteRowsById(sql, placesTable, [id]);

/** Null unless a session is running at another place than the usual one. */
export async function readActiveEquipment(sql: Sql): Promise<Equipment[] | null> {
  const session = await selectRow(sql, sessionsTable, "WHERE status = 'active'");
  return session?.equipment ?? null;
}
