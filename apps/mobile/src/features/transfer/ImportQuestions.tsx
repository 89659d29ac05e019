import type { Unit } from '@tokkun/rules';
import { DATE_ORDERS, type Answers, type DateOrder } from '@tokkun/transfer';
import { useState, type ReactNode } from 'react';

import type { OpenedImport } from '../../actions/transfer';
import { Button, ChoiceCard, Stack, Text } from '../../ui';
import { formatDate } from '../../utils/format';
import { ImportPage } from './ImportPage';

interface Option<Value> {
  value: Value;
  title: string;
  description: string;
}

const UNIT_OPTIONS: Option<Unit>[] = [
  { value: 'kg', title: 'Kilograms (kg)', description: 'Distances in kilometres' },
  { value: 'lb', title: 'Pounds (lb)', description: 'Distances in miles' },
];

const ORDER_NAMES: Record<DateOrder, string> = {
  'day-first': 'The day comes first',
  'month-first': 'The month comes first',
};

interface ImportQuestionsProps {
  file: OpenedImport;
  onAnswer(file: OpenedImport, answers: Answers): void;
  onCancel(): void;
}

/** Nothing is chosen beforehand, since a wrong answer would pass unnoticed. */
export function ImportQuestions({ file, onAnswer, onCancel }: ImportQuestionsProps): ReactNode {
  const [unit, setUnit] = useState<Unit>();
  const [dateOrder, setDateOrder] = useState<DateOrder>();
  const { needsUnit } = file.numbers;
  const date = file.dates.question;

  return (
    <ImportPage
      footer={
        <>
          <Button
            label="Next"
            disabled={(needsUnit && !unit) || (date !== null && !dateOrder)}
            onPress={() => onAnswer(file, { unit, dateOrder })}
          />
          <Button label="Cancel" variant="plain" small onPress={onCancel} />
        </>
      }
    >
      {needsUnit && (
        <Question
          title="Which unit did you log in?"
          detail="This file does not say."
          options={UNIT_OPTIONS}
          value={unit}
          onChange={setUnit}
        />
      )}
      {date && (
        <Question
          title="Which date is this?"
          detail={`Line ${date.line} says ${date.text}.`}
          options={DATE_ORDERS.map((value) => ({
            value,
            title: formatDate(date[value], 'D MMMM YYYY'),
            description: ORDER_NAMES[value],
          }))}
          value={dateOrder}
          onChange={setDateOrder}
        />
      )}
    </ImportPage>
  );
}

interface QuestionProps<Value> {
  title: string;
  detail: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

function Question<Value extends string>(props: QuestionProps<Value>): ReactNode {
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
            key={value}
            {...text}
            selected={value === props.value}
            onSelect={() => props.onChange(value)}
          />
        ))}
      </Stack>
    </Stack>
  );
}
