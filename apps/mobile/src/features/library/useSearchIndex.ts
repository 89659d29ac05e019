import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { useMemo } from 'react';

import type { Catalog } from '../../account/catalog';
import type { StoredExercise } from '../../db/catalogRepo';
import { useCatalog } from '../data';
import { indexExercises, type SearchIndex } from './search';

const indexes = new WeakMap<Catalog, SearchIndex<StoredExercise>>();

function indexOf(catalog: Catalog): SearchIndex<StoredExercise> {
  const index =
    indexes.get(catalog) ??
    indexExercises(
      sortBy(catalog.exercises, [({ custom }) => !custom, ({ name }) => name.toLowerCase()]),
    );
  indexes.set(catalog, index);
  return index;
}

/** `firstIds`, the user's own exercises and then the catalog's by name; or else `only`, in order. */
export function useSearchIndex(
  only?: readonly { id: string }[],
  firstIds?: readonly string[],
): SearchIndex<StoredExercise> {
  const index = indexOf(useCatalog());
  return useMemo(() => {
    const entries = new Map(index.map((entry) => [entry.exercise.id, entry]));
    if (only) return only.flatMap(({ id }) => entries.get(id) ?? []);
    return union(
      firstIds?.flatMap((id) => entries.get(id) ?? []),
      index,
    );
  }, [index, only, firstIds]);
}
