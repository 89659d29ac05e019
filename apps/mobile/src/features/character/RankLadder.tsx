import { RANKS, type Rank } from '@tokkun/contract';
import { RANK_XP } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { useWorld } from '../../theme/WorldProvider';
import { Badge, Card, Row, Text } from '../../ui';
import { formatNumber } from '../../utils/format';
import { Medal } from './Medal';

export function RankLadder({ held }: { held: Rank }): ReactNode {
  const { rankNames } = useWorld();
  return (
    <Card gap="sm">
      {RANKS.map((rank) => {
        const reached = RANK_XP[rank] <= RANK_XP[held];
        const standing = reached ? 'done' : 'locked';
        return (
          <Row key={rank} accessible gap="md">
            <Medal mark={rank} status={rank === held ? 'active' : standing} />
            <Text variant="figure" tone={reached ? 'text' : 'muted'} grow>
              {rankNames[rank]}
            </Text>
            {rank === held ? (
              <Badge label="You" />
            ) : (
              <Text variant="caption">{formatNumber(RANK_XP[rank])} XP</Text>
            )}
          </Row>
        );
      })}
    </Card>
  );
}
