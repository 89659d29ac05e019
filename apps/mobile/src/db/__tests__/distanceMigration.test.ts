import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import BetterSqlite from 'better-sqlite3';
import mapValues from 'lodash/mapValues';
import round from 'lodash/round';

import { openNodeAccount } from '../../../../../dev/node/nodeAccount';
import { readFixture } from '../../__tests__/formats/fixtures';
import { createTemporaryDirectory } from '../../__tests__/support/temporaryDirectory';
import { getDatabaseName } from '../../account/account';
import { deriveFromSessions } from '../../actions/workout/history';
import { deleteSummaries } from '../exerciseSummaryRepo';
import { readSessions } from '../sessionReadRepo';

/** Each is a list of [metres, seconds, is warm-up]. */
const EFFORTS = [
  [[5000, 1800]],
  [[5000, 1525]],
  [
    [4900, 1700],
    [5101, 1200],
  ],
  [
    [1000, 200, 1],
    [1000, 290],
    [1609.344, 480],
  ],
  [
    [9000, 7200],
    [1000, 800],
    [1000, 280],
  ],
  [
    [3000, 7200],
    [8000, 0],
  ],
  [
    [null, 7200],
    [2000, 700],
  ],
  [[2, 60]],
];

const DERIVED_QUERIES = [
  `SELECT session_id, exercise_id, distance_meters, best_distance_meters, speed,
     seconds_1k, seconds_mile, seconds_5k, seconds_10k FROM exercise_summaries`,
  "SELECT * FROM records WHERE kind <> 'seconds'",
  'SELECT * FROM monthly_totals',
];

let account;

beforeAll(async () => {
  const directory = createTemporaryDirectory();
  const path = join(directory, getDatabaseName('sample'));
  writeFileSync(path, readFixture('veteran-database-4.db.gz'));
  const released = new BetterSqlite(path);
  const insertSet = released.prepare(
    `INSERT INTO sets (session_exercise_id, position, distance_meters, seconds, warm_up, ticked_at)
     VALUES (?, ?, ?, ?, ?, 1)`,
  );
  const entryIds = released
    .prepare("SELECT id FROM session_exercises WHERE logging = 'time-distance'")
    .pluck()
    .all();
  entryIds.forEach((id, entryIndex) =>
    EFFORTS[entryIndex % EFFORTS.length].forEach(([meters, seconds, warmUp = 0], index) =>
      insertSet.run(id, 10 + index, meters, seconds, warmUp),
    ),
  );
  released.close();
  account = await openNodeAccount({ now: '2026-06-03T12:00', directory, userId: 'sample' });
});

async function readDerivedRows(sql) {
  const rows = [];
  for (const query of DERIVED_QUERIES) rows.push(...(await sql.all(`${query} ORDER BY 1, 2`)));
  return rows.map((row) =>
    mapValues(row, (value) => (typeof value === 'number' ? round(value, 6) : value)),
  );
}

test('released history gains every kind of distance record', async () => {
  const rows = await account.db.read((sql) => sql.all('SELECT DISTINCT kind FROM records'));
  expect(rows).toHaveLength(8);
});

test('the migration derives what the rules derive', () =>
  account.db.write(async (sql) => {
    const migrated = await readDerivedRows(sql);
    const sessions = await readSessions(sql, "WHERE status = 'finished'");
    await sql.script('DELETE FROM records; DELETE FROM monthly_totals');
    await deriveFromSessions(
      sql,
      sessions,
      await deleteSummaries(
        sql,
        sessions.map(({ id }) => id),
      ),
    );
    expect(migrated).toEqual(await readDerivedRows(sql));
  }));
