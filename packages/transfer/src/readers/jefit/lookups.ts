import type { Unit } from '@tokkun/rules';

import { checkWorkoutCount } from '../../errors';
import { appendNote } from '../../history/workoutCollector';
import { readNumber } from '../../values/numbers';
import { keywordOf } from '../../values/text';
import { unitNamed, type MeasureUnit } from '../../values/units';
import type { JefitRecord } from './records';

/** What the other tables say about the rows of EXERCISE LOGS. It holds no personal details. */
export interface Lookups {
  weightSystem: Unit | null;
  lengthUnit?: MeasureUnit;
  utcOffsetHours: number;
  routineDayNames: Map<string, string>;
  sessions: Map<string, { routineDayId: string; startSeconds: number; durationSeconds: number }>;
  /** By `getSetKey`, for sets other than plain working sets. */
  setTypes: Map<string, string>;
  /** By `getNoteKey`. */
  notes: Map<string, string>;
  /** By the name of a custom exercise. */
  bodyParts: Map<string, string>;
}

/** Indexed by JEFIT's `bodypart`. */
const BODY_PARTS =
  'Abs Back Biceps Chest Forearms Glutes Shoulders Triceps Legs Calves Cardio'.split(' ');

export const getSetKey = (logId: string, setIndex: number): string => `${logId} ${setIndex}`;

export const getNoteKey = ({ get }: JefitRecord): string =>
  `${get('mydate')} ${get('belongsys')} ${get('eid')}`;

export const createLookups = (): Lookups => ({
  weightSystem: null,
  utcOffsetHours: NaN,
  routineDayNames: new Map(),
  sessions: new Map(),
  setTypes: new Map(),
  notes: new Map(),
  bodyParts: new Map(),
});

export function addToLookups(lookups: Lookups, record: JefitRecord): void {
  const { get } = record;
  const getNumber = (heading: string): number => readNumber(get(heading), '.');
  switch (record.tableName) {
    case 'SETTING':
      lookups.weightSystem = unitNamed(get('mass'))?.system ?? null;
      lookups.lengthUnit = unitNamed(get('length'));
      lookups.utcOffsetHours = getNumber('zonedifference');
      break;
    case 'ROUTINES':
      if (get('package')) lookups.routineDayNames.set(get('id'), get('name'));
      break;
    case 'WORKOUT SESSIONS':
      lookups.sessions.set(get('id'), {
        routineDayId: get('dayid'),
        startSeconds: getNumber('starttime'),
        durationSeconds: getNumber('totaltime') || getNumber('endtime') - getNumber('starttime'),
      });
      checkWorkoutCount(lookups.sessions.size);
      break;
    case 'EXERCISE SET LOGS': {
      const setType = keywordOf(get('settype'));
      const key = getSetKey(get('exerciselogid'), getNumber('setindex'));
      if (setType !== '' && setType !== 'default') lookups.setTypes.set(key, setType);
      break;
    }
    case 'NOTES': {
      const key = getNoteKey(record);
      lookups.notes.set(key, appendNote(lookups.notes.get(key) ?? '', get('mynote')));
      break;
    }
    case 'CUSTOM EXERCISES':
      lookups.bodyParts.set(get('name'), BODY_PARTS[getNumber('bodypart')] ?? '');
      break;
  }
}
