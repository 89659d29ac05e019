import { useState, type ReactNode } from 'react';

import type { SessionResult } from '../../actions/workout';
import { readFinisherOffer } from '../../queries/game/weekPlanView';
import { Card, IconButton, Row, Stack } from '../../ui';
import { useAccess, useRead } from '../data';
import { ExtraRow } from './ExtraRow';

interface FinisherOfferProps {
  result: SessionResult;
  /** Shown when there is no finisher to offer, and once it is declined. */
  fallback?: ReactNode;
  /** Shown at the foot of the offer. */
  children?: ReactNode;
}

/** Offers a cool-down for the muscles that `result` trained. It reads its own data. */
export function FinisherOffer({ result, fallback, children }: FinisherOfferProps): ReactNode {
  const isSubscribed = useAccess() === 'active';
  const [isDeclined, setIsDeclined] = useState(false);
  const { data: finisher, isPending } = useRead(readFinisherOffer, result.sessionId);
  if (isPending) return null;
  if (!finisher || !isSubscribed || isDeclined) return fallback;
  return (
    <Card tone="accent" gap="xs" padding="md">
      <Row gap="xs">
        <Stack grow>
          <ExtraRow session={finisher} isBossDefeated={result.game.fight.hp === 0} />
        </Stack>
        <IconButton icon="close" label="Skip the finisher" onPress={() => setIsDeclined(true)} />
      </Row>
      {children}
    </Card>
  );
}
