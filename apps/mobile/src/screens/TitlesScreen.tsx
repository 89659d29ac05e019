import type { ReactNode } from 'react';

import { TitleList } from '../features/character/TitleList';
import { Header, Screen } from '../ui';

export function TitlesScreen(): ReactNode {
  return (
    <Screen header={<Header title="Titles" />} ownScroll>
      <TitleList />
    </Screen>
  );
}
