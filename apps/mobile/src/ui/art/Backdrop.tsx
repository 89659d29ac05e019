import type { World } from '@tokkun/contract';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';

import { useWorld } from '../../theme/WorldProvider';
import { Scene } from './Scene';
import { findWorldImage, IMAGE_ASPECT_RATIOS } from './WorldImage';

const FALLBACK_SEAL_SIZE = 160;

interface BackdropProps {
  /** Defaults to the current world. */
  world?: World;
  /** Defaults to the world's first backdrop. */
  backdropId?: string;
  /** For a parent wider than the image's 1:2, the part to show: 0 is the top and 1 the bottom. */
  positionY?: number;
}

function getCropStyle(positionY: number): ViewStyle {
  return {
    position: 'absolute',
    top: `${positionY * 100}%`,
    width: '100%',
    aspectRatio: IMAGE_ASPECT_RATIOS.backdrops,
    transform: [{ translateY: `${positionY * -100}%` }],
  };
}

/** Covers its parent with a place in the world, or with the emblem if the app lacks the image. */
export function Backdrop({ world: givenWorld, backdropId, positionY }: BackdropProps): ReactNode {
  const currentWorld = useWorld();
  const world = givenWorld ?? currentWorld;
  const name = backdropId ?? world.backdrops?.[0]?.id;
  const source = name && findWorldImage(world.id, 'backdrops', name);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
      {source ? (
        <View style={positionY === undefined ? styles.fill : getCropStyle(positionY)}>
          <Image source={source} fadeDuration={0} style={styles.fill} />
        </View>
      ) : (
        <Scene world={world} sealSize={FALLBACK_SEAL_SIZE} style={styles.fill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  fill: { width: '100%', height: '100%' },
});
