import maxBy from 'lodash/maxBy';
import range from 'lodash/range';

import { GOAL_DOSES, getMaxCardioMinutes, getWarmUpMinutes, usesCircuits } from '../doses';
import { estimateSeconds, estimateTimedSeconds } from '../estimateDayMinutes';
import type { ExerciseLookup, PlanItem } from '../model';
import { classifyRoutine, getSetsPerRound } from '../planDay';
import { getCardioDose } from '../prescribe';
import { isBigBarbellLift } from '../traits';
import { VOLUME, isLift } from '../volume';
import { applyArrangement, createCircuit, listPairings } from './arrangements';
import { rankLifts } from './rankLifts';
import { selectItems } from './selectItems';

const MIN_SETS = 2;
/** The longest rest that the planner gives. */
const LONGEST_REST_SECONDS = GOAL_DOSES.strength.heavy.restSeconds;
/** The rest of a routine with no lifts is left for its warm-up and stretches. */
const CARDIO_ONLY_SHARE = 0.8;

function shortenCardio(items: PlanItem[], minutes: number, exerciseOf: ExerciseLookup): PlanItem[] {
  const cardioMinutes = items.some(isLift)
    ? getMaxCardioMinutes(minutes, classifyRoutine({ items }))
    : Math.floor(minutes * CARDIO_ONLY_SHARE);
  return items.map((item) => {
    const exercise = exerciseOf(item.exerciseId);
    const seconds = estimateTimedSeconds(item, exercise);
    if (exercise.category !== 'cardio' || seconds === null) return item;
    const maxMinutes = item.part === 'warm-up' ? getWarmUpMinutes(minutes) : cardioMinutes;
    const isTooLong = item.sets * (seconds + item.restSeconds) > maxMinutes * 60;
    return isTooLong
      ? { ...item, ...getCardioDose(exercise, maxMinutes), targetMeters: null }
      : item;
  });
}

function limitRest(item: PlanItem): PlanItem {
  return { ...item, restSeconds: Math.min(item.restSeconds, LONGEST_REST_SECONDS) };
}

function limitSets(item: PlanItem, maxSets: number, exerciseOf: ExerciseLookup): PlanItem {
  const setsPerRound = getSetsPerRound(item, exerciseOf(item.exerciseId));
  return isLift(item) ? { ...item, sets: Math.min(item.sets, maxSets * setsPerRound) } : item;
}

/** One version of `items` for each arrangement, with whatever does not fit left out. */
function listFittedVersions(
  items: PlanItem[],
  minutes: number,
  exerciseOf: ExerciseLookup,
): PlanItem[][] {
  const [lifts = []] = rankLifts([items], exerciseOf);
  const arrangements = listPairings(items, lifts, exerciseOf);
  // Its weight was chosen for full rests, so a big barbell lift is unsafe in a circuit.
  const isHeavy = lifts.some(({ exerciseId }) => isBigBarbellLift(exerciseOf(exerciseId)));
  if (usesCircuits(minutes) && !isHeavy) arrangements.push(createCircuit(lifts));

  return arrangements.map((arrangement) => {
    const fits = (selection: PlanItem[]): boolean =>
      estimateSeconds(applyArrangement(selection, arrangement), exerciseOf) <= minutes * 60;
    return applyArrangement(selectItems(items, lifts, fits), arrangement);
  });
}

/** Fits one session into `minutes`. It gives up rest first, then sets, and lifts last. */
export function shortenItems(
  items: PlanItem[],
  minutes: number,
  exerciseOf: ExerciseLookup,
): PlanItem[] {
  if (estimateSeconds(items, exerciseOf) <= minutes * 60) return items;
  const withShortCardio = shortenCardio(items.map(limitRest), minutes, exerciseOf);
  const versions = range(VOLUME.mostSets, MIN_SETS - 1).flatMap((maxSets) => {
    const limited = withShortCardio.map((item) => limitSets(item, maxSets, exerciseOf));
    return listFittedVersions(limited, minutes, exerciseOf);
  });
  // Of equals, maxBy returns the first, which is the least changed.
  return maxBy(versions, (version) => version.filter(isLift).length) ?? [];
}
