import sortBy from 'lodash/sortBy';

import type { ExerciseLookup } from '../../plan/model';
import type { Session, SessionExercise } from '../model';
import { getSide } from '../sides';
import { findNextSet, listSuperset } from '../supersets';

export type GuidedSession = Pick<Session, 'exercises' | 'rest' | 'ticks' | 'skips'>;

/** The ids of the ticked and skipped sets, oldest first. */
function listPlayedSetIds({ ticks, skips }: GuidedSession): number[] {
  const events = [
    ...ticks.map(({ setId, tickedAt }) => ({ setId, time: tickedAt })),
    ...skips.map(({ setId, skippedAt }) => ({ setId, time: skippedAt })),
  ];
  return sortBy(events, 'time').map(({ setId }) => setId);
}

/** A warm-up that was passed over is of no use at the end of the session. */
function findPassedOverSetId(entries: readonly SessionExercise[]): number | undefined {
  return entries
    .filter(({ target }) => target?.part !== 'warm-up')
    .flatMap(({ sets }) => sets)
    .find((set) => !set.done && !set.warmUp)?.id;
}

/** Once `lastEntry` and its superset are complete, an earlier exercise that was begun comes first. */
function findUnfinishedSetId(
  entries: readonly SessionExercise[],
  lastEntry: SessionExercise,
): number | undefined {
  const isComplete = listSuperset(entries, lastEntry).every(({ sets }) =>
    sets.every(({ done }) => done),
  );
  const startedEntries = entries
    .slice(0, entries.indexOf(lastEntry))
    .filter(({ sets }) => sets.some(({ done }) => done));
  return isComplete ? findPassedOverSetId(startedEntries) : undefined;
}

function findSetIdAfter(
  playedSetIds: readonly number[],
  session: GuidedSession,
  getExercise: ExerciseLookup,
): number | undefined {
  const entries = session.exercises.map((entry) => ({
    ...entry,
    sets: entry.sets.map((set) => ({ ...set, done: set.done || playedSetIds.includes(set.id) })),
  }));
  const lastSetId = playedSetIds.at(-1);
  const lastEntry = entries.find(({ sets }) => sets.some(({ id }) => id === lastSetId));
  if (lastSetId === undefined || !lastEntry) return entries.flatMap(({ sets }) => sets)[0]?.id;

  const nextIndex = lastEntry.sets.findIndex(({ id }) => id === lastSetId) + 1;
  const nextInEntry = lastEntry.sets[nextIndex];
  const isSecondSide = getSide(getExercise(lastEntry.exerciseId), nextIndex) === 'right';
  if (isSecondSide && nextInEntry?.done === false) return nextInEntry.id;
  return (
    findUnfinishedSetId(entries, lastEntry) ??
    findNextSet(entries, lastSetId)?.id ??
    findPassedOverSetId(entries)
  );
}

/** The set being counted down, or else the one that follows the latest tick or skip. */
export function findCurrentSetId(
  session: GuidedSession,
  getExercise: ExerciseLookup,
): number | undefined {
  return (
    session.rest?.timedSetId ?? findSetIdAfter(listPlayedSetIds(session), session, getExercise)
  );
}

/** The set that becomes current once `currentSetId` is ticked. */
export function findUpcomingSetId(
  session: GuidedSession,
  currentSetId: number,
  getExercise: ExerciseLookup,
): number | undefined {
  return findSetIdAfter([...listPlayedSetIds(session), currentSetId], session, getExercise);
}
