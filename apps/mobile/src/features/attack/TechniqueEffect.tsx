import type { Attack } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../theme/tokens';
import { usePalette } from '../../theme/WorldProvider';
import { Keyframed, type Keyframe } from '../../ui';
import { EFFECTS } from './effects';
import type { Shape } from './shapes';
import { TIMING } from './timing';

interface TechniqueEffectProps {
  attack: Attack;
  time: SharedValue<number>;
  bossSize: number;
}

/** The effect of the technique's stat. Its parent must centre it on the boss. */
export function TechniqueEffect({ attack, time, bossSize }: TechniqueEffectProps): ReactNode {
  const { accent } = usePalette();
  const { color = accent, createLayers } = EFFECTS[attack.stat ?? 'basic'];
  const unit = bossSize / 100;
  const toAbsoluteFrame = ({ at, x, y, ...pose }: Keyframe): Keyframe => ({
    ...pose,
    at: TIMING.impact + at,
    x: x && x * unit,
    y: y && y * unit,
  });

  return createLayers(attack.tier).map(({ shape, angle = 0, frames }, index) => (
    <View key={index} style={[styles.layer, { transform: [{ rotate: `${angle}deg` }] }]}>
      <Keyframed time={time} frames={frames.map(toAbsoluteFrame)}>
        <GlowingShape shape={shape} color={color} unit={unit} />
      </Keyframed>
    </View>
  ));
}

interface GlowingShapeProps {
  shape: Shape;
  color: string;
  unit: number;
}

function GlowingShape({ shape, color, unit }: GlowingShapeProps): ReactNode {
  const { path, width, height, coreScale } = shape;
  const viewBox = [-width / 2, -height / 2, width, height].join(' ');
  return (
    <Svg width={width * unit} height={height * unit} viewBox={viewBox}>
      {coreScale ? (
        <>
          <Path d={path} fill={color} opacity={0.85} />
          <Path d={path} fill={colors.text} transform={`scale(${coreScale.join(' ')})`} />
        </>
      ) : (
        <>
          <Path d={path} fill="none" stroke={color} strokeWidth={3} opacity={0.85} />
          <Path d={path} fill="none" stroke={colors.text} strokeWidth={0.9} />
        </>
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
