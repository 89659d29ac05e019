import findLast from 'lodash/findLast';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { StoryView } from '../../queries/game/readStory';
import { useWorld } from '../../theme/WorldProvider';
import { Stack, Text } from '../../ui';
import { ChapterStop } from './ChapterStop';
import { SceneStop } from './SceneStop';
import { describeNextUnlock } from './sceneText';
import { UnlockedScene } from './UnlockedScene';

export function StoryPath(story: StoryView): ReactNode {
  const { chapters, scenes, chaptersDone, paused } = story;
  const { name, premise } = useWorld();
  const [prologue, finale] = [scenes[0], scenes.at(-1)];
  const featuredScene =
    scenes.find(({ status }) => status === 'new') ??
    findLast(scenes, ({ status }) => status === 'seen');
  const nextUnlock = describeNextUnlock(story);
  return (
    <>
      <Stack gap="xs">
        <Text variant="label" tone="accent">
          {chaptersDone} of {chapters.length} complete{paused && ' · paused'}
        </Text>
        <Text variant="title">{name}</Text>
        <Text tone="muted">{premise}</Text>
      </Stack>
      <Stack gap="sm">
        {featuredScene && <UnlockedScene sceneId={featuredScene.id} />}
        {nextUnlock && (
          <Text variant="caption" center>
            {nextUnlock}
          </Text>
        )}
      </Stack>
      <View>
        {prologue && <SceneStop scene={prologue} />}
        {chapters.map((chapter) => (
          <ChapterStop
            key={chapter.number}
            chapter={chapter}
            scenes={scenes.filter(({ chapterNumber }) => chapterNumber === chapter.number)}
          />
        ))}
        {finale && <SceneStop scene={finale} />}
      </View>
    </>
  );
}
