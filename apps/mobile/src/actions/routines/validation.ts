import { ROUTINE_LIMITS, TEXT_LIMITS, getUniqueName, isValidItem } from '@tokkun/rules';
import type { ExerciseLookup, Plan, RoutineDraft, ScheduleFault } from '@tokkun/rules';
import uniqBy from 'lodash/uniqBy';

import { UserError } from '../errors';

export const SCHEDULE_ERRORS: Record<ScheduleFault, string> = {
  'too-few-days': 'A plan needs at least 2 training days a week.',
  'too-many-days': 'A plan has at most 6 training days a week. Keep one for rest.',
  'empty-rotation': 'Add a routine to the rotation.',
  'unknown-routine': 'One of these routines is no longer in your plan.',
};

export function findNameError({ id, name }: RoutineDraft, { routines }: Plan): string | null {
  const trimmedName = name.trim();
  if (trimmedName === '') return 'Enter a name';
  if (trimmedName.length > TEXT_LIMITS.name) return `Use ${TEXT_LIMITS.name} characters at most`;
  // A generated routine may share a name, since Regenerate can bring in any of its own.
  const takenNames = routines
    .filter((routine) => routine.origin === 'own' && routine.id !== id)
    .map((routine) => routine.name);
  const isTaken = getUniqueName(trimmedName, takenNames) !== trimmedName;
  return isTaken ? 'You already have a routine with this name' : null;
}

export function findItemsError({ items }: RoutineDraft, exerciseOf: ExerciseLookup): string | null {
  if (items.length === 0) return 'Add at least one exercise.';
  if (items.length > ROUTINE_LIMITS.items) {
    return `A routine holds up to ${ROUTINE_LIMITS.items} exercises.`;
  }
  if (uniqBy(items, 'exerciseId').length < items.length) {
    return 'A routine holds each exercise once.';
  }
  const invalidItem = items.find((item) => !isValidItem(item, exerciseOf));
  return invalidItem
    ? `Check the sets, target and rest of ${exerciseOf(invalidItem.exerciseId).name}.`
    : null;
}

export function assertRoutineCount({ routines }: Plan): void {
  if (routines.filter(({ origin }) => origin === 'own').length > ROUTINE_LIMITS.routines) {
    throw new UserError(
      `You can keep up to ${ROUTINE_LIMITS.routines} routines. Delete one first.`,
    );
  }
}
