import { missions } from '@tokkun/content';

import { tickAll } from '../../../../../../dev/scenarios/sessions';
import { march, openPlayer } from '../../../actions/game/__tests__/player';
import { finishSession, startSession } from '../../../actions/workout';
import { countTrophies, readRecordsOf } from '../../../db/recordRepo';
import { findLiveRecord } from '../../../features/logger/loggerState';
import { readLogger } from '../../workout/readLogger';
import { readSessionDetail } from '../history';

const [mission] = missions;

let account;
beforeEach(async () => {
  account = await openPlayer();
  await startSession(account, { kind: 'mission', missionId: mission.id });
  await tickAll(account);
});

test('a mission’s set that beats a record is not marked in the logger', async () => {
  const session = await readLogger(account);
  const exercise = { ...session.exercises[0], target: null, records: { seconds: 1 } };
  expect(findLiveRecord(session, exercise, exercise.sets[0].id)).toBeUndefined();
});

describe('a finished mission’s records', () => {
  let sessionId;
  beforeEach(async () => ({ sessionId } = await finishSession(account)));

  test('are stored', async () => {
    const { exerciseId } = mission.steps[0];
    expect(await account.db.read((sql) => readRecordsOf(sql, [exerciseId]))).toHaveLength(1);
  });

  test('are no trophies in History', async () => {
    expect(await readSessionDetail(account, sessionId)).toMatchObject({
      records: [],
      recordCount: 0,
    });
  });

  test('are not counted for the month', async () => {
    expect(await account.db.read((sql) => countTrophies(sql, [march(1), march(31)]))).toBe(0);
  });
});
