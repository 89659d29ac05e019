import { themes } from '@tokkun/content';

import { openNodeAccount } from '../../../../../../dev/node/nodeAccount';
import { scenarios } from '../../../../../../dev/scenarios';
import { readHome } from '../../../queries/game/readHome';
import { readStory } from '../../../queries/game/readStory';
import { readTitles } from '../../../queries/game/readTitles';
import { deleteSession } from '../../workout';
import { changeTheme } from '../changeTheme';
import { claimBoss } from '../claims';
import { defeatBoss, fightOf, march, openPlayer, train } from './player';

const [riftfall, wilds] = themes;

test('the first session finishes chapter 1, whose reward adds no XP and outlives the session', async () => {
  const account = await openPlayer();
  const { sessionId, chaptersFinished, after } = await train(account);
  const { title, reward } = riftfall.chapters[0];
  expect(chaptersFinished).toEqual([{ number: 1, title, reward }]);
  expect(after.xpTotal).toBe(65);

  await deleteSession(account, sessionId);
  expect((await readStory(account)).chapters.slice(0, 3)).toMatchObject([
    { status: 'done', progress: 1 },
    { status: 'active', progress: 0 },
    { status: 'locked' },
  ]);
  expect((await train(account)).chaptersFinished).toEqual([]);
});

test('another world restarts the story and renames the rest; XP, stats, titles and HP stay', async () => {
  const account = await openNodeAccount();
  await scenarios['chapter-5'].play(account, account.setNow);
  await train(account);
  const [before, titles] = [await readHome(account), await readTitles(account, null)];
  await changeTheme(account, wilds.id);

  const { character, fight, quests } = await readHome(account);
  expect(character).toEqual({
    ...before.character,
    classTitle: wilds.classTitle,
    rankName: wilds.rankNames[character.rank],
  });
  expect(fight.hp).toBe(before.fight.hp);
  expect(wilds.bossPool[fight.rank]).toContainEqual(expect.objectContaining(fight.boss));
  for (const { type, name, line } of quests)
    expect(wilds.quests[type]).toContainEqual({ name, line });
  expect(await readTitles(account, null)).toEqual(titles);
  expect((await readStory(account)).chapters[0]).toMatchObject({ status: 'active', progress: 0 });
});

test('a claimed fight keeps its boss and title after a change of world', async () => {
  const account = await openPlayer();
  await defeatBoss(account);
  const { title } = await claimBoss(account, march(2));
  await changeTheme(account, wilds.id);
  expect((await fightOf(account)).boss).toMatchObject({
    id: themes[0].bossPool.E[0].id,
    title: title.name,
  });
});

test('a chapter pays once in each world, and an earlier story leaves this one alone', async () => {
  const account = await openPlayer();
  const first = await train(account);
  await changeTheme(account, wilds.id);
  expect((await train(account)).chaptersFinished).toMatchObject([
    { reward: wilds.chapters[0].reward },
  ]);
  await changeTheme(account, riftfall.id);
  await deleteSession(account, first.sessionId);
  expect((await readStory(account)).chapters[0]).toMatchObject({ progress: 0, rewardPaid: true });
  expect((await train(account)).chaptersFinished).toMatchObject([{ number: 1, reward: null }]);
});

test('choosing the current world, or one that does not exist, keeps the story', async () => {
  const account = await openPlayer();
  await train(account);
  await changeTheme(account, riftfall.id);
  await expect(changeTheme(account, 'nowhere')).rejects.toThrow('no longer available');
  expect((await readStory(account)).chaptersDone).toBe(1);
});
