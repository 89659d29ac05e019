import { HOUR, SECOND, restSecondsLeft } from '@tokkun/rules';

import * as workout from '../../../actions/workout';
import {
  BENCH,
  SQUAT,
  active,
  finished,
  openLifter,
  startPlanned,
} from '../../../actions/workout/__tests__/lifter';
import { getAnnouncement } from '../announcements';
import { canUndoSkip, getPlayerState } from '../playerState';
import { formatNameWithSide, formatPosition } from '../wording';

let account;
let entries;

beforeEach(async () => {
  account = await openLifter();
  entries = await startPlanned(account);
});

const readState = async () =>
  getPlayerState(await active(account), account.catalog.getState().exercise)!;
const readCurrentSetId = async () => (await readState()).step.set.id;
const advanceClock = (milliseconds) => account.setNow(account.now() + milliseconds);

function tickSet(setId) {
  advanceClock(SECOND);
  return workout.tickSet(account, setId);
}

/** Ticks up to `maxCount` sets in the player's order, and returns each step with the rest it began. */
async function playSets(maxCount = Infinity) {
  const steps: (Awaited<ReturnType<typeof readState>>['step'] & { actualRestSeconds: number })[] =
    [];
  for (let state = await readState(); state && steps.length < maxCount; state = await readState()) {
    const tick = await tickSet(state.step.set.id);
    steps.push({ ...state.step, actualRestSeconds: tick?.rest?.seconds ?? 0 });
  }
  return steps;
}

const listExerciseIds = (steps) => steps.map(({ exercise }) => exercise.id);
const swapEntry = (sessionExerciseId, exerciseId) =>
  workout.swapSessionExercise(account, { sessionExerciseId, exerciseId });

test('follows a tick made in the rows, and returns to what was passed over', async () => {
  await tickSet(entries.bench.setIds[0]);
  expect(listExerciseIds(await playSets())).toEqual([
    BENCH,
    BENCH,
    'plank',
    'plank',
    SQUAT,
    SQUAT,
    SQUAT,
  ]);
});

test('swapping back to a started exercise continues it at once', async () => {
  await playSets(1);
  await swapEntry(entries.squat.id, 'bodyweight-squat');
  const [step] = await playSets(1);
  await swapEntry(step!.entry.id, SQUAT);
  expect(listExerciseIds(await playSets(2))).toEqual([SQUAT, BENCH]);
});

describe('a circuit', () => {
  beforeEach(async () => {
    for (const partnerId of [entries.bench.id, entries.plank.id]) {
      await workout.joinSuperset(account, { sessionExerciseId: entries.squat.id, partnerId });
    }
  });

  test('is played in rounds', async () => {
    const steps = await playSets();
    expect(listExerciseIds(steps)).toEqual([
      SQUAT,
      BENCH,
      'plank',
      SQUAT,
      BENCH,
      'plank',
      SQUAT,
      BENCH,
    ]);
    expect(formatPosition(steps[4]!)).toBe('Circuit · Round 2 of 3');
  });

  test('announces the rests that its ticks start', async () => {
    await workout.skipSets(account, entries.plank.setIds);
    const steps = await playSets();
    expect(steps.map((step) => step.actualRestSeconds)).toEqual([0, 120, 0, 120, 0, 120]);
    expect(steps.map((step) => step.restSeconds)).toEqual([0, 120, 0, 120, 0, 120]);
  });

  test('keeps its order and its round after a swap', async () => {
    await playSets(4);
    await swapEntry(entries.bench.id, 'push-up');
    const steps = await playSets();
    expect(listExerciseIds(steps)).toEqual(['push-up', 'plank', SQUAT, 'push-up']);
    expect(steps.map(({ round }) => round?.number)).toEqual([2, 2, 3, 3]);
  });

  test('plays both sides within one round', async () => {
    await swapEntry(entries.plank.id, 'side-plank');
    expect((await playSets(4)).slice(2).map(formatNameWithSide)).toEqual([
      'Side plank, left side',
      'Side plank, right side',
    ]);
  });

  test('rests after the second side, and not between the sides', async () => {
    await swapEntry(entries.plank.id, 'side-plank');
    const steps = await playSets(4);
    expect(steps.map((step) => step.actualRestSeconds > 0)).toEqual([false, false, false, true]);
  });
});

describe('skips', () => {
  test('are undone one at a time', async () => {
    const [firstId, secondId] = entries.squat.setIds;
    await workout.skipSets(account, [firstId]);
    await workout.skipSets(account, [secondId]);
    await workout.undoSkip(account);
    expect(await readCurrentSetId()).toBe(secondId);
  });

  test('of a whole exercise are undone together', async () => {
    await playSets(1);
    await workout.skipSets(account, entries.squat.setIds);
    expect(await readCurrentSetId()).toBe(entries.bench.setIds[0]);
    await workout.undoSkip(account);
    expect(await readCurrentSetId()).toBe(entries.squat.setIds[1]);
  });

  test('cannot be undone after the next tick', async () => {
    await workout.skipSets(account, [entries.squat.setIds[0]]);
    await playSets(1);
    expect(canUndoSkip(await active(account))).toBe(false);
  });

  test('are cleared by a tick in the rows', async () => {
    await workout.skipSets(account, [entries.squat.setIds[0]]);
    await tickSet(entries.squat.setIds[0]);
    expect((await active(account)).skips).toEqual([]);
  });
});

describe('a paused countdown', () => {
  beforeEach(async () => {
    await playSets(1);
    await workout.startCountdown(account, entries.plank.setIds[0]);
    advanceClock(10 * SECOND);
    await workout.pauseCountdown(account);
  });

  test('resumes with the time that it had left', async () => {
    advanceClock(HOUR);
    await workout.resumeCountdown(account);
    advanceClock(5 * SECOND);
    expect(restSecondsLeft((await active(account)).rest, account.now())).toBe(15);
  });

  test('is not counted when the session finishes itself', async () => {
    advanceClock(24 * HOUR);
    const result = await workout.finishIdleSession(account);
    const { exercises } = await finished(account, result!.sessionId);
    expect(exercises.map(({ exerciseId }) => exerciseId)).toEqual([SQUAT]);
  });
});

const readSquatWeights = async () =>
  (await active(account)).exercises[0]!.sets.map((set) => set.weightKg);

test('a stepped weight carries on to the later sets', async () => {
  const { id, setIds } = entries.squat;
  await workout.stepSetValue(account, { sessionExerciseId: id, setId: setIds[0] }, 'weightKg', 1);
  expect(await readSquatWeights()).toEqual([22.5, 22.5, 22.5]);
});

test('an adjustment leaves ticked sets alone', async () => {
  const { id, setIds } = entries.squat;
  await playSets(1);
  const adjustment = { kind: 'value', field: 'weightKg', direction: 1 } as const;
  await workout.adjustRemainingSets(
    account,
    { sessionExerciseId: id, setId: setIds[1] },
    adjustment,
  );
  expect(await readSquatWeights()).toEqual([20, 22.5, 22.5]);
});

test('a rest announces the next set with its units written out', async () => {
  await playSets(3);
  expect(getAnnouncement(await readState(), 'kg')).toBe(
    'Rest. Next: Barbell bench press. 8 reps with 20 kilograms.',
  );
});

test('an exercise from an earlier workout is not introduced as new', async () => {
  expect((await readState()).isFirstTime).toBe(true);
  await playSets(1);
  await workout.finishSession(account);
  advanceClock(HOUR);
  await startPlanned(account);
  expect((await readState()).isFirstTime).toBe(false);
});
