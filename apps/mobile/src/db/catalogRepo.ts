import type { Exercise, Theme } from '@tokkun/contract';

import type { Sql } from './database';
import { selectRow, upsertRows } from './rows';
import { catalogVersionTable, exercisesTable, themesTable, type CatalogVersion } from './tables';

export type CatalogPart = 'exercises' | 'themes';
export type StoredExercise = Exercise & { custom: boolean; retired: boolean };
export type StoredTheme = Theme & { retired: boolean };

export function readCatalogVersion(sql: Sql): Promise<CatalogVersion | null> {
  return selectRow(sql, catalogVersionTable);
}

export function markBundledCatalog(sql: Sql, appVersion: string): Promise<void> {
  return sql.run('REPLACE INTO catalog_version VALUES (1, ?, NULL, NULL)', appVersion);
}

export function saveCatalogEtag(sql: Sql, part: CatalogPart, etag: string | null): Promise<void> {
  return sql.run(`UPDATE catalog_version SET ${part}_etag = ?`, etag);
}

export async function replaceCatalogPart(
  sql: Sql,
  part: CatalogPart,
  items: readonly { id: string }[],
): Promise<void> {
  await sql.run(`UPDATE ${part} SET retired = 1 ${part === 'exercises' ? 'WHERE NOT custom' : ''}`);
  const rows = items.map((item, position) => ({
    id: item.id,
    position,
    retired: false,
    data: JSON.stringify(item),
  }));
  await (part === 'themes'
    ? upsertRows(sql, themesTable, rows)
    : upsertRows(sql, exercisesTable, rows));
}

export async function readExercises(sql: Sql): Promise<StoredExercise[]> {
  const rows = await sql.all<{ data: string; custom: number; retired: number }>(
    'SELECT data, custom, retired FROM exercises ORDER BY custom, position',
  );
  return rows.map((row) => ({
    ...JSON.parse(row.data),
    custom: !!row.custom,
    retired: !!row.retired,
  }));
}

export async function readThemes(sql: Sql): Promise<StoredTheme[]> {
  const rows = await sql.all<{ data: string; retired: number }>(
    'SELECT data, retired FROM themes ORDER BY position',
  );
  return rows.map((row) => ({ ...JSON.parse(row.data), retired: !!row.retired }));
}
