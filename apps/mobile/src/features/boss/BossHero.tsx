import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FightView } from '../../queries/game/fightView';
import { colors, radius, space } from '../../theme/tokens';
import { Drawing, ENTRANCE_DELAY, Hero, Slam, Text } from '../../ui';
import { Breathing } from './Breathing';
import { FallenBoss } from './FallenBoss';
import { Recoil } from './Recoil';
import { useArena } from './useArena';

const SHARE_OF_SEAL = 0.72;

interface BossHeroProps {
  fight: FightView;
  /** Plays the hit, and again whenever the HP changes. */
  struck: boolean;
}

export function BossHero({ fight, struck }: BossHeroProps): ReactNode {
  const Figure = fight.status === 'defeated' ? Defeated : Standing;
  return (
    <Hero
      {...useArena(fight)}
      figure={(sealSize) => (
        <Figure key={fight.hp} fight={fight} struck={struck} size={sealSize * SHARE_OF_SEAL} />
      )}
    />
  );
}

function Standing({ fight, struck, size }: BossHeroProps & { size: number }): ReactNode {
  const figure = (
    <Breathing health={fight.hp / fight.maxHp}>
      <Drawing path={fight.art} size={size} color={colors.danger} />
    </Breathing>
  );
  return struck ? <Recoil size={size}>{figure}</Recoil> : figure;
}

function Defeated({ fight, size }: BossHeroProps & { size: number }): ReactNode {
  return (
    <>
      <Recoil size={size}>
        <FallenBoss art={fight.art} size={size} />
      </Recoil>
      <Slam delay={ENTRANCE_DELAY + 1100} style={styles.place}>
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
  place: { position: 'absolute', bottom: 0 },
  stamp: {
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderRadius: radius.sm / 2,
    backgroundColor: colors.gold,
    transform: [{ rotate: '-6deg' }],
  },
  word: { letterSpacing: 2, textTransform: 'uppercase' },
});
