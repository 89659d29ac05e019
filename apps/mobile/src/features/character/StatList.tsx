import type { StatLevel } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { Card, ProgressBar, Row, Stack, StatIcon, Text } from '../../ui';
import { labelOf } from '../../utils/labels';

interface StatListProps<Line> {
  stats: readonly Line[];
  noteOf(line: Line): string;
}

export function StatList<Line extends StatLevel>(props: StatListProps<Line>): ReactNode {
  return (
    <Card>
      <StatRows {...props} />
    </Card>
  );
}

export function StatRows<Line extends StatLevel & { levelBefore?: number }>({
  stats,
  noteOf,
}: StatListProps<Line>): ReactNode {
  return (
    <>
      {stats.map((line) => {
        const { stat, level, fraction, levelBefore = level } = line;
        const rose = level > levelBefore;
        return (
          <Row key={stat} accessible gap="md">
            <StatIcon stat={stat} size={28} />
            <Stack grow gap="xs">
              <Row gap="sm">
                <Text variant="strong" grow>
                  {labelOf(stat)}
                </Text>
                <Text variant="figure" tone={rose ? 'accent' : 'text'}>
                  {rose ? `${levelBefore} → ${level}` : level}
                </Text>
              </Row>
              <ProgressBar fraction={fraction} height={4} />
              <Text variant="caption">{noteOf(line)}</Text>
            </Stack>
          </Row>
        );
      })}
    </>
  );
}
