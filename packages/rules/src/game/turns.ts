import type { Moment, World } from '@tokkun/contract';
import nth from 'lodash/nth';

import { WEEKDAYS, daysBetween, type LocalDate } from '../calendar';

const A_MONDAY = '1970-01-05';

export const dayNumber = (date: LocalDate): number => daysBetween(A_MONDAY, date);

export const weekNumber = (date: LocalDate): number =>
  Math.floor(dayNumber(date) / WEEKDAYS.length);

/** Goes round and round the items, so that the game varies with no randomness. */
export function takeTurn<Item>(items: readonly Item[], turn: number): Item {
  const item = nth(items, turn % items.length);
  if (item === undefined) throw new Error('There is nothing to choose from');
  return item;
}

/** What the world says at that moment. The line holds for the day, and changes with it. */
export function worldLine(theme: World, moment: Moment, date: LocalDate): string {
  return takeTurn(theme.lines[moment], dayNumber(date));
}
