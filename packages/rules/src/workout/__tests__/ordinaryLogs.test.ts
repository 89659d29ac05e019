import { describeAdvice, getPreviousSets, type Performance, type Target } from '..';
import { addDays } from '../../calendar';
import { lifted } from './builders';
import {
  aPerformance,
  anExercise,
  createLiftPerformance,
  heavy,
  createHoldPerformance,
  hold,
  plank,
  pushUp,
  squat,
  getSuggestion,
  target,
  today,
} from './progressionBuilders';

const curl = anExercise('curl', { logging: 'weight-reps', equipment: ['dumbbell'] });
const shortHold: Target = { ...hold, targetSeconds: 20 };
const ramp = aPerformance(
  3,
  [lifted(40, 12), lifted(60, 12), lifted(80, 10), lifted(100, 8), lifted(100, 8)],
  null,
);

describe('working sets', () => {
  test.each([
    ['tagged', lifted(60, 6, { tag: 'drop' })],
    ['untagged', lifted(60, 6)],
    ['small tagged', lifted(90, 6, { tag: 'drop' })],
  ])('a %s drop set neither holds the weight back nor becomes a fourth set', (_, dropSet) => {
    const history = [3, 7].map((daysAgo) => createLiftPerformance(daysAgo, 100, [12, 12, 12]));
    for (const { sets } of history) sets.push(dropSet);
    const { rows } = getSuggestion(squat, history, { target: { ...target, sets: 4 } });
    expect(rows).toEqual(Array(4).fill('102.5×8'));
  });

  test('a set to failure is a working set', () => {
    const sets = [lifted(100, 12), lifted(100, 12), lifted(100, 12, { tag: 'failure' })];
    expect(getSuggestion(squat, [aPerformance(3, sets)]).sets[2]).toMatchObject({
      weightKg: 102.5,
      tag: null,
    });
  });

  test('a ramp reaches its top weight', () => {
    expect(getSuggestion(squat, [ramp]).rows).toEqual(['80×11', '100×9', '100×9']);
  });

  test('a routine with as many sets as the ramp keeps all of it', () => {
    const { sets } = getSuggestion(squat, [ramp], { target: { ...target, sets: 5 } });
    expect(sets.map((set) => set.weightKg)).toEqual([40, 60, 80, 100, 100]);
  });

  test('the previous sets of a ramp line up with the prefilled ones', () => {
    const previous = getPreviousSets([ramp], target, 'weight-reps');
    expect(previous.map((set) => set.weightKg)).toEqual([80, 100, 100]);
  });

  test('a beginner who searched for the weight starts the next session at it', () => {
    const first = aPerformance(3, [lifted(20, 8), lifted(30, 8), lifted(40, 8)]);
    expect(getSuggestion(squat, [first]).rows).toEqual(['40×9', '40×9', '40×9']);
  });

  test.each([1, 0])('a max attempt of %i reps does not become the working weight', (reps) => {
    const last = createLiftPerformance(3, 60, [10, 10, 10]);
    last.sets.push(lifted(90, reps));
    expect(getSuggestion(squat, [last]).rows).toEqual(['60×11', '60×11', '60×11']);
  });

  test('a ramp to a heavy double is not lowered as if its fives were a limit', () => {
    const last = createLiftPerformance(3, 100, [5, 5], null);
    last.sets.push(lifted(120, 2));
    expect(getSuggestion(squat, [last]).rows).toEqual(['100×8', '100×8', '100×8']);
  });
});

