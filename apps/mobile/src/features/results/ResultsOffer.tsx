import type { ComponentType, ReactNode } from 'react';

import type { SessionResult } from '../../actions/workout';
import { RoutineUpdateOffer } from '../routines/RoutineUpdateOffer';
import { SaveAsRoutineButton } from '../routines/SaveAsRoutineButton';
import { FinisherOrSceneOffer } from './FinisherOrSceneOffer';

interface OfferProps {
  result: SessionResult;
  /** The next offer. A source returns it when it has nothing to offer, or has been answered. */
  fallback: ReactNode;
}

/** Highest priority first. */
const OFFER_SOURCES: readonly ComponentType<OfferProps>[] = [
  RoutineOffer,
  FinisherOrSceneOffer,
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
