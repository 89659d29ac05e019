import { TEXT_LIMITS } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { Button, Sheet, TextField } from '../../ui';

interface TextSheetProps {
  title: string;
  kind: keyof typeof TEXT_LIMITS;
  initial: string;
  hint?: string;
  /** Called at each keystroke, so closing loses nothing. Invalid text saves the original again. */
  onSave(text: string): void;
  onClose(): void;
}

export function TextSheet({
  title,
  kind,
  initial,
  hint,
  onSave,
  onClose,
}: TextSheetProps): ReactNode {
  // `initial` follows each save, so the first value is kept here.
  const [originalText] = useState(initial);
  const [text, setText] = useState(initial);
  const errorOf = (typed: string): string | null =>
    kind === 'name' && typed.trim() === '' ? 'Enter a name' : null;
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <TextField
        label={kind === 'name' ? 'Name' : 'Note'}
        // Uncontrolled, since a value that travels through the sheet's portal arrives a frame late.
        defaultValue={originalText}
        autoFocus
        multiline={kind === 'note'}
        maxLength={TEXT_LIMITS[kind]}
        hint={hint}
        error={errorOf(text)}
        onChangeText={(typed) => {
          setText(typed);
          onSave(errorOf(typed) ? originalText : typed.trim());
        }}
      />
    </Sheet>
  );
}
