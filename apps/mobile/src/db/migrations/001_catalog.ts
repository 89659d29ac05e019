export const catalogTables = `
  CREATE TABLE catalog_version (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    app_version TEXT NOT NULL,
    exercises_etag TEXT,
    themes_etag TEXT
  ) STRICT;

  -- Rows that leave the catalog are retired, never deleted, because history points at them.
  CREATE TABLE exercises (
    id TEXT PRIMARY KEY,
    position INTEGER NOT NULL DEFAULT 0,
    custom INTEGER NOT NULL DEFAULT 0,
    retired INTEGER NOT NULL DEFAULT 0,
    data TEXT NOT NULL
  ) STRICT;

  CREATE TABLE themes (
    id TEXT PRIMARY KEY,
    position INTEGER NOT NULL,
    retired INTEGER NOT NULL DEFAULT 0,
    data TEXT NOT NULL
  ) STRICT;
`;
