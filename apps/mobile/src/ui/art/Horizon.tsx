import type { World } from '@tokkun/contract';
import { useId, type ReactNode } from 'react';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

export interface Landscape {
  scenery: World['scenery'];
  accent: string;
  glow: string;
  ground: string;
}

interface HorizonProps extends Landscape {
  width: number;
  height: number;
}

/** A world's two silhouettes against a bright haze, along the bottom of a scene. */
export function Horizon({ scenery, accent, glow, ground, width, height }: HorizonProps): ReactNode {
  const haze = useId();
  const depth = useId();
  // A narrow scene shows the middle of the horizon rather than a tiny whole.
  const scale = Math.max(width, height * 1.2) / 400;

  return (
    <>
      <Defs>
        <LinearGradient id={haze} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={glow} stopOpacity={0} />
          <Stop offset="0.45" stopColor={glow} stopOpacity={0.7} />
          <Stop offset="0.92" stopColor={accent} stopOpacity={0.9} />
        </LinearGradient>
        <LinearGradient id={depth} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={ground} stopOpacity={0.75} />
          <Stop offset="0.88" stopColor={ground} stopOpacity={0.45} />
          <Stop offset="1" stopColor={ground} />
        </LinearGradient>
      </Defs>
      <G transform={`translate(${width / 2} ${height + 1}) scale(${scale}) translate(-200 -100)`}>
        <Rect y={-10} width={400} height={107} fill={`url(#${haze})`} />
        <Path d={scenery.farHorizon} fill={glow} />
        <Path d={scenery.farHorizon} fill={`url(#${depth})`} />
        <Path d={scenery.nearHorizon} fill={ground} />
      </G>
    </>
  );
}
