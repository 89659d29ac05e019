import { themes } from '@tokkun/content';

import { openNodeAccount } from '../../../../../../dev/node/nodeAccount';
import { scenarios } from '../../../../../../dev/scenarios';
import { readHome } from '../../../queries/game/readHome';
import { deleteSession } from '../../workout';
import {
  characterOf,
  followPlan,
  march,
  openPlayer,
  playMission,
  train,
  openAppAt,
} from './player';

test('65 XP on top of 990 is a rank-up, but not when 1,000 is passed for the second time', async () => {
  const account = await openNodeAccount();
  await scenarios['xp-990'].play(account, account.setNow);
  const outcome = await train(account);
  expect(outcome).toMatchObject({
    xp: { total: 65 },
    rankUp: { to: 'D', name: themes[0].rankNames.D },
  });
  expect(JSON.parse(JSON.stringify(outcome))).toEqual(outcome);

  await deleteSession(account, outcome.sessionId);
  expect(await characterOf(account)).toMatchObject({ xpTotal: 990, rank: 'D', fraction: 0 });
  expect((await train(account)).rankUp).toBeNull();
});

test('Home always has a workout to start', async () => {
  const account = await openPlayer();
  async function offer() {
    const { kind, trained, workout } = (await readHome(account)).today;
    return [kind, trained, workout.date];
  }
  expect(await offer()).toEqual(['workout', false, march(2)]);
  await playMission(account);
  expect(await offer()).toEqual(['workout', true, march(2)]);
  await followPlan(account);
  expect(await offer()).toEqual(['trained', true, march(4)]);
  await openAppAt(account, march(7));
  expect(await offer()).toEqual(['rest', false, march(9)]);
});
