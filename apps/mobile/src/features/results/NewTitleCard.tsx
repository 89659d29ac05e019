import { useState, type ReactNode } from 'react';

import { equipTitle } from '../../actions/game/equipTitle';
import { Badge, Button, Crest } from '../../ui';
import { useAction } from '../data';
import { SummarySection } from './RewardSummary';
import { UnlockRow } from './Unlocks';

export function NewTitleCard({ id, name }: { id: number; name: string }): ReactNode {
  const [equipped, setEquipped] = useState(false);
  const equip = useAction(equipTitle, () => setEquipped(true));
  return (
    <SummarySection>
      <UnlockRow picture={<Crest icon="ribbon" tone="gold" />} label="New title" name={name}>
        {equipped ? (
          <Badge label="Equipped" tone="gold" />
        ) : (
          <Button label="Equip" variant="reward" small onPress={() => equip.run(id)} />
        )}
      </UnlockRow>
    </SummarySection>
  );
}
