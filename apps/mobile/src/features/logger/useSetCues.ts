import { hasSetPerSide, isTimerStale } from '@tokkun/rules';
import { useEffect } from 'react';

import type { Account } from '../../account/account';
import type { SoundName } from '../../services/audio';
import { useAudio } from '../audio';
import { useAccount } from '../data';
import { findLiveRecord, findSet, type LoggerState } from './loggerState';
import type { Logger } from './loggerStore';

function selectTickSound(account: Account, { session, lastTick }: LoggerState): SoundName | null {
  const setWithExercise = lastTick && findSet(session, lastTick.setId);
  if (!setWithExercise) return null;
  const { exercise, set } = setWithExercise;
  const { countdown } = lastTick;
  if (countdown && isTimerStale(countdown, account.now())) return null;

  const hasSides = hasSetPerSide(account.catalog.getState().exercise(exercise.exerciseId));
  const index = exercise.sets.indexOf(set);
  if (hasSides && index % 2 === 0 && exercise.sets[index + 1]?.done === false) return 'sideChange';

  // A first value is a record too, but a beginner would hear the cue at every exercise.
  const recordKind = findLiveRecord(session, exercise, set.id);
  if (recordKind && exercise.records[recordKind] !== undefined) return 'record';
  return countdown && 'setEnd';
}

/** Plays at most one cue for a tick: a change of side, a record, or the end of a countdown. */
export function useSetCues(logger: Logger): void {
  const account = useAccount();
  const { playSound } = useAudio();
  useEffect(
    () =>
      logger.subscribe((state, previous) => {
        if (state.lastTick === previous.lastTick) return;
        const name = selectTickSound(account, state);
        // Deferred, so that the tick is rendered first.
        if (name) setTimeout(() => playSound(name));
      }),
    [logger, account, playSound],
  );
}
