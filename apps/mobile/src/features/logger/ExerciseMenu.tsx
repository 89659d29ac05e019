import type { Exercise } from '@tokkun/contract';
import { formatClock, supersetLetters } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { addWarmUps, leaveSuperset, moveExercise } from '../../actions/workout';
import type { LoggerExercise } from '../../queries/workout/readLogger';
import { MenuSheet } from '../../ui';
import { useCatalog } from '../data';
import { possiblePartners, type ExerciseSheetName } from './loggerState';
import { useLogger, useLoggerState } from './useLogger';

export const restLabel = (seconds: number): string => (seconds ? formatClock(seconds) : 'Off');

export const takesPlates = ({ equipment, logging }: Exercise): boolean =>
  logging === 'weight-reps' &&
  equipment.some((item) => ['barbell', 'ez-bar', 'machine'].includes(item));

export function ExerciseMenu({ entry }: { entry: LoggerExercise }): ReactNode {
  const { edit, remove, show, closeSheet, stopCountdown } = useLogger();
  const exercises = useLoggerState(({ session }) => session.exercises);
  const timedSetId = useLoggerState(({ session }) => session.rest?.timedSetId);
  const exercise = useCatalog().exercise(entry.exerciseId);
  const { id } = entry;
  const index = exercises.findIndex((other) => other.id === id);
  const open = (name: ExerciseSheetName) => () => show({ of: 'exercise', name, id });
  const moveTo = (toIndex: number) => () => edit(moveExercise, { sessionExerciseId: id, toIndex });

  async function openSwap(): Promise<void> {
    const isCountingDown = entry.sets.some((set) => set.id === timedSetId);
    if (!isCountingDown || (await stopCountdown())) show({ of: 'exercise', name: 'swap', id });
  }

  return (
    <MenuSheet
      title={exercise.name}
      onClose={closeSheet}
      items={[
        { label: 'Swap exercise', icon: 'swap-horizontal', onPress: openSwap },
        { label: 'Your history', icon: 'trending-up', onPress: open('history') },
        {
          label: entry.note ? 'Edit note' : 'Add note',
          icon: 'create-outline',
          onPress: open('note'),
        },
        {
          label: 'Rest time',
          detail: restLabel(entry.restSeconds),
          icon: 'timer-outline',
          onPress: open('rest'),
        },
        entry.logging === 'weight-reps' && {
          label: 'Add warm-up sets',
          icon: 'flame-outline',
          onPress: () => edit(addWarmUps, id),
        },
        takesPlates(exercise) && {
          label: 'Plate calculator',
          icon: 'barbell-outline',
          onPress: open('plates'),
        },
        possiblePartners(exercises, entry).length > 0 && {
          label: 'Superset with…',
          icon: 'link',
          onPress: open('superset'),
        },
        !!supersetLetters(exercises)[index] && {
          label: 'Leave superset',
          icon: 'unlink',
          onPress: () => edit(leaveSuperset, id),
        },
        index > 0 && { label: 'Move up', icon: 'arrow-up', onPress: moveTo(index - 1) },
        index < exercises.length - 1 && {
          label: 'Move down',
          icon: 'arrow-down',
          onPress: moveTo(index + 1),
        },
        {
          label: 'Remove exercise',
          icon: 'trash-outline',
          danger: true,
          onPress: () => remove({ kind: 'exercise', id }),
        },
      ]}
    />
  );
}
