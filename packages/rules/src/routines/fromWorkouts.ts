import type { Exercise } from '@tokkun/contract';
import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';

import { EXPERIENCE_DOSES, STANDARD_REPS } from '../plan/doses';
import { ITEM_DEFAULTS, type ExerciseLookup, type PlanItem } from '../plan/model';
import type { LoggedSet, Session, SessionExercise } from '../workout/model';
import { findWorkingSets, getAmount, type WorkingSets } from '../workout/progression/workingSets';
import { DEFAULT_REST_SECONDS } from '../workout/rest';
import { logsTime } from '../workout/setLimits';
import { normalizeSupersets } from './itemList';
import { getOwnPart } from './items';
import { EMPTY_GOAL, ROUTINE_LIMITS, type ItemGoal } from './model';
import { getMedian, getQuantile } from './quantile';

export type SourceWorkout = Pick<Session, 'kind' | 'exercises'>;

/** The quantiles of the logged reps that become the range, so one failed set does not widen it. */
const REP_QUANTILES = { min: 0.25, max: 0.8 };
const ROUND_DISTANCE_METERS = 500;

const listRegularSets = (sets: readonly LoggedSet[]): LoggedSet[] =>
  sets.filter((set) => !set.warmUp && set.tag !== 'drop');

/** A routine holds each exercise once, so a repeated entry adds its sets to the first one. */
function mergeEntries({ exercises }: SourceWorkout): SessionExercise[] {
  const entriesById = groupBy(exercises, 'exerciseId');
  return uniqBy(exercises, 'exerciseId').map((entry) => ({
    ...entry,
    sets: (entriesById[entry.exerciseId] ?? []).flatMap(({ sets }) => sets),
  }));
}

function findUnplannedWorkingSets({ sets, logging }: SessionExercise): WorkingSets | null {
  const targetReps = getMedian(listRegularSets(sets).map(getAmount));
  return findWorkingSets(sets, logging, { ...EMPTY_GOAL, targetReps });
}

/** The range always holds the best set of `history[0]`, so that its weight carries over. */
function inferRepGoal(history: readonly WorkingSets[]): ItemGoal {
  const repsByWorkout = history.map(({ topSets }) => compact(topSets.map(({ reps }) => reps)));
  const allReps = repsByWorkout.flat();
  const latestBest = Math.max(0, ...(repsByWorkout[0] ?? []));
  const [targetReps, maxReps] = latestBest
    ? [
        Math.min(latestBest, getQuantile(allReps, REP_QUANTILES.min)),
        Math.max(latestBest, getQuantile(allReps, REP_QUANTILES.max)),
      ]
    : STANDARD_REPS;
  return { ...EMPTY_GOAL, targetReps, maxReps };
}

/** A run went by time if it stopped on a whole minute and not at a round distance. */
function inferTimedGoal(sets: readonly LoggedSet[], { logging }: Exercise): ItemGoal {
  const seconds = getMedian(compact(sets.map((set) => set.seconds)));
  const meters = getMedian(compact(sets.map((set) => set.distanceMeters)));
  const isByTime = seconds % 60 === 0 && meters % ROUND_DISTANCE_METERS !== 0;
  return logging === 'time-distance' && meters > 0 && !isByTime
    ? { ...EMPTY_GOAL, targetMeters: meters }
    : { ...EMPTY_GOAL, targetSeconds: seconds || EXPERIENCE_DOSES.beginner.holdSeconds };
}

type Dose = ItemGoal & Pick<PlanItem, 'part' | 'sets'>;

function getDose(
  entry: SessionExercise,
  earlierEntries: readonly SessionExercise[],
  exercise: Exercise,
): Dose {
  if (entry.target) {
    const goal = pick(entry.target, Object.keys(EMPTY_GOAL));
    const sets = listRegularSets(entry.sets).length;
    return { ...EMPTY_GOAL, ...goal, part: entry.target.part, sets };
  }
  const sets = findUnplannedWorkingSets(entry)?.sets ?? [];
  const history = compact([entry, ...earlierEntries].map(findUnplannedWorkingSets));
  const goal = logsTime(exercise.logging) ? inferTimedGoal(sets, exercise) : inferRepGoal(history);
  return { ...goal, part: getOwnPart(exercise), sets: sets.length };
}

/**
 * The items that would repeat `workout`. A planned exercise keeps its target and its unticked
 * sets. Any other takes its rep range from its working sets here and in `earlierWorkouts`.
 */
export function inferItems(
  workout: SourceWorkout,
  exerciseOf: ExerciseLookup,
  earlierWorkouts: readonly SourceWorkout[] = [],
): PlanItem[] {
  const earlierEntriesById = groupBy(earlierWorkouts.flatMap(mergeEntries), 'exerciseId');
  const hasRests = workout.kind === 'planned' || workout.kind === 'free';
  const items = mergeEntries(workout).map((entry): PlanItem => {
    const { exerciseId, superset, restSeconds } = entry;
    const exercise = exerciseOf(exerciseId);
    const dose = getDose(entry, earlierEntriesById[exerciseId] ?? [], exercise);
    return {
      ...ITEM_DEFAULTS,
      ...dose,
      exerciseId,
      superset,
      sets: Math.min(dose.sets, ROUTINE_LIMITS.sets),
      restSeconds: hasRests ? restSeconds : DEFAULT_REST_SECONDS[exercise.category],
      hasFixedSets: true,
    };
  });
  return normalizeSupersets(items.filter(({ sets }) => sets > 0));
}
