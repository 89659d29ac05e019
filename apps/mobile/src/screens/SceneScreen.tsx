import type { ReactNode } from 'react';

import { markSceneSeen } from '../actions/game/markSceneSeen';
import { Loaded, useAction, useRead } from '../features/data';
import { useHero } from '../features/hero/useHero';
import { LockedNotice } from '../features/story/LockedNotice';
import { ScenePlayer } from '../features/story/player/ScenePlayer';
import type { ScreenProps } from '../navigation/types';
import { readScene } from '../queries/game/readScene';
import { Header, Screen, Spinner } from '../ui';

export function SceneScreen({ navigation, route }: ScreenProps<'Scene'>): ReactNode {
  const read = useRead(readScene, route.params.sceneId);
  const hero = useHero();
  const markSeen = useAction(markSceneSeen);

  if (read.isError || read.data === null) {
    return (
      <Screen header={<Header title="Scene" />}>
        <Loaded read={read}>{() => <LockedNotice />}</Loaded>
      </Screen>
    );
  }
  if (!read.data || !hero) return <Spinner />;

  const { id, kind, status } = read.data.scene;
  return (
    <ScenePlayer
      key={id}
      {...read.data}
      hero={hero}
      onSeen={() => status === 'new' && markSeen.run(id)}
      onEnd={kind === 'finale' ? () => navigation.replace('Finale') : undefined}
      onPlay={(sceneId) => navigation.setParams({ sceneId })}
      onClose={() => navigation.goBack()}
    />
  );
}
