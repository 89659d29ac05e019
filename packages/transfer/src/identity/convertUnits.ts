import type { LoggedExercise } from '@tokkun/rules';
import minBy from 'lodash/minBy';

import type { FileWorkout } from '../history/model';
import { isCloseDistance, ROUNDING, type UnitFactors } from './fingerprint';

/**
 * Gives each stored value that is one of `workout`'s in another unit the value in `workout`.
 * Values that the user has edited since match none, and stay.
 */
export function convertUnits(
  exercises: readonly LoggedExercise[],
  workout: FileWorkout,
  factors: UnitFactors,
): LoggedExercise[] {
  const fileSets = workout.entries.flatMap(({ sets }) => sets);
  const weights = [...new Set(fileSets.flatMap(({ weightKg }) => weightKg ?? []))];
  const distances = [...new Set(fileSets.flatMap(({ distanceMeters }) => distanceMeters ?? []))];
  const convertWeight = (storedKg: number): number =>
    findNearest(
      weights,
      storedKg * factors.weight,
      (a, b) => Math.abs(a - b) <= ROUNDING.weightKg,
    ) ?? storedKg;
  const convertDistance = (storedMeters: number): number =>
    findNearest(distances, storedMeters * factors.distance, isCloseDistance) ?? storedMeters;

  return exercises.map((exercise) => ({
    ...exercise,
    sets: exercise.sets.map((set) => ({
      ...set,
      weightKg: set.weightKg && convertWeight(set.weightKg),
      distanceMeters: set.distanceMeters && convertDistance(set.distanceMeters),
    })),
  }));
}

function findNearest(
  values: readonly number[],
  target: number,
  isClose: (value: number, target: number) => boolean,
): number | undefined {
  const closeValues = values.filter((value) => isClose(value, target));
  return minBy(closeValues, (value) => Math.abs(value - target));
}
