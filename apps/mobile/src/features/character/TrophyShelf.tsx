import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { equipTitle } from '../../actions/game/equipTitle';
import { readTitles, type TitleView } from '../../queries/game/readTitles';
import { colors, radius } from '../../theme/tokens';
import { Notice, Text } from '../../ui';
import { useAction, usePagedRead } from '../data';
import { PagedCards } from './PagedCards';
import { TROPHIES_PER_SHELF, Trophy } from './Trophy';

const SHELF_COLOR = '#7A4E2D';

export function TrophyShelf(): ReactNode {
  const titles = usePagedRead(readTitles);
  const equip = useAction(equipTitle);

  return (
    <PagedCards<TitleView>
      read={titles}
      keyExtractor={({ id }) => String(id)}
      numColumns={TROPHIES_PER_SHELF}
      columnWrapperStyle={styles.shelf}
      initialNumToRender={5}
      windowSize={3}
      ListHeaderComponent={
        titles.data?.length ? (
          <Text tone="muted">
            Tap a trophy to show its title under your name. Tap it again to take it off.
          </Text>
        ) : null
      }
      renderItem={({ item }) => (
        <Trophy title={item} onPress={() => equip.run(item.equipped ? null : item.id)} />
      )}
      ListEmptyComponent={
        <Notice
          icon="trophy-outline"
          title="No titles yet"
          message="Your first workout earns one. More come from the story and from the bosses you defeat."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  shelf: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
    borderBottomWidth: 10,
    borderBottomColor: SHELF_COLOR,
    backgroundColor: colors.raised,
  },
});
