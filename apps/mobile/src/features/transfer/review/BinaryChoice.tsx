import type { ReactNode } from 'react';

import { Segmented } from '../../../ui';

interface BinaryChoiceProps {
  /** Names the group for screen readers. */
  label: string;
  noLabel: string;
  yesLabel: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function BinaryChoice({
  label,
  noLabel,
  yesLabel,
  value,
  onChange,
}: BinaryChoiceProps): ReactNode {
  return (
    <Segmented
      kind="choice"
      label={label}
      options={[
        { value: 0, label: noLabel },
        { value: 1, label: yesLabel },
      ]}
      value={Number(value)}
      onChange={(option) => onChange(option === 1)}
    />
  );
}
