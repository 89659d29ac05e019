import { CHAPTER_COUNT } from '@tokkun/contract';
import { getWeekdays } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { readCurrentTraining } from '../../queries/settings/readCurrentTraining';
import { useTerms } from '../../theme/useTerms';
import { useWorld } from '../../theme/WorldProvider';
import { ListGroup, ListRow } from '../../ui';
import { shortWeekdayName } from '../../utils/format';
import { GOAL_LABELS } from '../../utils/labels';
import { useRead } from '../data';

/** What a subscription opens, told with the user's own plan and world. */
export function OwnPreview(): ReactNode {
  const { bossPool, chapters } = useWorld();
  const { term } = useTerms();
  const training = useRead(readCurrentTraining).data;

  return (
    <ListGroup>
      {training && (
        <ListRow
          icon="calendar"
          title={`Your ${training.profile.daysPerWeek}-day ${GOAL_LABELS[training.profile.goal].toLowerCase()} plan`}
          subtitle={`Built for you: ${getWeekdays(training.plan.schedule).map(shortWeekdayName).join(', ')}`}
        />
      )}
      <ListRow
        icon="flame"
        title={`A new ${term('boss')} every week`}
        subtitle={`${bossPool.E[0]?.name} is one of many`}
      />
      <ListRow
        icon="book"
        title={`Your ${term('story')} in ${CHAPTER_COUNT} parts`}
        subtitle={`It opens with “${chapters[0]?.title}”`}
      />
    </ListGroup>
  );
}
