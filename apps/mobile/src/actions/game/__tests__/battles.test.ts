import { themes } from '@tokkun/content';
import { getBossQuote, listLandedHits } from '@tokkun/rules';

import { readBestiary } from '../../../queries/game/readBestiary';
import { readBoss } from '../../../queries/game/readBoss';
import { readWeekSummary } from '../../../queries/game/readWeekSummary';
import { readMissions } from '../../../queries/workout/readMissions';
import { changeTheme } from '../changeTheme';
import { introduceFight } from '../introduceFight';
import { beginSquats, defeatBoss, march, openPlayer, trainOn, openAppAt } from './player';

const [riftfall] = themes;
const [hound] = riftfall.bossPool.E;

test.each([
  [300, hound.taunt],
  [150, hound.taunt],
  [149, hound.rage],
  [0, hound.lastWords],
])('a boss at %i of 300 HP says "%s"', (hp, expected) => {
  expect(getBossQuote(riftfall, { rank: 'E', boss: hound, hp, maxHp: 300 })).toBe(expected);
});

test('sessions after the final blow are not hits', async () => {
  const account = await openPlayer();
  await trainOn(account, [2, 3, 4, 5], 50);
  const { fight, damageLog } = await readBoss(account);
  expect(listLandedHits(fight, damageLog).map(({ day }) => day)).toEqual([4, 3, 2].map(march));
});

describe('introduceFight', () => {
  test('skips the first fight', async () => {
    expect(await introduceFight(await openPlayer())).toBeNull();
  });

  test('returns the opening only once', async () => {
    const account = await openPlayer();
    await openAppAt(account, `${march(9)}T08:00`);
    expect(await introduceFight(account)).toMatchObject({ fight: { weekStart: march(9) } });
    expect(await introduceFight(account)).toBeNull();
  });

  test('names the last fight after weeks away', async () => {
    const account = await openPlayer();
    await openAppAt(account, `${march(26)}T08:00`);
    expect(await introduceFight(account)).toMatchObject({ previousWeekStart: march(2) });
  });

  test('waits while a session is running', async () => {
    const account = await openPlayer();
    await openAppAt(account, `${march(9)}T08:00`);
    await beginSquats(account);
    expect(await introduceFight(account)).toBeNull();
  });
});

test('a boss stays defeated in the bestiary when it returns', async () => {
  const account = await openPlayer();
  await trainOn(account, [2, 3, 4], 50);
  await openAppAt(account, `${march(9)}T08:00`);
  await openAppAt(account, `${march(16)}T08:00`);
  expect(await readFirstStatuses(account, riftfall)).toEqual(['defeated', 'met', 'unknown']);
});

async function readFirstStatuses(account, world) {
  const { entries } = await readBestiary(account, world.id);
  return entries.slice(0, 3).map(({ status }) => status);
}

test('a boss stays met when a change of world replaces it mid-fight', async () => {
  const account = await openPlayer();
  await changeTheme(account, themes[1].id);
  expect(await readFirstStatuses(account, riftfall)).toEqual(['met', 'unknown', 'unknown']);
});

test.each([
  ['the current world', riftfall, ['defeated', 'outgrown', 'unknown']],
  ['another world', themes[1], ['outgrown', 'outgrown', 'unknown']],
])('rank D reveals the unmet rank E bosses of %s', async (_, world, expected) => {
  const account = await openPlayer();
  await trainOn(account, [2, 3, 4, 5], 90);
  expect(await readFirstStatuses(account, world)).toEqual(expected);
});

test('a week’s summary counts only its own sessions', async () => {
  const account = await openPlayer();
  await trainOn(account, [2, 8, 9]);
  expect(await readWeekSummary(account, march(2))).toMatchObject({
    sessionCount: 2,
    setCount: 10,
    damage: 64,
    trainedWeekdays: [0, 6],
  });
});

test.each([
  [8, true],
  [9, false],
])('after a victory, the missions of %i March have isBossDefeated %s', async (date, expected) => {
  const account = await openPlayer();
  await defeatBoss(account);
  await openAppAt(account, `${march(date)}T08:00`);
  expect((await readMissions(account)).isBossDefeated).toBe(expected);
});
