import type { ReactNode } from 'react';

import { TrophyShelf } from '../features/character/TrophyShelf';
import { Header, Screen } from '../ui';

export function TitlesScreen(): ReactNode {
  return (
    <Screen header={<Header title="Titles" />} ownScroll>
      <TrophyShelf />
    </Screen>
  );
}
