import { describeAdvice, type Target } from '..';
import { lifted } from './builders';
import {
  anExercise,
  assisted,
  createLiftPerformance,
  heavy,
  createHoldPerformance,
  hold,
  plank,
  pushUp,
  squat,
  getSuggestion,
  target,
} from './progressionBuilders';

test('a first-timer starts at the empty bar and is told how to go on', () => {
  const { rows, advice } = getSuggestion(squat, []);
  expect(rows).toEqual(['20×8', '20×8', '20×8']);
  expect(describeAdvice(advice!, 'kg')).toMatch(/empty bar/);
});

test('last time is prefilled with one more rep, raised to the target, and an added set copies the last', () => {
  expect(
    getSuggestion(squat, [createLiftPerformance(2, 60, [11, 9, 6])], {
      target: { ...target, sets: 4 },
    }),
  ).toMatchObject({
    rows: ['60×12', '60×10', '60×8', '60×8'],
    advice: { kind: 'reach-top', reps: 12 },
  });
});

test('topping every set brings the next weight, whatever the warm-ups were', () => {
  const last = createLiftPerformance(2, 60, [12, 12, 13]);
  last.sets.unshift(lifted(20, 3, { warmUp: true }));
  const { rows, advice } = getSuggestion(squat, [last]);
  expect(rows).toEqual(['62.5×8', '62.5×8', '62.5×8']);
  expect(describeAdvice(advice!, 'kg')).toBe(
    'You reached 12 reps in 3 sets at 60 kg. Up 2.5 kg today.',
  );
});

test('one good set out of three planned is not every set', () => {
  expect(getSuggestion(squat, [createLiftPerformance(2, 60, [12])]).rows[0]).toBe('60×12');
});

test('two misses at one weight, or two weeks away, take a tenth off', () => {
  const eased = (after: string) => ({ rows: ['55×8', '55×8', '55×8'], advice: { after } });
  expect(
    getSuggestion(squat, [
      createLiftPerformance(2, 60, [8, 7, 6]),
      createLiftPerformance(5, 60, [8, 8, 7]),
    ]),
  ).toMatchObject(eased('misses'));
  expect(getSuggestion(squat, [createLiftPerformance(14, 60, [12, 12, 12])])).toMatchObject(
    eased('break'),
  );
  expect(
    getSuggestion(squat, [
      createLiftPerformance(13, 60, [8, 7, 6]),
      createLiftPerformance(15, 60, [8, 8, 8]),
    ]).rows[0],
  ).toBe('60×9');
  expect(
    getSuggestion(squat, [
      createLiftPerformance(2, 55, [8, 8, 7]),
      createLiftPerformance(5, 60, [8, 7, 6]),
    ]).rows[0],
  ).toBe('55×9');
});

test('on an assisted exercise progress is less help', () => {
  expect(getSuggestion(assisted, [createLiftPerformance(2, 30, [12, 12, 12])])).toMatchObject({
    rows: ['27.5×8', '27.5×8', '27.5×8'],
    advice: { kind: 'less-help', byKg: 2.5 },
  });
  expect(getSuggestion(assisted, [createLiftPerformance(20, 30, [9, 9, 9])]).rows[0]).toBe(
    '32.5×8',
  );
});

test('a harder version that breaks a limit is skipped', () => {
  const topped = [createLiftPerformance(2, null, [12, 12, 12])];
  const { advice } = getSuggestion(pushUp, topped, {
    ownedEquipment: ['bench'],
    limits: ['shoulders'],
  });
  expect(advice).toMatchObject({ kind: 'harder-version', exerciseId: 'archer' });
});

test('bodyweight work moves to the nearest version that the equipment allows', () => {
  const topped = [createLiftPerformance(2, null, [12, 12, 12])];
  const missed = [
    createLiftPerformance(2, null, [5, 4, 4]),
    createLiftPerformance(4, null, [5, 5, 3]),
  ];
  expect(getSuggestion(pushUp, topped).advice).toMatchObject({
    kind: 'harder-version',
    exerciseId: 'archer',
  });
  expect(getSuggestion(pushUp, topped, { ownedEquipment: ['bench'] }).advice).toMatchObject({
    exerciseId: 'decline',
  });
  expect(getSuggestion(pushUp, topped, { inSession: ['archer'] }).advice).toMatchObject({
    kind: 'add-reps',
  });
  expect(getSuggestion(pushUp, missed).advice).toEqual({
    kind: 'easier-version',
    exerciseId: 'knee',
  });
  expect(getSuggestion(pushUp, [createLiftPerformance(2, 10, [12, 12, 12])]).rows[0]).toBe(
    '12.5×8',
  );
});

