import type { Exercise } from '@tokkun/contract';
import type { ReactNode } from 'react';

import { Stack, Text } from '../../ui';
import { listParagraphs } from './instructionText';

const HEADINGS = ['Set up', 'Move', 'Watch out'];

/** The catalog writes three paragraphs, which get headings. A user's own text is shown as typed. */
export function Instructions({ exercise }: { exercise: Exercise }): ReactNode {
  const paragraphs = listParagraphs(exercise);
  const headed = exercise.videoId !== '' && paragraphs.length === HEADINGS.length;
  if (paragraphs.length === 0) {
    return <Text tone="muted">This is your own exercise. Edit it to add instructions.</Text>;
  }
  return (
    <Stack gap="md">
      {paragraphs.map((paragraph, index) => (
        <Stack key={index} gap="xs">
          {headed && (
            <Text variant="label" tone="accent">
              {HEADINGS[index]}
            </Text>
          )}
          <Text>{paragraph}</Text>
        </Stack>
      ))}
    </Stack>
  );
}
