import type { Equipment } from '@tokkun/contract';

import type { ExerciseCatalog, PlanItem, Profile, Routine } from './model';
import { getSetsPerRound } from './planDay';
import { findSubstitute } from './substitute';
import { groupBySuperset, numberSupersets } from './supersetGroups';
import { createReplacement } from './swap';
import { shortenItems } from './time/shortenItems';
import { canEquip } from './traits';
import { isLift } from './volume';

/** A saved set of equipment. */
export interface Place {
  id: number;
  name: string;
  equipment: Equipment[];
}

export const SESSION_MINUTES_OPTIONS = [10, 20, 30] as const;

/** What differs from the plan for one session. */
export interface SessionChanges {
  equipment?: Equipment[];
  minutes?: number;
}

function replaceItem(
  routine: Routine,
  item: PlanItem,
  profile: Profile,
  catalog: ExerciseCatalog,
): Routine {
  const original = catalog.exercise(item.exerciseId);
  const substitute = findSubstitute(original, {
    abilities: profile,
    exercises: catalog.exercises,
    excludedIds: routine.items.map(({ exerciseId }) => exerciseId),
  });
  if (!substitute) return { ...routine, items: routine.items.filter((other) => other !== item) };

  const replacement = createReplacement(routine, item, substitute, profile);
  const roundCount = Math.ceil(item.sets / getSetsPerRound(item, original));
  const sets = isLift(item)
    ? roundCount * getSetsPerRound(replacement, substitute)
    : replacement.sets;
  return {
    ...routine,
    items: routine.items.map((other) => (other === item ? { ...replacement, sets } : other)),
  };
}

/**
 * The routine as it is done for one session. An exercise that `changes.equipment` rules out gets
 * its closest substitute, or is left out if it has none.
 */
export function adaptRoutine(
  routine: Routine,
  { equipment, minutes }: SessionChanges,
  profile: Profile,
  catalog: ExerciseCatalog,
): Routine {
  let adapted = routine;
  for (const item of routine.items) {
    if (!equipment || canEquip(equipment, catalog.exercise(item.exerciseId))) continue;
    adapted = replaceItem(adapted, item, { ...profile, equipment }, catalog);
  }
  const items = numberSupersets(groupBySuperset(adapted.items));
  return { ...routine, items: minutes ? shortenItems(items, minutes, catalog.exercise) : items };
}
