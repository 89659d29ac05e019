import { PORTRAIT_VIEW_BOXES } from '@tokkun/art';
import { RANKS } from '@tokkun/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space, withAlpha } from '../../../theme/tokens';
import { usePalette } from '../../../theme/WorldProvider';
import { HeroPortrait, Text } from '../../../ui';
import { useHero } from '../../hero/useHero';

const PORTRAIT_SIZE = 76;
const PORTRAIT_PROPS = { width: PORTRAIT_SIZE, viewBox: PORTRAIT_VIEW_BOXES.shoulders };

/** The hero of today. With `hasChange`, they face the hero of their first day. */
export function HeroBanner({ hasChange }: { hasChange: boolean }): ReactNode {
  const { glow } = usePalette();
  const hero = useHero();
  const firstHero = useMemo(() => hero && { ...hero, rank: RANKS[0], gearIds: [] }, [hero]);
  return (
    <LinearGradient
      colors={[colors.card, withAlpha(glow, 0.6)]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={styles.banner}
    >
      {hasChange && (
        <View style={[styles.portrait, styles.firstHero]}>
          {firstHero && <HeroPortrait {...PORTRAIT_PROPS} hero={firstHero} />}
        </View>
      )}
      <Text
        variant="heading"
        role="heading"
        center={hasChange}
        grow
        maxFontSizeMultiplier={1.2}
        style={!hasChange && styles.title}
      >
        {hasChange ? 'Then and now' : 'Your starting point'}
      </Text>
      <View style={styles.portrait}>
        {hero && <HeroPortrait {...PORTRAIT_PROPS} hero={hero} />}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center' },
  title: { paddingLeft: space.lg },
  portrait: { width: PORTRAIT_SIZE, height: PORTRAIT_SIZE, alignSelf: 'flex-end' },
  firstHero: { opacity: 0.6, transform: [{ scaleX: -1 }] },
});
