import type { ReactNode } from 'react';

import { PastFightCard } from '../features/boss/PastFightCard';
import { PagedCards } from '../features/character/PagedCards';
import { usePagedRead } from '../features/data';
import { readPastFights } from '../queries/game/readBoss';
import { Header, Screen } from '../ui';

export function PastFightsScreen(): ReactNode {
  return (
    <Screen header={<Header title="Past fights" />} ownScroll>
      <PagedCards
        read={usePagedRead(readPastFights)}
        keyExtractor={({ weekStart }) => weekStart}
        renderItem={({ item }) => <PastFightCard fight={item} />}
        windowSize={5}
      />
    </Screen>
  );
}
