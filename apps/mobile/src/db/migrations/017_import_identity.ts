// `imports` is rebuilt because its CHECK lists the sources.
export const importIdentityTables = `
  CREATE TABLE new_imports (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    imported_at INTEGER NOT NULL,
    source TEXT NOT NULL CHECK (source IN
      ('strong', 'hevy', 'fitnotes', 'fitbod', 'jefit', 'tokkun', 'spreadsheet')),
    file_name TEXT NOT NULL,
    created_exercise_ids TEXT NOT NULL CHECK (json_type(created_exercise_ids) = 'array'),
    -- The user's own matches, as [name, exercise id] pairs, which later imports start from.
    matches TEXT NOT NULL CHECK (json_type(matches) = 'array')
  ) STRICT;
  INSERT INTO new_imports SELECT * FROM imports;
  DROP TABLE imports;
  ALTER TABLE new_imports RENAME TO imports;

  -- What a workout was when it was imported, and before each edit.
  CREATE TABLE workout_fingerprints (
    -- Null once the user has deleted the workout.
    session_id INTEGER UNIQUE REFERENCES sessions (id) ON DELETE CASCADE,
    -- Set only for a deleted workout, so that undoing its import forgets the deletion.
    import_id INTEGER REFERENCES imports (id) ON DELETE CASCADE,
    versions TEXT NOT NULL CHECK (json_type(versions) = 'array')
  ) STRICT;
  CREATE INDEX workout_fingerprints_by_import ON workout_fingerprints (import_id)
    WHERE import_id IS NOT NULL;
  INSERT INTO workout_fingerprints (session_id, versions)
    SELECT id, json_array(json_object(
      'start', import_key ->> 0,
      'counts', json_array(import_key ->> 1, import_key ->> 2, import_key ->> 3),
      'summedKg', import_key ->> 4,
      'exerciseIds', json((SELECT json_group_array(value) FROM json_each(import_key) WHERE key > 4)),
      'details', NULL))
    FROM sessions WHERE import_key IS NOT NULL;
  ALTER TABLE sessions DROP COLUMN import_key;

  -- A workout as it was before an import corrected it, for that import's undo.
  CREATE TABLE import_corrections (
    session_id INTEGER NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    import_id INTEGER NOT NULL REFERENCES imports (id) ON DELETE CASCADE,
    previous TEXT NOT NULL CHECK (json_type(previous) = 'object'),
    PRIMARY KEY (session_id, import_id)
  ) STRICT;
  CREATE INDEX import_corrections_by_import ON import_corrections (import_id);
`;
