import { TEXT_LIMITS } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { TextField } from '../../ui';

interface NoteFieldProps {
  label: string;
  note: string;
  onChange(note: string): void;
}

export function NoteField({ label, note, onChange }: NoteFieldProps): ReactNode {
  return (
    <TextField
      label={label}
      multiline
      maxLength={TEXT_LIMITS.note}
      value={note}
      onChangeText={onChange}
    />
  );
}
