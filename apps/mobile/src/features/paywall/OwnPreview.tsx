import { CHAPTER_COUNT } from '@tokkun/contract';
import {
  estimateDayMinutes,
  isWarmUpOrStretch,
  weekdayOf,
  type ScheduledWorkout,
} from '@tokkun/rules';
import type { ReactNode } from 'react';

import type { PaywallPreview } from '../../queries/game/readPaywallPreview';
import { useWorld } from '../../theme/WorldProvider';
import { ListGroup, ListRow } from '../../ui';
import { formatNumber, weekdayName } from '../../utils/format';
import { useAccess, useCatalog } from '../data';

const NAMED_EXERCISE_COUNT = 2;

/** What a subscription opens, told with the user's own plan and world. */
export function OwnPreview({ workout, fight }: PaywallPreview): ReactNode {
  const { chapters, interludes = [] } = useWorld();
  const isLapsed = useAccess() === 'lapsed';
  return (
    <ListGroup>
      {workout && (
        <WorkoutRow label={isLapsed ? 'Next workout' : 'First workout'} workout={workout} />
      )}
      <ListRow
        icon="flame"
        title={`${isLapsed ? 'This week’s boss' : 'First boss'}: ${fight.boss.name}`}
        subtitle={`${formatNumber(fight.maxHp)} HP · Every workout deals damage`}
      />
      <ListRow
        icon="book"
        title={`A story in ${CHAPTER_COUNT + interludes.length} scenes`}
        subtitle={`It opens with “${chapters[0]?.title}”`}
      />
    </ListGroup>
  );
}

function WorkoutRow({ label, workout }: { label: string; workout: ScheduledWorkout }): ReactNode {
  const { exercise } = useCatalog();
  const names = workout.items
    .filter((item) => !isWarmUpOrStretch(item))
    .slice(0, NAMED_EXERCISE_COUNT)
    .map(({ exerciseId }) => exercise(exerciseId).name);
  const otherCount = workout.items.length - names.length;
  const details = [
    weekdayName(weekdayOf(workout.date)),
    `${estimateDayMinutes(workout, exercise)} min`,
    names.join(', ') + (otherCount > 0 ? ` and ${otherCount} more` : ''),
  ];
  return (
    <ListRow icon="barbell" title={`${label}: ${workout.name}`} subtitle={details.join(' · ')} />
  );
}
