import { EMAIL_CODE_LENGTH } from '@tokkun/contract';
import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { IconButton, TextField, type TextFieldProps } from '../../ui';

const KINDS = {
  email: { label: 'E-mail', inputMode: 'email', autoComplete: 'email' },
  password: { label: 'Password', autoComplete: 'current-password' },
  newPassword: { label: 'Password', autoComplete: 'new-password', hint: '8 characters or more' },
  code: {
    label: 'Code',
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
    hint: `${EMAIL_CODE_LENGTH} digits`,
  },
} satisfies Record<string, TextFieldProps>;

interface AuthFieldProps<Values extends FieldValues> extends Partial<TextFieldProps> {
  control: Control<Values>;
  name: FieldPath<Values>;
  kind: keyof typeof KINDS;
}

export function AuthField<Values extends FieldValues>({
  control,
  name,
  kind,
  ...props
}: AuthFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';

  return (
    <TextField
      {...KINDS[kind]}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={secret && !revealed}
      right={
        secret && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide password' : 'Show password'}
            tone="muted"
            onPress={() => setRevealed(!revealed)}
          />
        )
      }
      {...props}
    />
  );
}
