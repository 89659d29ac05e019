import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';

import { colors, withAlpha } from '../../theme/tokens';

/** `alphas` are at the edge and halfway. The left fade stays dark for longer, to carry text. */
const GRADIENTS = {
  top: { start: { x: 0, y: 0 }, end: { x: 0, y: 1 }, alphas: [1, 0.35] },
  bottom: { start: { x: 0, y: 1 }, end: { x: 0, y: 0 }, alphas: [1, 0.72] },
  left: { start: { x: 0, y: 0 }, end: { x: 1, y: 0 }, alphas: [0.82, 0.7] },
} as const;

interface EdgeFadeProps {
  edge: keyof typeof GRADIENTS;
  size: DimensionValue;
}

/** Fades the art beneath it into the page colour, along one edge of its parent. */
export function EdgeFade({ edge, size }: EdgeFadeProps): ReactNode {
  const { start, end, alphas } = GRADIENTS[edge];
  const getColor = (alpha: number): string => withAlpha(colors.page, alpha);
  return (
    <LinearGradient
      start={start}
      end={end}
      colors={[getColor(alphas[0]), getColor(alphas[1]), getColor(0)]}
      style={[styles.fade, styles[edge], edge === 'left' ? { width: size } : { height: size }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', pointerEvents: 'none' },
  top: { top: 0, left: 0, right: 0 },
  bottom: { bottom: 0, left: 0, right: 0 },
  left: { top: 0, bottom: 0, left: 0 },
});
