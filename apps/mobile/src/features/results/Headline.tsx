import type { ReactNode } from 'react';

import { Stack, Text } from '../../ui';

interface HeadlineProps {
  label?: string;
  title: string;
  line?: string;
}

export function Headline({ label, title, line }: HeadlineProps): ReactNode {
  return (
    <Stack gap="xs">
      {label && (
        <Text variant="label" tone="accent" center>
          {label}
        </Text>
      )}
      <Text variant="title" center>
        {title}
      </Text>
      {line && (
        <Text tone="muted" center>
          {line}
        </Text>
      )}
    </Stack>
  );
}
