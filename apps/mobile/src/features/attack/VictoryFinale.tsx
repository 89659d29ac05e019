import type { Fight } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { colors, space } from '../../theme/tokens';
import { EdgeFade, HERO_ASPECT_RATIO, HeroPortrait, Keyframed, OutlinedText, Text } from '../../ui';
import { Arena, VICTORY_LIGHTING } from '../boss/Arena';
import { useHero } from '../hero/useHero';
import { Confetti, Sunburst } from './Celebration';
import { TIMING } from './timing';

const { shatter, victoryTitle, end } = TIMING;

interface VictoryFinaleProps {
  fight: Fight;
  time: SharedValue<number>;
  width: number;
  height: number;
}

/** Covers the arena when the boss shatters: the light turns gold, and the hero rises. */
export function VictoryFinale({ fight, time, width, height }: VictoryFinaleProps): ReactNode {
  const hero = useHero();
  const heroWidth = Math.min(width * 1.4, height * 0.76 * HERO_ASPECT_RATIO);
  return (
    <Keyframed
      time={time}
      frames={[
        { at: shatter, opacity: 0 },
        { at: shatter + 1, opacity: 1 },
      ]}
      style={styles.finale}
    >
      <Arena lighting={VICTORY_LIGHTING} width={width} height={height} />
      <Sunburst size={height * 1.2} />
      <Keyframed
        time={time}
        frames={[
          { at: victoryTitle - 180, y: height * 0.8 },
          { at: victoryTitle, y: 30 },
          { at: victoryTitle + 160, y: 0, scale: 1 },
          { at: end, scale: 1.04 },
        ]}
        style={styles.hero}
      >
        {hero && <HeroPortrait hero={hero} expression="happy" width={heroWidth} />}
      </Keyframed>
      <Confetti height={height} />
      <EdgeFade edge="bottom" size="42%" />
      <Keyframed
        time={time}
        frames={[
          { at: victoryTitle - 140, opacity: 0, scale: 4, rotate: -18 },
          { at: victoryTitle, opacity: 1, scale: 0.92, rotate: -7 },
          { at: victoryTitle + 110, scale: 1 },
          { at: end, scale: 1.05 },
        ]}
        style={styles.title}
      >
        <OutlinedText size={width * 0.19} color={colors.text}>
          Victory
        </OutlinedText>
        <View style={styles.ribbon}>
          <Text variant="figure" tone="gold" allowFontScaling={false} center>
            {fight.boss.title}
          </Text>
        </View>
      </Keyframed>
    </Keyframed>
  );
}

const styles = StyleSheet.create({
  finale: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  hero: { position: 'absolute', bottom: '3%' },
  title: { position: 'absolute', top: '11%', alignItems: 'center' },
  ribbon: { paddingHorizontal: space.xl, paddingVertical: 6, backgroundColor: colors.page },
});
