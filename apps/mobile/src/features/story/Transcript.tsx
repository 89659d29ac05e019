import type { ReactNode } from 'react';

import { Stack, Text } from '../../ui';
import type { Frame } from './buildFrames';
import { SPEAKER_TONES } from './sceneText';

/** A scene as a page of text. */
export function Transcript({ frames }: { frames: Frame[] }): ReactNode {
  return (
    <Stack gap="lg">
      {frames.map(({ speaker, text }, index) => (
        <Stack key={index} accessible>
          {speaker && (
            <Text variant="figure" tone={SPEAKER_TONES[speaker.kind]}>
              {speaker.name}
            </Text>
          )}
          <Text variant="prose">{speaker ? `“${text}”` : text}</Text>
        </Stack>
      ))}
    </Stack>
  );
}
