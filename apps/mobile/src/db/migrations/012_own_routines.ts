// The table is rebuilt because its CHECK allowed only reps or seconds as a target.
export const ownRoutineColumns = `
  CREATE TABLE new_routine_items (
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
    superset INTEGER,
    dropped_at_step INTEGER CHECK (dropped_at_step > 0),
    target_meters REAL CHECK (target_meters > 0 AND target_meters <= 1000000),
    has_fixed_sets INTEGER NOT NULL CHECK (has_fixed_sets IN (0, 1)),
    note TEXT,
    CHECK ((target_reps NOT NULL) + (target_seconds NOT NULL) + (target_meters NOT NULL) = 1),
    PRIMARY KEY (routine_id, position)
  ) STRICT;
  INSERT INTO new_routine_items SELECT *, NULL, 0, NULL FROM routine_items;
  DROP TABLE routine_items;
  ALTER TABLE new_routine_items RENAME TO routine_items;
  CREATE INDEX routine_items_by_exercise ON routine_items (exercise_id);

  ALTER TABLE sessions ADD COLUMN is_adapted INTEGER NOT NULL DEFAULT 0
    CHECK (is_adapted IN (0, 1));
`;
