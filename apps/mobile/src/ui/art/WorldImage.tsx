import { worldImageLoaders, type ImageKind } from '@tokkun/content/worldImages';
import type { World } from '@tokkun/contract';
import type { ReactNode } from 'react';
import { Image } from 'react-native';

import { useWorld } from '../../theme/WorldProvider';
import { Stack } from '../Stack';
import { Drawing } from './Drawing';

/** Width divided by height. */
export const IMAGE_ASPECT_RATIOS = { bosses: 1, cast: 0.8, backdrops: 0.5 } as const;
const EMBLEM_SCALE = 0.6;

/** Undefined if a theme names an image that was drawn after this release. */
export function findWorldImage(worldId: string, kind: ImageKind, name: string): number | undefined {
  return worldImageLoaders.get(worldId)?.()[kind][name];
}

interface WorldImageProps {
  /** Defaults to the current world. */
  world?: World;
  kind: 'bosses' | 'cast';
  /** A boss's id, or `<cast id>-<expression>`. */
  name: string;
  width: number;
  /** Draws a silhouette in this colour. */
  tintColor?: string;
}

/** A boss or a cast member, or the world's emblem if the app lacks the image. Decorative. */
export function WorldImage({
  world: givenWorld,
  kind,
  name,
  width,
  tintColor,
}: WorldImageProps): ReactNode {
  const currentWorld = useWorld();
  const { id, drawings, emblem, palette } = givenWorld ?? currentWorld;
  const source = findWorldImage(id, kind, name);
  const size = { width, height: width / IMAGE_ASPECT_RATIOS[kind] };
  return (
    <Stack aria-hidden align="center" justify="center" style={size}>
      {source ? (
        <Image source={source} fadeDuration={0} tintColor={tintColor} style={size} />
      ) : (
        <Drawing
          path={drawings[emblem]}
          size={width * EMBLEM_SCALE}
          color={tintColor ?? palette.accent}
        />
      )}
    </Stack>
  );
}
