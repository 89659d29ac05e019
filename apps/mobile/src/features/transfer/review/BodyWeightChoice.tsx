import { formatWeight } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { Card, Text } from '../../../ui';
import { useUnit } from '../../data';
import { BinaryChoice } from './BinaryChoice';
import type { ReviewSectionProps } from './reviewProps';

export function BodyWeightChoice({ preview, onChange }: ReviewSectionProps): ReactNode {
  const unit = useUnit();
  const question = preview.bodyWeightQuestion;
  if (!question) return null;
  const title = `Is ${formatWeight(question.weightKg, unit)} your body weight?`;
  return (
    <Card gap="sm">
      <Text variant="subtitle" role="heading">
        {title}
      </Text>
      <Text tone="muted">
        The file has about this much on {question.exercises.map(({ name }) => name).join(', ')}.
        Tokkun counts only the weight that you add.
      </Text>
      <BinaryChoice
        label={title}
        noLabel="No, I added it"
        yesLabel="Yes, body weight"
        value={preview.choices.includesBodyWeight}
        onChange={(includesBodyWeight) => onChange({ includesBodyWeight })}
      />
    </Card>
  );
}
