import type { Theme } from '@tokkun/contract';
import { memo, useId, type ReactNode } from 'react';
import Svg, { Defs, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { scatterParticles, speedLinesPath, type SceneFrame } from './sceneGeometry';

interface SceneBackdropProps extends SceneFrame {
  scenery: Theme['scenery'];
  accent: string;
  glow: string;
  ground: string;
}

export const SceneBackdrop = memo(function SceneBackdrop({
  scenery,
  accent,
  glow,
  ground,
  ...frame
}: SceneBackdropProps): ReactNode {
  const { width, height, x, y, radius } = frame;
  const light = useId();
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
      </Defs>
      <Rect width={width} height={height} fill={`url(#${light})`} />
      <Path d={speedLinesPath(frame)} fill={accent} opacity={0.13} />
      {scatterParticles(frame).map((particle, index) => (
        <Path key={index} d={scenery.particle} fill={accent} {...particle} />
      ))}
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
        <Path d={scenery.farHorizon} fill={ground} opacity={0.75} />
        <Path d={scenery.farHorizon} fill={accent} opacity={0.16} />
        <Path d={scenery.nearHorizon} fill={ground} />
      </G>
    </Svg>
  );
});
