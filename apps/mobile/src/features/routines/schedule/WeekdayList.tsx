import { WEEKDAYS, findRoutine } from '@tokkun/rules';
import type { Routine, TrainingDay, Weekday } from '@tokkun/rules';
import sortBy from 'lodash/sortBy';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTerms } from '../../../theme/useTerms';
import { ListGroup, ListRow, MenuSheet, Text } from '../../../ui';
import { shortWeekdayName, weekdayName } from '../../../utils/format';
import { useCatalog } from '../../data';
import { listRoutineOptions } from './routineOptions';

const ROTATION_LABEL = 'Next in rotation';

interface WeekdayListProps {
  routines: Routine[];
  days: TrainingDay[];
  hasRotation: boolean;
  onChange(days: TrainingDay[]): void;
}

export function WeekdayList({
  routines,
  days,
  hasRotation,
  onChange,
}: WeekdayListProps): ReactNode {
  const { exercise } = useCatalog();
  const restLabel = useTerms().capitalTerm('restDay');
  const [editedWeekday, setEditedWeekday] = useState<Weekday | null>(null);
  const otherDays = days.filter(({ weekday }) => weekday !== editedWeekday);
  const assignDay = (day: TrainingDay): void => onChange(sortBy([...otherDays, day], 'weekday'));

  function renderRow(weekday: Weekday): ReactNode {
    const day = days.find((other) => other.weekday === weekday);
    const title = day
      ? (findRoutine({ routines }, day.routineId)?.name ?? ROTATION_LABEL)
      : restLabel;
    return (
      <ListRow
        key={weekday}
        title={title}
        tone={day ? 'text' : 'muted'}
        left={
          <Text variant="figure" tone={day ? 'accent' : 'muted'} style={styles.weekday}>
            {shortWeekdayName(weekday)}
          </Text>
        }
        onPress={() => setEditedWeekday(weekday)}
      />
    );
  }

  return (
    <>
      <ListGroup>{WEEKDAYS.map(renderRow)}</ListGroup>
      {editedWeekday !== null && (
        <MenuSheet
          title={weekdayName(editedWeekday)}
          onClose={() => setEditedWeekday(null)}
          items={[
            { label: restLabel, icon: 'moon-outline', onPress: () => onChange(otherDays) },
            hasRotation && {
              label: ROTATION_LABEL,
              icon: 'repeat',
              onPress: () => assignDay({ weekday: editedWeekday, routineId: null }),
            },
            ...listRoutineOptions(routines, exercise, (routineId) =>
              assignDay({ weekday: editedWeekday, routineId }),
            ),
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ weekday: { minWidth: 44 } });
