export * from './MuteButton';
export * from './useAudio';
