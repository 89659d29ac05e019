import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { space } from '../../theme/tokens';
import { screenPadding } from '../../ui';
import { Loaded } from '../data';

interface PagedCardsProps<Item> extends Omit<FlatListProps<Item>, 'data'> {
  read: UseInfiniteQueryResult<Item[]>;
}

/** Used in place of `gap`, because FlatList computes its render window from contiguous cells. */
function CardSeparator(): ReactNode {
  return <View style={styles.spacing} />;
}

/** A screen's list of cards, which reads its next page as the end comes near. */
export function PagedCards<Item>({ read, ...list }: PagedCardsProps<Item>): ReactNode {
  return (
    <Loaded read={read}>
      {(items) => (
        <FlatList
          data={items}
          onEndReached={() => read.hasNextPage && read.fetchNextPage({ cancelRefetch: false })}
          ItemSeparatorComponent={CardSeparator}
          ListHeaderComponentStyle={styles.spacing}
          contentContainerStyle={[screenPadding, styles.content]}
          tabIndex={0}
          {...list}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  spacing: { paddingBottom: space.sm },
});
