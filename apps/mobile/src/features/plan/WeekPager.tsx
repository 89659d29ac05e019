import { WEEKDAYS, addDays, listDueWorkouts, sundayOf, type LocalDate } from '@tokkun/rules';
import type { ReactNode } from 'react';

import type { PlanView } from '../../queries/plan/readPlan';
import { IconButton, Row, Stack, Text } from '../../ui';
import { WeekStrip } from './WeekStrip';

interface WeekPagerProps {
  view: PlanView;
  selected: LocalDate;
  onSelect(date: LocalDate): void;
}

/** Shows this week or the next, whichever holds `selected`. */
export function WeekPager({ view, selected, onSelect }: WeekPagerProps): ReactNode {
  const { today, week, nextWeek } = view;
  const isNextWeek = selected > sundayOf(today);
  const label = isNextWeek ? 'Next week' : 'This week';
  const nextWeekDate = listDueWorkouts(nextWeek)[0]?.date ?? addDays(today, WEEKDAYS.length);
  return (
    <Stack>
      <Row>
        <Text variant="label" role="heading" aria-live="polite" grow>
          {label}
        </Text>
        <IconButton
          icon="chevron-back"
          label="Show this week"
          disabled={!isNextWeek}
          onPress={() => onSelect(today)}
        />
        <IconButton
          icon="chevron-forward"
          label="Show next week"
          disabled={isNextWeek}
          onPress={() => onSelect(nextWeekDate)}
        />
      </Row>
      <WeekStrip
        week={isNextWeek ? nextWeek : week}
        label={label}
        today={today}
        selected={selected}
        onSelect={onSelect}
      />
    </Stack>
  );
}
