import type { Matcher } from '../matching/matchExercises';
import { createFileFingerprint, haveSameContent, type Fingerprint } from './fingerprint';
import { takePairs, type IncomingWorkout, type Pair, type Unpaired } from './pairing';

const getSetCount = ({ counts }: Fingerprint): number => counts[0];

/** `incoming` with only its sets from index `start` up to `end`, counted across its entries. */
function sliceSets(
  incoming: IncomingWorkout,
  match: Matcher,
  start: number,
  end = Infinity,
): IncomingWorkout {
  let offset = 0;
  const entries = incoming.workout.entries.flatMap((entry) => {
    const sets = entry.sets.slice(Math.max(0, start - offset), Math.max(0, end - offset));
    offset += entry.sets.length;
    return sets.length > 0 ? { ...entry, sets } : [];
  });
  const workout = { ...incoming.workout, entries };
  return {
    workout,
    fingerprint: { ...createFileFingerprint(workout, match), start: incoming.fingerprint.start },
  };
}

/**
 * Pairs workouts whose leading sets are a stored workout, as a FitNotes day's are after a second
 * visit to the gym. Version 1.0.0 stored such added sets as a further workout with the same start,
 * so the rest is compared again, and only the last stored part is extended.
 */
export function takeExtensions(unpaired: Unpaired, match: Matcher): Pair[] {
  const isPrefix = (pair: Pair): boolean =>
    getSetCount(pair.version) < getSetCount(pair.fingerprint) &&
    haveSameContent(pair.version, sliceSets(pair, match, 0, getSetCount(pair.version)).fingerprint);
  const pairs = takePairs(unpaired, ({ start }) => start, isPrefix);
  if (pairs.length === 0) return [];

  const rests = pairs.map((pair) => ({
    pair,
    rest: sliceSets(pair, match, getSetCount(pair.version)),
  }));
  const unpairedRests = {
    stored: unpaired.stored,
    incoming: new Set(rests.map(({ rest }) => rest)),
  };
  takePairs(
    unpairedRests,
    ({ start }) => start,
    ({ version, fingerprint }) => haveSameContent(version, fingerprint),
  );
  const laterParts = takeExtensions(unpairedRests, match);
  return rests
    .flatMap(({ pair, rest }) => (unpairedRests.incoming.has(rest) ? pair : []))
    .concat(laterParts);
}
