import { useState, type ReactNode } from 'react';

import { WorldChange } from '../features/character/WorldChange';
import { useCatalog } from '../features/data';
import { useHero } from '../features/hero/useHero';
import { WorldPicker } from '../features/onboarding/WorldPicker';
import { WorldPreview } from '../features/onboarding/WorldPreview';
import type { ScreenProps } from '../navigation/types';
import { useWorld, WorldProvider } from '../theme/WorldProvider';
import { Header, Screen } from '../ui';

export function ChangeWorldScreen({ navigation }: ScreenProps<'ChangeWorld'>): ReactNode {
  const current = useWorld();
  const hero = useHero();
  const [chosenId, setChosenId] = useState(current.id);
  const chosen = useCatalog().theme(chosenId);

  return (
    <WorldProvider world={chosen}>
      <Screen
        header={<Header title="Worlds" />}
        footer={
          <>
            <WorldPreview />
            <WorldChange from={current} to={chosen} onChanged={() => navigation.goBack()} />
          </>
        }
      >
        <WorldPicker hero={hero} value={chosenId} onChange={setChosenId} />
      </Screen>
    </WorldProvider>
  );
}
