import type { World } from '@tokkun/contract';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BestiaryEntry } from '../../queries/game/readBestiary';
import { colors, radius, space } from '../../theme/tokens';
import { Stack, Text, Touchable, WorldImage } from '../../ui';

export const STATUS_LABELS = {
  unknown: 'Not met yet',
  outgrown: 'Never fought',
  met: 'Not beaten',
  defeated: 'Defeated',
};
const GLOW_COLORS = {
  unknown: '#465169',
  outgrown: '#465169',
  met: '#B02646',
  defeated: '#C9881C',
};

interface BossTileProps {
  world: World;
  entry: BestiaryEntry;
  width: number;
  onPress(): void;
}

/** An `unknown` boss is a silhouette without a name, and does not open. */
export function BossTile({ world, entry, width, onPress }: BossTileProps): ReactNode {
  const { boss, rank, status } = entry;
  const isKnown = status !== 'unknown';
  const style = [styles.tile, { width }, status === 'defeated' && styles.defeated];
  const content = (
    <>
      <LinearGradient colors={[GLOW_COLORS[status], colors.card]} style={styles.picture}>
        <WorldImage
          world={world}
          kind="bosses"
          name={boss.id}
          width={width - space.lg}
          tintColor={isKnown ? undefined : colors.page}
        />
      </LinearGradient>
      <Stack style={styles.caption}>
        <Text variant="figure">{isKnown ? boss.name : '???'}</Text>
        <Text variant="caption" tone={status === 'defeated' ? 'gold' : 'muted'}>
          Rank {rank} · {STATUS_LABELS[status]}
        </Text>
      </Stack>
    </>
  );
  return isKnown ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={`A rank ${rank} boss, not met yet`} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.lg,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  defeated: { borderColor: colors.gold },
  picture: { alignItems: 'center', paddingTop: space.sm },
  caption: { padding: space.md, paddingTop: space.xs },
});
