import type { Stat } from '@tokkun/contract';
import type { StatLevel } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, ProgressBar, Row, Stack, StatIcon, Text } from '../../ui';
import { labelOf } from '../../utils/labels';

export const STAT_SOURCES: Record<Stat, string> = {
  strength: 'Lifts',
  agility: 'Jumps, one-leg work',
  endurance: 'Cardio',
  vitality: 'Stretches',
  willpower: 'Core work, holds',
};

interface StatListProps<Line> {
  stats: readonly Line[];
  noteOf(line: Line): string;
}

export function StatList<Line extends StatLevel & { levelBefore?: number }>({
  stats,
  noteOf,
}: StatListProps<Line>): ReactNode {
  return (
    <Card>
      {stats.map((line) => {
        const { stat, level, fraction, levelBefore = level } = line;
        const rose = level > levelBefore;
        return (
          <Row key={stat} accessible gap="md">
            <StatIcon stat={stat} size={24} />
            <Stack grow>
              <Text variant="strong">{labelOf(stat)}</Text>
              <Text variant="caption">{noteOf(line)}</Text>
            </Stack>
            <View style={styles.level}>
              <Text variant="figure" tone={rose ? 'accent' : 'text'} style={styles.figure}>
                {rose ? `${levelBefore} → ${level}` : level}
              </Text>
              <ProgressBar fraction={fraction} height={5} />
            </View>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  level: { width: '36%', gap: 2 },
  figure: { textAlign: 'right' },
});
