import compact from 'lodash/compact';

import { formatCount } from '../../utils/format';

export interface ImportCounts {
  workouts: number;
  measurements: number;
  corrections: number;
}

/** "2 workouts, 1 correction and 3 measurements" */
export function formatImportCounts({ workouts, corrections, measurements }: ImportCounts): string {
  const parts = compact([
    workouts > 0 && formatCount(workouts, 'workout'),
    corrections > 0 && formatCount(corrections, 'correction'),
    measurements > 0 && formatCount(measurements, 'measurement'),
  ]);
  return compact([parts.slice(0, -1).join(', '), parts.at(-1) ?? '0 workouts']).join(' and ');
}

/** Short wording for the largest part of an import. */
export function getImportWording({ workouts, corrections, measurements }: ImportCounts): {
  action: string;
  result: string;
} {
  if (workouts === 0 && corrections > 0) {
    const subject = formatCount(corrections, 'workout');
    return { action: `Correct ${subject}`, result: `${subject} corrected` };
  }
  const subject =
    workouts > 0 ? formatCount(workouts, 'workout') : formatCount(measurements, 'measurement');
  return { action: `Import ${subject}`, result: `${subject} imported` };
}
