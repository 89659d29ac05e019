import type { Fight } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { WorldImage } from '../../ui';
import { useCatalog } from '../data';

export interface BossImageProps {
  fight: Fight;
  size: number;
  /** Draws a silhouette in this colour. */
  tintColor?: string;
}

export function BossImage({ fight, size, tintColor }: BossImageProps): ReactNode {
  const world = useCatalog().theme(fight.themeId);
  return (
    <WorldImage
      world={world}
      kind="bosses"
      name={fight.boss.id}
      width={size}
      tintColor={tintColor}
    />
  );
}
