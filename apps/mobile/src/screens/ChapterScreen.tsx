import { getChapterSceneId } from '@tokkun/rules';
import type { ReactNode } from 'react';

import { Loaded, useRead } from '../features/data';
import { useHero } from '../features/hero/useHero';
import { AccessPrompt } from '../features/home/prompts/AccessPrompt';
import { buildFrames } from '../features/story/buildFrames';
import { LockedNotice } from '../features/story/LockedNotice';
import { ObjectiveCard } from '../features/story/ObjectiveCard';
import { PageTurner } from '../features/story/PageTurner';
import { SceneCard } from '../features/story/SceneCard';
import { Transcript } from '../features/story/Transcript';
import type { ScreenProps } from '../navigation/types';
import { readScene } from '../queries/game/readScene';
import { useTerms } from '../theme/useTerms';
import { useWorld } from '../theme/WorldProvider';
import { Header, Screen, Section } from '../ui';

export function ChapterScreen({ navigation, route }: ScreenProps<'Chapter'>): ReactNode {
  const { number } = route.params;
  const world = useWorld();
  const hero = useHero();
  return (
    <Screen
      // A turned page starts at its top.
      key={number}
      header={<Header title={`${useTerms().capitalTerm('chapter')} ${number}`} />}
    >
      <Loaded read={useRead(readScene, getChapterSceneId(number))}>
        {(view) => {
          const chapter = view?.story.chapters[view.scene.index];
          if (!view || !chapter) return <LockedNotice />;
          return (
            <>
              <SceneCard {...view} />
              <ObjectiveCard chapter={chapter} />
              {chapter.status === 'active' && <AccessPrompt />}
              <Section title="Read as text">
                <Transcript frames={buildFrames(view.script, world, hero?.name)} />
              </Section>
              <PageTurner chapter={chapter} onTurn={(to) => navigation.setParams({ number: to })} />
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
