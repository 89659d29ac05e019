export const sessionTables = `
  CREATE TABLE imports (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    imported_at INTEGER NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('strong', 'hevy', 'fitnotes', 'tokkun')),
    file_name TEXT NOT NULL,
    created_exercise_ids TEXT NOT NULL CHECK (json_type(created_exercise_ids) = 'array'),
    -- The user's own matches, as [name, exercise id] pairs, which later imports start from.
    matches TEXT NOT NULL CHECK (json_type(matches) = 'array')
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
    day TEXT NOT NULL CHECK (day IS date(day)),
    start_time TEXT NOT NULL,
    week TEXT NOT NULL CHECK (week IS date(week)),
    plan_weekday INTEGER CHECK (plan_weekday BETWEEN 0 AND 6),
    mission_id TEXT,
    import_id INTEGER REFERENCES imports (id),
    import_key TEXT,
    rest_ends_at INTEGER,
    rest_seconds INTEGER CHECK (rest_seconds > 0),
    -- Set while the timer counts down a set. That set may be gone, and the timer then ticks nothing.
    timed_set_id INTEGER,
    -- Totals of a finished session, so that a page of history reads no sets.
    set_count INTEGER NOT NULL DEFAULT 0 CHECK (set_count >= 0),
    volume_kg REAL NOT NULL DEFAULT 0 CHECK (volume_kg >= 0),
    CHECK ((rest_ends_at IS NULL) = (rest_seconds IS NULL))
  ) STRICT;
  CREATE UNIQUE INDEX one_active_session ON sessions (status) WHERE status = 'active';
  CREATE INDEX planned_weeks ON sessions (week) WHERE kind = 'planned' AND status = 'finished';
  CREATE INDEX sessions_by_import ON sessions (import_id) WHERE import_id IS NOT NULL;
  CREATE INDEX sessions_by_start ON sessions (started_at) WHERE status = 'finished';
  CREATE INDEX sessions_by_day ON sessions (day, started_at) WHERE status = 'finished';

  CREATE TABLE session_exercises (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    session_id INTEGER NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    exercise_id TEXT NOT NULL REFERENCES exercises (id),
    -- Frozen, so that a catalog update changes nothing that was earned or logged.
    stat TEXT NOT NULL
      CHECK (stat IN ('strength', 'agility', 'endurance', 'vitality', 'willpower')),
    logging TEXT NOT NULL CHECK (logging IN
      ('weight-reps', 'bodyweight-reps', 'assisted-reps', 'time', 'weight-time', 'time-distance')),
    note TEXT NOT NULL DEFAULT '',
    superset INTEGER,
    rest_seconds INTEGER NOT NULL DEFAULT 0 CHECK (rest_seconds >= 0),
    target TEXT CHECK (json_type(target) = 'object'),
    advice TEXT CHECK (json_type(advice) = 'object')
  ) STRICT;
  CREATE INDEX session_exercises_in_order ON session_exercises (session_id, position);
  CREATE INDEX session_exercises_by_exercise ON session_exercises (exercise_id, session_id);

  CREATE TABLE sets (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    session_exercise_id INTEGER NOT NULL REFERENCES session_exercises (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    reps INTEGER CHECK (reps BETWEEN 0 AND 200),
    weight_kg REAL CHECK (weight_kg BETWEEN 0 AND 500),
    seconds INTEGER CHECK (seconds BETWEEN 0 AND 7200),
    distance_meters REAL CHECK (distance_meters BETWEEN 0 AND 1000000),
    warm_up INTEGER NOT NULL DEFAULT 0 CHECK (warm_up IN (0, 1)),
    effort REAL CHECK (effort BETWEEN 1 AND 10),
    -- Null until ticked. A finished session holds ticked sets only.
    ticked_at INTEGER,
    -- Typed text that is no valid value, by field.
    rejected TEXT CHECK (json_type(rejected) = 'object')
  ) STRICT;
  CREATE INDEX sets_in_order ON sets (session_exercise_id, position);

  CREATE TABLE exercise_preferences (
    exercise_id TEXT PRIMARY KEY REFERENCES exercises (id) ON DELETE CASCADE,
    note TEXT NOT NULL DEFAULT '',
    rest_seconds INTEGER CHECK (rest_seconds >= 0)
  ) STRICT;

  -- Derived from the sets: a row for each exercise of each finished session.
  CREATE TABLE exercise_summaries (
    session_id INTEGER NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    exercise_id TEXT NOT NULL REFERENCES exercises (id),
    started_at INTEGER NOT NULL,
    day TEXT NOT NULL CHECK (day IS date(day)),
    in_mission INTEGER NOT NULL CHECK (in_mission IN (0, 1)),
    best_weight_kg REAL CHECK (best_weight_kg > 0),
    best_reps INTEGER CHECK (best_reps > 0),
    best_seconds INTEGER CHECK (best_seconds > 0),
    estimated_max_kg REAL CHECK (estimated_max_kg > 0),
    least_help_kg REAL CHECK (least_help_kg >= 0),
    volume_kg REAL NOT NULL CHECK (volume_kg >= 0),
    working_sets INTEGER NOT NULL CHECK (working_sets >= 0),
    PRIMARY KEY (session_id, exercise_id)
  ) STRICT;
  CREATE INDEX summaries_by_time ON exercise_summaries (exercise_id, started_at, session_id);
  CREATE INDEX summaries_outside_missions
    ON exercise_summaries (exercise_id, started_at, session_id) WHERE in_mission = 0;
  CREATE INDEX summaries_by_weight
    ON exercise_summaries (exercise_id, best_weight_kg, started_at, session_id)
    WHERE best_weight_kg IS NOT NULL;
  CREATE INDEX summaries_by_reps
    ON exercise_summaries (exercise_id, best_reps, started_at, session_id)
    WHERE best_reps IS NOT NULL;
  CREATE INDEX summaries_by_seconds
    ON exercise_summaries (exercise_id, best_seconds, started_at, session_id)
    WHERE best_seconds IS NOT NULL;

  -- Derived from the summaries: the records that stand today.
  CREATE TABLE records (
    exercise_id TEXT NOT NULL REFERENCES exercises (id),
    kind TEXT NOT NULL CHECK (kind IN ('weight', 'reps', 'seconds')),
    value REAL NOT NULL CHECK (value > 0),
    session_id INTEGER NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    started_at INTEGER NOT NULL,
    day TEXT NOT NULL CHECK (day IS date(day)),
    PRIMARY KEY (exercise_id, kind)
  ) STRICT;
  CREATE INDEX records_by_session ON records (session_id);
`;
