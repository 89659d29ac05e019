import type { StoryScene } from '@tokkun/rules';
import findLast from 'lodash/findLast';
import { useState, type ReactNode } from 'react';

import type { SessionResult } from '../../actions/workout';
import { readStory } from '../../queries/game/readStory';
import { Button } from '../../ui';
import { useRead } from '../data';
import { UnlockedScene } from '../story/UnlockedScene';
import { FinisherOffer } from '../weekPlan/FinisherOffer';

/** A mission unlocks no scene, so it offers the latest one, which a finisher was taken ahead of. */
function findUnseenSceneId({ kind, game }: SessionResult, scenes: StoryScene[]): string | null {
  const scene =
    kind === 'mission'
      ? findLast(scenes, ({ status }) => status !== 'locked')
      : scenes.find(({ id }) => id === game.unlockedSceneId);
  return scene?.status === 'new' ? scene.id : null;
}

interface FinisherOrSceneOfferProps {
  result: SessionResult;
  /** Shown once neither is left to offer. */
  fallback: ReactNode;
}

/** Offers the finisher and the new scene one at a time, in the order that the user chooses. */
export function FinisherOrSceneOffer({ result, fallback }: FinisherOrSceneOfferProps): ReactNode {
  const [isSceneFirst, setIsSceneFirst] = useState(false);
  const { data: story, isPending } = useRead(readStory);
  if (isPending) return null;

  const sceneId = findUnseenSceneId(result, story?.scenes ?? []);
  const sceneOffer = sceneId === null ? null : <UnlockedScene sceneId={sceneId} />;
  if (sceneOffer && isSceneFirst) return sceneOffer;
  return (
    <FinisherOffer result={result} fallback={sceneOffer ?? fallback}>
      {sceneOffer && (
        <Button
          label="See the new scene first"
          variant="plain"
          small
          onPress={() => setIsSceneFirst(true)}
        />
      )}
    </FinisherOffer>
  );
}
