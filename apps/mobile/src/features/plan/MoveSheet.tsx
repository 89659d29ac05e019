import { clashesOfMove, type PlanDay, type Weekday } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { moveWorkout } from '../../actions/plan';
import type { PlanView } from '../../queries/plan/readPlan';
import { useTerms } from '../../theme/useTerms';
import { Badge, ConfirmSheet, ListGroup, ListRow, Sheet, Text } from '../../ui';
import { weekdayName } from '../../utils/format';
import { useAction, useCatalog } from '../data';
import { describeClash } from './wording';

interface MoveSheetProps {
  view: PlanView;
  day: PlanDay;
  onMoved(weekday: Weekday): void;
  onClose(): void;
}

export function MoveSheet({ view, day, onMoved, onClose }: MoveSheetProps): ReactNode {
  const { exercise } = useCatalog();
  const { capitalTerm } = useTerms();
  const [doubted, setDoubted] = useState<Weekday | null>(null);
  const move = useAction(moveWorkout, onMoved);
  const moveTo = (to: Weekday): Promise<void> => move.run({ name: day.name, to });
  const warningFor = (to: Weekday): string =>
    clashesOfMove(view.plan, day.weekday, to, exercise).map(describeClash).join(' ');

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
    <Sheet title={`Move ${day.name}`} onClose={onClose}>
      <Text tone="muted">
        It moves for every week. If the new day is still ahead, it is due this week too.
      </Text>
      <ListGroup>
        {view.week
          .filter(({ weekday }) => weekday !== day.weekday)
          .map(({ weekday, workout }) => (
            <ListRow
              key={weekday}
              title={weekdayName(weekday)}
              subtitle={workout ? `Trades places with ${workout.name}` : capitalTerm('restDay')}
              right={warningFor(weekday) ? <Badge label="No rest between" tone="gold" /> : null}
              onPress={() => (warningFor(weekday) ? setDoubted(weekday) : moveTo(weekday))}
            />
          ))}
      </ListGroup>
    </Sheet>
  );
}
