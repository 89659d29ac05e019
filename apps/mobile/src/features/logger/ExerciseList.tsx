import { useOptimistic, startTransition, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReorderableList, {
  reorderItems,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';

import { moveExercise } from '../../actions/workout';
import { space } from '../../theme/tokens';
import { Button, Notice, Stack } from '../../ui';
import { NoteLine } from './CardLines';
import { ExerciseCard } from './ExerciseCard';
import { PartHeading } from './PartHeading';
import { useLogger, useLoggerState } from './useLogger';
import { RowViewsContext, useSpotlight } from './useSpotlight';

const renderCard = ({ item }: { item: number }): ReactElement => (
  <>
    <PartHeading id={item} />
    <ExerciseCard id={item} />
  </>
);

export function ExerciseList(): ReactNode {
  const logger = useLogger();
  const { rows, list, frame, origin, reveal } = useSpotlight();
  const note = useLoggerState(({ session }) => session.note);
  // A dropped card stays where it fell while the new order is being stored.
  const [order, showOrder] = useOptimistic(
    useLoggerState(({ session }) => session.exercises.map(({ id }) => id)),
  );

  function reorder({ from, to }: ReorderableListReorderEvent): void {
    const sessionExerciseId = order[from];
    if (sessionExerciseId === undefined) return;
    startTransition(async () => {
      showOrder(reorderItems(order, from, to));
      await logger.edit(moveExercise, { sessionExerciseId, toIndex: to });
    });
  }

  return (
    <RowViewsContext value={rows}>
      <View ref={frame} onLayout={reveal} style={styles.frame}>
        <ReorderableList
          ref={list}
          data={order}
          keyExtractor={String}
          renderItem={renderCard}
          onReorder={reorder}
          onScrollBeginDrag={() => logger.setState({ spotlight: null })}
          initialNumToRender={4}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          ListHeaderComponent={
            <View ref={origin} collapsable={false} style={styles.origin}>
              {note !== '' && (
                <NoteLine
                  note={note}
                  onPress={() => logger.show({ of: 'workout', name: 'note' })}
                />
              )}
            </View>
          }
          ListEmptyComponent={
            <Notice
              icon="barbell-outline"
              title="No exercises yet"
              message="Add the first one to begin."
            />
          }
          ListFooterComponent={
            <Stack gap="sm" style={styles.end}>
              <Button
                label="Add exercise"
                icon="add"
                variant={order.length > 0 ? 'secondary' : 'primary'}
                onPress={() => logger.show({ of: 'workout', name: 'add' })}
              />
              <Button
                small
                label="Abandon workout"
                variant="plainDanger"
                onPress={() => logger.show({ of: 'workout', name: 'abandon' })}
              />
            </Stack>
          }
        />
      </View>
    </RowViewsContext>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  origin: { minHeight: space.md, paddingHorizontal: space.md },
  end: { paddingHorizontal: space.md, paddingBottom: space.lg },
});
