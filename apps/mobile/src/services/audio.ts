export const SOUND_NAMES = [
  'countdown',
  'setEnd',
  'restEnd',
  'sideChange',
  'record',
  'cutIn',
  'hit',
  'victory',
  'rankUp',
  'bossEntrance',
] as const;
export type SoundName = (typeof SOUND_NAMES)[number];

/** Short cues, which mix with each other and with the user's music. */
export interface SoundService {
  /** Loads a sound ahead of time, for a cue that must match an animation. */
  preload(name: SoundName): Promise<void>;
  /** Resolves once playback has started. A sound that is already playing restarts. */
  play(name: SoundName): Promise<void>;
}

export interface SpeechService {
  /** Replaces any utterance in progress, and resolves once `text` is queued. */
  speak(text: string): Promise<void>;
  stop(): Promise<void>;
}
