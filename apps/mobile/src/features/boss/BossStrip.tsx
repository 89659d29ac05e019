import { damageOf } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { readCurrentFight } from '../../queries/game/readCurrentFight';
import { colors, radius } from '../../theme/tokens';
import { Row, Stack, Text } from '../../ui';
import { useRead } from '../data';
import { BossPortrait } from './BossPortrait';
import { hpText } from './fightText';

const HEIGHT = 38;

function describeStrike(hp: number, damage: number): string {
  if (hp === 0) return 'Defeated';
  return `${damage >= hp ? 'Final strike' : 'Strike'}: ${damage}`;
}

/** This week's boss, and the damage that a session worth `xp` will deal at Finish. */
export function BossStrip({ xp }: { xp: number }): ReactNode {
  const { data: fight, isPending } = useRead(readCurrentFight);
  if (!fight) return isPending && <View style={styles.strip} />;

  const { hp, maxHp, boss } = fight;
  const damage = damageOf(xp);
  const strike = describeStrike(hp, damage);
  const remainingHp = Math.max(0, hp - damage);
  return (
    <Row
      accessible
      role="img"
      aria-label={`${boss.name}, ${hpText(fight)}. ${strike}`}
      gap="md"
      style={styles.strip}
    >
      <BossPortrait fight={fight} size={HEIGHT} />
      <Stack gap="xs" grow>
        <Row gap="sm">
          <Text variant="strong" numberOfLines={1} grow>
            {boss.name}
          </Text>
          <Text variant="strong" tone="gold" style={styles.strike}>
            {strike}
          </Text>
        </Row>
        <View style={styles.track}>
          <View style={[styles.health, { flex: remainingHp }]} />
          <View style={[styles.pendingDamage, { flex: hp - remainingHp }]} />
          <View style={{ flex: maxHp - hp }} />
        </View>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: HEIGHT },
  strike: { fontVariant: ['tabular-nums'] },
  track: {
    flexDirection: 'row',
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.control,
  },
  health: { backgroundColor: colors.health },
  pendingDamage: { backgroundColor: colors.gold },
});
