import type { Exercise } from '@tokkun/contract';
import fc from 'fast-check';

import { describeAdvice, findSetFault, suggestSets } from '..';
import type { Performance, ProgressionInput, Target } from '..';
import { addDays } from '../../calendar';
import { aSet, lifted } from './builders';

const today = '2026-03-20';
const target: Target = { part: 'main', sets: 3, targetReps: 8, maxReps: 12, targetSeconds: null };
const hold: Target = { part: 'core', sets: 3, targetReps: null, maxReps: null, targetSeconds: 30 };

function anExercise(id: string, more: Partial<Exercise>) {
  const plain = { category: 'strength', logging: 'bodyweight-reps', easier: null, harder: null };
  return { id, equipment: [], ...plain, ...more } as Exercise;
}
const squat = anExercise('squat', { logging: 'weight-reps', equipment: ['barbell'] });
const assisted = anExercise('assisted', { logging: 'assisted-reps', equipment: ['machine'] });
const plank = anExercise('plank', { logging: 'time' });
const pushUp = anExercise('push-up', { harder: 'decline', easier: 'knee' });
const catalog = [
  anExercise('knee', {}),
  anExercise('decline', { equipment: ['bench'], harder: 'archer' }),
  anExercise('archer', {}),
];

function did(
  daysAgo: number,
  weightKg: number | null,
  reps: number[],
  targetReps = 8,
): Performance {
  const sets = reps.map((count) => lifted(weightKg, count));
  return { day: addDays(today, -daysAgo), targetReps, sets };
}

function suggest(exercise: Exercise, history: Performance[], more: Partial<ProgressionInput> = {}) {
  const setting = { target, today, unit: 'kg', barKg: 20, ownedEquipment: [], catalog } as const;
  const { sets, advice } = suggestSets({ exercise, history, inSession: [], ...setting, ...more });
  return { sets, advice, rows: sets.map((set) => `${set.weightKg}×${set.reps ?? set.seconds}`) };
}

test('a first-timer starts at the empty bar and is told how to go on', () => {
  const { rows, advice } = suggest(squat, []);
  expect(rows).toEqual(['20×8', '20×8', '20×8']);
  expect(describeAdvice(advice!, 'kg')).toMatch(/empty bar/);
});

test('last time is prefilled, raised to the target, and an added set copies the last', () => {
  expect(
    suggest(squat, [did(2, 60, [11, 9, 6])], { target: { ...target, sets: 4 } }),
  ).toMatchObject({
    rows: ['60×11', '60×9', '60×8', '60×8'],
    advice: { kind: 'reach-top', reps: 12 },
  });
});

test('topping every set brings the next weight, whatever the warm-ups were', () => {
  const last = did(2, 60, [12, 12, 13]);
  last.sets.unshift(lifted(20, 3, { warmUp: true }));
  const { rows, advice } = suggest(squat, [last]);
  expect(rows).toEqual(['62.5×8', '62.5×8', '62.5×8']);
  expect(describeAdvice(advice!, 'kg')).toBe('Up 2.5 kg: you topped every set last time.');
});

test('one good set out of three planned is not every set', () => {
  expect(suggest(squat, [did(2, 60, [12])]).rows[0]).toBe('60×12');
});

test('two misses at one weight, or two weeks away, take a tenth off', () => {
  const eased = (after: string) => ({ rows: ['55×8', '55×8', '55×8'], advice: { after } });
  expect(suggest(squat, [did(2, 60, [8, 7, 6]), did(5, 60, [8, 8, 7])])).toMatchObject(
    eased('misses'),
  );
  expect(suggest(squat, [did(14, 60, [12, 12, 12])])).toMatchObject(eased('break'));
  expect(suggest(squat, [did(13, 60, [8, 7, 6]), did(15, 60, [8, 8, 8])]).rows[0]).toBe('60×8');
  expect(suggest(squat, [did(2, 55, [8, 8, 7]), did(5, 60, [8, 7, 6])]).rows[0]).toBe('55×8');
});

test('on an assisted exercise progress is less help', () => {
  expect(suggest(assisted, [did(2, 30, [12, 12, 12])])).toMatchObject({
    rows: ['27.5×8', '27.5×8', '27.5×8'],
    advice: { kind: 'less-help', byKg: 2.5 },
  });
  expect(suggest(assisted, [did(20, 30, [9, 9, 9])]).rows[0]).toBe('32.5×8');
});

test('bodyweight work moves to the nearest version that the equipment allows', () => {
  const topped = [did(2, null, [12, 12, 12])];
  const missed = [did(2, null, [5, 4, 4]), did(4, null, [5, 5, 3])];
  expect(suggest(pushUp, topped).advice).toEqual({ kind: 'harder-version', exerciseId: 'archer' });
  expect(suggest(pushUp, topped, { ownedEquipment: ['bench'] }).advice).toMatchObject({
    exerciseId: 'decline',
  });
  expect(suggest(pushUp, topped, { inSession: ['archer'] }).advice).toEqual({ kind: 'add-reps' });
  expect(suggest(pushUp, missed).advice).toEqual({ kind: 'easier-version', exerciseId: 'knee' });
  expect(suggest(pushUp, [did(2, 10, [12, 12, 12])]).rows[0]).toBe('12.5×8');
});

