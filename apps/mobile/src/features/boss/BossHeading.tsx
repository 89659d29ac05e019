import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FightView } from '../../queries/game/fightView';
import { useTerms } from '../../theme/useTerms';
import { Ring, Row, Stack, Text } from '../../ui';
import { formatNumber } from '../../utils/format';
import { useTimeLeft } from '../quests/useTimeLeft';
import { hpText } from './fightText';

export function BossHeading({ fight }: { fight: FightView }): ReactNode {
  const { term } = useTerms();
  const timeLeft = useTimeLeft(fight.deadline);
  const standing = fight.status === 'active';
  return (
    <Stack gap="sm">
      <Row gap="md">
        <Stack grow>
          <Text variant="label" tone={standing ? 'danger' : 'muted'}>
            Rank {fight.rank} {term('boss')}
          </Text>
          <Text variant="heading" role="heading">
            {fight.boss.name}
          </Text>
          <Text variant="caption">
            {standing ? `Until Sunday 23:59 · ${timeLeft} left` : `The next comes in ${timeLeft}`}
          </Text>
        </Stack>
        <View accessible role="img" aria-label={hpText(fight)}>
          <Ring size={80} fraction={fight.hp / fight.maxHp} tone="health">
            <Text variant="heading" allowFontScaling={false}>
              {formatNumber(fight.hp)}
            </Text>
            <Text variant="caption" allowFontScaling={false} style={{ marginTop: -4 }}>
              of {formatNumber(fight.maxHp)}
            </Text>
          </Ring>
        </View>
      </Row>
      <Text variant="prose">{standing ? `“${fight.line}”` : fight.line}</Text>
    </Stack>
  );
}
