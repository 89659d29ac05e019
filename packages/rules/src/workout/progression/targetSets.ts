import type { Loading } from '../loads';
import type { LoggedSet, Target } from '../model';
import type { ProgressionInput } from './model';

export function getLoading({ exercise, unit, barKg }: ProgressionInput): Loading {
  return { equipment: exercise.equipment, unit, barKg };
}

export function resetToTarget(set: LoggedSet, target: Target): LoggedSet {
  const distanceMeters = target.targetMeters ?? set.distanceMeters;
  return { ...set, reps: target.targetReps, seconds: target.targetSeconds, distanceMeters };
}

export function raiseToTarget(set: LoggedSet, { targetReps, targetSeconds }: Target): LoggedSet {
  return {
    ...set,
    reps: targetReps && Math.max(targetReps, set.reps ?? 0),
    seconds: targetSeconds && Math.max(targetSeconds, set.seconds ?? 0),
  };
}

export function addRep(set: LoggedSet, maxReps: number): LoggedSet {
  return set.reps !== null && set.reps < maxReps ? { ...set, reps: set.reps + 1 } : set;
}
