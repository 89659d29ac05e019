import { memo, useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';

import type { StoredExercise } from '../../db/catalogRepo';
import { colors, space } from '../../theme/tokens';

export type RenderRow = (exercise: StoredExercise) => ReactElement;

interface ExerciseListProps {
  exercises: StoredExercise[];
  renderRow: RenderRow;
}

export const ExerciseList = memo(function ExerciseList({
  exercises,
  renderRow,
}: ExerciseListProps): ReactNode {
  const list = useRef<FlatList>(null);
  const renderItem = useCallback(
    ({ item }: { item: StoredExercise }) => renderRow(item),
    [renderRow],
  );
  // The best match is at the top, wherever the last results were scrolled to.
  const [best] = exercises;
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [best, exercises.length],
  );

  return (
    <FlatList
      ref={list}
      data={exercises}
      renderItem={renderItem}
      // With index keys, a row could change to another exercise between press-in and release.
      keyExtractor={({ id }) => id}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  list: { borderTopWidth: 1, borderTopColor: colors.border },
  content: { paddingVertical: space.xs },
});
