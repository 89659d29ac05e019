import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { openNodeAccount, type NodeAccount } from '../../../../../dev/node/nodeAccount';
import { SAMPLE_IMPORT } from '../../../../../tools/formats/sampleLife';
import { databaseNameOf } from '../../account/account';
import { preview, restore } from '../../actions/transfer/__tests__/files';
import { finishSession } from '../../actions/workout';
import { active, finished, squatRecord } from '../../actions/workout/__tests__/lifter';
import { readCharacter } from '../../db/characterRepo';
import { findFight } from '../../db/fightRepo';
import { readTraining } from '../../db/trainingRepo';
import { readProfile } from '../../queries/game/readProfile';
import { readHistoryPage } from '../../queries/progress/history';

const now = '2026-03-06T12:00';
const fixtures = (kind: string) => readdirSync(__dirname).filter((name) => name.startsWith(kind));
const contentsOf = (name: string) => gunzipSync(readFileSync(join(__dirname, name)));

async function expectSampleLife(account: NodeAccount) {
  const history = await readHistoryPage(account, null);
  expect(history.map(({ day, setCount }) => `${day}: ${setCount}`)).toEqual([
    '2026-03-06: 10',
    '2026-03-05: 10',
    '2026-03-04: 10',
    '2026-03-03: 10',
    '2025-11-20: 1',
  ]);
  expect(await squatRecord(account)).toMatchObject({ value: 135 * 0.45359237, day: '2026-03-05' });
  expect((await finished(account, 1)).exercises).toMatchObject([
    { exerciseId: 'custom:1', note: 'Träge, 重い 💪', sets: [{ weightKg: 42.5, seconds: 40 }] },
  ]);
  expect(account.catalog.getState().exercise('custom:1').name).toBe('Zercher carry');
  expect(await preview(account, SAMPLE_IMPORT)).toMatchObject({ workouts: [], knownWorkouts: 1 });

  await account.db.read(async (sql) => {
    expect(await readCharacter(sql)).toMatchObject({
      themeId: 'riftfall',
      xpTotal: 980,
      rank: 'E',
    });
    expect(await findFight(sql, '2026-03-02')).toMatchObject({ maxHp: 300, hp: 0, claimed: true });
    const { profile, plan } = await readTraining(sql, account.today());
    expect([profile.goal, plan.days.map(({ weekday }) => weekday)]).toEqual(['muscle', [0, 2, 4]]);
  });

  expect((await readProfile(account)).title).toEqual(expect.any(String));

  const shrug = (await active(account)).exercises.at(-1)!;
  expect(shrug.restSeconds).toBe(75);
  expect(shrug.sets.slice(0, 2)).toMatchObject([
    { reps: 11, done: true },
    { rejected: { reps: '8.5' }, done: false },
  ]);
  await finishSession(account);
  expect(await account.db.read(readCharacter)).toMatchObject({ xpTotal: 1033, rank: 'D' });
}

test.each(fixtures('backup'))('%s restores', async (name) => {
  const account = await openNodeAccount({ now });
  await restore(account, contentsOf(name).toString());
  expect(account.settings.getState()).toMatchObject({ unit: 'lb', reminderTime: '07:30' });
  await expectSampleLife(account);
});

test.each(fixtures('database'))('%s opens', async (name) => {
  const directory = mkdtempSync(join(tmpdir(), 'tokkun-'));
  try {
    writeFileSync(join(directory, databaseNameOf('sample')), contentsOf(name));
    const account = await openNodeAccount({ now, directory, userId: 'sample' });
    await expectSampleLife(account).finally(account.db.close);
  } finally {
    rmSync(directory, { recursive: true });
  }
});
