import { missions } from '@tokkun/content';
import { EXPERIENCES, STATS, type Equipment } from '@tokkun/contract';
import fc from 'fast-check';
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import {
  FIRST_CHOICE_SEED,
  atVolume,
  dayMinutes,
  findClashes,
  plannedWork,
  type Plan,
  type Profile,
} from '..';
import { bossHp, forecastFight, sessionXp } from '../../game';
import { isInGroup } from '../traits';
import { EVERY_KIND_OF_TRAINEE, FULL_GYM, exerciseOf, itemsOf, liftsOf, planFor } from './plans';

const A_MONDAY = '2026-03-02';
const ORDER = ['multiJoint', 'singleJoint', 'core', 'cardio', 'stretch'] as const;
const MOVEMENTS = [/^squat$/, /^hinge$/, /-push$/, /-pull$/, /^core-/];
const MAIN_MUSCLES = [/chest/, /lats|upper-back/, /shoulders/, /quads/, /hamstrings|glutes/];
const LOADS: Equipment[] = ['dumbbell', 'barbell', 'cable', 'machine', 'kettlebell', 'band'];

const within = (value: number, least: number, most: number) => value >= least && value <= most;

type Rule = (plan: Plan, profile: Profile, trainedWeeks: number) => boolean;

const RULES: Record<string, Rule> = {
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
      const stages = items.map((item) =>
        item.part === 'warm-up' ? -1 : ORDER.findIndex((group) => isInGroup(group, item)),
      );
      return (
        stages[0] === -1 && items.at(-1)?.category === 'stretch' && isEqual(stages, sortBy(stages))
      );
    }),

  'takes 30 to 75 minutes a day': ({ days }) =>
    days.every((day) => within(dayMinutes(day), 30, 75)),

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
    findClashes(plan, exerciseOf).length === 0 &&
    plan.days.every((day) => {
      const tomorrow = plan.days.filter(({ weekday }) => weekday === (day.weekday + 1) % 7);
      const primaries = tomorrow.flatMap(liftsOf).map(({ muscles }) => muscles[0]);
      return liftsOf(day).every(({ muscles }) => !primaries.includes(muscles[0]));
    }),

  'fills a lifting day with five or six lifts, and a light one with two or three': ({ days }) =>
    days
      .map(liftsOf)
      .every((lifts) =>
        lifts[0]?.part === 'main' ? within(lifts.length, 5, 6) : within(lifts.length, 2, 3),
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
      days.filter((day) => liftsOf(day).some((lift) => isInGroup('multiJoint', lift))).length <= 3),

  'keeps every lift to five sets': ({ days }) =>
    days.flatMap(liftsOf).every(({ sets }) => sets <= 5),

  'loads most big lifts for someone who owns a load': ({ days }, { equipment }) => {
    const big = days.flatMap(liftsOf).filter((lift) => isInGroup('multiJoint', lift));
    const loaded = sumBy(big, (lift) => Number(lift.equipment.length > 0));
    return !equipment.some((item) => LOADS.includes(item)) || loaded > big.length / 2;
  },

  'earns 115 to 155 XP a day at first, and at most 185 at five sets': ({ days }, _, trainedWeeks) =>
    days.every((day) => within(sessionXp(plannedWork(day)).total, 115, trainedWeeks ? 185 : 155)),

  'beats the first boss with one mission a day, and never alone': ({ days }) => {
    const forecast = forecastFight({
      hp: bossHp(days.length, 'E'),
      today: A_MONDAY,
      workouts: days.map(plannedWork),
      missions,
      missionsDoneToday: 0,
    });
    return within(forecast.missions, 1, 7);
  },
};

test.each(EVERY_KIND_OF_TRAINEE)(
  'a $goal plan for $daysPerWeek days is sound at $experience level, with any equipment',
  (trainee) => {
    // Owning one or two things is where a slot is most likely to go unfilled.
    const owned = fc.oneof(fc.subarray(FULL_GYM, { maxLength: 2 }), fc.subarray(FULL_GYM));
    const holdsEveryRule = (equipment: Equipment[], seed: number) => {
      const profile = { ...trainee, equipment };
      const plan = planFor(profile, seed);
      for (const trainedWeeks of [0, 4, 8]) {
        const grown = atVolume(plan, trainedWeeks);
        const broken = Object.keys(RULES).filter(
          (rule) => !RULES[rule]!(grown, profile, trainedWeeks),
        );
        expect({ equipment, trainedWeeks, broken }).toEqual({
          equipment,
          trainedWeeks,
          broken: [],
        });
      }
    };
    for (const equipment of [[], FULL_GYM, ...LOADS.map((load) => [load])]) {
      holdsEveryRule(equipment, FIRST_CHOICE_SEED);
    }
    fc.assert(fc.property(owned, fc.nat(), holdsEveryRule), {
      seed: EVERY_KIND_OF_TRAINEE.indexOf(trainee),
      numRuns: 15,
      endOnFailure: true,
    });
  },
);
