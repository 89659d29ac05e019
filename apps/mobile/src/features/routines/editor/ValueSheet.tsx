import { useState, type ReactNode } from 'react';

import { Button, Sheet, TextField } from '../../../ui';
import { useUnit } from '../../data';
import { KEYPADS } from '../../logger/ValueField';
import { parseValue, type ValueField } from './valueFields';

interface ValueSheetProps {
  title: string;
  label: string;
  field: ValueField;
  value: number;
  onChange(value: number): void;
  onClose(): void;
}

/** A valid value is kept however the sheet is closed. An invalid one is pointed out first. */
export function ValueSheet({ title, label, field, value, ...props }: ValueSheetProps): ReactNode {
  const initialText = field.format(value);
  const [text, setText] = useState(initialText);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const typedValue = parseValue(field, text, useUnit());
  const limits = `${field.format(field.min)} to ${field.format(field.max)}${field.suffix}`;

  function submit(): void {
    if (text === initialText) return props.onClose();
    if (typedValue === null) return setIsErrorShown(true);
    props.onChange(typedValue);
    props.onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={isErrorShown ? props.onClose : submit}
      footer={<Button label="Done" onPress={submit} />}
    >
      <TextField
        label={label}
        // Uncontrolled, since a value that travels through the sheet's portal arrives a frame late.
        defaultValue={initialText}
        autoFocus
        selectTextOnFocus
        maxLength={8}
        keyboardType={KEYPADS[field.syntax]}
        autoCorrect={false}
        hint={field.syntax === 'seconds' ? 'In seconds, as 90, or as 1:30' : limits}
        error={isErrorShown ? `Enter ${limits}` : null}
        onChangeText={(typed) => {
          setText(typed);
          setIsErrorShown(false);
        }}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
