import { TEXT_LIMITS } from '@tokkun/rules';

import { RowError } from '../errors';
import { shortened, tidyName } from '../values/text';
import { createMeasurementCollector, type MeasurementCollector } from './measurementCollector';
import type { FileContents, SkippedRow } from './model';
import { createWorkoutCollector, type WorkoutCollector } from './workoutCollector';

const MAX_LISTED_SKIPS = 2_000;

/** What every app's reader writes into. */
export interface HistoryCollector {
  workouts: WorkoutCollector;
  measurements: MeasurementCollector;
  /** Runs `read`. If it throws a RowError, lists the row that `describeRow` returns as skipped. */
  readOrSkip(read: () => void, describeRow: () => Omit<SkippedRow, 'reason'>): void;
  getContents(): FileContents;
}

export function createHistoryCollector(): HistoryCollector {
  const workouts = createWorkoutCollector();
  const measurements = createMeasurementCollector();
  const skipped: SkippedRow[] = [];
  let skippedCount = 0;
  return {
    workouts,
    measurements,
    readOrSkip(read, describeRow) {
      try {
        read();
      } catch (error) {
        if (!(error instanceof RowError)) throw error;
        skippedCount += 1;
        if (skippedCount > MAX_LISTED_SKIPS) return;
        const row = describeRow();
        const subject = shortened(tidyName(row.subject), TEXT_LIMITS.name);
        skipped.push({ ...row, subject, reason: error.message });
      }
    },
    getContents: () => ({
      workouts: workouts.list(),
      measurements: measurements.list(),
      skipped,
      skippedCount,
    }),
  };
}
