export const sessionTables = `
  CREATE TABLE imports (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    imported_at INTEGER NOT NULL,
    source TEXT NOT NULL,
    file_name TEXT NOT NULL,
    workouts INTEGER NOT NULL,
    created_exercise_ids TEXT NOT NULL
  ) STRICT;

  CREATE TABLE sessions (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    status TEXT NOT NULL CHECK (status IN ('active', 'finished')),
    kind TEXT NOT NULL CHECK (kind IN ('planned', 'free', 'mission', 'imported')),
    name TEXT NOT NULL,
    note TEXT NOT NULL DEFAULT '',
    started_at INTEGER NOT NULL,
    ended_at INTEGER,
    -- The local date and time of the start, and that date's Monday, frozen so travel moves nothing.
    day TEXT NOT NULL,
    start_time TEXT NOT NULL,
    week TEXT NOT NULL,
    plan_weekday INTEGER,
    mission_id TEXT,
    import_id INTEGER REFERENCES imports (id),
    import_key TEXT
  ) STRICT;
  CREATE UNIQUE INDEX one_active_session ON sessions (status) WHERE status = 'active';
  CREATE INDEX planned_weeks ON sessions (week) WHERE kind = 'planned' AND status = 'finished';
  CREATE INDEX sessions_by_import ON sessions (import_id) WHERE import_id IS NOT NULL;
`;
