import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';

import { colors } from '../../theme/tokens';
import { useTimeline } from '../../ui';
import { BossImage, type BossImageProps } from './BossImage';
import { FragmentFrame, PictureFragment } from './PictureFragment';

const UPPER_HALF = { x: -0.2, y: -0.2, width: 1.4, height: 0.74 };
const LOWER_HALF = { x: -0.2, y: 0.55, width: 1.4, height: 0.65 };

/** A boss darkened and cut in two. The upper half slides down the cut. */
export function FallenBoss({ fight, size }: BossImageProps): ReactNode {
  const time = useTimeline(1100);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: time.get() * size * -0.07 },
      { translateY: time.get() * size * -0.015 },
    ],
  }));
  const picture = (
    <>
      <BossImage fight={fight} size={size} />
      <View style={styles.shade}>
        <BossImage fight={fight} size={size} tintColor={colors.raised} />
      </View>
    </>
  );
  return (
    <FragmentFrame size={size}>
      <PictureFragment size={size} bounds={LOWER_HALF}>
        {picture}
      </PictureFragment>
      <PictureFragment size={size} bounds={UPPER_HALF} style={slideStyle}>
        {picture}
      </PictureFragment>
    </FragmentFrame>
  );
}

const styles = StyleSheet.create({ shade: { position: 'absolute', opacity: 0.45 } });