describe('the session that is compared', () => {
  test.each([
    ['planned', target],
    ['imported', null],
  ])('one light set in a free workout does not replace the %s weight', (_, range) => {
    const history = [
      createLiftPerformance(1, 4, [12], null),
      createLiftPerformance(3, 18, [9, 9, 9, 9, 9], range),
    ];
    expect(getSuggestion(curl, history).rows).toEqual(['18×10', '18×10', '18×10']);
  });

  test('a light free workout after a month away is a restart', () => {
    const history = [
      createLiftPerformance(2, 10, [8, 8, 8], null),
      createLiftPerformance(32, 18, [9, 9, 9]),
    ];
    expect(getSuggestion(curl, history).rows[0]).toBe('10×9');
  });

  test('a heavier free workout counts', () => {
    const history = [
      createLiftPerformance(1, 22, [8, 8, 8], null),
      createLiftPerformance(3, 18, [9, 9, 9]),
    ];
    expect(getSuggestion(curl, history).rows[0]).toBe('22×9');
  });

  test('a lighter weight in a planned workout counts', () => {
    expect(
      getSuggestion(curl, [
        createLiftPerformance(1, 10, [8, 8, 8]),
        createLiftPerformance(3, 18, [9, 9, 9]),
      ]).rows[0],
    ).toBe('10×9');
  });

  test('two routines whose ranges share a bottom progress apart', () => {
    const narrow = { ...target, maxReps: 10 };
    const history = [
      createLiftPerformance(2, 70, [10, 10, 10], narrow),
      createLiftPerformance(4, 60, [9, 9, 9]),
    ];
    expect(getSuggestion(squat, history, { target: narrow }).rows[0]).toBe('72.5×8');
    expect(getSuggestion(squat, history).rows[0]).toBe('60×10');
  });

  test('a routine that comes up rarely is no break while the lift is trained in another', () => {
    const history = [
      createLiftPerformance(5, 80, [5, 5, 5], heavy),
      createLiftPerformance(12, 80, [4, 4, 4], heavy),
      createLiftPerformance(20, 60, [9, 9, 9]),
    ];
    expect(getSuggestion(squat, history).rows[0]).toBe('60×10');
  });

  test('imported sets were given no target, so they never fell short', () => {
    const history = [2, 4].map((daysAgo) => createLiftPerformance(daysAgo, 60, [8, 7, 6], null));
    expect(getSuggestion(squat, history).advice?.kind).toBe('reach-top');
  });
});

describe('holds', () => {
  const suggestHold = (history: Performance[]) =>
    getSuggestion(plank, history, { target: shortHold });

  test('a hold is judged against what was asked', () => {
    expect(suggestHold([createHoldPerformance(2, [22, 22, 22], 35, shortHold)])).toMatchObject({
      rows: ['null×35', 'null×35', 'null×35'],
      advice: { kind: 'reach-time', seconds: 35 },
    });
  });

  test('a hold with no record of what was asked is judged against the time before', () => {
    const history = [
      createHoldPerformance(2, [22, 22, 22], undefined, shortHold),
      createHoldPerformance(4, [30, 30, 30], undefined, shortHold),
    ];
    expect(suggestHold(history).advice).toEqual({ kind: 'reach-time', seconds: 30 });
  });

  test('a hold that is missed twice returns to what was held', () => {
    const history = [2, 4].map((daysAgo) =>
      createHoldPerformance(daysAgo, [22, 22, 22], 35, shortHold),
    );
    expect(suggestHold(history).rows[0]).toBe('null×22');
  });

  test('an own target of over a minute grows too', () => {
    const longHold = { ...hold, targetSeconds: 90 };
    const history = [createHoldPerformance(2, [90, 90, 90], 90, longHold)];
    expect(getSuggestion(plank, history, { target: longHold }).rows[0]).toBe('null×95');
  });
});

describe('reasons', () => {
  test('after a change of goal, the reason states the reps that were done', () => {
    const last = createLiftPerformance(2, 60, [6, 6, 6], { ...target, targetReps: 6, maxReps: 10 });
    const { advice } = getSuggestion(squat, [last], { target: heavy });
    expect(describeAdvice(advice!, 'kg')).toBe(
      'You reached 6 reps in 3 sets at 60 kg. Up 2.5 kg today.',
    );
  });

  test('after 3 of 4 sets, the reason counts 3', () => {
    const { advice } = getSuggestion(squat, [createLiftPerformance(2, 60, [12, 12, 12])], {
      target: { ...target, sets: 4 },
    });
    expect(describeAdvice(advice!, 'kg')).toBe(
      'You reached 12 reps in 3 sets at 60 kg. Up 2.5 kg today.',
    );
  });

  test('advice that was stored without evidence claims nothing', () => {
    expect(describeAdvice({ kind: 'heavier', byKg: 2.5 }, 'kg')).toBe('Up 2.5 kg today.');
  });
});

