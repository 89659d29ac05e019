import { fromMeters, shownWeight, type Unit } from '@tokkun/rules';
import compact from 'lodash/compact';

import { formatCount } from '../../utils/format';
import { getSetUp } from '../library/instructionText';
import type { PlayerState, Step } from './playerState';
import { coversBothSides, formatNameWithSide } from './wording';

// Units are written out, because speech engines misread "s", "lb" and "1:30".
const UNIT_NAMES: Record<Unit, string> = { kg: 'kilogram', lb: 'pound' };
const DISTANCE_NAMES: Record<Unit, string> = { kg: 'kilometre', lb: 'mile' };

function formatSpokenTime(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  return compact([
    minutes > 0 && formatCount(minutes, 'minute'),
    seconds > 0 && formatCount(seconds, 'second'),
  ]).join(' ');
}

/** "8 reps each side with 12 kilograms". Empty for a set with no values. */
export function formatSpokenTarget(step: Step, unit: Unit): string {
  const { reps, seconds, weightKg, distanceMeters } = step.set;
  const weight = weightKg && formatCount(shownWeight(weightKg, unit), UNIT_NAMES[unit]);
  return compact([
    reps && formatCount(reps, 'rep'),
    reps && coversBothSides(step) && 'each side',
    distanceMeters && formatCount(fromMeters(distanceMeters, unit), DISTANCE_NAMES[unit]),
    distanceMeters && seconds && 'in',
    seconds && formatSpokenTime(seconds),
    weight && `with ${weight}`,
    weight && step.entry.logging === 'assisted-reps' && 'of help',
  ]).join(' ');
}

/** What is spoken when a phase begins. */
export function getAnnouncement(state: PlayerState, unit: Unit): string {
  const { phase, step, isFirstTime, isFirstSet } = state;
  const target = formatSpokenTarget(step, unit);
  const introduction = `${formatNameWithSide(step)}.${target && ` ${target}.`}`;
  const setUp = isFirstTime && getSetUp(step.exercise);
  const cue = isFirstSet && step.exercise.cue;

  switch (phase.name) {
    case 'rest':
      return `Rest. Next: ${introduction}`;
    case 'reps':
    case 'distance':
      return compact([introduction, setUp, cue]).join(' ');
    case 'leadIn':
      return compact([introduction, setUp]).join(' ');
    case 'countdown':
      return compact(['Go.', cue]).join(' ');
  }
}
