import {
  PLAN_ROLES,
  type Category,
  type Equipment,
  type Exercise,
  type Muscle,
} from '@tokkun/contract';
import { keysOf, runsOf, stemOf, wordsOf } from '@tokkun/rules';
import compact from 'lodash/compact';
import findKey from 'lodash/findKey';
import sortBy from 'lodash/sortBy';

export interface ExerciseFilters {
  category: Category | null;
  muscle: Muscle | null;
  equipment: Equipment | 'none' | null;
}

export const NO_FILTERS: ExerciseFilters = { category: null, muscle: null, equipment: null };

/** What a beginner may type for an exercise's main muscle. */
const REGIONS: Record<string, (Muscle | undefined)[]> = {
  arms: ['biceps', 'triceps', 'forearms'],
  back: ['lats', 'traps'],
  core: ['abs', 'obliques', 'lower-back'],
  legs: ['glutes', 'quads', 'hamstrings', 'adductors', 'abductors', 'calves', 'shins'],
  shoulders: ['rear-delts'],
};

/** Each field lists its terms between spaces, so a match is one `includes`. */
interface Entry<Item> {
  exercise: Item;
  nameKeys: string;
  aliasKeys: string;
  shortNameKeys: string;
  name: string;
  nameAndAliases: string;
  everything: string;
}

export type SearchIndex<Item> = Entry<Item>[];

const spaced = (terms: string[]): string => ` ${terms.join(' ')} `;

/** Without a query, results keep the order given here. */
export function indexExercises<Item extends Exercise>(
  exercises: readonly Item[],
): SearchIndex<Item> {
  return exercises.map((exercise) => {
    const { category, equipment, muscles } = exercise;
    const nameWords = wordsOf(exercise.name);
    const aliases = exercise.aliases.map(wordsOf);
    // "Squat (Barbell)" marks it as one of the exercises that go by plain "squat".
    const shortNames = exercise.aliases.map((alias) => wordsOf(alias.replace(/\(.*\)/, '')));
    const [main] = muscles;
    const region = findKey(REGIONS, (members) => members.includes(main));
    const traits = compact([category, main, region, equipment.join(' ') || 'bodyweight']);
    const name = spaced(runsOf(nameWords));
    const nameAndAliases = name + spaced(aliases.flatMap(runsOf));
    return {
      exercise,
      nameKeys: spaced(keysOf(nameWords)),
      aliasKeys: spaced(aliases.flatMap(keysOf)),
      shortNameKeys: spaced(shortNames.flatMap(keysOf)),
      name,
      nameAndAliases,
      everything: nameAndAliases + spaced(traits.map(wordsOf).flatMap(runsOf)),
    };
  });
}

export function searchExercises<Item extends Exercise>(
  index: SearchIndex<Item>,
  query: string,
  filters = NO_FILTERS,
): Item[] {
  const allowed = index.filter(({ exercise }) => passes(exercise, filters));
  const onlyAssists = ({ exercise }: Entry<Item>): boolean =>
    filters.muscle !== null && exercise.muscles[0] !== filters.muscle;
  const words = wordsOf(query);
  if (words.length === 0) return sortBy(allowed, onlyAssists).map(({ exercise }) => exercise);

  const { matches, closeness } = matcherOf(words);
  return sortBy(allowed.filter(matches), [
    closeness,
    onlyAssists,
    ({ exercise }) => PLAN_ROLES.indexOf(exercise.role),
    // The best-known exercises go by the most names.
    ({ exercise }) => -exercise.aliases.length,
    ({ exercise }) => exercise.name.length,
  ]).map(({ exercise }) => exercise);
}

function passes(exercise: Exercise, { category, muscle, equipment }: ExerciseFilters): boolean {
  if (category && exercise.category !== category) return false;
  if (muscle && !exercise.muscles.includes(muscle)) return false;
  if (equipment === 'none') return exercise.equipment.length === 0;
  return !equipment || exercise.equipment.includes(equipment);
}

interface Matcher {
  matches(entry: Entry<unknown>): boolean;
  /** 0 is the closest. */
  closeness(entry: Entry<unknown>): number;
}

function matcherOf(words: string[]): Matcher {
  const keys = keysOf(words);
  // A word also counts when joined to its neighbour, as in "dead lift".
  const spellings = words.map((word, index) =>
    [word, (words[index - 1] ?? '') + word, word + (words[index + 1] ?? '')].map((typed) => ({
      start: ` ${typed}`,
      whole: ` ${stemOf(typed)} `,
    })),
  );
  const isPhraseIn = (terms: string): boolean => keys.some((key) => terms.includes(` ${key} `));
  const areWholeIn = (terms: string): boolean =>
    spellings.every((forms) => forms.some(({ whole }) => terms.includes(whole)));
  const areWordsIn = (terms: string): boolean =>
    spellings.every((forms) =>
      forms.some(({ start, whole }) => terms.includes(start) || terms.includes(whole)),
    );

  return {
    matches: (entry) => areWordsIn(entry.everything),
    closeness(entry) {
      if (isPhraseIn(entry.nameKeys)) return 0;
      if (isPhraseIn(entry.aliasKeys)) return 1;
      if (isPhraseIn(entry.shortNameKeys)) return 2;
      if (areWholeIn(entry.name)) return 3;
      if (areWordsIn(entry.name)) return 4;
      return areWordsIn(entry.nameAndAliases) ? 5 : 6;
    },
  };
}
