import { DEFAULT_HERO, GEAR, READY_HEROES } from '@tokkun/art';
import { addDays, daysBetween } from '@tokkun/rules';

import { openNodeAccount } from '../../../../../../dev/node/nodeAccount';
import { openDatabaseFixture, restoreBackupFixture } from '../../../__tests__/formats/fixtures';
import { GEAR_PIECES, readGear } from '../../../queries/game/readGear';
import { readHero } from '../../../queries/game/readHero';
import { readWeekSummary } from '../../../queries/game/readWeekSummary';
import { pauseTraining, resumeTraining } from '../../plan';
import { createBackup } from '../../transfer';
import { restoreBackupText } from '../../transfer/__tests__/files';
import { deleteSession, finishSession } from '../../workout';
import { addGearId, saveHero, wearGear } from '../changeHero';
import { claimBoss } from '../claims';
import {
  beginSquats,
  defeatBoss,
  doRoutine,
  followPlan,
  march,
  openPlayer,
  trainOn,
  openAppAt,
} from './player';

const [, MIKA] = READY_HEROES;

let account;
beforeEach(async () => {
  account = await openPlayer();
});

const readWeekCount = async () => (await readGear(account)).progress.weeks;
const getGearIds = ({ newGear }) => newGear.map(({ id }) => id);

/** Does the workouts, given as `{ date: letter }`, and returns the last result. */
async function doRoutines(lettersByDate) {
  let result;
  for (const [date, letter] of Object.entries(lettersByDate)) {
    result = await doRoutine(account, date, letter);
  }
  return result;
}
const completeWeek = () => doRoutines({ 2: 'A', 4: 'B', 6: 'C' });

describe('the hero', () => {
  test('is saved with a trimmed name', async () => {
    await saveHero(account, { name: ' 美香 ', look: MIKA.look, gearIds: [] });
    expect(await readHero(account)).toMatchObject({ name: '美香', look: MIKA.look });
  });

  test.each([{ name: ' ' }, { name: 'x'.repeat(17) }, { look: { ...MIKA.look, face: 'none' } }])(
    'is unchanged by the invalid %j',
    async (changes) => {
      await expect(saveHero(account, { ...MIKA, gearIds: [], ...changes })).rejects.toThrow();
      expect(await readHero(account)).toMatchObject(DEFAULT_HERO);
    },
  );

  test('is restored from a backup, with their gear', async () => {
    await completeWeek();
    await saveHero(account, { ...MIKA, gearIds: ['training-headband'] });
    const restored = await openNodeAccount();
    await restoreBackupText(restored, (await createBackup(account)).text);
    expect(await readHero(restored)).toMatchObject({ ...MIKA, gearIds: ['training-headband'] });
    expect((await readGear(restored)).earnedIds).toEqual(['training-headband']);
  });
});

describe('a plan week', () => {
  test.each([
    ['on its days', { 2: 'A', 4: 'B', 6: 'C' }, 1],
    ['early', { 2: 'A', 3: 'B', 4: 'C' }, 1],
    ['late', { 3: 'A', 5: 'B', 8: 'C' }, 1],
    ['but for one workout', { 2: 'A', 6: 'C' }, 0],
    ['as one workout three times', { 2: 'A', 3: 'A', 5: 'A' }, 0],
  ])('done %s (%j) counts as %i', async (_, lettersByDate, expectedCount) => {
    await doRoutines(lettersByDate);
    expect(await readWeekCount()).toBe(expectedCount);
  });

  test('is not completed by free workouts', async () => {
    await trainOn(account, [2, 4, 6]);
    expect(await readWeekCount()).toBe(0);
  });

  test('does not ask for a paused day', async () => {
    await pauseTraining(account, { firstDay: march(4), lastDay: march(4) });
    await doRoutines({ 2: 'A', 6: 'C' });
    expect(await readWeekCount()).toBe(1);
  });

  test.each([
    [4, { 4: 'B', 6: 'C' }, 1],
    [6, { 6: 'C' }, 0],
  ])('that starts on %i March (%j) counts as %i', async (date, lettersByDate, expectedCount) => {
    account = await openPlayer({ now: `${march(date)}T09:00` });
    await doRoutines(lettersByDate);
    expect(await readWeekCount()).toBe(expectedCount);
  });

  describe('that is paused after two of three workouts', () => {
    beforeEach(async () => {
      await doRoutines({ 2: 'A', 4: 'B' });
      await pauseTraining(account, { firstDay: march(5), lastDay: march(8) });
    });

    test('does not count before it ends', async () => {
      await openAppAt(account, `${march(8)}T20:00`);
      expect(await readWeekCount()).toBe(0);
    });

    test.each([march(9), '2026-06-10', '2028-01-05'])('counts at a launch on %s', async (day) => {
      await openAppAt(account, `${day}T08:00`);
      expect(await readWeekCount()).toBe(1);
    });

    test('has its gear in the week’s summary once it ends', async () => {
      await openAppAt(account, `${march(9)}T08:00`);
      expect((await readWeekSummary(account, march(2))).gear).toMatchObject([
        { id: 'training-headband' },
      ]);
    });

    test('does not count if the pause ends before the third', async () => {
      await openAppAt(account, `${march(5)}T08:00`);
      await resumeTraining(account);
      await openAppAt(account, `${march(9)}T08:00`);
      expect(await readWeekCount()).toBe(0);
    });
  });

  test('counts once when its last workout is deleted and done again', async () => {
    await deleteSession(account, (await completeWeek()).sessionId);
    const { game } = await doRoutine(account, 7, 'C');
    expect([await readWeekCount(), game.newGear]).toEqual([1, []]);
  });
});

