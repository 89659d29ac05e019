import { HOUR } from '@tokkun/rules';
import intersection from 'lodash/intersection';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';

import type { Matcher } from '../matching/matchExercises';
import type { FileHistory, FileWorkout } from '../history/model';
import { UNNAMED_WORKOUT } from '../history/workoutHead';
import { takeExtensions } from './extensions';
import {
  createFileFingerprint,
  findUnitFactors,
  haveSameContent,
  type Fingerprint,
  type UnitFactors,
} from './fingerprint';
import { takePairs, type IncomingWorkout, type Pair, type StoredWorkout } from './pairing';

/** A stored workout that the file has another version of. */
export interface WorkoutChange {
  sessionId: number;
  workout: FileWorkout;
  /** The file only adds sets to it, so taking the change loses nothing. */
  onlyAddsSets: boolean;
  /** Set if the two differ only in their units. */
  unitFactors?: UnitFactors;
}

/** The file's workouts by how they relate to the history. Each list is oldest first. */
export interface Reconciliation {
  added: FileWorkout[];
  changed: WorkoutChange[];
  inOtherUnit: WorkoutChange[];
  /** The user deleted these in Tokkun. */
  deleted: FileWorkout[];
  knownCount: number;
}

const getCountsKey = ({ start, counts }: Fingerprint): string => [start, ...counts].join();

/** Each key is looser than the one before, so most workouts pair at their first comparison. */
const CONTENT_KEYS: ((fingerprint: Fingerprint, name: string) => string)[] = [
  (fingerprint) =>
    [getCountsKey(fingerprint), fingerprint.summedKg, ...fingerprint.exerciseIds].join(),
  (fingerprint) => [getCountsKey(fingerprint), fingerprint.summedKg].join(),
  (fingerprint, name) => [getCountsKey(fingerprint), name].join(),
  getCountsKey,
];

const isSame = ({ version, fingerprint }: Pair): boolean => haveSameContent(version, fingerprint);

function isRelated({ version, fingerprint }: Pair): boolean {
  const idLists = [version.exerciseIds, fingerprint.exerciseIds];
  return idLists.some((ids) => ids.length === 0) || intersection(...idLists).length > 0;
}

/** After travel, a start in UTC has another local time than it was stored with. */
function listIncoming(
  workouts: readonly FileWorkout[],
  stored: readonly StoredWorkout[],
  match: Matcher,
): IncomingWorkout[] {
  const starts = new Set(stored.flatMap(({ versions }) => versions.map(({ start }) => start)));
  const startsByInstant = new Map(
    stored.map(({ session, versions }) => [session?.startedAt, versions[0].start]),
  );
  return workouts.map((workout) => {
    const fingerprint = createFileFingerprint(workout, match);
    if (!starts.has(fingerprint.start)) {
      fingerprint.start = startsByInstant.get(workout.startedAt) ?? fingerprint.start;
    }
    return { workout, fingerprint };
  });
}

/** `stored` lists the history oldest first, and then the deleted workouts. */
export function reconcileWorkouts(
  { workouts, source }: Pick<FileHistory, 'workouts' | 'source'>,
  stored: readonly StoredWorkout[],
  match: Matcher,
): Reconciliation {
  if (stored.length === 0) {
    return { added: workouts, changed: [], inOtherUnit: [], deleted: [], knownCount: 0 };
  }
  const unpaired = {
    incoming: new Set(listIncoming(workouts, stored, match)),
    stored: new Set(stored),
  };
  const known = CONTENT_KEYS.flatMap((getKey) => takePairs(unpaired, getKey, isSame));
  const inOtherUnit = CONTENT_KEYS.slice(-2).flatMap((getKey) =>
    takePairs(unpaired, getKey, (pair) => !!findUnitFactors(pair.version, pair.fingerprint)),
  );
  const extended = takeExtensions(unpaired, match);
  const changed = [
    ...takePairs(
      unpaired,
      ({ start }, name) => `${start} ${name}`,
      ({ workout }) => workout.name !== UNNAMED_WORKOUT,
    ),
    ...takePairs(unpaired, ({ start }) => start, isRelated),
  ];

  // Equal sets at another start are a repeat, unless the file should have had the stored workout.
  const firstKnownStart = min(known.map(({ workout }) => workout.startedAt)) ?? Infinity;
  const isMoved = ({ stored: { session }, workout }: Pair): boolean =>
    session?.source === source &&
    (session.startedAt > firstKnownStart ||
      Math.abs(session.startedAt - workout.startedAt) <= HOUR);
  const moved = takePairs(
    unpaired,
    ({ counts }, name) => [...counts, name].join(),
    (pair) => isMoved(pair) && isSame(pair),
  );

  const result = {
    added: [...unpaired.incoming].map(({ workout }) => workout),
    changed: sortByStart([
      ...listChanges([...changed, ...moved], () => ({})),
      ...listChanges(extended, (pair) => ({
        onlyAddsSets: pair.version === pair.stored.versions[0],
      })),
    ]),
    inOtherUnit: sortByStart(
      listChanges(inOtherUnit, (pair) => ({
        unitFactors: findUnitFactors(pair.version, pair.fingerprint),
      })),
    ),
    deleted: sortByStart(
      [known, inOtherUnit, extended, changed].flat().filter((pair) => !pair.stored.session),
    ).map(({ workout }) => workout),
  };
  return { ...result, knownCount: workouts.length - Object.values(result).flat().length };
}

function sortByStart<Item extends { workout: FileWorkout }>(items: Item[]): Item[] {
  return sortBy(items, ({ workout }) => workout.startedAt);
}

function listChanges(
  pairs: readonly Pair[],
  describe: (pair: Pair) => Partial<WorkoutChange>,
): WorkoutChange[] {
  return pairs.flatMap((pair) => {
    const { session } = pair.stored;
    return session
      ? { sessionId: session.id, workout: pair.workout, onlyAddsSets: false, ...describe(pair) }
      : [];
  });
}
