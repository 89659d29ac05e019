import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../theme/tokens';
import { Burst, ENTRANCE_DELAY, Stack, useTimeline } from '../../ui';

const BEATS = [0, 0.25, 0.4, 0.55, 0.7, 0.85, 1];
const BLADE = 'M0 4Q50 -3 100 4Q50 9 0 4Z';

/** A slash across the figure, which reels from it. Plays once, on mounting. */
export function Recoil({ size, children }: { size: number; children: ReactNode }): ReactNode {
  const time = useTimeline(800);
  const shake = useAnimatedStyle(() => {
    const swing = interpolate(time.get(), BEATS, [0, 0, -1, 0.7, -0.45, 0.2, 0]);
    return { transform: [{ translateX: swing * size * 0.08 }, { rotate: `${swing * 5}deg` }] };
  });
  const slash = useAnimatedStyle(() => ({
    opacity: interpolate(time.get(), [0, 0.05, 0.5, 0.8, 1], [0, 1, 1, 0, 0]),
    transform: [
      { rotate: '-24deg' },
      { translateX: interpolate(time.get(), [0, 0.3, 1], [size, 0, -size / 6]) },
    ],
  }));

  return (
    <Stack align="center" justify="center">
      <Burst size={size * 2} color={colors.gold} delay={ENTRANCE_DELAY + 100} />
      <Animated.View style={shake}>{children}</Animated.View>
      <Animated.View aria-hidden style={[styles.blade, slash]}>
        <Svg width={size * 1.6} height={size * 0.13} viewBox="0 0 100 8">
          <Path d={BLADE} fill={colors.text} />
        </Svg>
      </Animated.View>
    </Stack>
  );
}

const styles = StyleSheet.create({ blade: { position: 'absolute' } });
