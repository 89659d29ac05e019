import type { ReactNode } from 'react';

import { Loaded, useRead } from '../features/data';
import { useHero } from '../features/hero/useHero';
import { DoneButton } from '../features/results/DoneButton';
import { Headline } from '../features/results/Headline';
import { FinaleStage } from '../features/story/FinaleStage';
import { FinaleTotals } from '../features/story/FinaleTotals';
import { NextWorld } from '../features/story/NextWorld';
import type { ScreenProps } from '../navigation/types';
import { readFinale } from '../queries/game/readFinale';
import { useWorld } from '../theme/WorldProvider';
import { Screen } from '../ui';

export function FinaleScreen({ navigation }: ScreenProps<'Finale'>): ReactNode {
  const { name, rankNames } = useWorld();
  const hero = useHero();
  const goHome = (): void => navigation.popTo('Tabs', { screen: 'Home' });

  // The screens below this one belong to the world that is being left.
  function browseWorlds(): void {
    goHome();
    navigation.navigate('ChangeWorld');
  }

  return (
    <Screen hero={<FinaleStage hero={hero} />} footer={<DoneButton onPress={navigation.goBack} />}>
      <Loaded read={useRead(readFinale)}>
        {(finale) =>
          finale &&
          hero && (
            <>
              <Headline
                label={`${name} complete`}
                title={`${hero.name}, ${rankNames[finale.rank]}`}
                line="You did every bit of this yourself."
              />
              <FinaleTotals {...finale} />
              {finale.nextWorldId && (
                <NextWorld
                  worldId={finale.nextWorldId}
                  hero={hero}
                  onEntered={goHome}
                  onBrowse={browseWorlds}
                />
              )}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
