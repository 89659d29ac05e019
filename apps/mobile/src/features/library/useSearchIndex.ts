import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { useEffect, useMemo } from 'react';

import type { Catalog } from '../../account/catalog';
import type { StoredExercise } from '../../db/catalogRepo';
import { useCatalog } from '../data';
import { indexExercises, type SearchIndex } from './search';

const INDEX_DELAY_MS = 100;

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
  useEffect(() => {
    // Builds the text index after the list is drawn and before the first keystroke.
    const timer = setTimeout(index.getTextSearch, INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [index]);

  return useMemo(() => {
    const exercisesById = new Map(index.exercises.map((exercise) => [exercise.id, exercise]));
    const listedIds = only?.map(({ id }) => id) ?? firstIds ?? [];
    const listed = listedIds.flatMap((id) => exercisesById.get(id) ?? []);
    return { ...index, exercises: only ? listed : union(listed, index.exercises) };
  }, [index, only, firstIds]);
}
