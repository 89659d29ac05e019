import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTone } from '../../theme/useTone';
import {
  AnimatedHero,
  Burst,
  ENTRANCE_DELAY,
  Glyph,
  Slam,
  Stack,
  Text,
  useColumnWidth,
} from '../../ui';
import { HeroStage } from '../hero/HeroStage';
import { useHero } from '../hero/useHero';

const SCREEN_SHARE = 0.62;

export function XpHero({ xp, tone }: { xp: number; tone: 'accent' | 'gold' }): ReactNode {
  const color = useTone(tone);
  const hero = useHero();
  const size = Math.round(useColumnWidth() * SCREEN_SHARE);
  return (
    <HeroStage
      rank={hero?.rank}
      figure={hero && <AnimatedHero hero={hero} expression="happy" width={size} />}
      hasTextOnLeft
      fadeHeight={56}
      style={{ height: size }}
    >
      <Stack grow align="center" justify="center" style={styles.amount}>
        <Burst size={size * 1.4} color={color} delay={ENTRANCE_DELAY + 150} />
        <Slam>
          <Glyph size={size * 0.22} glow={tone}>
            +{xp}
          </Glyph>
          <Text variant="figure" center>
            XP
          </Text>
        </Slam>
      </Stack>
    </HeroStage>
  );
}

const styles = StyleSheet.create({ amount: { width: '46%' } });
