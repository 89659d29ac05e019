import type { FightStatus } from '@tokkun/rules';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FightView } from '../../queries/game/fightView';
import { colors, radius } from '../../theme/tokens';
import { VICTORY_LIGHTING } from './Arena';
import { BossImage } from './BossImage';

const IMAGE_SCALE = 1.16;
const GRADIENTS: Record<FightStatus, [string, string]> = {
  active: ['#C22F4E', '#47091C'],
  defeated: [colors.gold, VICTORY_LIGHTING.glow],
  escaped: [colors.control, colors.raised],
};

interface BossPortraitProps {
  fight: FightView;
  size?: number;
}

export const BossPortrait = memo(function BossPortrait({
  fight,
  size = 76,
}: BossPortraitProps): ReactNode {
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <LinearGradient colors={GRADIENTS[fight.status]} style={StyleSheet.absoluteFill} />
      <BossImage fight={fight} size={size * IMAGE_SCALE} />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignItems: 'center', overflow: 'hidden', borderRadius: radius.md },
});
