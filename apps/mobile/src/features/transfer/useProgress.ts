import type { Pace } from '@tokkun/transfer';
import { useState } from 'react';
import { createStore } from 'zustand/vanilla';

import type { ReadableStore } from '../../account/storedValue';

const MILLISECONDS_BETWEEN_FRAMES = 80;

export interface Progress {
  /** A store, so that only the bar is drawn again as it moves. */
  fraction: ReadableStore<number>;
  /** Empties the bar, and gives the pace to hand to the work. */
  begin(): Pace;
}

function createProgress(): Progress {
  const fraction = createStore(() => 0);
  return {
    fraction,
    begin() {
      let drawnAt = -Infinity;
      fraction.setState(0);
      return async (done) => {
        if (performance.now() - drawnAt < MILLISECONDS_BETWEEN_FRAMES) return;
        fraction.setState(done);
        await new Promise((resolve) => setTimeout(resolve));
        drawnAt = performance.now();
      };
    },
  };
}

export const useProgress = (): Progress => useState(createProgress)[0];
