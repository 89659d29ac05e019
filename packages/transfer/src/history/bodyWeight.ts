import type { LoggedSet } from '@tokkun/rules';
import min from 'lodash/min';

import { splitByLogging } from './logging';
import type { Matcher } from '../matching/matchExercises';
import type { FileEntry, FileExercise, FileWorkout } from './model';

/** Bodyweight exercises whose weights look like the user's own weight, and not like added load. */
export interface BodyWeightQuestion {
  exercises: FileExercise[];
  /** The median of those weights. */
  weightKg: number;
}

const BODY_WEIGHT_KG = { min: 40, max: 200 };
/** A rare heavy set among light ones is added load. */
const MIN_HEAVY_SHARE = 0.5;
/** How far body weight may drift from its median over the years of a file. */
const MAX_DRIFT_SHARE = 0.25;

const isPlausibleBodyWeight = (weightKg: number): boolean =>
  weightKg >= BODY_WEIGHT_KG.min && weightKg <= BODY_WEIGHT_KG.max;

function collectLoads(
  workouts: readonly FileWorkout[],
  match: Matcher,
): Map<FileExercise, number[]> {
  const loadsByExercise = new Map<FileExercise, number[]>();
  for (const { entries } of workouts) {
    for (const entry of entries) {
      const exercise = match(entry.exercise);
      // Tokkun's own export states how a set was logged, and its weights are always added load.
      if (exercise?.logging !== 'bodyweight-reps' || entry.logging) continue;
      const loads = loadsByExercise.get(entry.exercise) ?? [];
      for (const { logging, sets } of splitByLogging(entry, exercise)) {
        if (logging !== 'bodyweight-reps') continue;
        for (const { weightKg } of sets) if (weightKg) loads.push(weightKg);
      }
      loadsByExercise.set(entry.exercise, loads);
    }
  }
  return loadsByExercise;
}

export function findBodyWeightQuestion(
  workouts: readonly FileWorkout[],
  match: Matcher,
): BodyWeightQuestion | null {
  const suspects = [...collectLoads(workouts, match)].flatMap(([exercise, loads]) => {
    if (/weighted/i.test(exercise.name)) return [];
    const weights = loads.filter(isPlausibleBodyWeight);
    const isSuspect = weights.length > 0 && weights.length >= loads.length * MIN_HEAVY_SHARE;
    return isSuspect ? { exercise, weights } : [];
  });
  const weights = suspects.flatMap((suspect) => suspect.weights).sort((a, b) => a - b);
  const weightKg = weights[Math.floor((weights.length - 1) / 2)];
  return weightKg ? { exercises: suspects.map(({ exercise }) => exercise), weightKg } : null;
}

/** `entry` with only the load that was added to the body. Its lightest plausible weight is the body's. */
export function subtractBodyWeight(entry: FileEntry, question: BodyWeightQuestion): FileEntry {
  if (!question.exercises.includes(entry.exercise)) return entry;
  const maxDriftKg = question.weightKg * MAX_DRIFT_SHARE;
  const includesBody = ({ weightKg }: LoggedSet): boolean =>
    (weightKg ?? 0) >= question.weightKg - maxDriftKg;
  const lightestKg =
    min(entry.sets.filter(includesBody).map(({ weightKg }) => weightKg)) ?? Infinity;
  const bodyKg = lightestKg <= question.weightKg + maxDriftKg ? lightestKg : question.weightKg;
  const sets = entry.sets.map((set) =>
    includesBody(set) ? { ...set, weightKg: (set.weightKg ?? 0) - bodyKg || null } : set,
  );
  return { ...entry, sets };
}
