import { useEffect } from 'react';

import { useAudio } from './useAudio';

const CUED_SECONDS = 3;
const PRELOAD_AT_SECONDS = 5;
const TIMER_SOUNDS = ['countdown', 'setEnd', 'restEnd', 'sideChange'] as const;

/** Sounds a timer's last three seconds. Loading waits until just before, away from the tap. */
export function useCountdownCue(secondsLeft: number): void {
  const { playSound, preloadSound } = useAudio();
  useEffect(() => {
    if (secondsLeft === PRELOAD_AT_SECONDS) TIMER_SOUNDS.forEach(preloadSound);
    if (secondsLeft > 0 && secondsLeft <= CUED_SECONDS) playSound('countdown');
  }, [secondsLeft, playSound, preloadSound]);
}
