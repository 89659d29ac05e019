import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '../../theme/tokens';
import { Button, Notice, Stack, useIsCompact } from '../../ui';
import { NoteLine } from './CardLines';
import { countCardsToFill } from './countCardsToFill';
import { ExerciseCard } from './ExerciseCard';
import { PartHeading } from './PartHeading';
import { useLogger, useLoggerState } from './useLogger';
import { RowViewsContext, useSpotlight } from './useSpotlight';

/** The mounted region in list heights. Both keep about 600 points mounted above and below. */
const WINDOW_SIZE = { regular: 3, compact: 5 };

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
  const order = useLoggerState(({ session }) => session.exercises.map(({ id }) => id));
  const isCompact = useIsCompact();
  const { height } = useWindowDimensions();
  const initialCardCount = useLoggerState(({ session }) =>
    countCardsToFill(height, session.exercises),
  );

  return (
    <RowViewsContext value={rows}>
      <View ref={frame} onLayout={revealAboveKeyboard} style={styles.frame}>
        <FlatList
          ref={list}
          data={order}
          keyExtractor={String}
          renderItem={renderCard}
          onScrollBeginDrag={() => logger.setState({ spotlight: null })}
          onScrollToIndexFailed={({ index, averageItemLength }) =>
            list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
          }
          initialNumToRender={initialCardCount}
          windowSize={isCompact ? WINDOW_SIZE.compact : WINDOW_SIZE.regular}
          // Android's default detaches off-screen rows, which takes the focus from a field in one.
          removeClippedSubviews={false}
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
