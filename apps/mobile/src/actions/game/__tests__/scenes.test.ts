import { themes } from '@tokkun/content';

import { openNodeAccount } from '../../../../../../dev/node/nodeAccount';
import { readFinale } from '../../../queries/game/readFinale';
import { readScene } from '../../../queries/game/readScene';
import { readStory } from '../../../queries/game/readStory';
import { createBackup } from '../../transfer';
import { restoreBackupText } from '../../transfer/__tests__/files';
import { deleteSession } from '../../workout';
import { changeTheme } from '../changeTheme';
import { markSceneSeen } from '../markSceneSeen';
import { openPlayer, playMission, train } from './player';

const FIRST_INTERLUDE = 'interlude-2-1';

let account;
beforeEach(async () => {
  account = await openPlayer();
});

const getStatus = async (sceneId, owner = account) =>
  (await readStory(owner)).scenes.find(({ id }) => id === sceneId).status;

async function trainTimes(count) {
  const outcomes = [];
  while (outcomes.length < count) outcomes.push(await train(account));
  return outcomes;
}

test('each early workout reports the scene that it unlocked', async () => {
  const sceneIds = (await trainTimes(3)).map(({ unlockedSceneId }) => unlockedSceneId);
  expect(sceneIds).toEqual(['chapter-2', FIRST_INTERLUDE, 'chapter-3']);
});

test('a mission unlocks no scene', async () => {
  expect((await playMission(account)).unlockedSceneId).toBeNull();
});

test('a script can be read only once its scene is unlocked', async () => {
  await train(account);
  expect(await readScene(account, FIRST_INTERLUDE)).toBeNull();
  await train(account);
  expect((await readScene(account, FIRST_INTERLUDE)).script).toEqual(
    themes[0].interludes[0].script,
  );
});

test('a locked scene cannot be marked as seen', async () => {
  await train(account);
  await markSceneSeen(account, FIRST_INTERLUDE);
  expect(await getStatus(FIRST_INTERLUDE)).toBe('locked');
});

describe('a seen interlude', () => {
  let sessionId;
  beforeEach(async () => {
    [, { sessionId }] = await trainTimes(2);
    await markSceneSeen(account, FIRST_INTERLUDE);
  });

  test('stays unlocked when its workout is deleted', async () => {
    await deleteSession(account, sessionId);
    expect(await getStatus(FIRST_INTERLUDE)).toBe('seen');
  });

  test('is still seen after a backup is restored', async () => {
    const restored = await openNodeAccount();
    await restoreBackupText(restored, (await createBackup(account)).text);
    expect(await getStatus(FIRST_INTERLUDE, restored)).toBe('seen');
  });

  test('does not mark its counterpart in another world', async () => {
    await changeTheme(account, themes[1].id);
    await trainTimes(2);
    expect(await getStatus(FIRST_INTERLUDE)).toBe('new');
  });
});

test('the hundredth workout unlocks the finale, with the totals and the next world', async () => {
  await trainTimes(99);
  expect(await readFinale(account)).toBeNull();
  expect((await train(account)).unlockedSceneId).toBe('finale');
  expect(await readFinale(account)).toMatchObject({
    story: { sessions: 100, sets: 500, reps: 5000 },
    nextWorldId: themes[1].id,
  });
});
