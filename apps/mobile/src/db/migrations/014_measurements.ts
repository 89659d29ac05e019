const KIND_COLUMN = `kind TEXT NOT NULL
  CHECK (kind IN ('weight', 'body-fat', 'waist', 'hips', 'chest', 'arm', 'thigh'))`;

export const measurementTables = `
  -- Values are kilograms, percent or centimetres.
  CREATE TABLE measurements (
    ${KIND_COLUMN},
    day TEXT NOT NULL CHECK (day IS date(day)),
    value REAL NOT NULL CHECK (value BETWEEN 1 AND 400),
    import_id INTEGER REFERENCES imports (id) ON DELETE CASCADE,
    PRIMARY KEY (kind, day)
  ) STRICT;
  CREATE INDEX measurements_by_import ON measurements (import_id) WHERE import_id IS NOT NULL;

  CREATE TABLE measurement_goals (
    ${KIND_COLUMN} PRIMARY KEY,
    start_value REAL NOT NULL CHECK (start_value BETWEEN 1 AND 400),
    target_value REAL NOT NULL CHECK (target_value BETWEEN 1 AND 400)
  ) STRICT;
`;
