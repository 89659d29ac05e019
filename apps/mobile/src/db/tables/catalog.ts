import { defineTable } from '../defineTable';
import { booleanColumn, column, type Fields } from '../fields';

export interface CatalogVersion {
  id: 1;
  appVersion: string;
  exercises: string | null;
  themes: string | null;
}

export const catalogVersionTable = defineTable<CatalogVersion>('catalog_version', {
  id: column('id'),
  appVersion: column('app_version'),
  exercises: column('exercises_etag'),
  themes: column('themes_etag'),
});

export interface CatalogRow {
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

export const themesTable = defineTable<CatalogRow>('themes', catalogFields);
