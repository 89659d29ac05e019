import { readBoss, readPastFights } from '../../../queries/game/readBoss';
import { readSessionDetail } from '../../../queries/progress/history';
import { changeTheme } from '../changeTheme';
import { claimBoss } from '../claims';
import { defeatBoss, editSets, fightOf, march, openPlayer, train, openAppAt } from './player';

let account;
let winning;
beforeEach(async () => {
  account = await openPlayer();
  [, winning] = await defeatBoss(account);
});

const readVictoryAtStake = async ({ sessionId }) =>
  (await readSessionDetail(account, sessionId)).stakes.victory;

test('last week’s victory is restored when its workout is edited down and then back', async () => {
  await openAppAt(account, march(10));
  await editSets(account, winning.sessionId, 5);
  expect(await readPastFights(account, null)).toMatchObject([{ status: 'escaped' }]);
  await editSets(account, winning.sessionId, 90);
  expect((await readBoss(account)).unclaimed).toMatchObject([{ weekStart: march(2) }]);
});

test('a victory keeps its boss and title after a change of world', async () => {
  const { boss } = await fightOf(account);
  await changeTheme(account, 'inkbound');
  expect(await fightOf(account)).toMatchObject({ themeId: 'riftfall', boss });
  expect((await claimBoss(account, march(2))).title.name).toBe(boss.title);
});

describe('the victory at stake in an edit', () => {
  test('names the damage that it needs', async () => {
    expect(await readVictoryAtStake(winning)).toEqual({
      bossName: winning.fight.boss.name,
      requiredDamage: 140,
    });
  });

  test('is none for a workout that the victory does not need', async () => {
    expect(await readVictoryAtStake(await train(account))).toBeNull();
  });

  test('is none once it is claimed', async () => {
    await claimBoss(account, march(2));
    expect(await readVictoryAtStake(winning)).toBeNull();
  });
});
