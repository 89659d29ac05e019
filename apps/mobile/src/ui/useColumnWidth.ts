import { useWindowDimensions } from 'react-native';

import { layout } from '../theme/tokens';

/** The width of a screen, which is a centred column in a wide window. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, layout.column);
}
