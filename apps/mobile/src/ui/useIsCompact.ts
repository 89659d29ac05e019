import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;
/** For text that cannot scroll, and would otherwise push the main button off a short screen. */
export const FIXED_TEXT_MAX_SCALE = 1.2;

/** True where a screen must shrink to fit without scrolling: a short phone, or large text. */
export function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
