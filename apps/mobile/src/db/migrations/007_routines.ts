import kebabCase from 'lodash/kebabCase';

import type { Sql } from '../database';

const ROUTINE_TABLES = `
  CREATE TABLE routines (
    id TEXT PRIMARY KEY,
    position INTEGER NOT NULL,
    name TEXT NOT NULL,
    origin TEXT NOT NULL CHECK (origin IN ('generated', 'own'))
  ) STRICT;
  INSERT INTO routines SELECT routine_id, weekday, name, 'generated' FROM plan_days;

  CREATE TABLE routine_items (
    routine_id TEXT NOT NULL REFERENCES routines (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    exercise_id TEXT NOT NULL REFERENCES exercises (id),
    part TEXT NOT NULL
      CHECK (part IN ('warm-up', 'main', 'accessory', 'core', 'cardio', 'stretch')),
    -- At the starting volume. The sets that training adds are worked out on reading.
    sets INTEGER NOT NULL CHECK (sets BETWEEN 1 AND 99),
    target_reps INTEGER CHECK (target_reps BETWEEN 1 AND 200),
    max_reps INTEGER CHECK (max_reps BETWEEN target_reps AND 200),
    target_seconds INTEGER CHECK (target_seconds BETWEEN 1 AND 7200),
    rest_seconds INTEGER NOT NULL CHECK (rest_seconds >= 0),
    CHECK ((target_reps IS NULL) <> (target_seconds IS NULL)),
    PRIMARY KEY (routine_id, position)
  ) STRICT;
  CREATE INDEX routine_items_by_exercise ON routine_items (exercise_id);
  INSERT INTO routine_items
    SELECT routine_id, position, exercise_id, part, sets, target_reps, max_reps, target_seconds,
      rest_seconds
    FROM plan_items JOIN plan_days USING (weekday);
`;

const SCHEDULES = `
  CREATE TABLE new_schedules (
    since TEXT PRIMARY KEY CHECK (since IS date(since)),
    days TEXT NOT NULL CHECK (json_array_length(days) BETWEEN 2 AND 6),
    rotation TEXT NOT NULL CHECK (json_type(rotation) = 'array')
  ) STRICT;
  INSERT INTO new_schedules
    SELECT since,
      (SELECT json_group_array(json_object('weekday', value, 'routineId', routine_id) ORDER BY value)
       FROM json_each(weekdays) LEFT JOIN plan_days ON weekday = value),
      '[]'
    FROM schedules;
  DROP TABLE schedules;
  ALTER TABLE new_schedules RENAME TO schedules;
  ALTER TABLE training DROP COLUMN days_per_week;
`;

// A finished session fulfils its own date, as it did before, so no past day changes its verdict.
const SESSIONS = `
  ALTER TABLE sessions ADD COLUMN routine_id TEXT;
  ALTER TABLE sessions ADD COLUMN scheduled_day TEXT CHECK (scheduled_day IS date(scheduled_day));
  UPDATE sessions SET
    scheduled_day = iif(status = 'finished', day, NULL),
    routine_id = coalesce(
      (SELECT routine_id FROM plan_days WHERE plan_days.name = sessions.name),
      (SELECT routine_id FROM plan_days, training
       WHERE weekday = plan_weekday AND started_at >= plan_created_at))
  WHERE kind = 'planned';
  ALTER TABLE sessions DROP COLUMN plan_weekday;
  CREATE INDEX sessions_by_routine ON sessions (routine_id, started_at)
    WHERE routine_id IS NOT NULL AND status = 'finished';
`;

/** Turns each day of the plan into a routine, which schedules and sessions refer to by id. */
export async function addRoutines(sql: Sql): Promise<void> {
  await sql.script('ALTER TABLE plan_days ADD COLUMN routine_id TEXT');
  for (const { name } of await sql.all<{ name: string }>('SELECT name FROM plan_days')) {
    await sql.run('UPDATE plan_days SET routine_id = ? WHERE name = ?', kebabCase(name), name);
  }
  await sql.script(ROUTINE_TABLES + SCHEDULES + SESSIONS);
  await sql.script('DROP TABLE plan_items; DROP TABLE plan_days');
}
