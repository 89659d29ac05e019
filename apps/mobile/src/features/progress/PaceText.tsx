import { calculateSpeed, getPaceScale, type SetValues } from '@tokkun/rules';
import type { ComponentProps, ReactNode } from 'react';

import { Text } from '../../ui';
import { useCatalog, useUnit } from '../data';

interface PaceTextProps extends ComponentProps<typeof Text> {
  exerciseId: string;
  set: SetValues;
}

/** "Pace 5:05 /km" or "Speed 24 km/h". Nothing without both a distance and a time. */
export function PaceText({ exerciseId, set, ...props }: PaceTextProps): ReactNode {
  const scale = getPaceScale(useCatalog().exercise(exerciseId), useUnit());
  const speed = calculateSpeed(set);
  if (speed === null) return null;
  return (
    <Text variant="caption" tone="accent" {...props}>
      {scale.name} {scale.format(speed)}
    </Text>
  );
}
