import type { Exercise } from '@tokkun/contract';
import memoize from 'lodash/memoize';

import { daysBetween } from '../calendar';
import type { ExerciseSpan } from './model';

/** Two versions that began closer together, and overlap, were trained side by side. */
const MIN_HEAD_START_DAYS = 14;

export interface VersionContext {
  findExercise(id: string): Pick<Exercise, 'easier' | 'harder'> | undefined;
  plannedIds: ReadonlySet<string>;
}

/** `id`, and every exercise that `link` leads to from it. */
function listChain(id: string, link: 'easier' | 'harder', context: VersionContext): string[] {
  const ids = new Set([id]);
  for (const current of ids) {
    const next = context.findExercise(current)?.[link];
    if (next) ids.add(next);
  }
  return [...ids];
}

/** Returns a test of whether the user has moved on from `easier` to its harder version `harder`. */
export function createVersionTest(
  context: VersionContext,
): (easier: ExerciseSpan, harder: ExerciseSpan) => boolean {
  const listEasierIds = memoize((id: string) => listChain(id, 'easier', context));
  const listHarderIds = memoize((id: string) => listChain(id, 'harder', context));
  return (easier, harder) =>
    easier.last.startedAt <= harder.last.startedAt &&
    easier.first.startedAt < harder.first.startedAt &&
    listHarderIds(easier.exercise.id).some((id) =>
      listEasierIds(harder.exercise.id).includes(id),
    ) &&
    ![easier, harder].every(({ exercise }) => context.plannedIds.has(exercise.id)) &&
    (easier.last.startedAt <= harder.first.startedAt ||
      daysBetween(easier.first.day, harder.first.day) >= MIN_HEAD_START_DAYS);
}
