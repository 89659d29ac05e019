import { readWeeklyXp } from '../../../queries/game/progress';
import { readPastFights } from '../../../queries/game/readBoss';
import { readHome } from '../../../queries/game/readHome';
import { readHistoryPage, readSessionDetail } from '../../../queries/progress/history';
import { SubscriptionRequiredError } from '../../errors';
import {
  characterOf,
  describeWeek,
  doRoutine,
  editSets,
  fightOf,
  firstWeekMarks,
  logPastSquats,
  march,
  openPlayer,
  questsOf,
  redate,
  streakOf,
  trainOn,
  openAppAt,
} from './player';

const BEFORE_SUBSCRIPTION = '2026-02-27';
let account;
beforeEach(async () => (account = await openPlayer()));

const hasProgress = async (scope) =>
  (await questsOf(account, scope)).some(({ progress }) => progress > 0);
const readLastWeeksXp = async () =>
  (await account.db.read((sql) => readWeeklyXp(sql, account.today())))
    .slice(-2)
    .map(({ xp }) => xp);

describe('a past workout', () => {
  test('on a missed day fulfils it, and joins the two streaks', async () => {
    await trainOn(account, [2, 6]);
    const { game } = await logPastSquats(account, march(4), { routineId: 'full-body-b' });
    expect(game.streak.days).toBe(3);
    expect(await describeWeek(account)).toContain('4 B done');
    expect(await readHome(account)).toMatchObject({ streak: 3, bestStreak: 3 });
  });

  test('in this week counts for the boss and the weekly quests, but not today’s', async () => {
    await openAppAt(account, march(5));
    expect((await logPastSquats(account, march(4))).game).toMatchObject({
      xp: { total: 65 },
      fight: { hp: 268 },
    });
    expect([await hasProgress('weekly'), await hasProgress('daily')]).toEqual([true, false]);
  });

  test('in a closed week earns XP for that week, and nothing else', async () => {
    await openAppAt(account, march(10));
    const { sessionId } = await logPastSquats(account, march(6));
    expect(await readSessionDetail(account, sessionId)).toMatchObject({ xp: 65, damage: 0 });
    expect(await readLastWeeksXp()).toEqual([65, 0]);
    expect([await fightOf(account), ...(await readPastFights(account, null))]).toMatchObject([
      { hp: 300 },
      { hp: 300 },
    ]);
    expect(await hasProgress('weekly')).toBe(false);
  });

  test('before the first subscription counts like an import', async () => {
    expect(await logPastSquats(account, BEFORE_SUBSCRIPTION)).toBeNull();
    expect(await readHistoryPage(account, null)).toMatchObject([{ xp: null, recordCount: 1 }]);
    expect(await readHome(account)).toMatchObject({ streak: 0, character: { xpTotal: 0 } });
  });

  test.each([
    ['tomorrow', { timing: { day: march(3), time: '08:00' } }, 'in the future'],
    ['later today', { timing: { day: march(2), time: '09:01' } }, 'in the future'],
    ['on 30 February', { timing: { day: '2026-02-30', time: '08:00' } }, 'Choose a date'],
    ['of no length', { durationMinutes: 0 }, 'whole minutes'],
    ['with no sets', { sets: 0 }, 'at least one set'],
  ])('%s is refused', async (_, changes, message) => {
    await expect(logPastSquats(account, march(2), changes)).rejects.toThrow(message);
  });

  test('needs an active subscription', async () => {
    await account.setAccess('lapsed');
    await expect(logPastSquats(account, march(2))).rejects.toThrow(SubscriptionRequiredError);
  });
});

describe('a new date', () => {
  test('moves the streak day and the fulfilled workout', async () => {
    await trainOn(account, [2]);
    const { sessionId } = await doRoutine(account, 5, 'B');
    await redate(account, sessionId, march(4));
    expect(await firstWeekMarks(account)).toBe('trained rest trained rest planned rest rest');
    expect(await describeWeek(account)).toContain('4 B done');
    expect(await streakOf(account)).toBe(2);
  });

  test('gives a tied record to the workout that is now earlier', async () => {
    const [, { sessionId }] = await trainOn(account, [3, 4]);
    await redate(account, sessionId, march(2));
    expect((await readSessionDetail(account, sessionId)).records).toMatchObject([
      { day: march(2) },
    ]);
  });

  test('in another week moves the XP in the chart, but not the damage or the quests', async () => {
    const [{ sessionId }] = await trainOn(account, [6]);
    await openAppAt(account, `${march(10)}T09:00`);
    await redate(account, sessionId, march(10));
    expect(await readLastWeeksXp()).toEqual([0, 65]);
    expect([await fightOf(account), ...(await readPastFights(account, null))]).toMatchObject([
      { hp: 300 },
      { hp: 268 },
    ]);
    expect(await hasProgress('weekly')).toBe(false);
  });

  test('in this week gives a workout that never dealt damage its one fight', async () => {
    await openAppAt(account, march(10));
    await redate(account, (await logPastSquats(account, march(8))).sessionId, march(9));
    expect((await fightOf(account)).hp).toBe(268);
  });

  test('before the first subscription takes its XP away', async () => {
    const [{ sessionId }] = await trainOn(account, [2]);
    await redate(account, sessionId, BEFORE_SUBSCRIPTION);
    expect(await readHome(account)).toMatchObject({ streak: 0, character: { xpTotal: 0 } });
  });

  test('before the first subscription and back again credits only its first fight', async () => {
    const [{ sessionId }] = await trainOn(account, [6]);
    await openAppAt(account, march(10));
    for (const day of [BEFORE_SUBSCRIPTION, march(9)]) await redate(account, sessionId, day);
    expect((await characterOf(account)).xpTotal).toBe(65);
    expect([await fightOf(account), ...(await readPastFights(account, null))]).toMatchObject([
      { hp: 300 },
      { hp: 268 },
    ]);
  });
});

test.each([
  ['start keeps the duration', { timing: { day: march(2), time: '06:15' } }, '06:15:00', 40],
  ['duration keeps the start', { durationMinutes: 55 }, '08:00:00', 55],
])('a new %s', async (_, changes, expectedTime, expectedMinutes) => {
  const { sessionId } = await logPastSquats(account, march(2));
  await editSets(account, sessionId, 5, changes);
  const { startTime, startedAt, endedAt } = await readSessionDetail(account, sessionId);
  expect([startTime, (endedAt - startedAt) / 60_000]).toEqual([expectedTime, expectedMinutes]);
});
