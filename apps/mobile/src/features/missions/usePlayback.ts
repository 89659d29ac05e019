import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { tickSet } from '../../actions/workout';
import type { MissionSet } from '../../queries/game/readMission';
import { useAccount, useClock, useRereadAll, useTask } from '../data';
import { celebrate } from '../results/celebrate';
import {
  nextPhase,
  pause,
  resume,
  secondsLeft,
  skipSet,
  startPlayback,
  undoSkip,
  type Playback,
} from './playback';

const CHECK_PERIOD = 200;

export interface Player extends Pick<Playback, 'index' | 'phase' | 'seconds' | 'skipCount'> {
  secondsLeft: number;
  paused: boolean;
  pause(): void;
  resume(): void;
  skip(): void;
  undoSkip(): void;
  restart(): void;
}

/** Counts each set down and ticks it. `onEnd` follows the tick of the last one. */
export function usePlayback(sets: MissionSet[], onEnd: () => Promise<void>): Player {
  const account = useAccount();
  const rereadAll = useRereadAll();
  const [playback, setPlayback] = useState(() => startPlayback(sets, account.now()));
  const left = useClock((now) => secondsLeft(playback, now), CHECK_PERIOD);
  const { index, phase, seconds, runningSince, skipCount } = playback;
  const set = sets[index];

  function move(step: typeof nextPhase): void {
    const now = account.now();
    setPlayback((current) => step(current, now, sets));
  }

  const { run: endPhase, busy } = useTask(async (setId: number) => {
    celebrate();
    if (phase === 'ready') return move(nextPhase);
    await tickSet(account, setId).catch((error) => {
      move(pause);
      throw error;
    });
    // Skip may have been tapped while the tick was being saved.
    move((current, now) => (current.index === index ? nextPhase(current, now, sets) : current));
    await (index === sets.length - 1 ? onEnd() : rereadAll());
  });

  const dueSetId = left === 0 && runningSince !== null && !busy ? set?.id : undefined;
  useEffect(() => {
    if (dueSetId !== undefined) void endPhase(dueSetId);
  }, [dueSetId, phase, endPhase]);

  // Work that nobody saw is never ticked.
  const onAppState = useEffectEvent((state: string) => state !== 'active' && move(pause));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => onAppState(state));
    return () => subscription.remove();
  }, []);

  return {
    index,
    phase,
    seconds,
    skipCount,
    secondsLeft: left,
    paused: runningSince === null,
    pause: () => move(pause),
    resume: () => move(resume),
    skip: () => move(skipSet),
    undoSkip: () => move(undoSkip),
    restart: () => setPlayback(startPlayback(sets, account.now())),
  };
}
