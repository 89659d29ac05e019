import { useNavigation } from '@react-navigation/native';
import takeWhile from 'lodash/takeWhile';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { readScene } from '../../queries/game/readScene';
import { ListGroup, ListRow, Stack } from '../../ui';
import { formatCount } from '../../utils/format';
import { useRead } from '../data';
import { POSTER_HEIGHT } from './Poster';
import { SceneCard } from './SceneCard';

/** Offers the scene `sceneId`, and any earlier ones that have not been seen. It reads its own data. */
export function UnlockedScene({ sceneId }: { sceneId: string }): ReactNode {
  const navigation = useNavigation();
  const { data: view, isPending } = useRead(readScene, sceneId);
  if (isPending) return <View style={{ height: POSTER_HEIGHT }} />;
  if (!view) return null;

  const earlierScenes = takeWhile(view.story.scenes, ({ id }) => id !== view.scene.id);
  const unseenScenes = earlierScenes.filter(({ status }) => status === 'new');
  const [firstUnseen] = unseenScenes;
  return (
    <Stack gap="sm">
      <SceneCard {...view} />
      {firstUnseen && (
        <ListGroup>
          <ListRow
            icon="play-back"
            title={`Catch up first: ${firstUnseen.title}`}
            subtitle={`${formatCount(unseenScenes.length, 'earlier scene')} not seen yet`}
            onPress={() => navigation.navigate('Scene', { sceneId: firstUnseen.id })}
          />
        </ListGroup>
      )}
    </Stack>
  );
}
