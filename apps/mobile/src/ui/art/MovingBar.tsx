import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { colors, radius, space } from '../../theme/tokens';
import { useTone, type Tone } from '../../theme/useTone';
import { useTimeline } from './useTimeline';

interface MovingBarProps {
  /** Both from 0 to 1. */
  from: number;
  to: number;
  tone?: Tone;
}

/** A bar that fills or drains once. What was lost stays faintly in view. */
export function MovingBar({ from, to, tone = 'accent' }: MovingBarProps): ReactNode {
  const backgroundColor = useTone(tone);
  const time = useTimeline(900);
  const fill = useAnimatedStyle(() => ({
    width: `${interpolate(time.get(), [0, 1], [from, to]) * 100}%`,
  }));
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { backgroundColor, opacity: 0.3, width: `${from * 100}%` }]} />
      <Animated.View style={[styles.fill, { backgroundColor }, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: space.sm, borderRadius: radius.round, backgroundColor: colors.control },
  fill: { position: 'absolute', height: space.sm, borderRadius: radius.round },
});
