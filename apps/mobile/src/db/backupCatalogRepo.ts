import type { Sql } from './database';

/** An SQL condition for each table name. */
export type RowFilters = Record<string, string>;

/** The rows that belong to the phone and not to the user. A restore keeps them. */
export const CATALOG_ROW_FILTERS: RowFilters = {
  catalog_version: 'true',
  exercises: 'NOT custom',
  themes: 'true',
};

/** Of the catalog, a backup holds only the rows that are in use and that another phone may lack. */
export async function readBackupRowFilters(sql: Sql): Promise<RowFilters> {
  const references = await sql.all<{ tableName: string; columnName: string }>(
    `SELECT tables.name AS tableName, keys."from" AS columnName
     FROM sqlite_schema tables, pragma_foreign_key_list(tables.name) keys
     WHERE tables.type = 'table' AND keys."table" = 'exercises'`,
  );
  const usedIds = [
    ...references.map(({ tableName, columnName }) => `SELECT "${columnName}" FROM "${tableName}"`),
    "SELECT advice ->> 'exerciseId' FROM session_exercises WHERE advice IS NOT NULL",
    "SELECT value ->> 'exerciseId' FROM import_corrections, json_each(previous, '$.exercises')",
  ];
  return {
    catalog_version: 'false',
    exercises: `custom OR id IN (${usedIds.join(' UNION ')})`,
    themes: 'retired AND id IN (SELECT theme_id FROM character)',
  };
}

/** SQLite does not notice damage to the last page of a long text, such as a world's story. */
export async function hasMalformedCatalogEntry(sql: Sql): Promise<boolean> {
  const row = await sql.get(
    `SELECT 1 FROM themes WHERE NOT (json_valid(data) AND json_valid(story))
     UNION ALL SELECT 1 FROM exercises WHERE NOT (custom OR json_valid(data))`,
  );
  return row !== null;
}

/**
 * Prepares restored data for the phone's catalog. An entry which that lacks stays retired: history
 * shows it, and nothing offers it.
 */
export function resetRestoredCatalog(sql: Sql): Promise<void> {
  return sql.script(`
    DELETE FROM catalog_version;
    UPDATE exercises SET retired = 1 WHERE NOT custom;
    UPDATE themes SET retired = 1`);
}

/** Clears each link to an easier or harder exercise that is not stored. */
export async function clearDanglingExerciseLinks(sql: Sql): Promise<void> {
  for (const path of ['$.easier', '$.harder']) {
    await sql.run(
      `UPDATE exercises SET data = json_set(data, ?1, NULL)
       WHERE data ->> ?1 NOT IN (SELECT id FROM exercises)`,
      path,
    );
  }
}

export async function readCustomExerciseIds(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ id: string }>('SELECT id FROM exercises WHERE custom');
  return rows.map(({ id }) => id);
}

/** Returns a table with a wrong exercise id where no foreign key can check it, or null. */
export async function findInvalidExerciseId(sql: Sql): Promise<string | null> {
  const row = await sql.get<{ tableName: string }>(
    `SELECT 'exercises' AS tableName FROM exercises
     WHERE id <> data ->> 'id' OR iif(custom, id <> 'custom:' || position, instr(id, ':'))
     UNION ALL
     SELECT 'session_exercises' FROM session_exercises
     WHERE advice ->> 'exerciseId' NOT IN (SELECT id FROM exercises)
     LIMIT 1`,
  );
  return row?.tableName ?? null;
}
