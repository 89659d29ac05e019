import { STAT_GROWTH } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { TechniqueList } from '../features/character/TechniqueList';
import { Loaded, useRead } from '../features/data';
import { readProfile } from '../queries/game/readProfile';
import { Header, Screen, Text } from '../ui';

export function TechniquesScreen(): ReactNode {
  return (
    <Screen header={<Header title="Techniques" />}>
      <Text tone="muted">
        Every {STAT_GROWTH.pointsPerLevel} sets raise a stat by 1, and stats unlock techniques. They
        change how your attack looks, not its damage.
      </Text>
      <Loaded read={useRead(readProfile)}>{({ stats }) => <TechniqueList stats={stats} />}</Loaded>
    </Screen>
  );
}
