export const heroTables = `
  -- Until the user chooses a name and a look, both are NULL or the row is missing.
  CREATE TABLE hero (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    name TEXT CHECK (length(name) BETWEEN 1 AND 16),
    look TEXT CHECK (json_type(look) = 'object'),
    gear_ids TEXT NOT NULL DEFAULT '[]' CHECK (json_type(gear_ids) = 'array'),
    CHECK ((name IS NULL) = (look IS NULL))
  ) STRICT;

  -- The weeks in which every planned workout was done. Like a rank, none is ever taken back.
  CREATE TABLE completed_weeks (
    week_start TEXT PRIMARY KEY CHECK (week_start IS date(week_start, 'weekday 1'))
  ) STRICT;

  -- Earlier sessions do not say which day's workout they were, so their weeks are judged by count.
  INSERT INTO completed_weeks
    SELECT monday FROM (
      SELECT date(scheduled_day, '-6 days', 'weekday 1') AS monday, count(*) AS done_count
      FROM sessions WHERE scheduled_day IS NOT NULL AND status = 'finished' GROUP BY monday)
    WHERE done_count >= max(2, (
      SELECT count(*)
      FROM json_each((
        SELECT days FROM schedules WHERE since < date(monday, '+7 days') ORDER BY since DESC LIMIT 1))
      WHERE date(monday, (value ->> 'weekday') || ' days') >= (SELECT subscribed_on FROM character)));
`;
