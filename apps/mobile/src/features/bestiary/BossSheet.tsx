import type { World } from '@tokkun/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BestiaryEntry } from '../../queries/game/readBestiary';
import { radius, space } from '../../theme/tokens';
import { Badge, Row, Sheet, Text, useColumnWidth, WorldImage } from '../../ui';
import { Arena } from '../boss/Arena';
import { STATUS_LABELS } from './BossTile';

const STATUS_TONES = {
  unknown: 'text',
  outgrown: 'text',
  met: 'danger',
  defeated: 'gold',
} as const;

interface BossSheetProps {
  world: World;
  entry: BestiaryEntry;
  onClose(): void;
}

export function BossSheet({
  world,
  entry: { boss, rank, status },
  onClose,
}: BossSheetProps): ReactNode {
  const width = useColumnWidth() - 2 * space.lg;
  const height = width * 0.85;
  const isDefeated = status === 'defeated';
  const isOutgrown = status === 'outgrown';
  return (
    <Sheet title={boss.name} onClose={onClose}>
      <View style={styles.picture}>
        <Arena world={world} width={width} height={height} />
        <WorldImage world={world} kind="bosses" name={boss.id} width={height} />
      </View>
      <Row gap="sm" wrap>
        <Badge label={`Rank ${rank} · ${STATUS_LABELS[status]}`} tone={STATUS_TONES[status]} />
        {!isOutgrown && <Badge label={`Title: ${boss.title}`} icon="ribbon" tone="gold" />}
      </Row>
      {isOutgrown && (
        <Text variant="caption">You passed rank {rank} before your paths crossed.</Text>
      )}
      <Text variant="prose">{boss.lore}</Text>
      <Text tone="muted">“{boss.taunt}”</Text>
      {isDefeated && boss.lastWords && <Text tone="muted">Last words: “{boss.lastWords}”</Text>}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', overflow: 'hidden', borderRadius: radius.lg },
});
