import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import type { RankUp } from '../../actions/game/growth';
import { colors } from '../../theme/tokens';
import { usePalette } from '../../theme/WorldProvider';
import { Burst, ENTRANCE_DELAY, Glyph, Hero, Slam, Stack, Text, useTimeline } from '../../ui';
import { celebrate } from './celebrate';

const CHARGE = 800;
const IMPACT = ENTRANCE_DELAY + CHARGE;

/** The old rank trembles and gives way, and the new one lands in a double shock wave. */
export function RankUpHero({ rankUp }: { rankUp: RankUp }): ReactNode {
  const { accent } = usePalette();
  useEffect(() => {
    const timer = setTimeout(celebrate, IMPACT);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Hero
      share={0.32}
      figure={(size) => (
        <Stack
          accessible
          role="img"
          aria-label={`Rank up: from ${rankUp.from} to ${rankUp.to}`}
          align="center"
          justify="center"
        >
          <Burst size={size * 1.8} color={accent} delay={IMPACT + 150} />
          <Burst size={size * 1.4} color={colors.gold} delay={IMPACT + 400} />
          <OldRank rank={rankUp.from} size={size * 0.42} />
          <Slam delay={IMPACT + 350} from={1.6}>
            <Text variant="label" tone="text" allowFontScaling={false} style={styles.banner}>
              Rank up
            </Text>
          </Slam>
          <Slam delay={IMPACT} from={4}>
            <Glyph size={size * 0.52}>{rankUp.to}</Glyph>
          </Slam>
        </Stack>
      )}
    />
  );
}

function OldRank({ rank, size }: { rank: string; size: number }): ReactNode {
  const time = useTimeline(CHARGE);
  const strain = useAnimatedStyle(() => ({
    opacity: interpolate(time.get(), [0, 0.92, 1], [0.85, 1, 0]),
    transform: [
      { translateX: Math.sin(time.get() * 70) * time.get() * 6 },
      { scale: interpolate(time.get(), [0, 0.9, 1], [1, 1.15, 0.2]) },
    ],
  }));
  return (
    <Animated.View aria-hidden style={[styles.old, strain]}>
      <Glyph size={size} glow="muted">
        {rank}
      </Glyph>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  old: { position: 'absolute' },
  banner: { letterSpacing: 4, marginRight: -4 },
});
