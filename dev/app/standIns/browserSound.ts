import { deviceSound } from '@tokkun/mobile/device/audio';
import type { SoundService } from '@tokkun/mobile/src/services/audio';

/** A browser rejects playback before the first tap, and expo-audio leaves that rejection unhandled. */
export const browserSound: SoundService = {
  ...deviceSound,
  async play(name) {
    if (navigator.userActivation.hasBeenActive) await deviceSound.play(name);
  },
};
