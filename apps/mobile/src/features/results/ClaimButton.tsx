import type { ReactNode } from 'react';

import { layout } from '../../theme/tokens';
import { Button, Icon, Row, Slam, Text } from '../../ui';
import { useAccess } from '../data';

interface ClaimButtonProps {
  label?: string;
  /** What is claimed for, which tells several buttons apart for a screen reader. */
  subject: string;
  claimed: boolean;
  small?: boolean;
  onPress(): void;
}

export function ClaimButton({
  label = 'Claim',
  subject,
  claimed,
  small,
  onPress,
}: ClaimButtonProps): ReactNode {
  const subscribed = useAccess() === 'active';
  if (claimed) {
    // As tall as the button, so that nothing else moves under a second tap.
    return (
      <Row gap="xs" justify="center" style={{ minHeight: small ? layout.touch : layout.button }}>
        <Slam delay={0}>
          <Icon name="checkmark-circle" tone="done" />
        </Slam>
        <Text variant="strong" tone="done">
          Claimed
        </Text>
      </Row>
    );
  }
  return (
    <Button
      label={label}
      spokenLabel={`${label}: ${subject}`}
      variant="reward"
      icon={subscribed ? undefined : 'lock-closed'}
      small={small}
      onPress={onPress}
    />
  );
}
