import { RANKS, type Rank } from '@tokkun/contract';
import { takeTurn } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { withAlpha } from '../../theme/tokens';
import { useWorld } from '../../theme/WorldProvider';
import { Backdrop, EdgeFade } from '../../ui';

/** Keeps each backdrop's landmark in view. */
const BACKDROP_POSITION_Y = 0.22;
/** A wash of the world's colour sets the figure apart from a bright or busy backdrop. */
const TINT_OPACITY = 0.32;

interface HeroStageProps extends ViewProps {
  /** Each rank has another of the world's backdrops. There is none while it is undefined. */
  rank: Rank | undefined;
  /** Drawn from the top of the stage, and faded out at its bottom. */
  figure: ReactNode;
  /** Darkens the left side for text, and moves the figure to the right. */
  hasTextOnLeft?: boolean;
  fadeHeight?: number;
}

/** A figure over the world's backdrop. The children are laid out over both. */
export function HeroStage({
  rank,
  figure,
  hasTextOnLeft,
  fadeHeight = 72,
  style,
  children,
  ...props
}: HeroStageProps): ReactNode {
  const { backdrops, palette } = useWorld();
  const backdropId = rank && backdrops && takeTurn(backdrops, RANKS.indexOf(rank)).id;
  return (
    <View style={[styles.stage, style]} {...props}>
      {rank && <Backdrop backdropId={backdropId} positionY={BACKDROP_POSITION_Y} />}
      <View style={[styles.tint, { backgroundColor: withAlpha(palette.glow, TINT_OPACITY) }]} />
      {hasTextOnLeft && <EdgeFade edge="left" size="72%" />}
      <View style={[styles.figure, { alignSelf: hasTextOnLeft ? 'flex-end' : 'center' }]}>
        {figure}
      </View>
      <EdgeFade edge="top" size={28} />
      <EdgeFade edge="bottom" size={fadeHeight} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden' },
  tint: { position: 'absolute', inset: 0 },
  figure: { position: 'absolute', top: 0 },
});
