import type { ReactNode } from 'react';

import { Loaded, useRead } from '../features/data';
import { HeroEditor } from '../features/hero/HeroEditor';
import type { ScreenProps } from '../navigation/types';
import { readHero } from '../queries/game/readHero';
import { Header, Screen } from '../ui';

export function HeroEditorScreen({ route }: ScreenProps<'HeroEditor'>): ReactNode {
  const read = useRead(readHero);
  if (read.data) return <HeroEditor hero={read.data} initialTab={route.params.tab} />;
  return (
    <Screen header={<Header title="Your hero" />} hasBackdrop={false}>
      <Loaded read={read}>{() => null}</Loaded>
    </Screen>
  );
}
