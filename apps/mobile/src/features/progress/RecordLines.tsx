import type { LoggingKind } from '@tokkun/contract';
import {
  RACES,
  formatClock,
  formatDistance,
  formatRecord,
  formatSet,
  isRaceKind,
} from '@tokkun/rules';
import type { RecordKind, Unit } from '@tokkun/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { RecordWithSet } from '../../db/recordSetRepo';
import { Row, Stack, Text } from '../../ui';
import { formatShortDate } from '../../utils/format';
import { useCatalog, useUnit } from '../data';
import { PaceText } from './PaceText';

const RECORD_NAMES = {
  weight: 'Heaviest',
  reps: 'Most reps',
  distance: 'Longest distance',
  seconds: 'Longest time',
};

const getRecordName = (kind: RecordKind): string =>
  isRaceKind(kind) ? `Fastest ${RACES[kind].name}` : RECORD_NAMES[kind];

function describeRecordSet(
  { kind, value, set }: RecordWithSet,
  logging: LoggingKind,
  unit: Unit,
): string {
  if (!set) return formatRecord(kind, value, unit);
  return set.distanceMeters && set.seconds && !set.weightKg
    ? `${formatDistance(set.distanceMeters, unit)} in ${formatClock(set.seconds)}`
    : formatSet(set, logging, unit);
}

/** One exercise's records, each with its own date and set. The first is the headline. */
export function RecordLines({ records }: { records: RecordWithSet[] }): ReactNode {
  const catalog = useCatalog();
  const unit = useUnit();
  return records.map((record, index) => (
    <Row key={record.kind} gap="sm">
      <Stack grow>
        <Text>{getRecordName(record.kind)}</Text>
        <Text variant="caption">{formatShortDate(record.day)}</Text>
      </Stack>
      <Stack align="flex-end" style={styles.value}>
        <Text variant="figure" tone={index === 0 ? 'gold' : 'text'}>
          {describeRecordSet(record, catalog.exercise(record.exerciseId).logging, unit)}
        </Text>
        {record.set && <PaceText exerciseId={record.exerciseId} set={record.set} tone="muted" />}
      </Stack>
    </Row>
  ));
}

const styles = StyleSheet.create({ value: { maxWidth: '60%' } });
