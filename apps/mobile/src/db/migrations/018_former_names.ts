export const formerNameTable = `
  -- A name that a custom exercise had before a rename or a merge, which later imports follow.
  CREATE TABLE former_exercise_names (
    name_key TEXT PRIMARY KEY,
    exercise_id TEXT NOT NULL REFERENCES exercises (id) ON DELETE CASCADE
  ) STRICT;
  CREATE INDEX former_names_by_exercise ON former_exercise_names (exercise_id);
`;
