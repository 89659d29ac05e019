import groupBy from 'lodash/groupBy';
import intersection from 'lodash/intersection';
import maxBy from 'lodash/maxBy';
import meanBy from 'lodash/meanBy';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import without from 'lodash/without';

import type { ExerciseLookup } from '../../plan/model';
import type { Session } from '../../workout/model';
import { findRegionName } from './names';

export type DatedWorkout = Pick<Session, 'kind' | 'name' | 'day' | 'startedAt' | 'exercises'>;

/** The workouts that follow one routine. */
export interface Cluster {
  /** Null if the user's names for them say nothing. */
  name: string | null;
  /** Newest first. */
  workouts: DatedWorkout[];
}

const MIN_SIMILARITY = { sameName: 0.3, anyName: 0.5 };
/** The default names of Strong, Hevy and FitNotes. */
const DEFAULT_NAME = /^((early |late )?(morning|midday|afternoon|evening|night) )?workout\W*$/i;
/** A running count, as in "Day 55: Pull". A single digit more likely names a day of the split. */
const COUNTER_PREFIX = /^(day|workout|session)\s*#?\d{2,}[\s:.-]*/i;

export const listExerciseIds = ({ exercises }: DatedWorkout): string[] =>
  uniq(exercises.map(({ exerciseId }) => exerciseId));

/** The mean Dice coefficient of the exercises of `workout` and of each of `others`, from 0 to 1. */
export function measureSimilarity(workout: DatedWorkout, others: readonly DatedWorkout[]): number {
  const ids = listExerciseIds(workout);
  return meanBy(without(others, workout), (other) => {
    const otherIds = listExerciseIds(other);
    return (2 * intersection(ids, otherIds).length) / (ids.length + otherIds.length);
  });
}

const isRecurring = ({ workouts }: Cluster): boolean => workouts.length > 1;

function getOwnName({ name }: DatedWorkout): string {
  return DEFAULT_NAME.test(name.trim()) ? '' : name.replace(COUNTER_PREFIX, '').trim();
}

/** A default name in another language is told apart by its unrelated workouts. */
function clusterByName(workouts: readonly DatedWorkout[]): Cluster[] {
  const groups = groupBy(workouts.filter(getOwnName), (workout) =>
    getOwnName(workout).toLowerCase(),
  );
  return Object.values(groups).flatMap((group) => {
    const [latest] = group;
    const similarity = meanBy(group, (workout) => measureSimilarity(workout, group));
    const isRoutine = latest && group.length > 1 && similarity >= MIN_SIMILARITY.sameName;
    return isRoutine ? { name: getOwnName(latest), workouts: group } : [];
  });
}

/** Finds a day of a split, such as Push, whose exercises change each time. */
function clusterByRegion(workouts: readonly DatedWorkout[], exerciseOf: ExerciseLookup): Cluster[] {
  const getRegion = (workout: DatedWorkout): string | null =>
    findRegionName(listExerciseIds(workout).map((id) => exerciseOf(id)));
  return Object.values(groupBy(workouts.filter(getRegion), getRegion)).map((group) => {
    const [name, ...otherNames] = uniq(group.map(getOwnName));
    return { name: name && otherNames.length === 0 ? name : null, workouts: group };
  });
}

/**
 * Groups `workouts`, which are newest first, by name, then by exercises, then by muscles. A workout
 * like no other is left out.
 */
export function clusterWorkouts(
  workouts: readonly DatedWorkout[],
  exerciseOf: ExerciseLookup,
): Cluster[] {
  const clusters = clusterByName(workouts);
  const namedWorkouts = clusters.flatMap((cluster) => cluster.workouts);
  for (const workout of without(workouts, ...namedWorkouts)) {
    const getSimilarity = (cluster: Cluster): number =>
      measureSimilarity(workout, cluster.workouts);
    const nearest = maxBy(clusters, getSimilarity);
    if (nearest && getSimilarity(nearest) >= MIN_SIMILARITY.anyName) nearest.workouts.push(workout);
    else clusters.push({ name: null, workouts: [workout] });
  }
  const [recurring, single] = partition(clusters, isRecurring);
  const ungrouped = single.flatMap((cluster) => cluster.workouts);
  const regional = clusterByRegion(ungrouped, exerciseOf).filter(isRecurring);
  return [...recurring, ...regional].map((cluster) => ({
    ...cluster,
    workouts: orderBy(cluster.workouts, 'startedAt', 'desc'),
  }));
}
