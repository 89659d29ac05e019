import type { Expression } from '@tokkun/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../theme/tokens';
import { useWorld } from '../../theme/WorldProvider';
import { findWorldImage, WorldImage } from './WorldImage';

/** The portrait's width and offsets, as multiples of the circle's size, that centre the head. */
const HEAD_CROP = { width: 1.8, left: -0.37, top: -0.32 };
const NO_CROP = { width: 1, left: 0, top: -0.125 };

interface CastFaceProps {
  castId: string;
  expression: Expression;
  size: number;
}

/** A cast member's head in a circle. Decorative. */
export function CastFace({ castId, expression, size }: CastFaceProps): ReactNode {
  const { id: worldId, palette } = useWorld();
  const name = `${castId}-${expression}`;
  const crop = findWorldImage(worldId, 'cast', name) ? HEAD_CROP : NO_CROP;
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: palette.glow }]}>
      <View style={{ position: 'absolute', left: size * crop.left, top: size * crop.top }}>
        <WorldImage kind="cast" name={name} width={size * crop.width} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ circle: { overflow: 'hidden', borderRadius: radius.round } });
