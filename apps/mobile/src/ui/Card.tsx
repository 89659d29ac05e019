import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { space, type Space } from '../theme/tokens';
import type { Tone } from '../theme/useTone';
import { Touchable } from './Touchable';
import { useSurface } from './useSurface';

interface CardProps extends ViewProps {
  tone?: Tone;
  gap?: Space;
  padding?: Space;
  /** Makes the whole card one control, so it must hold no other. */
  onPress?(): void;
}

export function Card({
  tone,
  gap = 'md',
  padding = 'lg',
  onPress,
  style,
  ...props
}: CardProps): ReactNode {
  const cardStyle = [useSurface(tone), { gap: space[gap], padding: space[padding] }, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}
