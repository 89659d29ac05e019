import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';

import { daysBetween, type LocalDate } from '../../calendar';
import type { ExerciseLookup, Plan, PlanItem, Routine } from '../../plan/model';
import { listScheduledIds } from '../../plan/schedule';
import { inferItems } from '../fromWorkouts';
import { ROUTINE_LIMITS } from '../model';
import { getUniqueName } from '../planEdits';
import { getMedian } from '../quantile';
import { clusterWorkouts, listExerciseIds, measureSimilarity } from './clusters';
import type { Cluster, DatedWorkout } from './clusters';
import { inferSchedule } from './inferSchedule';
import { suggestRoutineName } from './names';

/** Its routine ids mean nothing outside its own schedule. */
export type DetectedPlan = Pick<Plan, 'routines' | 'schedule'>;

/** How much history before the last workout is searched. */
export const DETECTION_WINDOW = { days: 56, workouts: 48 } as const;

/** A routine has been given up if it is in neither the history's last days nor its last workouts. */
const RECENT = { days: 21, workouts: 8 };
const MAX_ROUTINE_COUNT = 7;
/** How many of a routine's latest workouts decide its exercises and its rep ranges. */
const SAMPLE_SIZE = 3;
/** A workout with fewer exercises than this share of the usual number was cut short. */
const MIN_LENGTH_SHARE = 0.75;
/** The routines must account for this share of the last weeks' workouts. */
const MIN_COVERAGE = 0.5;

/** Takes the most typical of the latest workouts, so the order and supersets are real ones. */
function inferClusterItems({ workouts }: Cluster, exerciseOf: ExerciseLookup): PlanItem[] {
  const getLength = (workout: DatedWorkout): number => listExerciseIds(workout).length;
  const minLength = getMedian(workouts.map(getLength)) * MIN_LENGTH_SHARE;
  const sample = workouts
    .filter((workout) => getLength(workout) >= minLength)
    .slice(0, SAMPLE_SIZE);
  const typical = maxBy(sample, (workout) => measureSimilarity(workout, sample)) ?? sample[0];
  if (!typical) return [];
  const others = sample.filter((workout) => workout !== typical);
  return inferItems(typical, exerciseOf, others).slice(0, ROUTINE_LIMITS.items);
}

/** The programme that `workouts`, newest first, follow. Null if too few of them recur. */
export function detectPlan(
  workouts: readonly DatedWorkout[],
  exerciseOf: ExerciseLookup,
): DetectedPlan | null {
  const [latest] = workouts;
  if (!latest) return null;
  const lastDays = workouts.slice(0, RECENT.workouts).map(({ day }) => day);
  const isRecent = ({ day }: { day: LocalDate }): boolean =>
    daysBetween(day, latest.day) <= RECENT.days || lastDays.includes(day);
  const clusters = orderBy(clusterWorkouts(workouts, exerciseOf), 'workouts.length', 'desc')
    .filter((cluster) => cluster.workouts.some(isRecent))
    .slice(0, MAX_ROUTINE_COUNT)
    .map((cluster, index) => ({
      ...cluster,
      id: `detected:${index}`,
      items: inferClusterItems(cluster, exerciseOf),
    }))
    .filter(({ items }) => items.length > 0);

  const occurrences = workouts.flatMap((workout) => {
    const cluster = clusters.find((other) => other.workouts.includes(workout));
    return cluster ? { routineId: cluster.id, day: workout.day } : [];
  });
  const coverage = occurrences.filter(isRecent).length / workouts.filter(isRecent).length;
  if (coverage < MIN_COVERAGE) return null;

  const trainedDays = workouts.map(({ day }) => day);
  const schedule = inferSchedule(occurrences, trainedDays);
  const idOrder = [...listScheduledIds(schedule), ...clusters.map(({ id }) => id)];
  const routines: Routine[] = [];
  for (const { id, name, items } of sortBy(clusters, (cluster) => idOrder.indexOf(cluster.id))) {
    const exercises = items.map(({ exerciseId }) => exerciseOf(exerciseId));
    const takenNames = routines.map((routine) => routine.name);
    const uniqueName = getUniqueName(name ?? suggestRoutineName(exercises), takenNames);
    routines.push({ id, name: uniqueName, origin: 'own', items });
  }
  return { routines, schedule };
}
