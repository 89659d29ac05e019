import { classifyRoutine, type AgendaDay, type DayStatus, type LocalDate } from '@tokkun/rules';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout, radius, space } from '../../theme/tokens';
import { useTerms } from '../../theme/useTerms';
import type { Tone } from '../../theme/useTone';
import { Icon, Row, Stack, Text, Touchable, useSurface, type IconName } from '../../ui';
import { formatDate } from '../../utils/format';

/** Seven columns have no room for more. */
const MAX_DAY_SCALE = 1.15;
const HALF_GAP = space.xs / 2;

interface WeekStripProps {
  week: AgendaDay[];
  label: string;
  today: LocalDate;
  selected: LocalDate;
  onSelect(date: LocalDate): void;
}

export function WeekStrip({ week, label, today, selected, onSelect }: WeekStripProps): ReactNode {
  return (
    <Row role="tablist" aria-label={label} style={styles.strip}>
      {week.map((day) => (
        <DayTab
          key={day.date}
          day={day}
          isToday={day.date === today}
          selected={day.date === selected}
          onPress={() => onSelect(day.date)}
        />
      ))}
    </Row>
  );
}

interface DayIcon {
  name: IconName;
  tone: Tone;
}

const STATUS_MARKS: Partial<Record<DayStatus, { label: string; icon: DayIcon }>> = {
  done: { label: 'done', icon: { name: 'checkmark-circle', tone: 'done' } },
  'made-up': { label: 'made up', icon: { name: 'checkmark', tone: 'done' } },
  missed: { label: 'missed', icon: { name: 'close', tone: 'danger' } },
  paused: { label: 'paused', icon: { name: 'pause', tone: 'muted' } },
};

function getDayIcon({ routine, status }: AgendaDay): DayIcon {
  const mark = STATUS_MARKS[status];
  if (mark) return mark.icon;
  if (!routine) return { name: 'moon-outline', tone: 'muted' };
  const tone = status === 'due' ? 'accent' : 'muted';
  return { name: classifyRoutine(routine) === 'light' ? 'heart' : 'barbell', tone };
}

interface DayTabProps {
  day: AgendaDay;
  isToday: boolean;
  selected: boolean;
  onPress(): void;
}

function DayTab({ day, isToday, selected, onPress }: DayTabProps): ReactNode {
  const { term } = useTerms();
  const surface = useSurface(selected ? 'accent' : undefined);
  const { date, routine, status } = day;
  const facts = [
    formatDate(date, 'ddd D'),
    routine?.name ?? (status === 'rest' && term('restDay')),
    isToday && 'today',
    STATUS_MARKS[status]?.label,
  ];
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={compact(facts).join(', ')}
      onPress={onPress}
      style={styles.tab}
    >
      <Stack align="center" style={[styles.tile, (selected || routine) && surface, styles.corners]}>
        <Text
          variant="caption"
          tone={isToday ? 'accent' : 'muted'}
          maxFontSizeMultiplier={MAX_DAY_SCALE}
        >
          {formatDate(date, 'ddd')}
        </Text>
        <Text
          variant="figure"
          tone={isToday ? 'accent' : 'text'}
          maxFontSizeMultiplier={MAX_DAY_SCALE}
        >
          {formatDate(date, 'D')}
        </Text>
        <Icon size={16} {...getDayIcon(day)} />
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
