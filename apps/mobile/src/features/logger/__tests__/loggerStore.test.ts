import { SECOND } from '@tokkun/rules';

import { addSet, joinSuperset, startCountdown } from '../../../actions/workout';
import { active, openLifter, startPlanned } from '../../../actions/workout/__tests__/lifter';
import { openLogger } from '../loggerStore';

async function open() {
  const account = await openLifter();
  const ids = await startPlanned(account);
  const failures: unknown[] = [];
  const logger = (await openLogger(account, (error) => failures.push(error)))!;
  const sets = () => logger.getState().session.exercises.flatMap((exercise) => exercise.sets);
  return { account, logger, failures, sets, ...ids };
}

test('a tick or an added set leaves every other set as the same object', async () => {
  const { logger, sets, squat, bench } = await open();
  const before = sets();
  await logger.tick(squat.setIds[1]);
  await logger.edit(addSet, bench.id);
  expect(sets().filter((set) => !before.includes(set))).toMatchObject([
    { done: true },
    { done: false },
  ]);
});

test('changes made faster than they are stored keep their order', async () => {
  const { account, logger, sets, squat } = await open();
  const [setId] = squat.setIds;
  for (const text of ['600', '6', '65']) void logger.type({ setId, field: 'weightKg', text });
  await logger.tick(setId);
  expect(sets()[0]).toMatchObject({ weightKg: 65, done: true });
  expect(logger.getState().session.exercises).toEqual((await active(account)).exercises);
});

test('a tick that cannot be stored is reported and not shown', async () => {
  const { account, logger, failures, sets, squat } = await open();
  await account.watch(
    () => logger.tick(squat.setIds[0]),
    (index) => {
      if (index === 3) throw new Error('disk is full');
    },
  );
  expect(failures).toHaveLength(1);
  expect(sets()[0]!.done).toBe(false);
  expect(logger.getState().session.rest).toBeNull();
});

test.each([
  [22, 22],
  [500, 30],
])('ticking %d s into a 30 s countdown logs %d s', async (elapsed, seconds) => {
  const { account, logger, sets, plank } = await open();
  await logger.edit(startCountdown, plank.setIds[1]);
  account.setNow(account.now() + elapsed * SECOND);
  await logger.tick(plank.setIds[1]);
  expect(sets().at(-1)).toMatchObject({ seconds, done: true });
});

test('the next set takes turns in a superset, then moves on', async () => {
  const { logger, squat, bench, plank } = await open();
  await logger.edit(joinSuperset, { sessionExerciseId: squat.id, partnerId: bench.id });
  const order = [];
  for (
    let setId: number | undefined = squat.setIds[0];
    setId;
    setId = logger.getState().spotlight?.setId
  ) {
    order.push(setId);
    await logger.tick(setId);
  }
  expect(order).toEqual([
    ...[0, 1, 2].flatMap((round) => [squat.setIds[round], bench.setIds[round]]),
    ...plank.setIds,
  ]);
});
