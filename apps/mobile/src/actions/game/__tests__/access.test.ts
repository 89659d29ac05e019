import { openNodeAccount } from '../../../../../../dev/node/nodeAccount';
import { readPastFights } from '../../../queries/game/readBoss';
import { readStory } from '../../../queries/game/readStory';
import { SubscriptionRequiredError } from '../../errors';
import { finishSession } from '../../workout';
import { claimBoss, claimQuest } from '../claims';
import { rollPeriods } from '../rollPeriods';
import {
  beginSquats,
  defeatBoss,
  editSets,
  fightOf,
  march,
  openPlayer,
  playMission,
  statusesOf,
  storedPeriods,
  train,
  openAppAt,
} from './player';

test('there is nothing to roll before onboarding', async () => {
  expect((await rollPeriods(await openNodeAccount())).hasChanged).toBe(false);
});

test('someone who never subscribed sees a preview, and starts on the day they subscribe', async () => {
  const account = await openPlayer({ access: 'locked' });
  expect((await fightOf(account)).hp).toBe(300);
  expect(await openAppAt(account, march(9))).toBe(true);
  await account.setAccess('active');
  await openAppAt(account, march(14));
  expect(await storedPeriods(account)).toEqual({ fights: [march(9)], days: [march(14)] });
  await playMission(account);
  expect(await statusesOf(account, 'weekly')).toEqual(['complete', 'complete', 'complete']);
});

test('a Saturday resubscription gets weekly quests that can be met', async () => {
  const account = await openPlayer();
  await account.setAccess('lapsed');
  await openAppAt(account, march(9));
  await openAppAt(account, march(14));
  await account.setAccess('active');
  await rollPeriods(account);
  await playMission(account);
  expect(await statusesOf(account, 'weekly')).toEqual(['complete', 'complete', 'complete']);
});

test('opening the app during a lapse adds no escaped boss to the history', async () => {
  const account = await openPlayer();
  await account.setAccess('lapsed');
  for (const date of [9, 16, 23]) await openAppAt(account, march(date));
  expect(await readPastFights(account, null)).toMatchObject([{ weekStart: march(2) }]);
});

test('claims wait for the subscription to come back', async () => {
  const account = await openPlayer();
  const [{ questsCompleted }] = await defeatBoss(account);
  await account.setAccess('lapsed');
  await expect(claimBoss(account, march(2))).rejects.toThrow(SubscriptionRequiredError);
  await expect(claimQuest(account, questsCompleted[0].id)).rejects.toThrow(
    SubscriptionRequiredError,
  );
  await account.setAccess('active');
  expect((await claimBoss(account, march(2))).xp).toBe(300);
});

test('a session begun before the lapse earns its XP and damage, while the story stands still', async () => {
  const account = await openPlayer();
  await beginSquats(account);
  await account.setAccess('lapsed');
  const story = await readStory(account);
  const { game } = await finishSession(account);
  expect(game).toMatchObject({ xp: { total: 65 }, fight: { hp: 268 }, chaptersFinished: [] });
  expect(await readStory(account)).toEqual({ ...story, paused: true });
});

test('a chapter met by a correction during a lapse completes when the subscription is back', async () => {
  const account = await openPlayer();
  const { objective } = account.catalog.getState().theme('riftfall').chapters[1];
  Object.assign(objective, { type: 'sets', target: 60 });
  const { sessionId } = await train(account);
  await account.setAccess('lapsed');
  await editSets(account, sessionId, 60);
  expect((await rollPeriods(account)).hasChanged).toBe(false);
  expect((await readStory(account)).chaptersDone).toBe(1);
  await account.setAccess('active');
  expect((await rollPeriods(account)).hasChanged).toBe(true);
  expect((await readStory(account)).chaptersDone).toBe(2);
});
