import type { LoggingKind } from '@tokkun/contract';
import { findRecordSet, type PersonalRecord, type SetValues } from '@tokkun/rules';
import groupBy from 'lodash/groupBy';

import type { Sql } from './database';
import type { RawRow } from './defineTable';
import { decodeSet } from './setRepo';
import { recordsTable, setsTable } from './tables';

export interface RecordWithSet extends PersonalRecord {
  /** Null only if the stored sets contradict the record. */
  set: SetValues | null;
}

type Row = RawRow & { recordId: number; entryId: number; logging: LoggingKind };
type RowGroup = [Row, ...Row[]];

const groupRows = (rows: Row[], key: 'recordId' | 'entryId'): RowGroup[] =>
  Object.values(groupBy(rows, key)) as RowGroup[];

/** The records of `exerciseId`, or of every exercise, each with the set that holds it. */
export async function readRecordsWithSets(sql: Sql, exerciseId?: string): Promise<RecordWithSet[]> {
  const params = exerciseId === undefined ? [] : [exerciseId];
  const rows = await sql.all<Row>(
    `SELECT records.rowid AS recordId, entry.id AS entryId, logging, ${recordsTable.columns},
       ${setsTable.columns}
     FROM records CROSS JOIN session_exercises entry USING (exercise_id, session_id)
     CROSS JOIN sets ON sets.session_exercise_id = entry.id
     ${params.length > 0 ? 'WHERE records.exercise_id = ?' : ''} ORDER BY sets.position`,
    ...params,
  );
  return groupRows(rows, 'recordId').map((recordRows) => {
    const record = recordsTable.decode(recordRows[0]);
    const entries = groupRows(recordRows, 'entryId').map((entryRows) => ({
      logging: entryRows[0].logging,
      sets: entryRows.map(decodeSet),
    }));
    return { ...record, set: findRecordSet(entries, record) };
  });
}
