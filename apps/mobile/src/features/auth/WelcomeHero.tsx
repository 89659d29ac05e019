import { DEFAULT_HERO, READY_HEROES } from '@tokkun/art';
import { takeTurn } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '../../theme/tokens';
import { usePalette } from '../../theme/WorldProvider';
import {
  AnimatedHero,
  Backdrop,
  Drawing,
  EdgeFade,
  HeroPortrait,
  Row,
  Stack,
  Text,
} from '../../ui';
import { LOGO_PATH } from '../../ui/art/logo';

const HEIGHT = { screenShare: 0.38, max: 360 };
const LEADER = { look: DEFAULT_HERO.look, rank: 'A' } as const;
/** `side` is −1 for the left of the leader, and 1 for the right. */
const COMPANIONS = [
  { side: -1, heroIndex: 1, world: { id: 'lantern-road', classTitle: 'Warrior' } },
  { side: 1, heroIndex: 5, world: { id: 'thousand-tides', classTitle: 'Pirate' } },
] as const;

export function WelcomeHero(): ReactNode {
  const { accent } = usePalette();
  const height = Math.min(HEIGHT.max, useWindowDimensions().height * HEIGHT.screenShare);
  return (
    <Stack align="center" justify="flex-end" style={[styles.stage, { minHeight: height }]}>
      <Backdrop backdropId="rooftops" positionY={0.1} />
      <EdgeFade edge="top" size={40} />
      {COMPANIONS.map(({ side, heroIndex, world }) => (
        <View
          key={side}
          style={[
            styles.figure,
            { transform: [{ translateX: side * height * 0.37 }, { scaleX: -side }] },
          ]}
        >
          <HeroPortrait
            hero={{ look: takeTurn(READY_HEROES, heroIndex).look, rank: 'B' }}
            world={world}
            width={height * 0.72}
          />
        </View>
      ))}
      <View style={styles.figure}>
        <AnimatedHero hero={LEADER} width={height * 0.84} />
      </View>
      <EdgeFade edge="bottom" size="42%" />
      <Row gap="sm">
        <Drawing path={LOGO_PATH} size={32} color={accent} />
        <Text variant="title" maxFontSizeMultiplier={1.1} style={styles.name}>
          Tokkun
        </Text>
      </Row>
      <Text center>Your training arc starts today.</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden', paddingHorizontal: space.lg },
  figure: { position: 'absolute', bottom: 0 },
  name: { fontSize: 36, lineHeight: 42, letterSpacing: 5, textTransform: 'uppercase' },
});
