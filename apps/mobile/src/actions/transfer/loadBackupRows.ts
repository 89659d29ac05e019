import type { Pace } from '@tokkun/transfer';
import xor from 'lodash/xor';

import { CATALOG_ROW_FILTERS } from '../../db/backupCatalogRepo';
import {
  deleteAllRows,
  insertColumns,
  readTableShapes,
  type TableShape,
} from '../../db/backupRepo';
import type { Database, Sql } from '../../db/database';
import { findForeignKeyViolation, runMigrations } from '../../db/migrate';
import { migrations } from '../../db/migrations';
import { createCorruptBackupError, createInvalidTableError } from './backupErrors';
import type { Backup, Block } from './backupFile';

const WRONG_TABLES = 'its tables are not those of Tokkun';

async function insertBlock(sql: Sql, table: TableShape, { columns }: Block): Promise<void> {
  const columnNames = table.columns.map(({ name }) => name);
  const rowCounts = new Set(Object.values(columns).map((values) => values.length));
  if (xor(columnNames, Object.keys(columns)).length > 0 || rowCounts.size > 1) {
    throw createInvalidTableError(table.name);
  }
  // The database is in memory, so a failure is a violated constraint and never a full disk.
  await insertColumns(sql, table, columns).catch((cause: unknown) => {
    throw createInvalidTableError(table.name, cause);
  });
}

/** Fills the empty database `scratch` with `backup`, at the schema version that wrote it. */
export async function loadBackupRows(scratch: Database, backup: Backup, pace: Pace): Promise<void> {
  const { blocks, schemaVersion } = backup;
  await runMigrations(scratch, migrations.slice(0, schemaVersion));
  await scratch.read((sql) => sql.script('PRAGMA foreign_keys = OFF'));
  await scratch.write(async (sql) => {
    const tables = await readTableShapes(sql);
    const isMissing = ({ name }: TableShape): boolean =>
      !(name in CATALOG_ROW_FILTERS) && !blocks.some(({ table }) => table === name);
    if (tables.some(isMissing)) throw createCorruptBackupError(WRONG_TABLES);

    // A migration may have inserted default rows, which the backup holds too.
    await deleteAllRows(sql, tables);
    for (const [index, block] of blocks.entries()) {
      const table = tables.find(({ name }) => name === block.table);
      if (!table) throw createCorruptBackupError(WRONG_TABLES);
      await insertBlock(sql, table, block);
      await pace(index / blocks.length);
    }
    if (await findForeignKeyViolation(sql)) {
      throw createCorruptBackupError('it refers to records that it does not hold');
    }
  });
}
