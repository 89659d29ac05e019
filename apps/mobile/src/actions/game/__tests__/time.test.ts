/** @jest-environment ./dev/node/timeZoneEnvironment.js */
import { HOUR, addDays, mondayOf, startOfDay, sundayOf } from '@tokkun/rules';
import moment from 'moment';

import { readBoss, readPastFights } from '../../../queries/game/readBoss';
import { readHome } from '../../../queries/game/readHome';
import { readQuests } from '../../../queries/game/readQuests';
import { finishSession } from '../../workout';
import { claimBoss, claimQuest } from '../claims';
import {
  beginSquats,
  characterOf,
  defeatBoss,
  fightOf,
  march,
  openPlayer,
  storedPeriods,
  streakOf,
  train,
  openAppAt,
} from './player';

const offsetOf = (account) => moment(account.now()).format('Z');

describe.each([
  ['America/New_York', '2026-03-08', '-05:00', '-04:00'],
  ['America/New_York', '2026-11-01', '-04:00', '-05:00'],
  ['Australia/Lord_Howe', '2026-04-05', '+11:00', '+10:30'],
  ['Australia/Lord_Howe', '2026-10-04', '+10:30', '+11:00'],
  ['Asia/Kathmandu', '2026-03-08', '+05:45', '+05:45'],
  ['America/Santiago', '2026-04-04', '-03:00', '-04:00'],
  ['America/Santiago', '2026-09-06', '-04:00', '-03:00'],
])('in %s around %s', (zone, date, offsetBefore, offsetAfter) => {
  const [eve, morrow] = [addDays(date, -1), addDays(date, 1)];
  let account;
  beforeEach(async () => {
    setTimeZone(zone);
    account = await openPlayer({ now: `${eve}T12:00` });
    expect(offsetOf(account)).toBe(offsetBefore);
  });
  afterEach(() => expect(offsetOf(account)).toBe(offsetAfter));

  test('the day has one set of daily quests', async () => {
    const rolledAt = [];
    for (let now = account.now(); now <= startOfDay(morrow); now += HOUR / 2) {
      if (await openAppAt(account, now)) rolledAt.push(now);
    }
    expect(rolledAt).toEqual([date, morrow].map(startOfDay));
    expect((await storedPeriods(account)).days).toEqual([eve, date, morrow]);
  });

  test("Sunday's last second hits this boss, and a session that runs past it hits the next", async () => {
    const [sunday, nextMonday] = [sundayOf(date), addDays(sundayOf(date), 1)];
    account.setNow(`${sunday}T23:59:59.999`);
    const { fight } = await train(account);
    expect(fight).toMatchObject({ weekStart: mondayOf(date), deadline: account.now() });
    await beginSquats(account);
    account.setNow(account.now() + 1);
    expect((await finishSession(account)).game).toMatchObject({
      fight: { weekStart: nextMonday, hp: 268 },
      streak: { days: 1, extended: false },
    });
    expect((await train(account)).streak.days).toBe(2);
  });
});

describe('flying from Tokyo to Los Angeles', () => {
  async function trainAndFly(departure, arrival) {
    setTimeZone('Asia/Tokyo');
    const account = await openPlayer({ now: `${march(1)}T12:00` });
    await openAppAt(account, departure);
    expect(offsetOf(account)).toBe('+09:00');
    const [quest] = (await train(account)).questsCompleted;
    setTimeZone('America/Los_Angeles');
    await openAppAt(account, arrival);
    expect(offsetOf(account)).toBe('-08:00');
    return { account, quest };
  }
  const periods = { fights: ['2026-02-23', march(2)], days: [march(1), march(2)] };

  test('lengthens Monday, with one boss and one set of quests', async () => {
    const { account, quest } = await trainAndFly(`${march(2)}T21:00`, `${march(2)}T14:00`);
    expect(await storedPeriods(account)).toEqual(periods);
    expect((await readQuests(account)).daily.deadline + 1).toBe(account.now() + 10 * HOUR);
    expect((await claimQuest(account, quest.id)).xp).toBe(quest.rewardXp);
    expect(await train(account)).toMatchObject({ fight: { hp: 236 }, streak: { days: 1 } });
  });

  test('can bring Sunday back, and Monday is then found as it was left', async () => {
    const { account, quest } = await trainAndFly(`${march(2)}T01:00`, `${march(1)}T18:00`);
    expect(await fightOf(account)).toMatchObject({ weekStart: '2026-02-23', status: 'active' });
    await openAppAt(account, march(2));
    expect(await storedPeriods(account)).toEqual(periods);
    expect(await readHome(account)).toMatchObject({ fight: { hp: 268 }, quests: [quest, {}, {}] });
  });
});

describe('with a wrong clock', () => {
  test('setting it back pays nothing twice', async () => {
    const account = await openPlayer();
    const [{ questsCompleted }] = await defeatBoss(account);
    const claimBoth = () =>
      Promise.all([claimBoss(account, march(2)), claimQuest(account, questsCompleted[0].id)]);
    await claimBoth();
    await openAppAt(account, march(10));
    expect(await openAppAt(account, march(2))).toBe(true);
    await defeatBoss(account);
    expect(await claimBoth()).toEqual([null, null]);
  });

  test('what was done in 2030 keeps its XP, and blocks neither the streak nor the next boss', async () => {
    const account = await openPlayer();
    await train(account);
    await openAppAt(account, '2030-01-07');
    await defeatBoss(account);
    await openAppAt(account, march(3));
    expect((await characterOf(account)).xpTotal).toBe(705);
    expect(await streakOf(account)).toBe(1);
    expect(await readBoss(account)).toMatchObject({
      fight: { hp: 268, status: 'active' },
      unclaimed: [],
    });
    await expect(claimBoss(account, '2030-01-07')).rejects.toThrow('has not been defeated');

    await openAppAt(account, march(9));
    expect(await fightOf(account)).toMatchObject({ weekStart: march(9), hp: 300 });
    expect(await readPastFights(account, null)).toMatchObject([{ weekStart: march(2) }]);
  });
});

test('three months away leave one escaped boss, no streak, and only the current periods', async () => {
  const account = await openPlayer();
  await train(account);
  expect((await readHome(account)).isComeback).toBe(false);
  await openAppAt(account, '2026-06-03');
  expect(await readPastFights(account, null)).toMatchObject([{ status: 'escaped' }]);
  expect(await readHome(account)).toMatchObject({ streak: 0, isComeback: true });
  expect(await storedPeriods(account)).toEqual({
    fights: [march(2), '2026-06-01'],
    days: [march(2), '2026-06-03'],
  });
});