test('a hold grows by 5 s, and a stretch stays as planned', () => {
  const sets = [35, 35, 35].map((seconds) => aSet({ seconds, done: true }));
  const history = [{ day: today, targetReps: null, sets }];
  expect(suggest(plank, history, { target: hold }).rows[0]).toBe('null×40');
  expect(suggest(plank, history, { target: { ...hold, part: 'stretch' } }).rows[0]).toBe('null×30');
});

test('a heavy day does not set the weight of a light day', () => {
  expect(suggest(squat, [did(2, 90, [4, 4, 4], 3), did(5, 60, [9, 9, 9])]).rows[0]).toBe('60×9');
});

test('a weight lifted for fewer reps is converted to the planned range', () => {
  expect(suggest(squat, [did(2, 102.5, [4, 4, 4], 4)])).toMatchObject({
    rows: ['92.5×8', '92.5×8', '92.5×8'],
    advice: { kind: 'new-range' },
  });
});

test('eight weeks away take a quarter off', () => {
  expect(suggest(squat, [did(55, 100, [9, 9, 9])]).rows[0]).toBe('90×8');
  expect(suggest(squat, [did(56, 100, [9, 9, 9])]).rows[0]).toBe('75×8');
});

test('a break eases the light day even after the heavy day has resumed', () => {
  const history = [did(2, 80, [4, 4, 4], 4), did(30, 60, [12, 12, 12])];
  expect(suggest(squat, history).rows[0]).toBe('55×8');
});

test('two misses with the empty bar advise another exercise', () => {
  const history = [did(2, 20, [6, 5, 5]), did(4, 20, [6, 6, 4])];
  expect(suggest(squat, history).advice).toEqual({ kind: 'swap-exercise' });
  expect(suggest({ ...squat, easier: 'knee' }, history).advice).toEqual({
    kind: 'easier-version',
    exerciseId: 'knee',
  });
});

test.each([
  ['band', 12, 'stronger-band'],
  ['band', 6, 'lighter-band'],
  ['dumbbell', 12, 'add-weight'],
] as const)(
  'a %s lift logged twice at %i reps with no weight advises %s',
  (equipment, reps, kind) => {
    const exercise = anExercise('row', {
      logging: 'weight-reps',
      equipment: [equipment],
      harder: 'archer',
    });
    const history = [2, 4].map((daysAgo) => did(daysAgo, null, [reps, reps, reps]));
    expect(suggest(exercise, history).advice).toEqual({ kind });
  },
);

test.each([
  [12, 'add-reps'],
  [20, 'harder-version'],
])('%i reps before an advanced one-sided version advise %s', (reps, expected) => {
  const archer = anExercise('archer', { difficulty: 'advanced', perSide: true });
  const history = [did(2, null, [reps, reps, reps])];
  const { advice } = suggest({ ...pushUp, harder: 'archer' }, history, { catalog: [archer] });
  expect(advice?.kind).toBe(expected);
});

function buildTimedHistory(durations: number[]): Performance[] {
  const sets = durations.map((seconds) => aSet({ seconds, done: true }));
  return [{ day: today, targetReps: null, sets }];
}

test('a hold that shortened from set to set does not grow', () => {
  expect(suggest(plank, buildTimedHistory([40, 35, 30]), { target: hold })).toMatchObject({
    rows: ['null×40', 'null×40', 'null×40'],
    advice: { kind: 'reach-time', seconds: 40 },
  });
});

test('a long cardio session does not lengthen a shorter planned one', () => {
  const walk = anExercise('walk', { category: 'cardio', logging: 'time-distance' });
  const finisher: Target = { ...hold, part: 'cardio', sets: 1, targetSeconds: 360 };
  expect(suggest(walk, buildTimedHistory([1200]), { target: finisher }).rows).toEqual(['null×360']);
});

test('outside the plan, last time is repeated as it was', () => {
  expect(suggest(squat, [did(30, 60, [12, 5])], { target: null })).toMatchObject({
    rows: ['60×12', '60×5'],
    advice: null,
  });
});

test('planned sets can always be ticked as they are, and meet the target', () => {
  const performance = fc
    .tuple(fc.nat(30), fc.option(fc.nat(500)), fc.array(fc.nat(20), { minLength: 1, maxLength: 6 }))
    .map((values) => did(...values));
  fc.assert(
    fc.property(
      fc.constantFrom(squat, assisted, pushUp),
      fc.array(performance),
      (exercise, history) => {
        const { sets } = suggest(exercise, history);
        expect(sets).toHaveLength(3);
        for (const set of sets) {
          expect(findSetFault(set, exercise.logging, 'kg')).toBeNull();
          expect(set.reps).toBeGreaterThanOrEqual(8);
        }
      },
    ),
    { seed: 1, examples: [[squat, [did(1, 500, [12, 12, 12])]]] },
  );
});
