import range from 'lodash/range';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { colors } from '../../theme/tokens';
import { useIdleLoop } from '../../ui';

const RAY_COUNT = 14;
/** The rays are drawn at half size and scaled, since Android keeps a bitmap for each SVG. */
const RAY_SCALE = 2;
const RAYS_PATH = range(RAY_COUNT)
  .map((index) => {
    const corners = [0, 0.45].map((offset) => {
      const angle = ((index + offset) / RAY_COUNT) * 2 * Math.PI;
      return `L${(Math.cos(angle) * 100).toFixed(1)} ${(Math.sin(angle) * 100).toFixed(1)}`;
    });
    return `M0 0${corners.join('')}Z`;
  })
  .join('');

/** Slowly turning rays of light. Its parent must centre it. */
export function Sunburst({ size }: { size: number }): ReactNode {
  const gradientId = useId();
  const phase = useIdleLoop(30_000);
  const turnStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${phase.get() * 360}deg` }, { scale: RAY_SCALE }],
  }));
  return (
    <Animated.View style={[styles.layer, turnStyle]}>
      <Svg width={size / RAY_SCALE} height={size / RAY_SCALE} viewBox="-100 -100 200 200">
        <Defs>
          <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={0} cy={0} r={100}>
            <Stop offset="0" stopColor={colors.text} stopOpacity={0.95} />
            <Stop offset="1" stopColor={colors.gold} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path d={RAYS_PATH} fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}

const CONFETTI_COUNT = 24;
const CONFETTI_COLORS = [colors.gold, colors.text, '#FF6B8B', '#5CC8FF', '#6BE8A8'];

/** Falls through its parent, which is `height` points tall. */
export function Confetti({ height }: { height: number }): ReactNode {
  const phase = useIdleLoop(7_000);
  return (
    <View style={StyleSheet.absoluteFill}>
      {range(CONFETTI_COUNT).map((index) => (
        <ConfettiPiece key={index} index={index} phase={phase} height={height} />
      ))}
    </View>
  );
}

interface ConfettiPieceProps {
  index: number;
  phase: SharedValue<number>;
  height: number;
}

function ConfettiPiece({ index, phase, height }: ConfettiPieceProps): ReactNode {
  const fallStyle = useAnimatedStyle(() => {
    const progress = (phase.get() * (2 + (index % 2)) + index * Math.SQRT2) % 1;
    return {
      transform: [
        { translateY: progress * (height + 40) - 20 },
        { translateX: Math.sin(progress * 9 + index) * 14 },
        { rotate: `${progress * 540 + index * 47}deg` },
        { scaleY: Math.cos(progress * 22 + index) },
      ],
    };
  });
  const backgroundColor = CONFETTI_COLORS[index % CONFETTI_COLORS.length];
  return (
    <Animated.View
      style={[
        styles.confetti,
        { left: `${(index / CONFETTI_COUNT) * 100}%`, backgroundColor },
        fallStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
  confetti: { position: 'absolute', width: 8, height: 14, borderRadius: 1 },
});
