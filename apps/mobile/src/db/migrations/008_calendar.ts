const count = (name: string): string => `${name} INTEGER NOT NULL CHECK (${name} >= 0)`;
const date = (name: string): string => `${name} TEXT CHECK (${name} IS date(${name}))`;
const flag = (name: string): string => `${name} INTEGER NOT NULL CHECK (${name} IN (0, 1))`;
const statPoints = ['strength', 'agility', 'endurance', 'vitality', 'willpower']
  .map((stat) => count(`${stat}_points`))
  .join(', ');

export const calendarTables = `
  -- Replaces the schedule on one date.
  CREATE TABLE day_overrides (
    ${date('day')} PRIMARY KEY,
    ${flag('is_training')},
    routine_id TEXT CHECK (routine_id IS NULL OR is_training)
  ) STRICT;

  CREATE TABLE pauses (
    ${date('first_day')} PRIMARY KEY,
    ${date('last_day')} CHECK (last_day >= first_day),
    ${flag('is_resumed')}
  ) STRICT;

  ALTER TABLE character ADD COLUMN rolled_utc_offset INTEGER;

  ALTER TABLE fights ADD COLUMN ${flag('won_in_time')} DEFAULT 0;
  UPDATE fights SET won_in_time = 1 WHERE hp = 0;

  -- The length of the run that starts on this day, once a later run exists.
  ALTER TABLE trained_days ADD COLUMN run_days INTEGER CHECK (run_days > 0);
  UPDATE trained_days AS run SET run_days = nullif(
    (SELECT count(*) FROM trained_days WHERE day >= run.day AND day <
      (SELECT min(day) FROM trained_days WHERE starts_run = 1 AND day > run.day)), 0)
  WHERE starts_run = 1;
  CREATE INDEX runs_by_length ON trained_days (run_days) WHERE run_days IS NOT NULL;

  -- The finished_on of a credit that was withdrawn, which applies again if it is restored.
  ALTER TABLE sessions ADD COLUMN ${date('withdrawn_credit_on')};

  -- Rebuilt to allow NULL in finished_on and fight_week, for a workout logged after its week.
  CREATE TABLE new_session_credits (
    session_id INTEGER PRIMARY KEY REFERENCES sessions (id),
    ${date('day')} NOT NULL,
    ${date('finished_on')},
    fight_week TEXT REFERENCES fights (week_start),
    story_number INTEGER,
    sets INTEGER NOT NULL CHECK (sets > 0),
    ${count('reps')},
    ${count('seconds')},
    ${statPoints},
    ${count('xp')},
    ${count('damage')},
    CHECK (fight_week IS date(finished_on, '-6 days', 'weekday 1'))
  ) STRICT;
  INSERT INTO new_session_credits SELECT * FROM session_credits;
  DROP TABLE session_credits;
  ALTER TABLE new_session_credits RENAME TO session_credits;
  CREATE INDEX credits_by_day ON session_credits (day, xp);
  CREATE INDEX credits_by_fight ON session_credits (fight_week);
`;
