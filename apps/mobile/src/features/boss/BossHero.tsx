import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { FightView } from '../../queries/game/fightView';
import { colors, radius, space } from '../../theme/tokens';
import { EdgeFade, ENTRANCE_DELAY, Slam, Text, useColumnWidth } from '../../ui';
import { useCatalog } from '../data';
import { Arena } from './Arena';
import { BossImage } from './BossImage';
import { Breathing } from './Breathing';
import { FallenBoss } from './FallenBoss';
import { Recoil } from './Recoil';

const WINDOW_HEIGHT_RATIO = 0.42;

interface BossHeroProps {
  fight: FightView;
  /** Plays the hit, and again whenever the HP changes. */
  struck: boolean;
}

/** The boss lights its world red, and the world's own colours return when it falls. */
export function BossHero({ fight, struck }: BossHeroProps): ReactNode {
  const world = useCatalog().theme(fight.themeId);
  const width = useColumnWidth();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  const isDefeated = fight.status === 'defeated';
  const Figure = isDefeated ? Defeated : Standing;
  const size = Math.min(width, height) - space.lg;
  return (
    <View style={[styles.stage, { height }]}>
      <Arena
        world={world}
        lighting={isDefeated ? world.palette : undefined}
        width={width}
        height={height}
      />
      <EdgeFade edge="top" size={40} />
      <EdgeFade edge="bottom" size="26%" />
      <Figure key={fight.hp} fight={fight} struck={struck} size={size} />
    </View>
  );
}

function Standing({ fight, struck, size }: BossHeroProps & { size: number }): ReactNode {
  const figure = (
    <Breathing health={fight.hp / fight.maxHp}>
      <BossImage fight={fight} size={size} />
    </Breathing>
  );
  return struck ? <Recoil size={size * 0.6}>{figure}</Recoil> : figure;
}

function Defeated({ fight, size }: BossHeroProps & { size: number }): ReactNode {
  return (
    <>
      <FallenBoss fight={fight} size={size} />
      <Slam delay={ENTRANCE_DELAY + 500} style={styles.stampPosition}>
        <View style={styles.stamp}>
          <Text variant="heading" tone="onBright" allowFontScaling={false} style={styles.word}>
            Defeated
          </Text>
        </View>
      </Slam>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  stampPosition: { position: 'absolute', bottom: '14%' },
  stamp: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.sm / 2,
    backgroundColor: colors.gold,
    transform: [{ rotate: '-6deg' }],
  },
  word: { letterSpacing: 3, textTransform: 'uppercase' },
});
