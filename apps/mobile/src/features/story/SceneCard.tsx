import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SceneView } from '../../queries/game/readScene';
import { radius, space } from '../../theme/tokens';
import { useWorld } from '../../theme/WorldProvider';
import { Icon, Row, Text, Touchable, WorldImage } from '../../ui';
import { buildFrames } from './buildFrames';
import { Poster, POSTER_FIGURE_WIDTH } from './Poster';
import { useSceneLabel } from './sceneText';

/** A still from a scene, which plays it when tapped. */
export function SceneCard({ scene, script }: Pick<SceneView, 'scene' | 'script'>): ReactNode {
  const navigation = useNavigation();
  const world = useWorld();
  const label = useSceneLabel(scene);
  const frames = buildFrames(script, world);
  const still = frames.find(({ figure }) => figure?.kind === 'cast');
  const isNew = scene.status === 'new';

  return (
    <Touchable onPress={() => navigation.navigate('Scene', { sceneId: scene.id })}>
      <Poster
        backdropId={(still ?? frames[0])?.backdropId}
        figure={
          still?.figure && (
            <WorldImage
              kind="cast"
              name={`${still.figure.id}-${still.figure.expression}`}
              width={POSTER_FIGURE_WIDTH}
            />
          )
        }
        label={isNew ? `New · ${label}` : label}
        title={scene.title}
      >
        <Row gap="xs" style={[styles.play, { backgroundColor: world.palette.accent }]}>
          <Icon name="play" size={14} tone="onBright" />
          <Text variant="strong" tone="onBright">
            Play scene
          </Text>
        </Row>
      </Poster>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  play: { borderRadius: radius.round, paddingHorizontal: space.md, paddingVertical: space.sm },
});
