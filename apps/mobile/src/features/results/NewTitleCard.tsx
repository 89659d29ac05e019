import { useState, type ReactNode } from 'react';

import { equipTitle } from '../../actions/game/equipTitle';
import { Badge, Button, Card, Crest, Row, Stack, Text } from '../../ui';
import { useAction } from '../data';

export function NewTitleCard({ id, name }: { id: number; name: string }): ReactNode {
  const [equipped, setEquipped] = useState(false);
  const equip = useAction(equipTitle, () => setEquipped(true));
  return (
    <Card tone="gold" padding="md">
      <Row gap="md">
        <Crest icon="ribbon" tone="gold" />
        <Stack grow>
          <Text variant="label" tone="gold">
            New title
          </Text>
          <Text variant="figure">{name}</Text>
        </Stack>
        {equipped ? (
          <Badge label="Equipped" tone="gold" />
        ) : (
          <Button label="Equip" variant="reward" small onPress={() => equip.run(id)} />
        )}
      </Row>
    </Card>
  );
}
