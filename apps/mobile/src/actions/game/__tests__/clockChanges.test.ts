/** @jest-environment ./dev/node/timeZoneEnvironment.js */
import { moveWorkout } from '../../plan';
import {
  beginSquats,
  changeDays,
  fightOf,
  firstWeekMarks,
  march,
  openPlayer,
  select,
  streakOf,
  trainOn,
  openAppAt,
} from './player';

let account;
beforeEach(async () => {
  setTimeZone('America/Los_Angeles');
  account = await openPlayer();
});

describe('with a streak of 12, and four days a week from Sunday', () => {
  beforeEach(async () => {
    await trainOn(account, [2, 4, 6, 9, 11, 13, 16, 18, 20, 23, 25, 27]);
    await openAppAt(account, march(29));
  });

  test('opening the app with the clock two days back rewrites nothing', async () => {
    await changeDays(account, 4);
    const expectedSchedules = await select(account, 'SELECT * FROM schedules');
    await openAppAt(account, march(27));
    await openAppAt(account, march(29));
    expect(await streakOf(account)).toBe(12);
    expect(await select(account, 'SELECT * FROM schedules')).toEqual(expectedSchedules);
  });

  test('making the change with the clock two days back keeps the streak', async () => {
    await openAppAt(account, march(27));
    await changeDays(account, 4);
    await openAppAt(account, march(29));
    expect(await streakOf(account)).toBe(12);
  });
});

test('a weekday chosen while the clock was in 2030 can be missed once it is corrected', async () => {
  await trainOn(account, [2]);
  await openAppAt(account, '2030-01-07');
  await moveWorkout(account, { day: { weekday: 2, routineId: 'full-body-b' }, to: 3 });
  await openAppAt(account, march(3));
  await openAppAt(account, march(6));
  expect(await firstWeekMarks(account)).toBe('trained rest rest missed planned rest rest');
});

describe('leaving Los Angeles on Tuesday', () => {
  async function flyTo(zone, date) {
    await trainOn(account, [2]);
    await openAppAt(account, `${march(3)}T22:00`);
    setTimeZone(zone);
    await openAppAt(account, `${march(date)}T08:00`);
  }

  test('for Sydney on Thursday does not miss Wednesday', async () => {
    await flyTo('Australia/Sydney', 5);
    expect((await trainOn(account, [6]))[0].streak.days).toBe(2);
  });

  test('for Sydney excuses one day only', async () => {
    await flyTo('Australia/Sydney', 7);
    expect(await streakOf(account)).toBe(0);
  });

  test('for New York skips no date', async () => {
    await flyTo('America/New_York', 5);
    expect(await streakOf(account)).toBe(0);
  });
});

test('flying west into the day before the last workout lowers no streak', async () => {
  setTimeZone('Australia/Sydney');
  await trainOn(account, [2, 4]);
  setTimeZone('Pacific/Honolulu');
  await openAppAt(account, account.now());
  expect(account.today()).toBe(march(3));
  expect(await streakOf(account)).toBe(2);
});

test('a session left on Sunday in Los Angeles does not hit the next boss from Sydney', async () => {
  await openAppAt(account, `${march(15)}T18:00`);
  await beginSquats(account);
  setTimeZone('Australia/Sydney');
  await openAppAt(account, `${march(17)}T08:00`);
  expect(await select(account, 'SELECT finished_on FROM session_credits')).toEqual([
    { finished_on: march(15) },
  ]);
  expect((await fightOf(account)).hp).toBe(300);
});
