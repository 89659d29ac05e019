import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { createStore, useStore } from 'zustand';

const visibilityStore = createStore(() => false);

/** Shows the field until the app reloads. */
export const showBareTextField = (): void => visibilityStore.setState(true);

/** The benchmark's baseline for a search keystroke: a controlled input that nothing else follows. */
export function BareTextField(): ReactNode {
  const isVisible = useStore(visibilityStore);
  const [text, setText] = useState('');
  if (!isVisible) return null;
  return (
    <TextInput
      aria-label="Bare text field"
      value={text}
      onChangeText={setText}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    position: 'absolute',
    top: 0,
    left: '50%',
    width: 150,
    height: 44,
    backgroundColor: 'white',
  },
});
