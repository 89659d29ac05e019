import { SET_LIMITS, toKg, toMeters, type SetValues } from '@tokkun/rules';
import chunk from 'lodash/chunk';

import type { UnitSystems } from '../../history/createSet';
import { readNumber } from '../../values/numbers';

export interface LoggedValues {
  values: SetValues;
  /** As the file writes it. */
  text: string;
}

interface Pair {
  weight: number;
  amount: number;
  text: string;
}

/** Calories, distance, speed, laps and seconds, each written as "0xAMOUNT". */
const PAIRS_PER_TIMED_SET = 5;

function parsePair(text: string): Pair {
  const [weight = NaN, amount = NaN] = text.split(/x/i).map((part) => readNumber(part.trim(), '.'));
  return { weight, amount, text };
}

/** Five sets of a bodyweight exercise have the same form, but are all plausible reps. */
function isTimedSet(pairs: readonly Pair[]): boolean {
  if (pairs.length < PAIRS_PER_TIMED_SET || pairs.some(({ weight }) => weight !== 0)) return false;
  const amounts = pairs.map(({ amount }) => amount);
  const [calories = 0, distance = 0, speed = 0, , seconds = 0] = amounts;
  const blankCount = [calories, distance, speed].filter((amount) => amount === 0).length;
  return (
    seconds > SET_LIMITS.reps ||
    amounts.some((amount) => amount % 1 > 0) ||
    (blankCount >= 2 && seconds + distance > 0)
  );
}

/** Parses a `logs` cell, such as "135x8,135x7". */
export function parseLogs(cell: string, systems: UnitSystems): LoggedValues[] {
  const pairs = cell
    .split(',')
    .filter((text) => text.trim() !== '')
    .map(parsePair);
  const groups = chunk(pairs, PAIRS_PER_TIMED_SET);
  if (groups.every(isTimedSet)) {
    return groups.map((group) => ({
      text: group.map(({ text }) => text).join(),
      values: {
        weightKg: null,
        reps: null,
        seconds: Math.round(group[4]?.amount ?? 0) || null,
        distanceMeters: toMeters(group[1]?.amount ?? 0, systems.distance) || null,
      },
    }));
  }
  return pairs.map(({ weight, amount, text }) => ({
    text,
    values: {
      weightKg: weight === 0 ? null : toKg(weight, systems.weight),
      reps: amount === 0 ? null : amount,
      seconds: null,
      distanceMeters: null,
    },
  }));
}
