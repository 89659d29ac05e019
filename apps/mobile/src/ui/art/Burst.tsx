import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '../../theme/tokens';
import { useWorld } from '../../theme/WorldProvider';
import { scatterParticles, starburstPath } from './sceneGeometry';
import { useTimeline } from './useTimeline';

interface BurstProps {
  size: number;
  color: string;
  delay?: number;
}

/** A shock wave that throws the world's particles outwards, once. Its parent must centre it. */
export function Burst({ size, color, delay }: BurstProps): ReactNode {
  const { particle } = useWorld().scenery;
  const time = useTimeline(900, delay);
  const wave = useAnimatedStyle(() => ({
    opacity: interpolate(time.get(), [0, 0.05, 0.55, 1], [0, 1, 0.9, 0]),
    transform: [{ scale: interpolate(time.get(), [0, 1], [0.25, 1.5]) }],
  }));
  const frame = { width: size, height: size, x: size / 2, y: size / 2, radius: size / 4 };

  return (
    <Animated.View aria-hidden style={[styles.burst, wave]}>
      <Svg width={size} height={size}>
        <Path d={starburstPath(frame)} fill={color} />
        <Circle
          cx={frame.x}
          cy={frame.y}
          r={frame.radius}
          fill="none"
          stroke={colors.text}
          strokeWidth={3}
        />
        {scatterParticles(frame).map(({ transform }, index) => (
          <Path key={index} d={particle} fill={colors.text} transform={transform} />
        ))}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ burst: { position: 'absolute', pointerEvents: 'none' } });
