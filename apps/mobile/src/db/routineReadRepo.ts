import type { Routine } from '@tokkun/rules';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import zipObject from 'lodash/zipObject';

import type { SqlValue } from '../services/sqlite';
import type { Sql } from './database';
import type { Table } from './defineTable';
import { exactReal } from './exactJson';
import { routineItemsTable, routinesTable } from './tables';

interface SerializedRoutines {
  routinesJson: string;
  itemsJson: string;
  /** Seconds by exercise id. */
  savedRestsJson: string;
}

interface StoredRoutines {
  routines: Routine[];
  /** A rest that was saved in the logger replaces the item's own. */
  routinesWithSavedRests: Routine[];
}

const REAL_COLUMNS = ['target_meters'];

/** A subquery for all of `table` as one JSON array of rows. */
function serializeRows<Row>({ name, columnNames }: Table<Row>): string {
  const values = columnNames.map((column) =>
    REAL_COLUMNS.includes(column) ? exactReal(column) : column,
  );
  return `(SELECT json_group_array(json_array(${values.join(', ')})) FROM ${name})`;
}

function parseRows<Row extends { position: number }>(
  { name, columnNames, decode }: Table<Row>,
  json: string,
): Row[] {
  const aliases = columnNames.map((column) => `${name}.${column}`);
  const rows: SqlValue[][] = JSON.parse(json);
  return sortBy(
    rows.map((values) => decode(zipObject(aliases, values))),
    'position',
  );
}

function parseRoutines({ routinesJson, itemsJson }: SerializedRoutines): Routine[] {
  const itemsByRoutine = groupBy(parseRows(routineItemsTable, itemsJson), 'routineId');
  return parseRows(routinesTable, routinesJson).map(({ routine }) => ({
    ...routine,
    items: (itemsByRoutine[routine.id] ?? []).map(({ item }) => item),
  }));
}

function applySavedRests(routines: Routine[], savedRests: Record<string, number>): Routine[] {
  return routines.map((routine) => ({
    ...routine,
    items: routine.items.map((item) => ({
      ...item,
      restSeconds: savedRests[item.exerciseId] ?? item.restSeconds,
    })),
  }));
}

const SELECT_ROUTINES = `SELECT ${serializeRows(routinesTable)} AS routinesJson,
  ${serializeRows(routineItemsTable)} AS itemsJson,
  (SELECT json_group_object(exercise_id, rest_seconds) FROM exercise_preferences
   WHERE rest_seconds IS NOT NULL) AS savedRestsJson`;

const lastReads = new WeakMap<Sql, { serialized: SerializedRoutines; result: StoredRoutines }>();

/** Most screens and actions need these, so they are decoded again only when their text changes. */
export async function readRoutines(sql: Sql): Promise<StoredRoutines> {
  const serialized = await sql.one<SerializedRoutines>(SELECT_ROUTINES);
  const lastRead = lastReads.get(sql);
  if (lastRead && isEqual(lastRead.serialized, serialized)) return lastRead.result;
  const routines = parseRoutines(serialized);
  const routinesWithSavedRests = applySavedRests(routines, JSON.parse(serialized.savedRestsJson));
  const result = { routines, routinesWithSavedRests };
  lastReads.set(sql, { serialized, result });
  return result;
}
