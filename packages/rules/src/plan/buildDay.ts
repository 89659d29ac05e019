import type { Exercise, Muscle } from '@tokkun/contract';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { chooseExercise, type ChoiceContext } from './choose';
import { GOAL_DOSES, WARM_UP_SECONDS } from './doses';
import type { PlanItem, PlanPart } from './model';
import { prescribe } from './prescribe';
import type { DayTemplate, Slot } from './templates';
import { isInGroup } from './traits';

const MAIN_LIFTS = 2;
const LIFT_ORDER = ['multiJoint', 'singleJoint', 'core'] as const;
const STRETCH_SETS = { afterLifting: 4, onLightDay: 8 };

const PULSE_RAISER: Slot = { patterns: ['warm-up'] };
const STEADY_CARDIO: Slot = { patterns: ['steady-cardio'] };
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
  return position < MAIN_LIFTS && !template.light ? 'main' : 'accessory';
}

/** A warm-up, multi-joint lifts, single-joint lifts, core, the goal's cardio, then stretches. */
export function buildDay(template: DayTemplate, context: ChoiceContext): PlanItem[] {
  const { profile } = context;
  const occasion = template.light ? 'onLightDay' : 'afterLifting';
  const cardioSeconds = GOAL_DOSES[profile.goal].cardioMinutes[occasion] * 60;
  const itemOf = (exercise: Exercise, part: PlanPart): PlanItem =>
    prescribe(exercise, part, profile, part === 'warm-up' ? WARM_UP_SECONDS : cardioSeconds);
  const itemsOf = (slots: readonly Slot[], part: PlanPart): PlanItem[] =>
    fill(slots, context).map((exercise) => itemOf(exercise, part));

  const lifts = sortBy(fill(template.lifts, context), (exercise) =>
    LIFT_ORDER.findIndex((group) => isInGroup(group, exercise)),
  );
  const stretches = itemsOf(template.stretch.map(stretching), 'stretch');
  return [
    ...itemsOf([PULSE_RAISER, ...template.loosen.map(loosening)], 'warm-up'),
    ...lifts.map((exercise, position) => itemOf(exercise, liftPart(exercise, position, template))),
    ...itemsOf(cardioSeconds > 0 ? [STEADY_CARDIO] : [], 'cardio'),
    ...stretches.filter(
      (_, position) => sumBy(stretches.slice(0, position), 'sets') < STRETCH_SETS[occasion],
    ),
  ];
}
