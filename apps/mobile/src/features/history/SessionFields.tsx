import { TEXT_LIMITS, type Instant } from '@tokkun/rules';
import isEqual from 'lodash/isEqual';
import type { ReactNode } from 'react';

import { findDurationError, findTimingError, type SessionTiming } from '../../actions/workout';
import { Row, Stack, TextField } from '../../ui';
import { DateField } from '../../ui/DateField';
import { TimeField } from '../../ui/TimeField';
import { useAccount } from '../data';

export interface SessionForm {
  name: string;
  note: string;
  timing: SessionTiming;
  /** The duration, as typed. */
  minutes: string;
}

type FormErrors = Record<'name' | 'timing' | 'minutes', string | null>;

/** An unchanged start or duration is accepted, since a stored one can be missing or out of range. */
export function findFormErrors(form: SessionForm, initial: SessionForm, now: Instant): FormErrors {
  return {
    name: form.name.trim() === '' ? 'Enter a name' : null,
    timing: isEqual(form.timing, initial.timing) ? null : findTimingError(form.timing, now),
    minutes: form.minutes === initial.minutes ? null : findDurationError(Number(form.minutes)),
  };
}

interface SessionFieldsProps {
  form: SessionForm;
  errors: FormErrors;
  onChange(form: SessionForm): void;
}

export function SessionFields({ form, errors, onChange }: SessionFieldsProps): ReactNode {
  const { timing } = form;
  return (
    <Stack gap="md">
      <TextField
        label="Name"
        maxLength={TEXT_LIMITS.name}
        value={form.name}
        error={errors.name}
        onChangeText={(name) => onChange({ ...form, name })}
      />
      <DateField
        label="Date"
        value={timing.day}
        maxDate={useAccount().today()}
        onChange={(day) => onChange({ ...form, timing: { ...timing, day } })}
      />
      <Row gap="md" align="flex-start">
        <Stack grow>
          <TimeField
            label="Start time"
            value={timing.time}
            error={errors.timing}
            onChange={(time) => onChange({ ...form, timing: { ...timing, time } })}
          />
        </Stack>
        <Stack grow>
          <TextField
            label="Minutes"
            keyboardType="number-pad"
            selectTextOnFocus
            value={form.minutes}
            error={errors.minutes}
            onChangeText={(minutes) => onChange({ ...form, minutes })}
          />
        </Stack>
      </Row>
    </Stack>
  );
}
