import type { World } from '@tokkun/contract';
import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '../../theme/tokens';
import { Backdrop, IMAGE_ASPECT_RATIOS } from '../../ui';
import { speedLinesPath } from '../../ui/art/sceneGeometry';

export interface Lighting {
  accent: string;
  glow: string;
}

export const BATTLE_LIGHTING: Lighting = { accent: '#FF5C6C', glow: colors.bossGlow };
export const VICTORY_LIGHTING: Lighting = { accent: '#FFE9A3', glow: '#D9730D' };

interface ArenaProps {
  /** Defaults to the current world. */
  world?: World;
  lighting?: Lighting;
  width: number;
  height: number;
  /** The centre of the light, in points from the top. */
  focusY?: number;
}

/** Covers its parent with the world's backdrop, under coloured light and speed lines. */
export const Arena = memo(function Arena({
  world,
  lighting: { accent, glow } = BATTLE_LIGHTING,
  width,
  height,
  focusY = height / 2,
}: ArenaProps): ReactNode {
  const gradientId = useId();
  const frame = { width, height, x: width / 2, y: focusY, radius: width * 0.36 };
  const isCropped = width / height > IMAGE_ASPECT_RATIOS.backdrops;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Backdrop world={world} positionY={isCropped ? 0.35 : undefined} />
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            cx={frame.x}
            cy={frame.y}
            r={Math.max(width, height) * 0.8}
          >
            <Stop offset="0" stopColor={accent} stopOpacity={0.92} />
            <Stop offset="0.42" stopColor={glow} stopOpacity={0.8} />
            <Stop offset="1" stopColor={colors.page} stopOpacity={0.8} />
          </RadialGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
        <Path d={speedLinesPath(frame)} fill={accent} opacity={0.26} />
      </Svg>
    </View>
  );
});
