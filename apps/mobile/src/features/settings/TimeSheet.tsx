import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { useState, type ReactNode } from 'react';

import { Button, Section, Segmented, Sheet } from '../../ui';

const twoDigits = (value: number): string => String(value).padStart(2, '0');
const HOUR_ROWS = chunk(
  range(24)
    .map(twoDigits)
    .map((value) => ({ value, label: value })),
  6,
);
const MINUTES = range(0, 60, 15)
  .map(twoDigits)
  .map((value) => ({ value, label: `:${value}` }));

interface TimeSheetProps {
  /** HH:MM */
  time: string;
  onSave(time: string): void;
  /** Adds a button that refuses the reminder. */
  onDecline?(): void;
  onClose(): void;
}

export function TimeSheet({ time, onSave, onDecline, onClose }: TimeSheetProps): ReactNode {
  const [hour, setHour] = useState(time.slice(0, 2));
  const [minute, setMinute] = useState(time.slice(3));
  const chosen = `${hour}:${minute}`;

  return (
    <Sheet
      title="Reminder time"
      onClose={onClose}
      footer={
        <>
          <Button label={`Remind me at ${chosen}`} onPress={() => onSave(chosen)} />
          {onDecline && <Button label="No reminder" variant="secondary" onPress={onDecline} />}
        </>
      }
    >
      <Section title="Hour">
        {HOUR_ROWS.map((hours, row) => (
          <Segmented
            key={row}
            kind="choice"
            label="Hour"
            options={hours}
            value={hour}
            onChange={setHour}
          />
        ))}
      </Section>
      <Section title="Minute">
        <Segmented
          kind="choice"
          label="Minute"
          options={MINUTES}
          value={minute}
          onChange={setMinute}
        />
      </Section>
    </Sheet>
  );
}
