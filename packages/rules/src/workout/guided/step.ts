import type { Exercise } from '@tokkun/contract';

import type { ExerciseLookup } from '../../plan/model';
import type { SessionExercise, SessionSet } from '../model';
import { getSide, hasSetPerSide, type Side } from '../sides';
import {
  getRestSecondsAfterSet,
  getSupersetName,
  listSuperset,
  type RoundProgress,
} from '../supersets';
import type { GuidedSession } from './playOrder';

/** "2 of 3". */
export interface Ordinal {
  number: number;
  count: number;
}

/** One set, with its position in the session. */
export interface GuidedStep<Entry extends SessionExercise = SessionExercise> {
  entry: Entry;
  exercise: Exercise;
  set: SessionSet;
  side: Side | null;
  exerciseOrdinal: Ordinal;
  /** Both sides share a number. Warm-ups and working sets are counted apart. */
  setOrdinal: Ordinal;
  /** Null outside a superset or circuit, and for a warm-up set. */
  round: (Ordinal & { groupName: string }) | null;
  /** The rest that its tick will start. */
  restSeconds: number;
}

function countRounds(sets: readonly SessionSet[], exercise: Exercise): number {
  return hasSetPerSide(exercise) ? Math.ceil(sets.length / 2) : sets.length;
}

const listWorkingSets = ({ sets }: SessionExercise): SessionSet[] =>
  sets.filter((set) => !set.warmUp);

/** Reads the round from the whole group, as an exercise that was swapped in has fewer sets. */
function getRound(
  group: readonly SessionExercise[],
  entry: SessionExercise,
  setOrdinal: Ordinal,
  getExercise: ExerciseLookup,
): Ordinal {
  const ordinals = group.map((member, index) => {
    if (member === entry) return setOrdinal;
    const exercise = getExercise(member.exerciseId);
    const sets = listWorkingSets(member);
    const tickedSets = sets.filter((set) => set.done);
    const count = countRounds(sets, exercise);
    const number = countRounds(tickedSets, exercise) + (index > group.indexOf(entry) ? 1 : 0);
    return { number: Math.min(number, count), count };
  });
  return {
    number: Math.max(...ordinals.map(({ number }) => number)),
    count: Math.max(...ordinals.map(({ count }) => count)),
  };
}

function predictRestSeconds(
  { exercises, skips }: GuidedSession,
  group: readonly SessionExercise[],
  { entry, set, side }: Pick<GuidedStep, 'entry' | 'set' | 'side'>,
  getExercise: ExerciseLookup,
): number {
  const isPlayed = ({ id, done }: SessionSet): boolean =>
    done || id === set.id || skips.some(({ setId }) => setId === id);
  const nextSet = entry.sets[entry.sets.indexOf(set) + 1];
  // Both sides belong to one round, and a superset rests only after a round.
  if (group.length > 1 && side === 'left' && nextSet && !isPlayed(nextSet)) return 0;

  function getProgress(member: SessionExercise): RoundProgress {
    const exercise = getExercise(member.exerciseId);
    return {
      position: exercises.indexOf(member),
      ticked: countRounds(listWorkingSets(member).filter(isPlayed), exercise),
      total: countRounds(listWorkingSets(member), exercise),
    };
  }
  return getRestSecondsAfterSet({
    warmUp: set.warmUp,
    restSeconds: entry.restSeconds,
    progress: getProgress(entry),
    partners: group.filter((member) => member !== entry).map(getProgress),
  });
}

/** Null if the session has no set with `setId`. */
export function findStep<Entry extends SessionExercise>(
  session: Omit<GuidedSession, 'exercises'> & { exercises: Entry[] },
  setId: number | undefined,
  getExercise: ExerciseLookup,
): GuidedStep<Entry> | null {
  const { exercises } = session;
  const entry = exercises.find(({ sets }) => sets.some(({ id }) => id === setId));
  const set = entry?.sets.find(({ id }) => id === setId);
  if (!entry || !set) return null;

  const exercise = getExercise(entry.exerciseId);
  const group = listSuperset(exercises, entry);
  const similarSets = entry.sets.filter(({ warmUp }) => warmUp === set.warmUp);
  const setOrdinal = {
    number: countRounds(similarSets.slice(0, similarSets.indexOf(set) + 1), exercise),
    count: countRounds(similarSets, exercise),
  };
  const side = getSide(exercise, entry.sets.indexOf(set));
  const hasRounds = group.length > 1 && !set.warmUp;
  return {
    entry,
    exercise,
    set,
    side,
    exerciseOrdinal: { number: exercises.indexOf(entry) + 1, count: exercises.length },
    setOrdinal,
    round: hasRounds
      ? {
          ...getRound(group, entry, setOrdinal, getExercise),
          groupName: getSupersetName(group.length),
        }
      : null,
    restSeconds: predictRestSeconds(session, group, { entry, set, side }, getExercise),
  };
}
