import type { Exercise } from '@tokkun/contract';

import type { Account } from '../../account/account';
import { readActiveSession } from '../../db/sessionReadRepo';

export interface MissionSet {
  id: number;
  exercise: Exercise;
  seconds: number;
  /** Null unless the exercise is done one side at a time. */
  side: 'Left' | 'Right' | null;
  done: boolean;
}

export interface MissionView {
  name: string;
  sets: MissionSet[];
}

const sideOf = (index: number): MissionSet['side'] => (index % 2 === 0 ? 'Left' : 'Right');

/** The mission in progress as one run of sets, or null when there is none. */
export async function readMission(account: Account): Promise<MissionView | null> {
  const session = await account.db.read(readActiveSession);
  if (session?.kind !== 'mission') return null;
  const sets = session.exercises.flatMap((entry) => {
    const exercise = account.catalog.getState().exercise(entry.exerciseId);
    return entry.sets.map(({ id, seconds, done }, index) => ({
      id,
      exercise,
      seconds: seconds ?? 0,
      side: exercise.perSide ? sideOf(index) : null,
      done,
    }));
  });
  return { name: session.name, sets };
}
