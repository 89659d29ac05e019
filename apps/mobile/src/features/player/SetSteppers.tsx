import { formatClock, logsTime, matchingSet, setNumbers, shownWeight } from '@tokkun/rules';
import type { StepDirection, SteppedField, Unit } from '@tokkun/rules';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import { stepSetValue } from '../../actions/workout';
import { useUnit } from '../data';
import { useLogger } from '../logger/useLogger';
import { Dial } from './Dial';
import type { Step } from './playerState';
import { SquareButton } from './SquareButton';
import { coversBothSides } from './wording';

const BUTTON_LABELS = {
  weightKg: { decrease: 'Less weight', increase: 'More weight' },
  reps: { decrease: 'Fewer reps', increase: 'More reps' },
  seconds: { decrease: 'Less time', increase: 'More time' },
};

/** A weight is left out where it is optional and unused, as beside a push-up or a band. */
function listFields({ entry, exercise }: Step): SteppedField[] {
  const { logging, sets, previous } = entry;
  const needsWeight =
    ['weight-reps', 'weight-time', 'assisted-reps'].includes(logging) &&
    !exercise.equipment.includes('band');
  const usesWeight =
    sets.some((set) => set.weightKg || set.rejected.weightKg) ||
    previous.some((set) => set.weightKg);
  const amountField = logsTime(logging) ? 'seconds' : 'reps';
  return needsWeight || usesWeight ? ['weightKg', amountField] : [amountField];
}

function formatValue(field: SteppedField, value: number | null, unit: Unit): string {
  if (field === 'weightKg') return String(shownWeight(value ?? 0, unit));
  if (value === null) return '–';
  return field === 'seconds' ? formatClock(value) : String(value);
}

function formatCaption(field: SteppedField, step: Step, unit: Unit): string {
  const { entry, set } = step;
  const units = {
    weightKg: entry.logging === 'assisted-reps' ? `${unit} of help` : unit,
    reps: coversBothSides(step) ? 'reps each side' : 'reps',
    seconds: 'time',
  };
  const setNumber = setNumbers(entry.sets)[entry.sets.indexOf(set)] ?? 1;
  const previousValue = matchingSet(entry.previous, set.warmUp, setNumber)?.[field];
  const previous = previousValue && `last time ${formatValue(field, previousValue, unit)}`;
  return compact([units[field], previous]).join(' · ');
}

interface SetSteppersProps {
  step: Step;
  /** Replaces the caption under the time. */
  timeCaption?: ReactNode;
}

export function SetSteppers({ step, timeCaption }: SetSteppersProps): ReactNode {
  const logger = useLogger();
  const unit = useUnit();
  const { entry, set } = step;
  const fields = listFields(step);

  const renderButton = (field: SteppedField, direction: StepDirection): ReactNode => (
    <SquareButton
      repeats
      icon={direction > 0 ? 'add' : 'remove'}
      label={BUTTON_LABELS[field][direction > 0 ? 'increase' : 'decrease']}
      onPress={() =>
        logger.edit(stepSetValue, { sessionExerciseId: entry.id, setId: set.id }, field, direction)
      }
    />
  );

  return fields.map((field) => (
    <Dial
      key={field}
      value={set.rejected[field] ?? formatValue(field, set[field], unit)}
      caption={(field === 'seconds' && timeCaption) || formatCaption(field, step, unit)}
      isSmall={fields.length > 1}
      left={renderButton(field, -1)}
      right={renderButton(field, 1)}
    />
  ));
}
