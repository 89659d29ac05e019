import BetterSqlite from 'better-sqlite3';

const PLAN_DAYS = `SELECT day.value ->> 'weekday' AS weekday, routines.id AS routine_id, name
  FROM json_each((SELECT days FROM schedules ORDER BY since DESC LIMIT 1)) day
  JOIN routines ON routines.id = day.value ->> 'routineId'`;

/**
 * By database version, the query that gives a released table's rows from the current schema. A
 * table needs one only once a migration renames, moves or recodes its data.
 */
const ROW_QUERIES: Record<number, Record<string, string>> = {
  4: {
    training: `SELECT *, (SELECT count(*) FROM (${PLAN_DAYS})) AS days_per_week FROM training`,
    records: "SELECT * FROM records WHERE kind IN ('weight', 'reps', 'seconds')",
    sessions: `SELECT *, (
      SELECT json_group_array(value) FROM (
        SELECT versions ->> '$[0].start' AS value
        UNION ALL SELECT value FROM json_each(versions, '$[0].counts')
        UNION ALL SELECT versions ->> '$[0].summedKg'
        UNION ALL SELECT value FROM json_each(versions, '$[0].exerciseIds'))
      HAVING versions NOT NULL) AS import_key
      FROM sessions LEFT JOIN workout_fingerprints ON session_id = sessions.id`,
    plan_days: PLAN_DAYS,
    plan_items: `SELECT * FROM routine_items JOIN (${PLAN_DAYS}) USING (routine_id)`,
    schedules: `SELECT since,
      (SELECT json_group_array(value ->> 'weekday') FROM json_each(days)) AS weekdays FROM schedules`,
  },
};

/** `sessions.routine_id` and `fights.boss_id` replace them. */
const DROPPED_COLUMNS = ['sessions.plan_weekday', 'fights.drawing'];

const CATALOG_TABLES = ['catalog_version', 'exercises', 'themes'];
const CUSTOM_EXERCISES = "SELECT id, retired, data ->> 'name' AS name FROM exercises WHERE custom";

const toSortedJson = (rows) => rows.map((row) => JSON.stringify(row)).sort();

/** Expects `account` to hold every value of every user table in the database file `image`. */
export async function expectReleasedRows(account, image: Buffer) {
  const released = new BetterSqlite(image);
  const rowQueries = ROW_QUERIES[released.pragma('user_version', { simple: true })];

  async function expectSameRows(releasedQuery, currentQuery) {
    const actual = await account.db.read((sql) => sql.all(currentQuery));
    expect({ [releasedQuery]: toSortedJson(actual) }).toEqual({
      [releasedQuery]: toSortedJson(released.prepare(releasedQuery).all()),
    });
  }

  for (const { name } of released.pragma('table_list')) {
    if (name.startsWith('sqlite_') || CATALOG_TABLES.includes(name)) continue;
    const columns = released
      .pragma(`table_info(${name})`)
      .filter((column) => !DROPPED_COLUMNS.includes(`${name}.${column.name}`))
      .map((column) => `[${column.name}]`);
    await expectSameRows(
      `SELECT ${columns} FROM ${name}`,
      `SELECT ${columns} FROM (${rowQueries?.[name] ?? name})`,
    );
  }
  await expectSameRows(CUSTOM_EXERCISES, CUSTOM_EXERCISES);
}
