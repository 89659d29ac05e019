import type { World } from '@tokkun/contract';
import memoize from 'lodash/memoize';
import once from 'lodash/once';

import {
  readExercises,
  readWorlds,
  type StoredExercise,
  type UnparsedEntry,
} from '../db/catalogRepo';
import type { Sql } from '../db/database';

export { installBundledCatalog } from './bundledCatalog';

/** An entry is parsed when it is first used, so prefer a lookup by id to a search of a list. */
export interface Catalog {
  /** What can be chosen today: published exercises in the planner's order, then the user's own. */
  readonly exercises: StoredExercise[];
  /** Finds retired exercises too. Throws for an id that was never stored. */
  exercise(id: string): StoredExercise;
  hasExercise(id: string): boolean;
  readonly themes: World[];
  /** Finds retired worlds too, and gives the first world for one that this phone has never had. */
  theme(id: string | null): World;
}

/** Each entry is parsed once, so that it keeps its identity between renders. */
function createParser<Entry>(): (row: UnparsedEntry<Entry>) => Entry {
  return memoize((row: UnparsedEntry<Entry>) => row.parse());
}

const isCurrent = ({ retired }: { retired: boolean }): boolean => !retired;

export async function readCatalog(sql: Sql): Promise<Catalog> {
  const exerciseRows = await readExercises(sql);
  const worldRows = await readWorlds(sql);
  const firstWorldRow = worldRows.find(isCurrent);
  if (!firstWorldRow) throw new Error('The stored catalog has no worlds');

  const exerciseRowsById = new Map(exerciseRows.map((row) => [row.id, row]));
  const parseExercise = createParser<StoredExercise>();
  const parseWorld = createParser<World>();
  const listExercises = once(() => exerciseRows.filter(isCurrent).map(parseExercise));
  const listWorlds = once(() => worldRows.filter(isCurrent).map(parseWorld));

  return {
    get exercises() {
      return listExercises();
    },
    exercise(id) {
      const row = exerciseRowsById.get(id);
      if (!row) throw new Error(`Unknown exercise ${id}`);
      return parseExercise(row);
    },
    hasExercise: (id) => exerciseRowsById.has(id),
    get themes() {
      return listWorlds();
    },
    theme: (id) => parseWorld(worldRows.find((row) => row.id === id) ?? firstWorldRow),
  };
}
