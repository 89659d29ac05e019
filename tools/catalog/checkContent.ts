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

export function checkContent(folder: string): CheckedContent {
  const folders = {
    exercises: join(folder, 'exercises'),
    missions: join(folder, 'missions'),
    themes: join(folder, 'themes'),
  };
  const missing = Object.values(folders).filter((path) => !existsSync(path));
  if (missing.length > 0) {
    const faults = missing.map((path) => `${path}: There is no such folder`);
    return { faults, exercises: [], themes: [], missions: [] };
  }

  const exercises = matchBundle(folders.exercises, readLists(folders.exercises, exerciseSchema));
  const missions = matchBundle(folders.missions, readLists(folders.missions, missionSchema));
  const themes = matchBundle(folders.themes, readThemes(folders.themes));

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
      ...themes.faults,
      ...checkThemes(themes.entries),
    ],
    exercises: exercises.entries.map((entry) => entry.value),
    themes: themes.entries.map((entry) => entry.value),
    missions: missions.entries.map((entry) => entry.value),
  };
}
