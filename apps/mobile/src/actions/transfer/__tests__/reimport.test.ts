import { toKg } from '@tokkun/rules';

import { createBackup, exportCsv, importWorkouts, undoImport } from '..';
import type { NodeAccount } from '../../../../../../dev/node/nodeAccount';
import { failEachStatement } from '../../../__tests__/support/faultSweep';
import { readHistoryPage, readSessionDetail } from '../../../queries/progress/history';
import { deleteSession, editSession } from '../../workout';
import {
  editOf,
  finished,
  logSquats,
  openLifter,
  squatRecord,
} from '../../workout/__tests__/lifter';
import { importText, importWithChoices, preview, restoreBackupText } from './files';

const log = (...rows: string[]) => ['Date,Exercise,Weight,Reps,Set Type', ...rows].join('\n');
const START = '2026-02-27 18:00:30';
const SQUATS = `${START},Squat (Barbell),100,5`;
const DEADLIFTS = `${START},Deadlift,140,3`;

let account: NodeAccount;
beforeEach(async () => {
  account = await openLifter();
});

async function classify(text: string) {
  const { knownCount, ...lists } = (await preview(account, text)).reconciliation;
  const statuses = Object.entries(lists).flatMap(([status, items]) => items.map(() => status));
  return [...Array(knownCount).fill('known'), ...statuses].join();
}

const takeChange = async (text: string) =>
  importWithChoices(account, await preview(account, text), { takenSessionIds: new Set([1]) });

describe('an imported workout', () => {
  beforeEach(() => importText(account, log(SQUATS)));

  test.each([
    ['saved without seconds', 'known', '27/02/2026 18:00,Squat (Barbell),100,5'],
    ['converted to pounds', 'known', `${START},Squat (Barbell),220.46 lb,5`],
    ['under an unknown name', 'known', `${START},Takakyykky,100,5`],
    ['read in another unit', 'inOtherUnit', `${START},Squat (Barbell),100 lb,5`],
    ['with another weight', 'changed', `${START},Squat (Barbell),100.5,5`],
    ['with other reps', 'changed', `${START},Squat (Barbell),100,6`],
    ['marked as a warm-up', 'changed', `${SQUATS},warm-up`],
    ['with its start corrected', 'changed', '2026-02-27 17:40:00,Squat (Barbell),100,5'],
    ['with no lift in common', 'added', `${START},Deadlift,100,5`],
    ['repeated at another time', 'added', '2026-02-27 07:00:00,Squat (Barbell),100,5'],
    ['beside a repeat of it', 'known,added', `${SQUATS}\n2026-02-27 18:30,Squat (Barbell),100,5`],
  ])('%s is %s', async (_, expected, rows) => {
    expect(await classify(log(rows))).toBe(expected);
  });

  describe('that was corrected in the other app', () => {
    const corrected = log(`${START},Squat (Barbell),90,5`);

    test('stays as it is by default', async () => {
      await importText(account, corrected);
      expect(await readHistoryPage(account, null)).toMatchObject([{ volumeKg: 500 }]);
    });

    test('is replaced, with its records, when the change is taken', async () => {
      await takeChange(corrected);
      expect(await readHistoryPage(account, null)).toMatchObject([{ volumeKg: 450 }]);
      expect((await squatRecord(account))?.value).toBe(90);
    });

    test('is replaced whole or not at all', async () => {
      const previewed = await preview(account, corrected);
      const choices = { takenSessionIds: new Set([1]) };
      await failEachStatement(account, () => importWithChoices(account, previewed, choices));
      expect(await classify(corrected)).toBe('known');
    });

    test('goes back when that import is undone, also from a restored backup', async () => {
      await takeChange(corrected);
      await restoreBackupText(account, (await createBackup(account)).text);
      await undoImport(account, 2);
      expect(await readHistoryPage(account, null)).toMatchObject([{ volumeKg: 500 }]);
      expect(await classify(corrected)).toBe('changed');
    });
  });

  test('that has gained sets at its end takes them by default', async () => {
    await importText(account, log(SQUATS, SQUATS, DEADLIFTS));
    expect(await readHistoryPage(account, null)).toMatchObject([{ setCount: 3 }]);
  });

  test('whose added sets are stored as a second workout is known', async () => {
    await importText(account, log(DEADLIFTS));
    expect(await classify(log(SQUATS, DEADLIFTS))).toBe('known');
  });

  test('is known after an edit in Tokkun', async () => {
    await editSession(account, await editOf(account, 1, { weightKg: 10, reps: 6 }));
    expect(await classify(log(SQUATS))).toBe('known');
  });

  test('is known after it was moved to another date in Tokkun', async () => {
    const timing = { day: '2025-02-27', time: '09:00' };
    await editSession(account, { ...(await editOf(account, 1, {})), timing });
    expect(await classify(log(SQUATS))).toBe('known');
  });

  describe('that was deleted', () => {
    beforeEach(() => deleteSession(account, 1));

    test('stays out', async () => {
      expect(await importText(account, log(SQUATS))).toBe(0);
    });

    test('comes back when asked for, and is then known', async () => {
      await importWithChoices(account, await preview(account, log(SQUATS)), {
        restoresDeleted: true,
      });
      expect(await classify(log(SQUATS))).toBe('known');
    });

    test('is new again once its import is undone', async () => {
      await undoImport(account, 1);
      expect(await classify(log(SQUATS))).toBe('added');
    });
  });
});

test('a workout whose date was corrected in a full export is changed', async () => {
  const earlier = '2026-02-20 18:00:00,Deadlift,140,3';
  await importText(account, log(earlier, SQUATS));
  expect(await classify(log(earlier, SQUATS.replace('-27', '-25')))).toBe('known,changed');
});

describe('a workout that was logged in Tokkun and exported', () => {
  let exported: string;
  beforeEach(async () => {
    await logSquats(account, '60');
    exported = (await exportCsv(account)).text;
  });

  test('is known after two corrections', async () => {
    await editSession(account, await editOf(account, 1, { weightKg: 65 }));
    await editSession(account, await editOf(account, 1, { reps: 3 }));
    expect(await classify(exported)).toBe('known');
  });

  test('stays out after it is deleted', async () => {
    await deleteSession(account, 1);
    expect(await classify(exported)).toBe('deleted');
  });

  test('keeps its XP when it takes a weight corrected in the file', async () => {
    const { xp } = (await readSessionDetail(account, 1))!;
    await takeChange(exported.replace(',60,', ',62.5,'));
    expect(await readSessionDetail(account, 1)).toMatchObject({ xp });
    expect((await squatRecord(account))?.value).toBe(62.5);
  });
});

describe('a file that was imported in the wrong unit', () => {
  const text = log(SQUATS, DEADLIFTS);

  async function correctToKilograms() {
    await importWithChoices(account, await preview(account, text), { correctsUnits: true });
    return (await finished(account, 1)).exercises.flatMap(({ sets }) => sets);
  }

  beforeEach(async () => importWorkouts(account, await preview(account, text, { unit: 'lb' })));

  test('is not corrected unasked', async () => {
    await importText(account, text);
    expect((await squatRecord(account))?.value).toBe(toKg(100, 'lb'));
  });

  test('takes the file’s exact weights', async () => {
    expect(await correctToKilograms()).toMatchObject([{ weightKg: 100 }, { weightKg: 140 }]);
  });

  test('keeps the edits made since', async () => {
    await editSession(account, await editOf(account, 1, { reps: 9 }));
    expect((await correctToKilograms())[0]).toMatchObject({ weightKg: 100, reps: 9 });
  });
});
