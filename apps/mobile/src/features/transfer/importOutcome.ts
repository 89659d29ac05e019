import type { LocalDate } from '@tokkun/rules';
import { summarize } from '@tokkun/transfer';
import max from 'lodash/max';
import min from 'lodash/min';

import { applyBodyWeightChoice, applyChoices, type ImportPreview } from '../../actions/transfer';
import type { ImportCounts } from './importWording';

export interface ImportOutcome extends ImportCounts {
  sets: number;
  volumeKg: number;
  /** Null if the import would change nothing. */
  dates: [first: LocalDate, last: LocalDate] | null;
}

/** What confirming `preview`, with its choices, would do. */
export function calculateOutcome(preview: ImportPreview): ImportOutcome {
  const { workouts, changes, measurements } = applyChoices(preview);
  const { sets, volumeKg } = summarize(
    workouts.map((workout) => applyBodyWeightChoice(workout, preview)),
    preview.match,
  );
  const allWorkouts = [...workouts, ...changes.map(({ workout }) => workout)];
  const days = (allWorkouts.length > 0 ? allWorkouts : measurements).map(({ day }) => day);
  const [first, last] = [min(days), max(days)];
  return {
    workouts: workouts.length,
    corrections: changes.length,
    measurements: measurements.length,
    sets,
    volumeKg,
    dates: first && last ? [first, last] : null,
  };
}
