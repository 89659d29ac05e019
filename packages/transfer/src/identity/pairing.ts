import type { Instant } from '@tokkun/rules';

import type { FileWorkout } from '../history/model';
import type { Source } from '../sources';
import type { Fingerprint } from './fingerprint';

export interface StoredSession {
  id: number;
  name: string;
  startedAt: Instant;
  /** `tokkun` if it was logged here. */
  source: Source;
}

export interface StoredWorkout {
  /** Null if the user deleted it. */
  session: StoredSession | null;
  /** As it stands, then as it was imported and before each edit. */
  versions: [Fingerprint, ...Fingerprint[]];
}

export interface IncomingWorkout {
  workout: FileWorkout;
  fingerprint: Fingerprint;
}

export interface Pair extends IncomingWorkout {
  stored: StoredWorkout;
  /** The version of `stored` that was compared. */
  version: Fingerprint;
}

/** The workouts on each side that have no partner yet. */
export interface Unpaired {
  incoming: Set<IncomingWorkout>;
  stored: Set<StoredWorkout>;
}

type Candidate = Pick<Pair, 'stored' | 'version'>;

/** Keeps pairing linear when thousands of workouts share a key. */
const MAX_COMPARISONS = 20;

/** Pairs workouts that have the same key and pass `isPair`, and removes them from `unpaired`. */
export function takePairs(
  unpaired: Unpaired,
  getKey: (fingerprint: Fingerprint, name: string) => string,
  isPair: (pair: Pair) => boolean,
): Pair[] {
  if (unpaired.incoming.size === 0 || unpaired.stored.size === 0) return [];
  const candidatesByKey = new Map<string, Candidate[]>();
  // Reversed, so that taking the oldest candidate shifts no others.
  for (const stored of [...unpaired.stored].reverse()) {
    for (const version of [...stored.versions].reverse()) {
      const key = getKey(version, stored.session?.name ?? '');
      const candidates = candidatesByKey.get(key);
      if (candidates) candidates.push({ stored, version });
      else candidatesByKey.set(key, [{ stored, version }]);
    }
  }

  const pairs: Pair[] = [];
  for (const incoming of unpaired.incoming) {
    const { workout, fingerprint } = incoming;
    const candidates = candidatesByKey.get(getKey(fingerprint, workout.name)) ?? [];
    const compared = takeUnpairedCandidates(candidates, unpaired.stored);
    const pair = compared
      .map(({ stored, version }) => ({ workout, fingerprint, stored, version }))
      .find(isPair);
    candidates.push(...compared.reverse());
    if (!pair) continue;
    unpaired.incoming.delete(incoming);
    unpaired.stored.delete(pair.stored);
    pairs.push(pair);
  }
  return pairs;
}

/** Pops from `candidates`, and drops those that have been paired since it was built. */
function takeUnpairedCandidates(
  candidates: Candidate[],
  unpaired: Set<StoredWorkout>,
): Candidate[] {
  const taken: Candidate[] = [];
  while (taken.length < MAX_COMPARISONS) {
    const candidate = candidates.pop();
    if (!candidate) break;
    if (unpaired.has(candidate.stored)) taken.push(candidate);
  }
  return taken;
}
