import type { PlanItem } from '@tokkun/rules';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { space } from '../../../theme/tokens';
import { Button, Notice, Stack } from '../../../ui';
import { ItemCard } from './ItemCard';
import { AddItemsPicker } from './ItemPickers';
import { MuscleTotals } from './MuscleTotals';
import { SupersetLink } from './SupersetLink';
import { useEditor } from './useEditor';

const renderItem = ({ item, index }: { item: PlanItem; index: number }): ReactElement => (
  <Stack style={styles.inset}>
    <ItemCard item={item} index={index} />
    <SupersetLink index={index} />
  </Stack>
);

interface ItemListProps {
  ref: Ref<FlatList<PlanItem>>;
  /** Scrolls with the list, above its first item. */
  children: ReactNode;
}

export function ItemList({ ref, children }: ItemListProps): ReactNode {
  const { items, dispatch } = useEditor();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ReorderableList
        ref={ref}
        data={items}
        keyExtractor={({ exerciseId }) => exerciseId}
        renderItem={renderItem}
        onReorder={({ from, to }) => dispatch({ type: 'move', from, to })}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={
          <Stack gap="lg" style={[styles.inset, styles.header]}>
            {children}
          </Stack>
        }
        ListEmptyComponent={
          <Notice
            icon="barbell-outline"
            title="No exercises yet"
            message="Add them in the order that you do them. Weights come from your history."
          />
        }
        ListFooterComponent={
          <Stack gap="lg" style={[styles.inset, styles.footer]}>
            <Button
              label="Add exercise"
              icon="add"
              variant={items.length > 0 ? 'secondary' : 'primary'}
              onPress={() => setIsPicking(true)}
            />
            <MuscleTotals items={items} />
          </Stack>
        }
      />
      {isPicking && <AddItemsPicker onClose={() => setIsPicking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg },
  header: { paddingVertical: space.sm },
  footer: { paddingTop: space.xs, paddingBottom: space.lg },
});
