import type { Equipment, Exercise } from '@tokkun/contract';

import type { ExerciseCatalog, PlanItem, PlanPart, Profile, Routine } from './model';
import { getRoundCount, getSetsPerRound } from './planDay';
import { findSubstitute } from './substitute';
import { groupBySuperset, numberSupersets } from './supersetGroups';
import { createReplacement } from './swap';
import { shortenItems } from './time/shortenItems';
import { RESISTANCES, canEquip, isInGroup, resistanceOf } from './traits';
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

/** The same lift with a better kind of resistance, which the trainee does not usually have. */
function isUpgrade(original: Exercise, candidate: Exercise, { equipment }: Profile): boolean {
  return (
    original.category === 'strength' &&
    !isInGroup('core', original) &&
    candidate.pattern === original.pattern &&
    !canEquip(equipment, candidate) &&
    resistanceOf(candidate) !== 'prop' &&
    RESISTANCES.indexOf(resistanceOf(candidate)) < RESISTANCES.indexOf(resistanceOf(original))
  );
}

/** Without a machine, a warm-up is a drill on the spot and not a walk outside. */
function suitsPart({ pattern, equipment }: Exercise, part: PlanPart): boolean {
  return part !== 'warm-up' || pattern !== 'steady-cardio' || equipment.length > 0;
}

function adaptToEquipment(
  routine: Routine,
  equipment: Equipment[],
  profile: Profile,
  catalog: ExerciseCatalog,
): PlanItem[] {
  const abilities = { ...profile, equipment };
  const excludedIds = routine.items.map(({ exerciseId }) => exerciseId);
  const items = routine.items.flatMap((item) => {
    const original = catalog.exercise(item.exerciseId);
    const isPossible = canEquip(equipment, original);
    if (isPossible && routine.origin === 'own') return item;
    const exercises = catalog.exercises.filter((candidate) =>
      isPossible ? isUpgrade(original, candidate, profile) : suitsPart(candidate, item.part),
    );
    const substitute = findSubstitute(original, { abilities, exercises, excludedIds });
    if (!substitute) return isPossible ? item : [];

    excludedIds.push(substitute.id);
    const replacement = createReplacement(routine, item, substitute, profile);
    if (!isLift(item)) return replacement;
    const roundCount = getRoundCount(item, original);
    return { ...replacement, sets: roundCount * getSetsPerRound(replacement, substitute) };
  });
  return numberSupersets(groupBySuperset(items));
}

/**
 * The routine as it is done for one session. An exercise that `changes.equipment` rules out gets
 * its closest substitute, or is left out. A generated routine also makes use of extra equipment.
 */
export function adaptRoutine(
  routine: Routine,
  { equipment, minutes }: SessionChanges,
  profile: Profile,
  catalog: ExerciseCatalog,
): Routine {
  const items = equipment ? adaptToEquipment(routine, equipment, profile, catalog) : routine.items;
  // A one-sided substitute takes longer, so the plan's own time limit is applied again.
  const maxMinutes =
    minutes ?? (equipment && routine.origin === 'generated' ? profile.maxMinutes : null);
  return {
    ...routine,
    items: maxMinutes === null ? items : shortenItems(items, maxMinutes, catalog.exercise),
  };
}
