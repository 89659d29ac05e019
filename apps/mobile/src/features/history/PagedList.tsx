import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { space } from '../../theme/tokens';
import { screenPadding, Stack } from '../../ui';
import { Loaded } from '../data';

interface PagedListProps<Item> {
  read: UseInfiniteQueryResult<Item[]>;
  keyOf(item: Item): number;
  /** Replaces the whole list, header included. */
  empty: ReactNode;
  header?: ReactElement;
  children(item: Item, above: Item | undefined): ReactNode;
}

/** A list of cards that reads its next page as the end comes near. */
export function PagedList<Item>({
  read,
  keyOf,
  empty,
  header,
  children,
}: PagedListProps<Item>): ReactNode {
  return (
    <Loaded read={read}>
      {(items) =>
        items.length === 0 ? (
          empty
        ) : (
          <FlatList
            data={items}
            keyExtractor={(item) => String(keyOf(item))}
            renderItem={({ item, index }) => (
              <Stack gap="sm" style={styles.item}>
                {children(item, items[index - 1])}
              </Stack>
            )}
            ListHeaderComponent={header}
            ListHeaderComponentStyle={styles.item}
            onEndReached={() => read.hasNextPage && read.fetchNextPage({ cancelRefetch: false })}
            windowSize={5}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={screenPadding}
          />
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: space.sm } });
