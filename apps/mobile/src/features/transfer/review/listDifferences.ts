import {
  formatSet,
  hasStartTime,
  type LoggedExercise,
  type SessionStart,
  type Unit,
} from '@tokkun/rules';
import compact from 'lodash/compact';
import takeWhile from 'lodash/takeWhile';

import { formatNonBreakingDate } from '../formatNonBreakingDate';

export interface ComparedWorkout extends SessionStart {
  exercises: (Pick<LoggedExercise, 'logging' | 'sets'> & { name: string })[];
}

interface Difference {
  subject: string;
  /** Empty where that side lacks the sets. */
  stored: string;
  file: string;
}

function describeStart({ day, startTime }: SessionStart): string {
  const time = hasStartTime({ kind: 'imported', startTime }) && startTime.slice(0, 'HH:mm'.length);
  return compact([formatNonBreakingDate(day), time]).join(', ');
}

function describeSets({ exercises }: ComparedWorkout, exerciseName: string, unit: Unit): string[] {
  return exercises
    .filter(({ name }) => name === exerciseName)
    .flatMap(({ logging, sets }) =>
      sets.map((set) => {
        const marks = compact([
          set.warmUp && 'warm-up',
          set.tag,
          set.effort && `RPE ${set.effort}`,
        ]);
        const suffix = marks.length > 0 ? ` (${marks.join(', ')})` : '';
        return formatSet(set, logging, unit).replace(/ /g, '\u00A0') + suffix;
      }),
    );
}

const countCommonStart = (first: string[], second: string[]): number =>
  takeWhile(first, (text, index) => text === second[index]).length;

/** Leaves out the sets that both sides share at the start and at the end. */
function compareSets(name: string, storedSets: string[], fileSets: string[]): Difference {
  const start = countCommonStart(storedSets, fileSets);
  const endCount = countCommonStart(
    storedSets.slice(start).reverse(),
    fileSets.slice(start).reverse(),
  );
  const describe = (sets: string[]): string => sets.slice(start, sets.length - endCount).join(', ');
  const end = Math.max(storedSets.length, fileSets.length) - endCount;
  return {
    subject: `${name}, ${end > start + 1 ? `sets ${start + 1}–${end}` : `set ${end}`}`,
    stored: describe(storedSets),
    file: describe(fileSets),
  };
}

export function listDifferences(
  stored: ComparedWorkout,
  file: ComparedWorkout,
  unit: Unit,
): Difference[] {
  const names = new Set([...stored.exercises, ...file.exercises].map(({ name }) => name));
  return [
    { subject: 'Start', stored: describeStart(stored), file: describeStart(file) },
    ...[...names].map((name) =>
      compareSets(name, describeSets(stored, name, unit), describeSets(file, name, unit)),
    ),
  ].filter((difference) => difference.stored !== difference.file);
}
