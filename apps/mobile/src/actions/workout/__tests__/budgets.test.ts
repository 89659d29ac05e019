import * as workout from '..';
import type { NodeAccount } from '../../../../../../dev/node/nodeAccount';
import { failEachStatement } from '../../../__tests__/support/faultSweep';
import { tableScans } from '../../../__tests__/support/tableScans';
import { readLogger } from '../../../queries/workout/readLogger';
import { editOf, logSquats, openLifter, startPlanned } from './lifter';

const GROWING =
  'sessions session_exercises entry own partner sets other exercise_summaries summary'.split(' ');

type Prepare = (account: NodeAccount, oldestId: number) => Promise<() => Promise<unknown>>;

const operations: [string, number, Prepare][] = [
  [
    'starting',
    15,
    async (account) => () =>
      workout.startSession(account, { kind: 'planned', routineId: 'full-body' }),
  ],
  [
    'repeating',
    15,
    async (account, sessionId) => () =>
      workout.startSession(account, { kind: 'repeat', sessionId }),
  ],
  [
    'ticking',
    4,
    async (account) => {
      const { squat } = await startPlanned(account);
      const session = await readLogger(account);
      return () => workout.tickSet(account, squat.setIds[0], session);
    },
  ],
  [
    'finishing in a new week',
    45,
    async (account) => {
      account.setNow('2026-03-08T23:50');
      await workout.tickSet(account, (await startPlanned(account)).bench.setIds[0]);
      account.setNow('2026-03-09T00:10');
      return () => workout.finishSession(account);
    },
  ],
  [
    'editing',
    35,
    async (account, oldestId) => {
      const edit = await editOf(account, oldestId, { weightKg: 50, reps: 20 });
      return () => workout.editSession(account, edit);
    },
  ],
  ['deleting', 35, async (account, oldestId) => () => workout.deleteSession(account, oldestId)],
];

test.each(operations)(
  '%s is all or nothing, in %d statements at most, with no scan',
  async (_, budget, prepare) => {
    const account = await openLifter();
    const { sessionId } = await logSquats(account, '70');
    await logSquats(account, '60');
    const statements = await failEachStatement(account, await prepare(account, sessionId));
    expect(statements.length).toBeLessThanOrEqual(budget);
    expect(await tableScans(account, statements, GROWING)).toEqual([]);
  },
);

test('the logger reads with no scan', async () => {
  const account = await openLifter();
  await startPlanned(account);
  const statements = await account.watch(() => readLogger(account));
  expect(statements).toHaveLength(5);
  expect(await tableScans(account, statements, GROWING)).toEqual([]);
});
