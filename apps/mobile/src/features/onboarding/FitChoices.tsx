import { LIMITS, MAX_MINUTES_OPTIONS, usesCircuits, type Limit } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import {
  Button,
  CheckboxGrid,
  Icon,
  ListGroup,
  ListRow,
  Row,
  Section,
  Segmented,
  Sheet,
  Stack,
  Text,
} from '../../ui';
import { LIMIT_LABELS, SAFETY_ADVICE } from '../plan/fitWording';
import type { ChoiceProps } from './ProfileChoices';

const NO_LIMIT = 0;
const MINUTES_OPTIONS = [
  ...MAX_MINUTES_OPTIONS.map((value) => ({
    value,
    label: `${value}`,
    spokenLabel: `${value} minutes`,
  })),
  { value: NO_LIMIT, label: 'No limit' },
];

function describeMinutes(maxMinutes: number | null): string {
  if (maxMinutes === null) return 'Most workouts start near 40 minutes, and grow to about an hour.';
  return usesCircuits(maxMinutes)
    ? 'A quick circuit: one set of each exercise, a short rest, and round again.'
    : `Workouts stay within ${maxMinutes} minutes, even as you add sets.`;
}

export function MinutesChoice({ value = null, onChange }: ChoiceProps<number | null>): ReactNode {
  return (
    <Section title="Minutes a workout">
      <Segmented
        kind="choice"
        label="Minutes a workout"
        options={MINUTES_OPTIONS}
        value={value ?? NO_LIMIT}
        onChange={(minutes) => onChange(minutes === NO_LIMIT ? null : minutes)}
      />
      <Text variant="caption">{describeMinutes(value)}</Text>
    </Section>
  );
}

export function LimitsChoice({ value = [], onChange }: ChoiceProps<Limit[]>): ReactNode {
  const options = LIMITS.map((limit) => ({
    label: LIMIT_LABELS[limit],
    checked: value.includes(limit),
    onChange: (checked: boolean) =>
      onChange(LIMITS.filter((other) => (other === limit ? checked : value.includes(other)))),
  }));
  return (
    <Stack gap="sm">
      <CheckboxGrid options={options} />
      <Row gap="sm" align="flex-start">
        <Icon name="medkit-outline" size={16} tone="gold" />
        <Text variant="caption" grow>
          {SAFETY_ADVICE}
        </Text>
      </Row>
    </Stack>
  );
}

/** `LimitsChoice` behind one row, so that onboarding stays short for those who need none. */
export function LimitsRow({ value = [], onChange }: ChoiceProps<Limit[]>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="bandage-outline"
          title="Go easy on"
          subtitle={
            value.map((limit) => LIMIT_LABELS[limit]).join(', ') ||
            'Optional: sore joints, floor work, jumping'
          }
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && (
        <Sheet title="Go easy on" onClose={close} footer={<Button label="Done" onPress={close} />}>
          <Text tone="muted">Your plan works around what you tick. You can change it later.</Text>
          <LimitsChoice value={value} onChange={onChange} />
        </Sheet>
      )}
    </>
  );
}
