import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { exerciseSchema, missionSchema } from '@tokkun/contract';
import type { Exercise, Mission, Theme } from '@tokkun/contract';

import type { Fault } from './entry';
import { matchBundle } from './reading/matchBundle';
import { readLists } from './reading/readLists';
import { readThemes } from './reading/readThemes';
import { checkExercises } from './rules/exercises';
import { checkMissions } from './rules/missions';
import { checkProgressions } from './rules/progressions';
import { checkThemes } from './rules/themes';

/** The lists are in the order that the app bundles, and complete only if there are no faults. */
export interface CheckedContent {
  faults: Fault[];
  exercises: Exercise[];
  themes: Theme[];
  missions: Mission[];
}

export function checkExercisesAndMissions(directory: string): Omit<CheckedContent, 'themes'> {
  const exerciseDirectory = join(directory, 'exercises');
  const missionDirectory = join(directory, 'missions');
  const exercises = matchBundle(exerciseDirectory, readLists(exerciseDirectory, exerciseSchema));
  const missions = matchBundle(missionDirectory, readLists(missionDirectory, missionSchema));

  // While an exercise is unreadable, every link to it would be reported as broken too.
  const linkFaults =
    exercises.faults.length > 0
      ? []
      : [
          ...checkProgressions(exercises.entries),
          ...checkMissions(missions.entries, exercises.entries),
        ];

  return {
    faults: [
      ...exercises.faults,
      ...checkExercises(exercises.entries),
      ...missions.faults,
      ...linkFaults,
    ],
    exercises: exercises.entries.map((entry) => entry.value),
    missions: missions.entries.map((entry) => entry.value),
  };
}

export function checkWorlds(directory: string): Pick<CheckedContent, 'faults' | 'themes'> {
  const themeDirectory = join(directory, 'themes');
  const { faults, entries } = matchBundle(themeDirectory, readThemes(themeDirectory));
  return {
    faults: [...faults, ...checkThemes(entries)],
    themes: entries.map((entry) => entry.value),
  };
}

export function checkContent(directory: string): CheckedContent {
  const missingPaths = ['exercises', 'missions', 'themes']
    .map((name) => join(directory, name))
    .filter((path) => !existsSync(path));
  if (missingPaths.length > 0) {
    const faults = missingPaths.map((path) => `${path}: There is no such folder`);
    return { faults, exercises: [], themes: [], missions: [] };
  }

  const { faults, exercises, missions } = checkExercisesAndMissions(directory);
  const { faults: worldFaults, themes } = checkWorlds(directory);
  return { faults: [...faults, ...worldFaults], exercises, themes, missions };
}
