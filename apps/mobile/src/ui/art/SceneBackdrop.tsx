import { memo, useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { Horizon, type Landscape } from './Horizon';
import { scatterParticles, speedLinesPath, type SceneFrame } from './sceneGeometry';

/** The edge that sinks into the ground colour: to meet the page above, or to carry text. */
export type Shade = 'top' | 'left';

const TOP_SHADE_HEIGHT = 56;

interface SceneBackdropProps extends SceneFrame, Landscape {
  shade?: Shade;
}

export const SceneBackdrop = memo(function SceneBackdrop(props: SceneBackdropProps): ReactNode {
  const { scenery, accent, glow, ground, shade, ...frame } = props;
  const { width, height, x, y, radius } = frame;
  const light = useId();
  const dusk = useId();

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
          <Stop offset={shade === 'left' ? 0.65 : 0} stopColor={ground} />
          <Stop offset="1" stopColor={ground} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${light})`} />
      <Path d={speedLinesPath(frame)} fill={accent} opacity={0.24} />
      {scatterParticles(frame).map((particle, index) => (
        <Path key={index} d={scenery.particle} fill={accent} {...particle} />
      ))}
      {shade && <Rect width={width} height={height} fill={`url(#${dusk})`} />}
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
      <Horizon {...props} />
    </Svg>
  );
});
