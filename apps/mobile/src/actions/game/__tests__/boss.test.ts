import { themes } from '@tokkun/content';

import { replaceCatalogPart } from '../../../db/catalogRepo';
import { readBoss, readPastFights } from '../../../queries/game/readBoss';
import { readHome } from '../../../queries/game/readHome';
import { readTitles } from '../../../queries/game/readTitles';
import { deleteSession } from '../../workout';
import { claimBoss } from '../claims';
import { equipTitle } from '../equipTitle';
import {
  changeDays,
  characterOf,
  defeatBoss,
  editSets,
  fightOf,
  march,
  openPlayer,
  train,
  openAppAt,
} from './player';

const [riftfall] = themes;
const [firstBoss, ...otherBosses] = riftfall.bossPool.E;
const WEEK = march(2);
const lastFight = async (account) => (await readPastFights(account, null))[0];

test('a victory pays 300 XP, two stats and a title exactly once, however fast the taps', async () => {
  const account = await openPlayer();
  const [, lastHit] = await defeatBoss(account);
  expect(lastHit).toMatchObject({
    damage: 160,
    hpBefore: 140,
    fight: { hp: 0, status: 'defeated' },
  });
  const [claim, second] = await Promise.all([claimBoss(account, WEEK), claimBoss(account, WEEK)]);
  expect(claim).toMatchObject({
    xp: 300,
    title: { name: firstBoss.title },
  });
  expect(claim.statGains.map(({ level, levelBefore }) => level - levelBefore)).toEqual([1, 1]);
  expect(second).toBeNull();
  expect((await characterOf(account)).xpTotal).toBe(940);
});

test('Sunday 23:59:59 is in time; then the boss escapes, pays nothing, and another appears', async () => {
  const account = await openPlayer();
  await openAppAt(account, `${march(8)}T23:59:59`);
  expect((await train(account)).fight).toMatchObject({
    weekStart: WEEK,
    hp: 268,
    status: 'active',
  });
  await openAppAt(account, march(9));
  expect(await lastFight(account)).toMatchObject({ weekStart: WEEK, status: 'escaped' });
  await expect(claimBoss(account, WEEK)).rejects.toThrow('has not been defeated');
  expect(await fightOf(account)).toMatchObject({ hp: 300, boss: { id: otherBosses[0].id } });
});

test("a rank-up and a change from six days to two alter only next week's fight", async () => {
  const account = await openPlayer({ profile: { daysPerWeek: 6 } });
  for (const sets of [100, 100, 100]) await train(account, sets);
  await changeDays(account, 2);
  await openAppAt(account, march(3));
  expect(await fightOf(account)).toMatchObject({ rank: 'E', maxHp: 600 });
  await openAppAt(account, march(9));
  expect(await fightOf(account)).toMatchObject({ rank: 'D', maxHp: 240 });
});

test('a victory can be claimed months later', async () => {
  const account = await openPlayer();
  await defeatBoss(account);
  await openAppAt(account, '2026-09-01');
  expect((await readHome(account)).unclaimed.bosses).toBe(1);
  expect((await readBoss(account)).unclaimed).toMatchObject([{ weekStart: WEEK }]);
  expect((await claimBoss(account, WEEK)).xp).toBe(300);
  expect((await readBoss(account)).unclaimed).toEqual([]);
});

test('beating the same boss again gives a numbered title, which can be equipped', async () => {
  const account = await openPlayer();
  await defeatBoss(account);
  await claimBoss(account, WEEK);
  for (let week = 1; week <= riftfall.bossPool.E.length; week += 1)
    await openAppAt(account, march(2 + 7 * week));
  await defeatBoss(account);
  const { title } = await claimBoss(account, account.today());
  await equipTitle(account, title.id);
  expect((await characterOf(account)).title).toBe(`${firstBoss.title} II`);

  const [newest, ...older] = await readTitles(account, null);
  expect(newest).toMatchObject({
    ...title,
    source: 'boss',
    worldName: riftfall.name,
    equipped: true,
  });
  expect(await readTitles(account, newest)).toEqual(older);
  await expect(equipTitle(account, title.id + 1)).rejects.toThrow('not earned');
  await equipTitle(account, null);
  expect((await characterOf(account)).title).toBeNull();
});

test.each([
  ['an unclaimed victory is active again', { claimed: false, on: 8, status: 'active', hp: 140 }],
  ['it has escaped after its deadline', { claimed: false, on: 9, status: 'escaped', hp: 140 }],
  ['a claimed victory stays', { claimed: true, on: 8, status: 'defeated', hp: 0 }],
])('with its damage deleted, %s', async (_, { on, ...expected }) => {
  const account = await openPlayer();
  const [{ sessionId }] = await defeatBoss(account);
  if (expected.claimed) await claimBoss(account, WEEK);
  await openAppAt(account, march(on));
  await deleteSession(account, sessionId);
  expect((await lastFight(account)) ?? (await fightOf(account))).toMatchObject(expected);
  expect((await characterOf(account)).xpTotal).toBe(expected.claimed ? 620 : 320);
});

test.each([
  ['wins an open fight', 8, 'defeated'],
  ['cannot win a closed one', 9, 'escaped'],
])('an edit %s', async (_, date, status) => {
  const account = await openPlayer();
  await train(account, 90);
  const { sessionId } = await train(account);
  await openAppAt(account, march(date));
  await editSets(account, sessionId, 90);
  await openAppAt(account, march(9));
  expect((await lastFight(account)).status).toBe(status);
});

test('a session that is deleted and logged again deals its 50 damage once', async () => {
  const account = await openPlayer();
  await deleteSession(account, (await train(account, 17)).sessionId);
  await train(account, 17);
  expect(await readBoss(account)).toMatchObject({
    fight: { hp: 250 },
    damageLog: [{ name: 'Free workout', damage: 50, finishedOn: WEEK }],
  });
});

test('a boss that leaves the catalog keeps its name and title', async () => {
  const account = await openPlayer();
  await defeatBoss(account);
  const bossPool = { ...riftfall.bossPool, E: otherBosses };
  const revised = { ...riftfall, bossPool };
  await account.writeWithCatalog((sql) => replaceCatalogPart(sql, 'themes', [revised]));
  expect(await fightOf(account)).toMatchObject({ boss: { name: firstBoss.name } });
  expect((await claimBoss(account, WEEK)).title.name).toBe(firstBoss.title);
});
