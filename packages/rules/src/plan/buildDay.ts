import type { Exercise, Muscle } from '@tokkun/contract';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { chooseExercise, type ChoiceContext } from './choose';
import { GOAL_DOSES, MINUTES_OF_ONE_LIFT, STRETCH_SETS } from './doses';
import type { PlanItem, PlanPart, Profile } from './model';
import { prescribe } from './prescribe';
import type { DayTemplate, Slot } from './templates';
import { isInGroup } from './traits';

const MAIN_LIFTS = 2;
const LIFT_ORDER = ['multiJoint', 'singleJoint', 'core'] as const;

const PULSE_RAISER: Slot = { patterns: ['warm-up'] };
const loosening = (muscle: Muscle): Slot => ({ patterns: ['dynamic-stretch'], muscles: [muscle] });
const stretching = (muscle: Muscle): Slot => ({ patterns: ['static-stretch'], muscles: [muscle] });

function fill(slots: readonly Slot[], context: ChoiceContext): Exercise[] {
  return slots.reduce<Exercise[]>((taken, slot) => {
    const exercise = chooseExercise(slot, taken, context);
    return exercise ? [...taken, exercise] : taken;
  }, []);
}

function liftPart(exercise: Exercise, position: number, template: DayTemplate): PlanPart {
  if (isInGroup('core', exercise)) return 'core';
  return position < MAIN_LIFTS && template.kind === 'lifting' ? 'main' : 'accessory';
}

function liftSlots({ kind, lifts }: DayTemplate, { goal }: Profile): Slot[] {
  const hasRoom = GOAL_DOSES[goal].cardioMinutes[kind] < MINUTES_OF_ONE_LIFT;
  return lifts.filter(({ spare }) => hasRoom || !spare);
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
  const itemsOf = (slots: readonly Slot[], part: PlanPart): PlanItem[] =>
    fill(slots, context).map((exercise) => itemOf(exercise, part));

  const lifts = sortBy(fill(liftSlots(template, profile), context), (exercise) =>
    LIFT_ORDER.findIndex((group) => isInGroup(group, exercise)),
  );
  const stretches = itemsOf(template.stretch.map(stretching), 'stretch');
  return [
    ...itemsOf([PULSE_RAISER, ...template.loosen.map(loosening)], 'warm-up'),
    ...lifts.map((exercise, position) => itemOf(exercise, liftPart(exercise, position, template))),
    ...itemsOf(cardioSlots(template, profile), 'cardio'),
    ...stretches.filter(
      (_, position) => sumBy(stretches.slice(0, position), 'sets') < STRETCH_SETS[template.kind],
    ),
  ];
}
