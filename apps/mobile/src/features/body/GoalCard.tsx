import { calculateGoalProgress, getMeasurementScale, type MeasurementGoal } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import type { BodyTrend } from '../../queries/body/readBody';
import { Card, Icon, ListGroup, ListRow, ProgressBar, Row, Text } from '../../ui';
import { formatCount } from '../../utils/format';
import { useUnit } from '../data';
import { GoalSheet } from './GoalSheet';

export function GoalCard({ body: { kind, goal, trend } }: { body: BodyTrend }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      {goal ? (
        <Card gap="sm" accessibilityHint="Changes the goal" onPress={() => setIsEditing(true)}>
          <Milestones goal={goal} trend={trend} />
        </Card>
      ) : (
        <ListGroup>
          <ListRow
            icon="flag-outline"
            title="Set a goal"
            subtitle="Optional, and split into small milestones"
            onPress={() => setIsEditing(true)}
          />
        </ListGroup>
      )}
      {isEditing && <GoalSheet kind={kind} goal={goal} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function Milestones({ goal, trend }: { goal: MeasurementGoal; trend: number }): ReactNode {
  const unit = useUnit();
  const { format } = getMeasurementScale(goal.kind, unit);
  const { fraction, milestoneCount, passedCount, nextMilestone } = calculateGoalProgress(
    goal,
    trend,
    unit,
  );
  return (
    <>
      <Row gap="sm">
        <Text variant="label" grow>
          Goal · {format(goal.targetValue)}
        </Text>
        <Icon name="create-outline" size={16} tone="muted" />
      </Row>
      <Text variant="figure">
        {nextMilestone === null
          ? 'Your trend has reached your goal'
          : `Next milestone: ${format(nextMilestone)}`}
      </Text>
      <ProgressBar fraction={fraction} />
      {nextMilestone !== null && (
        <Text variant="caption">
          {passedCount} of {formatCount(milestoneCount, 'milestone')} passed. There’s no deadline.
        </Text>
      )}
    </>
  );
}
