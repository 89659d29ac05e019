import { LIMITS } from '@tokkun/rules';

import { logSession } from '../../../../../../dev/scenarios/sessions';
import { readHome } from '../../../queries/game/readHome';
import { readFinisherOffer } from '../../../queries/game/weekPlanView';
import { readReminders } from '../../../queries/settings/readReminders';
import { pauseTraining } from '../../plan';
import {
  doRoutine,
  fightOf,
  followPlan,
  logPastSquats,
  march,
  openPlayer,
  playMission,
  select,
  train,
  openAppAt,
} from './player';

async function followHome(account, firstDate) {
  for (let date = firstDate; date <= 8; date += 1) {
    await openAppAt(account, `${march(date)}T18:00`);
    const { today } = await readHome(account);
    if (today.kind === 'workout') await followPlan(account);
    for (const { id } of today.extras) await playMission(account, id);
  }
}

test.each([
  ['no limits', {}],
  ['every limit and 15 minutes', { limits: LIMITS, maxMinutes: 15 }],
])('doing what Home lists wins the fight with %s', async (_, profile) => {
  const account = await openPlayer({ profile });
  await followHome(account, 2);
  expect((await fightOf(account)).status).toBe('defeated');
});

test('a Saturday sign-up meets the goal that Home sets', async () => {
  const account = await openPlayer({ now: `${march(7)}T09:00` });
  const goal = { outlook: 'out-of-reach', damageGoal: 74 };
  expect((await readHome(account)).weekPlan).toMatchObject({ ...goal, damageDealt: 0 });
  await followHome(account, 7);
  expect((await readHome(account)).weekPlan).toEqual({ ...goal, damageDealt: 74, sessions: [] });
});

test("a mission's records are stored but not announced", async () => {
  const account = await openPlayer();
  const source = { kind: 'mission', missionId: 'lights-out' };
  expect((await logSession(account, { source })).records).toEqual([]);
  expect(await select(account, 'SELECT * FROM records')).toHaveLength(6);
});

describe('the finisher', () => {
  let account;
  beforeEach(async () => {
    account = await openPlayer();
  });

  test('after a full-body workout is for the whole body', async () => {
    const { sessionId } = await doRoutine(account, 2, 'A');
    expect(await readFinisherOffer(account, sessionId)).toMatchObject({
      id: 'whole-body-cool-down',
      minutes: 6,
      damage: 37,
    });
  });

  test('after squats is for the legs', async () => {
    await openAppAt(account, march(3));
    const { sessionId } = await train(account);
    expect((await readFinisherOffer(account, sessionId)).id).toBe('leg-cool-down');
  });

  test('is not offered after a mission', async () => {
    await openAppAt(account, march(3));
    const source = { kind: 'mission', missionId: 'lights-out' };
    const { sessionId } = await logSession(account, { source });
    expect(await readFinisherOffer(account, sessionId)).toBeNull();
  });

  test("is not offered for yesterday's workout", async () => {
    await openAppAt(account, `${march(3)}T18:00`);
    const { sessionId } = await logPastSquats(account, march(2));
    expect(await readFinisherOffer(account, sessionId)).toBeNull();
  });
});

describe('the reminder of a nearly defeated boss', () => {
  let account;
  const readBossReminders = async () =>
    (await readReminders(account)).filter(({ body }) => body.includes('HP left'));

  async function weakenBoss(date) {
    await openAppAt(account, `${march(date)}T09:00`);
    await train(account, 90);
    await train(account, 63);
  }

  beforeEach(async () => {
    account = await openPlayer();
  });

  test('is absent while one mission is not enough', async () => {
    await train(account, 90);
    expect(await readBossReminders()).toEqual([]);
  });

  test('comes on the next day', async () => {
    await weakenBoss(2);
    expect(await readBossReminders()).toEqual([
      {
        date: march(3),
        title: 'One more hit wins the fight',
        body: 'The Letterbox Hound: 21 HP left. One easy 6-minute session would finish it.',
      },
    ]);
  });

  test("shares a workout's reminder", async () => {
    await weakenBoss(3);
    const reminders = (await readReminders(account)).filter(({ date }) => date === march(4));
    expect(reminders).toMatchObject([
      { title: expect.stringContaining('Full body B'), body: expect.stringContaining('HP left') },
    ]);
  });

  test('is not repeated once its day has passed', async () => {
    await weakenBoss(2);
    await openAppAt(account, march(4));
    expect(await readBossReminders()).toEqual([]);
  });

  test('waits for the end of a pause', async () => {
    await weakenBoss(2);
    await pauseTraining(account, { firstDay: march(3), lastDay: march(6) });
    expect(await readBossReminders()).toMatchObject([{ date: march(7) }]);
  });

  test('is withdrawn by a victory', async () => {
    await weakenBoss(2);
    await playMission(account);
    expect(await readBossReminders()).toEqual([]);
  });
});
