import type { ReactNode } from 'react';

import type { FightView } from '../../queries/game/fightView';
import { useTerms } from '../../theme/useTerms';
import { ProgressBar, Row, Stack, Text } from '../../ui';
import { useTimeLeft } from '../quests/useTimeLeft';
import { hpText } from './fightText';
import { SpeechBubble } from './SpeechBubble';

export function BossHeading({ fight }: { fight: FightView }): ReactNode {
  const { term } = useTerms();
  const timeLeft = useTimeLeft(fight.deadline);
  const isActive = fight.status === 'active';
  return (
    <Stack gap="md">
      <SpeechBubble fight={fight} />
      <Stack>
        <Text variant="label" tone={isActive ? 'danger' : 'muted'}>
          Rank {fight.rank} {term('boss')}
        </Text>
        <Text variant="title">{fight.boss.name}</Text>
      </Stack>
      <Stack gap="xs">
        <Row accessible role="img" aria-label={hpText(fight)} gap="md">
          <Stack grow>
            <ProgressBar fraction={fight.hp / fight.maxHp} tone="health" height={14} />
          </Stack>
          <Text variant="figure">{hpText(fight)}</Text>
        </Row>
        <Text variant="caption">
          {isActive ? `Until Sunday 23:59 · ${timeLeft} left` : `The next comes in ${timeLeft}`}
        </Text>
      </Stack>
      {fight.line && <Text tone="muted">{fight.line}</Text>}
    </Stack>
  );
}
