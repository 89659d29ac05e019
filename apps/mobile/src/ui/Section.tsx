import type { ReactNode } from 'react';

import { Row, Stack } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  right?: ReactNode;
  children: ReactNode;
}

export function Section({ title, right, children }: SectionProps): ReactNode {
  return (
    <Stack gap="sm">
      <Row gap="sm">
        <Text variant="label" role="heading" grow>
          {title}
        </Text>
        {right}
      </Row>
      {children}
    </Stack>
  );
}
