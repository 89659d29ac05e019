import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useTone, type Tone } from '../theme/useTone';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the control or text beside it carries the name. */
export function Icon({ name, size = 20, tone = 'text' }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useTone(tone)} />;
}
