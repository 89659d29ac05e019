import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, radius } from '../theme/tokens';
import { useTone, type Tone } from '../theme/useTone';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Leave out where the text beside the bar already says it. */
  label?: string;
  tone?: Tone;
  height?: number;
}

export function ProgressBar({
  fraction,
  label,
  tone = 'accent',
  height = 8,
}: ProgressBarProps): ReactNode {
  const percent = clamp(fraction, 0, 1) * 100;
  return (
    <View
      {...(label && {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(percent),
      })}
      style={{ height, borderRadius: radius.round, backgroundColor: colors.control }}
    >
      <View
        style={{
          height,
          width: `${percent}%`,
          borderRadius: radius.round,
          backgroundColor: useTone(tone),
        }}
      />
    </View>
  );
}
