export * from './MuteButton';
export * from './useAudio';
export * from './useCountdownCue';
