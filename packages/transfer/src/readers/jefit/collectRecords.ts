import { HOUR, SECOND, sessionStartAt, type SessionStart } from '@tokkun/rules';
import compact from 'lodash/compact';
import moment from 'moment';

import { RowError } from '../../errors';
import { createSet } from '../../history/createSet';
import type { HistoryCollector } from '../../history/historyCollector';
import type { Answers, SkippedRow, WorkoutHead } from '../../history/model';
import { requireDate, type DateSurvey } from '../../history/surveyDates';
import { createWorkoutHead } from '../../history/workoutHead';
import { findMeasurementField } from '../../values/measurementFields';
import { usualUnit } from '../../values/units';
import { getNoteKey, getSetKey, type Lookups } from './lookups';
import { parseLogs, type LoggedValues } from './parseLogs';
import type { JefitRecord } from './records';

interface Context {
  collector: HistoryCollector;
  lookups: Lookups;
  dates: DateSurvey;
  answers: Required<Answers>;
}

/** A session that starts further than this from a log's date is not that log's. */
const MAX_START_DISTANCE = 48 * HOUR;

const readDate = ({ dates, answers }: Context, { get }: JefitRecord): SessionStart =>
  requireDate(dates, get('mydate'), answers.dateOrder);

function describeRow(
  { dates, answers }: Context,
  { line, get }: JefitRecord,
  subject: string,
): Omit<SkippedRow, 'reason'> {
  return { line, subject, day: dates.parse(get('mydate'), answers.dateOrder)?.day ?? null };
}

/** Null if the log has no usable session. */
function readSessionHead(
  lookups: Lookups,
  sessionId: string,
  date: SessionStart,
): WorkoutHead | null {
  const session = lookups.sessions.get(sessionId);
  const startedAt = Math.round(session?.startSeconds ?? NaN) * SECOND;
  if (!session || !(Math.abs(startedAt - date.startedAt) <= MAX_START_DISTANCE)) return null;

  // The device's time zone knows about daylight saving, so the file's one offset comes second.
  const onDevice = sessionStartAt(startedAt);
  const atFileOffset = moment.utc(startedAt + lookups.utcOffsetHours * HOUR);
  const needsFileOffset =
    onDevice.day !== date.day && atFileOffset.format('YYYY-MM-DD') === date.day;
  const start = needsFileOffset
    ? { startedAt, day: date.day, startTime: atFileOffset.format('HH:mm:ss') }
    : onDevice;
  return createWorkoutHead(start, {
    name: lookups.routineDayNames.get(session.routineDayId) ?? '',
    end: startedAt + session.durationSeconds * SECOND,
  });
}

/** A row of EXERCISE LOGS holds all sets of one exercise. One bad set skips only itself. */
export function collectLog(context: Context, record: JefitRecord): void {
  const { collector, lookups, answers } = context;
  const { get } = record;
  const distance = lookups.lengthUnit?.system ?? answers.distanceSystem;
  const systems = { weight: answers.unit, distance };
  const readOrSkip = (read: () => void): void =>
    collector.readOrSkip(read, () => describeRow(context, record, get('ename')));

  function collectSet(
    workoutKey: string,
    head: WorkoutHead,
    { values, text }: LoggedValues,
    index: number,
  ): void {
    const markers = compact([lookups.setTypes.get(getSetKey(get('id'), index))]);
    collector.workouts.add({
      set: createSet(values, { markers, systems, getText: () => text }),
      setNumber: null,
      workoutKey,
      workoutNote: '',
      exerciseName: get('ename'),
      exerciseNote: lookups.notes.get(getNoteKey(record)) ?? '',
      readHead: () => head,
      readEntry: () => ({ logging: null, superset: null }),
      readExercise: () => ({
        category: null,
        categories: compact([lookups.bodyParts.get(get('ename'))]),
        muscles: [],
        equipment: [],
        custom: false,
      }),
    });
  }

  readOrSkip(() => {
    if (record.cells[record.headings.length]) {
      throw new RowError('More cells than the header has columns');
    }
    const date = readDate(context, record);
    const sessionHead = readSessionHead(lookups, get('belongsession'), date);
    const head = sessionHead ?? createWorkoutHead(date, { name: '', end: NaN });
    const workoutKey = sessionHead ? get('belongsession') : date.day;
    const sets = parseLogs(get('logs'), systems);
    if (sets.length === 0) throw new RowError('No sets');
    sets.forEach((set, index) => readOrSkip(() => collectSet(workoutKey, head, set, index)));
  });
}

/** A row of PROFILE holds one day's measurements. */
export function collectProfile(context: Context, record: JefitRecord): void {
  const { collector, lookups, answers } = context;
  for (const heading of record.headings) {
    const field = findMeasurementField(heading);
    if (!field) continue;
    const unit = field === 'bodyWeight' ? usualUnit('weight', answers.unit) : lookups.lengthUnit;
    const cell = { field, unit, text: record.get(heading), decimalMark: '.' as const };
    collector.readOrSkip(
      () => collector.measurements.add({ ...cell, day: readDate(context, record).day }),
      () => describeRow(context, record, heading),
    );
  }
}
