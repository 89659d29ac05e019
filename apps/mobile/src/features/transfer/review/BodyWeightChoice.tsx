import { formatWeight } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { useUnit } from '../../data';
import { Question, type Option } from '../Question';
import type { ReviewSectionProps } from './reviewProps';

const OPTIONS: Option<boolean>[] = [
  { value: true, title: 'Yes, my body weight', description: 'Keep only what I added to it' },
  { value: false, title: 'No, added weight', description: 'Keep the weights as they are' },
];

export function BodyWeightChoice({ preview, onChange }: ReviewSectionProps): ReactNode {
  const unit = useUnit();
  const question = preview.bodyWeightQuestion;
  if (!question) return null;
  return (
    <Question
      title={`Is ${formatWeight(question.weightKg, unit)} your body weight?`}
      detail={`The file has about this much on ${question.exercises.map(({ name }) => name).join(', ')}.`}
      options={OPTIONS}
      value={preview.choices.includesBodyWeight ?? undefined}
      onChange={(includesBodyWeight) => onChange({ includesBodyWeight })}
    />
  );
}