describe('gear', () => {
  test('has one requirement for each piece that is drawn', () => {
    const requirements = GEAR_PIECES.map(({ requirement }) => Object.values(requirement).join(' '));
    expect(new Set(requirements.filter((text) => /^\w+ \S+$/.test(text))).size).toBe(GEAR.length);
  });

  test('is announced by the workout that completes a week', async () => {
    expect(getGearIds((await completeWeek()).game)).toEqual(['training-headband']);
  });

  test('of an earlier week is not in a later week’s summary', async () => {
    await completeWeek();
    await doRoutine(account, 9, 'A');
    expect((await readWeekSummary(account, march(9))).gear).toEqual([]);
  });

  test('is announced by the claim of a victory', async () => {
    await defeatBoss(account);
    expect(getGearIds(await claimBoss(account, march(2)))).toEqual(['cheek-plaster']);
  });

  test('is announced by a story’s last chapter, which earns it', async () => {
    await beginSquats(account);
    await account.db.write((sql) =>
      sql.run(`UPDATE character SET story_sessions = 1e3, story_sets = 1e5, story_reps = 1e6,
        story_seconds = 1e7, story_weeks = 99`),
    );
    expect(getGearIds((await finishSession(account)).game)).toEqual(['muttering-hinge']);
    expect((await readGear(account)).earnedIds).toEqual(['muttering-hinge']);
  });

  test.each([
    ['wearGear', () => wearGear(account, 'dawn-wings')],
    ['saveHero', () => saveHero(account, { ...MIKA, gearIds: ['dawn-wings'] })],
  ])('that is not earned is refused by %s', async (_, wear) => {
    await expect(wear()).rejects.toThrow('You have not earned that gear yet.');
  });

  test('replaces only the piece in its own slot', () => {
    expect(addGearId(['training-headband', 'gold-hoop'], 'goggles')).toEqual([
      'goggles',
      'gold-hoop',
    ]);
  });
});

describe('a year of only following a 15-minute plan', () => {
  const FIRST_DAY = march(2);
  const LAST_DAY = addDays(FIRST_DAY, 364);
  const outcomes = [];

  beforeAll(async () => {
    const trainee = await openPlayer({ profile: { maxMinutes: 15 } });
    for (let monday = FIRST_DAY; monday < LAST_DAY; monday = addDays(monday, 7)) {
      for (const day of [0, 2, 4].map((weekday) => addDays(monday, weekday))) {
        await openAppAt(trainee, `${day}T18:00`);
        outcomes.push({ day, ...(await followPlan(trainee)) });
      }
    }
  });

  function calculateLongestGapDays(hasUnlock) {
    const days = [FIRST_DAY, ...outcomes.filter(hasUnlock).map(({ day }) => day), LAST_DAY];
    return Math.max(...days.slice(1).map((day, index) => daysBetween(days[index], day)));
  }

  test('earns gear at least every four weeks', () => {
    expect(calculateLongestGapDays(({ newGear }) => newGear.length > 0)).toBeLessThanOrEqual(28);
  });

  test('gains a level at least every two weeks', () => {
    expect(calculateLongestGapDays(({ newLevel }) => newLevel)).toBeLessThanOrEqual(14);
  });
});

describe.each([
  ['database 4', () => openDatabaseFixture('veteran-database-4.db.gz', '2026-06-03T12:00')],
  ['backup 1', () => restoreBackupFixture('veteran-backup-1.json.gz', '2026-06-03T12:00')],
])('a user of %s', (_, open) => {
  let veteran;
  beforeAll(async () => {
    veteran = await open();
  });

  test('gets the default hero', async () => {
    expect(await readHero(veteran)).toMatchObject({ ...DEFAULT_HERO, isDefault: true });
  });

  test('has the gear of their history at once', async () => {
    expect((await readGear(veteran)).progress).toEqual({
      weeks: 19,
      victories: 9,
      finishedWorldIds: [],
    });
  });

  test('is still invited to choose a hero after wearing gear', async () => {
    await wearGear(veteran, 'gold-hoop');
    expect(await readHero(veteran)).toMatchObject({ gearIds: ['gold-hoop'], isDefault: true });
  });
});
