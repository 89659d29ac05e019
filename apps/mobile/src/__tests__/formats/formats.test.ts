import { openNodeAccount, type NodeAccount } from '../../../../../dev/node/nodeAccount';
import { SAMPLE_IMPORT } from '../../../../../tools/formats/sampleImports';
import { loadAccountBase } from '../../account/accountBase';
import { defaultSettings } from '../../account/settings';
import { preview } from '../../actions/transfer/__tests__/files';
import { finishSession } from '../../actions/workout';
import { active, finished, squatRecord } from '../../actions/workout/__tests__/lifter';
import { readCharacter } from '../../db/characterRepo';
import { findFight } from '../../db/fightRepo';
import { readTraining } from '../../db/trainingRepo';
import { readProfile } from '../../queries/game/readProfile';
import { readHistoryPage } from '../../queries/progress/history';
import { listFixtures, openDatabaseFixture, readFixture, restoreBackupFixture } from './fixtures';
import { expectReleasedRows } from './releasedRows';

const now = '2026-03-06T12:00';

/** What the fixtures of every version hold. */
async function expectSampleLife(account: NodeAccount) {
  const history = await readHistoryPage(account, null);
  expect(history.slice(0, 5).map(({ day, setCount }) => `${day}: ${setCount}`)).toEqual([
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
  expect((await preview(account, SAMPLE_IMPORT)).reconciliation.knownCount).toBe(1);

  await account.db.read(async (sql) => {
    expect(await readCharacter(sql)).toMatchObject({
      themeId: 'riftfall',
      xpTotal: 980,
      rank: 'E',
    });
    expect(await findFight(sql, '2026-03-02')).toMatchObject({ maxHp: 300, hp: 0, claimed: true });
    const { profile, plan } = await readTraining(sql, account.today());
    expect([profile.goal, plan.schedule.days.map(({ weekday }) => weekday)]).toEqual([
      'muscle',
      [0, 2, 4],
    ]);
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

test.each(listFixtures('backup'))('%s restores', async (name) => {
  const account = await restoreBackupFixture(name, now);
  expect(account.settings.getState()).toMatchObject({ unit: 'lb', reminderTime: '07:30' });
  await expectSampleLife(account);
});

test.each(listFixtures('database'))('%s opens', async (name) => {
  await expectSampleLife(await openDatabaseFixture(name, now));
});

test.each(listFixtures('database'))('%s keeps every row', async (name) => {
  await expectReleasedRows(await openDatabaseFixture(name, now), readFixture(name));
});

test.each([
  { unit: 'lb', reminderTime: '07:30', lastBackupAt: 1772460000000, barKg: 15 },
  { unit: 'lb' },
])('the stored settings %j open with defaults for the other fields', async (stored) => {
  const { services } = await openNodeAccount();
  await services.storage.setItem('settings.sample', JSON.stringify(stored));
  const { settings } = await loadAccountBase(services, 'sample');
  expect(settings.getState()).toEqual({ ...defaultSettings, ...stored });
});
