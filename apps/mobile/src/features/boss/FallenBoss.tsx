import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors } from '../../theme/tokens';
import { Drawing, ENTRANCE_DELAY, useTimeline } from '../../ui';

const ABOVE_THE_CUT = 'M-12 -12H524V137L-12 375Z';
const BELOW_THE_CUT = 'M-12 524H524V133L-12 371Z';

/** A boss turned to stone and cut in two; the upper half slides down the cut. */
export function FallenBoss({ art, size }: { art: string | undefined; size: number }): ReactNode {
  const time = useTimeline(1100, ENTRANCE_DELAY + 500);
  const fade = useAnimatedStyle(() => ({ opacity: 1 - time.get() * 0.3 }));
  const slide = useAnimatedStyle(() => ({
    transform: [
      { translateX: time.get() * size * -0.08 },
      { translateY: time.get() * size * -0.01 },
      { rotate: `${time.get() * -4}deg` },
    ],
  }));
  return (
    <Animated.View style={fade}>
      <Animated.View style={slide}>
        <Drawing path={art} size={size} color={colors.muted} clip={ABOVE_THE_CUT} />
      </Animated.View>
      <View style={StyleSheet.absoluteFill}>
        <Drawing path={art} size={size} color={colors.muted} clip={BELOW_THE_CUT} />
      </View>
    </Animated.View>
  );
}
