import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';
import { Backdrop, EdgeFade, Stack, Text, useSurface } from '../../ui';

export const POSTER_HEIGHT = 164;
export const POSTER_FIGURE_WIDTH = 200;

interface PosterProps {
  backdropId?: string;
  /** `POSTER_FIGURE_WIDTH` wide. */
  figure: ReactNode;
  label: string;
  title: string;
  children?: ReactNode;
}

/** A card with a title on the left and a figure on the right, over a backdrop. */
export function Poster({ backdropId, figure, label, title, children }: PosterProps): ReactNode {
  return (
    <View style={[useSurface('accent'), styles.poster]}>
      <Backdrop backdropId={backdropId} positionY={0.28} />
      <EdgeFade edge="left" size="120%" />
      <View style={styles.figure}>{figure}</View>
      <Stack gap="md" justify="space-between" align="flex-start" style={styles.content}>
        <Stack gap="xs">
          <Text variant="label" tone="accent">
            {label}
          </Text>
          <Text variant="heading" maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
        </Stack>
        {children}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { overflow: 'hidden' },
  figure: { position: 'absolute', right: -36, bottom: -56 },
  content: { width: '62%', minHeight: POSTER_HEIGHT, padding: space.lg, paddingRight: 0 },
});
