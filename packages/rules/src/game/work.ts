import type { Mission, Stat } from '@tokkun/contract';
import sumBy from 'lodash/sumBy';

import { SESSION_XP } from './balance';

export type StatPoints = Record<Stat, number>;

export interface TickedSet {
  stat: Stat;
  reps: number | null;
  seconds: number | null;
}

export interface WorkTotals {
  sets: number;
  reps: number;
  seconds: number;
}

/** All that the game needs to know of a session. */
export interface Work extends WorkTotals {
  statPoints: StatPoints;
}

export function totalWork(sets: readonly TickedSet[]): Work {
  const statPoints = { strength: 0, agility: 0, endurance: 0, vitality: 0, willpower: 0 };
  const work = { sets: sets.length, reps: 0, seconds: 0, statPoints };
  for (const set of sets) {
    work.reps += set.reps ?? 0;
    work.seconds += set.seconds ?? 0;
    statPoints[set.stat] += 1;
  }
  return work;
}

export function missionWork({ steps }: Mission): WorkTotals {
  return {
    sets: sumBy(steps, 'sets'),
    reps: 0,
    seconds: sumBy(steps, (step) => step.sets * step.seconds),
  };
}

export const wholeMinutes = (seconds: number): number => Math.floor(seconds / 60);

export interface XpBreakdown {
  base: number;
  sets: number;
  reps: number;
  minutes: number;
  /** The sum of the rest, capped. */
  total: number;
}

export function sessionXp(work: WorkTotals): XpBreakdown {
  const base = work.sets > 0 ? SESSION_XP.base : 0;
  const sets = work.sets * SESSION_XP.perSet;
  const reps = Math.floor(work.reps / SESSION_XP.repsPerPoint);
  const minutes = Math.floor(work.seconds / SESSION_XP.secondsPerPoint);
  return {
    base,
    sets,
    reps,
    minutes,
    total: Math.min(SESSION_XP.cap, base + sets + reps + minutes),
  };
}
