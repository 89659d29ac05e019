import { takeTurn } from '@tokkun/rules';
import { useState, type ReactNode } from 'react';

import { BestiaryGrid } from '../features/bestiary/BestiaryGrid';
import { Loaded, useCatalog, useRead } from '../features/data';
import { readBestiary } from '../queries/game/readBestiary';
import { useWorld } from '../theme/WorldProvider';
import { Header, IconButton, Row, Screen, Text } from '../ui';
import { PinnedBar } from '../ui/PinnedBar';

export function BestiaryScreen(): ReactNode {
  const catalog = useCatalog();
  const [world, setWorld] = useState(useWorld());
  const read = useRead(readBestiary, world.id);

  function showAdjacentWorld(step: 1 | -1): void {
    const { themes } = catalog;
    const index = themes.findIndex(({ id }) => id === world.id);
    setWorld(takeTurn(themes, index + step + themes.length));
  }

  return (
    <Screen
      header={
        <>
          <Header title="Bestiary" />
          <PinnedBar>
            <Row>
              <IconButton
                icon="caret-back"
                label="Previous world"
                onPress={() => showAdjacentWorld(-1)}
              />
              <Text variant="figure" role="heading" aria-live="polite" center grow>
                {world.name}
              </Text>
              <IconButton
                icon="caret-forward"
                label="Next world"
                onPress={() => showAdjacentWorld(1)}
              />
            </Row>
          </PinnedBar>
        </>
      }
    >
      <Loaded read={read}>{(bestiary) => <BestiaryGrid {...bestiary} />}</Loaded>
    </Screen>
  );
}
