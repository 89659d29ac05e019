import { localDateOf, startOfDay, type LocalDate } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaperProvider, useTheme } from 'react-native-paper';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';

import { space } from '../theme/tokens';
import { formatDate } from '../utils/format';
import { Icon, type IconName } from './Icon';
import { PickerField, type PickerProps } from './PickerField';
import { Sheet } from './Sheet';

registerTranslation('en', en);

/** The library's header and six weeks. */
const CALENDAR_HEIGHT = 424;

const ICONS: Record<string, IconName> = {
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'menu-up': 'chevron-up',
};
/** Draws Paper's icons with Ionicons, so that no second icon font is loaded. */
const PAPER_SETTINGS = {
  icon: ({ name }: { name: string }): ReactNode => <Icon name={ICONS[name] ?? 'chevron-down'} />,
};

interface DateFieldProps extends PickerProps<LocalDate> {
  minDate?: LocalDate;
  maxDate?: LocalDate;
}

const toDate = (date?: LocalDate): Date | undefined =>
  date === undefined ? undefined : new Date(startOfDay(date));

export function DateField({
  value,
  minDate,
  maxDate,
  onChange,
  ...field
}: DateFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const theme = useTheme();

  function selectDate({ date }: { date?: Date }): void {
    setIsOpen(false);
    if (date) onChange(localDateOf(date.getTime()));
  }

  return (
    <>
      <PickerField
        {...field}
        value={formatDate(value)}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={field.label} onClose={() => setIsOpen(false)}>
          <View style={styles.calendar}>
            <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
              <Calendar
                locale="en"
                mode="single"
                startWeekOnMonday
                date={toDate(value)}
                validRange={{ startDate: toDate(minDate), endDate: toDate(maxDate) }}
                onChange={selectDate}
              />
            </PaperProvider>
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { height: CALENDAR_HEIGHT, marginHorizontal: -space.lg },
});
