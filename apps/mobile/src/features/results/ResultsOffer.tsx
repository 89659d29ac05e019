import type { ComponentType, ReactNode } from 'react';

import type { SessionResult } from '../../actions/workout';
import { readScene } from '../../queries/game/readScene';
import { useRead } from '../data';
import { RoutineUpdateOffer } from '../routines/RoutineUpdateOffer';
import { SaveAsRoutineButton } from '../routines/SaveAsRoutineButton';
import { UnlockedScene } from '../story/UnlockedScene';
import { FinisherOffer } from '../weekPlan/FinisherOffer';

interface OfferProps {
  result: SessionResult;
  /** The next offer. A source returns it when it has nothing to offer, or has been answered. */
  fallback: ReactNode;
}

/** Highest priority first. */
const OFFER_SOURCES: readonly ComponentType<OfferProps>[] = [
  RoutineOffer,
  FinisherOffer,
  SceneOffer,
  SaveRoutineOffer,
];

/** Shows at most one offer. */
export function ResultsOffer({ result }: { result: SessionResult }): ReactNode {
  return OFFER_SOURCES.reduceRight<ReactNode>(
    (fallback, Source) => <Source result={result} fallback={fallback} />,
    null,
  );
}

function RoutineOffer({ result, fallback }: OfferProps): ReactNode {
  return <RoutineUpdateOffer performed={result.performedRoutine} fallback={fallback} />;
}

function SaveRoutineOffer({ result, fallback }: OfferProps): ReactNode {
  return result.kind === 'free' ? <SaveAsRoutineButton sessionId={result.sessionId} /> : fallback;
}

function SceneOffer({ result, fallback }: OfferProps): ReactNode {
  const sceneId = result.game.unlockedSceneId;
  return sceneId ? <UnseenScene sceneId={sceneId} fallback={fallback} /> : fallback;
}

function UnseenScene({ sceneId, fallback }: { sceneId: string; fallback: ReactNode }): ReactNode {
  const { data: view, isPending } = useRead(readScene, sceneId);
  return isPending || view?.scene.status === 'new' ? <UnlockedScene sceneId={sceneId} /> : fallback;
}
