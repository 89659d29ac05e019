import type { ReactNode } from 'react';

import { useWorld, WorldProvider } from '../../theme/WorldProvider';
import { Button, HeroPortrait, Section, Text, type HeroAppearance } from '../../ui';
import { WorldChange } from '../character/WorldChange';
import { useCatalog } from '../data';
import { Poster, POSTER_FIGURE_WIDTH } from './Poster';

interface NextWorldProps {
  worldId: string;
  hero: HeroAppearance | undefined;
  onEntered(): void;
  onBrowse(): void;
}

export function NextWorld({ worldId, hero, onEntered, onBrowse }: NextWorldProps): ReactNode {
  const currentWorld = useWorld();
  const world = useCatalog().theme(worldId);
  return (
    <WorldProvider world={world}>
      <Section title="Your next world">
        <Poster
          label={world.classTitle}
          title={world.name}
          figure={
            hero && <HeroPortrait hero={hero} expression="fierce" width={POSTER_FIGURE_WIDTH} />
          }
        />
        <Text tone="muted">{world.premise}</Text>
        <WorldChange from={currentWorld} to={world} onChanged={onEntered} />
        <Button label="See all worlds" variant="plain" small onPress={onBrowse} />
      </Section>
    </WorldProvider>
  );
}
