import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { StoryView } from '../../queries/game/readStory';
import { useWorld } from '../../theme/WorldProvider';
import { Stack, Text } from '../../ui';
import { ChapterStop } from './ChapterStop';

export function StoryPath({ chapters, chaptersDone, paused }: StoryView): ReactNode {
  const { name, premise } = useWorld();
  return (
    <>
      <Stack gap="xs">
        <Text variant="label" tone="accent">
          {chaptersDone} of {chapters.length} complete{paused && ' · paused'}
        </Text>
        <Text variant="title">{name}</Text>
        <Text tone="muted">{premise}</Text>
      </Stack>
      <View>
        {chapters.map((chapter) => (
          <ChapterStop key={chapter.number} chapter={chapter} />
        ))}
      </View>
    </>
  );
}
