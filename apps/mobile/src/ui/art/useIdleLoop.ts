import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Repeats from 0 to 1 while the screen has focus. It stays 0 otherwise, and with reduced motion. */
export function useIdleLoop(duration: number): SharedValue<number> {
  const isMotionReduced = useReducedMotion();
  const phase = useSharedValue(0);
  useFocusEffect(
    useCallback(() => {
      if (isMotionReduced) return;
      phase.set(withRepeat(withTiming(1, { duration, easing: Easing.linear }), -1));
      return () => phase.set(0);
    }, [phase, duration, isMotionReduced]),
  );
  return phase;
}

/** Goes from 0 to 1 and back `cycleCount` times as `phase` goes from 0 to 1. */
export function calculateWave(phase: number, cycleCount: number): number {
  'worklet';
  return Math.sin(phase * cycleCount * Math.PI) ** 2;
}
