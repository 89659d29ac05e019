import {
  WEEKDAYS,
  clashesOfMove,
  findRoutine,
  type Plan,
  type TrainingDay,
  type Weekday,
} from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { moveWorkout } from '../../actions/plan';
import { useTerms } from '../../theme/useTerms';
import { Badge, ConfirmSheet, ListGroup, ListRow, Sheet, Text } from '../../ui';
import { weekdayName } from '../../utils/format';
import { useAction, useCatalog } from '../data';
import { describeClash } from './wording';

interface MoveSheetProps {
  plan: Plan;
  name: string;
  day: TrainingDay;
  onMoved(weekday: Weekday): void;
  onClose(): void;
}

export function MoveSheet({ plan, name, day, onMoved, onClose }: MoveSheetProps): ReactNode {
  const { exercise } = useCatalog();
  const { capitalTerm } = useTerms();
  const [doubted, setDoubted] = useState<Weekday | null>(null);
  const move = useAction(moveWorkout, onMoved);
  const moveTo = (to: Weekday): Promise<void> => move.run({ day, to });
  const isRotationDay = day.routineId === null;
  // Trading places with a day of the same routine, or of the rotation, would change nothing.
  const targets = WEEKDAYS.filter(
    (weekday) =>
      !plan.schedule.days.some(
        (other) => other.weekday === weekday && other.routineId === day.routineId,
      ),
  );
  const warningFor = (to: Weekday): string =>
    clashesOfMove(plan, day.weekday, to, exercise).map(describeClash).join(' ');

  function describeWeekday(weekday: Weekday): string {
    const other = plan.schedule.days.find((scheduled) => scheduled.weekday === weekday);
    if (!other) return capitalTerm('restDay');
    return `Trades places with ${findRoutine(plan, other.routineId)?.name ?? 'a rotation day'}`;
  }

  if (doubted !== null) {
    return (
      <ConfirmSheet
        title="Two hard days in a row"
        message={`${warningFor(doubted)} Muscles grow best with a day of rest between.`}
        confirmLabel="Move anyway"
        cancelLabel="Pick another day"
        busy={move.busy}
        onConfirm={() => moveTo(doubted)}
        onClose={() => setDoubted(null)}
      />
    );
  }
  return (
    <Sheet
      title={`Move ${isRotationDay ? `${weekdayName(day.weekday)}’s workout` : name}`}
      onClose={onClose}
    >
      <Text tone="muted">
        It moves for every week. If the new day is still ahead, it is due this week too.
      </Text>
      <ListGroup>
        {targets.map((weekday) => (
          <ListRow
            key={weekday}
            title={weekdayName(weekday)}
            subtitle={describeWeekday(weekday)}
            right={warningFor(weekday) ? <Badge label="No rest between" tone="gold" /> : null}
            onPress={() => (warningFor(weekday) ? setDoubted(weekday) : moveTo(weekday))}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
