import fc from 'fast-check';

import { FIRST_CHOICE_SEED, LIMITS, MAX_MINUTES_OPTIONS, atVolume, getPlanDays } from '..';
import { FIT_RULES } from './fitRules';
import { EVERY_KIND_OF_TRAINEE, FULL_GYM, liftsOf, planFor } from './plans';

const anyRestrictions = fc.record({
  equipment: fc.oneof(fc.subarray(FULL_GYM, { maxLength: 2 }), fc.subarray(FULL_GYM)),
  maxMinutes: fc.constantFrom(...MAX_MINUTES_OPTIONS, null),
  limits: fc.oneof(fc.subarray([...LIMITS], { maxLength: 1 }), fc.subarray([...LIMITS])),
});

const EXTREMES = [[], FULL_GYM].flatMap((equipment) => [
  { equipment, maxMinutes: 15, limits: [] },
  { equipment, maxMinutes: 30, limits: [] },
  { equipment, maxMinutes: 15, limits: LIMITS },
]);

test('a 15-minute day with two one-sided lifts keeps two lifts at five sets', () => {
  const basePlan = planFor({
    goal: 'general',
    equipment: ['barbell', 'dip-bars'],
    maxMinutes: 15,
    limits: ['knees', 'back', 'wrists', 'floor', 'jumping'],
  });
  const liftCounts = atVolume(basePlan, 8).routines.map((routine) => liftsOf(routine).length);
  expect(Math.min(...liftCounts)).toBe(2);
});

test.each(EVERY_KIND_OF_TRAINEE)(
  'a $goal plan for $daysPerWeek days at $experience level fits any minutes and limits',
  (trainee) => {
    function expectEveryRule(restrictions, seed) {
      const profile = { ...trainee, ...restrictions };
      const basePlan = planFor(profile, seed);
      for (const trainedWeeks of [0, 4, 8]) {
        const plan = atVolume(basePlan, trainedWeeks);
        const week = { ...plan, days: getPlanDays(plan) };
        const broken = Object.keys(FIT_RULES).filter(
          (rule) => !FIT_RULES[rule](week, profile, trainedWeeks),
        );
        expect({ restrictions, trainedWeeks, broken }).toEqual({
          restrictions,
          trainedWeeks,
          broken: [],
        });
      }
    }

    for (const restrictions of EXTREMES) expectEveryRule(restrictions, FIRST_CHOICE_SEED);
    fc.assert(fc.property(anyRestrictions, fc.nat(), expectEveryRule), {
      seed: EVERY_KIND_OF_TRAINEE.indexOf(trainee),
      numRuns: 12,
      endOnFailure: true,
    });
  },
);
