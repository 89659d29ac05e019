import clamp from 'lodash/clamp';
import round from 'lodash/round';

import type { Unit } from '../workout/model';
import { getMeasurementScale, type MeasurementGoal } from './measurements';

/** By unit symbol. Any other unit has a step of 1. */
const MILESTONE_STEPS: Record<string, number> = { lb: 2, in: 0.5 };

export interface GoalProgress {
  /** From 0 to 1. */
  fraction: number;
  /** The target is the last one. */
  milestoneCount: number;
  passedCount: number;
  /** A stored value. Null once the target is reached. */
  nextMilestone: number | null;
}

/** Milestones are round numbers in `unit`, and values are compared as they are displayed. */
export function calculateGoalProgress(
  goal: MeasurementGoal,
  trend: number,
  unit: Unit,
): GoalProgress {
  const scale = getMeasurementScale(goal.kind, unit);
  const step = MILESTONE_STEPS[scale.symbol] ?? 1;
  const direction = goal.targetValue < goal.startValue ? -1 : 1;
  // Positions increase towards the target.
  const getPosition = (value: number): number => direction * round(scale.toDisplayed(value), 1);
  const current = getPosition(trend);
  const target = getPosition(goal.targetValue);
  const start = Math.min(getPosition(goal.startValue), current);
  const countMilestonesAfter = (position: number): number =>
    position >= target ? 0 : Math.ceil(target / step) - Math.floor(position / step);

  const isReached = current >= target;
  const next = Math.min((Math.floor(current / step) + 1) * step, target);
  return {
    fraction: isReached ? 1 : clamp((current - start) / (target - start), 0, 1),
    milestoneCount: countMilestonesAfter(start),
    passedCount: countMilestonesAfter(start) - countMilestonesAfter(current),
    nextMilestone: isReached ? null : scale.toStored(direction * next),
  };
}
