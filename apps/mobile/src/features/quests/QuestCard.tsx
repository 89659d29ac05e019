import type { QuestType } from '@tokkun/contract';
import type { ReactNode } from 'react';

import { claimQuest } from '../../actions/game/claims';
import type { QuestView } from '../../queries/game/questView';
import { Badge, Card, Crest, Row, Stack, Text, type IconName } from '../../ui';
import { ClaimButton } from '../results/ClaimButton';
import { useClaim } from '../results/useClaim';
import { Tally } from './Tally';

export const QUEST_TONES = { open: 'accent', complete: 'gold', claimed: 'done' } as const;

export const QUEST_ICONS: Record<QuestType, IconName> = {
  sessions: 'flag',
  reps: 'barbell',
  streak: 'flame',
  minutes: 'stopwatch',
};

const QUEST_HINTS: Record<QuestType, string> = {
  sessions: 'Any workout or easy session counts.',
  reps: 'Every rep of every exercise counts.',
  streak: 'Each day you train adds one. Rest days do not break it.',
  minutes: 'Cardio, stretches and holds count. Lifting and resting do not.',
};

export function QuestCard({ quest }: { quest: QuestView }): ReactNode {
  const claim = useClaim(claimQuest);
  const { name, status, progress, target, unit } = quest;
  const tone = QUEST_TONES[status];
  return (
    <Card role="group" aria-label={name} tone={status === 'complete' ? 'gold' : undefined}>
      <Row gap="md">
        <Crest icon={QUEST_ICONS[quest.type]} tone={tone} />
        <Stack grow>
          <Text variant="figure">{name}</Text>
          <Text variant="caption">{quest.line}</Text>
        </Stack>
      </Row>
      <Stack gap="sm">
        <Row gap="sm">
          <Text variant="strong" grow>
            {quest.objective}
          </Text>
          <Badge label={`+${quest.rewardXp} XP`} tone={tone} />
        </Row>
        <Tally progress={progress} target={target} unit={unit} tone={tone} />
        {status === 'open' && <Text variant="caption">{QUEST_HINTS[quest.type]}</Text>}
      </Stack>
      {status !== 'open' && (
        <ClaimButton
          subject={name}
          claimed={status === 'claimed'}
          small
          onPress={() => claim.run(quest.id)}
        />
      )}
    </Card>
  );
}
