import type { ReactNode } from 'react';

import { useTone } from '../../theme/useTone';
import { Burst, ENTRANCE_DELAY, Glyph, Hero, Slam, Text } from '../../ui';

export function XpHero({ xp, tone }: { xp: number; tone: 'accent' | 'gold' }): ReactNode {
  const color = useTone(tone);
  return (
    <Hero
      share={0.24}
      figure={(size) => (
        <>
          <Burst size={size * 1.8} color={color} delay={ENTRANCE_DELAY + 150} />
          <Slam>
            <Glyph size={size * 0.27} glow={tone}>
              +{xp}
            </Glyph>
            <Text variant="figure" center>
              XP
            </Text>
          </Slam>
        </>
      )}
    />
  );
}
