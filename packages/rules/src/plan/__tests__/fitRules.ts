import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import { estimateDayMinutes, listOmissions } from '..';
import { RULES } from './planRules';
import { breaksLimits, catalog, exerciseOf, itemsOf, liftsOf } from './plans';

const MOVEMENTS = [
  { patternRegExp: /^squat$/, omission: 'squat' },
  { patternRegExp: /^hinge$/, omission: 'hinge' },
  { patternRegExp: /-push$/, omission: 'chestPress' },
  { patternRegExp: /-pull$/, omission: 'row' },
  { patternRegExp: /^core-/, omission: 'core' },
];

const listMissingMovements = (days) =>
  MOVEMENTS.filter(
    ({ patternRegExp }) =>
      !days.flatMap(liftsOf).some(({ pattern }) => patternRegExp.test(pattern)),
  );

const listSupersets = (day) =>
  Object.values(
    groupBy(
      itemsOf(day).filter(({ superset }) => superset !== null),
      'superset',
    ),
  );

/** In a superset, a change of exercise takes 10 s, and there is one rest a round. */
function countSeconds(day) {
  const groups = Object.values(groupBy(itemsOf(day), ({ superset, id }) => superset ?? id));
  return sumBy(groups, (group) => {
    const activeSeconds = sumBy(group, (item) => {
      const reps = ((item.targetReps! + item.maxReps!) / 2) * (item.perSide ? 2 : 1);
      return item.sets * ((group.length > 1 ? 10 : 5) + (item.targetSeconds ?? reps * 3));
    });
    return activeSeconds + Math.max(...group.map(({ sets, restSeconds }) => sets * restSeconds));
  });
}

const isShort = ({ maxMinutes }) => maxMinutes === 15 || maxMinutes === 20;

/** What a plan holds to under any time limit and any limits. */
export const FIT_RULES = {
  ...pick(RULES, [
    'has a distinct, named day for each day asked for',
    'needs only owned equipment',
    'stays within the trainee’s level',
    'repeats nothing within a day',
    'counts reps or seconds, as the exercise is logged',
    'trains no muscle hard on consecutive days, Sunday and Monday included',
    'gives a beginner 8 to 12 reps, for three sets and one more every four weeks',
    'gives a beginner no jumps, and big lifts on three days at most',
    'keeps every lift to five sets',
  ]),

  'obeys every limit': ({ days }, { limits }) =>
    !days.flatMap(itemsOf).some((item) => breaksLimits(item, limits)),

  'keeps to the time limit': ({ days }, { maxMinutes }) =>
    days.every((day) => countSeconds(day) <= (maxMinutes ?? Infinity) * 60),

  'shows the minutes that it takes': ({ days }) =>
    days.every((day) => estimateDayMinutes(day, exerciseOf) === Math.round(countSeconds(day) / 60)),

  'uses at least 60% of a short limit': ({ days }, profile) =>
    !isShort(profile) ||
    profile.limits.length > 0 ||
    days.every((day) => countSeconds(day) >= profile.maxMinutes * 36),

  'starts each day with a warm-up': ({ days }) =>
    days.every(({ items }) => items[0].part === 'warm-up'),

  'gives each day two lifts or more, or cardio': ({ days }) =>
    days.every(
      (day) => liftsOf(day).length >= 2 || day.items.some(({ part }) => part === 'cardio'),
    ),

  'covers the main movements unless a limit prevents it': ({ days }, { limits }) =>
    limits.length > 0 || listMissingMovements(days).length === 0,

  'names each main movement that it leaves out': (plan, profile) =>
    listMissingMovements(plan.days).every(({ omission }) =>
      listOmissions(plan, profile, catalog).some(({ movement }) => movement === omission),
    ),

  'makes a short day one circuit with a short rest': ({ days }, profile) =>
    !isShort(profile) ||
    days
      .map(liftsOf)
      .every(
        (lifts) =>
          lifts.length < 2 ||
          (uniqBy(lifts, 'sets').length === 1 &&
            lifts.every(({ superset, restSeconds }) => superset === 1 && restSeconds <= 30)),
      ),

  'pairs only lifts for different muscles, with one barbell at most': ({ days }, profile) =>
    isShort(profile) ||
    days
      .flatMap(listSupersets)
      .every(
        (pair) =>
          pair.length === 2 &&
          pair[0].muscles[0] !== pair[1].muscles[0] &&
          !pair.every(({ equipment }) => equipment.includes('barbell')),
      ),

  'has no supersets without a time limit': ({ days }, { maxMinutes }) =>
    maxMinutes !== null || days.flatMap(listSupersets).length === 0,
};
