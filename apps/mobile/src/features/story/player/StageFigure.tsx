import type { Expression } from '@tokkun/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { HeroPortrait, WorldImage, type HeroAppearance } from '../../../ui';
import type { Figure } from '../buildFrames';

const ENTRANCE = { duration: 220 };
/** `scale` evens out the canvases, and `lift` is a fraction of the width. */
const LAYOUTS = {
  hero: { scale: 1.1, lift: 0, offstageX: -28 },
  cast: { scale: 1, lift: 0, offstageX: 28 },
  boss: { scale: 0.92, lift: 0.14, offstageX: 0 },
};

interface StageFigureProps {
  figure: Figure;
  /** All that the scene uses. Each is mounted from the start, so that none is seen loading. */
  expressions: Expression[];
  hero: HeroAppearance;
  isActive: boolean;
  width: number;
}

export function StageFigure({
  figure,
  expressions,
  hero,
  isActive,
  width,
}: StageFigureProps): ReactNode {
  const { scale, lift, offstageX } = LAYOUTS[figure.kind];
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isActive ? 1 : 0, ENTRANCE),
    transform: [{ translateX: withTiming(isActive ? 0 : offstageX, ENTRANCE) }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, entranceStyle]}>
      {expressions.map((expression) => (
        <View
          key={expression}
          style={[
            styles.portrait,
            { bottom: width * lift, opacity: Number(expression === figure.expression) },
          ]}
        >
          <Portrait {...figure} expression={expression} hero={hero} width={width * scale} />
        </View>
      ))}
    </Animated.View>
  );
}

function Portrait({
  kind,
  id,
  expression,
  hero,
  width,
}: Figure & Pick<StageFigureProps, 'hero' | 'width'>): ReactNode {
  if (kind === 'boss') return <WorldImage kind="bosses" name={id} width={width} />;
  if (kind === 'cast') return <WorldImage kind="cast" name={`${id}-${expression}`} width={width} />;
  return (
    <View style={styles.mirrored}>
      <HeroPortrait hero={hero} expression={expression} width={width} />
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
  // Every portrait looks left, and the hero must face the cast.
  mirrored: { transform: [{ scaleX: -1 }] },
});
