import type { Equipment } from '@tokkun/contract';
import fc from 'fast-check';

import { FIRST_CHOICE_SEED, atVolume } from '..';
import { LOADS, RULES } from './planRules';
import { EVERY_KIND_OF_TRAINEE, FULL_GYM, planFor, withDays } from './plans';

test.each(EVERY_KIND_OF_TRAINEE)(
  'a $goal plan for $daysPerWeek days is sound at $experience level, with any equipment',
  (trainee) => {
    // Owning one or two things is where a slot is most likely to go unfilled.
    const owned = fc.oneof(fc.subarray(FULL_GYM, { maxLength: 2 }), fc.subarray(FULL_GYM));
    const holdsEveryRule = (equipment: Equipment[], seed: number) => {
      const profile = { ...trainee, equipment };
      const plan = planFor(profile, seed);
      for (const trainedWeeks of [0, 4, 8]) {
        const grown = withDays(atVolume(plan, trainedWeeks));
        const broken = Object.keys(RULES).filter(
          (rule) => !RULES[rule]!(grown, profile, trainedWeeks),
        );
        expect({ equipment, trainedWeeks, broken }).toEqual({
          equipment,
          trainedWeeks,
          broken: [],
        });
      }
    };
    for (const equipment of [[], FULL_GYM, ...LOADS.map((load) => [load])]) {
      holdsEveryRule(equipment, FIRST_CHOICE_SEED);
    }
    fc.assert(fc.property(owned, fc.nat(), holdsEveryRule), {
      seed: EVERY_KIND_OF_TRAINEE.indexOf(trainee),
      numRuns: 15,
      endOnFailure: true,
    });
  },
);
