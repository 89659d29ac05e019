import { useMemo } from 'react';
import { AppState } from 'react-native';

import type { SoundName } from '../../services/audio';
import { useAccount, useLogError, useServices } from '../data';

export interface Audio {
  playSound(name: SoundName): void;
  preloadSound(name: SoundName): void;
  /** Replaces any utterance in progress. */
  speak(text: string): void;
  stopSpeaking(): void;
}

/**
 * Returns a stable object that reads the settings at each call, so it causes no render. It is silent
 * in the background. Failures go to the error log.
 */
export function useAudio(): Audio {
  const { settings } = useAccount();
  const { sound, speech } = useServices();
  const logError = useLogError('background');

  return useMemo(() => {
    function runIfEnabled(setting: 'isSoundOn' | 'isVoiceOn', request: () => Promise<void>): void {
      const { isMuted, [setting]: isOn } = settings.getState();
      if (isOn && !isMuted && AppState.currentState !== 'background') request().catch(logError);
    }
    return {
      playSound: (name) => runIfEnabled('isSoundOn', () => sound.play(name)),
      preloadSound: (name) => runIfEnabled('isSoundOn', () => sound.preload(name)),
      speak: (text) => runIfEnabled('isVoiceOn', () => speech.speak(text)),
      stopSpeaking: () => void speech.stop().catch(logError),
    };
  }, [settings, sound, speech, logError]);
}
