import { impactAsync, type ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect } from 'react';

import type { SoundName } from '../../services/audio';
import { useAudio } from '../audio';

export interface Cue {
  /** Milliseconds after mounting. */
  at: number;
  sound?: SoundName;
  haptic?: ImpactFeedbackStyle;
}

/** Plays each cue once. Unmounting cancels the rest. `cues` must be a constant. */
export function useCues(cues: readonly Cue[]): void {
  const audio = useAudio();
  useEffect(() => {
    const timers = cues.map(({ at, sound, haptic }) => {
      if (sound) audio.preloadSound(sound);
      return setTimeout(() => {
        if (sound) audio.playSound(sound);
        if (haptic) void impactAsync(haptic);
      }, at);
    });
    return () => timers.forEach(clearTimeout);
  }, [audio, cues]);
}
