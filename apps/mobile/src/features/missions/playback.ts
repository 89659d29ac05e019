import { SECOND, type Instant } from '@tokkun/rules';
import findLastIndex from 'lodash/findLastIndex';

import type { MissionSet } from '../../queries/game/readMission';

const READY_SECONDS = { newExercise: 8, sameExercise: 4 };

/** Where the player stands. An index past the last set means that the mission has run out. */
export interface Playback {
  index: number;
  phase: 'ready' | 'work';
  /** The whole length of this phase. */
  seconds: number;
  /** Milliseconds played before `runningSince`. */
  played: number;
  /** Null while paused. */
  runningSince: Instant | null;
  /** Consecutive sets skipped directly before `index`. */
  skipCount: number;
}

type Sets = readonly MissionSet[];

function getReady(sets: Sets, index: number, runningSince: Instant | null): Playback {
  const same = sets[index]?.exercise.id === sets[index - 1]?.exercise.id;
  const seconds = READY_SECONDS[same ? 'sameExercise' : 'newExercise'];
  return { index, phase: 'ready', seconds, played: 0, runningSince, skipCount: 0 };
}

/** Starts after the last ticked set, so that what was skipped before it stays skipped. */
export function startPlayback(sets: Sets, now: Instant): Playback {
  const playback = getReady(sets, findLastIndex(sets, 'done') + 1, now);
  return { ...playback, seconds: READY_SECONDS.newExercise };
}

function playedAt({ played, runningSince }: Playback, now: Instant): number {
  return played + Math.max(0, now - (runningSince ?? now));
}

export function secondsLeft(playback: Playback, now: Instant): number {
  return Math.max(0, Math.ceil(playback.seconds - playedAt(playback, now) / SECOND));
}

export function pause(playback: Playback, now: Instant): Playback {
  return { ...playback, played: playedAt(playback, now), runningSince: null };
}

export function resume(playback: Playback, now: Instant): Playback {
  return { ...pause(playback, now), runningSince: now };
}

export function nextSet(playback: Playback, now: Instant, sets: Sets): Playback {
  return getReady(sets, playback.index + 1, playback.runningSince === null ? null : now);
}

export function skipSet(playback: Playback, now: Instant, sets: Sets): Playback {
  return { ...nextSet(playback, now, sets), skipCount: playback.skipCount + 1 };
}

/** Returns to the most recently skipped set. Does nothing when `skipCount` is 0. */
export function undoSkip(playback: Playback, now: Instant, sets: Sets): Playback {
  const { index, skipCount, runningSince } = playback;
  if (skipCount === 0) return playback;
  const previous = getReady(sets, index - 1, runningSince === null ? null : now);
  return { ...previous, skipCount: skipCount - 1 };
}

/** Each phase counts from the moment it is shown, so a jump of the clock never plays through sets. */
export function nextPhase(playback: Playback, now: Instant, sets: Sets): Playback {
  const next = nextSet(playback, now, sets);
  const set = sets[playback.index];
  if (playback.phase === 'work' || !set) return next;
  return {
    ...playback,
    phase: 'work',
    seconds: set.seconds,
    played: 0,
    runningSince: next.runningSince,
  };
}
