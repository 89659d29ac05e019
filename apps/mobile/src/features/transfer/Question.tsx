import type { ReactNode } from 'react';

import { ChoiceCard, Stack, Text } from '../../ui';

export interface Option<Value> {
  value: Value;
  title: string;
  description: string;
}

interface QuestionProps<Value> {
  title: string;
  detail: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

export function Question<Value>(props: QuestionProps<Value>): ReactNode {
  return (
    <Stack gap="md">
      <Stack gap="xs">
        <Text variant="heading" role="heading">
          {props.title}
        </Text>
        <Text tone="muted">{props.detail}</Text>
      </Stack>
      <Stack gap="sm" role="radiogroup" aria-label={props.title}>
        {props.options.map(({ value, ...text }) => (
          <ChoiceCard
            key={text.title}
            {...text}
            selected={value === props.value}
            onSelect={() => props.onChange(value)}
          />
        ))}
      </Stack>
    </Stack>
  );
}
