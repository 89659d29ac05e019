import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import type { RankUp } from '../../actions/game/growth';
import { colors, space } from '../../theme/tokens';
import { usePalette } from '../../theme/WorldProvider';
import {
  AnimatedHero,
  Burst,
  EdgeFade,
  ENTRANCE_DELAY,
  Glyph,
  HERO_ASPECT_RATIO,
  HeroPortrait,
  Scene,
  Slam,
  Text,
  useTimeline,
  type HeroAppearance,
} from '../../ui';
import { useCues, type Cue } from '../attack/useCues';
import { useHero } from '../hero/useHero';
import { celebrate } from './celebrate';

const CHARGE_MS = 1100;
const FLASH_MS = 700;
/** The flash is at its brightest this long after it starts, and hides the change of outfit. */
const FLASH_RISE_MS = 110;
const IMPACT_MS = ENTRANCE_DELAY + CHARGE_MS;
/** The sound's own impact comes 660 ms after its start. */
const CUES: Cue[] = [{ at: IMPACT_MS - 660, sound: 'rankUp' }];
const SCREEN_SHARE = 0.52;
const BANNER_HEIGHT = 36;

/** The hero strains in the old outfit, a flash covers them, and they stand in the new one. */
export function RankUpHero({ rankUp }: { rankUp: RankUp }): ReactNode {
  const hero = useHero();
  const height = Math.round(useWindowDimensions().height * SCREEN_SHARE);
  const heroWidth = (height - BANNER_HEIGHT) * HERO_ASPECT_RATIO;
  return (
    <View accessible role="img" aria-label={`Rank up: from ${rankUp.from} to ${rankUp.to}`}>
      <Scene
        shade="top"
        sealSize={heroWidth}
        sealTop={height * 0.47}
        figure={false}
        style={[styles.stage, { height }]}
      >
        {hero && <Transformation hero={hero} rankUp={rankUp} width={heroWidth} />}
      </Scene>
    </View>
  );
}

interface TransformationProps {
  hero: HeroAppearance;
  rankUp: RankUp;
  width: number;
}

function Transformation({ hero, rankUp, width }: TransformationProps): ReactNode {
  const { accent } = usePalette();
  const charge = useTimeline(CHARGE_MS);
  const flash = useTimeline(FLASH_MS, IMPACT_MS - FLASH_RISE_MS);
  useCues(CUES);
  useEffect(() => {
    const timer = setTimeout(celebrate, IMPACT_MS);
    return () => clearTimeout(timer);
  }, []);

  const beforeStyle = useAnimatedStyle(() => ({
    opacity: charge.get() < 1 ? 1 : 0,
    transform: [
      { translateX: Math.sin(charge.get() ** 3 * 90) * charge.get() * 5 },
      { scale: 1 + charge.get() * 0.1 },
    ],
  }));
  const afterStyle = useAnimatedStyle(() => ({
    opacity: charge.get() < 1 ? 0 : 1,
    transform: [{ scale: interpolate(flash.get(), [0, 1], [1.35, 1]) }],
  }));
  const flashStyle = useAnimatedStyle(() => ({
    opacity: interpolate(flash.get(), [0, 0.25, 0.4, 1], [0, 1, 1, 0]),
  }));

  return (
    <>
      <Burst size={width * 1.8} color={accent} delay={IMPACT_MS + 150} />
      <Burst size={width * 1.4} color={colors.gold} delay={IMPACT_MS + 450} />
      <Animated.View style={[styles.figure, beforeStyle]}>
        <HeroPortrait hero={{ ...hero, rank: rankUp.from }} expression="shouting" width={width} />
      </Animated.View>
      <Animated.View style={[styles.figure, afterStyle]}>
        <AnimatedHero hero={{ ...hero, rank: rankUp.to }} expression="fierce" width={width} />
      </Animated.View>
      <Animated.View style={[styles.flash, flashStyle]} />
      <EdgeFade edge="bottom" size="24%" />
      <Slam delay={IMPACT_MS + 350} from={1.6} style={styles.banner}>
        <Text variant="figure" allowFontScaling={false} style={styles.bannerText}>
          Rank up
        </Text>
      </Slam>
      <Slam delay={IMPACT_MS + 250} from={4} style={styles.letter}>
        <Glyph size={width * 0.28}>{rankUp.to}</Glyph>
      </Slam>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center' },
  figure: { position: 'absolute', bottom: 0 },
  flash: { position: 'absolute', inset: 0, backgroundColor: colors.text },
  banner: { position: 'absolute', top: space.md },
  bannerText: { letterSpacing: 6, marginRight: -6, textTransform: 'uppercase' },
  letter: { position: 'absolute', bottom: 0 },
});
