import type { ViewStyle } from 'react-native';

import { colors, radius, withAlpha } from '../theme/tokens';
import { useTone, type Tone } from '../theme/useTone';

/** A card's fill and border: plain, or washed with a tone. */
export function useSurface(tone?: Tone): ViewStyle {
  const color = useTone(tone ?? 'card');
  return {
    borderWidth: 1,
    borderRadius: radius.lg,
    backgroundColor: tone ? withAlpha(color, 0.11) : color,
    borderColor: tone ? withAlpha(color, 0.45) : colors.border,
  };
}
