import type { Experience } from '@tokkun/contract';
import { DAYS_PER_WEEK, WEEKDAYS, suggestWeekdays, type Weekday } from '@tokkun/rules';
import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout, radius, space } from '../../theme/tokens';
import {
  FieldError,
  Icon,
  Row,
  Section,
  Segmented,
  Stack,
  Text,
  Touchable,
  useSurface,
} from '../../ui';
import { shortWeekdayName, weekdayName } from '../../utils/format';

/** Seven columns have no room for more. */
const MAX_FONT_SCALE = 1.15;
const HALF_GAP = space.xs / 2;
const COUNT_OPTIONS = DAYS_PER_WEEK.map((days) => ({
  value: days,
  label: `${days}`,
  spokenLabel: `${days} days`,
}));

export const isValidWeek = (weekdays: readonly Weekday[]): boolean =>
  DAYS_PER_WEEK.some((count) => count === weekdays.length);

interface WeekChoiceProps {
  weekdays: Weekday[];
  experience: Experience;
  onChange(weekdays: Weekday[]): void;
}

/** Choosing a number suggests weekdays, and keeps as many as it can of those that the user picked. */
export function WeekChoice({ weekdays, experience, onChange }: WeekChoiceProps): ReactNode {
  const [pickedWeekdays, setPickedWeekdays] = useState(weekdays);

  function toggleWeekday(weekday: Weekday): void {
    const toggled = sortBy(xor(weekdays, [weekday]));
    setPickedWeekdays(toggled);
    onChange(toggled);
  }

  return (
    <Section title="Training days a week">
      <Segmented<number>
        kind="choice"
        label="Training days a week"
        options={COUNT_OPTIONS}
        value={weekdays.length}
        onChange={(daysPerWeek) =>
          onChange(suggestWeekdays(pickedWeekdays, { experience, daysPerWeek }))
        }
      />
      <Row role="group" aria-label="Weekdays" style={styles.row}>
        {WEEKDAYS.map((weekday) => (
          <WeekdayToggle
            key={weekday}
            weekday={weekday}
            isChecked={weekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
      {weekdays.length === 0 || isValidWeek(weekdays) ? (
        <Text variant="caption">
          Tap the days that suit you. Three is plenty to start with: you grow on the days between.
        </Text>
      ) : (
        <FieldError>Pick 2 to 6 days.</FieldError>
      )}
    </Section>
  );
}

interface WeekdayToggleProps {
  weekday: Weekday;
  isChecked: boolean;
  onPress(): void;
}

function WeekdayToggle({ weekday, isChecked, onPress }: WeekdayToggleProps): ReactNode {
  const surface = useSurface(isChecked ? 'accent' : undefined);
  const tone = isChecked ? 'accent' : 'muted';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={weekdayName(weekday)}
      onPress={onPress}
      style={styles.toggle}
    >
      <Stack align="center" gap="xs" style={[surface, styles.tile]}>
        <Text variant="caption" tone={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {shortWeekdayName(weekday)}
        </Text>
        <Icon name={isChecked ? 'barbell' : 'moon-outline'} size={16} tone={tone} />
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -HALF_GAP, justifyContent: 'center' },
  toggle: { flex: 1, minWidth: layout.touch, paddingHorizontal: HALF_GAP },
  tile: { paddingVertical: space.sm, borderRadius: radius.md },
});
