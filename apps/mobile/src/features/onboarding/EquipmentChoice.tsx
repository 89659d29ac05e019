import { EQUIPMENT, type Equipment } from '@tokkun/contract';
import type { ReactNode } from 'react';

import { CheckboxGrid, Section } from '../../ui';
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
      <CheckboxGrid options={options} />
    </Section>
  );
}
