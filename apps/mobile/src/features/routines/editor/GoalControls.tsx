import type { Exercise } from '@tokkun/contract';
import { EMPTY_GOAL, changeReps, toMeters, type PlanItem, type Unit } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { Segmented } from '../../../ui';
import { useUnit } from '../../data';
import { ChoiceGrid } from '../../logger/ChoiceGrid';
import { Stepper } from './Stepper';
import { REPS_FIELD, TIME_FIELD, createDistanceField } from './valueFields';

interface GoalControlsProps {
  item: PlanItem;
  exercise: Exercise;
  onChange(item: PlanItem): void;
}

type RepRange = Pick<PlanItem, 'targetReps' | 'maxReps'>;

const COMMON_RANGES: RepRange[] = [
  { targetReps: 5, maxReps: 5 },
  { targetReps: 6, maxReps: 8 },
  { targetReps: 8, maxReps: 12 },
  { targetReps: 12, maxReps: 15 },
];
const GOAL_OPTIONS = [
  { value: 'time', label: 'By time' },
  { value: 'distance', label: 'By distance' },
] as const;
const DEFAULT_DISTANCE: Record<Unit, number> = { kg: 5, lb: 3 };
const DEFAULT_SECONDS = 20 * 60;

const formatRange = ({ targetReps, maxReps }: RepRange): string =>
  targetReps === maxReps ? `${targetReps}` : `${targetReps}–${maxReps}`;

export function GoalControls(props: GoalControlsProps): ReactNode {
  return props.item.targetReps === null ? <TimedControls {...props} /> : <RepControls {...props} />;
}

function RepControls({ item, exercise, onChange }: GoalControlsProps): ReactNode {
  const stepperProps = { exerciseName: exercise.name, field: REPS_FIELD };
  return (
    <>
      <Stepper
        {...stepperProps}
        label="Reps from"
        value={item.targetReps ?? 1}
        onChange={(reps) => onChange(changeReps(item, 'min', reps))}
      />
      <Stepper
        {...stepperProps}
        label="Reps up to"
        value={item.maxReps ?? 1}
        onChange={(reps) => onChange(changeReps(item, 'max', reps))}
      />
      <ChoiceGrid
        label="Common rep ranges"
        values={COMMON_RANGES}
        labelOf={formatRange}
        chosen={COMMON_RANGES.find((range) => formatRange(range) === formatRange(item)) ?? item}
        onChoose={(range) => onChange({ ...item, ...range })}
      />
    </>
  );
}

function TimedControls({ item, exercise, onChange }: GoalControlsProps): ReactNode {
  const unit = useUnit();
  // Switching to the other goal and back restores its value.
  const [savedGoal, setSavedGoal] = useState({
    seconds: DEFAULT_SECONDS,
    meters: toMeters(DEFAULT_DISTANCE[unit], unit),
  });
  const seconds = item.targetSeconds ?? savedGoal.seconds;
  const meters = item.targetMeters ?? savedGoal.meters;
  const isByTime = item.targetMeters === null;
  const setSeconds = (targetSeconds: number): void =>
    onChange({ ...item, ...EMPTY_GOAL, targetSeconds });
  const setMeters = (targetMeters: number): void =>
    onChange({ ...item, ...EMPTY_GOAL, targetMeters });

  function switchGoal(goal: 'time' | 'distance'): void {
    setSavedGoal({ seconds, meters });
    if (goal === 'time') setSeconds(seconds);
    else setMeters(meters);
  }

  const stepperProps = isByTime
    ? { label: 'Time', field: TIME_FIELD, value: seconds, onChange: setSeconds }
    : { label: 'Distance', field: createDistanceField(unit), value: meters, onChange: setMeters };
  return (
    <>
      {exercise.logging === 'time-distance' && (
        <Segmented
          kind="choice"
          label="Target"
          options={GOAL_OPTIONS}
          value={isByTime ? 'time' : 'distance'}
          onChange={switchGoal}
        />
      )}
      <Stepper exerciseName={exercise.name} {...stepperProps} />
    </>
  );
}