test('a hold grows by 5 s, and a stretch stays as planned', () => {
  const history = [createHoldPerformance(0, [35, 35, 35], 35)];
  expect(getSuggestion(plank, history, { target: hold }).rows[0]).toBe('null×40');
  expect(getSuggestion(plank, history, { target: { ...hold, part: 'stretch' } }).rows[0]).toBe(
    'null×30',
  );
});

test('a heavy day does not set the weight of a light day', () => {
  expect(
    getSuggestion(squat, [
      createLiftPerformance(2, 90, [4, 4, 4], heavy),
      createLiftPerformance(5, 60, [9, 9, 9]),
    ]).rows[0],
  ).toBe('60×10');
});

test('a weight lifted for fewer reps is converted to the planned range', () => {
  expect(getSuggestion(squat, [createLiftPerformance(2, 102.5, [4, 4, 4], heavy)])).toMatchObject({
    rows: ['92.5×8', '92.5×8', '92.5×8'],
    advice: { kind: 'new-range' },
  });
});

test('eight weeks away take a quarter off', () => {
  expect(getSuggestion(squat, [createLiftPerformance(55, 100, [9, 9, 9])]).rows[0]).toBe('90×8');
  expect(getSuggestion(squat, [createLiftPerformance(56, 100, [9, 9, 9])]).rows[0]).toBe('75×8');
});

test('a break eases the light day even after the heavy day has resumed', () => {
  const history = [
    createLiftPerformance(2, 80, [4, 4, 4], heavy),
    createLiftPerformance(30, 60, [12, 12, 12]),
  ];
  expect(getSuggestion(squat, history).rows[0]).toBe('55×8');
});

test('two misses with the empty bar advise another exercise', () => {
  const history = [
    createLiftPerformance(2, 20, [6, 5, 5]),
    createLiftPerformance(4, 20, [6, 6, 4]),
  ];
  expect(getSuggestion(squat, history).advice).toEqual({ kind: 'swap-exercise' });
  expect(getSuggestion({ ...squat, easier: 'knee' }, history).advice).toEqual({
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
    const history = [2, 4].map((daysAgo) =>
      createLiftPerformance(daysAgo, null, [reps, reps, reps]),
    );
    expect(getSuggestion(exercise, history).advice).toMatchObject({ kind });
  },
);

test.each([
  [12, 'add-reps'],
  [20, 'harder-version'],
])('%i reps before an advanced one-sided version advise %s', (reps, expected) => {
  const archer = anExercise('archer', { difficulty: 'advanced', perSide: true });
  const history = [createLiftPerformance(2, null, [reps, reps, reps])];
  const { advice } = getSuggestion({ ...pushUp, harder: 'archer' }, history, { catalog: [archer] });
  expect(advice?.kind).toBe(expected);
});

test('a hold that shortened from set to set does not grow', () => {
  expect(
    getSuggestion(plank, [createHoldPerformance(0, [40, 35, 30], 40)], { target: hold }),
  ).toMatchObject({
    rows: ['null×40', 'null×40', 'null×40'],
    advice: { kind: 'reach-time', seconds: 40 },
  });
});

test('a long cardio session does not lengthen a shorter planned one', () => {
  const walk = anExercise('walk', { category: 'cardio', logging: 'time-distance' });
  const finisher: Target = { ...hold, part: 'cardio', sets: 1, targetSeconds: 360 };
  expect(
    getSuggestion(walk, [createHoldPerformance(0, [1200])], { target: finisher }).rows,
  ).toEqual(['null×360']);
});

test('outside the plan, last time is repeated as it was', () => {
  expect(
    getSuggestion(squat, [createLiftPerformance(30, 60, [12, 5])], { target: null }),
  ).toMatchObject({
    rows: ['60×12', '60×5'],
    advice: null,
  });
});
