import type { ReactNode } from 'react';

import { WorldChange } from '../features/character/WorldChange';
import { Loaded, useCatalog, useRead } from '../features/data';
import { useHero } from '../features/hero/useHero';
import { Headline } from '../features/results/Headline';
import { FinaleStage } from '../features/story/FinaleStage';
import { FinaleTotals } from '../features/story/FinaleTotals';
import { NextWorld } from '../features/story/NextWorld';
import type { ScreenProps } from '../navigation/types';
import { readFinale } from '../queries/game/readFinale';
import { useWorld } from '../theme/WorldProvider';
import { Button, DoubleTapGuard, Screen } from '../ui';

export function FinaleScreen({ navigation }: ScreenProps<'Finale'>): ReactNode {
  const world = useWorld();
  const catalog = useCatalog();
  const read = useRead(readFinale);
  const nextWorld = read.data?.nextWorldId ? catalog.theme(read.data.nextWorldId) : null;
  const hero = useHero();
  const goHome = (): void => navigation.popTo('Tabs', { screen: 'Home' });

  // The screens below this one belong to the world that is being left.
  function browseWorlds(): void {
    goHome();
    navigation.navigate('ChangeWorld');
  }

  return (
    <Screen
      hero={<FinaleStage hero={hero} />}
      footer={
        <DoubleTapGuard>
          {nextWorld && <WorldChange from={world} to={nextWorld} onChanged={goHome} />}
          <Button label="Done" variant="plain" small onPress={navigation.goBack} />
        </DoubleTapGuard>
      }
    >
      <Loaded read={read}>
        {(finale) =>
          finale &&
          hero && (
            <>
              <Headline
                label={`${world.name} complete`}
                title={`${hero.name}, ${world.rankNames[finale.rank]}`}
                line="You did every bit of this yourself."
              />
              <FinaleTotals {...finale} />
              {nextWorld && <NextWorld world={nextWorld} hero={hero} onBrowse={browseWorlds} />}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
