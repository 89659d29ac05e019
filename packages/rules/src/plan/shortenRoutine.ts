import type { ExerciseLookup, PlanItem, Routine } from './model';
import { getSetsPerRound } from './planDay';
import { isLift } from './volume';

/** Halves the lifts and the cardio, rounding up. The warm-up and the stretches stay. */
export function shortenRoutine(routine: Routine, exerciseOf: ExerciseLookup): Routine {
  function shortenItem(item: PlanItem): PlanItem {
    const { exerciseId, part, sets, targetSeconds, targetMeters } = item;
    if (!isLift(item) && part !== 'cardio') return item;
    if (sets === 1 && targetMeters) return { ...item, targetMeters: targetMeters / 2 };
    if (part === 'cardio' && sets === 1 && targetSeconds) {
      return { ...item, targetSeconds: Math.ceil(targetSeconds / 2) };
    }
    const setsPerRound = getSetsPerRound(item, exerciseOf(exerciseId));
    return { ...item, sets: Math.ceil(sets / setsPerRound / 2) * setsPerRound };
  }

  return { ...routine, items: routine.items.map(shortenItem) };
}
