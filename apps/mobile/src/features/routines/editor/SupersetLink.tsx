import { isLinkedToNext, supersetLetters } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../../theme/tokens';
import { usePalette } from '../../../theme/WorldProvider';
import { Badge, Touchable } from '../../../ui';
import { useCatalog } from '../../data';
import { useEditor } from './useEditor';

/** The gap under the item at `index`. Under the open item, it offers a superset with the next. */
export function SupersetLink({ index }: { index: number }): ReactNode {
  const { items, expandedId, dispatch } = useEditor();
  const catalog = useCatalog();
  const { accent } = usePalette();
  const pair = items.slice(index, index + 2).map(({ exerciseId }) => catalog.exercise(exerciseId));
  const isLinked = isLinkedToNext(items, index);
  if (!isLinked && (pair.length < 2 || pair[0]?.id !== expandedId)) {
    return <View style={styles.gap} />;
  }

  const line = <View style={[styles.line, isLinked && { backgroundColor: accent }]} />;
  return (
    <Touchable
      role="switch"
      aria-checked={isLinked}
      aria-label={`Superset ${pair.map(({ name }) => name).join(' with ')}`}
      style={styles.link}
      onPress={() => dispatch({ type: 'toggle-link', index })}
    >
      {line}
      {isLinked ? (
        <Badge icon="link" label={`Superset ${supersetLetters(items)[index]}`} />
      ) : (
        <Badge icon="link" tone="muted" label="Superset with next" />
      )}
      {line}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  gap: { height: space.sm },
  link: { alignSelf: 'center', alignItems: 'center' },
  line: { flexGrow: 1, width: 2 },
});
