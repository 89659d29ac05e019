import { missions } from '@tokkun/content';
import { DAYS_PER_WEEK } from '@tokkun/rules';

import { readWeeklyXp } from '../../../queries/game/progress';
import { readHome } from '../../../queries/game/readHome';
import { deleteSession } from '../../workout';
import { claimQuest } from '../claims';
import {
  changeDays,
  characterOf,
  defeatBoss,
  fightOf,
  followPlan,
  march,
  openPlayer,
  playMission,
  questsOf,
  statusesOf,
  train,
  openAppAt,
} from './player';

const ALL_OPEN = ['open', 'open', 'open'];
const ALL_COMPLETE = ['complete', 'complete', 'complete'];

describe.each(DAYS_PER_WEEK)('at %i days a week', (daysPerWeek) => {
  test.each([2, 5, 7, 8])(
    'a sign-up on %i March can meet every quest of that week',
    async (first) => {
      const account = await openPlayer({ now: march(first), profile: { daysPerWeek } });
      expect(await statusesOf(account, 'weekly')).toEqual(ALL_OPEN);
      for (let date = first; date <= 8; date += 1) {
        await openAppAt(account, march(date));
        expect(await statusesOf(account, 'daily')).toEqual(ALL_OPEN);
        if ((await readHome(account)).today.kind === 'rest') continue;
        await followPlan(account);
        expect(await statusesOf(account, 'daily')).toEqual(ALL_COMPLETE);
      }
      if ((await characterOf(account)).xpTotal === 0) await playMission(account);
      expect(await statusesOf(account, 'weekly')).toEqual(ALL_COMPLETE);
    },
  );
});

test("any one mission completes a rest day's quests, also after a missed day", async () => {
  for (const { id } of missions) {
    const account = await openPlayer();
    await openAppAt(account, march(3));
    await playMission(account, id);
    expect(await statusesOf(account, 'daily')).toEqual(ALL_COMPLETE);
  }
});

test('a claim pays once, can raise the rank, deals no damage, and shows in the chart', async () => {
  const account = await openPlayer({ profile: { daysPerWeek: 6 } });
  const [quest] = (await train(account, 95)).questsCompleted;
  await train(account, 94);
  const { after, fight } = await train(account, 94);
  expect(after).toMatchObject({ xpTotal: 999, rank: 'E' });
  expect(
    await Promise.all([claimQuest(account, quest.id), claimQuest(account, quest.id)]),
  ).toMatchObject([{ xp: quest.rewardXp, rankUp: { from: 'E', to: 'D' } }, null]);
  expect((await fightOf(account)).hp).toBe(fight.hp);
  const weeks = await account.db.read((sql) => readWeeklyXp(sql, march(15)));
  expect(weeks.map(({ xp }) => xp)).toEqual([...Array(10).fill(0), 999 + quest.rewardXp, 0]);
});

test('an unclaimed reward is gone at midnight, and three new quests appear', async () => {
  const account = await openPlayer();
  const [quest] = (await train(account)).questsCompleted;
  account.setNow(march(3));
  await expect(claimQuest(account, quest.id)).rejects.toThrow('expired');
  expect(await statusesOf(account, 'daily')).toEqual(ALL_OPEN);
});

test('deleting the work reopens an unclaimed quest, while a claimed one stays paid', async () => {
  const account = await openPlayer();
  const {
    sessionId,
    questsCompleted: [quest],
  } = await train(account);
  await deleteSession(account, sessionId);
  await expect(claimQuest(account, quest.id)).rejects.toThrow('not complete');

  const second = await train(account);
  await claimQuest(account, quest.id);
  await deleteSession(account, second.sessionId);
  expect(await statusesOf(account, 'daily')).toEqual(['claimed', 'open', 'open']);
  expect((await train(account)).questsCompleted).toEqual([]);
  expect((await characterOf(account)).xpTotal).toBe(65 + quest.rewardXp);
});

test('targets stay as they were created when the plan changes', async () => {
  const account = await openPlayer();
  const before = await questsOf(account, 'weekly');
  await changeDays(account, 6);
  await openAppAt(account, march(3));
  expect(await questsOf(account, 'weekly')).toEqual(before);
});

test.each([
  ['in the week after a victory over 300 HP', { isDefeated: true, date: 9, expectedXp: 40 }],
  ['two weeks after a victory', { isDefeated: true, date: 16, expectedXp: 24 }],
  ['in the week after an escape', { isDefeated: false, date: 9, expectedXp: 24 }],
])('weekly quest rewards %s', async (_, { isDefeated, date, expectedXp }) => {
  const account = await openPlayer();
  if (isDefeated) await defeatBoss(account);
  await openAppAt(account, march(date));
  const quests = await questsOf(account, 'weekly');
  expect(quests.map(({ rewardXp }) => rewardXp)).toEqual([expectedXp, expectedXp, expectedXp]);
});
