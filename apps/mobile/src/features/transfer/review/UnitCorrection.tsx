import type { WorkoutChange } from '@tokkun/transfer';
import findLast from 'lodash/findLast';
import type { ReactNode } from 'react';

import { Card, Text } from '../../../ui';
import { formatCount } from '../../../utils/format';
import { BinaryChoice } from './BinaryChoice';
import type { ReviewSectionProps } from './reviewProps';
import { WorkoutDifferences } from './WorkoutDifferences';

const TITLE = 'Correct the unit?';

const startsWithWeight = ({ workout }: WorkoutChange): boolean =>
  !!workout.entries[0]?.sets[0]?.weightKg;

export function UnitCorrection({ preview, onChange }: ReviewSectionProps): ReactNode {
  const { inOtherUnit } = preview.reconciliation;
  const example = findLast(inOtherUnit, startsWithWeight) ?? inOtherUnit.at(-1);
  if (!example) return null;
  return (
    <Card gap="sm">
      <Text variant="subtitle" role="heading">
        {TITLE}
      </Text>
      <Text tone="muted">
        Your history has {formatCount(inOtherUnit.length, 'workout')} from this file in another
        unit. For example:
      </Text>
      <WorkoutDifferences preview={preview} change={example} maxCount={1} />
      <BinaryChoice
        label={TITLE}
        noLabel="Keep mine"
        yesLabel="Correct the unit"
        value={preview.choices.correctsUnits}
        onChange={(correctsUnits) => onChange({ correctsUnits })}
      />
    </Card>
  );
}
