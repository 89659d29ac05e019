import { PORTRAIT_VIEW_BOXES, READY_HEROES, type ReadyHero } from '@tokkun/art';
import { openingWorld } from '@tokkun/content/openingWorld';
import type { ReactNode } from 'react';

import { Section, Text } from '../../ui';
import { PortraitTile } from './PortraitTile';
import { TileRow } from './TileRow';

const TILE_WIDTH = 60;

interface ReadyHeroesProps {
  value: ReadyHero;
  onChange(hero: ReadyHero): void;
}

export function ReadyHeroes({ value, onChange }: ReadyHeroesProps): ReactNode {
  return (
    <Section title="Your hero" right={<Text variant="caption">Edit later in Profile</Text>}>
      <TileRow
        role="radiogroup"
        label="Your hero"
        items={READY_HEROES}
        tileWidth={TILE_WIDTH}
        initialIndex={READY_HEROES.indexOf(value)}
        renderTile={(hero) => (
          <PortraitTile
            role="radio"
            label={hero.name}
            hero={{ look: hero.look, rank: 'E' }}
            // A fixed world, so that choosing one does not redraw this row.
            world={openingWorld}
            viewBox={PORTRAIT_VIEW_BOXES.head}
            width={TILE_WIDTH}
            isSelected={hero === value}
            onPress={() => onChange(hero)}
          />
        )}
      />
    </Section>
  );
}
