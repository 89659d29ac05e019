import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { BossView } from '../../queries/game/readBoss';
import { Card, Row, Text } from '../../ui';
import { formatDate } from '../../utils/format';

export function DamageLog({ hits }: { hits: BossView['damageLog'] }): ReactNode {
  return (
    <Card>
      <Text variant="label" role="heading">
        Damage log
      </Text>
      {hits.length === 0 && (
        <Text tone="muted">Not a scratch yet. Every workout deals half its XP as damage.</Text>
      )}
      {hits.map(({ sessionId, finishedOn, name, damage }) => (
        <Row key={sessionId} accessible gap="md">
          <Text tone="muted" style={styles.day}>
            {formatDate(finishedOn, 'ddd')}
          </Text>
          <Text grow>{name}</Text>
          <Text variant="figure" tone="danger">
            −{damage}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ day: { minWidth: 32 } });
