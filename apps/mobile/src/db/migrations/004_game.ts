const count = (name: string): string => `${name} INTEGER NOT NULL CHECK (${name} >= 0)`;
const date = (name: string): string => `${name} TEXT NOT NULL CHECK (${name} IS date(${name}))`;
const rank = `rank TEXT NOT NULL CHECK (rank IN ('E', 'D', 'C', 'B', 'A', 'S'))`;
const perStat = (suffix: string): string =>
  ['strength', 'agility', 'endurance', 'vitality', 'willpower']
    .map((stat) => count(`${stat}_${suffix}`))
    .join(', ');

export const gameTables = `
  -- The ledger of all that was ever granted. Its unique key makes a second payment impossible.
  CREATE TABLE rewards (
    id INTEGER PRIMARY KEY,
    source TEXT NOT NULL CHECK (source IN ('quest', 'boss', 'story')),
    key TEXT NOT NULL,
    theme_id TEXT NOT NULL,
    ${date('day')},
    ${count('xp')},
    ${perStat('bonus')},
    title TEXT,
    title_number INTEGER CHECK (title_number BETWEEN 1 AND 100000),
    CHECK ((title IS NULL) = (title_number IS NULL)),
    CHECK (title IS NULL OR source <> 'quest'),
    UNIQUE (source, key)
  ) STRICT;
  CREATE INDEX rewards_by_day ON rewards (day, xp);
  CREATE INDEX titles_in_order ON rewards (id) WHERE title IS NOT NULL;
  CREATE INDEX titles_by_name ON rewards (title, title_number) WHERE title IS NOT NULL;

  -- Totals of session_credits and rewards, with the rank and the chapters that are never taken back.
  CREATE TABLE character (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    theme_id TEXT NOT NULL,
    ${count('xp_total')},
    ${rank},
    ${perStat('points')},
    ${perStat('bonus')},
    ${count('story_number')},
    ${count('story_sessions')},
    ${count('story_sets')},
    ${count('story_reps')},
    ${count('story_seconds')},
    ${count('story_weeks')},
    chapters_done INTEGER NOT NULL CHECK (chapters_done BETWEEN 0 AND 15),
    subscribed_on TEXT CHECK (subscribed_on IS date(subscribed_on)),
    ${date('rolled_on')},
    equipped_title_id INTEGER REFERENCES rewards (id)
  ) STRICT;
  CREATE INDEX character_by_title ON character (equipped_title_id);

  -- Whether a boss with HP left is active or has escaped follows from today's date.
  CREATE TABLE fights (
    ${date('week_start')} PRIMARY KEY CHECK (strftime('%w', week_start) = '1'),
    ${rank},
    ${count('turn')},
    theme_id TEXT NOT NULL,
    boss_id TEXT NOT NULL,
    name TEXT NOT NULL,
    lore TEXT NOT NULL,
    taunt TEXT NOT NULL,
    title TEXT NOT NULL,
    drawing TEXT NOT NULL,
    max_hp INTEGER NOT NULL CHECK (max_hp > 0),
    hp INTEGER NOT NULL CHECK (hp BETWEEN 0 AND max_hp),
    claimed INTEGER NOT NULL CHECK (claimed = 0 OR (claimed = 1 AND hp = 0))
  ) STRICT;
  CREATE INDEX unclaimed_victories ON fights (week_start) WHERE hp = 0 AND claimed = 0;

  -- Progress follows from the period's session_credits, and a claim from the ledger.
  CREATE TABLE quests (
    ${date('period_start')},
    scope TEXT NOT NULL CHECK (scope IN ('daily', 'weekly')),
    type TEXT NOT NULL CHECK (type IN ('sessions', 'reps', 'streak', 'minutes')),
    target INTEGER NOT NULL CHECK (target > 0),
    ${count('reward_xp')},
    PRIMARY KEY (period_start, scope, type)
  ) STRICT;

  -- What each finished session gave the game. Imported sessions have no row.
  CREATE TABLE session_credits (
    session_id INTEGER PRIMARY KEY REFERENCES sessions (id),
    ${date('day')},
    ${date('finished_on')},
    fight_week TEXT NOT NULL REFERENCES fights (week_start),
    -- Null when it was finished while the story stood still.
    story_number INTEGER,
    sets INTEGER NOT NULL CHECK (sets > 0),
    ${count('reps')},
    ${count('seconds')},
    ${perStat('points')},
    ${count('xp')},
    ${count('damage')},
    CHECK (fight_week = date(finished_on, '-6 days', 'weekday 1'))
  ) STRICT;
  CREATE INDEX credits_by_day ON session_credits (day, xp);
  CREATE INDEX credits_by_fight ON session_credits (fight_week);

  -- A streak is the trained days since the last one that starts a run, counted a month at a time.
  CREATE TABLE trained_days (
    ${date('day')} PRIMARY KEY,
    starts_run INTEGER NOT NULL CHECK (starts_run IN (0, 1))
  ) STRICT;
  CREATE INDEX run_starts ON trained_days (day) WHERE starts_run = 1;

  CREATE TABLE trained_months (
    ${date('first_day')} PRIMARY KEY,
    days INTEGER NOT NULL CHECK (days BETWEEN 0 AND 31)
  ) STRICT;
`;
