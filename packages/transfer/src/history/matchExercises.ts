import type { Exercise } from '@tokkun/contract';
import { stemOf, wordsOf } from '@tokkun/rules';
import memoize from 'lodash/memoize';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';

import { translateEquipmentSuffix } from '../values/equipmentNames';
import { nameKeyOf, plainText } from '../values/text';
import type { FileExercise } from './model';

export type Matcher = (exercise: FileExercise) => Exercise | null;

export type LibraryExercise = Exercise & { custom?: boolean };

const IMPLEMENTS = ['barbell', 'dumbbell', 'kettlebell', 'cable', 'machine', 'band'];
/** Apps put these before a name or after it. Other words keep their order: "low to high". */
const MOVABLE_WORDS = new Set(
  [...IMPLEMENTS, 'smith', 'bodyweight', 'weighted', 'assisted'].map(stemOf),
);

/** What "Bench Press (Barbell)" and "barbell bench-presses" share. */
function spellingKeyOf(name: string): string {
  const stems = wordsOf(plainText(translateEquipmentSuffix(name))).map(stemOf);
  const [movable, fixed] = partition(stems, (stem) => MOVABLE_WORDS.has(stem));
  return [fixed.join(''), ...uniq(movable).sort()].join(' ');
}

/** The name with what goes without saying: "Arnold press (dumbbell)", "Pull-up (weighted)". */
function impliedNames({ name, equipment, logging }: Exercise): string[] {
  // "Back Extension (Machine)" has a weight stack, unlike the bodyweight exercise on a bench.
  if (logging === 'bodyweight-reps') return [`${name} bodyweight`, `${name} weighted`];
  const used = equipment.filter((item) => IMPLEMENTS.includes(item));
  return used.length === 1 ? [`${name} ${used[0]}`] : [];
}

/** True if `name` spells the name of `exercise` itself, as opposed to one of its aliases. */
export function isOwnSpelling(name: string, exercise: Exercise): boolean {
  const ownKeys = [exercise.name, ...impliedNames(exercise)].map(spellingKeyOf);
  return ownKeys.includes(spellingKeyOf(name));
}

/** A spelling that two exercises share names neither. */
function indexBySpelling(
  exercises: readonly Exercise[],
  namesOf: (exercise: Exercise) => string[],
): Map<string, Exercise | null> {
  const index = new Map<string, Exercise | null>();
  for (const exercise of exercises) {
    for (const key of uniq(namesOf(exercise).map(spellingKeyOf))) {
      index.set(key, index.has(key) ? null : exercise);
    }
  }
  return index;
}

/** Matches a whole name or alias, never a part of one and never the nearest. */
export function createMatcher(library: readonly LibraryExercise[]): Matcher {
  const byName = new Map(library.map((exercise) => [nameKeyOf(exercise.name), exercise]));
  const catalog = library.filter(({ custom }) => !custom);
  const bySpelling = new Map([
    ...indexBySpelling(catalog, impliedNames),
    ...indexBySpelling(catalog, ({ name, aliases }) => [name, ...aliases]),
  ]);
  return memoize(({ name, custom }: FileExercise) => {
    const spelledAlike = custom ? null : bySpelling.get(spellingKeyOf(name));
    return byName.get(nameKeyOf(name)) ?? spelledAlike ?? null;
  });
}
