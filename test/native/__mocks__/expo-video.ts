import { useState } from 'react';

export const VideoView = 'VideoView';

/** A player that is ready at once. Playback itself is tested in the browser. */
export function useVideoPlayer(source, configure) {
  return useState(() => {
    const player = {
      source,
      status: 'readyToPlay',
      play: jest.fn(),
      pause: jest.fn(),
      addListener: () => ({ remove() {} }),
    };
    configure?.(player);
    return player;
  })[0];
}
