import {
  formatSet,
  hasStartTime,
  type LoggedExercise,
  type SessionStart,
  type Unit,
} from '@tokkun/rules';
import compact from 'lodash/compact';

import { formatNonBreakingDate } from '../formatNonBreakingDate';

export interface ComparedWorkout extends SessionStart {
  exercises: (Pick<LoggedExercise, 'logging' | 'sets'> & { name: string })[];
}

interface Difference {
  subject: string;
  /** Undefined where that side lacks the exercise. */
  stored: string | undefined;
  file: string | undefined;
}

function describeStart({ day, startTime }: SessionStart): string {
  const time = hasStartTime({ kind: 'imported', startTime }) && startTime.slice(0, 'HH:mm'.length);
  return compact([formatNonBreakingDate(day), time]).join(', ');
}

function describeExercises({ exercises }: ComparedWorkout, unit: Unit): Map<string, string> {
  const textByName = new Map<string, string>();
  for (const { name, logging, sets } of exercises) {
    const setTexts = sets.map((set) => {
      const marks = compact([set.warmUp && 'warm-up', set.tag, set.effort && `RPE ${set.effort}`]);
      const text = formatSet(set, logging, unit).replace(/ /g, '\u00A0');
      return marks.length > 0 ? `${text} (${marks.join(', ')})` : text;
    });
    textByName.set(name, compact([textByName.get(name), ...setTexts]).join(', '));
  }
  return textByName;
}

export function listDifferences(
  stored: ComparedWorkout,
  file: ComparedWorkout,
  unit: Unit,
): Difference[] {
  const storedTexts = describeExercises(stored, unit);
  const fileTexts = describeExercises(file, unit);
  const names = [...new Set([...storedTexts.keys(), ...fileTexts.keys()])];
  return [
    { subject: 'Start', stored: describeStart(stored), file: describeStart(file) },
    ...names.map((name) => ({
      subject: name,
      stored: storedTexts.get(name),
      file: fileTexts.get(name),
    })),
  ].filter((difference) => difference.stored !== difference.file);
}
