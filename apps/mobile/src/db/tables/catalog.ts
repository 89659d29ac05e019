import { defineTable } from '../defineTable';
import { booleanColumn, column, columnGroup, type Fields } from '../fields';

export interface PartVersion {
  /** Of the stored list. */
  revision: number;
  /** Of the list that the server sent last, whether or not it was stored. */
  etag: string | null;
}

export interface CatalogVersion {
  id: 1;
  appVersion: string;
  exercises: PartVersion;
  themes: PartVersion;
}

export const catalogVersionTable = defineTable<CatalogVersion>('catalog_version', {
  id: column('id'),
  appVersion: column('app_version'),
  exercises: columnGroup({
    revision: column('exercises_revision'),
    etag: column('exercises_etag'),
  }),
  themes: columnGroup({ revision: column('themes_revision'), etag: column('themes_etag') }),
});

interface CatalogRow {
  id: string;
  position: number;
  retired: boolean;
  /** The entry as JSON text. */
  data: string;
}

const catalogFields: Fields<CatalogRow> = {
  id: column('id'),
  position: column('position'),
  retired: booleanColumn('retired'),
  data: column('data'),
};

export const exercisesTable = defineTable<CatalogRow & { custom: boolean }, 'custom' | 'retired'>(
  'exercises',
  {
    ...catalogFields,
    custom: booleanColumn('custom'),
  },
);

/** `data` holds a `World`, and `story` its `WorldStory`. */
export const themesTable = defineTable<CatalogRow & { story: string }>('themes', {
  ...catalogFields,
  story: column('story'),
});

export const formerNamesTable = defineTable<{ nameKey: string; exerciseId: string }>(
  'former_exercise_names',
  { nameKey: column('name_key'), exerciseId: column('exercise_id') },
);
