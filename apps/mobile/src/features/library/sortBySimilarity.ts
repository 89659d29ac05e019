import { EXPERIENCES, PLAN_ROLES, type Equipment, type Exercise } from '@tokkun/contract';
import sortBy from 'lodash/sortBy';

/** Every other exercise, beginning with the closest stand-ins for `original`. */
export function sortBySimilarity(
  exercises: readonly Exercise[],
  original: Exercise,
  ownedEquipment: readonly Equipment[],
): Exercise[] {
  const originalLevel = EXPERIENCES.indexOf(original.difficulty);
  return sortBy(
    exercises.filter(({ id }) => id !== original.id),
    [
      ({ category }) => category !== original.category,
      ({ muscles }) => original.category !== 'cardio' && muscles[0] !== original.muscles[0],
      ({ equipment }) => !equipment.every((item) => ownedEquipment.includes(item)),
      ({ pattern }) => pattern !== original.pattern,
      ({ difficulty }) => Math.max(0, EXPERIENCES.indexOf(difficulty) - originalLevel),
      ({ role }) => PLAN_ROLES.indexOf(role),
      'name',
    ],
  );
}