describe('ticking what is prefilled', () => {
  function tickPrefilled(exercise: typeof squat, range: Target, sessionCount: number) {
    const history: Performance[] = [];
    return Array.from({ length: sessionCount }, () => {
      const { sets, rows } = getSuggestion(exercise, history, { target: range });
      history.unshift(
        aPerformance(
          0,
          sets.map((set) => ({ ...set, done: true })),
          range,
        ),
      );
      return rows.at(-1);
    }).join(' ');
  }

  test('adds a rep each time, and then weight', () => {
    expect(tickPrefilled(squat, target, 9)).toBe(
      '20×8 20×9 20×10 20×11 20×12 22.5×8 22.5×9 22.5×10 22.5×11',
    );
  });

  test('adds a rep to bodyweight work', () => {
    expect(tickPrefilled(pushUp, target, 2)).toBe('null×8 null×9');
  });

  test.each([1, 5])('adds weight each time to %i sets of fixed reps', (sets) => {
    const fives = { ...target, sets, targetReps: 5, maxReps: 5 };
    expect(tickPrefilled(squat, fives, 3)).toBe('20×5 22.5×5 25×5');
  });
});

test('a first heavy day takes its weight from the light day’s estimated max', () => {
  expect(
    getSuggestion(squat, [createLiftPerformance(2, 62.5, [12, 12, 12])], { target: heavy }).rows[0],
  ).toBe('72.5×4');
});

test('a weight that was far too heavy is lowered at once', () => {
  expect(getSuggestion(squat, [createLiftPerformance(2, 100, [3, 3, 3])]).rows[0]).toBe('87.5×8');
});

test('a lifter who is below the range but gaining keeps the weight', () => {
  expect(
    getSuggestion(squat, [
      createLiftPerformance(2, 60, [8, 8, 7]),
      createLiftPerformance(5, 60, [8, 7, 6]),
    ]).rows[2],
  ).toBe('60×8');
});

describe('a step of over 15%', () => {
  test('waits after one topped session', () => {
    expect(getSuggestion(curl, [createLiftPerformance(2, 10, [12, 12, 12])])).toMatchObject({
      rows: ['10×12', '10×12', '10×12'],
      advice: { kind: 'confirm-top' },
    });
  });

  test('is taken after two', () => {
    const history = [2, 4].map((daysAgo) => createLiftPerformance(daysAgo, 10, [12, 12, 12]));
    expect(getSuggestion(curl, history).rows[0]).toBe('12×8');
  });
});

test.each([
  [30, '100×10'],
  [60, '90×8'],
])('%i days without a lift, while training others, give %s', (daysAgo, expected) => {
  const recentWorkoutDays = [2, 4, 7, 9, 11, 14].map((days) => addDays(today, -days));
  expect(
    getSuggestion(squat, [createLiftPerformance(daysAgo, 100, [9, 9, 9])], { recentWorkoutDays })
      .rows[0],
  ).toBe(expected);
});

test('a short break takes reps off a light dumbbell, and not a quarter of its weight', () => {
  expect(getSuggestion(curl, [createLiftPerformance(15, 4, [11, 11, 11])]).rows[0]).toBe('4×8');
});

test('a beginner who twice managed no reps is offered the easier version', () => {
  const history = [2, 4].map((daysAgo) => createLiftPerformance(daysAgo, null, [0, 0, 0]));
  expect(getSuggestion(pushUp, history).advice).toEqual({
    kind: 'easier-version',
    exerciseId: 'knee',
  });
});
