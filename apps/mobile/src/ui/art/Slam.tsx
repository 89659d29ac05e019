import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useTimeline } from './useTimeline';

interface SlamProps {
  delay?: number;
  /** The size it starts at, against its own. */
  from?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Brings its content down onto the screen like a stamp. */
export function Slam({ delay, from = 2.6, style, children }: SlamProps): ReactNode {
  const time = useTimeline(420, delay);
  const landing = useAnimatedStyle(() => ({
    opacity: interpolate(time.get(), [0, 0.5, 1], [0, 1, 1]),
    transform: [{ scale: interpolate(time.get(), [0, 0.75, 1], [from, 0.92, 1]) }],
  }));
  return <Animated.View style={[style, landing]}>{children}</Animated.View>;
}
