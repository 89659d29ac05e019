import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { colors } from '../theme/tokens';
import { useTone, type Tone } from '../theme/useTone';
import { Stack } from './Stack';

interface RingProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  width?: number;
  tone?: Tone;
  children?: ReactNode;
}

export function Ring({
  fraction,
  size,
  width = 6,
  tone = 'accent',
  children,
}: RingProps): ReactNode {
  return (
    <View>
      <View aria-hidden>
        <CircularProgress
          size={size}
          width={width}
          fill={fraction * 100}
          rotation={0}
          lineCap="round"
          tintColor={useTone(tone)}
          backgroundColor={colors.control}
        />
      </View>
      <Stack align="center" justify="center" style={StyleSheet.absoluteFill}>
        {children}
      </Stack>
    </View>
  );
}
