import { useNavigation } from '@react-navigation/native';
import { findScheduleFault, getWeekdays, unscheduleRoutine } from '@tokkun/rules';
import type { Plan, Routine } from '@tokkun/rules';
import difference from 'lodash/difference';
import type { ReactNode } from 'react';

import { SCHEDULE_ERRORS, deleteRoutine } from '../../actions/routines';
import { ConfirmSheet } from '../../ui';
import { useAction } from '../data';
import { formatWeekdays } from './wording';

interface DeleteRoutineSheetProps {
  plan: Plan;
  routine: Routine;
  onClose(): void;
}

export function DeleteRoutineSheet({ plan, routine, onClose }: DeleteRoutineSheetProps): ReactNode {
  const navigation = useNavigation();
  const remove = useAction(deleteRoutine, onClose);
  const schedule = unscheduleRoutine(plan.schedule, routine.id);
  const fault = findScheduleFault(plan, schedule);
  if (fault) {
    return (
      <ConfirmSheet
        title={`Your week needs ${routine.name}`}
        message={`${SCHEDULE_ERRORS[fault]} Give its days to another routine, then delete it.`}
        confirmLabel="Change schedule"
        onConfirm={() => {
          onClose();
          navigation.navigate('Schedule');
        }}
        onClose={onClose}
      />
    );
  }

  const freedWeekdays = difference(getWeekdays(plan.schedule), getWeekdays(schedule));
  const effect =
    freedWeekdays.length > 0 ? `You will rest on ${formatWeekdays(freedWeekdays)}. ` : '';
  return (
    <ConfirmSheet
      title={`Delete ${routine.name}?`}
      message={`${effect}Your history and records stay.`}
      confirmLabel="Delete"
      danger
      busy={remove.busy}
      onConfirm={() => remove.run(routine.id)}
      onClose={onClose}
    />
  );
}
