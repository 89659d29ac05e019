import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import BetterSqlite from 'better-sqlite3';

import { openNodeAccount } from '../../../../../dev/node/nodeAccount';
import { readFixture } from '../../__tests__/formats/fixtures';
import { createTemporaryDirectory } from '../../__tests__/support/temporaryDirectory';
import { getDatabaseName } from '../../account/account';
import { readCurrentTraining } from '../../queries/settings/readCurrentTraining';

let account;
const getExercise = (id) => account.catalog.getState().exercise(id);

beforeAll(async () => {
  const directory = createTemporaryDirectory();
  const path = join(directory, getDatabaseName('sample'));
  writeFileSync(path, readFixture('veteran-database-4.db.gz'));
  const released = new BetterSqlite(path);
  released.exec(`
    INSERT INTO exercises (id, retired, data)
      SELECT 'old-lunge', 1, json_set(data, '$.id', 'old-lunge') FROM exercises WHERE id = 'reverse-lunge';
    UPDATE plan_items SET exercise_id = 'archer-push-up'
      WHERE rowid = (SELECT min(rowid) FROM plan_items WHERE part = 'main')`);
  released.close();
  account = await openNodeAccount({ now: '2026-06-03T12:00', directory, userId: 'sample' });
});

test('a released catalog gets the published tags', () => {
  expect(getExercise('half-squat')).toMatchObject({ stresses: [], onFloor: false });
});

test('a retired exercise gets cautious tags from its muscles', () => {
  expect(getExercise('old-lunge')).toMatchObject({ stresses: ['knees'], onFloor: true });
});

test('a custom exercise gets no tags', () => {
  expect(getExercise('custom:1')).toMatchObject({ stresses: [], onFloor: false });
});

test('a released profile has no restrictions', async () => {
  expect((await readCurrentTraining(account)).profile).toMatchObject({
    maxMinutes: null,
    limits: [],
  });
});

test('a planned exercise above the user’s level counts as earned', async () => {
  expect((await readCurrentTraining(account)).plan.earnedExerciseIds).toContain('archer-push-up');
});
