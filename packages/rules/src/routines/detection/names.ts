import type { Exercise, Muscle } from '@tokkun/contract';
import countBy from 'lodash/countBy';
import findKey from 'lodash/findKey';
import sumBy from 'lodash/sumBy';

const MUSCLES_BY_REGION: Record<string, Muscle[]> = {
  chest: ['chest'],
  shoulders: ['shoulders'],
  triceps: ['triceps'],
  biceps: ['biceps', 'forearms'],
  back: ['lats', 'upper-back', 'traps', 'rear-delts', 'neck'],
  legs: ['glutes', 'quads', 'hamstrings', 'adductors', 'abductors', 'calves', 'shins'],
};

/** From the narrowest name to the widest. */
const REGIONS_BY_NAME = {
  Legs: ['legs'],
  Shoulders: ['shoulders'],
  Arms: ['biceps', 'triceps'],
  Push: ['chest', 'shoulders', 'triceps'],
  Pull: ['back', 'biceps'],
  'Chest and back': ['chest', 'back'],
  'Shoulders and arms': ['shoulders', 'biceps', 'triceps'],
  'Upper body': ['chest', 'shoulders', 'triceps', 'back', 'biceps'],
};
const MIN_REGION_SHARE = 0.75;

/** The name of the muscles that `exercises` mostly train, if any. Core work goes with any name. */
export function findRegionName(exercises: readonly Exercise[]): string | null {
  const regions = exercises
    .filter(({ category }) => category === 'strength')
    .flatMap(
      ({ muscles }) =>
        findKey(MUSCLES_BY_REGION, (list) => list.some((muscle) => muscle === muscles[0])) ?? [],
    );
  if (regions.length === 0) return null;
  const counts = countBy(regions);
  const name = findKey(
    REGIONS_BY_NAME,
    (list) => sumBy(list, (region) => counts[region] ?? 0) >= regions.length * MIN_REGION_SHARE,
  );
  return name ?? null;
}

export function suggestRoutineName(exercises: readonly Exercise[]): string {
  const categories = exercises.map(({ category }) => category);
  if (categories.includes('strength')) return findRegionName(exercises) ?? 'Full body';
  return categories.includes('cardio') ? 'Cardio' : 'Stretching';
}
