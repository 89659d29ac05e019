import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { heroIdentitySchema } from '../../actions/game/changeHero';
import { Button, Sheet, TextField } from '../../ui';

const resolver = zodResolver(heroIdentitySchema.pick({ name: true }));

interface NameSheetProps {
  name: string;
  onChange(name: string): void;
  onClose(): void;
}

export function NameSheet({ name, onChange, onClose }: NameSheetProps): ReactNode {
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { name } });

  function applyName(values: { name: string }): void {
    onChange(values.name);
    onClose();
  }
  const submit = handleSubmit(applyName);

  return (
    <Sheet
      title="Name your hero"
      // Closing keeps a valid name too, so that typed text is not lost.
      onClose={handleSubmit(applyName, onClose)}
      footer={<Button label="Use this name" onPress={submit} />}
    >
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            label="Name"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => submit()}
            error={fieldState.error?.message}
            autoFocus
            selectTextOnFocus
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
          />
        )}
      />
    </Sheet>
  );
}
