import type { Unit } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { changeSettings } from '../../actions/changeSettings';
import { Section, Segmented } from '../../ui';
import { useAction, useUnit } from '../data';

const OPTIONS: { value: Unit; label: string }[] = [
  { value: 'kg', label: 'Kilograms (kg)' },
  { value: 'lb', label: 'Pounds (lb)' },
];

export function UnitChoice(): ReactNode {
  const change = useAction(changeSettings);
  return (
    <Section title="Weight unit">
      <Segmented
        kind="choice"
        label="Weight unit"
        options={OPTIONS}
        value={useUnit()}
        onChange={(unit) => change.run({ unit })}
      />
    </Section>
  );
}
