import type { ReactNode } from 'react';

import type { ChapterView } from '../../queries/game/readStory';
import { Badge, Card, Row, Text } from '../../ui';
import { Tally } from '../quests/Tally';
import { rewardText } from './rewardText';

export function ObjectiveCard({ chapter }: { chapter: ChapterView }): ReactNode {
  const { objective, progress, unit, reward, rewardPaid } = chapter;
  const done = chapter.status === 'done';
  const tone = done ? 'done' : 'accent';
  const counted = {
    sessions: 'Workouts finished',
    sets: 'Sets done',
    reps: 'Reps done',
    minutes: 'Minutes of timed work',
    weeks: 'Weeks with any training',
  };
  const paidWord = done ? 'Earned' : 'Earned on an earlier visit';

  return (
    <Card tone={tone} gap="sm">
      <Text variant="label" role="heading" tone={tone}>
        {done ? 'Objective complete' : 'Objective'}
      </Text>
      <Text variant="subtitle">{objective.label}</Text>
      <Tally progress={progress} target={objective.target} unit={unit} tone={tone} />
      <Text variant="caption">
        {counted[objective.type]} since this story began.
        {objective.type === 'sessions' && ' Easy sessions do not count.'}
      </Text>
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="label">{rewardPaid ? paidWord : 'Reward'}</Text>
        <Badge
          tone="gold"
          icon={reward.kind === 'title' ? 'ribbon' : 'trending-up'}
          label={rewardText(reward)}
        />
      </Row>
    </Card>
  );
}
