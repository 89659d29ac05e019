import { posters } from '@tokkun/content/posters';
import type { Category, Exercise } from '@tokkun/contract';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { colors, radius } from '../../theme/tokens';
import { Icon, Stack, type IconName } from '../../ui';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  strength: 'barbell-outline',
  cardio: 'heart-outline',
  stretch: 'body-outline',
};

interface ExercisePosterProps {
  exercise: Pick<Exercise, 'videoId' | 'category'>;
  size: number;
}

/** Decorative: the exercise's name always stands beside it. */
export function ExercisePoster({ exercise, size }: ExercisePosterProps): ReactNode {
  const poster = posters[exercise.videoId];
  const square = { width: size, height: size };
  return (
    <Stack aria-hidden align="center" justify="center" style={[styles.frame, square]}>
      {poster ? (
        <Image source={poster} fadeDuration={0} style={square} />
      ) : (
        <Icon name={CATEGORY_ICONS[exercise.category]} size={size * 0.45} tone="accent" />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
