export const gameTables = `
  CREATE TABLE character (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    theme_id TEXT NOT NULL
  ) STRICT;
`;
