import { dayKindOf, type Weekday } from '@tokkun/rules';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { WeekDayView } from '../../queries/plan/readPlan';
import { layout, radius, space } from '../../theme/tokens';
import { useTerms } from '../../theme/useTerms';
import type { Tone } from '../../theme/useTone';
import { Icon, Row, Stack, Text, Touchable, useSurface, type IconName } from '../../ui';
import { formatDate, shortWeekdayName } from '../../utils/format';

/** Seven columns have no room for more. */
const MAX_DAY_SCALE = 1.15;
const HALF_GAP = space.xs / 2;

interface WeekStripProps {
  week: WeekDayView[];
  selected: Weekday;
  onSelect(weekday: Weekday): void;
}

export function WeekStrip({ week, selected, onSelect }: WeekStripProps): ReactNode {
  return (
    <Row role="tablist" aria-label="This week" style={styles.strip}>
      {week.map((day) => (
        <DayTab
          key={day.weekday}
          day={day}
          selected={day.weekday === selected}
          onPress={() => onSelect(day.weekday)}
        />
      ))}
    </Row>
  );
}

function markOf({ workout, done }: WeekDayView): { name: IconName; tone: Tone } {
  if (done) return { name: 'checkmark-circle', tone: 'done' };
  if (!workout) return { name: 'moon-outline', tone: 'muted' };
  return { name: dayKindOf(workout) === 'light' ? 'heart' : 'barbell', tone: 'accent' };
}

interface DayTabProps {
  day: WeekDayView;
  selected: boolean;
  onPress(): void;
}

function DayTab({ day, selected, onPress }: DayTabProps): ReactNode {
  const { term } = useTerms();
  const surface = useSurface(selected ? 'accent' : undefined);
  const { weekday, date, workout, isToday, done } = day;
  const facts = [
    formatDate(date, 'ddd D'),
    workout?.name ?? term('restDay'),
    isToday && 'today',
    done && 'done',
  ];
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={compact(facts).join(', ')}
      onPress={onPress}
      style={styles.tab}
    >
      <Stack align="center" style={[styles.tile, (selected || workout) && surface, styles.corners]}>
        <Text
          variant="caption"
          tone={isToday ? 'accent' : 'muted'}
          maxFontSizeMultiplier={MAX_DAY_SCALE}
        >
          {shortWeekdayName(weekday)}
        </Text>
        <Text
          variant="figure"
          tone={isToday ? 'accent' : 'text'}
          maxFontSizeMultiplier={MAX_DAY_SCALE}
        >
          {formatDate(date, 'D')}
        </Text>
        <Icon size={16} {...markOf(day)} />
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -HALF_GAP, justifyContent: 'center' },
  // On the smallest phone the days reach into the page's margin, to stay a thumb wide.
  tab: { flex: 1, minWidth: layout.touch, paddingHorizontal: HALF_GAP },
  tile: { paddingVertical: space.sm, borderWidth: 1, borderColor: 'transparent' },
  corners: { borderRadius: radius.md },
});
