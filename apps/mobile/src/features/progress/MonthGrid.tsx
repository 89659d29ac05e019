import { WEEKDAYS, weekdayOf, type LocalDate, type MarkedDay } from '@tokkun/rules';
import compact from 'lodash/compact';
import lowerCase from 'lodash/lowerCase';
import times from 'lodash/times';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layout, radius, withAlpha } from '../../theme/tokens';
import { Row, Text, Touchable } from '../../ui';
import { formatDate, shortWeekdayName } from '../../utils/format';
import { DayMarker } from './DayMarker';

interface MonthGridProps {
  days: MarkedDay[];
  importedDays: LocalDate[];
  today: LocalDate;
  /** Called for any day that has a workout or has begun. */
  onOpen(day: LocalDate): void;
}

export function MonthGrid({ days, importedDays, today, onOpen }: MonthGridProps): ReactNode {
  return (
    <Row wrap align="stretch">
      {WEEKDAYS.map((weekday) => (
        <Text key={weekday} variant="label" aria-hidden center style={styles.column}>
          {shortWeekdayName(weekday).charAt(0)}
        </Text>
      ))}
      {times(days[0] ? weekdayOf(days[0].day) : 0, (gap) => (
        <View key={gap} style={styles.column} />
      ))}
      {days.map(({ day, mark: gameMark }) => {
        const mark = gameMark !== 'trained' && importedDays.includes(day) ? 'imported' : gameMark;
        const hasWorkout = mark === 'trained' || mark === 'imported';
        const isToday = day === today;
        const cell = {
          'aria-label': compact([
            formatDate(day, 'dddd D MMMM'),
            isToday && 'today',
            mark !== 'blank' && lowerCase(mark),
          ]).join(', '),
          style: [styles.column, styles.day],
          children: (
            <View
              style={[styles.tile, mark === 'trained' && styles.trained, isToday && styles.today]}
            >
              <Text variant="caption" tone={isToday || hasWorkout ? 'text' : 'muted'}>
                {formatDate(day, 'D')}
              </Text>
              <DayMarker mark={mark} />
            </View>
          ),
        };
        return hasWorkout || day <= today ? (
          <Touchable key={day} {...cell} onPress={() => onOpen(day)} />
        ) : (
          <View key={day} {...cell} accessible role="img" />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  // A hair under a seventh, so that rounding never wraps Sunday.
  column: { width: '14.28%' },
  day: { minHeight: layout.touch, padding: 2 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.raised,
  },
  trained: { backgroundColor: withAlpha(colors.flame, 0.14) },
  today: { borderColor: colors.text },
});
