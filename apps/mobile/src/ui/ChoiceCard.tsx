import type { ReactNode } from 'react';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface ChoiceCardProps {
  title: string;
  description: string;
  icon?: IconName;
  badge?: ReactNode;
  selected: boolean;
  onSelect(): void;
}

/** One option of several; put them in a Stack with the role "radiogroup". */
export function ChoiceCard({
  title,
  description,
  icon,
  badge,
  selected,
  onSelect,
}: ChoiceCardProps): ReactNode {
  const tone = selected ? 'accent' : 'muted';
  return (
    <Card
      role="radio"
      aria-checked={selected}
      tone={selected ? 'accent' : undefined}
      onPress={onSelect}
    >
      <Row gap="md">
        {icon && <Icon name={icon} size={28} tone={tone} />}
        <Stack grow>
          <Row gap="sm" wrap>
            <Text variant="figure">{title}</Text>
            {badge}
          </Row>
          <Text tone="muted">{description}</Text>
        </Stack>
        <Icon name={selected ? 'checkmark-circle' : 'ellipse-outline'} size={24} tone={tone} />
      </Row>
    </Card>
  );
}
