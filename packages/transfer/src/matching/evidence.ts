import type { Equipment, Exercise, Pattern } from '@tokkun/contract';
import intersection from 'lodash/intersection';

import type { IndexedExercise } from './catalogIndex';
import { hasAnyWord, hasWord, type Terms } from './terms';
import type { Usage } from './usage';

/** What a name most often leaves out. */
export const COMMON_IMPLEMENTS = ['barbell', 'dumbbell', 'cable', 'machine', 'bodyweight'];
/** The specific come first, because a Smith machine is also a machine. */
const IMPLEMENTS = ['smith', 'ez', 'landmine', 'kettlebell', 'band', ...COMMON_IMPLEMENTS];

const EMPTY_BARBELL_KG = 20;
const MAX_DUMBBELL_KG = 50;
const MAX_DUMBBELL_KG_BY_PATTERN: Partial<Record<Pattern, number>> = {
  'shoulder-raise': 20,
  'rear-fly': 20,
  'chest-fly': 30,
  'elbow-flexion': 30,
};
const MAX_CORE_LOAD_KG = 25;
const MAX_BACK_EXTENSION_LOAD_KG = 45;
const BODYWEIGHT_APPARATUS: Equipment[] = ['pull-up-bar', 'dip-bars', 'rack', 'ab-wheel'];
const PUSH_PATTERNS: Pattern[] = ['horizontal-push', 'vertical-push', 'elbow-extension'];

export const findImplement = (terms: Terms): string | undefined =>
  IMPLEMENTS.find((implement) => hasWord(terms, implement));

/** Above this, the name of a bodyweight exercise means its loaded version. */
function getMaxAddedKg({ pattern, equipment }: Exercise): number {
  const usesApparatus = intersection(equipment, BODYWEIGHT_APPARATUS).length > 0;
  // These have no loaded namesake, and some people log their body weight on them.
  if (usesApparatus || PUSH_PATTERNS.includes(pattern)) return Infinity;
  if (pattern === 'back-extension') return MAX_BACK_EXTENSION_LOAD_KG;
  return pattern.startsWith('core-') ? MAX_CORE_LOAD_KG : 0;
}

function isPlausibleWeight({ exercise, nameTerms }: IndexedExercise, weightKg: number): boolean {
  const { logging, equipment, pattern } = exercise;
  if (logging === 'bodyweight-reps') return weightKg <= getMaxAddedKg(exercise);
  if (logging !== 'weight-reps') return true;
  if (weightKg === 0) return !findImplement(nameTerms);
  if (equipment.includes('dumbbell')) {
    return weightKg <= (MAX_DUMBBELL_KG_BY_PATTERN[pattern] ?? MAX_DUMBBELL_KG);
  }
  const liftsWholeBar = equipment.includes('barbell') && !hasWord(nameTerms, 'tbar');
  return !liftsWholeBar || weightKg >= EMPTY_BARBELL_KG;
}

/** False if the sets logged under a name with `terms` cannot be those of `entry`. */
export function fitsUsage(entry: IndexedExercise, terms: Terms, usage?: Usage): boolean {
  if (!usage) return true;
  const { logging, equipment } = entry.exercise;
  // An "Air Bike" counted in reps is a crunch.
  if (logging === 'time-distance' || equipment.includes('bike')) return usage.isTimed;
  // A stated implement is believed, because people log one dumbbell or both, with or without a bar.
  const statedWords = [...IMPLEMENTS, 'weighted'].filter((word) => hasWord(terms, word));
  if (hasAnyWord(entry.allowedTerms, statedWords)) return true;
  return usage.medianWeightKg === null || isPlausibleWeight(entry, usage.medianWeightKg);
}
