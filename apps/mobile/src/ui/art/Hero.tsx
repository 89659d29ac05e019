import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { space } from '../../theme/tokens';
import { Scene } from './Scene';

const LARGEST_SEAL = 240;
const HORIZON_ROOM = 36;

interface HeroProps extends Pick<ComponentProps<typeof Scene>, 'world' | 'palette' | 'ground'> {
  /** The seal's height against the window's. */
  share?: number;
  /** The world's emblem unless given. */
  figure?(sealSize: number): ReactNode;
}

/** The scene at the top of a screen, sized to leave room for the content on a short phone. */
export function Hero({ share = 0.28, figure, ...scene }: HeroProps): ReactNode {
  const sealSize = Math.min(LARGEST_SEAL, Math.round(useWindowDimensions().height * share));
  return (
    <Scene
      {...scene}
      shade="top"
      sealSize={sealSize}
      sealTop={space.lg + sealSize / 2}
      figure={figure?.(sealSize)}
      style={{ height: space.lg + sealSize + HORIZON_ROOM }}
    />
  );
}
