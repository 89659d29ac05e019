import { TEXT_LIMITS } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { Button, Sheet, TextField } from '../../ui';

interface TextSheetProps {
  title: string;
  kind: keyof typeof TEXT_LIMITS;
  initial: string;
  hint?: string;
  /** Called at each keystroke, so closing the sheet in any way loses nothing. */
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
  const [text, setText] = useState(initial);
  const errorOf = (typed: string): string | null =>
    kind === 'name' && typed.trim() === '' ? 'Enter a name' : null;
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <TextField
        label={kind === 'name' ? 'Name' : 'Note'}
        // Uncontrolled, since a value that travels through the sheet's portal arrives a frame late.
        defaultValue={initial}
        autoFocus
        multiline={kind === 'note'}
        maxLength={TEXT_LIMITS[kind]}
        hint={hint}
        error={errorOf(text)}
        onChangeText={(typed) => {
          setText(typed);
          if (!errorOf(typed)) onSave(typed.trim());
        }}
      />
    </Sheet>
  );
}
