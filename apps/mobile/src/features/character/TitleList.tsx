import type { ReactNode } from 'react';

import { equipTitle } from '../../actions/game/equipTitle';
import { readProfile } from '../../queries/game/readProfile';
import { readTitles, type TitleView } from '../../queries/game/readTitles';
import { useTerms } from '../../theme/useTerms';
import { Badge, ChoiceCard, Notice } from '../../ui';
import { formatDate } from '../../utils/format';
import { useAction, usePagedRead, useRead } from '../data';
import { PagedCards } from './PagedCards';

const SOURCE_ICONS = { boss: 'skull-outline', story: 'book-outline' } as const;

export function TitleList(): ReactNode {
  const { term } = useTerms();
  const titles = usePagedRead(readTitles);
  const profile = useRead(readProfile);
  const equip = useAction(equipTitle);

  return (
    <PagedCards<TitleView>
      read={titles}
      keyExtractor={({ id }) => String(id)}
      ListHeaderComponent={
        titles.data?.length ? (
          <ChoiceCard
            title="No title"
            description="Show only your rank on your card."
            icon="remove-circle-outline"
            selected={profile.data?.title === null}
            onSelect={() => equip.run(null)}
          />
        ) : null
      }
      renderItem={({ item }) => (
        <ChoiceCard
          title={item.name}
          description={`${item.worldName} · ${formatDate(item.earnedOn, 'D MMM YYYY')}`}
          icon={SOURCE_ICONS[item.source]}
          badge={item.equipped && <Badge label="Equipped" tone="gold" />}
          selected={item.equipped}
          onSelect={() => equip.run(item.id)}
        />
      )}
      ListEmptyComponent={
        <Notice
          icon="ribbon-outline"
          title="No titles yet"
          message={`Your first ${term('workout')} earns one. More come from the ${term('story')} and from the ${term('bosses')} you defeat.`}
        />
      }
    />
  );
}
