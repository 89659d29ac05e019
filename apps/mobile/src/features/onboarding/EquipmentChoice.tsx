import { EQUIPMENT, type Equipment } from '@tokkun/contract';
import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';

import { Checkbox, Row, Section, Stack } from '../../ui';
import { EQUIPMENT_LABELS } from '../../utils/labels';
import type { ChoiceProps } from './ProfileChoices';

/** An empty list is an answer, bodyweight only; undefined is no answer yet. */
export function EquipmentChoice({ value, onChange }: ChoiceProps<Equipment[]>): ReactNode {
  const owned = value ?? [];
  const options = [
    { label: 'Bodyweight only', checked: value?.length === 0, onChange: () => onChange([]) },
    {
      label: 'Full gym',
      checked: owned.length === EQUIPMENT.length,
      onChange: (checked: boolean) => onChange(checked ? [...EQUIPMENT] : []),
    },
    ...EQUIPMENT.map((item) => ({
      label: EQUIPMENT_LABELS[item],
      checked: owned.includes(item),
      onChange: (checked: boolean) =>
        onChange(EQUIPMENT.filter((other) => (other === item ? checked : owned.includes(other)))),
    })),
  ];

  return (
    <Section title="What you can train with">
      {chunk(options, 2).map((pair, row) => (
        <Row key={row} gap="sm" align="stretch">
          {pair.map((option) => (
            <Stack key={option.label} grow>
              <Checkbox {...option} />
            </Stack>
          ))}
        </Row>
      ))}
    </Section>
  );
}
