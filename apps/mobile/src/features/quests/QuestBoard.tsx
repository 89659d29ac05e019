import { QUEST_SCOPES, type QuestScope } from '@tokkun/rules';
import upperFirst from 'lodash/upperFirst';
import { useState, type ReactNode } from 'react';

import type { QuestList } from '../../queries/game/readQuests';
import { Badge, Row, Segmented, Stack, Text } from '../../ui';
import { QuestCard } from './QuestCard';
import { useTimeLeft } from './useTimeLeft';

const RENEWALS = { daily: 'at midnight', weekly: 'on Monday' };

const countClaimable = ({ quests }: QuestList): number =>
  quests.filter(({ status }) => status === 'complete').length;

export function QuestBoard({ lists }: { lists: Record<QuestScope, QuestList> }): ReactNode {
  const [scope, setScope] = useState(
    QUEST_SCOPES.find((candidate) => countClaimable(lists[candidate]) > 0) ?? 'daily',
  );
  const { quests, deadline } = lists[scope];
  const done = quests.filter(({ status }) => status !== 'open').length;
  const options = QUEST_SCOPES.map((value) => {
    const waiting = countClaimable(lists[value]);
    const label = upperFirst(value);
    return waiting > 0
      ? { value, label: `${label} (${waiting})`, spokenLabel: `${label}, ${waiting} to claim` }
      : { value, label };
  });

  return (
    <Stack gap="md">
      <Segmented label="Period" options={options} value={scope} onChange={setScope} />
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="heading" role="heading">
          {done} of {quests.length} done
        </Text>
        <Badge icon="time-outline" label={`${useTimeLeft(deadline)} left`} />
      </Row>
      {quests.map((quest) => (
        <QuestCard key={quest.id} quest={quest} />
      ))}
      <Text variant="caption" center>
        New quests arrive {RENEWALS[scope]}. Rewards not claimed by then expire.
      </Text>
    </Stack>
  );
}
