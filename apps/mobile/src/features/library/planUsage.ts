import type { Equipment } from '@tokkun/contract';
import { hasExercise, type Routine } from '@tokkun/rules';
import compact from 'lodash/compact';
import difference from 'lodash/difference';
import partition from 'lodash/partition';

import { isCompatibleLogging } from '../../actions/library';
import type { StoredExercise } from '../../db/catalogRepo';
import type { Training } from '../../db/trainingRepo';

const formatNames = (routines: readonly Routine[]): string =>
  routines.map(({ name }) => name).join(', ');

const listRoutinesWith = ({ plan }: Training, { id }: StoredExercise): Routine[] =>
  plan.routines.filter((routine) => hasExercise(routine, id));

export function describeRemoval(exercise: StoredExercise, training: Training): string {
  const [shortened, unchanged] = partition(
    listRoutinesWith(training, exercise),
    ({ items }) => items.length > 1,
  );
  return compact([
    `${exercise.name} leaves your library.`,
    shortened.length > 0 && `It is also taken out of ${formatNames(shortened)}.`,
    unchanged.length > 0 && `It stays in ${formatNames(unchanged)}, as the only exercise there.`,
    'The sets and records that you logged stay in your history.',
  ]).join(' ');
}

export function describeMerge(
  source: StoredExercise,
  target: StoredExercise,
  training: Training,
): string {
  const [shortened, changed] = partition(listRoutinesWith(training, source), (routine) =>
    hasExercise(routine, target.id),
  );
  return compact([
    `${source.name} becomes ${target.name}, with all its sets and records. Later imports follow.`,
    changed.length > 0 && `It keeps its place in ${formatNames(changed)}.`,
    shortened.length > 0 && `In ${formatNames(shortened)}, only ${target.name} stays.`,
    !isCompatibleLogging(source.logging, target.logging) &&
      'The two are logged in different ways, and your sets stay as you logged them.',
    'You cannot undo a merge.',
  ]).join(' ');
}

/** Null unless the exercise is planned and the user lacks some of `equipment`. */
export function describeEquipmentConflict(
  exercise: StoredExercise,
  equipment: readonly Equipment[],
  training: Training,
): string | null {
  const routines = listRoutinesWith(training, exercise);
  const isMissing = difference(equipment, training.profile.equipment).length > 0;
  return isMissing && routines.length > 0
    ? `Your training settings lack this equipment, and the exercise is in ${formatNames(routines)}. Plan marks it there until you swap it.`
    : null;
}
