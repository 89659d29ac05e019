import { useNavigation } from '@react-navigation/native';
import { PROLOGUE_ID, type Fight } from '@tokkun/rules';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, withAlpha } from '../../theme/tokens';
import { usePalette } from '../../theme/WorldProvider';
import { AnimatedHero, Backdrop, Button, EdgeFade, WorldImage } from '../../ui';
import { useHero } from '../hero/useHero';

const WINDOW_HEIGHT_RATIO = 0.3;

/** The user's hero facing this week's boss, with the button that plays the prologue. */
export function VersusStage({ boss }: { boss: Fight['boss'] | undefined }): ReactNode {
  const navigation = useNavigation();
  const hero = useHero();
  const { glow } = usePalette();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  return (
    <View style={[styles.stage, { height }]}>
      <Backdrop positionY={0.22} />
      <LinearGradient
        start={{ x: 0.3, y: 0.4 }}
        end={{ x: 0.7, y: 0.6 }}
        colors={[withAlpha(glow, 0.25), withAlpha(colors.bossGlow, 0.75)]}
        style={StyleSheet.absoluteFill}
      />
      <EdgeFade edge="top" size={32} />
      {hero && boss && (
        <View
          accessible
          role="img"
          aria-label={`${hero.name} faces ${boss.name}`}
          style={StyleSheet.absoluteFill}
        >
          <View style={styles.boss}>
            <WorldImage kind="bosses" name={boss.id} width={height} />
          </View>
          <View style={styles.hero}>
            <AnimatedHero hero={hero} expression="fierce" width={height * 1.1} />
          </View>
        </View>
      )}
      <EdgeFade edge="bottom" size={64} />
      <Button
        label="Play the prologue"
        icon="play"
        variant="secondary"
        small
        onPress={() => navigation.navigate('Scene', { sceneId: PROLOGUE_ID })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  boss: { position: 'absolute', top: 0, right: '-4%' },
  hero: { position: 'absolute', top: '-6%', left: '-12%', transform: [{ scaleX: -1 }] },
});
