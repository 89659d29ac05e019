import { missions } from '@tokkun/content';
import { EXPERIENCES, STATS, type Equipment, type Exercise } from '@tokkun/contract';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import { plannedWork, type PlanDay, type Profile } from '..';
import { bossHp, damageOf, getMissionDamage, sessionXp } from '../../game';
import { itemsOf, liftsOf, type PlanWithDays } from './plans';

// These rules read catalog fields directly, so a defect in a planner helper cannot hide itself.

const MIN_MISSION_DAMAGE = Math.min(...missions.map(getMissionDamage));
const MOVEMENTS = [/^squat$/, /^hinge$/, /-push$/, /-pull$/, /^core-/];
const MAIN_MUSCLES = [/chest/, /lats|upper-back/, /shoulders/, /quads/, /hamstrings|glutes/];
const CARDIO_MACHINES: Equipment[] = ['treadmill', 'bike', 'rower', 'machine'];
export const LOADS: Equipment[] = ['dumbbell', 'barbell', 'cable', 'machine', 'kettlebell', 'band'];

const isInRange = (value: number, min: number, max: number) => value >= min && value <= max;

const isMultiJoint = ({ pattern }: Exercise) =>
  /^(squat|lunge|hinge|bridge)$|-(push|pull)$/.test(pattern);

function getStageIndex(exercise: Exercise): number {
  if (exercise.category === 'stretch') return 4;
  if (exercise.category === 'cardio') return 3;
  if (/^core-|^back-extension$/.test(exercise.pattern)) return 2;
  return isMultiJoint(exercise) ? 0 : 1;
}

/** Allows 3 s a rep at the middle of the range, on each side, plus 5 s of setup for every set. */
function estimateMinutes(day: PlanDay): number {
  const seconds = sumBy(itemsOf(day), (item) => {
    const reps = ((item.targetReps! + item.maxReps!) / 2) * (item.perSide ? 2 : 1);
    return item.sets * (5 + (item.targetSeconds ?? reps * 3) + item.restSeconds);
  });
  return seconds / 60;
}

function listHardMuscles(day: PlanDay): string[] {
  return liftsOf(day).flatMap((lift) => lift.muscles.slice(0, isMultiJoint(lift) ? 2 : 1));
}

function countLifts({ days }: PlanWithDays, patternRegExp: RegExp): number {
  return days.flatMap(liftsOf).filter(({ pattern }) => patternRegExp.test(pattern)).length;
}

type Rule = (plan: PlanWithDays, profile: Profile, trainedWeeks: number) => boolean;

