import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';
import { useColumnWidth } from '../../ui';

interface TileRowProps<Item> {
  role: 'radiogroup' | 'group';
  label: string;
  items: readonly Item[];
  tileWidth: number;
  /** The row opens with this item in view. */
  initialIndex: number;
  renderTile(item: Item): ReactElement;
}

/** A row that scrolls from edge to edge of the screen. It is virtualised: a tile has 100 paths. */
export function TileRow<Item>(props: TileRowProps<Item>): ReactNode {
  const { role, label, items, tileWidth, initialIndex, renderTile } = props;
  const cellWidth = tileWidth + space.sm;
  const visibleCount = Math.floor((useColumnWidth() - space.lg) / cellWidth);
  const [firstIndex] = useState(Math.max(0, initialIndex + 1 - visibleCount));
  return (
    <View role={role} aria-label={label} style={styles.row}>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={items}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) => <View style={{ width: cellWidth }}>{renderTile(item)}</View>}
        getItemLayout={(_, index) => ({ index, length: cellWidth, offset: index * cellWidth })}
        initialScrollIndex={firstIndex}
        initialNumToRender={visibleCount + 1}
        maxToRenderPerBatch={3}
        windowSize={2}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -space.lg },
  content: { paddingLeft: space.lg, paddingRight: space.sm },
});
