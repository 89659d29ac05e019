import type { Unit } from '@tokkun/rules';
import { DATE_ORDERS, type Answers, type DateOrder } from '@tokkun/transfer';
import { useState, type ReactNode } from 'react';

import type { OpenedImport } from '../../actions/transfer';
import { Button } from '../../ui';
import { formatDate } from '../../utils/format';
import { ImportPage } from './ImportPage';
import { Question, type Option } from './Question';

const UNIT_OPTIONS: Option<Unit>[] = [
  { value: 'kg', title: 'Kilograms (kg)', description: 'A standard bar is 20' },
  { value: 'lb', title: 'Pounds (lb)', description: 'A standard bar is 45' },
];

const DISTANCE_OPTIONS: Option<Unit>[] = [
  { value: 'kg', title: 'Kilometres (km)', description: 'A marathon is 42.2' },
  { value: 'lb', title: 'Miles (mi)', description: 'A marathon is 26.2' },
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

/** `unit` and `dateOrder` have no default, because a wrong value would go unnoticed. */
export function ImportQuestions({ file, onAnswer, onCancel }: ImportQuestionsProps): ReactNode {
  const [unit, setUnit] = useState<Unit>();
  const [distanceSystem, setDistanceSystem] = useState<Unit>();
  const [dateOrder, setDateOrder] = useState<DateOrder>();
  const { needsUnit, hasUnitlessDistance } = file.numbers;
  const date = file.dates.question;

  return (
    <ImportPage
      footer={
        <>
          <Button
            label="Next"
            disabled={(needsUnit && !unit) || (date !== null && !dateOrder)}
            onPress={() => onAnswer(file, { unit, distanceSystem, dateOrder })}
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
      {unit && hasUnitlessDistance && (
        <Question
          title="And for distances?"
          detail="Your app may have its own setting for these."
          options={DISTANCE_OPTIONS}
          value={distanceSystem ?? unit}
          onChange={setDistanceSystem}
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
