import { exercises as bundledExercises, themes as bundledThemes } from '@tokkun/content';
import type { Theme } from '@tokkun/contract';

import {
  markBundledCatalog,
  readCatalogVersion,
  readExercises,
  readThemes,
  replaceCatalogPart,
  type StoredExercise,
} from '../db/catalogRepo';
import type { Database, Sql } from '../db/database';

export interface Catalog {
  /** What can be chosen today: published exercises in the planner's order, then the user's own. */
  exercises: StoredExercise[];
  /** Finds retired exercises too. Throws for an id that was never stored. */
  exercise(id: string): StoredExercise;
  hasExercise(id: string): boolean;
  themes: Theme[];
  /** Finds retired worlds too, and gives the first world for one that this phone has never had. */
  theme(id: string | null): Theme;
}

/** Writes the catalog that ships with the app, once per version of the app. */
export async function installBundledCatalog(db: Database, appVersion: string): Promise<void> {
  const version = await db.read(readCatalogVersion);
  if (version?.appVersion === appVersion) return;
  await db.write(async (sql) => {
    await replaceCatalogPart(sql, 'exercises', bundledExercises);
    await replaceCatalogPart(sql, 'themes', bundledThemes);
    await markBundledCatalog(sql, appVersion);
  });
}

export async function readCatalog(sql: Sql): Promise<Catalog> {
  const exercises = await readExercises(sql);
  const themes = await readThemes(sql);
  const exercisesById = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  const currentThemes = themes.filter((theme) => !theme.retired);
  const [firstTheme] = currentThemes;
  if (!firstTheme) throw new Error('The stored catalog has no worlds');

  return {
    exercises: exercises.filter((exercise) => !exercise.retired),
    exercise(id) {
      const exercise = exercisesById.get(id);
      if (!exercise) throw new Error(`Unknown exercise ${id}`);
      return exercise;
    },
    hasExercise: (id) => exercisesById.has(id),
    themes: currentThemes,
    theme: (id) => themes.find((theme) => theme.id === id) ?? firstTheme,
  };
}
