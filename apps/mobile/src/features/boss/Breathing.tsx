import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** A boss at rest, which breathes faster as its `health` runs from 1 down to 0. */
export function Breathing({
  health,
  children,
}: {
  health: number;
  children: ReactNode;
}): ReactNode {
  const still = useReducedMotion();
  const breath = useSharedValue(0);
  const chest = useAnimatedStyle(() => ({
    transform: [{ translateY: breath.get() * -4 }, { scale: 1 + breath.get() * 0.04 }],
  }));

  useFocusEffect(
    useCallback(() => {
      if (still) return;
      const pace = { duration: 800 + 1200 * health, easing: Easing.inOut(Easing.sin) };
      breath.set(withRepeat(withTiming(1, pace), -1, true));
      return () => breath.set(0);
    }, [breath, health, still]),
  );

  return <Animated.View style={chest}>{children}</Animated.View>;
}
