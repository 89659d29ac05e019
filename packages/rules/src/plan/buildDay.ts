import type { Exercise, Muscle, Pattern } from '@tokkun/contract';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';

import type { ChoiceContext } from './choiceCost';
import { chooseExercise } from './choose';
import { GOAL_DOSES, MINUTES_OF_ONE_LIFT } from './doses';
import type { PlanItem, PlanPart, Profile } from './model';
import { prescribe } from './prescribe';
import type { Slot } from './slots';
import type { DayTemplate } from './templates';
import { isInGroup, listNearbyMuscles, resistanceOf } from './traits';

const MAIN_LIFTS = 2;
const LIFT_ORDER = ['multiJoint', 'singleJoint', 'core'] as const;

const PULSE_RAISER: Slot = {
  patterns: ['steady-cardio'],
  continuous: true,
  machineOnly: true,
  fallback: { patterns: ['warm-up'] },
};

function listStretchSlots(pattern: Pattern, muscles: readonly Muscle[]): Slot[] {
  return muscles.map((muscle) => ({
    patterns: [pattern],
    muscles: [muscle],
    fallback: { patterns: [pattern], muscles: listNearbyMuscles(muscle) },
  }));
}

function fill(slots: readonly Slot[], context: ChoiceContext): Exercise[] {
  return slots.reduce<Exercise[]>((taken, slot) => {
    const exercise = chooseExercise(slot, taken, context);
    return exercise ? [...taken, exercise] : taken;
  }, []);
}

function getLiftPart(exercise: Exercise, position: number): PlanPart {
  if (isInGroup('core', exercise)) return 'core';
  return position < MAIN_LIFTS && isInGroup('multiJoint', exercise) ? 'main' : 'accessory';
}

/** Loaded multi-joint lifts precede unloaded ones, so a pull-up leads a day and a floor row does not. */
function sortLifts(lifts: readonly Exercise[]): Exercise[] {
  return sortBy(
    lifts,
    (lift) => LIFT_ORDER.findIndex((group) => isInGroup(group, lift)),
    (lift) => isInGroup('multiJoint', lift) && ['prop', 'floor'].includes(resistanceOf(lift)),
  );
}

function chooseLifts(template: DayTemplate, context: ChoiceContext): Exercise[] {
  const { goal, limits } = context.profile;
  const hasRoom = GOAL_DOSES[goal].cardioMinutes[template.kind] < MINUTES_OF_ONE_LIFT;
  const slots = template.lifts.filter(({ spare }) => hasRoom || !spare);
  const lifts = fill(slots, context);
  if (limits.length === 0) return lifts;

  for (const reserve of template.reserves) {
    if (lifts.length >= slots.length) break;
    if (lifts.some(({ pattern }) => reserve.patterns.includes(pattern))) continue;
    const exercise = chooseExercise({ ...reserve, fallback: undefined }, lifts, context);
    if (exercise) lifts.push(exercise);
  }
  return lifts;
}

function cardioSlots({ kind, intervals }: DayTemplate, { goal, experience }: Profile): Slot[] {
  if (GOAL_DOSES[goal].cardioMinutes[kind] === 0) return [];
  if (intervals && experience !== 'beginner') return [{ patterns: ['interval-cardio'] }];
  return [{ patterns: ['steady-cardio'], continuous: kind === 'light' }];
}

/** A warm-up, multi-joint lifts, single-joint lifts, core, the goal's cardio, then stretches. */
export function buildDay(template: DayTemplate, context: ChoiceContext): PlanItem[] {
  const { profile } = context;
  const itemOf = (exercise: Exercise, part: PlanPart): PlanItem =>
    prescribe(exercise, part, template.kind, profile);

  const lifts = sortLifts(chooseLifts(template, context));
  const cardio = fill(cardioSlots(template, profile), context);
  const warmUps = compact([
    chooseExercise(PULSE_RAISER, cardio, context),
    ...fill(listStretchSlots('dynamic-stretch', template.loosen), context),
  ]);
  const stretches = fill(listStretchSlots('static-stretch', template.stretch), context);
  return [
    ...warmUps.map((exercise) => itemOf(exercise, 'warm-up')),
    ...lifts.map((exercise, position) => itemOf(exercise, getLiftPart(exercise, position))),
    ...cardio.map((exercise) => itemOf(exercise, 'cardio')),
    ...stretches.map((exercise) => itemOf(exercise, 'stretch')),
  ];
}
