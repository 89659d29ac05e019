import { useNavigation } from '@react-navigation/native';
import type { StoryScene } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { Badge, Icon, Row, Text, Touchable } from '../../ui';
import { PathStop, stopRowStyle } from './PathStop';
import { useSceneLabel } from './sceneText';

/** Shows no title, since titles spoil twists. */
export function LockedRow({ label }: { label: string }): ReactNode {
  return (
    <Row accessible role="group" aria-label={`${label}, locked`} style={stopRowStyle}>
      <Text tone="muted" grow>
        {label}
      </Text>
      <Icon name="lock-closed" size={14} tone="muted" />
    </Row>
  );
}

/** The prologue, an interlude or the finale on the story's path. */
export function SceneStop({ scene }: { scene: StoryScene }): ReactNode {
  const navigation = useNavigation();
  const label = useSceneLabel(scene);
  if (scene.status === 'locked') {
    return (
      <PathStop isUnlocked={false} marker={<Icon name="ellipse" size={12} tone="control" />}>
        <LockedRow label={label} />
      </PathStop>
    );
  }
  const isNew = scene.status === 'new';
  return (
    <PathStop
      isUnlocked
      marker={<Icon name="play-circle" size={22} tone={isNew ? 'gold' : 'accent'} />}
    >
      <Touchable
        accessibilityHint="Plays the scene"
        onPress={() => navigation.navigate('Scene', { sceneId: scene.id })}
        style={stopRowStyle}
      >
        <Text grow>{scene.kind === 'interlude' ? scene.title : label}</Text>
        {isNew && <Badge label="New" tone="gold" />}
      </Touchable>
    </PathStop>
  );
}
