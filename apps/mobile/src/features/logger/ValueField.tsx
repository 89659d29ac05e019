import type { SetField } from '@tokkun/rules';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, TextInput, type KeyboardTypeOptions } from 'react-native';

import { colors, fonts, layout, radius } from '../../theme/tokens';
import { usePalette } from '../../theme/WorldProvider';
import { columns } from './setLayout';

export const KEYPADS: Record<SetField, KeyboardTypeOptions> = {
  weightKg: 'decimal-pad',
  distanceMeters: 'decimal-pad',
  reps: 'number-pad',
  // The number pads have no colon.
  seconds: Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation',
};

interface ValueFieldProps {
  field: SetField;
  label: string;
  text: string;
  invalid: boolean;
  /** Drops the box, as in a ticked row. */
  quiet: boolean;
  /** Text for which this is true is passed to `onType` only on blur. */
  isPartial(text: string): boolean;
  /** May give a promise that settles once `text` has caught up. */
  onType(text: string): unknown;
  onFocus(): void;
}

export function ValueField({
  field,
  label,
  text,
  invalid,
  quiet,
  isPartial,
  onType,
  onFocus,
}: ValueFieldProps): ReactNode {
  const { accent } = usePalette();
  const input = useRef<TextInput>(null);
  const saving = useRef<unknown>(null);
  const partialText = useRef<string | null>(null);
  const [focused, setFocused] = useState(false);
  // "62," must stay as typed until the user leaves the field, though it is stored as 62.
  const [typed, setTyped] = useState<string | null>(null);
  const shown = typed ?? text;

  function handleChange(nextText: string): void {
    setTyped(nextText);
    partialText.current = isPartial(nextText) ? nextText : null;
    if (partialText.current === null) saving.current = onType(nextText);
  }

  async function handleBlur(): Promise<void> {
    setFocused(false);
    if (partialText.current !== null) saving.current = onType(partialText.current);
    partialText.current = null;
    await saving.current;
    if (!input.current?.isFocused()) setTyped(null);
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => input.current?.focus()}
      style={[columns.value, Platform.OS === 'android' && !focused && styles.shield]}
    >
      <TextInput
        ref={input}
        aria-label={label}
        value={shown}
        placeholder={field === 'seconds' ? 'm:ss' : '–'}
        placeholderTextColor={colors.muted}
        keyboardType={KEYPADS[field]}
        keyboardAppearance="dark"
        returnKeyType="done"
        autoCorrect={false}
        selectTextOnFocus
        maxLength={12}
        maxFontSizeMultiplier={1.2}
        onChangeText={handleChange}
        onFocus={() => {
          setFocused(true);
          onFocus();
        }}
        onBlur={handleBlur}
        style={[
          styles.input,
          shown.length > 5 && styles.long,
          quiet && !focused && styles.quiet,
          focused && { borderColor: accent },
          invalid && styles.invalid,
        ]}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // On Android a centred input swallows a scroll that starts on it, so taps go to its wrapper.
  shield: { pointerEvents: 'box-only' },
  input: {
    height: layout.touch,
    padding: 0,
    borderWidth: 1,
    borderRadius: radius.sm,
    borderColor: colors.control,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.strong,
    fontSize: 16,
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  long: { fontSize: 14 },
  quiet: { borderColor: 'transparent', backgroundColor: 'transparent' },
  invalid: { borderColor: colors.danger },
});
