import type { ExerciseLookup, PlanItem, Routine } from './model';
import { isLift } from './volume';

/** Halves the lifts and the cardio, rounding up. The warm-up and the stretches stay. */
export function shortenRoutine(routine: Routine, exerciseOf: ExerciseLookup): Routine {
  function shortenItem(item: PlanItem): PlanItem {
    const { exerciseId, part, sets, targetSeconds } = item;
    if (!isLift(item) && part !== 'cardio') return item;
    if (part === 'cardio' && sets === 1 && targetSeconds) {
      return { ...item, targetSeconds: Math.ceil(targetSeconds / 2) };
    }
    // A timed one-sided exercise has a set for each side.
    const setsPerRound = targetSeconds && exerciseOf(exerciseId).perSide ? 2 : 1;
    return { ...item, sets: Math.ceil(sets / setsPerRound / 2) * setsPerRound };
  }

  return { ...routine, items: routine.items.map(shortenItem) };
}
