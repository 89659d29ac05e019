import moment from 'moment';
import { useState, type ReactNode } from 'react';
import { TimePicker } from 'react-native-paper-dates';

import { Button } from './Button';
import { PickerField, type PickerProps } from './PickerField';
import { Sheet } from './Sheet';

const TIME_FORMAT = 'HH:mm';

/** `value` is HH:mm, or empty if there is none. */
export function TimeField({ onChange, ...field }: PickerProps<string>): ReactNode {
  // Null while the sheet is closed.
  const [draft, setDraft] = useState<{ hours: number; minutes: number } | null>(null);
  const [focused, setFocused] = useState<'hours' | 'minutes'>('hours');
  const time = moment.utc(field.value || '12:00', TIME_FORMAT);

  function confirmDraft(): void {
    onChange(moment.utc(draft).format(TIME_FORMAT));
    setDraft(null);
  }

  return (
    <>
      <PickerField
        {...field}
        value={field.value || 'Not set'}
        icon="time-outline"
        onPress={() => setDraft({ hours: time.hours(), minutes: time.minutes() })}
      />
      {draft && (
        <Sheet
          title={field.label}
          onClose={() => setDraft(null)}
          footer={
            <Button
              label="Set time"
              disabled={!moment.utc(draft).isValid()}
              onPress={confirmDraft}
            />
          }
        >
          <TimePicker
            {...draft}
            locale="en"
            inputType="keyboard"
            use24HourClock
            focused={focused}
            onFocusInput={setFocused}
            onChange={({ hours, minutes }) => setDraft({ hours, minutes })}
          />
        </Sheet>
      )}
    </>
  );
}
