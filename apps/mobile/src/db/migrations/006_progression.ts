export const progressionColumns = `
  ALTER TABLE sets ADD COLUMN tag TEXT CHECK (tag IN ('drop', 'failure'));
  -- The working sets as they were prefilled. Null outside the plan and in earlier sessions.
  ALTER TABLE session_exercises ADD COLUMN asked_sets TEXT CHECK (json_type(asked_sets) = 'array');
  CREATE INDEX sessions_outside_missions ON sessions (started_at, day)
    WHERE status = 'finished' AND kind <> 'mission';
`;
