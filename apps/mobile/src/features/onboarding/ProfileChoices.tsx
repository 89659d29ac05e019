import { EXPERIENCES, GOALS, type Experience, type Goal } from '@tokkun/contract';
import type { ReactNode } from 'react';

import { ChoiceCard, Stack, type IconName } from '../../ui';
import { GOAL_LABELS, labelOf } from '../../utils/labels';

export interface ChoiceProps<Value> {
  value: Value | undefined;
  onChange(value: Value): void;
}

type Explained<Option extends string> = Record<Option, { icon: IconName; description: string }>;

const GOAL_DETAILS: Explained<Goal> = {
  strength: { icon: 'barbell-outline', description: 'Lift heavier, with longer rests.' },
  muscle: { icon: 'body-outline', description: 'Build size and shape.' },
  'fat-loss': { icon: 'flame-outline', description: 'Brisk lifting and more cardio.' },
  general: { icon: 'heart-outline', description: 'Some of everything, to feel better every day.' },
};

const EXPERIENCE_DETAILS: Explained<Experience> = {
  beginner: { icon: 'leaf-outline', description: 'New to training, or back after a long break.' },
  intermediate: { icon: 'flash-outline', description: 'Six months or more of steady training.' },
  advanced: {
    icon: 'trophy-outline',
    description: 'Years of training, and sure of the big lifts.',
  },
};

export function GoalChoice({ value, onChange }: ChoiceProps<Goal>): ReactNode {
  return (
    <Stack role="radiogroup" aria-label="Goal" gap="sm">
      {GOALS.map((goal) => (
        <ChoiceCard
          key={goal}
          title={GOAL_LABELS[goal]}
          {...GOAL_DETAILS[goal]}
          selected={goal === value}
          onSelect={() => onChange(goal)}
        />
      ))}
    </Stack>
  );
}

export function ExperienceChoice({ value, onChange }: ChoiceProps<Experience>): ReactNode {
  return (
    <Stack role="radiogroup" aria-label="Experience" gap="sm">
      {EXPERIENCES.map((level) => (
        <ChoiceCard
          key={level}
          title={labelOf(level)}
          {...EXPERIENCE_DETAILS[level]}
          selected={level === value}
          onSelect={() => onChange(level)}
        />
      ))}
    </Stack>
  );
}
