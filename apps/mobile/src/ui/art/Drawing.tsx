import { memo, useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

interface DrawingProps {
  /** Path data in a 512 × 512 box. */
  path: string | undefined;
  size: number;
  color: string;
}

/** An emblem: lit from above, with a hard shadow. */
export const Drawing = memo(function Drawing({ path, size, color }: DrawingProps): ReactNode {
  const light = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-12 -12 536 536">
      <Defs>
        <LinearGradient id={light} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#FFFFFF" />
          <Stop offset="0.65" stopColor={color} />
        </LinearGradient>
      </Defs>
      <Path d={path} fill="#000000" opacity={0.6} transform="translate(9 11)" />
      <Path d={path} fill={`url(#${light})`} />
    </Svg>
  );
});
