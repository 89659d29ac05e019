import type { World } from '@tokkun/contract';
import type { ReactNode } from 'react';

import { WorldProvider } from '../../theme/WorldProvider';
import { Button, HeroPortrait, Section, Text, type HeroAppearance } from '../../ui';
import { Poster, POSTER_FIGURE_WIDTH } from './Poster';

interface NextWorldProps {
  world: World;
  hero: HeroAppearance | undefined;
  onBrowse(): void;
}

export function NextWorld({ world, hero, onBrowse }: NextWorldProps): ReactNode {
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
        <Button label="See all worlds" variant="plain" small onPress={onBrowse} />
      </Section>
    </WorldProvider>
  );
}
