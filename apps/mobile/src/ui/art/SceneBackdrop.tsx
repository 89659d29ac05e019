import type { Theme } from '@tokkun/contract';
import { memo, useId, type ReactNode } from 'react';
import Svg, { Defs, G, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { scatterParticles, speedLinesPath, type SceneFrame } from './sceneGeometry';

/** The edge that sinks into the ground colour: to meet the page above, or to carry text. */
export type Shade = 'top' | 'left';

const TOP_SHADE_HEIGHT = 56;

interface SceneBackdropProps extends SceneFrame {
  scenery: Theme['scenery'];
  accent: string;
  glow: string;
  ground: string;
  shade?: Shade;
}

export const SceneBackdrop = memo(function SceneBackdrop({
  scenery,
  accent,
  glow,
  ground,
  shade,
  ...frame
}: SceneBackdropProps): ReactNode {
  const { width, height, x, y, radius } = frame;
  const light = useId();
  const dusk = useId();
  const haze = useId();
  // A narrow scene shows the middle of the horizon rather than a tiny whole.
  const horizonScale = Math.max(width, height * 1.2) / 400;

  return (
    <Svg width={width} height={height}>
      <Defs>
        <RadialGradient
          id={light}
          cx={x}
          cy={y}
          r={Math.max(radius * 2.3, width * 0.6)}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset="0" stopColor={glow} stopOpacity={0.95} />
          <Stop offset="0.5" stopColor={glow} stopOpacity={0.42} />
          <Stop offset="1" stopColor={glow} stopOpacity={0.12} />
        </RadialGradient>
        <LinearGradient
          id={dusk}
          x1={0}
          y1={0}
          x2={shade === 'left' ? x - radius / 2 : 0}
          y2={shade === 'left' ? 0 : TOP_SHADE_HEIGHT}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset={shade === 'left' ? 0.55 : 0} stopColor={ground} />
          <Stop offset="1" stopColor={ground} stopOpacity={0} />
        </LinearGradient>
        <LinearGradient id={haze} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.35" stopColor={glow} stopOpacity={0} />
          <Stop offset="0.72" stopColor={glow} stopOpacity={0.6} />
          <Stop offset="1" stopColor={accent} stopOpacity={0.85} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${light})`} />
      <Path d={speedLinesPath(frame)} fill={accent} opacity={0.24} />
      {scatterParticles(frame).map((particle, index) => (
        <Path key={index} d={scenery.particle} fill={accent} {...particle} />
      ))}
      {shade && <Rect width={width} height={height} fill={`url(#${dusk})`} />}
      <Rect width={width} height={height} fill={`url(#${haze})`} />
      <Path
        d={scenery.seal}
        fill="none"
        stroke={accent}
        strokeOpacity={0.55}
        strokeWidth={Math.max(1, 80 / radius)}
        strokeLinecap="round"
        strokeLinejoin="round"
        transform={`translate(${x - radius} ${y - radius}) scale(${radius / 100})`}
      />
      <G
        transform={`translate(${width / 2} ${height + 1}) scale(${horizonScale}) translate(-200 -100)`}
      >
        <Path d={scenery.farHorizon} fill={glow} />
        <Path d={scenery.farHorizon} fill={ground} opacity={0.55} />
        <Path d={scenery.nearHorizon} fill={ground} />
      </G>
    </Svg>
  );
});
