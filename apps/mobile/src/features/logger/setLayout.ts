import type { LoggingKind } from '@tokkun/contract';
import { LOGGED_FIELDS, logsTime, type SetField } from '@tokkun/rules';
import { StyleSheet } from 'react-native';

import { layout, space } from '../../theme/tokens';

/** Shared by the rows and their heading, so that the columns line up. */
export const columns = StyleSheet.create({
  row: { gap: space.xs, paddingRight: 3, borderWidth: 1, borderColor: 'transparent' },
  control: { width: layout.touch },
  value: { flex: 1, minWidth: 0 },
});

/** Two fields and a countdown leave no column for last time's set, so it goes under the row. */
export function hasPreviousColumn(logging: LoggingKind): boolean {
  return !logsTime(logging) || LOGGED_FIELDS[logging].length === 1;
}

export function fieldName(field: SetField, logging: LoggingKind): string {
  if (field === 'weightKg') return logging === 'assisted-reps' ? 'Help' : 'Weight';
  return { reps: 'Reps', seconds: 'Time', distanceMeters: 'Distance' }[field];
}

export const setName = (warmUp: boolean, number: number | string): string =>
  `${warmUp ? 'Warm-up' : 'Set'} ${number}`;
