import type { ReactNode } from 'react';

import { Button, Card, Row, Text } from '../../ui';

interface GuidedOfferProps {
  onAccept(): void;
  onDecline(): void;
}

export function GuidedOffer({ onAccept, onDecline }: GuidedOfferProps): ReactNode {
  return (
    <Card tone="accent" gap="sm" padding="md">
      <Text>
        <Text variant="strong">Want a coach?</Text> Guided mode shows one set at a time, and talks
        you through it.
      </Text>
      <Row gap="sm">
        <Button small grow label="Keep the list" variant="secondary" onPress={onDecline} />
        <Button small grow label="Guide me" onPress={onAccept} />
      </Row>
    </Card>
  );
}
