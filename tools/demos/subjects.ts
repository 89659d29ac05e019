import type { Exercise } from '@tokkun/contract';

import { exercises } from '../../content/exercises';
import { selectAthlete, type Athlete } from './athletes';
import type { Demo } from './demo';
import { demoGroups } from './poses';

/** An exercise with its demo. */
export interface Subject {
  exercise: Exercise;
  demo: Demo;
  group: string;
  athlete: Athlete;
}

/** Every demo, in the catalog's order. */
export const subjects: Subject[] = exercises.flatMap((exercise) =>
  Object.entries(demoGroups).flatMap(([group, families]) =>
    families.flatMap(({ [exercise.id]: demo }) =>
      demo ? [{ exercise, demo, group, athlete: selectAthlete(exercise.id) }] : [],
    ),
  ),
);

/** Exercises that have no demo. */
export const unposed = exercises.filter(
  (exercise) => !subjects.some((subject) => subject.exercise === exercise),
);

/** Demo ids that the catalog lacks, or that two families both use. */
export const strayIds = Object.values(demoGroups)
  .flat()
  .flatMap(Object.keys)
  .filter((id) => subjects.filter(({ exercise }) => exercise.id === id).length !== 1);

/** Each filter is a whole id or a group's name, or else any part of an id. None selects all. */
export function selectSubjects(filters: string[]): Subject[] {
  if (filters.length === 0) return subjects;
  return [...new Set(filters.flatMap(matching))];
}

function matching(filter: string): Subject[] {
  const named = subjects.filter(
    ({ exercise, group }) => filter === exercise.id || filter === group,
  );
  const found =
    named.length > 0 ? named : subjects.filter(({ exercise }) => exercise.id.includes(filter));
  if (found.length === 0) throw new Error(`No demo matches "${filter}".`);
  return found;
}