export const RULES: Record<string, Rule> = {
  'has a distinct, named day for each day asked for': ({ days }, { daysPerWeek }) =>
    [days, uniqBy(days, 'weekday'), uniqBy(days, 'name')].every(
      (list) => list.length === daysPerWeek,
    ),

  'needs only owned equipment': ({ days }, profile) =>
    days
      .flatMap(itemsOf)
      .every((item) => difference(item.equipment, profile.equipment).length === 0),

  'stays within the trainee’s level': ({ days }, { experience }) =>
    days
      .flatMap(itemsOf)
      .every((item) => EXPERIENCES.indexOf(item.difficulty) <= EXPERIENCES.indexOf(experience)),

  'repeats nothing within a day': ({ days }) =>
    days.every(({ items }) => uniqBy(items, 'exerciseId').length === items.length),

  'counts reps or seconds, as the exercise is logged': ({ days }) =>
    days
      .flatMap(itemsOf)
      .every(({ logging, targetReps, targetSeconds, perSide, sets }) =>
        logging.endsWith('reps')
          ? targetReps !== null && targetSeconds === null
          : targetReps === null && targetSeconds !== null && (!perSide || sets % 2 === 0),
      ),

  'runs from a warm-up, through big lifts and small, to stretches': ({ days }) =>
    days.map(itemsOf).every((items) => {
      const stages = items.map((item) => (item.part === 'warm-up' ? -1 : getStageIndex(item)));
      return (
        stages[0] === -1 && items.at(-1)?.category === 'stretch' && isEqual(stages, sortBy(stages))
      );
    }),

  'takes 30 to 75 minutes a day': ({ days }) =>
    days.every((day) => isInRange(estimateMinutes(day), 30, 75)),

  'has squat, hinge, push, pull and core work': ({ days }) =>
    MOVEMENTS.every((movement) =>
      days.flatMap(liftsOf).some(({ pattern }) => movement.test(pattern)),
    ),

  'trains each main muscle group on two days': ({ days }) =>
    MAIN_MUSCLES.every(
      (group) =>
        days.filter((day) => liftsOf(day).some(({ muscles }) => group.test(muscles[0]!))).length >=
        2,
    ),

  'trains no muscle hard on consecutive days, Sunday and Monday included': (plan) =>
    plan.days.every((day) => {
      const nextDays = plan.days.filter(({ weekday }) => weekday === (day.weekday + 1) % 7);
      return intersection(listHardMuscles(day), nextDays.flatMap(listHardMuscles)).length === 0;
    }),

  'has at least two pulling lifts for every three pushing lifts': (plan) =>
    3 * countLifts(plan, /pull|rear-fly/) >= 2 * countLifts(plan, /push|chest-fly/),

  'repeats no lifting pattern within a day, except the chest press': ({ days }) =>
    days.every((day) => {
      const lifts = liftsOf(day).filter(({ pattern }) => pattern !== 'horizontal-push');
      // A loaded row may be followed by a floor row when no other pull is available.
      return (
        uniqBy(lifts, (lift) => `${lift.pattern} ${lift.equipment.length > 0}`).length ===
        lifts.length
      );
    }),

  'starts with a loaded lift when a multi-joint lift is loaded': ({ days }) =>
    days.every((day) => {
      const lifts = liftsOf(day).filter(isMultiJoint);
      return (
        !lifts.some(({ logging }) => logging === 'weight-reps') || lifts[0]!.equipment.length > 0
      );
    }),

  'uses an owned cardio machine': ({ days }, { equipment }) =>
    intersection(equipment, CARDIO_MACHINES).length === 0 ||
    days
      .flatMap(itemsOf)
      .some(
        (item) =>
          item.category === 'cardio' && intersection(item.equipment, CARDIO_MACHINES).length > 0,
      ),

  'follows lifting with cardio only for fat loss and general fitness': ({ days }, { goal }) =>
    days.every((day) => {
      const expected =
        goal === 'fat-loss' || goal === 'general' || !liftsOf(day).some(isMultiJoint);
      return day.items.some(({ part }) => part === 'cardio') === expected;
    }),

  'fills a lifting day with five or six lifts, and a light one with two or three': ({ days }) =>
    days
      .map(liftsOf)
      .every((lifts) =>
        lifts[0]?.part === 'main' ? isInRange(lifts.length, 5, 6) : isInRange(lifts.length, 2, 3),
      ),

  'feeds all five stats': ({ days }) =>
    uniqBy(days.flatMap(itemsOf), 'stat').length === STATS.length,

  'gives a beginner 8 to 12 reps, for three sets and one more every four weeks': (
    { days },
    { experience },
    trainedWeeks,
  ) =>
    experience !== 'beginner' ||
    days
      .flatMap(liftsOf)
      .every(
        ({ sets, targetReps, maxReps, targetSeconds }) =>
          sets === 3 + trainedWeeks / 4 &&
          (targetSeconds !== null || (targetReps === 8 && maxReps === 12)),
      ),

  'gives a beginner no jumps, and big lifts on three days at most': ({ days }, { experience }) =>
    experience !== 'beginner' ||
    (!days.flatMap(itemsOf).some(({ highImpact }) => highImpact) &&
      days.filter((day) => liftsOf(day).some(isMultiJoint)).length <= 3),

  'keeps every lift to five sets': ({ days }) =>
    days.flatMap(liftsOf).every(({ sets }) => sets <= 5),

  'loads most big lifts for someone who owns a load': ({ days }, { equipment }) => {
    const big = days.flatMap(liftsOf).filter(isMultiJoint);
    const loaded = sumBy(big, (lift) => Number(lift.equipment.length > 0));
    return !equipment.some((item) => LOADS.includes(item)) || loaded > big.length / 2;
  },

  'earns 115 to 155 XP a day at first, and at most 185 at five sets': ({ days }, _, trainedWeeks) =>
    days.every((day) =>
      isInRange(sessionXp(plannedWork(day)).total, 115, trainedWeeks ? 185 : 155),
    ),

  'beats the first boss with one mission a day, and never alone': ({ days }) => {
    const planDamage = sumBy(days, (day) => damageOf(sessionXp(plannedWork(day)).total));
    return isInRange(bossHp(days.length, 'E') - planDamage, 1, 7 * MIN_MISSION_DAMAGE);
  },
};
