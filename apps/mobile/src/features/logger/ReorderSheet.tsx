import { getSupersetLabels } from '@tokkun/rules';
import { startTransition, useOptimistic, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ReorderableList, {
  reorderItems,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';

import { moveExercise } from '../../actions/workout';
import { colors, space } from '../../theme/tokens';
import { Button, Row, Sheet, Stack, Text } from '../../ui';
import { useCatalog } from '../data';
import { ExercisePoster } from '../library';
import { DragHandle } from './DragHandle';
import { useLogger, useLoggerState } from './useLogger';

interface OrderEntry {
  id: number;
  exerciseId: string;
  supersetLabel: string | null;
}

function OrderRow({ exerciseId, supersetLabel }: OrderEntry): ReactNode {
  const exercise = useCatalog().exercise(exerciseId);
  return (
    <Row gap="md" style={styles.row}>
      <ExercisePoster exercise={exercise} size={40} />
      <Stack grow>
        <Text variant="strong">{exercise.name}</Text>
        {supersetLabel && (
          <Text variant="caption" tone="accent">
            {supersetLabel}
          </Text>
        )}
      </Stack>
      <DragHandle name={exercise.name} />
    </Row>
  );
}

const renderRow = ({ item }: { item: OrderEntry }): ReactElement => <OrderRow {...item} />;

/** Separate from the set rows, because the list's pan gesture cancels any press that it overlaps. */
export function ReorderSheet(): ReactNode {
  const { edit, closeSheet } = useLogger();
  // A dropped row stays at its new index while the order is being stored.
  const [entries, showEntries] = useOptimistic(
    useLoggerState(({ session: { exercises } }): OrderEntry[] => {
      const supersetLabels = getSupersetLabels(exercises);
      return exercises.map(({ id, exerciseId }, index) => ({
        id,
        exerciseId,
        supersetLabel: supersetLabels[index] ?? null,
      }));
    }),
  );

  function moveEntry({ from, to }: ReorderableListReorderEvent): void {
    const entry = entries[from];
    if (!entry) return;
    startTransition(async () => {
      showEntries(reorderItems(entries, from, to));
      await edit(moveExercise, { sessionExerciseId: entry.id, toIndex: to });
    });
  }

  return (
    <Sheet
      title="Reorder exercises"
      ownScroll
      onClose={closeSheet}
      footer={<Button label="Done" onPress={closeSheet} />}
    >
      <Text tone="muted" style={styles.hint}>
        Hold a handle, then drag it.
      </Text>
      <ReorderableList
        data={entries}
        keyExtractor={({ id }) => String(id)}
        renderItem={renderRow}
        onReorder={moveEntry}
        tabIndex={0}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  row: {
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
