import { useEffect } from 'react';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Long enough for a screen to slide in before anything on it moves. */
export const ENTRANCE_DELAY = 350;

/** Runs once from 0 to 1 after mounting. With reduced motion it is 1 from the start. */
export function useTimeline(duration: number, delay = ENTRANCE_DELAY): SharedValue<number> {
  const time = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(
    () => time.set(withDelay(delay, withTiming(1, { duration, easing: Easing.out(Easing.quad) }))),
    [time, duration, delay],
  );
  return time;
}
