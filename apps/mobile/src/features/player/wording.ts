import { formatSeconds, formatSet, type Ordinal, type Unit } from '@tokkun/rules';
import compact from 'lodash/compact';

import type { PlayerState, Step } from './playerState';

const formatOrdinal = (noun: string, { number, count }: Ordinal): string =>
  `${noun} ${number} of ${count}`;

/** "Exercise 3 of 6 · Set 2 of 3", "Circuit · Round 1 of 3" */
export function formatPosition({ exerciseOrdinal, setOrdinal, round, set }: Step): string {
  if (round) return `${round.groupName} · ${formatOrdinal('Round', round)}`;
  const hasSetLabel = set.warmUp || setOrdinal.count > 1;
  return compact([
    formatOrdinal('Exercise', exerciseOrdinal),
    hasSetLabel && formatOrdinal(set.warmUp ? 'Warm-up' : 'Set', setOrdinal),
  ]).join(' · ');
}

/** "Side plank, left side" */
export function formatNameWithSide({ exercise, side }: Step): string {
  return side ? `${exercise.name}, ${side} side` : exercise.name;
}

/** True if one set covers both sides, and its reps are counted for each. */
export const coversBothSides = ({ exercise, side }: Step): boolean => exercise.perSide && !side;

/** "60 kg × 8", "10 reps each side". Empty while the set has no reps, time or distance. */
export function formatStepTarget(step: Step, unit: Unit): string {
  const { set, entry } = step;
  if (set.reps === null && set.seconds === null && !set.distanceMeters) return '';
  return `${formatSet(set, entry.logging, unit)}${coversBothSides(step) ? ' each side' : ''}`;
}

export function formatNextLine({ step, nextStep }: PlayerState): string {
  if (!nextStep) return 'This is the last set';
  const rest = step.restSeconds > 0 ? `rest ${formatSeconds(step.restSeconds)}, then ` : '';
  const isRepeat = nextStep.entry === step.entry && !nextStep.side && !nextStep.set.warmUp;
  return `Next: ${rest}${isRepeat ? `set ${nextStep.setOrdinal.number}` : formatNameWithSide(nextStep)}`;
}
