import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTone, type Tone } from '../../theme/useTone';
import { useWorld } from '../../theme/WorldProvider';
import { Icon, type IconName } from '../Icon';
import { Stack } from '../Stack';

const SIZE = 52;

/** An icon inside the world's seal. */
export function Crest({ icon, tone = 'accent' }: { icon: IconName; tone?: Tone }): ReactNode {
  const color = useTone(tone);
  return (
    <Stack aria-hidden align="center" justify="center" style={styles.crest}>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 200 200" style={StyleSheet.absoluteFill}>
        <Circle cx={100} cy={100} r={72} fill={color} opacity={0.14} />
        <Path
          d={useWorld().scenery.seal}
          fill="none"
          stroke={color}
          strokeOpacity={0.75}
          strokeWidth={3}
        />
      </Svg>
      <Icon name={icon} tone={tone} />
    </Stack>
  );
}

const styles = StyleSheet.create({ crest: { width: SIZE, height: SIZE } });
