export const planTables = `
  CREATE TABLE training (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    goal TEXT NOT NULL CHECK (goal IN ('strength', 'muscle', 'fat-loss', 'general')),
    experience TEXT NOT NULL CHECK (experience IN ('beginner', 'intermediate', 'advanced')),
    equipment TEXT NOT NULL CHECK (json_type(equipment) = 'array'),
    days_per_week INTEGER NOT NULL CHECK (days_per_week BETWEEN 2 AND 6),
    plan_id TEXT NOT NULL,
    plan_created_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE plan_days (
    weekday INTEGER PRIMARY KEY CHECK (weekday BETWEEN 0 AND 6),
    name TEXT NOT NULL
  ) STRICT;

  CREATE TABLE plan_items (
    weekday INTEGER NOT NULL REFERENCES plan_days (weekday) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    exercise_id TEXT NOT NULL REFERENCES exercises (id),
    part TEXT NOT NULL
      CHECK (part IN ('warm-up', 'main', 'accessory', 'core', 'cardio', 'stretch')),
    -- At the starting volume. The sets that training adds are worked out on reading.
    sets INTEGER NOT NULL CHECK (sets BETWEEN 1 AND 10),
    target_reps INTEGER CHECK (target_reps BETWEEN 1 AND 200),
    max_reps INTEGER CHECK (max_reps BETWEEN target_reps AND 200),
    target_seconds INTEGER CHECK (target_seconds BETWEEN 1 AND 7200),
    rest_seconds INTEGER NOT NULL CHECK (rest_seconds >= 0),
    CHECK ((target_reps IS NULL) <> (target_seconds IS NULL)),
    PRIMARY KEY (weekday, position)
  ) STRICT;
  CREATE INDEX plan_items_by_exercise ON plan_items (exercise_id);

  CREATE TABLE schedules (
    since TEXT PRIMARY KEY CHECK (since IS date(since)),
    weekdays TEXT NOT NULL CHECK (json_array_length(weekdays) BETWEEN 1 AND 7)
  ) STRICT;
`;
