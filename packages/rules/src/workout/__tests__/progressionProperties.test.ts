import fc from 'fast-check';

import { UNITS, findSetFault, isSameRange, isWorkingSet, logsTime, toKg } from '..';
import type { Advice, Evidence, LoggedSet, Performance, Target } from '..';
import { daysBetween } from '../../calendar';
import { aSet } from './builders';
import {
  aPerformance,
  anExercise,
  assisted,
  heavy,
  hold,
  plank,
  pushUp,
  squat,
  getSuggestion,
  target,
  today,
} from './progressionBuilders';

const RUNS = { seed: 1, numRuns: 3000 };
const curl = anExercise('curl', { logging: 'weight-reps', equipment: ['dumbbell'] });
const bandRow = anExercise('row', { logging: 'weight-reps', equipment: ['band'] });
const carry = anExercise('carry', { logging: 'weight-time', equipment: ['dumbbell'] });
const REP_RANGES = [
  target,
  heavy,
  { ...target, targetReps: 1, maxReps: 1 },
  { ...target, targetReps: 15, maxReps: 20 },
];
const TIME_RANGES = [hold, { ...hold, targetSeconds: 20 }];

/** Sets cluster around one load and amount, as real ones do, with any others among them. */
function anyCase(exercise: typeof squat) {
  const isTimed = logsTime(exercise.logging);
  const range = fc.constantFrom(...(isTimed ? TIME_RANGES : REP_RANGES));
  const amount = fc.nat(isTimed ? 70 : 22);
  const load =
    exercise === plank
      ? fc.constant(null)
      : fc.option(
          fc.nat(200).map((steps) => steps * 2.5),
          { freq: 3 },
        );
  const usually = <Value>(value: Value, other: fc.Arbitrary<Value>) =>
    fc.oneof({ weight: 3, arbitrary: fc.constant(value) }, other);

  return fc
    .tuple(range, load, amount, fc.integer({ min: 1, max: 6 }))
    .chain(([usualRange, usualLoad, usualAmount, setCount]) => {
      const set = fc
        .record({
          weightKg: usually(usualLoad, load),
          [isTimed ? 'seconds' : 'reps']: usually(usualAmount, amount),
          warmUp: usually(false, fc.boolean()),
          tag: usually(null, fc.constantFrom(null, 'drop', 'failure')),
        })
        .map((values) => aSet({ ...values, done: true }));
      const performance = fc.tuple(
        fc.oneof(fc.nat(13), fc.nat(70)),
        fc.array(set, { minLength: 1, maxLength: 7 }),
        usually<Target | null>(usualRange, fc.option(range, { freq: 2 })),
      );
      return fc.record({
        exercise: fc.constant(exercise),
        target: fc.constant({ ...usualRange, sets: setCount }),
        unit: fc.constantFrom(...UNITS),
        history: fc
          .array(performance, { maxLength: 6 })
          .map((all) =>
            all.sort(([one], [other]) => one - other).map((values) => aPerformance(...values)),
          ),
      });
    });
}

const anySuggestion = (...exercises: (typeof squat)[]) =>
  fc
    .oneof(...exercises.map(anyCase))
    .map((input) => ({ ...input, ...getSuggestion(input.exercise, input.history, input) }));
const anyExerciseSuggestion = anySuggestion(squat, curl, bandRow, assisted, pushUp, plank, carry);

const getAmount = (set: Pick<LoggedSet, 'reps' | 'seconds'>) => set.reps ?? set.seconds ?? 0;
const getEpleyMax = (kg: number, reps: number) => kg * (reps <= 1 ? reps : 1 + reps / 30);

function isLogged(evidence: Evidence, history: Performance[]) {
  const supports = (set: LoggedSet) =>
    isWorkingSet(set) &&
    (set.weightKg ?? 0) === (evidence.weightKg ?? 0) &&
    getAmount(set) >= getAmount(evidence);
  return history.some(({ sets }) => sets.filter(supports).length >= evidence.setCount);
}

function isTrue(advice: Advice, history: Performance[], range: Target, sets: LoggedSet[]): boolean {
  const { evidence } = advice;
  if (evidence && !isLogged(evidence, history)) return false;
  const minAmount = range.targetReps ?? range.targetSeconds!;
  const isTopped = !!evidence && getAmount(evidence) >= (range.maxReps ?? minAmount);
  const isLoadChangedBy = (kg: number) =>
    sets.some((set) => Math.abs(set.weightKg! - evidence!.weightKg! - kg) < 1e-6);
  const misses = history.filter(
    (past) =>
      isSameRange(past.target, range) &&
      past.sets.some(
        (set) => isWorkingSet(set) && set.tag !== 'drop' && getAmount(set) < minAmount,
      ),
  );
  switch (advice.kind) {
    case 'first-weight':
    case 'first-bar':
    case 'first-band':
    case 'first-help':
      return history.length === 0;
    case 'heavier':
      return isTopped && isLoadChangedBy(advice.byKg);
    case 'less-help':
      return isTopped && isLoadChangedBy(-advice.byKg);
    case 'longer':
      return isTopped && sets.every((set) => set.seconds === evidence.seconds! + advice.bySeconds);
    case 'confirm-top':
    case 'add-reps':
    case 'add-weight':
    case 'stronger-band':
    case 'harder-version':
      return isTopped;
    case 'new-range':
      return !!evidence && !isLoadChangedBy(0);
    case 'one-more-rep':
      return history.some((past) =>
        past.sets.some((old) =>
          sets.some((set) => set.weightKg === old.weightKg && set.reps === old.reps! + 1),
        ),
      );
    case 'reach-top':
      return advice.reps === range.maxReps;
    case 'reach-time':
      return sets.every((set) => set.seconds === advice.seconds);
    case 'lighter-band':
    case 'swap-exercise':
    case 'easier-version':
      return misses.length >= 2;
    case 'eased':
      if (advice.after === 'misses') return misses.length >= 2;
      return history.some(
        ({ day }, index) => daysBetween(day, history[index - 1]?.day ?? today) >= 14,
      );
  }
}

test('no set implies over 110% of the recent best estimated max, beyond one loadable step', () => {
  fc.assert(
    fc.property(anySuggestion(squat, curl, pushUp), ({ history, unit, sets }) => {
      const workingSets = history.flatMap((past) => past.sets.filter(isWorkingSet));
      const bestKg = Math.max(
        0,
        ...workingSets.map((set) => getEpleyMax(set.weightKg ?? 0, set.reps!)),
      );
      const stepKg = toKg(unit === 'kg' ? 2.5 : 5, unit);
      fc.pre(bestKg > 0);
      return sets.every(
        (set) => getEpleyMax((set.weightKg ?? 0) - stepKg, set.reps!) <= bestKg * 1.1 + 1e-6,
      );
    }),
    RUNS,
  );
});

test('every reason is true of the history', () => {
  const kinds = new Set<Advice['kind']>();
  fc.assert(
    fc.property(anyExerciseSuggestion, ({ advice, history, target: range, sets }) => {
      if (advice) kinds.add(advice.kind);
      return !advice || isTrue(advice, history, range, sets);
    }),
    RUNS,
  );
  expect(kinds.size).toBe(20);
});

test('the planned number of sets is prefilled, and each can be ticked as it is', () => {
  fc.assert(
    fc.property(
      anyExerciseSuggestion,
      ({ exercise, target: range, sets }) =>
        sets.length === range.sets &&
        sets.every((set) => !findSetFault(set, exercise.logging, 'kg')),
    ),
    { ...RUNS, numRuns: 1000 },
  );
});
