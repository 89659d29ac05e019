import type { Fight } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors } from '../../theme/tokens';
import { AnimatedHero, EdgeFade, HERO_ASPECT_RATIO, OutlinedText, useColumnWidth } from '../../ui';
import { Arena, VICTORY_LIGHTING } from '../boss/Arena';
import { FallenBoss } from '../boss/FallenBoss';
import { useHero } from '../hero/useHero';
import { Confetti, Sunburst } from './Celebration';

const WINDOW_HEIGHT_RATIO = 0.44;

/** The top of a screen: the hero in front of the fallen boss. */
export function VictoryStage({ fight }: { fight: Fight }): ReactNode {
  const hero = useHero();
  const width = useColumnWidth();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  return (
    <View
      accessible
      role="img"
      aria-label={`Victory over ${fight.boss.name}`}
      style={[styles.stage, { height }]}
    >
      <Arena lighting={VICTORY_LIGHTING} width={width} height={height} />
      <Sunburst size={width * 1.6} />
      <View style={styles.boss}>
        <FallenBoss fight={fight} size={height * 0.64} />
      </View>
      <View style={styles.hero}>
        {hero && <AnimatedHero hero={hero} expression="happy" width={height * HERO_ASPECT_RATIO} />}
      </View>
      <Confetti height={height} />
      <EdgeFade edge="top" size={28} />
      <EdgeFade edge="bottom" size="28%" />
      <View style={styles.title}>
        <OutlinedText size={height * 0.17} color={colors.gold}>
          Victory
        </OutlinedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  boss: { position: 'absolute', left: '2%', top: '16%' },
  hero: { position: 'absolute', right: '-13%', bottom: 0 },
  title: { position: 'absolute', bottom: '3%', transform: [{ rotate: '-5deg' }] },
});
