export const planTables = `
  CREATE TABLE training (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    profile TEXT NOT NULL,
    plan TEXT NOT NULL
  ) STRICT;

  CREATE TABLE schedules (
    since TEXT PRIMARY KEY,
    weekdays TEXT NOT NULL
  ) STRICT;
`;
