import type { ReactNode } from 'react';

import type { HomeView } from '../../../queries/game/readHome';
import { Card, Icon, Row, Stack, Text, type IconName } from '../../../ui';

export interface PromptProps {
  home: HomeView;
  /** The remaining prompts. A source renders this when it has nothing to show. */
  fallback: ReactNode;
}

interface PromptCardProps {
  icon: IconName;
  title: string;
  message: string;
  /** Shows what a press does. */
  actionIcon?: IconName;
  onPress?(): void;
}

export function PromptCard({
  icon,
  title,
  message,
  actionIcon = 'chevron-forward',
  onPress,
}: PromptCardProps): ReactNode {
  return (
    <Card tone={onPress && 'gold'} padding="md" onPress={onPress}>
      <Row gap="md">
        <Icon name={icon} size={24} tone={onPress ? 'gold' : 'accent'} />
        <Stack grow>
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{message}</Text>
        </Stack>
        {onPress && <Icon name={actionIcon} size={16} tone="gold" />}
      </Row>
    </Card>
  );
}
