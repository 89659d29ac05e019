import { playedSounds } from '../support/system';

export const setAudioModeAsync = jest.fn(async () => {});

/** `source` is the sound's name: see jest/soundTransformer.js. */
export const createAudioPlayer = jest.fn((source) => ({
  seekTo: async () => {},
  play: () => void playedSounds.push(source),
}));
