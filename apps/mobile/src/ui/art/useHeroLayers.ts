import { drawHero, type HeroLayers, type HeroOptions, type PortraitExpression } from '@tokkun/art';
import { useMemo } from 'react';

import { useWorld } from '../../theme/WorldProvider';

/** The drawing is memoised on the identity of `look` and `gearIds`. */
export type HeroAppearance = Pick<HeroOptions, 'look' | 'rank' | 'gearIds'>;

export interface HeroArtProps {
  hero: HeroAppearance;
  /** Defaults to the current world. */
  world?: HeroOptions['world'];
  expression?: PortraitExpression;
  width: number;
}

export function useHeroLayers({ hero, world, expression }: HeroArtProps): HeroLayers {
  const currentWorld = useWorld();
  const { id, classTitle } = world ?? currentWorld;
  const { look, rank, gearIds } = hero;
  return useMemo(
    () => drawHero({ look, rank, gearIds, expression, world: { id, classTitle } }),
    [look, rank, gearIds, expression, id, classTitle],
  );
}
