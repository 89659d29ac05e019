import {
  startTransition,
  useCallback,
  useMemo,
  useOptimistic,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  reorderItems,
  type ReorderableListDragEndEvent,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { moveExercise } from '../../actions/workout';
import { space } from '../../theme/tokens';
import { Button, Notice, Stack } from '../../ui';
import { NoteLine } from './CardLines';
import { ExerciseCard } from './ExerciseCard';
import { PartHeading } from './PartHeading';
import { useLogger, useLoggerState } from './useLogger';
import { RowViewsContext, useSpotlight } from './useSpotlight';

/** The mounted region, in screen heights. A dragged card must stay mounted as the list scrolls. */
const WINDOW_SIZE = { idle: 5, reordering: 41 };
/** Horizontal movement below this is left to the system's back swipe. */
const BACK_SWIPE_OFFSET = 20;

const renderCard = ({ item }: { item: number }): ReactElement => (
  <>
    <PartHeading id={item} />
    <ExerciseCard id={item} />
  </>
);

export function ExerciseList(): ReactNode {
  const logger = useLogger();
  const { rows, list, frame, origin, revealAboveKeyboard } = useSpotlight();
  const note = useLoggerState(({ session }) => session.note);
  // A dropped card stays where it fell while the new order is being stored.
  const [order, showOrder] = useOptimistic(
    useLoggerState(({ session }) => session.exercises.map(({ id }) => id)),
  );

  const panGesture = useMemo(
    () =>
      Gesture.Pan().activeOffsetX([-BACK_SWIPE_OFFSET, BACK_SWIPE_OFFSET]).activeOffsetY([0, 0]),
    [],
  );
  const [isReordering, setIsReordering] = useState(false);
  const handleDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsReordering, true);
  }, []);
  // A card dropped at its original index causes no `onReorder` call.
  const handleDragEnd = useCallback(({ from, to }: ReorderableListDragEndEvent) => {
    'worklet';
    if (from === to) scheduleOnRN(setIsReordering, false);
  }, []);

  function reorder({ from, to }: ReorderableListReorderEvent): void {
    const sessionExerciseId = order[from];
    if (sessionExerciseId === undefined) return;
    startTransition(async () => {
      showOrder(reorderItems(order, from, to));
      await logger.edit(moveExercise, { sessionExerciseId, toIndex: to });
      setIsReordering(false);
    });
  }

  return (
    <RowViewsContext value={rows}>
      <View ref={frame} onLayout={revealAboveKeyboard} style={styles.frame}>
        <ReorderableList
          ref={list}
          data={order}
          keyExtractor={String}
          renderItem={renderCard}
          panGesture={panGesture}
          onDragStart={handleDragStart}
          onDragEnd={handleDragEnd}
          onReorder={reorder}
          onScrollBeginDrag={() => logger.setState({ spotlight: null })}
          onScrollToIndexFailed={({ index, averageItemLength }) =>
            list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
          }
          initialNumToRender={4}
          windowSize={isReordering ? WINDOW_SIZE.reordering : WINDOW_SIZE.idle}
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
