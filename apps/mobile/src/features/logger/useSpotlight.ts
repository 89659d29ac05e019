import debounce from 'lodash/debounce';
import { createContext, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { RefCallback, RefObject } from 'react';
import type { FlatList, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { useProvided } from '../../utils/useProvided';
import { TICK_DOUBLE_TAP_MS } from './doubleTap';
import { findSet } from './loggerState';
import { getScrollDistance, type Span } from './scrollDistance';
import { useLogger } from './useLogger';

/** Lets the keyboard or the rest timer take its place before anything is measured. */
const SETTLE_MS = 120;

export const RowViewsContext = createContext<Map<number, View> | null>(null);

/** Makes a set's row known to the list, which scrolls it into view when its turn comes. */
export function useSpotlightRef(setId: number): RefCallback<View> {
  const rows = useProvided(RowViewsContext);
  return useCallback(
    (view) => void (view ? rows.set(setId, view) : rows.delete(setId)),
    [rows, setId],
  );
}

function measureSpan(view: View): Promise<Span> {
  return new Promise((resolve) =>
    view.measureInWindow((_left, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

interface Spotlight {
  rows: Map<number, View>;
  list: RefObject<FlatList<number> | null>;
  /** The visible part of the list. */
  frame: RefObject<View | null>;
  /** A mark at the very top of the list's content. */
  origin: RefObject<View | null>;
  /** Does nothing without a keyboard, so a bar that comes or goes never moves the list. */
  revealAboveKeyboard(): void;
}

/** Scrolls no further than needed to show the set in the spotlight. */
export function useSpotlight(): Spotlight {
  const logger = useLogger();
  const animated = !useReducedMotion();
  const [rows] = useState(() => new Map<number, View>());
  const list = useRef<FlatList<number>>(null);
  const frame = useRef<View>(null);
  const origin = useRef<View>(null);

  const reveal: () => void = useMemo(
    () =>
      debounce(async () => {
        const { spotlight, session } = logger.getState();
        const target = spotlight && findSet(session, spotlight.setId);
        if (!target || !frame.current || !origin.current) return;
        const view = rows.get(target.set.id);
        if (!view) {
          // The row is outside the list's mounted window. Scroll to its card, then measure again.
          list.current?.scrollToItem({ item: target.exercise.id, animated: false });
          reveal();
          return;
        }
        const [firstSet = target.set] = target.exercise.sets;
        const [row, firstRow, visible, content] = await Promise.all([
          measureSpan(view),
          measureSpan(rows.get(firstSet.id) ?? view),
          measureSpan(frame.current),
          measureSpan(origin.current),
        ]);
        const distance = getScrollDistance(row, firstRow, visible);
        if (distance === 0) return;
        list.current?.scrollToOffset({ offset: visible.top - content.top + distance, animated });
      }, SETTLE_MS),
    [logger, rows, animated],
  );

  useEffect(() => {
    // The next set's checkbox must not scroll under the second tap of a double tap.
    const revealAfterTick = debounce(reveal, TICK_DOUBLE_TAP_MS);
    return logger.subscribe(({ spotlight, lastTick }, previous) => {
      if (lastTick !== previous.lastTick) revealAfterTick();
      else if (spotlight !== previous.spotlight) reveal();
    });
  }, [logger, reveal]);

  const keyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const revealAboveKeyboard = useCallback(() => {
    if (keyboardVisible) void reveal();
  }, [keyboardVisible, reveal]);
  useEffect(revealAboveKeyboard, [revealAboveKeyboard]);

  return { rows, list, frame, origin, revealAboveKeyboard };
}
