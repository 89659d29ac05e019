import { Mutex } from 'async-mutex';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import memoize from 'lodash/memoize';

import bossEntrance from '../assets/sounds/bossEntrance.wav';
import countdown from '../assets/sounds/countdown.wav';
import cutIn from '../assets/sounds/cutIn.wav';
import hit from '../assets/sounds/hit.wav';
import rankUp from '../assets/sounds/rankUp.wav';
import record from '../assets/sounds/record.wav';
import restEnd from '../assets/sounds/restEnd.wav';
import setEnd from '../assets/sounds/setEnd.wav';
import sideChange from '../assets/sounds/sideChange.wav';
import victory from '../assets/sounds/victory.wav';
import type { SoundName, SoundService, SpeechService } from '../src/services/audio';

export const SOUND_ASSETS: Record<SoundName, number> = {
  bossEntrance,
  countdown,
  cutIn,
  hit,
  rankUp,
  record,
  restEnd,
  setEnd,
  sideChange,
  victory,
};

// Keeps a stop from overtaking the utterance that it is meant to cancel.
const speechQueue = new Mutex();
let isSessionConfigured = false;

/**
 * Cues follow the media volume and ignore the silent switch, as music does. They could not obey it
 * reliably, because expo-video sets the iOS session to playback whenever a demo is shown.
 */
async function configureAudioSession(): Promise<void> {
  if (isSessionConfigured) return;
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  isSessionConfigured = true;
}

const getPlayer = memoize((name: SoundName) =>
  // By default, iOS deactivates the session when a cue ends, which would cut off speech.
  createAudioPlayer(SOUND_ASSETS[name], { keepAudioSessionActive: true }),
);

export const deviceSound: SoundService = {
  async preload(name) {
    await configureAudioSession();
    getPlayer(name);
  },
  async play(name) {
    await configureAudioSession();
    const player = getPlayer(name);
    await player.seekTo(0);
    player.play();
  },
};

export const deviceSpeech: SpeechService = {
  speak: (text) =>
    speechQueue.runExclusive(async () => {
      // iOS speaks through the app's session, whose default category stops the user's music.
      await configureAudioSession();
      await Speech.stop();
      // Android passes this to Locale(language), which does not parse a region such as en-US.
      Speech.speak(text, { language: 'en' });
    }),
  stop: () => speechQueue.runExclusive(() => Speech.stop()),
};
