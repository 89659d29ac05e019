import { missions } from '@tokkun/content';

import { openNodeAccount } from '../../../../../../dev/node/nodeAccount';
import { readBoss } from '../../../queries/game/readBoss';
import { readHistoryPage } from '../../../queries/progress/history';
import { createBackup } from '../../transfer';
import { restoreBackupText } from '../../transfer/__tests__/files';
import * as workout from '../../workout';
import { active } from '../../workout/__tests__/lifter';
import { claimBoss, claimQuest } from '../claims';
import {
  beginSquats,
  describeWeek,
  doRoutine,
  fightOf,
  march,
  openPlayer,
  questsOf,
  statusesOf,
  streakOf,
  train,
  openAppAt,
} from './player';

let account;
beforeEach(async () => (account = await openPlayer()));

const setTime = (date, time) => account.setNow(`${march(date)}T${time}`);
const startMonday = () =>
  workout.startSession(account, { kind: 'planned', routineId: 'full-body-a' });

async function tickSets(count) {
  const sets = (await active(account)).exercises.flatMap((exercise) => exercise.sets);
  for (const { id } of sets.filter(({ done }) => !done).slice(0, count)) {
    await workout.tickSet(account, id);
  }
}

async function describeHistory() {
  return (await readHistoryPage(account, null)).map(
    ({ day, startedAt, endedAt }) => `${day}: ${(endedAt - startedAt) / 60_000} min`,
  );
}

test('8 sets left on Monday and a workout on Wednesday are two workouts, and both count', async () => {
  await startMonday();
  setTime(2, '09:25');
  await tickSets(8);
  await doRoutine(account, 4, 'B');
  expect(await describeHistory()).toEqual([`${march(4)}: 0 min`, `${march(2)}: 25 min`]);
  expect(await describeWeek(account)).toBe('2 A done, 4 B done, 6 C due');
  expect(await streakOf(account)).toBe(2);
});

test('a mission left for three weeks is a workout of its own day', async () => {
  const source = { kind: 'mission', missionId: missions[0].id };
  await workout.startSession(account, source);
  setTime(2, '09:06');
  await tickSets(8);
  setTime(25, '09:13');
  expect(await workout.startSession(account, source)).toMatchObject({ resumed: false });
  await tickSets(1);
  expect((await workout.finishSession(account)).game.streak).toEqual({ days: 1, extended: true });
  expect(await describeHistory()).toEqual([`${march(25)}: 0 min`, `${march(2)}: 6 min`]);
});

describe.each([
  ['Friday', '18:00', 6],
  ['Sunday, after which the week has rolled', '23:30', 8],
])('a winning workout left on %s', (_, time, date) => {
  let result;
  beforeEach(async () => {
    for (const sets of [74, 74]) await train(account, sets);
    expect((await fightOf(account)).hp).toBe(28);
    await openAppAt(account, `${march(date)}T${time}`);
    await beginSquats(account);
    if (date === 8) await openAppAt(account, `${march(9)}T00:10`);
    setTime(9, '09:00');
    result = await workout.finishIdleSession(account);
  });

  test('is a victory that waits to be claimed', async () => {
    expect(result.game.fight).toMatchObject({ weekStart: march(2), status: 'defeated' });
    expect((await readBoss(account)).unclaimed).toMatchObject([{ weekStart: march(2) }]);
    expect((await claimBoss(account, march(2))).xp).toBe(300);
  });

  test('leaves Monday’s boss and quests alone', async () => {
    expect((await fightOf(account)).hp).toBe(300);
    expect(await statusesOf(account, 'daily')).toEqual(['open', 'open', 'open']);
  });

  test('revives no expired quest reward', async () => {
    expect(result.game.questsCompleted).toEqual([]);
    await expect(claimQuest(account, `daily:${march(date)}:sessions`)).rejects.toThrow('expired');
  });
});

test('Start at 07:30, with training from 19:00 to 19:30, is 30 minutes', async () => {
  setTime(2, '07:30');
  await startMonday();
  setTime(2, '19:00');
  await tickSets(1);
  setTime(2, '19:30');
  await tickSets(7);
  expect((await workout.finishSession(account)).durationSeconds).toBe(30 * 60);
});

test.each(['00:30', '07:00'])(
  'a 20:00 countdown started on Tuesday at 21:00 is Tuesday’s 20 minutes on Wednesday at %s',
  async (time) => {
    setTime(3, '21:00');
    await workout.startSession(account, { kind: 'empty' });
    await workout.addExercises(account, ['brisk-walk']);
    const setId = (await active(account)).exercises[0].sets[0].id;
    await workout.typeSetValue(account, { setId, field: 'seconds', text: '20:00' });
    await workout.startCountdown(account, setId);
    setTime(4, time);
    await workout.resumeSession(account);
    await workout.finishIdleSession(account);
    expect((await active(account)) === null).toBe(time === '07:00');
    await workout.finishSession(account);
    expect(await describeHistory()).toEqual([`${march(3)}: 20 min`]);
  },
);

test('a session that is idle all day does not finish itself before midnight', async () => {
  await beginSquats(account);
  setTime(2, '23:59');
  expect(await workout.finishIdleSession(account)).toBeNull();
});

test('a restore finishes an idle winning workout before it sets the new week’s quests', async () => {
  for (const sets of [74, 74]) await train(account, sets);
  await beginSquats(account);
  const restored = await openNodeAccount({ now: `${march(9)}T09:00` });
  await restoreBackupText(restored, (await createBackup(account)).text);
  expect((await questsOf(restored, 'weekly')).map(({ rewardXp }) => rewardXp)).toEqual([
    40, 40, 40,
  ]);
});
