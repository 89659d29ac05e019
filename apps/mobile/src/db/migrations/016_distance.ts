const RACE_METERS = { '1k': 1000, mile: 1609.344, '5k': 5000, '10k': 10_000 };

const forEachRace = (createSql: (name: string, meters: number) => string, separator = ''): string =>
  Object.entries(RACE_METERS)
    .map(([name, meters]) => createSql(name, meters))
    .join(separator);

const summaryColumns = `
  ALTER TABLE exercise_summaries ADD COLUMN distance_meters REAL NOT NULL DEFAULT 0
    CHECK (distance_meters >= 0);
  ALTER TABLE exercise_summaries ADD COLUMN best_distance_meters REAL
    CHECK (best_distance_meters > 0);
  -- Metres per second in the longest effort.
  ALTER TABLE exercise_summaries ADD COLUMN speed REAL CHECK (speed > 0);
  CREATE INDEX distances_by_day ON exercise_summaries (day, exercise_id, distance_meters)
    WHERE distance_meters > 0;
  CREATE INDEX distances_by_time ON exercise_summaries (exercise_id, started_at, session_id)
    WHERE best_distance_meters IS NOT NULL;
  CREATE INDEX summaries_by_distance ON exercise_summaries
    (exercise_id, best_distance_meters DESC, speed DESC, started_at, session_id)
    WHERE best_distance_meters IS NOT NULL;
  ${forEachRace(
    (name) => `
      ALTER TABLE exercise_summaries ADD COLUMN seconds_${name} INTEGER CHECK (seconds_${name} > 0);
      CREATE INDEX summaries_by_${name}
        ON exercise_summaries (exercise_id, seconds_${name}, started_at, session_id)
        WHERE seconds_${name} IS NOT NULL;`,
  )}`;

const deriveSummaries = `
  WITH
    parts AS (
      SELECT session_id, exercise_id, entry.id AS entry_id, warm_up, sets.position, seconds,
        distance_meters,
        lag(seconds) OVER (PARTITION BY entry.id, warm_up ORDER BY sets.position) IS NOT 7200
          OR coalesce(seconds, 0) = 0 AS starts_effort
      FROM session_exercises entry JOIN sets ON sets.session_exercise_id = entry.id
      WHERE logging = 'time-distance'),
    numbered AS (
      SELECT *, sum(starts_effort) OVER (PARTITION BY entry_id, warm_up ORDER BY position) AS number
      FROM parts),
    efforts AS (
      SELECT session_id, exercise_id, total(distance_meters) AS meters,
        iif(warm_up, NULL, nullif(round(total(distance_meters) / 10) * 10, 0)) AS working_meters,
        iif(warm_up, NULL, nullif(sum(iif(distance_meters > 0, seconds, 0)), 0)) AS seconds
      FROM numbered GROUP BY entry_id, warm_up, number),
    ranked AS (
      SELECT *, first_value(iif(working_meters, meters / seconds, NULL)) OVER (
        PARTITION BY session_id, exercise_id
        ORDER BY working_meters DESC, meters / seconds DESC) AS longest_speed
      FROM efforts)
  UPDATE exercise_summaries AS summary
  SET distance_meters = derived.meters, best_distance_meters = derived.longest,
    speed = derived.longest_speed,
    ${forEachRace((name) => `seconds_${name} = derived.race_${name}`, ', ')}
  FROM (
    SELECT session_id, exercise_id, sum(meters) AS meters, max(working_meters) AS longest,
      longest_speed,
      ${forEachRace(
        (name, meters) =>
          `min(seconds) FILTER (WHERE abs(meters / ${meters} - 1) <= 0.020000001) AS race_${name}`,
        ', ',
      )}
    FROM ranked GROUP BY session_id, exercise_id) derived
  WHERE summary.session_id = derived.session_id AND summary.exercise_id = derived.exercise_id;`;

const deriveRecords = (kind: string, column: string, order: string): string => `
  INSERT INTO records
  SELECT exercise_id, '${kind}', ${column}, session_id, started_at, day FROM (
    SELECT *, row_number() OVER (
      PARTITION BY exercise_id ORDER BY ${order}, started_at, session_id) AS number
    FROM exercise_summaries WHERE ${column} IS NOT NULL)
  WHERE number = 1;`;

export const addDistanceRecords = `
  ${summaryColumns}
  ${deriveSummaries}

  -- Rebuilt to allow the new kinds.
  CREATE TABLE new_records (
    exercise_id TEXT NOT NULL REFERENCES exercises (id),
    kind TEXT NOT NULL CHECK (kind IN ('weight', 'reps', 'seconds', 'distance',
      ${forEachRace((name) => `'fastest-${name}'`, ', ')})),
    value REAL NOT NULL CHECK (value > 0),
    session_id INTEGER NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    started_at INTEGER NOT NULL,
    day TEXT NOT NULL CHECK (day IS date(day)),
    PRIMARY KEY (exercise_id, kind)
  ) STRICT;
  INSERT INTO new_records SELECT * FROM records;
  DROP TABLE records;
  ALTER TABLE new_records RENAME TO records;
  CREATE INDEX records_by_session ON records (session_id);
  ${deriveRecords('distance', 'best_distance_meters', 'best_distance_meters DESC, speed DESC')}
  ${forEachRace((name) => deriveRecords(`fastest-${name}`, `seconds_${name}`, `seconds_${name}`))}

  -- Derived from the finished sessions. A month is stored as its first day.
  CREATE TABLE monthly_totals (
    month TEXT PRIMARY KEY CHECK (month IS date(month, 'start of month')),
    workouts INTEGER NOT NULL CHECK (workouts >= 0),
    missions INTEGER NOT NULL CHECK (missions >= 0),
    set_count INTEGER NOT NULL CHECK (set_count >= 0),
    seconds REAL NOT NULL CHECK (seconds >= 0),
    volume_kg REAL NOT NULL CHECK (volume_kg >= 0),
    distance_meters REAL NOT NULL CHECK (distance_meters >= 0)
  ) STRICT;
  INSERT INTO monthly_totals
  SELECT date(day, 'start of month') AS month, sum(kind <> 'mission'), sum(kind = 'mission'),
    sum(set_count), total(max(ended_at - started_at, 0)) / 1000, total(volume_kg),
    total((SELECT sum(distance_meters) FROM exercise_summaries WHERE session_id = sessions.id))
  FROM sessions WHERE status = 'finished' GROUP BY month;
`;
