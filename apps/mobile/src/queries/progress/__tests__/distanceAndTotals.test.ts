import { deleteSession, editSession } from '../../../actions/workout';
import { editOf, SQUAT } from '../../../actions/workout/__tests__/lifter';
import { readExerciseRecords } from '../../library/exerciseHistory';
import { readHistoryPage, readSessionDetail } from '../history';
import { readMonthRecap, readMonthsPage } from '../months';
import { readMonth, readOverview } from '../overview';
import { readTrainingWeeks } from '../weeks';
import { openAthlete } from './athlete';

let account;
beforeEach(async () => (account = await openAthlete()));

test('each record has its own date and set', async () => {
  await account.importSet(-50, SQUAT, { weightKg: 100, reps: 10 });
  await account.importSet(-43, SQUAT, { weightKg: 60, reps: 12 });
  expect(await readExerciseRecords(account, SQUAT)).toMatchObject([
    { kind: 'weight', day: '2026-01-11', set: { weightKg: 100, reps: 10 } },
    { kind: 'reps', day: '2026-01-18', set: { weightKg: 60, reps: 12 } },
  ]);
});

describe('a 5 km run that improved from 30:00 in January to 25:25 in February', () => {
  let slowId;
  let fastId;
  const readHeadline = async () => (await readExerciseRecords(account, 'outdoor-run'))[0];
  const readMonths = async () =>
    (await readMonthsPage(account, null)).map(({ month, distanceMeters }) => [
      month,
      distanceMeters,
    ]);

  beforeEach(async () => {
    slowId = await account.importRun(-40, 5000, 1800);
    fastId = await account.importRun(-3, 5000, 1525);
  });

  test('has the faster time as its headline', async () => {
    expect(await readHeadline()).toMatchObject({
      kind: 'fastest-5k',
      value: 1525,
      sessionId: fastId,
    });
  });

  test('leaves no trophy with the slower run', async () => {
    expect((await readHistoryPage(account, null)).map(({ recordCount }) => recordCount)).toEqual([
      2, 0,
    ]);
    expect((await readSessionDetail(account, slowId)).records).toEqual([]);
  });

  test('gives the record back when the faster run is deleted', async () => {
    await deleteSession(account, fastId);
    expect(await readHeadline()).toMatchObject({ value: 1800, sessionId: slowId });
  });

  test('gives the record back when the faster run is corrected to 4 km', async () => {
    await editSession(account, await editOf(account, fastId, { distanceMeters: 4000 }));
    expect(await readHeadline()).toMatchObject({ value: 1800, sessionId: slowId });
  });

  test('counts in every total but XP', async () => {
    const { totals, weeks } = await readOverview(account, account.today());
    expect(totals).toMatchObject({
      workouts: 2,
      setCount: 2,
      seconds: 3600,
      distanceMeters: 10_000,
    });
    expect(weeks.filter(({ xp }) => xp > 0)).toEqual([]);
  });

  test('counts in its week, which had no plan yet', async () => {
    expect((await readTrainingWeeks(account, account.today())).slice(-2)).toEqual([
      {
        weekStart: '2026-02-23',
        workouts: 1,
        plannedWorkouts: 0,
        metersByExercise: { 'outdoor-run': 5000 },
      },
      { weekStart: '2026-03-02', workouts: 0, plannedWorkouts: 3, metersByExercise: {} },
    ]);
  });

  test('shows on the calendar', async () => {
    expect(await readMonth(account, account.today(), '2026-02-01')).toMatchObject({
      importedDays: ['2026-02-27'],
      firstWorkoutDay: '2026-01-21',
    });
  });

  test('gives an empty March the recap of February', async () => {
    expect(await readMonthRecap(account, '2026-03-01')).toMatchObject({
      month: '2026-02-01',
      recordCount: 2,
      previous: { month: '2026-01-01', workouts: 1 },
    });
  });

  test('leaves no month behind when deleted', async () => {
    await deleteSession(account, fastId);
    expect(await readMonths()).toEqual([['2026-01-01', 5000]]);
  });

  test('moves between months with its date', async () => {
    const timing = { day: '2026-02-01', time: '07:00' };
    await editSession(account, { ...(await editOf(account, slowId, {})), timing });
    expect(await readMonths()).toEqual([['2026-02-01', 10_000]]);
  });
});
